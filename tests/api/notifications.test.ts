import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { sendDueSoon } from '@/backend/modules/notifications/dueSoon';
import { exchangeFrame, say } from '../support/chat';
import {
  act,
  addMember,
  assign,
  assignedJob,
  buildFirm,
  createJob,
  foundFirm,
  logAttempt,
  signAffidavit,
} from '../support/firm';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';

let server, firm;
beforeAll(async () => {
  server = await startTestServer();
  firm = await buildFirm(server);
});
afterAll(() => server.stop());

const about = async (person, job) => (await person.get('/notifications')).items.filter(({ jobId }) => jobId === job.id);
const typesFor = async (person, job) => (await about(person, job)).map(({ type }) => type).reverse();
const newServer = () => addMember(server, firm.dispatcher, 'server', 'Noor Haddad');
const jobFor = async (person) => assign(firm.dispatcher, await createJob(firm.dispatcher), person);

test('an assignment reaches the assignee live, and is stored', async () => {
  const line = await openSocket(server, firm.server);
  const job = await assignedJob(firm);
  const live = await line.next('notification.new');
  expect(live).toMatchObject({
    type: 'assigned',
    userId: firm.server.id,
    detail: 'Jordan Marlow · 2684CV00417',
    readAt: null,
  });
  expect(await about(firm.server, job)).toEqual([live]);
  expect(await about(firm.dispatcher, job)).toEqual([]);
});

test('each turn of a job tells the people it concerns, and never its cause', async () => {
  const job = await assignedJob(firm);
  await assign(firm.server, job, firm.subServer);
  await act(firm.subServer, job, 'decline');
  await assign(firm.dispatcher, job, firm.otherServer);
  await act(firm.dispatcher, job, 'cancel');
  await logAttempt(firm.otherServer, job);

  expect(await typesFor(firm.dispatcher, job)).toEqual(['declined', 'lateArrival']);
  expect(await typesFor(firm.server, job)).toEqual(['assigned', 'declined']);
  expect(await typesFor(firm.subServer, job)).toEqual(['assigned']);
  expect(await typesFor(firm.otherServer, job)).toEqual(['assigned', 'cancelled']);
  expect(await typesFor(firm.otherSubServer, job)).toEqual([]);
});

test('a queue that arrives late is told once, until that has been read', async () => {
  const job = await act(firm.dispatcher, await assignedJob(firm), 'cancel');
  await Promise.all([1, 2, 3].map(() => logAttempt(firm.server, job)));
  expect(await typesFor(firm.dispatcher, job)).toEqual(['lateArrival']);

  await firm.dispatcher.post('/notifications/read', { jobId: job.id });
  await logAttempt(firm.server, job);
  expect(await typesFor(firm.dispatcher, job)).toEqual(['lateArrival', 'lateArrival']);
});

test('reading a job’s notifications leaves those of its chat and of other jobs', async () => {
  const person = await newServer();
  const [opened, other] = [await jobFor(person), await jobFor(person)];
  await say(server, firm.dispatcher, opened, 'Call first');
  await person.post('/notifications/read', { jobId: opened.id });
  expect((await person.get('/notifications?unread=true')).items).toMatchObject([
    { type: 'message', jobId: opened.id },
    { type: 'assigned', jobId: other.id },
  ]);
});

test('signing the affidavit tells the dispatcher', async () => {
  const job = await assignedJob(firm);
  await logAttempt(firm.server, job, { outcome: 'servedPersonally' });
  await signAffidavit(firm.server, job);
  expect(await about(firm.dispatcher, job)).toMatchObject([
    { type: 'completed', title: 'Job completed by Sam Okafor' },
  ]);
});

test('someone who has lost a job learns nothing more of it from their notifications', async () => {
  const job = await assignedJob(firm);
  await say(server, firm.dispatcher, job, 'Gate code 4417');
  const { version } = await assign(firm.dispatcher, job, firm.otherServer);
  await firm.dispatcher.patch(`/jobs/${job.id}`, { version, caseNumber: 'SEALED', recipientName: 'Jane Doe' });
  expect(await about(firm.server, job)).toMatchObject(
    ['reassigned', 'message', 'assigned'].map((type) => ({ type, canOpen: false, detail: 'Case 2684CV00417' })),
  );
});

test('a conversation has one line, for its latest message, which reading the chat clears', async () => {
  const job = await createJob(firm.dispatcher);
  await assign(firm.dispatcher, job, firm.server);
  for (const text of ['One', 'Two', '🏠'.repeat(200)]) await say(server, firm.server, job, text);
  const line = { type: 'message', conversationId: job.id, detail: `${'🏠'.repeat(140)}…` };
  const read = (seq) => exchangeFrame(server, firm.dispatcher, 'conversation.read', { conversationId: job.id, seq });

  await read(2);
  expect(await about(firm.dispatcher, job)).toMatchObject([{ ...line, readAt: null }]);
  await read(3);
  expect(await about(firm.dispatcher, job)).toMatchObject([{ ...line, readAt: expect.any(String) }]);
});

test('they page, and only their owner can mark them read', async () => {
  const person = await newServer();
  const jobs = [await jobFor(person), await jobFor(person), await jobFor(person)];
  const first = await person.get('/notifications?limit=2');
  const rest = await person.get(`/notifications?limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map(({ jobId }) => jobId).reverse()).toEqual(jobs.map(({ id }) => id));

  const ids = [first.items[0].id];
  await firm.dispatcher.post('/notifications/read', { ids });
  expect(await person.get('/notifications/unread')).toEqual({ count: 3 });
  await person.post('/notifications/read', { ids });
  expect((await person.get('/notifications?unread=true')).items).toEqual([first.items[1], ...rest.items]);
  await person.post('/notifications/read');
  expect(await person.get('/notifications/unread')).toEqual({ count: 0 });
});

test.each([
  [{ pushEnabled: false }, ['notification.updated', 'notification.updated']],
  [{ mutedNotifications: ['assigned'] }, ['notification.updated', 'notification.new']],
])('the toggles %j silence the alert and keep the record', async (toggles, frames) => {
  const person = await newServer();
  await person.patch('/me', toggles);
  const line = await openSocket(server, person);
  const job = await jobFor(person);
  await act(firm.dispatcher, job, 'cancel');
  await line.settle();
  expect(line.frames.map(({ type }) => type).filter((type) => type.startsWith('notification'))).toEqual(frames);
  expect(await typesFor(person, job)).toEqual(['assigned', 'cancelled']);
});

describe('due soon', () => {
  afterEach(() => server.setClock(new Date()));

  const runAt = (moment) => sendDueSoon({ ...server.ctx, now: () => new Date(moment) });
  const reminded = async (job) => {
    const sent = server.ctx.db.selectFrom('notifications').select('userId').where('type', '=', 'dueSoon');
    return (await sent.where('jobId', '=', job.id).execute()).map(({ userId }) => userId).toSorted();
  };

  test.each([
    ['on an ordinary day', 'America/New_York', '2090-01-15', '2090-01-14T14:00Z'],
    ['the day before clocks go forward', 'America/New_York', '2090-03-12', '2090-03-11T14:00Z'],
    ['the day clocks go forward', 'America/New_York', '2090-03-13', '2090-03-12T13:00Z'],
    ['the day clocks go back', 'America/New_York', '2090-11-06', '2090-11-05T14:00Z'],
    ['far behind UTC', 'Pacific/Pago_Pago', '2091-01-01', '2090-12-31T20:00Z'],
    ['ahead of UTC', 'Pacific/Guam', '2090-06-02', '2090-05-31T23:00Z'],
  ])('comes at 09:00 the day before, %s', async (_, timeZone, dueDate, nine) => {
    const office = await foundFirm(server, { timeZone });
    const job = await createJob(office, { dueDate });
    await runAt(Date.parse(nine) - 1);
    expect(await reminded(job)).toEqual([]);
    await runAt(nine);
    expect(await reminded(job)).toEqual([office.id]);
  });

  test('goes once to the holder and their server, however many instances run and clocks are set back', async () => {
    const job = await assign(firm.server, await assignedJob(firm, { dueDate: '2092-05-10' }), firm.subServer);
    await Promise.all([1, 2, 3].map(() => runAt('2092-05-09T13:00Z')));
    for (const moment of ['2092-05-09T12:00Z', '2092-05-09T13:00Z', '2092-05-10T13:00Z']) await runAt(moment);
    expect(await reminded(job)).toEqual([firm.server.id, firm.subServer.id].toSorted());
  });

  test('comes again for a new due date, but not for one already told or for a closed job', async () => {
    let job = await assignedJob(firm, { dueDate: '2093-05-10' });
    const cancelled = await act(firm.dispatcher, await assignedJob(firm, { dueDate: '2093-05-10' }), 'cancel');
    for (const day of [10, 20, 10]) {
      job = await firm.dispatcher.patch(`/jobs/${job.id}`, { version: job.version, dueDate: `2093-05-${day}` });
      await runAt(Date.UTC(2093, 4, day - 1, 15));
    }
    expect((await about(firm.server, job)).map(({ title }) => title)).toEqual([
      'Job due soon: May 20, 2093',
      'Job due soon: May 10, 2093',
      'Job assigned to you',
    ]);
    expect(await reminded(cancelled)).toEqual([]);
  });

  test('a server that was down at 09:00 sends it on starting, and not again on the next start', async () => {
    const job = await assignedJob(firm, { dueDate: '2094-05-10' });
    const overdue = await assignedJob(firm, { dueDate: '2094-05-09' });
    server.setClock('2094-05-10T11:00Z');
    await server.restart();
    await expect.poll(() => reminded(job), { timeout: 15_000 }).toEqual([firm.server.id]);
    await server.restart();
    await sendDueSoon(server.ctx);
    expect([await reminded(job), await reminded(overdue)]).toEqual([[firm.server.id], []]);
  });
});

import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { removeUnsentImages } from '@/backend/modules/messages/images';
import { AWKWARD_TEXT, exchangeFrame, say as sayOn } from '../support/chat';
import { addMember, assign, assignedJob, buildFirm, createJob, foundFirm } from '../support/firm';
import { cornersOf, cornersPicture, pdfOfSize, UPRIGHT_CORNERS } from '../support/pictures';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';

let server, firm, stranger;
beforeAll(async () => {
  server = await startTestServer();
  firm = await buildFirm(server);
  stranger = await foundFirm(server);
});
afterAll(() => server.stop());

const say = (person, conversation, content) => sayOn(server, person, conversation, content);
const read = (person, { id }, seq?) => exchangeFrame(server, person, 'conversation.read', { conversationId: id, seq });
const unreadIn = async (person, { id }) => (await person.get(`/conversations/${id}`)).unreadCount;
const textsIn = async (person, { id }) =>
  (await person.get(`/conversations/${id}/messages`)).items.map(({ text }) => text);

async function everyPage(person, path, limit) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await person.get(`${path}?limit=${limit}${cursor && `&cursor=${cursor}`}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

describe('a job’s conversation', () => {
  test('exists from the job’s creation, and its members follow the job', async () => {
    const job = await createJob(firm.dispatcher);
    const members = async () => (await firm.dispatcher.get(`/conversations/${job.id}`)).memberIds.toSorted();
    expect((await firm.dispatcher.get('/conversations')).items).toContainEqual(
      expect.objectContaining({ id: job.id, jobId: job.id, title: 'Jordan Marlow', unreadCount: 0, lastMessage: null }),
    );
    expect(await members()).toEqual([firm.dispatcher.id]);
    await assign(firm.dispatcher, job, firm.server);
    await assign(firm.server, job, firm.subServer);
    expect(await members()).toEqual([firm.dispatcher.id, firm.server.id, firm.subServer.id].toSorted());
  });

  test('carries a message, as typed, to its members and to nobody else', async () => {
    const job = await assignedJob(firm);
    const outsiders = [firm.subServer, firm.otherServer, stranger];
    const [member, ...others] = await Promise.all([firm.server, ...outsiders].map((one) => openSocket(server, one)));
    const sent = await say(firm.dispatcher, job, `  ${AWKWARD_TEXT}\r\nsecond line\0 `);

    expect(sent).toMatchObject({ seq: 1, text: `${AWKWARD_TEXT}\nsecond line`, senderName: 'Dana Whitfield' });
    expect(await member.next('message.new')).toEqual(sent);
    expect((await firm.server.get(`/conversations/${job.id}/messages`)).items).toEqual([sent]);
    for (const line of others) {
      await line.settle();
      expect(line.frames).toEqual([]);
    }
    for (const outsider of outsiders) {
      expect(await say(outsider, job, 'Hello')).toMatchObject({ code: 'notFound' });
      expect(await read(outsider, job)).toMatchObject([{ data: { code: 'notFound' } }]);
      expect((await outsider.send('GET', `/conversations/${job.id}`)).status).toBe(404);
      expect((await outsider.send('GET', `/conversations/${job.id}/messages`)).status).toBe(404);
    }
  });

  test('passes to the next holder as unread, and leaves the last one’s list and count', async () => {
    const [first, next] = [await addMember(server, firm.dispatcher, 'server', 'First'), firm.otherServer];
    const job = await assign(firm.dispatcher, await createJob(firm.dispatcher), first);
    await say(firm.dispatcher, job, 'Gate code 4417');
    expect(await first.get('/conversations/unread')).toEqual({ count: 1 });

    await assign(firm.dispatcher, job, next);
    expect(await first.get('/conversations/unread')).toEqual({ count: 0 });
    expect((await first.get('/conversations')).items).toEqual([]);
    expect((await next.get('/conversations')).items[0]).toMatchObject({ id: job.id, unreadCount: 1 });
  });
});

describe('sending', () => {
  test('a repeat gives the same message and tells nobody, even once the job is gone', async () => {
    const job = await assignedJob(firm);
    const office = await openSocket(server, firm.dispatcher);
    const message = { id: randomUUID(), text: 'On my way' };
    const copies = await Promise.all([1, 2, 3, 4].map(() => say(firm.server, job, message)));
    await assign(firm.dispatcher, job, firm.otherServer);
    copies.push(await say(firm.server, job, message));

    for (const copy of copies) expect(copy).toEqual({ ...copies[0], seq: 1 });
    expect(await textsIn(firm.dispatcher, job)).toEqual(['On my way']);
    expect(await unreadIn(firm.dispatcher, job)).toBe(1);
    await office.settle();
    expect(office.frames.filter(({ type }) => type === 'message.new')).toHaveLength(1);
  });

  test('an id cannot be reused for other words or by another person, and the sender is the session’s', async () => {
    const job = await assignedJob(firm);
    const { id, senderId } = await say(firm.server, job, { text: 'Here', senderId: firm.dispatcher.id });
    expect(senderId).toBe(firm.server.id);
    expect(await say(firm.server, job, { id, text: 'There' })).toMatchObject({ code: 'idReused' });
    expect(await say(firm.dispatcher, job, { id, text: 'Here' })).toMatchObject({ code: 'idReused' });
  });

  test.each([
    [' \n ', 'Write a message or add an image.'],
    ['x'.repeat(4001), 'Message can have at most 4000 characters.'],
    [{ text: 7 }, 'Message must be text.'],
  ])('refuses bad text with its cause (%#)', async (content, message) => {
    expect(await say(firm.server, await assignedJob(firm), content)).toMatchObject({ code: 'invalid', message });
  });

  test('messages sent at once are numbered without gaps, and page newest first', async () => {
    const job = await assignedJob(firm);
    await Promise.all(Array.from({ length: 12 }, (_, at) => say(at % 3 ? firm.server : firm.dispatcher, job, `${at}`)));
    const all = await everyPage(firm.server, `/conversations/${job.id}/messages`, 5);
    expect(all.map(({ seq }) => seq)).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
    expect([await unreadIn(firm.server, job), await unreadIn(firm.dispatcher, job)]).toEqual([4, 8]);
  });
});

test('unread counts match a plain model under any mix of sending, reading and reassigning', async () => {
  const step = fc.record({
    does: fc.constantFrom('say', 'say', 'read', 'reassign'),
    inOffice: fc.boolean(),
    seq: fc.option(fc.nat(8), { nil: undefined }),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 14 }), async (steps) => {
    const job = await assignedJob(firm);
    let holder = firm.server;
    const senders = [];
    const readTo = new Map();
    for (const { does, inOffice, seq } of steps) {
      const person = inOffice ? firm.dispatcher : holder;
      if (does === 'say') senders.push((await say(person, job, 'Word')).senderId);
      if (does === 'reassign')
        await assign(firm.dispatcher, job, (holder = holder === firm.server ? firm.otherServer : firm.server));
      if (does === 'read') {
        await read(person, job, seq);
        readTo.set(person, Math.max(readTo.get(person) ?? 0, Math.min(seq ?? Infinity, senders.length)));
      }
      for (const member of [firm.dispatcher, holder]) {
        expect(await unreadIn(member, job)).toBe(
          senders.slice(readTo.get(member)).filter((id) => id !== member.id).length,
        );
      }
    }
  });
  await fc.assert(property, { seed: 6, numRuns: 10 });
});

test('the list pages through the latest conversations, then quiet jobs by due date', async () => {
  const office = await foundFirm(server);
  const jobs = [];
  for (const day of [1, 2, 3, 4, 5]) jobs.push(await createJob(office, { dueDate: `2099-01-0${day}` }));
  const direct = await office.post('/conversations', { userId: (await addMember(server, office, 'server', 'Lee')).id });
  for (const conversation of [jobs[3], direct, jobs[1]]) await say(office, conversation, 'Note');

  const expected = [jobs[1], direct, jobs[3], jobs[0], jobs[2], jobs[4]].map(({ id }) => id);
  for (const limit of [1, 2, 3, 50]) {
    expect((await everyPage(office, '/conversations', limit)).map(({ id }) => id)).toEqual(expected);
  }
});

describe('a direct conversation', () => {
  test('is one for each pair, and private even from the dispatcher', async () => {
    const [mine, theirs] = await Promise.all([
      firm.subServer.post('/conversations', { userId: firm.otherSubServer.id }),
      firm.otherSubServer.post('/conversations', { userId: firm.subServer.id }),
    ]);
    expect(mine).toMatchObject({ id: theirs.id, jobId: null, title: 'Tom Becker' });
    expect(theirs.title).toBe('Priya Nair');

    await say(firm.subServer, mine, 'Lunch?');
    expect(await firm.otherSubServer.get('/conversations/unread')).toEqual({ count: 1 });
    expect(await read(firm.otherSubServer, mine)).toContainEqual({
      type: 'conversation.read',
      data: { conversationId: mine.id, unreadCount: 0 },
    });

    await createJob(firm.dispatcher, { id: mine.id });
    expect(JSON.stringify(await everyPage(firm.dispatcher, '/conversations', 200))).not.toContain('Lunch?');
    expect((await firm.dispatcher.send('GET', `/conversations/${mine.id}/messages`)).status).toBe(404);
    expect(await say(firm.dispatcher, mine, 'Hello')).toMatchObject({ code: 'notFound' });
  });

  test('needs an active colleague, and stays readable when they have left', async () => {
    const open = async ({ id }) => firm.server.send('POST', '/conversations', { userId: id });
    expect((await open(stranger)).status).toBe(404);
    expect((await open(firm.server)).status).toBe(422);

    const leaver = await addMember(server, firm.dispatcher, 'server', 'Zebulon Quill');
    const { body: conversation } = await open(leaver);
    await say(leaver, conversation, 'Goodbye');
    await leaver.delete('/me');

    expect(await say(firm.server, conversation, 'Wait')).toMatchObject({
      message: 'This person is no longer on the team.',
    });
    expect(await firm.server.get(`/conversations/${conversation.id}`)).toMatchObject({
      title: 'Former user',
      lastMessage: { text: 'Goodbye', senderName: 'Former user' },
    });
    expect((await firm.server.get('/notifications')).items[0].title).toBe('Message from Former user');
  });
});

describe('images', () => {
  const upload = (person, { id }, bytes) => person.sendForm(`/conversations/${id}/images`, {}, { bytes });

  test('reach the members with an upright thumbnail, and are not evidence', async () => {
    const job = await assignedJob(firm);
    const bytes = await cornersPicture({ orientation: 6 });
    const { body: image } = await upload(firm.server, job, bytes);
    expect(await say(firm.server, job, { imageId: image.id })).toMatchObject({
      text: null,
      image: { width: 480, height: 320 },
    });

    const path = `/conversations/${job.id}/images/${image.id}`;
    expect((await firm.dispatcher.send('GET', path)).bytes.equals(bytes)).toBe(true);
    expect(await cornersOf((await firm.dispatcher.send('GET', `${path}/thumbnail`)).bytes)).toEqual(UPRIGHT_CORNERS);
    expect((await firm.dispatcher.get(`/jobs/${job.id}`)).evidence).toEqual([]);

    const elsewhere = await assign(firm.dispatcher, await createJob(firm.dispatcher), firm.otherServer);
    for (const hidden of [path, `${path}/thumbnail`, path.replace(job.id, elsewhere.id)]) {
      expect((await firm.otherServer.send('GET', hidden)).status).toBe(404);
    }
    expect((await upload(firm.otherServer, job, bytes)).status).toBe(404);
    expect(await say(firm.otherServer, elsewhere, { imageId: image.id })).toMatchObject({ code: 'notFound' });
  });

  test('a PDF and a damaged picture are refused', async () => {
    const job = await assignedJob(firm);
    for (const bytes of [pdfOfSize(2000), (await cornersPicture()).subarray(0, 1500)]) {
      expect((await upload(firm.server, job, bytes)).status).toBe(415);
    }
  });

  test('one that was never sent is removed after a day', async () => {
    const job = await assignedJob(firm);
    const bytes = await cornersPicture();
    const [sent, unsent] = [(await upload(firm.server, job, bytes)).body, (await upload(firm.server, job, bytes)).body];
    await say(firm.server, job, { imageId: sent.id });
    const { key } = await server.ctx.db
      .selectFrom('chatImages')
      .select('key')
      .where('id', '=', unsent.id)
      .executeTakeFirst();

    await removeUnsentImages({ ...server.ctx, now: () => new Date(Date.now() + 25 * 3_600_000) });
    const statusOf = async ({ id }) => (await firm.server.send('GET', `/conversations/${job.id}/images/${id}`)).status;
    expect([await statusOf(sent), await statusOf(unsent)]).toEqual([200, 404]);
    await expect.poll(async () => (await server.ctx.storage.open(key))?.destroy()).toBeUndefined();
  });
});

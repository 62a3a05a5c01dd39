/** Work lost, doubled or stuck on the way: the phone's own uploader, against the real server. */
import fs from 'node:fs';
import path from 'node:path';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { act, assign, assignedJob, createJob, logAttempt, signAffidavit } from '../support/firm';
import { pdfOfSize } from '../support/pictures';
import { allSent, keptFiles, outbox, outboxView, queueAttempt, queueFile, queueScan } from './support/outbox';
import { phone, until } from './support/phone';
import { withServer } from './support/server';

const MIB = 2 ** 20;
const world = withServer();
let job;

beforeEach(async () => {
  job = await assignedJob(world.firm);
  await phone.resume(world.server, world.firm.server);
});

const stored = (of = job) => world.firm.dispatcher.get(`/jobs/${of.id}`);
const arrivals = async () =>
  (await stored()).history.flatMap(({ event }) => (event.type === 'captured' ? event.id : []));
const download = async ({ id }) => (await world.firm.dispatcher.send('GET', `/evidence/${id}/file`)).bytes;
const idsOf = (items) => items.map(({ id }) => id);
const requestsTo = (pattern) => phone.network.requests.filter(({ method, path }) => pattern.test(`${method} ${path}`));

/** Spoils the requests that `pattern` matches, each in the next of `ways`, and lets all others through. */
function spoil(pattern, ...ways) {
  phone.network.intercept = ({ method, path }, send) =>
    ((pattern.test(`${method} ${path}`) && ways.shift()) || pass)(send);
}
const pass = (send) => send();
const loseReply = (send) => send().then(() => Promise.reject(new Error('The reply was lost.')));
const cutAt60 = (send) => send({ cutAt: 0.6 });

/** Skips the waits between tries. */
const sendAll = () =>
  until(() =>
    outbox()
      .drain()
      .then(() => expect(outboxView().unsent).toEqual([])),
  );

function openOutbox() {
  const { OutboxScreen } = phone.load('@/components/outbox/OutboxScreen');
  phone.render(<OutboxScreen />);
}

test('The reply is lost after the server committed: 2 attempts never become the 3 that unlock non-served', async () => {
  spoil(/attempts$/, loseReply, pass, loseReply, loseReply);
  const queued = [await queueAttempt(job), await queueAttempt(job)];
  await sendAll();
  expect(requestsTo(/attempts$/)).toHaveLength(5);
  expect(await arrivals()).toEqual(idsOf(queued));
  await expect(act(world.firm.server, job, 'markNonServed')).rejects.toThrow('422');
});

test('The reply to the first of 4 items is lost, then the token expires: all 4 arrive once, in order', async () => {
  phone.goOffline();
  const queued = [await queueFile(job), await queueAttempt(job), await queueScan(job), await queueAttempt(job)];
  let expired;
  phone.network.intercept = ({ path, headers }, send) => {
    if (path === '/evidence' && !expired) {
      expired = headers.authorization;
      phone.network.requests = [];
      return loseReply(send);
    }
    if (expired && headers.authorization === expired) headers.authorization = 'Bearer expired';
    return send();
  };
  phone.goOnline();
  await sendAll();
  expect(await arrivals()).toEqual(idsOf(queued));
  expect(requestsTo(/refresh$/)).toHaveLength(1);
});

test('An upload is cut at 60%: no record; the retry matches the hash', async () => {
  const bytes = pdfOfSize(MIB);
  phone.network.intercept = ({ path }, send) => (path === '/evidence' ? cutAt60(send) : send());
  const file = await queueFile(job, bytes);
  await until(() => outboxView().unsent[0].tries > 0);
  expect(await arrivals()).toEqual([]);

  phone.network.intercept = null;
  await sendAll();
  expect(bytes.equals(await download(file))).toBe(true);
});

test('a file over 2 MB carries on from the last confirmed byte after a cut and a kill', async () => {
  const bytes = pdfOfSize(4.5 * MIB);
  spoil(/^PATCH/, pass, pass, (send) => cutAt60(send).finally(phone.kill));
  const file = await queueFile(job, bytes, { caption: 'Повестка\n“second line”' });
  await until(() => requestsTo(/^PATCH/).length === 3);

  await phone.relaunch();
  const progress = new Set();
  phone.load('@/services/queue').outboxStore.subscribe(({ unsent }) => progress.add(unsent[0]?.progress || 1));
  await allSent();
  expect(requestsTo(/^PATCH/).map(({ headers }) => headers['upload-offset'] / MIB)).toEqual([0, 1, 2, 2, 3, 4]);
  expect([Math.min(...progress), progress.size > 20]).toEqual([0.44, true]);
  expect(bytes.equals(await download(file))).toBe(true);
  expect((await stored()).evidence).toMatchObject([{ caption: file.input.caption, flags: [] }]);
});

test('The server cannot write the file: never done; every done item downloads', async () => {
  const spool = path.join(world.server.env.DATA_DIR, 'tmp');
  fs.rmSync(spool, { recursive: true });
  fs.writeFileSync(spool, '');
  const bytes = pdfOfSize(5000);
  const file = await queueFile(job, bytes);
  await until(() => outboxView().unsent[0].tries > 0).finally(() => {
    phone.goOffline();
    fs.rmSync(spool);
    fs.mkdirSync(spool);
  });
  expect([outboxView().sent, keptFiles().length]).toEqual([[], 1]);

  phone.goOnline();
  await sendAll();
  expect(bytes.equals(await download(file))).toBe(true);
});

test.each([
  ['a login page', () => '<html>Welcome. Enter your room number.</html>'],
  ['JSON of its own', () => '{"status":"ok"}'],
  ['our id and another hash', ({ id, userId }) => JSON.stringify({ status: 'ok', id, byUserId: userId, sha256: '0' })],
])('Hotel Wi-Fi answers 200 with %s: item and file stay until our own id and hash come back', async (_with, page) => {
  phone.network.intercept = ({ path }, send) =>
    path === '/auth/refresh' ? send() : { status: 200, body: page(outboxView().unsent[0]) };
  const photo = await queueFile(job);
  await outbox().drain();
  expect(requestsTo(/evidence$/)).not.toEqual([]);
  expect([outboxView().unsent, keptFiles()]).toMatchObject([[{ state: 'queued' }], { length: 1 }]);

  phone.network.intercept = null;
  await sendAll();
  expect([await arrivals(), keptFiles()]).toEqual([[photo.id], []]);
});

test('The first item is refused for good or has lost its file: it is named as failed; the rest are sent', async () => {
  const notMine = await createJob(world.firm.dispatcher);
  phone.goOffline();
  await queueFile(job, null, { caption: 'Lost its file' });
  fs.rmSync(keptFiles()[0]);
  const bytes = pdfOfSize(5000);
  const refused = await queueFile(notMine, bytes);
  const rest = [await queueAttempt(job), await queueFile(job)];
  openOutbox();
  phone.goOnline();
  await until(() => expect(screen.getAllByText('Done')).toHaveLength(2));
  expect(await arrivals()).toEqual(idsOf(rest));

  const [first, second] = screen.getAllByTestId('outbox-item').map((item) => within(item));
  expect(first.getByText('Its file is missing from this device, or damaged.')).toBeOnTheScreen();
  expect(second.getByText(/no such job|no longer yours/)).toBeOnTheScreen();

  fireEvent.press(second.getByRole('button', { name: 'Save file' }));
  await until(() => bytes.equals(phone.shared[0].bytes));
  fireEvent.press(second.getByRole('button', { name: 'Save details' }));
  await until(() => expect(JSON.parse(phone.shared[1].bytes)).toMatchObject(refused.input));

  await assign(world.firm.dispatcher, notMine, world.firm.server);
  fireEvent.press(second.getByRole('button', { name: 'Retry' }));
  await until(async () => expect(idsOf((await stored(notMine)).evidence)).toEqual([refused.id]));
  fireEvent.press(first.getByRole('button', { name: 'Discard' }));
  expect(outboxView().unsent[0].input.caption).toBe('Lost its file');
  fireEvent.press(await screen.findByText('Discard'));
  await screen.findByText('Everything is sent');
});

test.each([
  ['foregrounding', () => phone.toForeground()],
  ['Send now', () => fireEvent.press(screen.getByRole('button', { name: 'Send now' }))],
])('netinfo says offline while the API answers: %s sends', async (_how, prompt) => {
  phone.network.intercept = () => Promise.reject(new Error('No route'));
  phone.network.report('none');
  const attempt = await queueAttempt(job);
  openOutbox();
  await screen.findByText('Safe on this device');
  phone.toBackground();
  // After this many setbacks the queue would not try again by itself for half a minute.
  for (let round = 0; round < 6; round++) await outbox().drain();

  phone.network.intercept = null;
  prompt();
  await until(async () => expect(await arrivals()).toEqual([attempt.id]), 20_000);
});

test.each([['/health'], ['/attempts']])('a change of network does not wait for %s on the old one', async (hanging) => {
  openOutbox();
  await screen.findByText('Nothing to send');
  if (hanging === '/health') phone.network.report('none');
  let hung = false;
  spoil(new RegExp(`${hanging}$`), () => new Promise(() => (hung = true)));
  await queueAttempt(job);
  await until(() => hung);

  phone.network.report('cellular');
  await until(() => expect(outboxView().sent).toMatchObject([{ tries: 0 }]), 8000);
});

test.each([
  ['cancelled', ({ dispatcher }) => act(dispatcher, job, 'cancel', 'Settled')],
  ['reassigned', ({ dispatcher, otherServer }) => assign(dispatcher, job, otherServer)],
  ['completed', ({ server }) => logAttempt(server, job, { outcome: 'posted' }).then(() => signAffidavit(server, job))],
])('The job was %s meanwhile: stored as a late arrival; the dispatcher is told', async (_change, change) => {
  phone.goOffline();
  const queued = [await queueAttempt(job), await queueScan(job), await queueFile(job)];
  await change(world.firm);
  const { status } = await stored();
  phone.goOnline();
  await sendAll();

  const after = await stored();
  const late = [...after.attempts, ...after.scans, ...after.evidence].filter((record) => record.late);
  expect([idsOf(late), after.status]).toEqual([idsOf(queued), status]);
  expect(outboxView().sent.map(({ receipt }) => receipt.late)).toEqual([true, true, true]);
  const { items } = await world.firm.dispatcher.get('/notifications');
  expect(items).toContainEqual(expect.objectContaining({ type: 'lateArrival', jobId: job.id }));
});

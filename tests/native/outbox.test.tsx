/** Work lost on the device: the phone's own storage path, against the real server. */
import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { assignedJob } from '../support/firm';
import { pdfOfSize } from '../support/pictures';
import { allSent, keptFiles, outbox, outboxView, queueAttempt, queueFile, queueScan } from './support/outbox';
import { phone, until } from './support/phone';
import { withServer } from './support/server';

const world = withServer();
let job;

beforeEach(async () => {
  job = await assignedJob(world.firm);
  await phone.resume(world.server, world.firm.server);
  phone.goOffline();
});

const stored = () => world.firm.dispatcher.get(`/jobs/${job.id}`);
const idsOf = (items) => items.map(({ id }) => id);
const cache = () => phone.load('@/services/queryCache');
const cachedJob = (id) => cache().queryClient.getQueryData(['jobs', 'detail', id]);
const cacheRestored = () => until(() => !cache().cacheStore.getState().restoring);
const cacheJob = async () =>
  stored().then((detail) => cache().changeSavedCache(() => phone.load('@/services/jobs').storeJob(detail)));

function openOutbox() {
  const { OutboxScreen } = phone.load('@/components/outbox/OutboxScreen');
  phone.render(<OutboxScreen />);
}

async function expectArrivalOf({ id, input }) {
  phone.goOnline();
  await outbox().drain();
  await allSent();
  const record = { id, sha256: input.sha256, uploadState: 'done', byUserId: world.firm.server.id, flags: [] };
  expect((await stored()).evidence).toMatchObject([record]);
  expect(keptFiles()).toEqual([]);
}

test('Photo added offline, app killed, relaunched, reconnected: it reaches done with the same hash', async () => {
  const photo = await queueFile(job);
  await phone.relaunch();
  openOutbox();
  await screen.findByText('Safe on this device');
  expect(screen.getByText('Queued')).toBeOnTheScreen();

  phone.goOnline();
  await screen.findByText('Done');
  await expectArrivalOf(photo);
});

test('The system empties the cache folder: it still uploads', async () => {
  const photo = await queueFile(job);
  phone.disk.emptyCache();
  await expectArrivalOf(photo);
});

test('An iOS update moves the documents folder: preview and upload still work', async () => {
  const photo = await queueFile(job);
  phone.kill();
  phone.disk.moveContainer();
  await phone.relaunch();
  openOutbox();
  const { uri } = (await screen.findByLabelText('Queued photo')).props.source;
  expect(phone.disk.read(uri)).toHaveLength(photo.file.sizeBytes);
  await expectArrivalOf(photo);
});

test.each([
  ['is reset', (key) => phone.storage.delete(key)],
  ['changes its format', (key) => phone.storage.set(key, '{"format":0,"jobs":[]}')],
])('The cache %s with 3 items queued: all 3 arrive', async (_change, spoil) => {
  await cacheJob();
  const queued = [await queueAttempt(job), await queueScan(job), await queueFile(job)];
  phone.kill();
  expect([...phone.storage.keys()].filter((key) => key.startsWith('cache/')).map(spoil)).toHaveLength(1);

  phone.goOnline();
  await phone.relaunch();
  await allSent();
  const { attempts, scans, evidence } = await stored();
  expect(idsOf([...attempts, ...scans, ...evidence])).toEqual(idsOf(queued));
  expect(cachedJob(job.id)).toBeUndefined();
});

test.each([
  ['a photo', undefined, /^after /],
  ['a large file', pdfOfSize(2.1 * 2 ** 20), /^after (POST|PATCH|writing outbox)/],
])('The app is killed at each step of a send of %s: one record; nothing is stuck', async (_what, bytes, isStep) => {
  const queued = [];
  for (let killed = true; killed;) {
    phone.goOffline();
    queued.push(await queueFile(job, bytes));
    await outbox().drain();
    let steps = 0;
    const kill = phone.killAt((step) => isStep.test(step) && ++steps === queued.length);
    phone.goOnline();
    killed = Boolean(await Promise.race([kill, outbox().drain()]));
    await phone.relaunch();
    await outbox().drain();
    expect([outboxView().unsent, keptFiles()]).toEqual([[], []]);
    await phone.load('@/services/session').session.accessToken();
  }
  expect(queued.length).toBeGreaterThan(6);
  expect(idsOf((await stored()).evidence)).toEqual(idsOf(queued));
});

test('2,000 jobs cached and 200 items queued, under Android’s AsyncStorage limits: the queue is whole', async () => {
  const detail = { ...(await stored()), instructions: 'Ring twice. '.repeat(250) };
  const jobs = Array.from({ length: 2000 }, () => ({ ...detail, id: randomUUID() }));
  const pages = Array.from({ length: 40 }, (_, page) => ({ items: jobs.slice(page * 50, page * 50 + 50) }));
  await cache().changeSavedCache(() => {
    cache().queryClient.setQueryData(['jobs', 'list', {}], { pages, pageParams: [] });
    for (const each of jobs) cache().queryClient.setQueryData(['jobs', 'detail', each.id], each);
  });
  // Notes as long as they can be, in a script of two bytes a letter, so that queue and cache cannot both fit.
  const queued = [];
  for (let count = 0; count < 200; count++) queued.push(await queueAttempt(job, { notes: 'ж'.repeat(10_000) }));
  await cache().saveCacheNow();

  await phone.relaunch();
  await until(() => outboxView().loaded);
  expect(outboxView().unsent.map(({ input }) => input)).toEqual(queued.map(({ input }) => input));
  await cacheRestored();
  expect(cache().queryClient.getQueryData(['jobs', 'list', {}]).pages[0]).toEqual(pages[0]);
});

test.each([
  ['full', { full: true }],
  ['all but full', { freeBytes: 100 }],
])('The disk is %s at capture: the user is told then; the item never reads "queued"', async (_state, disk) => {
  const counts = [0];
  phone.load('@/services/queue').outboxStore.subscribe(({ unsent }) => counts.push(unsent.length));
  Object.assign(phone.disk, disk);
  await expect(queueFile(job)).rejects.toThrow('Not saved: this device’s storage is full');
  expect([Math.max(...counts), keptFiles()]).toEqual([0, []]);

  Object.assign(phone.disk, { full: false, freeBytes: Infinity });
  const photo = await queueFile(job);
  Object.assign(phone.disk, disk);
  await expectArrivalOf(photo);
});

test('the background task sends with no screen and no location, and the saved job shows what it sent', async () => {
  await cacheJob();
  const [attempt, photo] = [await queueAttempt(job), await queueFile(job, null, { sealed: false })];
  openOutbox();
  await until(() => phone.backgroundTasks.registered.size === 1);
  phone.kill();

  phone.goOnline();
  expect(await phone.runBackgroundTasks()).toEqual([1]);
  phone.kill();
  expect(await stored()).toMatchObject({ attempts: [{ id: attempt.id }], evidence: [{ id: photo.id, flags: [] }] });
  expect(phone.gps.reads).toBe(0);

  phone.goOffline();
  await phone.relaunch();
  await cacheRestored();
  expect(cachedJob(job.id)).toMatchObject({ attempts: [{ id: attempt.id }], evidence: [{ id: photo.id }] });
});

test('when a session is ended, queue and drafts wait for their owner, unseen by the next user', async () => {
  const drafts = () => phone.load('@/services/drafts').drafts;
  phone.goOnline();
  await phone.reinstall();
  await phone.signIn(world.server, world.firm.server);
  await cacheJob();
  const { sessionStore } = phone.load('@/services/session');
  await world.firm.server.delete(`/auth/sessions/${sessionStore.getState().sessionId}`);
  await drafts().write('note', 'Dog in the yard');
  const photo = await queueFile(job);
  await until(() => sessionStore.getState().status === 'signedOut');
  await until(() => ![...phone.storage.keys()].some((key) => key.startsWith('cache/')));

  await phone.relaunch();
  await phone.signIn(world.server, world.firm.dispatcher);
  await outbox().drain();
  expect([outboxView().unsent, await drafts().read('note'), (await stored()).evidence]).toEqual([[], null, []]);
  await phone.load('@/services/session').session.signOut();

  await phone.signIn(world.server, world.firm.server);
  await expectArrivalOf(photo);
  expect(await drafts().read('note')).toBe('Dog in the yard');

  phone.goOffline();
  await cacheJob();
  await queueFile(job);
  await phone.load('@/services/session').session.signOut();
  expect([...phone.storage.keys()].filter((key) => /^(outbox|cache|draft)\//.test(key))).toEqual([]);
  expect(keptFiles()).toEqual([]);
});

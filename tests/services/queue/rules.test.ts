import { expect, test } from 'vitest';
import { refusal } from './modelServer';
import { createWorld, itemOf, labelOf, USERS } from './world';
import { UPLOAD_SIZES } from '@/services/queue/transport';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

function launch(options?) {
  const world = createWorld(1, options);
  const tab = world.open();
  return {
    world,
    tab,
    pass: world.time.pass,
    async add(...given: Parameters<typeof itemOf>) {
      const [entry] = await Promise.all([tab.queue.add(itemOf(...given)), world.time.pass(100)]);
      return entry;
    },
    unsent: (of = tab) => of.queue.view.getState().unsent,
    arrived: () => world.server.records.map(labelOf),
  };
}

test('an item fails after 5 tries with growing waits, keeps its file, and goes on Retry', async () => {
  const { world, tab, add, pass, unsent, arrived } = launch();
  Object.assign(world, { bytesPerMs: 100, wireFault: () => 'cut' });
  const { id } = await add('evidence', 'photo');
  await pass(HOUR);

  const waits = world.requests.slice(1).map(({ at }, index) => at - world.requests[index].at);
  expect(waits).toHaveLength(4);
  waits.forEach((wait, index) => expect(wait / 2 ** index).toSatisfy((ms) => ms >= 1000 && ms <= 2500));
  expect(unsent()).toMatchObject([{ state: 'failed', failure: 'Tried 5 times. The connection was lost.' }]);
  expect(world.files.size).toBe(1);

  world.wireFault = () => null;
  await Promise.all([tab.queue.retry(id), pass(MINUTE)]);
  expect(arrived()).toEqual(['photo']);
  expect(world.files.size).toBe(0);
});

test.each([
  ['time offline', (world) => (world.online = false)],
  ['401', (world) => (world.server.answer = () => refusal('unauthenticated'))],
  ['429', (world) => (world.wireFault = () => 'rateLimit')],
])('%s uses up no tries', async (_cause, begin) => {
  const { world, add, pass, unsent, arrived } = launch();
  const { answer } = world.server;
  begin(world);
  await add('attempt', 'knock');
  await pass(HOUR);
  expect(unsent()).toMatchObject([{ tries: 0, failure: null }]);

  Object.assign(world, { online: true, wireFault: () => null });
  world.server.answer = answer;
  await pass(2 * MINUTE);
  expect(arrived()).toEqual(['knock']);
});

test('Retry-After is respected', async () => {
  const { world, add, pass } = launch();
  world.wireFault = () => 'rateLimit';
  await add('attempt', 'knock');
  await pass(44_000);
  expect(world.requests).toHaveLength(1);
  await pass(3000);
  expect(world.requests).toHaveLength(2);
});

test('six open tabs do not use up the tries in a ten-second fault of the server', async () => {
  const { world, add, pass, arrived } = launch({ inBrowser: true });
  Array.from({ length: 5 }, world.open);
  world.wireFault = () => 'serverError';
  await add('attempt', 'knock');
  await pass(10_000);
  world.wireFault = () => null;
  await pass(MINUTE);
  expect(arrived()).toEqual(['knock']);
});

test('25 MB at 50 kB/s: it completes; only a stall times out', async () => {
  const { world, tab, add, pass, unsent, arrived } = launch({ sizes: UPLOAD_SIZES });
  world.bytesPerMs = 50;
  const shown = [];
  tab.queue.view.subscribe(({ unsent: [entry] }) => entry?.state === 'uploading' && shown.push(entry.progress));
  await add('evidence', 'large', { bytes: 25 * 2 ** 20 });
  await pass(9 * MINUTE);
  expect(arrived()).toEqual(['large']);
  expect(world.requests.filter(({ method }) => method === 'PATCH')).toHaveLength(25);
  expect(shown).toEqual(shown.toSorted((a, b) => a - b));
  expect(new Set(shown).size).toBeGreaterThan(95);

  world.bytesPerMs = 5;
  await add('evidence', 'one slow request', { bytes: 2 * 2 ** 20 });
  await pass(7.2 * MINUTE);
  expect(arrived()).toHaveLength(2);

  world.wireFault = () => 'stall';
  await add('attempt', 'stalled');
  await pass(MINUTE + 500);
  expect(unsent()).toMatchObject([{ state: 'queued', tries: 1 }]);
});

test('a large file that gains ground on each try never fails', async () => {
  const { world, add, pass, arrived } = launch();
  let pieces = 0;
  world.wireFault = ({ method }) => method === 'PATCH' && ++pieces % 2 === 0 && 'cut';
  await add('evidence', 'large', { bytes: 2000 });
  await pass(HOUR);
  expect(arrived()).toEqual(['large']);
  expect(pieces).toBe(39);
});

test('an upload that the server drops just before its end starts again', async () => {
  const { world, add, pass, arrived } = launch();
  world.wireFault = ({ url }) => url.endsWith('upload-1/finish') && 'uploadsExpire';
  await add('evidence', 'large', { bytes: 450 });
  await pass(MINUTE);
  expect(arrived()).toEqual(['large']);
});

test('a failed attempt holds back its own photo and nothing else, until it is discarded', async () => {
  const { world, tab, add, pass, unsent, arrived } = launch();
  world.wireFault = ({ url }) => url.endsWith('/attempts') && 'serverError';
  const attempt = await add('attempt', 'knock');
  await add('evidence', 'its photo', { attemptId: attempt.id });
  await add('scan', 'other');
  await pass(HOUR);
  expect(arrived()).toEqual(['other']);
  expect(unsent()).toMatchObject([{ state: 'failed' }, { state: 'queued', heldBack: true }]);

  await Promise.all([tab.queue.discard(attempt.id), pass(MINUTE)]);
  expect(arrived()).toEqual(['other', 'its photo']);
});

test('an item that waits for its position holds up only its job, and is sealed once its tab has closed', async () => {
  const { world, tab, add, pass, arrived } = launch({ inBrowser: true });
  const other = world.open();
  await add('attempt', 'waiting', { sealed: false });
  await add('scan', 'same job');
  await add('scan', 'other job', { jobId: 'job-2' });
  await pass(MINUTE);
  expect(arrived()).toEqual(['other job']);

  tab.kill();
  await Promise.all([other.queue.drain(), pass(MINUTE)]);
  expect(arrived()).toEqual(['other job', 'waiting', 'same job']);
  expect(world.server.records[1].noLocationCause).toBe('interrupted');
});

test('a full device still sends, which is what empties it', async () => {
  const { world, add, pass, arrived } = launch();
  world.online = false;
  await add('evidence', 'small');
  await add('evidence', 'large', { bytes: 450 });
  Object.assign(world, { online: true, diskFull: true });
  await pass(2 * MINUTE);
  expect(arrived()).toEqual(['small', 'large']);
  expect(world.files.size).toBe(0);
});

test('an entry that this release cannot read is counted and left as it is', async () => {
  const { world, tab, add, pass, arrived } = launch();
  world.online = false;
  await add('evidence', 'from a newer release');
  await add('scan', 'damaged');
  await add('attempt', 'whole');
  tab.kill();
  const [newer, damaged] = [...world.keys];
  world.keys.set(newer[0], newer[1].replace('"format":1', '"format":2')).set(damaged[0], damaged[1].slice(0, 90));

  world.online = true;
  const { queue } = world.open();
  await pass(MINUTE);
  expect(arrived()).toEqual(['whole']);
  expect(queue.view.getState().unreadable).toBe(2);
  expect([world.keys.size, world.files.size]).toEqual([3, 1]);
});

test('storage that cannot be read is reported, is not wiped by a sign-out, and is read again later', async () => {
  const { world, tab, add, pass, arrived } = launch();
  world.online = false;
  await add('attempt', 'knock');
  tab.kill();
  Object.assign(world, { online: true, storageFault: (call) => call === 'list' && 'error' });
  const { queue } = world.open();
  await pass(MINUTE);
  expect(queue.view.getState()).toMatchObject({ loaded: false, unavailable: true });
  await Promise.all([queue.wipe(), pass(MINUTE)]);

  world.open();
  await pass(MINUTE);
  world.storageFault = () => null;
  await pass(2 * MINUTE);
  expect(arrived()).toEqual(['knock']);
});

test('a sign-out removes that user’s items and nobody else’s', async () => {
  const { world, tab, add, pass } = launch();
  world.online = false;
  await add('evidence', 'first user');
  world.userId = USERS[1];
  tab.followUser();
  await add('evidence', 'second user');
  await Promise.all([tab.queue.wipe(), pass(MINUTE)]);
  expect([...world.keys.keys(), ...world.files.keys()]).toEqual(Array(2).fill(expect.stringContaining(USERS[0])));
});

test('a phone reads its entries once however many it sends, and keeps the last 50 receipts', async () => {
  const { world, add, pass, arrived } = launch();
  let reads = 0;
  world.storageFault = (call) => void (call === 'list' && reads++);
  for (let count = 0; count < 60; count++) await add('scan', `scan ${count}`);
  await pass(HOUR);
  expect([arrived().length, world.keys.size, reads]).toEqual([60, 50, 1]);
});

test('saving the same id twice is refused', async () => {
  const { world, add, pass, arrived } = launch();
  const id = world.newId();
  await add('attempt', 'knock', { id });
  await expect(add('attempt', 'knock', { id })).rejects.toThrow('This is already saved.');
  await pass(MINUTE);
  expect(arrived()).toEqual(['knock']);
});

/** One random working day, and the promises that the queue must have kept at the end of it. */
import { sha256 } from './modelServer';
import { createWorld, itemOf, labelOf, USERS, WIRE_FAULTS } from './world';

const STEPS = 40;
const HOUR_MS = 3_600_000;
const ignore = () => {};

/** Resolves with what went wrong, as sentences that begin with the kind of fault, and with counts of what happened. */
export async function runSchedule(seed, tamper?) {
  const inBrowser = seed % 2 === 0;
  const world = createWorld(seed, { inBrowser, tamper });
  const { chance, time, server } = world;
  const items = [];
  const seen = { saved: 0, kills: 0, wireFaults: 0, storageFaults: 0, failures: 0 };

  const [wireOdds, storageOdds] = [chance.pick([0.05, 0.3, 0.7]), chance.pick([0, 0.02, 0.1])];
  world.wireFault = () => chance.odds(wireOdds) && ++seen.wireFaults && chance.pick(WIRE_FAULTS);
  world.storageFault = () =>
    chance.odds(storageOdds) && ++seen.storageFaults && chance.pick(['error', 'error', 'killBefore', 'killAfter']);
  world.onKill = () => ++seen.kills && time.after(chance.below(3000), open);
  server.refusedJobs.add('job-3');

  const open = () => watch(world.open());

  /** An item that has failed may be overtaken. */
  function watch({ queue }) {
    queue.view.subscribe(({ unsent }) => {
      for (const { input, failure } of unsent) {
        const item = failure && items.find(({ label }) => label === labelOf(input));
        if (item && !item.steppedAside) item.steppedAside = ++seen.failures;
      }
    });
  }

  async function capture({ queue, after }) {
    const label = `item ${items.length} é`;
    const options = { jobId: `job-${chance.pick([1, 1, 1, 2, 2, 3])}`, bytes: chance.pick([150, 450]) };
    const made = itemOf(chance.pick(['attempt', 'scan', 'evidence', 'evidence']), label, options);
    const item: any = { label, ...made, userId: queue.owner.userId, sealed: chance.odds(0.6) };
    items.push(item);
    const { id } = await queue.add(item).catch((error) => Promise.reject((item.refused = error)));
    item.savedAs = ++seen.saved;
    if (item.sealed) return;
    await new Promise((resolve) => after(chance.below(5000), resolve));
    await queue.amend(id, { noLocationNote: 'indoors' }).then(() => (item.note = 'indoors'), ignore);
    await queue.seal(id, { lat: 42.5, lng: -71.25 });
  }

  const failedIn = ({ queue }) => queue.view.getState().unsent.filter((entry) => entry.failure);
  const everyTab = (act) => [...world.tabs].forEach(act);
  const followUser = (tab) => tab.after(chance.below(100), () => (tab.followUser(), watch(tab)));

  const ACTIONS = [
    ...Array(6).fill((tab) => capture(tab).catch(ignore)),
    (tab) => tab.kill(),
    (tab) => tab.queue.drain(),
    (tab) => tab.queue.retry(...failedIn(tab).map(({ id }) => id)),
    (tab) => {
      const [entry] = failedIn(tab);
      if (!entry) return;
      items.find(({ label }) => label === labelOf(entry.input)).discarded = true;
      tab.queue.discard(entry.id).catch(ignore);
    },
    () => (world.online = chance.odds(0.6)) && everyTab(({ queue }) => queue.redial()),
    () => (world.diskFull = chance.odds(0.3)),
    () => (world.clockSkewMs = chance.pick([-2, 0, 2]) * HOUR_MS),
    () => server.tokenEpoch++,
    () => {
      world.userId = chance.pick(USERS);
      everyTab(followUser);
    },
  ];

  for (let count = inBrowser ? 1 + chance.below(3) : 1; count > 0; count--) open();
  for (let step = 0; step < STEPS; step++) {
    const tab = chance.pick([...world.tabs]);
    if (tab) chance.pick(ACTIONS)(tab);
    await time.pass(chance.below(chance.pick([30, 1000, 40_000])));
  }

  // The trouble ends. Each user in turn signs in, waits, and presses Retry on whatever has failed.
  Object.assign(world, { online: true, diskFull: false, wireFault: ignore, storageFault: ignore });
  server.refusedJobs.clear();
  const faults = [];
  for (const userId of [world.userId, ...USERS]) {
    world.userId = userId;
    everyTab(followUser);
    await time.pass(HOUR_MS);
    everyTab((tab) => failedIn(tab).forEach(({ id }) => tab.queue.retry(id)));
    await time.pass(HOUR_MS);
    everyTab(({ queue }) => faults.push(...queue.view.getState().unsent.map((e) => `stuck: ${labelOf(e.input)}`)));
  }
  return { seen, faults: [...faults, ...brokenPromises(world, items)] };
}

function* brokenPromises({ server, requests }, items) {
  for (const item of items) {
    const records = server.records.filter((record) => labelOf(record) === item.label);
    if (item.savedAs && !item.discarded && records.length === 0) yield `lost: ${item.label}`;
    if (records.length > 1) yield `doubled: ${item.label}`;
    if (item.refused && records.length > 0) yield `doubled: ${item.label} arrived though the user read "Not saved"`;
    for (const { byUserId, jobId, sha256: hash, noLocationNote } of records) {
      if (byUserId !== item.userId || jobId !== item.jobId) yield `misattributed: ${item.label}`;
      if (item.file && hash !== sha256(item.file.bytes).toString('hex')) yield `changed: the file of ${item.label}`;
      if (item.note && noLocationNote !== item.note) yield `changed: the note of ${item.label}`;
    }
  }
  for (const id of server.conflicts) yield `changed: ${id} was sent with two contents`;

  const latest = new Map();
  for (const record of server.records) {
    const { label, userId, jobId, savedAs, steppedAside } = items.find((item) => item.label === labelOf(record));
    if (!savedAs || steppedAside) continue;
    if (latest.get(userId + jobId) > savedAs) yield `out of order: ${label}`;
    latest.set(userId + jobId, savedAs);
  }

  const userOf = ({ headers }) => headers.authorization.split(' ')[1];
  if (requests.some((request) => request.others.some((other) => userOf(other) === userOf(request))))
    yield 'together: two requests of one queue were open at once';
}

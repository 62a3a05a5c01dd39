/** QUEUE_SCHEDULES sets how many schedules run, and QUEUE_SEED the seed of the first. */
import { expect, test } from 'vitest';
import { runSchedule } from './schedule';
import { uuid } from './world';

const COUNT = Number(process.env.QUEUE_SCHEDULES ?? 300);
const FIRST = Number(process.env.QUEUE_SEED ?? 1);

test(`nothing is lost, doubled, changed or out of order in ${COUNT} random schedules`, { timeout: 0 }, async () => {
  const totals = {};
  for (let seed = FIRST; seed < FIRST + COUNT; seed++) {
    const { faults, seen } = await runSchedule(seed);
    expect(faults, `QUEUE_SEED=${seed}`).toEqual([]);
    for (const [name, count] of Object.entries(seen)) totals[name] = (totals[name] ?? 0) + count;
  }
  if (process.env.QUEUE_SCHEDULES) console.log(totals);
  else for (const count of Object.values(totals)) expect(count).toBeGreaterThan(COUNT / 2);
});

test('a seed always gives the same schedule', async () => {
  expect(await runSchedule(8)).toEqual(await runSchedule(8));
});

function wrap(holder, name, wrapper) {
  const real = holder[name];
  holder[name] = (...given) => wrapper(real, ...given);
}

let freshIds = 1e6;

const PLANTED_FAULTS = [
  [
    'ignores a failed write',
    'lost',
    ({ keyValue }) => wrap(keyValue, 'set', (set, ...pair) => set(...pair).catch(() => {})),
  ],
  [
    'takes any 200 for a delivery',
    'lost',
    ({ transport }) =>
      wrap(transport, 'send', (send, entry, delivery) =>
        send(entry, delivery).then(() => ({ ...entry.input, byUserId: entry.userId })),
      ),
  ],
  [
    'makes a new id for each try',
    'doubled',
    ({ transport }) =>
      wrap(transport, 'send', async (send, entry, delivery) => ({
        ...(await send({ ...entry, input: { ...entry.input, id: uuid(freshIds++) } }, delivery)),
        id: entry.id,
      })),
  ],
  [
    'lines items up by the device’s clock',
    'out of order',
    ({ keyValue, clock }) =>
      wrap(keyValue, 'set', (set, key, text) => {
        const entry = JSON.parse(text);
        return set(
          key,
          JSON.stringify({ timed: true, ...entry, position: entry.timed ? entry.position : clock.now() }),
        );
      }),
  ],
  [
    'sends as whoever is signed in',
    'misattributed',
    ({ wire }) => wrap(wire.api, 'authorized', (authorized, send) => authorized(send)),
  ],
  [
    'lets every tab send',
    'together',
    ({ tabs }) => wrap(tabs, 'exclusively', (lock, name, task) => (name.endsWith('/send') ? task() : lock(name, task))),
  ],
  ['trusts its memory over another tab’s writes', 'stuck', ({ tabs }) => (tabs.changeCount = () => 0)],
] as const;

test.each(PLANTED_FAULTS)('the simulation catches a queue that %s', async (_fault, kind, tamper) => {
  let caught = false;
  for (let seed = 1; seed <= 300 && !caught; seed++) {
    caught = (await runSchedule(seed, tamper)).faults.some((fault) => fault.startsWith(kind));
  }
  expect(caught).toBe(true);
});

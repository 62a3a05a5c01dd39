import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { SOCKET_TIMING, SocketMachine } from '@/services/socketMachine';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** The real machine over links that the test opens, feeds and closes. */
function rig(random = () => 1) {
  const links = [];
  const frames = [];
  const world = { token: 'given', server: 'silent' };
  const lateTokens = [];
  const machine = new SocketMachine({
    random,
    after(ms, task) {
      const timer = setTimeout(task, ms);
      return () => clearTimeout(timer);
    },
    async token() {
      if (world.token === 'refused') throw new Error('unreachable');
      return world.token === 'late' ? new Promise((resolve) => lateTokens.push(resolve)) : 'token';
    },
    dial(_token, events) {
      const link = { events, at: Date.now(), sent: [], opened: false, closed: false };
      link.open = () => {
        if (link.opened) return;
        link.opened = true;
        events.opened();
      };
      links.push(link);
      const soon = (task) => void Promise.resolve().then(task);
      if (world.server !== 'silent') soon(link.open);
      if (world.server === 'hangsUp' || world.server === 'greetsAndHangsUp') {
        if (world.server === 'greetsAndHangsUp') soon(() => events.received('{"type":"error"}'));
        soon(events.closed);
      }
      return {
        send(text) {
          expect([link.opened, link.closed]).toEqual([true, false]);
          link.sent.push(JSON.parse(text).type);
          if (world.server === 'answers') soon(() => events.received('{"type":"pong"}'));
        },
        close() {
          link.closed = true;
        },
      };
    },
  });
  machine.listen({ onFrame: (frame) => frames.push(frame) });
  return { machine, links, frames, world, lateTokens };
}

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

test.each(['hangsUp', 'greetsAndHangsUp'])(
  'waits double each time, up to 30 s, for a server that %s',
  async (server) => {
    const { machine, links, world } = rig();
    world.server = server;
    machine.start();
    await pass(95_000);
    const waits = links.slice(1).map((link, index) => link.at - links[index].at);
    expect(waits).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  },
);

test('keeps a link that answers its pings, and replaces one that has gone silent', async () => {
  const { machine, links, world } = rig();
  world.server = 'answers';
  machine.start();
  await pass(10 * SOCKET_TIMING.quietMs);
  expect(links.map((link) => link.sent)).toEqual([Array(10).fill('ping')]);

  world.server = 'silent';
  await pass(SOCKET_TIMING.quietMs + SOCKET_TIMING.pongMs + SOCKET_TIMING.firstRetryMs);
  expect(links.map((link) => link.closed)).toEqual([true, false]);
});

test('repeated checks do not keep a dead link alive', async () => {
  const { machine, links } = rig();
  machine.start();
  await pass(0);
  links[0].open();
  for (let ms = 0; ms < SOCKET_TIMING.pongMs; ms += 1000) {
    machine.check();
    await pass(1000);
  }
  expect(machine.state).toBe('waiting');
});

test('a frame refused while the link is down is not sent later', async () => {
  const { machine, links, world } = rig();
  world.server = 'answers';
  machine.start();
  expect(machine.send({ type: 'message.send' })).toBe(false);
  await pass(1000);
  expect([machine.state, links[0].sent]).toEqual(['open', []]);
});

const step = fc.oneof(
  fc.record({ do: fc.constantFrom('start', 'stop', 'check', 'drop', 'send', 'giveToken') }),
  fc.record({ do: fc.constant('token'), as: fc.constantFrom('given', 'refused', 'late') }),
  fc.record({ do: fc.constant('pass'), ms: fc.nat(40_000) }),
  fc.record({ do: fc.constantFrom('open', 'close', 'frame'), link: fc.nat(2) }),
  fc.record({ do: fc.constant('noise'), link: fc.nat(1), text: fc.oneof(fc.string(), fc.json({ maxDepth: 1 })) }),
);

test('under any schedule it holds at most one link, hears only that one, and recovers', async () => {
  const schedule = fc.array(step, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(schedule, fc.double({ min: 0, max: 1, noNaN: true }), async (steps, jitter) => {
    vi.clearAllTimers();
    const { machine, links, frames, world, lateTokens } = rig(() => jitter);
    let wanted = true;
    machine.start();
    for (const next of steps) {
      const link = links.at(-1 - (next.link ?? 0));
      const heard = frames.length + (next.do === 'frame' && link?.opened && !link.closed ? 1 : 0);
      if (next.do === 'start' || next.do === 'stop') wanted = next.do === 'start';
      if (next.do === 'token') world.token = next.as;
      else if (next.do === 'giveToken') lateTokens.shift()?.('token');
      else if (next.do === 'pass') await pass(next.ms);
      else if (next.do === 'open') link?.open();
      else if (next.do === 'close') link?.events.closed();
      else if (next.do === 'frame') link?.events.received('{"type":"job.updated"}');
      else if (next.do === 'noise') link?.events.received(next.text);
      else if (next.do === 'send') expect(machine.send({ type: 'any' })).toBe(machine.state === 'open');
      else machine[next.do]();
      await pass(0);

      const live = links.filter(({ closed }) => !closed);
      expect(frames).toHaveLength(heard);
      expect(live.length).toBeLessThanOrEqual(wanted ? 1 : 0);
      expect(machine.state === 'open').toBe(live.some(({ opened }) => opened));
      expect(vi.getTimerCount()).toBe(wanted ? 1 : 0);
    }
    Object.assign(world, { token: 'given', server: 'answers' });
    await pass(SOCKET_TIMING.connectMs + SOCKET_TIMING.longestRetryMs);
    expect(machine.state).toBe(wanted ? 'open' : 'stopped');
  });
  await fc.assert(property, { seed: 20, numRuns: Number(process.env.SOCKET_SCHEDULES ?? 200) });
});

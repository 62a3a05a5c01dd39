import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { uniqueEmail } from '../support/firm';
import { createInstallation, FAULTS, isLive } from '../support/installation';
import { startTestServer } from '../support/server';
import { endSessionsOf } from '@/backend/modules/auth/sessions';

const MINUTE = 60_000;
const numRuns = Number(process.env.FUZZ_RUNS ?? 30);

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const eventually = (read) => expect.poll(read, { interval: 5, timeout: 10_000 });

const move = fc.record({
  kind: fc.constantFrom('calls', 'calls', 'calls', 'kill', 'kill', 'signOut', 'switchUser', 'revoke'),
  tab: fc.nat(1),
  minutes: fc.constantFrom(0, 11, 11, 600),
  clockJumpMinutes: fc.constantFrom(0, 0, 120, -120),
  /** What happens to each of the next requests. */
  faults: fc.array(fc.option(fc.constantFrom(...Object.keys(FAULTS), 'a lost reply'), { freq: 3 }), { maxLength: 3 }),
  keychainFaults: fc.constantFrom(0, 0, 0, 1),
  steps: fc.nat(24),
});

async function play(usesCookie, moves) {
  const installation = createInstallation(server, usesCookie);
  const tabs = usesCookie ? [installation.open(), installation.open()] : [installation.open()];
  const people = [{ email: uniqueEmail() }, { email: uniqueEmail() }];
  const sessions = [];
  const misattributed = [];
  /** The session that nobody has signed out of or revoked. */
  let held = null;

  /** Sends as the queue does, and asks the server whom it took the sender for. */
  async function call({ api, state }) {
    const userId = state().user?.id;
    const send = async (token) => {
      const reply = await fetch(`${server.url}/me`, { headers: { authorization: `Bearer ${token}` } });
      if (reply.ok && (await reply.json()).id !== userId) misattributed.push(userId);
    };
    const [me] = await Promise.allSettled([api.get('/me'), userId && api.authorized(send, userId)]);
    if (me.status === 'fulfilled' && (me.value.id ?? userId) !== userId) misattributed.push(userId);
  }

  async function calm() {
    await Promise.allSettled(installation.inFlight);
    Object.assign(installation, { intercept: null, keychainFaults: 0 });
    await Promise.all(tabs.map((tab) => tab.wake()));
  }

  async function signIn(tab) {
    await tab.signIn(people[sessions.length % 2]);
    sessions.push((held = tab.state()));
  }

  await Promise.all(tabs.map((tab) => tab.session.start()));
  await signIn(tabs[0]);
  for (const { kind, minutes, clockJumpMinutes, faults, keychainFaults, steps, ...move } of moves) {
    const at = move.tab % tabs.length;
    const tab = tabs[at];
    const pending = [...faults];
    server.advance(minutes * MINUTE);
    installation.clockOffsetMs += clockJumpMinutes * MINUTE;
    installation.intercept = (path, send) => (path !== '/auth/verify' && FAULTS[pending.shift()]?.(send)) || send();
    if (kind === 'calls') installation.keychainFaults = keychainFaults;
    if (kind === 'kill') tab.stepsToLive = steps;
    const calls = Promise.all(tabs.map((caller) => Promise.race([call(caller), caller.died])));

    if (kind === 'signOut' || kind === 'switchUser') {
      for (let turn = 0; turn < steps; turn++) await new Promise(setImmediate);
      await tab.session.signOut();
      held = null;
      if (kind === 'switchUser') await signIn(tab);
    } else if (kind === 'revoke' && held) {
      await server.ctx.write((tx) => endSessionsOf(tx, held.user.id, held.user.id));
      held = null;
    }
    await calls;
    if (kind === 'kill') {
      tab.kill();
      await Promise.allSettled(installation.inFlight);
      await (tabs[at] = installation.open()).session.start();
    }
    await calm();
    if (held)
      await eventually(() => tabs.map(({ state }) => state().sessionId)).toEqual(tabs.map(() => held.sessionId));
  }

  server.advance(11 * MINUTE);
  for (const { api } of tabs) expect((await api.get<any>('/me').catch(() => null))?.id).toBe(held?.user.id);
  for (const { state } of tabs) await eventually(() => state().status).toBe(held ? 'signedIn' : 'signedOut');
  for (const { sessionId } of sessions) {
    await eventually(() => isLive(server, sessionId)).toBe(sessionId === held?.sessionId);
  }
  expect(misattributed).toEqual([]);
  for (const tab of tabs) tab.kill();
}

test(
  'through any faults, kills and clock changes, only a sign-out or a revocation ends a session, and each one does',
  async () => {
    const property = fc.asyncProperty(fc.boolean(), fc.array(move, { minLength: 2, maxLength: 8 }), play);
    await fc.assert(property, { seed: 4, numRuns, endOnFailure: true });
  },
  60_000 + numRuns * 2000,
);

/** The real session machine and API client, against the real server. */
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createClient } from '../support/client';
import { uniqueEmail } from '../support/firm';
import { createInstallation, FAULTS, isLive } from '../support/installation';
import { startTestServer } from '../support/server';
import { withSmtp } from '../support/smtp';

const HOUR = 3_600_000;
const PATIENTLY = { timeout: 15_000 };

let server, installation, app, person;
beforeAll(async () => void (server = await withSmtp(startTestServer)));
afterAll(() => server.stop());

async function install(usesCookie) {
  installation = createInstallation(server, usesCookie);
  person = { email: uniqueEmail() };
  app = installation.open();
  await app.signIn(person);
}

async function relaunch() {
  app.kill();
  app = installation.open();
  await app.session.start();
}

const whoAmI = async (tab = app) => (await tab.api.get('/me')).email;
const spoil = (spoiled, fault) => (installation.intercept = (path, send) => (path === spoiled ? fault(send) : send()));

describe.each([
  ['a phone', false],
  ['a browser', true],
])('on %s', (_kind, usesCookie) => {
  beforeEach(() => install(usesCookie));

  test('ten requests meet 401 together: one refresh, and all recover', async () => {
    server.advance(HOUR);
    installation.clockOffsetMs = -HOUR;
    expect(await Promise.all(Array.from({ length: 10 }, () => whoAmI()))).toEqual(Array(10).fill(person.email));
    expect([installation.count('/me'), installation.count('/auth/refresh')]).toEqual([20, 1]);
  });

  test('the refresh reply is lost and the app retries an hour later: still signed in', async () => {
    server.advance(HOUR);
    spoil('/auth/refresh', FAULTS['a lost reply']);
    await expect(whoAmI()).rejects.toThrow("Can't connect");
    installation.intercept = null;
    server.advance(HOUR);
    await relaunch();
    expect(await whoAmI()).toBe(person.email);
  });

  test('refresh meets no network, 429, 503 or HTML: the session is kept', async () => {
    server.advance(HOUR);
    for (const [name, fault] of Object.entries(FAULTS)) {
      spoil('/auth/refresh', fault);
      expect((await whoAmI().catch((error) => error)).status, name).toBeOneOf([0, 429, 503]);
      expect(app.state().status, name).toBe('signedIn');
    }
    installation.intercept = null;
    expect(await whoAmI()).toBe(person.email);
  });

  test('a spent refresh token comes back from someone else: the session ends, and remembers whose it was', async () => {
    const stolen =
      installation.cookie.split('=')[1] ?? JSON.parse([...installation.secret.values()][0])[0].refreshToken;
    server.advance(HOUR);
    await whoAmI();
    await createClient(server).send('POST', '/auth/refresh', { refreshToken: stolen, requestId: 'thief' });
    await expect(whoAmI()).rejects.toMatchObject({ code: 'sessionEnded' });
    await relaunch();
    expect(app.state()).toMatchObject({ status: 'signedOut', user: null, lapsed: { user: person } });
  });

  test('A’s refresh is under way when A signs out and B signs in: B’s session is whole, and nothing goes out as B’s', async () => {
    const { user, sessionId } = app.state();
    server.advance(HOUR);
    let release;
    spoil('/auth/refresh', (send) =>
      send().then((reply) => new Promise((resolve) => (release = () => resolve(reply)))),
    );
    const tokensUsed = [];
    const sendAsFirst = () => app.api.authorized(async (token) => tokensUsed.push(token), user.id).catch(() => 'held');
    const waiting = sendAsFirst();
    await expect.poll(() => release, PATIENTLY).toBeDefined();

    const next = { email: uniqueEmail() };
    await app.session.signOut();
    await app.signIn(next);
    release();
    installation.intercept = null;
    expect([await waiting, await sendAsFirst(), tokensUsed]).toEqual(['held', 'held', []]);
    await expect.poll(() => isLive(server, sessionId), PATIENTLY).toBe(false);
    await relaunch();
    expect(await whoAmI()).toBe(next.email);
  });

  test('sign-out with no network holds over a relaunch, and reaches the server once there is one', async () => {
    const { sessionId, user } = app.state();
    const cleared = [];
    app.session.onSignOut((userId) => cleared.push(userId));
    installation.intercept = FAULTS['no network'];
    await app.session.signOut();
    await relaunch();
    expect(cleared).toEqual([user.id]);
    expect(app.state()).toMatchObject({ status: 'signedOut', lapsed: null });
    expect(await isLive(server, sessionId)).toBe(true);

    installation.intercept = null;
    app.wake();
    await expect.poll(() => installation.secret.size, PATIENTLY).toBe(0);
    expect(await isLive(server, sessionId)).toBe(false);
  });

  test('the device clock is 2 hours off: no refresh loop', async () => {
    for (const hours of [2, -2]) {
      installation.clockOffsetMs = hours * HOUR;
      installation.paths.length = 0;
      server.advance(HOUR);
      for (let call = 0; call < 5; call++) await whoAmI();
      expect(installation.count('/auth/refresh')).toBe(1);
    }
  });
});

describe('with a keychain', () => {
  beforeEach(() => install(false));

  test('that throws once: nothing is deleted, and the session resumes', async () => {
    const held = new Map(installation.secret);
    await whoAmI();
    server.advance(HOUR);
    installation.keychainFaults = 1;
    await expect(whoAmI()).rejects.toThrow('Unlock this device');
    expect([app.state().status, installation.secret]).toEqual(['signedIn', held]);
    expect(await whoAmI()).toBe(person.email);
  });

  test('that stays shut: Sign-in is offered, and the session resumes if it opens after all', async () => {
    server.advance(HOUR);
    installation.keychainFaults = Infinity;
    for (let call = 0; call < 3; call++) await expect(whoAmI()).rejects.toThrow();
    expect(app.state()).toMatchObject({ status: 'signedOut', lapsed: { user: person } });
    installation.keychainFaults = 0;
    await app.wake();
    expect(await whoAmI()).toBe(person.email);
  });

  test('that outlives a reinstall: its tokens are discarded and their session is ended', async () => {
    const { sessionId } = app.state();
    installation.plain.clear();
    await relaunch();
    expect(app.state().status).toBe('signedOut');
    await expect.poll(() => installation.secret.size, PATIENTLY).toBe(0);
    expect(await isLive(server, sessionId)).toBe(false);
  });
});

test('browser tabs share one refresh, and follow each other’s sign-out and sign-in', async () => {
  await install(true);
  const second = installation.open();
  await whoAmI(second);
  server.advance(HOUR);
  installation.clockOffsetMs = -HOUR;
  installation.paths.length = 0;
  await Promise.all([app, second, app, second].map((tab) => whoAmI(tab)));
  expect(installation.count('/auth/refresh')).toBe(1);
  expect(JSON.stringify([...installation.plain, ...installation.secret])).not.toMatch(/refreshToken|eyJ/);

  await second.session.signOut();
  await expect.poll(() => app.state().status, PATIENTLY).toBe('signedOut');
  const next = { email: uniqueEmail() };
  await second.signIn(next);
  await expect.poll(() => app.state().user, PATIENTLY).toMatchObject(next);
  expect(await whoAmI()).toBe(next.email);
});

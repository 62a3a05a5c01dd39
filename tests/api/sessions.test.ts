import jwt from 'jsonwebtoken';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createClient } from '../support/client';
import { addMember, createJob, foundFirm, signIn, uniqueEmail } from '../support/firm';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';
import { readConfig } from '@/backend/core/config';
import { sweepExpired } from '@/backend/modules/auth';
import { refuseFlood } from '@/backend/modules/auth/limits';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const SESSION_ENDED = 4401;

let server, nobody;
beforeAll(async () => {
  server = await startTestServer();
  nobody = createClient(server);
});
afterAll(() => server.stop());

const refresh = (refreshToken, requestId?) => nobody.send('POST', '/auth/refresh', { refreshToken, requestId });
const statusWith = async (token) => (await createClient(server, token).send('GET', '/me')).status;
const logOf = async (client, path = '/me/security-log') => (await client.get(path)).items.reverse();

async function expectCutOff(person, socket) {
  expect(await socket.closed).toBe(SESSION_ENDED);
  expect(await statusWith(person.token)).toBe(401);
  expect((await refresh(person.refreshToken)).status).toBe(401);
}

describe('an access token', () => {
  test('lasts 10 minutes', async () => {
    const { token } = await signIn(server);
    server.advance(9 * MINUTE);
    expect(await statusWith(token)).toBe(200);
    server.advance(MINUTE);
    expect(await statusWith(token)).toBe(401);
  });

  test('is refused unless this server signed it as one', async () => {
    const { token, refreshToken } = await signIn(server);
    const claims = jwt.decode(token);
    const forged = [
      jwt.sign(claims, null, { algorithm: 'none' }),
      jwt.sign(claims, 'secret'),
      jwt.sign(claims, server.ctx.keys.secret('refresh-token')),
      refreshToken,
    ];
    expect(await Promise.all(forged.map(statusWith))).toEqual([401, 401, 401, 401]);
    expect((await refresh(token)).status).toBe(401);
  });

  test('carries no role: a change counts from the next request', async () => {
    const dispatcher = await foundFirm(server);
    const second = await addMember(server, dispatcher, 'dispatcher', 'Lee Park');
    await createJob(second);
    await dispatcher.patch(`/users/${second.id}`, { role: 'server' });
    await expect(createJob(second)).rejects.toThrow('403');
  });
});

describe('a refresh token', () => {
  test('rotates, and only its hash is stored', async () => {
    const { refreshToken } = await signIn(server);
    const { body } = await refresh(refreshToken, 'one');
    expect(body.refreshToken).not.toBe(refreshToken);
    expect(await statusWith(body.accessToken)).toBe(200);
    const stored = JSON.stringify(await server.ctx.db.selectFrom('sessions').selectAll().execute());
    for (const secret of body.refreshToken.split('.').slice(1)) expect(stored).not.toContain(secret);
  });

  test('gives every retry of one request the same successor, across a restart', async () => {
    const { refreshToken } = await signIn(server);
    const replies = await Promise.all([1, 2, 3, 4].map(() => refresh(refreshToken, 'one')));
    await server.restart();
    replies.push(await refresh(refreshToken, 'one'));
    const successors = new Set(replies.map(({ body }) => body.refreshToken));
    expect(successors.size).toBe(1);
    expect((await refresh([...successors][0])).status).toBe(200);
  });

  test.each([
    ['with another request id', 'one', 'two', 0],
    ['with no request id', 'one', undefined, 0],
    ['when neither use had a request id', undefined, undefined, 0],
    ['with its own request id, once its successor is used', 'one', 'one', 1],
    ['many rotations later', 'one', 'one', 12],
  ])('that comes back %s ends that session and no other', async (_how, firstId, secondId, rotations) => {
    const person = await signIn(server);
    const elsewhere = await signIn(server, person.email, 'Office');
    let latest = (await refresh(person.refreshToken, firstId)).body;
    for (let count = 0; count < rotations; count++) latest = (await refresh(latest.refreshToken, 'one')).body;
    const rightful = { token: latest.accessToken, refreshToken: latest.refreshToken };
    const socket = await openSocket(server, rightful);

    expect((await refresh(person.refreshToken, secondId)).body.error.code).toBe('sessionEnded');
    await expectCutOff(rightful, socket);
    expect((await logOf(elsewhere)).at(-1)).toMatchObject({ type: 'tokenReused', deviceName: 'Test phone' });
  });

  test('that is made up cannot end a session', async () => {
    const { refreshToken } = await signIn(server);
    const [sessionId, , mark] = refreshToken.split('.');
    for (const guess of ['', sessionId, `${sessionId}.guess.${mark}`]) expect((await refresh(guess)).status).toBe(401);
    expect((await refresh(refreshToken)).status).toBe(200);
  });

  test('lasts while it is used, and ends after 30 days without use', async () => {
    const person = await signIn(server);
    const socket = await openSocket(server, person);
    for (let month = 0; month < 3; month++) {
      server.advance(30 * DAY - 5 * MINUTE);
      await server.ctx.write(sweepExpired);
      person.refreshToken = (await nobody.post('/auth/refresh', { refreshToken: person.refreshToken })).refreshToken;
    }
    server.advance(30 * DAY);
    expect((await refresh(person.refreshToken)).body.error.code).toBe('sessionEnded');
    await server.ctx.write(sweepExpired);
    expect(await socket.closed).toBe(SESSION_ENDED);
  });
});

describe('the cookie', () => {
  const call = (path, body, cookie = '', origin = server.url) =>
    nobody.send('POST', path, { ...body, cookie: true }, { cookie: `theme=dark; ${cookie}`, origin });

  async function signInBrowser(held?) {
    const email = uniqueEmail();
    const code = await server.codeFor(email, () => nobody.post('/auth/start', { email }));
    const { body, headers } = await call('/auth/verify', { email, code }, held);
    return { ...body, header: headers['set-cookie'][0], cookie: headers['set-cookie'][0].split(';')[0] };
  }

  test('takes the place of the refresh token, out of reach of scripts and other sites', async () => {
    const { refreshToken, header, cookie } = await signInBrowser();
    expect(refreshToken).toBeUndefined();
    expect(header).toMatch(/; HttpOnly; SameSite=Strict$/);
    for (const path of ['/auth/verify', '/auth/refresh', '/auth/signout']) {
      expect((await call(path, {}, cookie, 'https://elsewhere.test')).body.error.code).toBe('foreignOrigin');
    }
    const renewed = await call('/auth/refresh', {}, cookie);
    expect(Object.keys(renewed.body)).toEqual(['accessToken', 'expiresIn', 'sessionId', 'user']);
  });

  test('is bound to its host and to HTTPS, where the server has that', async ({ onTestFinished }) => {
    server.ctx.config.publicUrl = 'https://jobs.example.test';
    onTestFinished(() => void (server.ctx.config.publicUrl = server.url));
    expect((await signInBrowser()).header).toMatch(/^__Host-refresh=.*; Path=\/;.*; Secure/);
  });

  test('of one session is never spent or ended for another, and a new sign-in ends the old one', async () => {
    const first = await signInBrowser();
    const second = await signInBrowser(first.cookie);
    expect(await statusWith(first.accessToken)).toBe(401);

    const stale = { sessionId: first.sessionId };
    expect((await call('/auth/refresh', stale, second.cookie)).status).toBe(401);
    expect((await call('/auth/signout', stale, second.cookie)).headers['set-cookie']).toBeUndefined();
    expect(await statusWith(second.accessToken)).toBe(200);

    const signedOut = await call('/auth/signout', { sessionId: second.sessionId }, second.cookie);
    expect(signedOut.headers['set-cookie'][0]).toMatch(/=;.*1970/);
    expect(await statusWith(second.accessToken)).toBe(401);
  });
});

describe('control', () => {
  test.each([
    ['the access token', (person) => person.post('/auth/signout')],
    ['the refresh token', ({ refreshToken }) => nobody.post('/auth/signout', { refreshToken })],
  ])('signing out with %s ends both tokens and the socket', async (_means, signOut) => {
    const person = await signIn(server);
    const socket = await openSocket(server, person);
    await signOut(person);
    await expectCutOff(person, socket);
  });

  test('a user lists their devices, and signs out one or all others', async () => {
    const own = await signIn(server, uniqueEmail(), 'Desk');
    const [lost, spare] = [await signIn(server, own.email, 'Lost'), await signIn(server, own.email, 'Spare')];
    const sockets = await Promise.all([own, lost, spare].map((device) => openSocket(server, device)));
    const { items } = await own.get('/auth/sessions');
    expect(items.map(({ deviceName, current }) => `${deviceName} ${current}`)).toEqual([
      'Desk true',
      'Spare false',
      'Lost false',
    ]);

    await own.delete(`/auth/sessions/${items[2].id}`);
    await expectCutOff(lost, sockets[1]);
    await sockets[2].settle();
    await own.delete('/auth/sessions');
    await expectCutOff(spare, sockets[2]);
    await sockets[0].settle();
    expect((await own.get('/auth/sessions')).items).toHaveLength(1);
    expect((await own.send('DELETE', `/auth/sessions/${randomUUID()}`)).status).toBe(404);
  });

  test('a dispatcher ends a member’s sessions, and the member can sign in again', async () => {
    const dispatcher = await foundFirm(server);
    const member = await addMember(server, dispatcher, 'server', 'Sam Okafor');
    const socket = await openSocket(server, member);
    await dispatcher.delete(`/users/${member.id}/sessions`);
    await expectCutOff(member, socket);
    expect((await signIn(server, member.email)).id).toBe(member.id);
  });

  test('deactivation cuts a member off, and reactivation revives no old session', async () => {
    const dispatcher = await foundFirm(server);
    const member = await addMember(server, dispatcher, 'server', 'Sam Okafor');
    const socket = await openSocket(server, member);
    await dispatcher.patch(`/users/${member.id}`, { active: false });
    expect((await refresh(member.refreshToken)).body.error.code).toBe('deactivated');
    await expect(signIn(server, member.email)).rejects.toThrow('deactivated');

    await dispatcher.patch(`/users/${member.id}`, { active: true });
    await expectCutOff(member, socket);
    expect((await signIn(server, member.email)).id).toBe(member.id);
  });

  test('the security log shows a user their own events and a dispatcher the firm’s, in pages', async () => {
    const dispatcher = await foundFirm(server);
    const { id, email } = await addMember(server, dispatcher, 'server', 'Sam Okafor');
    const code = await server.codeFor(email, () => nobody.post('/auth/start', { email }));
    // With no proxy configured, this header is only the client's own claim.
    const claim = { 'x-forwarded-for': '192.0.2.1' };
    await nobody.send('POST', '/auth/verify', { email, code: code === '000000' ? '000001' : '000000' }, claim);
    await dispatcher.delete(`/users/${id}/sessions`);
    await dispatcher.patch(`/users/${id}`, { role: 'dispatcher' });
    await dispatcher.get(`/jobs/${(await createJob(dispatcher)).id}/proof`);

    expect(await logOf(await signIn(server, email))).toMatchObject([
      { type: 'signedIn', userName: 'Sam Okafor', deviceName: 'Test phone' },
      { type: 'signInFailed', clientAddress: '127.0.0.1' },
      { type: 'sessionRevoked', byUserName: 'Dana Whitfield' },
      { type: 'roleChanged', byUserId: dispatcher.id },
      { type: 'signedIn' },
    ]);
    const firmLog = await logOf(dispatcher, '/security-log');
    expect(firmLog.filter(({ userId }) => userId !== id).map(({ type }) => type)).toEqual(['signedIn', 'exported']);
    const newest = await dispatcher.get('/security-log?limit=4');
    const oldest = await dispatcher.get(`/security-log?limit=4&cursor=${newest.nextCursor}`);
    expect([...newest.items, ...oldest.items].reverse()).toEqual(firmLog);
  });
});

describe('the edges', () => {
  test('no page may run inline or foreign script, or be framed', async () => {
    const { headers } = await nobody.send('GET', '/auth/options');
    expect(headers['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining(["default-src 'self'", "script-src 'self' 'wasm-unsafe-eval'", "frame-ancestors 'none'"]),
    );
    expect(headers).toMatchObject({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });

  test('a foreign origin, a large frame and a large body are refused', async () => {
    const person = await signIn(server);
    await expect(openSocket(server, person, { origin: 'https://elsewhere.test' })).rejects.toThrow('403');
    const socket = await openSocket(server, person, { origin: server.url });
    socket.send('ping', 'x'.repeat(65 * 1024));
    expect(await socket.closed).toBe(1009);
    expect((await nobody.send('POST', '/auth/start', { email: 'x'.repeat(257 * 1024) })).status).toBe(413);
  });

  test('a token in a URL opens nothing, and no token or code reaches the log', async ({ onTestFinished }) => {
    server.env.LOG_LEVEL = 'http';
    await server.restart();
    const written = vi.spyOn(server.ctx.log, 'write').mockReturnValue(true);
    onTestFinished(() => ((server.env.LOG_LEVEL = 'warn'), server.restart()));

    const person = await signIn(server);
    const renewed = (await refresh(person.refreshToken)).body;
    expect((await nobody.send('GET', `/me?access_token=${person.token}`)).status).toBe(401);
    await refresh(person.refreshToken);

    const log = JSON.stringify(written.mock.calls);
    expect(log).toContain('POST /auth/verify 200');
    const code = server.mails.findLast(({ to }) => to === person.email).highlight;
    for (const secret of [code, person.token, person.refreshToken, renewed.refreshToken])
      expect(log).not.toContain(secret);
  });

  test('one client has 12,000 calls a minute without a token', async () => {
    const callFrom = (ip) => refuseFlood({ ip } as any, {} as any);
    for (let count = 0; count < 12_000; count++) await callFrom('192.0.2.1');
    await expect(callFrom('192.0.2.1')).rejects.toMatchObject({ status: 429 });
    await callFrom('192.0.2.2');
  });

  test('no setting gives a fixed code', async () => {
    expect(readConfig({ DEMO_CODE: '123456', demoCode: '123456' }).demoCode).toBeUndefined();
    expect(await nobody.get('/auth/options')).toEqual({ mail: 'console', demoCode: null, passkeyDomain: 'localhost' });
  });
});

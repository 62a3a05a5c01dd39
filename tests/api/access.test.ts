/** Generated from the route table. A route that is in none of the lists below has to refuse every outsider. */
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { exchangeFrame } from '../support/chat';
import { createClient } from '../support/client';
import { allRows, bodyOf, buildEverything, callsTo, routes, SAM, socketEvents } from '../support/everything';
import { addMember, foundFirm, signIn } from '../support/firm';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';

const PUBLIC = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /auth/options',
  'GET /health',
  'GET /tiles/:theme/:z/:x/:y.png',
  'POST /auth/challenge',
  'POST /auth/refresh',
  'POST /auth/signout',
  'POST /auth/start',
  'POST /auth/verify',
];

/** These answer any member, about that member's own things. They may show and change nothing of Sam's. */
const OWN = [
  'DELETE /auth/sessions',
  'DELETE /me',
  'GET /auth/passkeys',
  'GET /auth/sessions',
  'GET /conversations',
  'GET /conversations/unread',
  'GET /invites',
  'GET /jobs',
  'GET /jobs/pins',
  'GET /me',
  'GET /me/locations',
  'GET /me/locations/export',
  'GET /me/security-log',
  'GET /notifications',
  'GET /notifications/unread',
  'GET /security-log',
  'GET /users',
  'PATCH /me',
  'POST /auth/passkeys',
  'POST /auth/passkeys/options',
  'POST /auth/proof',
  'POST /jobs',
  'POST /notifications/read',
  'POST /organizations',
];

/** Everyone in a firm can look their colleagues up and write to them, so only another firm is outside these. */
const AMONG_COLLEAGUES = ['GET /users', 'POST /conversations'];

/** Each would spoil the calls after it, so they come last, in this order. */
const LAST = ['DELETE /users/:id/sessions', 'PATCH /users/:id', 'DELETE /me'];
const turnOf = ({ name, method }) => (LAST.includes(name) ? 2 + LAST.indexOf(name) : Number(method === 'delete'));
const guarded = routes.filter(({ name }) => !PUBLIC.includes(name)).sort((a, b) => turnOf(a) - turnOf(b));

let server, world, nothing, shutOut, unrelated, secrets;

beforeAll(async () => {
  server = await startTestServer();
  world = await buildEverything(server);
  const { firm, sam, job, ids, invite, notificationIds } = world;

  // Each of these two could see everything a moment ago.
  const deactivated = await addMember(server, firm.dispatcher, 'dispatcher', 'Lee Park');
  await firm.dispatcher.patch(`/users/${deactivated.id}`, { active: false });
  const signedOut = await signIn(server, sam.email);
  await signedOut.post('/auth/signout');
  shutOut = { nobody: createClient(server), 'a deactivated user': deactivated, 'a signed-out session': signedOut };
  unrelated = {
    'another organization': await foundFirm(server, { name: 'Rival Process' }),
    'an unrelated sub-server': firm.otherSubServer,
    'an unrelated server': firm.otherServer,
  };

  secrets = [...Object.values(ids), notificationIds, Object.values(SAM)].flat();
  secrets.push(job.recipientName, job.caseNumber, job.address, invite.email, sam.email, 'Okafor', 'gate code');
  const missing = Object.entries<string[]>(ids).map(([noun, all]) => [noun, all.map(() => randomUUID())]);
  nothing = {
    ...world,
    ids: Object.fromEntries(missing),
    job: { ...job, id: randomUUID() },
    sam: { id: randomUUID() },
  };
});
afterAll(() => server.stop());

const leaksIn = (text) => secrets.filter((secret) => text.includes(secret));
const samsRows = (rows) => rows.filter((row) => leaksIn(row).some((secret) => /^[\da-f-]{36}$/.test(secret)));

test('exactly the listed routes need no token, and every other has an access rule', () => {
  const named = (accepts) => routes.filter(({ access }) => accepts(access)).map(({ name }) => name);
  expect(named((access) => access === 'public').sort()).toEqual(PUBLIC);
  expect(named((access) => !['public', 'signedIn', 'member', 'dispatcher'].includes(access))).toEqual([]);
  expect(guarded.map(({ name }) => name)).toEqual(expect.arrayContaining(OWN));
});

test('no socket opens for nobody, a deactivated user or a signed-out session', async () => {
  for (const { token = 'none' } of Object.values<any>(shutOut)) {
    await expect(openSocket(server, { token })).rejects.toThrow('401');
  }
});

test.each(socketEvents)('the event $type', async ({ type }) => {
  const before = await allRows(server);
  for (const [who, outsider] of Object.entries(unrelated)) {
    const frames = await exchangeFrame(server, outsider, type, bodyOf(world, type));
    expect(frames, who).toMatchObject([{ type: 'error', data: { code: 'notFound' } }]);
    expect(leaksIn(JSON.stringify(frames)), who).toEqual([]);
  }
  expect(await allRows(server)).toEqual(before);

  const listeners = await Promise.all(Object.values(unrelated).map((outsider) => openSocket(server, outsider)));
  const own = await exchangeFrame(server, world.sam, type, bodyOf(world, type));
  expect(own.filter((frame) => frame.type === 'error')).toEqual([]);
  await world.sam.post(`/jobs/${world.job.id}/attempts`, bodyOf(world, 'POST /jobs/:id/attempts'));
  for (const { settle, frames, socket } of listeners) {
    await settle();
    expect(frames).toEqual([]);
    socket.close();
  }
});

test.each(guarded.map((route) => [route.name, route] as const))('%s', async (name, route) => {
  const [calls, callsAtNothing] = [callsTo(world, route), callsTo(nothing, route)];
  const before = await allRows(server);
  async function send(who, outsider, call) {
    const { status, body, bytes, headers } = await outsider.send(...call);
    expect(leaksIn(`${bytes} ${JSON.stringify(headers)}`), who).toEqual([]);
    return { status, body };
  }

  for (const [who, outsider] of Object.entries(shutOut)) {
    for (const call of calls) expect((await send(who, outsider, call)).status, who).toBe(401);
  }
  expect(await allRows(server)).toEqual(before);

  for (const [who, outsider] of Object.entries(unrelated)) {
    const isColleague = who !== 'another organization';
    if (isColleague && AMONG_COLLEAGUES.includes(name)) continue;
    for (const [at, call] of calls.entries()) {
      const reply = await send(who, outsider, call);
      expect(reply.status, who).toBeLessThan(500);
      if (OWN.includes(name)) continue;
      expect(reply.status, who).toBeOneOf(route.params ? [403, 404] : [400, 403, 404]);
      if (isColleague && route.path.startsWith('/users/')) continue;
      expect(reply, `${who} can tell hidden from missing`).toEqual(await send(who, outsider, callsAtNothing[at]));
    }
  }
  const watched = OWN.includes(name) ? samsRows : (rows) => rows;
  expect(watched(await allRows(server))).toEqual(watched(before));
});

describe('the calls were refused for who made them, not for their form', () => {
  test('someone inside gets past each one', async () => {
    const insiders = [world.sam, world.firm.dispatcher, await signIn(server, world.invite.email)];
    for (const route of guarded.filter(({ name }) => !OWN.includes(name))) {
      const statuses = [];
      for (const call of callsTo(world, route)) {
        for (const insider of insiders) statuses.push((await insider.send(...call)).status);
      }
      const admitted = statuses.some((status) => status < 300 || status === 409 || status === 422);
      expect.soft(admitted, `${route.name} answered ${statuses}`).toBe(true);
    }
  });
});

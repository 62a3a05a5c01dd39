import { afterAll, beforeAll, expect, test } from 'vitest';
import { createClient } from '../support/client';
import { hashOf } from '../support/evidence';
import { allRows, buildEverything, callsTo, routes, SAM } from '../support/everything';
import { signIn } from '../support/firm';
import { unzip, verifyBytes } from '../support/packets';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';

let server, world, dispatcher, personal, before, socket;

/** All that those who stay can read, as `[where, text]`, with each proof packet unpacked. */
async function everyReply() {
  const found = [];
  const readable = routes.filter(({ method, access }) => method === 'get' && access !== 'public');
  for (const [, path] of readable.flatMap((route) => callsTo(world, route))) {
    for (const reader of [dispatcher, world.firm.subServer]) {
      const { bytes, headers } = await reader.send('GET', path);
      const parts = headers['content-type'] === 'application/zip' ? await unzip(bytes) : { '': bytes };
      for (const [name, part] of Object.entries(parts)) {
        found.push([`${path} ${name}`.trim(), `${JSON.stringify(headers)} ${part}`]);
      }
    }
  }
  return found;
}

const fileHash = async (path) => hashOf((await dispatcher.send('GET', path)).bytes);
const signedId = () => world.ids.affidavits[1];
const fileHashes = async () => ({
  pdf: await fileHash(`/affidavits/${signedId()}/file`),
  photo: await fileHash(`/evidence/${world.ids.evidence}/file`),
});

beforeAll(async () => {
  server = await startTestServer();
  world = await buildEverything(server);
  ({ dispatcher } = world.firm);
  personal = new RegExp(['Okafor', world.sam.email, ...Object.values(SAM)].join('|'), 'i');
  before = { replies: await everyReply(), files: await fileHashes() };
  socket = await openSocket(server, world.sam);
  await createClient(server).post('/auth/start', { email: world.sam.email });
  await world.sam.delete('/me');
});
afterAll(() => server.stop());

test('the name and e-mail address are in no table, the signed affidavit aside', async () => {
  const naming = (await allRows(server)).filter((row) => personal.test(row));
  expect(naming).toEqual([expect.stringContaining(`affidavits {"id":"${signedId()}"`)]);
});

test('they are in no reply, the signed affidavit aside', async () => {
  const naming = (replies) => replies.filter(([, text]) => personal.test(text)).map(([where]) => where);
  expect(naming(before.replies).length).toBeGreaterThan(10);
  const signed = new RegExp(`^/affidavits/${signedId()}|^/jobs/${world.ids.jobs[2]}/proof affidavits/`);
  expect(naming(await everyReply()).filter((where) => !signed.test(where))).toEqual([]);
});

test('the records stay, as “Former user”, and still verify', async () => {
  const job = await dispatcher.get(`/jobs/${world.job.id}`);
  expect(job).toMatchObject({ status: 'Unassigned', attempts: [{ byUserId: world.sam.id, flags: [] }] });
  expect(JSON.stringify(job.attempts)).toContain('Former user');

  expect(await fileHashes()).toEqual(before.files);
  const packet = await dispatcher.send('GET', `/jobs/${world.ids.jobs[2]}/proof`);
  expect((await verifyBytes(packet.bytes)).faults).toEqual([]);
});

test('no session or passkey is left, and the address starts a new account that sees nothing', async () => {
  const { sam } = world;
  expect(await socket.closed).toBe(4401);
  expect((await sam.send('GET', '/me')).status).toBe(401);
  expect((await sam.send('POST', '/auth/refresh', { refreshToken: sam.refreshToken })).status).toBe(401);
  expect((await allRows(server)).filter((row) => /^(sessions|passkeys) /.test(row) && row.includes(sam.id))).toEqual(
    [],
  );

  const again = await signIn(server, sam.email);
  expect(again.id).not.toBe(sam.id);
  expect(await again.get('/me')).toMatchObject({ orgId: null, invites: [] });
  await again.delete('/me');
});

test('the last dispatcher cannot go while others remain, and loses nothing by trying', async () => {
  const rows = await allRows(server);
  expect((await dispatcher.send('DELETE', '/me')).body.error.code).toBe('lastDispatcher');
  expect(await allRows(server)).toEqual(rows);
});

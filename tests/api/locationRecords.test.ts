import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { deviceOf, newKey } from '../support/device';
import { addMember, assign, assignedJob, attemptFields, buildFirm, foundFirm, signIn } from '../support/firm';
import { pdfOfSize } from '../support/pictures';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';
import { modules } from '@/backend/modules';

const MINUTE = 60_000;
const LOS_ANGELES = { lat: 34.05223, lng: -118.24368 };
const NOWHERE = { lat: null, lng: null, accuracyM: null };
const inMinutes = (minutes) => new Date(Date.now() + minutes * MINUTE).toISOString();

let server, firm;

beforeAll(async () => {
  server = await startTestServer();
  firm = await buildFirm(server);
});
afterAll(() => server.stop());

/** Someone with no captures yet, their phone and a job of theirs. */
async function newcomer() {
  const user = await addMember(server, firm.dispatcher, 'server', 'Noor Haddad');
  return { user, phone: deviceOf(user), job: await assignedJob({ ...firm, server: user }) };
}

const send = (user, job, body) => user.send('POST', `/jobs/${job.id}/attempts`, body);

describe('the location record', () => {
  test('is the same for an attempt, a scan and evidence', async () => {
    const { user, phone, job } = await newcomer();
    const [session] = (await user.get('/auth/sessions')).items;
    const fix = { lat: 1e-7, lng: -71.06144123456789, accuracyM: 4.25, approximate: false, mocked: false };
    const observed = { ...fix, at: inMinutes(-2), fixAt: inMinutes(-2.1), timeZone: 'America/Chicago' };
    const records = [
      await phone.attempt(job, observed),
      await phone.scan(job, observed),
      await phone.evidence(job, pdfOfSize(100), observed),
    ];
    for (const record of records) {
      expect(record).toMatchObject({ ...observed, flags: [], byUserId: user.id, sessionId: session.id });
      expect(record).toMatchObject({ byName: user.name, deviceId: phone.key.fingerprint, deviceName: 'Test phone' });
      expect(Math.abs(record.clockOffsetMs)).toBeLessThan(MINUTE);
      expect(record.receivedAt > inMinutes(-1)).toBe(true);
    }
  });

  test('takes its user from the session, refuses impossible coordinates and leaves a missing pair null', async () => {
    const { user, job } = await newcomer();
    const impossible = [{ lat: 90.01 }, { lng: -180.01 }, { lat: '42' }, { lng: null }, { accuracyM: -1 }];
    for (const fields of impossible) expect((await send(user, job, attemptFields(fields))).status).toBe(400);

    const { body } = await send(user, job, { at: inMinutes(0), outcome: 'other', byUserId: firm.server.id });
    expect(body).toMatchObject({ ...NOWHERE, byUserId: user.id, flags: ['noLocation', 'unsigned'] });
  });
});

describe('signatures', () => {
  test('hold for whatever people type', async () => {
    const { phone, job } = await newcomer();
    const text = '  Zoë said “no”\r\n\t拒绝 🚪 \u0007\ud83d \u2028\\ ';
    expect((await phone.attempt(job, { notes: text, at: '2020-03-08T01:59:59.5-05:00' })).flags).toEqual([]);
    expect((await phone.scan(job, { code: ' [)>\u001e01\u001d\u0000x ' })).flags).toEqual([]);
    expect((await phone.evidence(job, pdfOfSize(100), { caption: text, fileName: text })).flags).toEqual([]);
  });

  test('cover the time, the fix, the content and the job: an item that differs is kept, flagged unverified', async () => {
    const { user, phone, job } = await newcomer();
    const signed = (forJob = job) => phone.signed('attempt', forJob, { outcome: 'refused' });
    const changes = [
      { at: inMinutes(-1) },
      { lat: 42.35946 },
      { accuracyM: 7 },
      { notes: 'Added later' },
      { signature: 'bm9uc2Vuc2U=' },
      { publicKey: `04${'0'.repeat(128)}` },
      { publicKey: undefined },
    ];
    for (const item of [...changes.map((change) => ({ ...signed(), ...change })), signed(await assignedJob(firm))]) {
      expect(await send(user, job, item)).toMatchObject({
        status: 201,
        body: { flags: ['unverified'], deviceId: null },
      });
    }
  });

  test('in another user’s name, or with another user’s key, are refused', async () => {
    const [owner, other] = [await newcomer(), await newcomer()];
    const inOwnersName = owner.phone.signed('attempt', other.job, { outcome: 'other' });
    await owner.phone.attempt(owner.job);
    const withOwnersKey = deviceOf(other.user, owner.phone.key).signed('attempt', other.job, { outcome: 'other' });
    const withNewKey = deviceOf(owner.user).signed('attempt', other.job, { outcome: 'other' });
    for (const item of [inOwnersName, { ...inOwnersName, signerId: undefined }, withOwnersKey, withNewKey]) {
      expect(await send(other.user, other.job, item)).toMatchObject({
        status: 403,
        body: { error: { code: 'wrongSigner' } },
      });
    }
    expect((await other.user.get(`/jobs/${other.job.id}`)).attempts).toEqual([]);
  });

  test('bind a key only to someone who holds it, and it stays theirs in a new session', async () => {
    const [owner, other] = [await newcomer(), await newcomer()];
    const { key } = owner.phone;
    const pretended = await deviceOf(other.user, { ...newKey(), publicKey: key.publicKey }).attempt(other.job);
    expect(pretended.flags).toEqual(['unverified']);

    const queued = owner.phone.signed('attempt', owner.job, { outcome: 'other' });
    const earlier = await owner.phone.attempt(owner.job);
    await owner.user.post('/auth/signout');
    const { body } = await send(await signIn(server, owner.user.email), owner.job, queued);
    expect([earlier, body]).toMatchObject(Array(2).fill({ flags: [], deviceId: key.fingerprint }));
    expect(body.sessionId).not.toBe(earlier.sessionId);
  });
});

describe('flags', () => {
  test.each([
    ['exactly 100 m', { accuracyM: 100 }, []],
    ['over 100 m', { accuracyM: 100.5 }, ['lowAccuracy']],
    ['approximate permission', { accuracyM: 3000, approximate: true }, ['lowAccuracy', 'approximate']],
    ['a mock provider', { accuracyM: 1, mocked: true }, ['mocked']],
    ['no fix', { ...NOWHERE, noLocationCause: 'servicesOff', noLocationNote: 'Basement' }, ['noLocation']],
    ['an upload nine hours after an offline capture', { at: inMinutes(-540) }, []],
    ['a capture dated an hour ahead', { at: inMinutes(60) }, ['clockSkew']],
  ])('%s: stored as sent, with the flags that fit', async (_, fields, flags) => {
    expect(await deviceOf(firm.server).attempt(await assignedJob(firm), fields)).toMatchObject({ ...fields, flags });
  });

  test.each([
    [4, []],
    [-4, []],
    [6, ['clockSkew']],
    [-120, ['clockSkew']],
  ])('a clock %i minutes off keeps its own time, with %j', async (minutes, flags) => {
    const job = await assignedJob(firm);
    const at = inMinutes(minutes - 30);
    const attempt = await deviceOf(firm.server).attempt(job, { at, sentAt: inMinutes(minutes) });
    expect(attempt).toMatchObject({ at, flags });
    expect(Math.round(attempt.clockOffsetMs / MINUTE)).toBe(minutes);
  });

  test('travel is judged against the person’s own neighbours in time, in whatever order they arrive', async () => {
    const { user, phone, job } = await newcomer();
    const otherJob = await assignedJob({ ...firm, server: user });
    const flagsAt = async (minutes, place = {}) =>
      (await phone.scan(otherJob, { at: inMinutes(minutes), ...place })).flags;
    await phone.attempt(job, { at: inMinutes(-600) });
    expect(await flagsAt(-600, { lat: 42.38, accuracyM: 3000 })).toEqual(['lowAccuracy']);
    expect(await flagsAt(-240, LOS_ANGELES)).toEqual([]);
    expect(await flagsAt(-180)).toEqual(['implausibleTravel']);
    expect(await flagsAt(-660, LOS_ANGELES)).toEqual(['implausibleTravel']);
    expect((await deviceOf(firm.dispatcher).scan(job, { at: inMinutes(-600), ...LOS_ANGELES })).flags).toEqual([]);
  });
});

describe('who sees a position', () => {
  const SECRET = { lat: 42.3571937, lng: -71.0583791 };

  /** Asks every GET in the route table, with each of the ids, and says whether any reply holds the position. */
  async function sees(user, ids) {
    const routes = modules
      .flatMap((module) => module.routes)
      .filter(({ method, access }) => method === 'get' && access !== 'public');
    const paths = new Set(routes.flatMap(({ path }) => ids.map((id) => path.replace(/:\w+/g, id))));
    const found = [];
    for (const path of paths) {
      const { status, headers, bytes } = await user.send('GET', path);
      const isFileOfIt = status === 200 && /zip|image|pdf/.test(headers['content-type']);
      if (isFileOfIt || bytes.includes('42.35719')) found.push(path);
    }
    return found;
  }

  test('its author and those who can see its job, on any route or socket, and nobody else', async () => {
    const job = await assign(firm.server, await assignedJob(firm), firm.subServer);
    const outsiders = [firm.otherServer, firm.otherSubServer, await foundFirm(server)];
    const sockets = await Promise.all(outsiders.map((user) => openSocket(server, user)));
    const phone = deviceOf(firm.subServer);
    const records = [await phone.attempt(job, SECRET), await phone.evidence(job, pdfOfSize(100), SECRET)];
    const ids = [job, firm.subServer, ...records].map(({ id }) => id);

    for (const user of [firm.dispatcher, firm.server, firm.subServer])
      expect(await sees(user, ids)).toContain(`/jobs/${job.id}`);
    for (const user of outsiders) expect(await sees(user, ids)).toEqual([]);
    for (const { settle, frames, socket } of sockets) {
      await settle();
      expect(JSON.stringify(frames)).not.toContain('42.35719');
      socket.close();
    }

    await assign(firm.dispatcher, job, firm.otherServer);
    expect(await sees(firm.server, ids)).toEqual([]);
    expect(await sees(firm.otherServer, ids)).toContain(`/jobs/${job.id}`);
    expect(await sees(firm.subServer, ids)).toEqual(['/me/locations', '/me/locations/export']);
    expect((await firm.subServer.get('/me/locations')).items).toMatchObject(Array(2).fill({ ...SECRET, job: null }));
  });

  test('“My location records” pages through every position once, newest first, and exports the same', async () => {
    const { user, phone, job } = await newcomer();
    const sameMoment = { at: inMinutes(-10) };
    const held = [
      await phone.attempt(job, { at: inMinutes(-5) }),
      ...(await Promise.all([1, 2, 3].map(() => phone.scan(job, sameMoment)))).sort((a, b) => (a.id < b.id ? 1 : -1)),
      await phone.evidence(job, pdfOfSize(100), { at: inMinutes(-20), ...NOWHERE, exifLat: 41.5, exifLng: -70.5 }),
    ].map(({ id }) => id);
    await phone.attempt(job, { ...NOWHERE, notes: ',"exifLat":1' });

    const listed = [];
    for (let query = ''; query !== null;) {
      const { items, nextCursor } = await user.get(`/me/locations?limit=2${query}`);
      listed.push(...items);
      query = nextCursor && `&cursor=${nextCursor}`;
    }
    expect(listed.map(({ id }) => id)).toEqual(held);
    expect(listed.at(-1)).toMatchObject({ kind: 'evidence', exifLat: 41.5, job: { caseNumber: job.caseNumber } });

    const { headers, bytes } = await user.send('GET', '/me/locations/export');
    expect(headers['content-type']).toMatch(/^text\/csv/);
    expect(String(bytes).trimEnd().split('\r\n').slice(1)).toEqual(held.map((id) => expect.stringContaining(id)));
    expect((await user.get('/me/security-log')).items[0]).toMatchObject({ type: 'exported' });
  });
});

/** An outside client that leaves every optional field out or empty, over plain `fetch`. The tests follow one job, in order. */
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { hashOf } from '../support/evidence';
import { jobFields, uniqueEmail } from '../support/firm';
import { unzip, verifyBytes } from '../support/packets';
import { cornersPicture } from '../support/pictures';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';

let server, office, field, helper, job;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function call(user, request, body?, expected = 200): Promise<any> {
  const [method, path] = request.split(' ');
  const json = body && !(body instanceof FormData);
  const reply = await fetch(server.url + path, {
    method,
    body: json ? JSON.stringify(body) : body,
    headers: {
      ...(user && { authorization: `Bearer ${user.token}` }),
      ...(json && { 'content-type': 'application/json' }),
    },
  });
  const bytes = Buffer.from(await reply.arrayBuffer());
  expect(reply.status === 201 ? 200 : reply.status, `${request}: ${bytes.subarray(0, 300)}`).toBe(expected);
  return reply.headers.get('content-type')?.includes('json') ? JSON.parse(String(bytes)) : bytes;
}

function form(fields) {
  const data = new FormData();
  for (const [name, value] of Object.entries<any>(fields)) data.append(name, value);
  return data;
}

async function signIn(email = uniqueEmail()) {
  const code = await server.codeFor(email, () => call(null, 'POST /auth/start', { email }));
  const reply = await call(null, 'POST /auth/verify', { email, code });
  hasFields(reply, 'accessToken refreshToken expiresIn user');
  return { ...reply, id: reply.user.id, token: reply.accessToken };
}

async function invite(inviter, role) {
  const email = uniqueEmail();
  await call(inviter, 'POST /invites', { email, role });
  const user = await signIn(email);
  const { orgId, invites } = await call(user, 'GET /me');
  expect(orgId).toBeNull();
  await call(user, `POST /invites/${invites[0].id}/accept`);
  return user;
}

const hasFields = (record, names) => expect(names.split(' ').filter((name) => !(name in record))).toEqual([]);
const read = () => call(office, `GET /jobs/${job.id}`);
const change = async (user, action, body, expected?) =>
  call(user, `POST /jobs/${job.id}/${action}`, { ...body, version: (await read()).version }, expected);
const now = () => new Date().toISOString();

test('founds a firm and builds its team', async () => {
  office = await signIn();
  hasFields(
    await call(office, 'POST /organizations', { name: 'Harbor', timeZone: 'America/Chicago' }),
    'id name timeZone createdAt',
  );
  field = await invite(office, 'server');
  helper = await invite(field, 'subServer');
  const me = await call(helper, 'PATCH /me', { theme: 'dark' });
  hasFields(me, 'id orgId authSubject email displayName role parentServerId active theme pushEnabled');
  expect(me).toMatchObject({ role: 'subServer', parentServerId: field.id, active: true, theme: 'dark' });
  expect(await call(office, 'GET /users')).toMatchObject({ items: { length: 3 }, nextCursor: null });
});

test('creates, edits, finds and assigns a job', async () => {
  job = await call(office, 'POST /jobs', jobFields({ instructions: null, receivedAt: null }));
  hasFields(job, 'orgId lat lng instructions priority expectedBarcode assigneeId createdBy createdAt updatedAt');
  const edit = { version: job.version, expectedBarcode: 'ABC123' };
  await call(office, `PATCH /jobs/${job.id}`, edit);
  expect((await call(office, `PATCH /jobs/${job.id}`, edit, 409)).error.message).toBe('Job changed by someone else');
  await call(office, `PATCH /jobs/${job.id}`, { version: job.version + 1, priority: 'rush' });
  await change(office, 'assign', { assigneeId: field.id });
  await call(helper, `GET /jobs/${job.id}`, undefined, 404);
  await change(field, 'assign', { assigneeId: helper.id });
  await change(helper, 'assign', { assigneeId: field.id }, 403);
  for (const action of ['accept', 'start']) await change(helper, 'status', { action });
  await change(helper, 'status', { action: 'markNonServed' }, 422);
  const { items } = await call(
    field,
    `GET /jobs?status=InProgress&assigneeId=${helper.id}&q=marlow&limit=1&due=&cursor=`,
  );
  expect(items).toMatchObject([{ id: job.id, expectedBarcode: 'ABC123', priority: 'rush' }]);
});

test('scans, uploads and logs an attempt', async () => {
  const scan = (code, expected?) =>
    call(helper, `POST /jobs/${job.id}/scans`, { at: now(), code, format: 'qr' }, expected);
  expect(await scan('ABC123')).toMatchObject({ jobId: job.id, matched: true, confirmedMismatch: false });
  await scan('XYZ999', 422);

  const picture = await cornersPicture();
  const file = new Blob([new Uint8Array(picture)]);
  const item = await call(helper, 'POST /evidence', form({ file, jobId: job.id, caption: 'Door', takenAt: now() }));
  hasFields(item, 'kind caption objectKey mimeType sizeBytes takenAt lat lng fileName byUserId late flags');
  expect(item).toMatchObject({ uploadState: 'done', sha256: hashOf(picture) });
  expect(hashOf(await call(office, `GET /evidence/${item.id}/file`))).toBe(item.sha256);
  await call(office, `GET /evidence/${item.id}/thumbnail`);

  const attempt = await call(helper, `POST /jobs/${job.id}/attempts`, {
    at: '2026-03-02T10:00:00-06:00',
    outcome: 'posted',
  });
  hasFields(attempt, 'id jobId byUserId at lat lng accuracyM outcome notes substituteDescription receivedAt late');
  expect(attempt.flags).toEqual(['noLocation', 'unsigned']);
  hasFields((await read()).statusEvents.at(-1), 'id jobId fromStatus toStatus byUserId at');
});

test('signs, and exports a packet that verifies', async () => {
  const { id, factsDigest } = await call(helper, `POST /jobs/${job.id}/affidavits`);
  const signatureStrokes = JSON.stringify([0, 9].map((y) => [0, 50].map((x) => ({ x, y }))));
  const signed = await call(helper, `POST /affidavits/${id}/sign`, form({ signatureStrokes, factsDigest }));
  hasFields(signed, 'id jobId signerId signedAt signatureStrokes pdfKey sha256 state');
  expect(hashOf(await call(office, `GET /affidavits/${id}/file`))).toBe(signed.sha256);
  const packet = await call(office, `GET /jobs/${job.id}/proof`);
  expect(await unzip(packet)).toHaveProperty('SHA256SUMS');
  expect((await verifyBytes(packet)).faults).toEqual([]);
});

test('chats, and is notified', async () => {
  const [conversation] = (await call(office, 'GET /conversations')).items;
  hasFields(conversation, 'id jobId memberIds chatChannelId unreadCount');
  const line = await openSocket(server, office);
  const message = { id: randomUUID(), conversationId: conversation.id, text: 'Thank you' };
  line.send('message.send', message);
  expect(await line.next('message.new')).toMatchObject(message);
  line.socket.close();
  expect((await call(helper, 'GET /conversations')).items).toMatchObject([{ jobId: job.id, unreadCount: 1 }]);
  hasFields((await call(helper, 'GET /notifications')).items[0], 'id userId type jobId readAt');
});

test('refreshes, signs out and is deactivated', async () => {
  const { accessToken: token } = await call(null, 'POST /auth/refresh', { refreshToken: field.refreshToken });
  const { items } = await call({ token }, 'GET /auth/sessions');
  expect(items).toMatchObject([{ id: expect.any(String), deviceName: expect.any(String), current: true }]);
  await call({ token }, 'POST /auth/signout', undefined, 204);
  expect(await call(office, `PATCH /users/${field.id}`, { role: 'subServer' })).toMatchObject({ parentServerId: null });
  await call(office, `PATCH /users/${helper.id}`, { active: false });
  for (const user of [{ token }, helper]) await call(user, 'GET /jobs', undefined, 401);
});

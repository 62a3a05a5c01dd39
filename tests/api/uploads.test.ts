import fc from 'fast-check';
import { renameSync, statSync } from 'node:fs';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { sweep, UPLOAD_LIFE_MS } from '@/backend/modules/evidence/sweep';
import { MOST_UPLOADS_PER_USER } from '@/backend/modules/evidence/uploads';
import { LIMITS } from '@/domain/limits';
import { createClient } from '@/tests/support/client';
import {
  download,
  evidenceFields,
  filesIn,
  hashOf,
  pieceHeaders,
  sendPartly,
  strayFiles,
  tus,
  TUS,
} from '@/tests/support/evidence';
import { assign, assignedJob, buildFirm } from '@/tests/support/firm';
import { heicStart, pdfOfSize } from '@/tests/support/pictures';
import { spawnServer } from '@/tests/support/process';
import { startTestServer } from '@/tests/support/server';
import { onSharedStores } from '@/tests/support/stores';

const pdf = pdfOfSize(600_000);
const [front, back] = [pdf.subarray(0, 200_000), pdf.subarray(200_000)];
const patiently = { timeout: 15_000 };

let server, firm, job, sam;
beforeAll(async () => {
  server = await startTestServer();
  firm = await buildFirm(server);
  sam = firm.server;
});
beforeEach(async () => void (job = await assignedJob(firm)));
afterEach(() => expect.poll(() => strayFiles(server), patiently).toEqual([]));
afterAll(() => server.stop());

const fieldsOf = (fields = {}) =>
  evidenceFields(job, { source: 'file', fileName: 'Exhibit é.pdf', sha256: hashOf(pdf), ...fields });
const begin = async (fields = fieldsOf(), size = pdf.length) => (await tus.begin(sam, fields, size)).headers.location;
const stored = async () => (await firm.dispatcher.get(`/jobs/${job.id}`)).evidence;
const pieceCount = async () =>
  (await server.ctx.db.selectFrom('files').select('key').where('key', 'like', 'uploads/%').execute()).length;

async function expectWhole(location) {
  const { status, body } = await tus.finish(sam, location);
  expect([status, body.sha256]).toEqual([201, hashOf(pdf)]);
  expect(hashOf((await download(firm.dispatcher, body)).bytes)).toBe(hashOf(pdf));
  return body;
}

test('an upload resumes after a restart, becomes the record that POST /evidence gives, and leaves no pieces', async () => {
  const fields = fieldsOf({ caption: 'Lease\nsigned 契約' });
  const location = await begin(fields);
  expect((await tus.patch(sam, location, 0, front)).headers['upload-offset']).toBe('200000');
  expect((await tus.finish(sam, location)).status).toBe(422);
  await server.restart();
  await expect.poll(() => tus.offset(sam, location), patiently).toBe(front.length);
  await tus.patch(sam, location, front.length, back);
  const record = await expectWhole(location);
  expect(record).toMatchObject({ id: fields.id, caption: fields.caption, fileName: 'Exhibit é.pdf' });
  expect(await sam.upload('/evidence', fields, { bytes: pdf })).toEqual(record);
  expect(await pieceCount()).toBe(0);
});

test('however it is split, and with each piece sent twice at once, it arrives whole', async () => {
  const cuts = fc.uniqueArray(fc.integer({ min: 1, max: pdf.length - 1 }), { maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(cuts, async (points) => {
      const location = await begin();
      let offset = 0;
      for (const end of [...points.sort((a, b) => a - b), pdf.length]) {
        const replies = await Promise.all(
          [1, 2].map(() => tus.patch(sam, location, offset, pdf.subarray(offset, end))),
        );
        expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
        offset = end;
      }
      await expectWhole(location);
    }),
    { seed: 7, numRuns: 8 },
  );
});

test('a piece that is cut keeps what arrived', async () => {
  const location = await begin();
  const cut = sendPartly(server, sam, 'PATCH', location, pieceHeaders(0), pdf, 0.6);
  await expect.poll(() => statSync(filesIn(server, 'tmp')[0]).size, patiently).toBeGreaterThan(200_000);
  cut();
  await expect.poll(() => tus.offset(sam, location), patiently).toBeGreaterThan(200_000);
  const kept = await tus.offset(sam, location);
  await tus.patch(sam, location, kept, pdf.subarray(kept));
  await expectWhole(location);
});

test('finishing many times, with no id and after losing the job, gives one record', async () => {
  const location = await begin(fieldsOf({ id: undefined }));
  await tus.patch(sam, location, 0, pdf);
  await assign(firm.dispatcher, job, firm.otherServer);
  const records = [...(await Promise.all([1, 2, 3, 4].map(() => expectWhole(location)))), await expectWhole(location)];
  for (const record of records) expect(await stored()).toEqual([{ ...record, late: true }]);
  expect(await tus.offset(sam, location)).toBe(pdf.length);
});

test('an upload is its creator’s alone, and needs a job that they could see', async () => {
  const location = await begin();
  await tus.patch(sam, location, 0, front);
  const other = firm.dispatcher;
  const replies = [
    await tus.head(other, location),
    await tus.patch(other, location, front.length, back),
    await tus.finish(other, location),
    await other.send('DELETE', location, undefined, TUS),
    await tus.begin(firm.otherServer, fieldsOf(), pdf.length),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  expect(await tus.offset(sam, location)).toBe(front.length);
  expect((await sam.send('DELETE', location, undefined, TUS)).status).toBe(204);
  expect((await tus.head(sam, location)).status).toBe(404);
});

test('size and fields are checked before a byte is sent, also behind two proxies', async () => {
  const problem = async (...given: [object, number, object?]) => (await tus.begin(sam, ...given)).body?.error;
  expect(await problem(fieldsOf(), LIMITS.fileBytes + 1)).toMatchObject({ code: 'tooLarge' });
  expect(await problem(fieldsOf({ lat: 91 }), 9)).toMatchObject({ fields: { lat: expect.any(String) } });
  expect(await problem({}, 9, { 'upload-metadata': 'filename YQ==' })).toMatchObject({ code: 'invalid' });
  expect(await problem(fieldsOf(), 9, { 'tus-resumable': '0.2' })).toMatchObject({ code: 'invalid' });
  const { status, headers } = await tus.begin(sam, fieldsOf(), 9, { 'x-forwarded-proto': 'https, http' });
  expect([status, headers['access-control-allow-origin']]).toEqual([201, undefined]);
  expect((await tus.patch(sam, headers.location, 0, front)).status).toBe(413);
});

test.each([
  ['other bytes than its hash says', pdfOfSize(900), {}, 400],
  ['HEIC', heicStart(), { sha256: undefined }, 415],
  ['nothing', Buffer.alloc(0), { sha256: undefined }, 415],
])('an upload of %s is refused and dropped', async (_, bytes, fields, status) => {
  const before = await pieceCount();
  const location = await begin(fieldsOf(fields), bytes.length);
  await tus.patch(sam, location, 0, bytes);
  expect((await tus.finish(sam, location)).status).toBe(status);
  expect([(await tus.head(sam, location)).status, await pieceCount(), await stored()]).toEqual([404, before, []]);
});

test('a disk fault confirms no byte and loses none', async () => {
  const log = vi.spyOn(server.ctx.log, 'error').mockReturnValue(undefined);
  const { tempDir } = server.ctx;
  const withoutDisk = (request) => {
    renameSync(tempDir, `${tempDir}.away`);
    return request().finally(() => renameSync(`${tempDir}.away`, tempDir));
  };
  const location = await begin();
  const failed = await withoutDisk(() => tus.patch(sam, location, 0, pdf));
  expect([failed.body.error.code, await tus.offset(sam, location)]).toEqual(['internal', 0]);
  await tus.patch(sam, location, 0, pdf);
  expect((await withoutDisk(() => tus.finish(sam, location))).status).toBe(500);
  await expectWhole(location);
  log.mockRestore();
});

test('the sweep clears an upload a day after its last piece, and no evidence', async () => {
  const finished = await begin();
  await tus.patch(sam, finished, 0, pdf);
  const record = await expectWhole(finished);
  const location = await begin();
  await tus.patch(sam, location, 0, front);
  const sweepIn = (ms) => sweep({ ...server.ctx, now: () => new Date(Date.now() + ms) });
  await sweepIn(UPLOAD_LIFE_MS - 600_000);
  expect(await tus.offset(sam, location)).toBe(front.length);
  await sweepIn(UPLOAD_LIFE_MS + 1000);
  expect([(await tus.head(sam, location)).status, await pieceCount()]).toEqual([404, 0]);
  expect((await download(sam, record)).status).toBe(200);
  // The running server did not live through that day, and still holds keys that were swept.
  await server.restart();
  await expect.poll(() => sam.get('/me'), patiently).toBeTruthy();
});

test('too many unfinished uploads push out the oldest', async () => {
  const [oldest, next] = [await begin(), await begin()];
  expect((await tus.patch(sam, next, 0, front)).status).toBe(204);
  for (let count = 2; count <= MOST_UPLOADS_PER_USER; count++) await begin();
  const statuses = [(await tus.head(sam, oldest)).status, (await tus.head(sam, next)).status];
  expect(statuses).toEqual([404, 200]);
});

test.skipIf(!onSharedStores)('pieces may reach different instances, and one may be killed in the middle', async () => {
  const { DATABASE_URL, S3_URL } = server.env;
  const second = await spawnServer({ DATABASE_URL, S3_URL });
  try {
    const elsewhere = createClient(second, sam.token);
    const { location } = (await tus.begin(elsewhere, fieldsOf(), pdf.length)).headers;
    await tus.patch(elsewhere, location, 0, front);
    sendPartly(second, elsewhere, 'PATCH', location, pieceHeaders(front.length), back, 0.5);
    await expect.poll(() => filesIn(second, 'tmp').length, patiently).toBe(1);
    await second.kill();
    expect(await tus.offset(sam, location)).toBe(front.length);
    await tus.patch(sam, location, front.length, back);
    await expectWhole(location);
  } finally {
    await second.stop();
  }
});

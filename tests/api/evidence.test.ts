import { randomUUID } from 'node:crypto';
import { readFileSync, renameSync, statSync } from 'node:fs';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { keepBytes } from '@/backend/core/storage';
import { sweep } from '@/backend/modules/evidence/sweep';
import { LIMITS } from '@/domain/limits';
import { multipart } from '@/tests/support/client';
import {
  addEvidence,
  download,
  evidenceFields,
  filesIn,
  hashOf,
  sendPartly,
  strayFiles,
} from '@/tests/support/evidence';
import { HEICS, PDFS, PHOTOS } from '@/tests/support/evidenceSamples';
import { act, assign, assignedJob, buildFirm, foundFirm, logAttempt, signAffidavit } from '@/tests/support/firm';
import {
  cornersOf,
  cornersPicture,
  heicStart,
  pdfOfSize,
  pictureDistance,
  pngClaiming,
  UPRIGHT_CORNERS,
} from '@/tests/support/pictures';
import { hasSamples, samplePath } from '@/tests/support/samples';
import { startTestServer } from '@/tests/support/server';

let server, firm, job, photo;
beforeAll(async () => {
  server = await startTestServer();
  firm = await buildFirm(server);
  photo = await cornersPicture();
});
beforeEach(async () => void (job = await assignedJob(firm)));
afterEach(async () => {
  vi.restoreAllMocks();
  await expect.poll(() => strayFiles(server), { timeout: 15_000 }).toEqual([]);
});
afterAll(() => server.stop());

const send = (fields, bytes = photo, by = firm.server, name?) => by.sendForm('/evidence', fields, { bytes, name });
const stored = async () => (await firm.dispatcher.get(`/jobs/${job.id}`)).evidence;
const refusal = ({ status, body }) => `${status} ${body.error.code}`;
const silenceLog = () => vi.spyOn(server.ctx.log, 'error').mockReturnValue(undefined);

describe('adding', () => {
  test('the fewest fields give a record, and the same bytes back under their name', async () => {
    const takenAt = '2027-01-05T09:30:00-05:00';
    const { status, body } = await send(
      { jobId: job.id, caption: ' Door ', takenAt },
      photo,
      firm.server,
      'Entrée 门.jpg',
    );
    expect(status).toBe(201);
    expect(body).toMatchObject({
      uploadState: 'done',
      kind: 'photo',
      source: 'file',
      caption: 'Door',
      takenAt: '2027-01-05T14:30:00.000Z',
      fileName: 'Entrée 门.jpg',
      sha256: hashOf(photo),
      sizeBytes: photo.length,
      byUserId: firm.server.id,
      lat: null,
      late: false,
    });
    expect(await stored()).toEqual([body]);
    const { bytes, headers } = await download(firm.dispatcher, body);
    expect(hashOf(bytes)).toBe(hashOf(photo));
    expect(headers['content-disposition']).toContain(encodeURIComponent('Entrée 门.jpg'));
  });

  test('the file may come before the fields, and a blank position is no position', async () => {
    const form = new FormData();
    form.append('file', new Blob([photo]), 'door.jpg');
    const fields = evidenceFields(job, { lat: '', lng: ' ', accuracyM: '', byUserId: firm.dispatcher.id });
    for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
    const headers = { authorization: `Bearer ${firm.server.token}` };
    const record = await (await fetch(`${server.url}/evidence`, { method: 'POST', headers, body: form })).json();
    expect(record).toMatchObject({ lat: null, lng: null, byUserId: firm.server.id, flags: ['noLocation', 'unsigned'] });
  });

  test('a file is served as what its bytes are, and as nothing that a browser would run', async () => {
    const page = Buffer.from('%PDF-1.4\n<script>alert(1)</script>');
    const record = await firm.server.upload('/evidence', evidenceFields(job), {
      bytes: page,
      name: '../../page.html',
      type: 'text/html',
    });
    expect((await download(firm.server, record)).headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': expect.stringMatching(/^attachment; filename="?page.html.pdf"?$/),
      'content-security-policy': expect.stringContaining('sandbox'),
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  test('25 MiB is taken, and more is refused', async () => {
    const large = pdfOfSize(LIMITS.fileBytes + 2 ** 20);
    const exact = large.subarray(0, LIMITS.fileBytes);
    expect((await addEvidence(firm.server, job, exact)).sha256).toBe(hashOf(exact));
    expect(refusal(await send(evidenceFields(job), large.subarray(0, LIMITS.fileBytes + 1)))).toBe('413 tooLarge');
    expect(refusal(await send(evidenceFields(job), large))).toBe('413 tooLarge');
    expect(await stored()).toHaveLength(1);
  });

  test.each([
    ['an empty file', () => Buffer.alloc(0), 415, /empty/],
    ['text named as a photo', () => Buffer.from('<svg/>'), 415, /PDF, JPEG and PNG/],
    ['HEIC named as JPEG', heicStart, 415, /HEIC/],
    ['over 100 megapixels', () => pngClaiming(10_001, 10_000), 413, /megapixels/],
  ])('%s is refused, with the cause', async (_, make, status, cause) => {
    const reply = await send(evidenceFields(job), await make());
    expect([reply.status, reply.body.error.message]).toEqual([status, expect.stringMatching(cause)]);
    expect(await stored()).toEqual([]);
  });

  test.each([
    [{ lat: 'north' }, 'lat'],
    [{ lng: null }, 'lat'],
    [{ takenAt: 'yesterday' }, 'takenAt'],
    [{ jobId: null }, 'jobId'],
    [{ mocked: 'maybe' }, 'mocked'],
    [{ caption: 'x'.repeat(2001) }, 'caption'],
  ])('bad field %# is named', async (fields, name) => {
    const { status, body } = await send(evidenceFields(job, fields));
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [name]]);
  });

  test('what is not a whole form with one matching file gets 400', async () => {
    const fields = evidenceFields(job);
    const { bytes, contentType } = multipart(fields, { bytes: photo });
    const replies = [
      await firm.server.send('POST', '/evidence', fields),
      await firm.server.sendForm('/evidence', fields),
      await firm.server.send('POST', '/evidence', bytes.subarray(0, -40), { 'content-type': contentType }),
      await firm.server.send('POST', '/evidence', bytes, { 'content-type': 'multipart/form-data' }),
      await send({ ...fields, 'caption[a][b]': 'nested' }),
    ];
    expect(replies.map(refusal)).toEqual(Array(5).fill('400 invalid'));
    expect(refusal(await send({ ...fields, sha256: hashOf('other') }))).toBe('400 hashMismatch');
    expect(await stored()).toEqual([]);
  });

  test('a photo belongs to an attempt on its own job, which may arrive after it', async () => {
    const attemptId = randomUUID();
    expect((await addEvidence(firm.server, job, photo, { attemptId })).attemptId).toBe(attemptId);
    await logAttempt(firm.server, job, { id: attemptId });
    expect((await addEvidence(firm.server, job, photo, { attemptId })).attemptId).toBe(attemptId);
    expect(refusal(await send(evidenceFields(await assignedJob(firm), { attemptId })))).toBe('400 invalid');
  });

  test('it is kept as a late arrival from someone who has lost the job, who cannot read it back', async () => {
    await assign(firm.dispatcher, job, firm.otherServer);
    const record = await addEvidence(firm.server, job, photo);
    expect(record.late).toBe(true);
    expect((await download(firm.server, record)).status).toBe(404);
    expect(hashOf((await download(firm.dispatcher, record)).bytes)).toBe(record.sha256);
  });

  test('those who never saw the job can neither add nor fetch, even what is cached', async () => {
    const record = await addEvidence(firm.server, job, photo);
    for (const outsider of [firm.otherServer, firm.subServer, await foundFirm(server)]) {
      expect(refusal(await send(evidenceFields(job), photo, outsider))).toBe('404 notFound');
      expect(refusal(await outsider.send('DELETE', `/evidence/${record.id}`))).toBe('404 notFound');
      for (const which of ['file', 'thumbnail', 'stamped']) {
        expect((await download(firm.server, record, which)).status).toBe(200);
        const missing = await download(outsider, { id: randomUUID() }, which);
        expect(await download(outsider, record, which)).toMatchObject({ status: 404, body: missing.body });
      }
    }
  });
});

describe('repeats', () => {
  test('one item sent eight times at once, and again after the job is cancelled, is one record', async () => {
    const fields = evidenceFields(job);
    const replies = await Promise.all(Array.from({ length: 8 }, () => send(fields)));
    await act(firm.dispatcher, job, 'cancel', 'Settled');
    replies.push(await send(fields));
    const [record, ...others] = await stored();
    expect(others).toEqual([]);
    for (const { body } of replies) expect(body).toEqual(record);
    expect(hashOf((await download(firm.server, record)).bytes)).toBe(hashOf(photo));
  });

  test('its id with other bytes, words or author is refused, and changes nothing', async () => {
    const fields = evidenceFields(job);
    const { body: record } = await send(fields);
    expect(refusal(await send(fields, pdfOfSize(900)))).toBe('409 idReused');
    expect(refusal(await send({ ...fields, caption: 'Back door' }))).toBe('409 idReused');
    expect(refusal(await send(fields, photo, firm.dispatcher))).toBe('409 idReused');
    expect(await stored()).toEqual([record]);
    expect(hashOf((await download(firm.server, record)).bytes)).toBe(hashOf(photo));
  });
});

describe('faults', () => {
  test('an upload cut at 60% leaves no record and no file, and the retry matches the hash', async () => {
    const pdf = pdfOfSize(1_000_000);
    const fields = evidenceFields(job, { sha256: hashOf(pdf) });
    const { bytes, contentType } = multipart(fields, { bytes: pdf });
    const cut = sendPartly(server, firm.server, 'POST', '/evidence', { 'content-type': contentType }, bytes, 0.6);
    await expect.poll(() => statSync(filesIn(server, 'tmp')[0]).size, { timeout: 15_000 }).toBeGreaterThan(250_000);
    cut();
    await expect.poll(() => strayFiles(server), { timeout: 15_000 }).toEqual([]);
    expect(await stored()).toEqual([]);
    expect(hashOf((await download(firm.server, (await send(fields, pdf)).body)).bytes)).toBe(hashOf(pdf));
  });

  test('a file that cannot be written is never done, and goes through afterwards', async () => {
    silenceLog();
    const fields = evidenceFields(job);
    const pdf = pdfOfSize(1_000_000);
    const { tempDir, storage } = server.ctx;
    renameSync(tempDir, `${tempDir}.away`);
    const unwritable = await send(fields, pdf).finally(() => renameSync(`${tempDir}.away`, tempDir));
    expect(refusal(unwritable)).toBe('500 internal');
    vi.spyOn(storage, 'keep').mockRejectedValueOnce(Object.assign(new Error('No space'), { code: 'ENOSPC' }));
    expect(refusal(await send(fields, pdf))).toBe('507 diskFull');
    expect(await stored()).toEqual([]);
    expect(hashOf((await download(firm.server, (await send(fields, pdf)).body)).bytes)).toBe(hashOf(pdf));
  });

  test('a commit that succeeds but reports a lost connection keeps its file', async () => {
    silenceLog();
    const fields = evidenceFields(job);
    const { write } = server.ctx;
    vi.spyOn(server.ctx, 'write').mockImplementation(async (work: any) => {
      const result = await write((tx) => work({ ...tx, afterCommit() {} }));
      if (result?.id === fields.id) throw new Error('Connection terminated unexpectedly');
      return result;
    });
    expect(refusal(await send(fields))).toBe('503 databaseUnavailable');
    expect(hashOf((await download(firm.server, fields)).bytes)).toBe(hashOf(photo));
  });

  test('a file that another instance sweeps just before its commit is not acknowledged', async () => {
    silenceLog();
    const earlier = await addEvidence(firm.server, job, photo);
    const { keep } = server.ctx.storage;
    vi.spyOn(server.ctx.storage, 'keep').mockImplementationOnce(async (...given) => {
      await keep(...given);
      await sweep({ ...server.ctx, now: () => new Date(Date.now() + 7_200_000) });
    });
    const fields = evidenceFields(job);
    expect(refusal(await send(fields))).toBe('503 busy');
    expect(await stored()).toEqual([earlier]);
    for (const record of [earlier, (await send(fields)).body])
      expect((await download(firm.server, record)).status).toBe(200);
  });

  test('a file that changed in storage is never served or stamped as the original', async () => {
    const log = silenceLog();
    const record = await addEvidence(firm.server, job, photo);
    await keepBytes(server.ctx, record.objectKey, Buffer.from(photo).fill(7, photo.length - 20, photo.length - 19));
    await expect(download(firm.server, record)).rejects.toThrow();
    expect(log).toHaveBeenCalledWith(expect.stringContaining('no longer matches its hash'));
    expect((await download(firm.server, record, 'stamped')).status).toBe(500);
  });
});

describe('thumbnails and stamps', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])('EXIF orientation %i is upright and unmirrored in both', async (orientation) => {
    const record = await addEvidence(firm.server, job, await cornersPicture({ orientation }));
    const thumbnail = (await download(firm.server, record, 'thumbnail')).bytes;
    const stamped = (await download(firm.server, record, 'stamped')).bytes;
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 480, height: 320 });
    expect(await cornersOf(thumbnail)).toEqual(UPRIGHT_CORNERS);
    expect(await cornersOf(stamped, 600)).toEqual(UPRIGHT_CORNERS);
  });

  test('the stamp is white words on black beneath the photo, and follows the place and zone', async () => {
    const band = async (fields) => {
      const record = await addEvidence(firm.dispatcher, job, photo, { takenAt: '2026-03-02T15:00:00Z', ...fields });
      const { bytes } = await download(firm.server, record, 'stamped');
      return sharp(bytes).extract({ left: 0, top: 608, width: 900, height: 110 }).greyscale().raw().toBuffer();
    };
    const plain = await band({});
    const inked = plain.filter((level) => level > 127).length / plain.length;
    expect(inked).toBeGreaterThan(0.05);
    expect(inked).toBeLessThan(0.3);
    expect(hashOf(await band({ timeZone: 'America/New_York' }))).toBe(hashOf(plain));
    expect(hashOf(await band({ timeZone: 'America/Chicago' }))).not.toBe(hashOf(plain));
    expect(hashOf(await band({ lat: 42.3595 }))).not.toBe(hashOf(plain));
  });

  test('only a camera photo is stamped, and a picture that cannot be drawn keeps its file', async () => {
    const imported = await addEvidence(firm.server, job, photo, { source: 'library' });
    expect((await download(firm.server, imported, 'stamped')).status).toBe(404);
    const truncated = photo.subarray(0, photo.length / 2);
    const record = await addEvidence(firm.server, job, truncated);
    for (const which of ['thumbnail', 'stamped']) expect((await download(firm.server, record, which)).status).toBe(422);
    expect(hashOf((await download(firm.server, record)).bytes)).toBe(hashOf(truncated));
  });
});

describe('deleting', () => {
  const remove = (by, { id }) => by.send('DELETE', `/evidence/${id}`);

  test('its author removes the file, for good, and who, when and the hash stay', async () => {
    const fields = evidenceFields(job);
    const { body: record } = await send(fields);
    const twin = await addEvidence(firm.server, await assignedJob(firm), photo);
    await download(firm.server, record, 'thumbnail');
    expect(refusal(await remove(firm.dispatcher, record))).toBe('403 forbidden');
    for (let time = 0; time < 2; time++) expect((await remove(firm.server, record)).status).toBe(204);

    const tombstone = { ...record, deletedAt: expect.any(String) };
    expect((await send(fields)).body).toEqual(tombstone);
    const { evidence, history } = await firm.dispatcher.get(`/jobs/${job.id}`);
    expect(evidence).toEqual([tombstone]);
    expect(history.filter(({ event }) => event.type === 'evidenceDeleted')).toMatchObject([
      { byUserId: firm.server.id, event: { id: record.id, sha256: record.sha256 } },
    ]);
    for (const which of ['file', 'thumbnail', 'stamped'])
      expect((await download(firm.server, record, which)).status).toBe(404);
    await expect
      .poll(async () => (await server.ctx.storage.open(record.objectKey))?.destroy(), { timeout: 15_000 })
      .toBeUndefined();
    expect((await download(firm.server, twin)).status).toBe(200);
  });

  test('what a signed affidavit lists stays, also after a reopen', async () => {
    const listed = await addEvidence(firm.server, job, photo);
    await logAttempt(firm.server, job, { outcome: 'servedPersonally' });
    await signAffidavit(firm.server, job);
    expect(refusal(await remove(firm.server, listed))).toBe('422 wrongState');
    await act(firm.dispatcher, job, 'reopen', 'Wrong case number');
    expect(refusal(await remove(firm.server, listed))).toBe('422 ruleViolated');
    expect((await remove(firm.server, await addEvidence(firm.server, job, photo))).status).toBe(204);
  });
});

describe.skipIf(!hasSamples)('sample files', () => {
  async function roundTrip(name) {
    const bytes = readFileSync(samplePath(name));
    const record = await addEvidence(firm.server, job, bytes, { lat: null, lng: null });
    expect(record).toMatchObject({ sha256: hashOf(bytes), lat: null, lng: null });
    expect(hashOf((await download(firm.server, record)).bytes)).toBe(hashOf(bytes));
    return record;
  }

  test.each(PHOTOS)('$name is stored unchanged, and drawn as it should look', async ({ name, size, like = name }) => {
    const record = await roundTrip(name);
    const reference = readFileSync(samplePath(like));
    expect(await pictureDistance((await download(firm.server, record, 'thumbnail')).bytes, reference)).toBeLessThan(12);
    const [width, height] = size;
    const left = Math.max(0, Math.floor((720 - width) / 2));
    const stamped = sharp((await download(firm.server, record, 'stamped')).bytes).extract({
      left,
      top: 0,
      width,
      height,
    });
    expect(await pictureDistance(await stamped.toBuffer(), reference)).toBeLessThan(12);
  });

  test.each(PDFS)('%s is stored unchanged, with no preview', async (name) => {
    const record = await roundTrip(name);
    expect(record).toMatchObject({ kind: 'file', mimeType: 'application/pdf' });
    expect((await download(firm.server, record, 'thumbnail')).status).toBe(404);
  });

  test.each(HEICS)('$name gets 415, although it is named .jpg', async ({ name }) => {
    expect(refusal(await send(evidenceFields(job), readFileSync(samplePath(name))))).toBe('415 unsupportedType');
  });
});

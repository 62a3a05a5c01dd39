import { execFileSync } from 'node:child_process';
import { verify as verifySignature } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { deviceOf, newKey } from '../support/device';
import { act, addMember, assignedJob, buildFirm, createJob, logAttempt, signAffidavit } from '../support/firm';
import { inFolder, mendedChain, recordsOf, unzip, verifyBytes } from '../support/packets';
import { cornersPicture, pdfOfSize } from '../support/pictures';
import { startTestServer } from '../support/server';
import { onSharedStores } from '../support/stores';
import { sha256 } from '@/backend/core/crypto';
import { keepBytes } from '@/backend/core/storage';
import { canonicalJson } from '@/domain/canonical';

let server, firm, phone, photo;

beforeAll(async () => {
  server = await startTestServer();
  firm = await buildFirm(server);
  phone = deviceOf(firm.server);
  photo = await cornersPicture({ width: 90, height: 60 });
  vi.spyOn(server.ctx.log, 'error').mockReturnThis();
});
afterAll(() => server.stop());

const exported = (job, by = firm.dispatcher) => by.send('GET', `/jobs/${job.id}/proof`);

async function packetOf(job) {
  const { bytes } = await exported(job);
  const { faults } = await verifyBytes(bytes, { keyFingerprint: server.ctx.keys.fingerprint });
  const files = await unzip(bytes);
  const under = (folder) => Object.keys(files).filter((name) => name.startsWith(folder));
  return { bytes, files, faults, under, summary: String(files['summary.html']) };
}

describe('the packet of a job that was served, signed, reopened and signed again', () => {
  const papers = pdfOfSize(300);
  let job, packet, first, second;

  beforeAll(async () => {
    job = await assignedJob(firm, { expectedBarcode: 'ABC123', recipientName: 'Zoë <b>Marlow</b>' });
    const mistaken = await phone.attempt(job, { notes: '=HYPERLINK("x"), he said\n<script>alert(1)</script>' });
    await firm.server.post(`/jobs/${job.id}/attempts/${mistaken.id}/void`, { reason: 'Wrong door' });
    await logAttempt(firm.server, job, { lat: null, lng: null, accuracyM: null, noLocationCause: 'timedOut' });
    await phone.scan(job);
    await phone.evidence(job, photo, { caption: 'Передняя дверь' });
    await deviceOf(firm.dispatcher).evidence(job, papers, { source: 'file', fileName: 'summons.pdf' });
    await firm.server.delete(
      `/evidence/${(await phone.evidence(job, await cornersPicture({ width: 60, height: 60 }))).id}`,
    );
    await phone.attempt(job, { outcome: 'servedPersonally', personServed: 'Zoë Marlow' });
    first = await signAffidavit(firm.server, job);
    await act(firm.dispatcher, job, 'reopen', 'Licence number missing');
    second = await signAffidavit(firm.server, job);
    packet = await packetOf(job);
  });

  test('verifies against the key and the history hash that each affidavit prints', async () => {
    expect(packet.faults).toEqual([]);
    for (const { facts } of [first, second]) {
      const printed = { keyFingerprint: facts.keyFingerprint, historyHash: facts.historyHead.hash };
      expect((await verifyBytes(packet.bytes, printed)).faults).toEqual([]);
    }
  });

  test('holds the originals, a stamp of the camera photo, and both affidavits with their facts', () => {
    const { files, under } = packet;
    expect(under('evidence/').map((name) => files[name])).toEqual([photo, papers]);
    expect(under('stamped/')).toHaveLength(1);
    expect(under('affidavits/').map((name) => sha256(files[name]))).toEqual(
      [first, second].flatMap((affidavit) => [affidavit.sha256, affidavit.factsDigest]),
    );
    expect(recordsOf(files, 'captures')).toHaveLength(7);
    expect(recordsOf(files, 'devices')).toContainEqual(
      expect.objectContaining({ publicKey: phone.key.publicKey, userId: firm.server.id, name: 'Test phone' }),
    );
  });

  test('passes sha256sum -c, and its signature is one that OpenSSL reads', async () => {
    const { files } = packet;
    const report = await inFolder(files, (cwd) => execFileSync('sha256sum', ['--strict', '-c', 'SHA256SUMS'], { cwd }));
    expect(String(report).match(/: OK$/gm)).toHaveLength(Object.keys(files).length - 1);
    expect(verifySignature('sha256', files['manifest.json'], files['server-key.pem'], files['manifest.sig'])).toBe(
      true,
    );
  });

  test('has a summary that hides nothing, and in which what people wrote stays text', () => {
    for (const words of ['Served personally', 'Sam Okafor', 'Test phone', '42.35945, -71.06144 ±8 m', 'Передняя дверь'])
      expect(packet.summary).toContain(words);
    for (const words of ['Voided', 'Wrong door', 'Deleted', 'Superseded', 'No location', 'Unsigned'])
      expect(packet.summary).toContain(words);
    expect(packet.summary).not.toMatch(/<script|<b>Marlow|damaged/);
  });

  test('has a CSV in which a note cannot become a formula, and a longitude stays a number', () => {
    const [head, ...rows] = String(packet.files['attempts.csv']).trimEnd().split('\r\n');
    expect(head).toMatch(/^\ufefflocalTime,outcome,.*,lat,lng,accuracyM,/);
    expect(rows).toHaveLength(3);
    expect(rows[0]).toContain(`,"'=HYPERLINK(""x""), he said\n<script>`);
    expect(rows[0]).toContain(',42.35945,-71.06144,8,Sam Okafor,');
  });

  test('is for those who can see the job, and each export is logged', async () => {
    const logged = async () =>
      (await firm.dispatcher.get('/security-log')).items.filter(({ type }) => type === 'exported');
    const before = (await logged()).length;
    expect((await exported(job, firm.otherServer)).status).toBe(404);
    expect((await exported(job, firm.subServer)).status).toBe(404);
    expect((await exported(job, firm.server)).headers).toMatchObject({
      'content-type': 'application/zip',
      'content-disposition': expect.stringContaining(`proof-2684cv00417-${job.id.slice(0, 8)}.zip`),
    });
    expect(await logged()).toHaveLength(before + 1);
    expect((await logged())[0]).toMatchObject({ userId: firm.server.id, detail: expect.stringContaining(job.id) });
  });
});

test('a job with nothing on it yet has a packet that verifies', async () => {
  expect((await packetOf(await createJob(firm.dispatcher, { caseNumber: '№ "7"/ü' }))).faults).toEqual([]);
});

test('distance from the pin is given only for what was captured for the pin’s address', async () => {
  const job = await assignedJob(firm);
  const shotEarlier = new Date(Date.now() - 60_000).toISOString();
  const first = await phone.attempt(job);
  await phone.scan(job);
  const { version } = await firm.dispatcher.get(`/jobs/${job.id}`);
  const moved = await firm.dispatcher.patch(`/jobs/${job.id}`, { address: '24 Beacon St, Boston, MA 02133', version });
  await firm.dispatcher.post(`/jobs/${job.id}/pin`, { lat: 42.3588, lng: -71.0638, version: moved.version });
  await phone.evidence(job, photo, { at: shotEarlier });
  await phone.evidence(job, photo, { attemptId: first.id });
  await phone.attempt(job, { address: job.address });
  await phone.attempt(job, { lat: 42.3589, lng: -71.0638 });
  await phone.scan(job, { lat: 42.359, lng: -71.0638 });
  expect((await packetOf(job)).summary.match(/(?<=From the job’s pin<\/th><td>)[^<]+/g)).toEqual(['11 m', '22 m']);
});

test('a position from over a minute before its capture is flagged', async () => {
  const job = await assignedJob(firm);
  for (const fixAt of ['2026-03-03T15:09:00Z', '2026-03-03T15:08:30Z'])
    await phone.attempt(job, { at: '2026-03-03T15:10:00Z', fixAt });
  expect((await packetOf(job)).summary.match(/Earlier fix.*?capture/g)).toEqual([
    expect.stringContaining('90 seconds'),
  ]);
});

test('an evening capture gives the next day’s date with its UTC time', async () => {
  const job = await assignedJob(firm);
  await phone.attempt(job, { at: '2026-03-03T02:10:09.000Z' });
  expect((await packetOf(job)).summary).toMatch(/Mar 2, 2026, 9:10\sPM EST \(2026-03-03 02:10:09 UTC\)/);
});

test('a signature that failed on arrival, a late arrival and a picture that cannot be drawn are reported, not faults', async () => {
  const job = await assignedJob(firm);
  await firm.server.post(`/jobs/${job.id}/attempts`, { ...phone.signed('attempt', job, { outcome: 'other' }), lat: 1 });
  await phone.evidence(job, photo.subarray(0, -40));
  await act(firm.dispatcher, job, 'cancel');
  await phone.attempt(job);
  const { faults, summary } = await packetOf(job);
  expect(faults).toEqual([]);
  for (const words of ['Signature not verified', 'Late arrival', 'No stamped copy']) expect(summary).toContain(words);
});

test('a packet verifies after its author deletes their account, and names them only in the signed affidavit', async () => {
  const leaver = await addMember(server, firm.dispatcher, 'server', 'Lee Vanishing');
  const job = await assignedJob({ ...firm, server: leaver });
  await deviceOf(leaver).attempt(job, { outcome: 'posted' });
  await signAffidavit(leaver, job);
  await leaver.delete('/me');

  const { faults, files, summary } = await packetOf(job);
  expect(faults).toEqual([]);
  expect(summary).toContain('Former user');
  expect(recordsOf(files, 'devices')).toMatchObject([{ userId: leaver.id, name: null, retiredAt: expect.any(String) }]);
  const naming = Object.keys(files).filter((name) => /vanishing|Test phone/i.test(String(files[name])));
  expect(naming.filter((name) => !name.startsWith('affidavits/'))).toEqual([]);
});

describe('damage on the server', () => {
  const update = (table, values, where) =>
    server.ctx.write((tx) =>
      tx.db
        .updateTable(table)
        .set(values)
        .where((eb) => eb.and(where))
        .execute(),
    );
  const moved = (statement) => statement.replace('"lat":42.35945', '"lat":42.36945');

  test.each([
    ['signed', (job) => phone.attempt(job)],
    ['unsigned', (job) => logAttempt(firm.server, job)],
  ])('a coordinate edited in the database is named, in a capture that is %s', async (_, capture) => {
    const job = await assignedJob(firm);
    const { id } = await capture(job);
    const [{ statement }] = recordsOf((await packetOf(job)).files, 'captures');
    await update('captures', { statement: moved(statement) }, { id });

    const { faults, summary } = await packetOf(job);
    expect(faults[0]).toMatch(`The attempt ${id} (history entry 4) is not what the history recorded.`);
    expect(summary).toContain('This record is damaged');
    expect(server.ctx.log.error).toHaveBeenLastCalledWith(expect.stringContaining(job.id));
  });

  test('so is one signed again with a new device key, under a mended chain', async () => {
    const job = await assignedJob(firm);
    const { id, deviceId } = await deviceOf(firm.server).attempt(job);
    const { files } = await packetOf(job);
    const [receipt] = recordsOf(files, 'captures');
    const { publicKey, sign } = newKey();
    const forged = { statement: moved(receipt.statement), publicKey, signature: sign(moved(receipt.statement)) };
    const chain = mendedChain(recordsOf(files, 'history'), [{ ...receipt, ...forged }]);

    const trigger = onSharedStores ? '"historyIsFinal" on "jobHistory"' : 'history_update';
    await server.ctx.write((tx) => sql.raw(`drop trigger ${trigger}`).execute(tx.db));
    await update('captures', forged, { id });
    await update('deviceKeys', { publicKey }, { id: deviceId });
    await update('jobs', { historyHead: chain.at(-1).hash }, { id: job.id });
    for (const { jobId, seq, ...entry } of chain)
      await update('jobHistory', { ...entry, event: canonicalJson(entry.event) }, { jobId, seq });

    expect((await packetOf(job)).faults).toEqual([
      expect.stringMatching(/signature that the server gave it on arrival/),
    ]);
  });

  test('a lost or altered file is named, and the rest is still exported', async () => {
    const job = await assignedJob(firm);
    const add = async (width) => phone.evidence(job, await cornersPicture({ width, height: 20 }));
    const [lost, altered] = [await add(20), await add(22), await add(24)];
    await server.ctx.storage.remove(lost.objectKey);
    await keepBytes(server.ctx, altered.objectKey, photo);

    const { faults, under } = await packetOf(job);
    expect(faults).toEqual([
      expect.stringMatching(/^evidence\/00004-.* is missing/),
      expect.stringMatching(/^evidence\/00005-.* is not the file that the history recorded/),
    ]);
    expect([...under('evidence/00006'), ...under('stamped/')]).toHaveLength(2);
  });
});

test('a packet starts before its files are read, a person gets three at once, and hanging up frees the turn', async () => {
  const job = await assignedJob(firm);
  await phone.evidence(job, photo);
  const { storage } = server.ctx;
  const { open } = storage;
  let openTheStore;
  const slowStore = new Promise((resolve) => (openTheStore = resolve));
  const opened = vi.spyOn(storage, 'open').mockImplementation((key) => slowStore.then(() => open(key)));

  const headers = { authorization: `Bearer ${firm.dispatcher.token}` };
  const downloads = [1, 2, 3].map(() => http.get(`${server.url}/jobs/${job.id}/proof`, { headers }));
  await Promise.all(downloads.map((download) => once(download, 'response')));
  expect(await exported(job)).toMatchObject({ status: 429, headers: { 'retry-after': '10' } });

  downloads.forEach((download) => download.destroy());
  const empty = await createJob(firm.dispatcher);
  await expect.poll(async () => (await exported(empty)).status, { timeout: 15_000 }).toBe(200);
  openTheStore();
  const streams = await Promise.all(opened.mock.results.map(({ value }) => value));
  await expect.poll(() => streams.every((stream) => stream.destroyed)).toBe(true);
  opened.mockRestore();
  expect((await packetOf(job)).faults).toEqual([]);
});

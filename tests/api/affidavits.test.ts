import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { pdfPages, pdfText } from '../support/affidavit';
import { addEvidence, filesIn, hashOf } from '../support/evidence';
import { act, addMember, assign, assignedJob, buildFirm, logAttempt, signAffidavit } from '../support/firm';
import { cornersPicture, pdfOfSize } from '../support/pictures';
import { startTestServer } from '../support/server';
import { canonicalJson } from '@/domain/canonical';

const STROKES = [
  [
    { x: 0, y: 0 },
    { x: 90, y: 30 },
  ],
  [{ x: 40, y: 5 }],
];

let server, firm;
beforeAll(async () => {
  server = await startTestServer();
  firm = await buildFirm(server);
});
afterAll(() => server.stop());

const read = (job) => firm.dispatcher.get(`/jobs/${job.id}`);
const draftOf = (job, details?) => firm.server.post(`/jobs/${job.id}/affidavits`, details);
const pdfOf = async ({ id }) => (await firm.dispatcher.send('GET', `/affidavits/${id}/file`)).bytes;
const editJob = async (job, fields) =>
  firm.dispatcher.patch(`/jobs/${job.id}`, { ...fields, version: (await read(job)).version });

function sign({ id, factsDigest }, { by = firm.server, strokes = STROKES, bytes = undefined, ...fields }: any = {}) {
  const form = { factsDigest, signatureStrokes: JSON.stringify(strokes), ...fields };
  return by.sendForm(`/affidavits/${id}/sign`, form, bytes && { bytes });
}

async function servedJob(attempt = {}, fields = {}) {
  const job = await assignedJob(firm, fields);
  await logAttempt(firm.server, job, { outcome: 'servedPersonally', ...attempt });
  return job;
}

describe('signing', () => {
  test('completes the job, stores the PDF’s hash and the facts, and tells the office', async () => {
    const job = await servedJob();
    const draft = await draftOf(job);
    expect(await draftOf(job)).toEqual(draft);
    expect((await firm.server.send('GET', `/affidavits/${draft.id}/file`)).status).toBe(404);

    const { body: signed } = await sign(draft);
    expect(signed).toMatchObject({ state: 'signed', drawnBy: 'server', facts: draft.facts, signatureStrokes: STROKES });
    expect([signed.sha256, signed.factsDigest]).toEqual([
      hashOf(await pdfOf(signed)),
      hashOf(canonicalJson(signed.facts)),
    ]);
    expect(await firm.dispatcher.get(`/affidavits/${signed.id}`)).toEqual(signed);

    const { status, history } = await read(job);
    expect(status).toBe('Completed');
    expect(history.at(-2)).toMatchObject({
      previousHash: draft.facts.historyHead.hash,
      event: { type: 'signed', sha256: signed.sha256 },
    });
    expect((await firm.dispatcher.get('/notifications')).items[0]).toMatchObject({ type: 'completed', jobId: job.id });
    expect((await firm.server.send('POST', `/jobs/${job.id}/affidavits`, { signedIn: 'Salem' })).status).toBe(422);
  });

  test('repeated, even at the same moment, yields one affidavit and one file', async () => {
    const job = await servedJob();
    const draft = await draftOf(job);
    const replies = [...(await Promise.all([1, 2, 3, 4].map(() => sign(draft)))), await sign(draft)];
    for (const { status, body } of replies) expect([status, body]).toEqual([200, replies[0].body]);
    expect((await read(job)).history.filter(({ event }) => event.type === 'signed')).toHaveLength(1);
    const keys = (await server.ctx.db.selectFrom('files').select('key').execute()).map(({ key }) => key);
    expect(filesIn(server, 'files/affidavits').filter((file) => !keys.some((key) => file.endsWith(key)))).toEqual([]);
    expect((await sign(draft, { strokes: [...STROKES, [{ x: 1, y: 1 }]] })).status).toBe(422);
  });

  test('belongs to whoever served, once they have', async () => {
    const job = await assign(firm.server, await assignedJob(firm), firm.subServer);
    expect((await firm.subServer.send('POST', `/jobs/${job.id}/affidavits`)).status).toBe(422);
    await logAttempt(firm.subServer, job, { outcome: 'posted' });
    const draft = await firm.subServer.post(`/jobs/${job.id}/affidavits`);
    for (const [by, status] of [
      [firm.dispatcher, 403],
      [firm.server, 403],
      [firm.otherServer, 404],
    ]) {
      expect((await by.send('POST', `/jobs/${job.id}/affidavits`)).status).toBe(status);
      expect((await sign(draft, { by })).status).toBe(status);
    }
    expect((await sign(draft, { by: firm.subServer })).status).toBe(200);
    for (const path of [`/affidavits/${draft.id}`, `/affidavits/${draft.id}/file`]) {
      expect((await firm.server.send('GET', path)).status).toBe(200);
      expect((await firm.otherServer.send('GET', path)).status).toBe(404);
    }
  });

  test.each([
    ['an edit of the job', (job) => editJob(job, { court: 'Land Court' })],
    ['new evidence', (job) => addEvidence(firm.dispatcher, job, pdfOfSize(100), { source: 'file' })],
    ['a detail entered on another device', (job) => draftOf(job, { personServed: 'Someone else' })],
    ['a change of profile', () => firm.server.patch('/me', { licence: 'PS-1' })],
  ])('is refused after %s, until the new facts are read', async (_, change) => {
    const job = await servedJob();
    const draft = await draftOf(job);
    await change(job);
    expect((await sign(draft)).body.error.code).toBe('staleFacts');
    expect((await read(job)).status).toBe('Served');
    expect((await sign(await draftOf(job))).status).toBe(200);
  });

  test('refuses a bad signature or file, and then takes a phone’s PDF byte for byte', async () => {
    const draft = await draftOf(await servedJob());
    const bytes = pdfOfSize(5000);
    const refusals: any = [
      [{ strokes: STROKES.slice(0, 1) }, 422],
      [{ strokes: [[], []] }, 400],
      [{ strokes: [STROKES[0], [{ x: 1e9, y: 0 }]] }, 400],
      [{ strokes: [STROKES[0], Array(8000).fill({ x: 1, y: 1 })] }, 400],
      [{ signatureStrokes: '[[' }, 400],
      [{ factsDigest: null }, 400],
      [{ bytes: await cornersPicture() }, 415],
      [{ bytes, sha256: hashOf('something else') }, 400],
    ];
    for (const [form, status] of refusals) expect((await sign(draft, form)).status).toBe(status);

    const { body: signed } = await sign(draft, { bytes, sha256: hashOf(bytes) });
    expect(signed).toMatchObject({ drawnBy: 'device', sha256: hashOf(bytes), facts: draft.facts });
    expect(await pdfOf(signed)).toEqual(bytes);
  });
});

describe('a correction', () => {
  test('supersedes the old PDF only once it is signed, and the old one stays whole', async () => {
    const job = await servedJob({ outcome: 'posted' });
    const photo = await addEvidence(firm.server, job, await cornersPicture());
    await draftOf(job, { mailedOn: '2025-03-04', signedIn: 'Boston' });
    const first = await signAffidavit(firm.server, job);
    await act(firm.dispatcher, job, 'reopen', 'Wrong court');
    await editJob(job, { court: 'Land Court' });
    expect((await firm.server.send('DELETE', `/evidence/${photo.id}`)).status).toBe(422);

    const { facts } = await draftOf(job);
    expect(facts).toMatchObject({
      mailing: { on: '2025-03-04' },
      signedIn: null,
      supersedes: { sha256: first.sha256 },
    });
    expect((await read(job)).affidavits).toMatchObject([
      { superseded: false, evidenceIds: [photo.id] },
      { state: 'draft' },
    ]);

    const second = await signAffidavit(firm.server, job);
    expect((await read(job)).affidavits).toMatchObject([
      { id: first.id, superseded: true },
      { id: second.id, superseded: false },
    ]);
    expect(hashOf(await pdfOf(first))).toBe(first.sha256);
    expect((await firm.dispatcher.get(`/affidavits/${first.id}`)).facts.court).toBe('Suffolk Superior Court');
    expect(await pdfText(await pdfOf(second))).toMatch(/^Land Court.*AMENDED AFFIDAVIT OF SERVICE This supersedes/);
  });

  test('leaves out a fact that the signer clears, and follows the job in the rest', async () => {
    const job = await assignedJob(firm, { documents: 'Summons' });
    await logAttempt(firm.server, job, { outcome: 'servedPersonally', personServed: 'Jordan', capacity: 'Owner' });
    await draftOf(job, { capacity: '' });
    await editJob(job, { documents: 'Subpoena' });
    expect((await draftOf(job)).facts).toMatchObject({
      documents: ['Subpoena'],
      service: { personServed: 'Jordan', capacity: null },
      attempts: [{ capacity: 'Owner' }],
    });
  });

  test('does not carry what was said of a voided serve over to the next', async () => {
    const job = await servedJob();
    const { facts } = await draftOf(job, { personServed: 'The wrong man' });
    await firm.server.post(`/jobs/${job.id}/attempts/${facts.service.attemptId}/void`, { reason: 'Wrong door' });
    await logAttempt(firm.server, job, { outcome: 'servedPersonally', personServed: 'Jordan Marlow' });
    expect((await draftOf(job)).facts).toMatchObject({
      service: { personServed: 'Jordan Marlow' },
      attempts: [{}],
      voidedAttempts: 1,
    });
  });
});

describe('the PDF', () => {
  test('states every fact, and keeps another’s attempts outside the oath', async () => {
    const signer = await addMember(server, firm.dispatcher, 'server', 'Lee');
    await signer.patch('/me', { legalName: 'Lee T. Park', address: '1 Wharf St\nBoston, MA', licence: 'PS-114' });
    const job = await assignedJob(firm, { documents: 'Summons\n\nComplaint', receivedAt: '2025-03-01' });
    await logAttempt(firm.server, job, { at: '2025-03-02T15:00:00Z', notes: 'Lights off' });
    await assign(firm.dispatcher, job, signer);
    await logAttempt(signer, job, {
      at: '2025-03-03T13:00:00Z',
      lat: null,
      lng: null,
      accuracyM: null,
      noLocationCause: 'denied',
    });
    await logAttempt(signer, job, {
      at: '2025-03-10T01:30:00Z',
      outcome: 'substituteServed',
      substituteDescription: 'Woman, 40s',
    });
    const photo = await addEvidence(signer, job, await cornersPicture());
    const mailing = { mailedOn: '2025-03-11', mailedBy: 'first-class mail', mailedTo: 'PO Box 9' };
    await signer.post(`/jobs/${job.id}/affidavits`, { ...mailing, personServed: 'Casey Marlow', capacity: 'Spouse' });
    await signer.post(`/jobs/${job.id}/affidavits`, { signedIn: 'Salem' });
    const signed = await signAffidavit(signer, job);
    await signer.delete('/me');

    const [sworn, after] = (await pdfText(await pdfOf(signed))).split('I declare under penalty of perjury');
    for (const fact of [
      'Suffolk Superior Court Northgate Supply Co., Plaintiff, v. Marlow Builders LLC, Defendant. Case No. 2684CV00417',
      'I, Lee T. Park, declare: 1. I am 18 years of age or over and not a party',
      'On Mar 1, 2025, Harbor Legal Service received',
      'Summons; Complaint.',
      'On Mar 9, 2025, at 9:30 PM EDT, I served the documents on Jordan Marlow by substitute service',
      'Person served Casey Marlow Capacity Spouse Description Woman, 40s',
      'On Mar 11, 2025, I mailed a copy of the documents by first-class mail to PO Box 9.',
      'Attempt 1: Mar 3, 2025, 8:00 AM EST Outcome Nobody home',
      'No location. Location permission was not given.',
      '42.35945, -71.06144 (±8 m)',
      photo.sha256,
    ]) {
      expect(sworn).toContain(fact);
    }
    expect(sworn).not.toMatch(/Lights off|Sam Okafor/);
    expect(after).toMatch(
      /in Salem\. Lee T\. Park 1 Wharf St, Boston, MA License: PS-114.*Made by Sam Okafor.*Lights off/,
    );
    expect((await read(job)).affidavits[0].signerName).toBe('Former user');
  });

  test('of a non-serve prints nothing that nobody entered, and no approximate pin', async () => {
    const job = await assignedJob(firm);
    await logAttempt(firm.server, job, { outcome: 'badAddress' });
    await act(firm.server, job, 'markNonServed');
    const { body } = await firm.server.send('POST', `/jobs/${job.id}/affidavits`, { mailedOn: '2099-01-01' });
    expect(body.error.fields.mailedOn).toMatch(/future/);

    const text = await pdfText(await pdfOf(await signAffidavit(firm.server, job)));
    expect(text).toMatch(/AFFIDAVIT OF NON-SERVICE.*I was unable to serve the documents on Jordan Marlow\./);
    expect(text).not.toMatch(/mailed|Person served|Notes|null|undefined|evidence/);
    expect(text).not.toContain(job.lat.toFixed(4));
  });

  test('prints markup, Greek and Cyrillic as typed, and spells out what it cannot draw', async () => {
    const plain = '<b>O’Neil</b> & (Sons) \\ "Ωμέγα" Жуков Nguyễn Łódź';
    const job = await servedJob({ notes: `${plain.normalize('NFD')}\u200b` }, { recipientName: '王 مح 🙂 \u202e' });
    expect((await draftOf(job)).undrawable).toEqual(['王', 'م', 'ح', '🙂', '\u202e']);
    const text = await pdfText(await pdfOf(await signAffidavit(firm.server, job)));
    expect(text).toContain(plain);
    expect(text).toContain('[U+738B] [U+0645][U+062D] [U+1F642] [U+202E]');
  });

  test('loses nothing of the longest fields, and numbers its pages', async () => {
    const job = await assignedJob(firm, { plaintiff: '王'.repeat(1000) });
    await logAttempt(firm.server, job, { notes: 'Ж'.repeat(10_000) });
    await logAttempt(firm.server, job, { outcome: 'posted', notes: 'knock '.repeat(1600) });
    const pages = await pdfPages(await pdfOf(await signAffidavit(firm.server, job)));
    const count = (piece) => pages.join(' ').split(piece).length - 1;
    expect([count('[U+738B]'), count('Ж'), count('knock')]).toEqual([1000, 10_000, 1600]);
    pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
    expect(pages.find((page) => page.includes('penalty of perjury'))).toMatch(/Executed on .* Sam Okafor/);
  });
});

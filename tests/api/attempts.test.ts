import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  act,
  addMember,
  assign,
  assignedJob,
  attemptFields,
  buildFirm,
  logAttempt,
  signAffidavit,
} from '../support/firm';
import { jobAt } from '../support/jobStages';
import { startTestServer } from '../support/server';
import { setbackOf, timelineOf } from '@/domain/timeline';
import { signingWarnings } from '@/utils/affidavitWarnings';

let server, firm, dispatcher, sam;
beforeAll(async () => {
  server = await startTestServer();
  firm = await buildFirm(server);
  ({ dispatcher, server: sam } = firm);
});
afterAll(() => server.stop());

const read = ({ id }) => dispatcher.get(`/jobs/${id}`);
const statusOf = async (job) => (await read(job)).status;
const SERVED = { outcome: 'servedPersonally' };
const voidAttempt = (by, { jobId, id }, reason = 'Wrong door') =>
  by.post(`/jobs/${jobId}/attempts/${id}/void`, { reason });
const scan = (by, job, fields) =>
  by.post(`/jobs/${job.id}/scans`, { at: new Date().toISOString(), format: 'code128', ...fields });
const noticesOf = async (person, job) =>
  (await person.get('/notifications')).items.filter(({ jobId }) => jobId === job.id).map(({ type }) => type);

describe('attempts', () => {
  test('the first implies acceptance, and its author is the session’s', async () => {
    const job = await assignedJob(firm);
    const attempt = await logAttempt(sam, job, { byUserId: dispatcher.id, notes: ' Lights off ' });
    expect(attempt).toMatchObject({
      byUserId: sam.id,
      notes: 'Lights off',
      address: job.address,
      late: false,
      counts: true,
    });
    expect((await read(job)).statusEvents.map(({ toStatus }) => toStatus)).toEqual([
      'Unassigned',
      'Assigned',
      'Accepted',
      'InProgress',
    ]);
  });

  test.each([
    ['servedPersonally', 'Served'],
    ['substituteServed', 'Served'],
    ['posted', 'Served'],
    ['nobodyHome', 'InProgress'],
    ['refused', 'InProgress'],
    ['badAddress', 'InProgress'],
    ['other', 'InProgress'],
  ])('%s leaves the job %s', async (outcome, status) => {
    const job = await assignedJob(firm);
    await logAttempt(sam, job, { outcome, substituteDescription: 'Woman' });
    expect(await statusOf(job)).toBe(status);
  });

  test.each([undefined, 'Wife', ' man   ', '👩👩👩'])(
    'substitute service described as %j is refused',
    async (substituteDescription) => {
      const job = await assignedJob(firm);
      const sent = attemptFields({ outcome: 'substituteServed', substituteDescription });
      const { status, body } = await sam.send('POST', `/jobs/${job.id}/attempts`, sent);
      expect([status, Object.keys(body.error.fields)]).toEqual([400, ['substituteDescription']]);
    },
  );

  test('repeats never turn two attempts into the three that unlock non-served', async () => {
    const job = await assignedJob(firm);
    await logAttempt(sam, job);
    const second = attemptFields();
    const replies = await Promise.all([1, 2, 3].map(() => logAttempt(sam, job, second)));
    expect(replies).toEqual([replies[0], replies[0], replies[0]]);
    await expect(logAttempt(sam, job, { ...second, notes: 'Other' })).rejects.toThrow('409');
    await expect(act(sam, job, 'markNonServed')).rejects.toThrow('2 attempts so far');
    await logAttempt(sam, job);
    expect((await act(sam, job, 'markNonServed')).status).toBe('NonServed');
    await act(dispatcher, job, 'cancel');
    expect(await logAttempt(sam, job, second)).toEqual(replies[0]);
  });

  test('others’ attempts count towards non-served, but the signer needs one of their own', async () => {
    const job = await jobAt(firm, 'tried three times');
    await assign(dispatcher, job, firm.otherServer);
    await expect(act(firm.otherServer, job, 'markNonServed')).rejects.toThrow('of your own');
    await logAttempt(firm.otherServer, job);
    expect((await act(firm.otherServer, job, 'markNonServed')).status).toBe('NonServed');
  });

  test('an attempt keeps the address that the device showed', async () => {
    const job = await assignedJob(firm);
    await dispatcher.patch(`/jobs/${job.id}`, { version: job.version, address: '9 Elm St, Salem, MA' });
    const attempt = await logAttempt(sam, job, { address: job.address });
    expect(attempt).toMatchObject({ address: job.address, flags: expect.arrayContaining(['jobChanged']) });
  });
});

describe('scans', () => {
  test('the server decides the match, and a mismatch must be confirmed', async () => {
    const job = await assignedJob(firm, { expectedBarcode: ' ABC123 ' });
    expect(await scan(sam, job, { code: 'ABC123\n' })).toMatchObject({ matched: true, confirmedMismatch: false });
    await expect(scan(sam, job, { code: 'abc123', matched: true })).rejects.toThrow('422');
    expect(await scan(sam, job, { code: 'XYZ999', confirmedMismatch: true })).toMatchObject({
      matched: false,
      confirmedMismatch: true,
    });
    expect(await read(job)).toMatchObject({ status: 'Assigned', version: job.version, scans: [{}, {}] });
  });

  test('a code with line ends or separators in it can be expected', async () => {
    const code = 'CASE 417\r\n01\u001d21';
    const job = await assignedJob(firm, { expectedBarcode: code });
    expect((await scan(sam, job, { code })).matched).toBe(true);
  });

  test('with no expected code nothing matches, and a repeat is one scan', async () => {
    const job = await assignedJob(firm);
    const sent = { id: randomUUID(), at: new Date().toISOString(), code: 'ABC123' };
    await Promise.all([scan(sam, job, sent), scan(sam, job, sent)]);
    expect((await read(job)).scans).toMatchObject([
      { matched: false, confirmedMismatch: false, expectedBarcode: null },
    ]);
  });

  test('a scan is judged by the code that the device expected', async () => {
    const job = await assignedJob(firm, { expectedBarcode: 'NEW' });
    expect(await scan(sam, job, { code: 'OLD', expectedBarcode: 'OLD' })).toMatchObject({
      matched: true,
      flags: expect.arrayContaining(['jobChanged']),
    });
  });
});

describe('voiding', () => {
  test('only the author can, with a reason, once, and before signing', async () => {
    const job = await jobAt(firm, 'tried twice');
    const [first, second] = job.attempts;
    await expect(voidAttempt(dispatcher, first)).rejects.toThrow('403');
    await expect(voidAttempt(sam, first, ' ')).rejects.toThrow('400');
    const voided = await voidAttempt(sam, first);
    expect(await voidAttempt(sam, first, 'Again')).toEqual(voided);
    expect((await read(job)).attempts).toEqual([
      { ...first, counts: false, voidedAt: expect.any(String), voidReason: 'Wrong door' },
      second,
    ]);
    await logAttempt(sam, job, SERVED);
    await signAffidavit(sam, job);
    await expect(voidAttempt(sam, second)).rejects.toThrow('422');
  });

  test.each([
    ['assigned', 'Accepted'],
    ['started', 'InProgress'],
    ['tried twice', 'InProgress'],
  ])('a voided serve takes a job that was %s back to %s', async (stage, status) => {
    const job = await jobAt(firm, stage);
    await voidAttempt(sam, await logAttempt(sam, job, SERVED));
    expect(await statusOf(job)).toBe(status);
  });

  test('a non-serve that loses its third attempt is in progress again', async () => {
    const job = await jobAt(firm, 'tried three times');
    await act(sam, job, 'markNonServed');
    await voidAttempt(sam, job.attempts[0]);
    expect(await statusOf(job)).toBe('InProgress');
  });
});

describe('late arrivals', () => {
  test.each(['served', 'non-served', 'completed', 'cancelled'])(
    'on a job that is %s, it is kept and moves nothing',
    async (stage) => {
      const job = await jobAt(firm, stage);
      const attempt = await logAttempt(sam, job, { outcome: 'posted' });
      expect(attempt).toMatchObject({ late: true, counts: false });
      const { status, version, affidavits } = job;
      expect(await read(job)).toMatchObject({ status, version, affidavits, attempts: [...job.attempts, attempt] });
      expect(await noticesOf(dispatcher, job)).toContain('lateArrival');
    },
  );

  test('an attempt is taken from whoever held the job, and a scan from whoever saw it', async () => {
    const job = await jobAt(firm, 'assigned', firm.subServer);
    await assign(dispatcher, job, firm.otherServer);
    expect((await logAttempt(firm.subServer, job)).late).toBe(true);
    expect((await scan(sam, job, { code: 'A' })).late).toBe(true);
    await expect(firm.subServer.get(`/jobs/${job.id}`)).rejects.toThrow('404');
    await expect(logAttempt(firm.otherSubServer, job)).rejects.toThrow('404');
    await expect(logAttempt(dispatcher, job)).rejects.toThrow('403');
    expect(await statusOf(job)).toBe('Assigned');
  });

  test('handed back, the sender’s late serve counts and they can sign for it', async () => {
    const job = await jobAt(firm, 'assigned', firm.subServer);
    await assign(dispatcher, job, firm.otherServer);
    await logAttempt(firm.subServer, job, SERVED);
    await logAttempt(sam, job);
    const back = await assign(dispatcher, job, firm.subServer);
    expect(back).toMatchObject({
      status: 'Served',
      attempts: [
        { late: true, counts: true },
        { late: true, counts: false },
      ],
    });
    await signAffidavit(firm.subServer, job);
    expect(await statusOf(job)).toBe('Completed');
  });

  test('a hand-back, and no other assignment, undoes a non-serve that a late serve shows to be wrong', async () => {
    const job = await jobAt(firm, 'assigned');
    await assign(dispatcher, job, firm.otherServer);
    await logAttempt(firm.otherServer, job, { outcome: 'badAddress' });
    await act(firm.otherServer, job, 'markNonServed');
    await expect(assign(dispatcher, job, sam)).rejects.toThrow('422');
    await logAttempt(sam, job, SERVED);
    const draft = await firm.otherServer.post(`/jobs/${job.id}/affidavits`);
    expect(signingWarnings(await read(job), draft.facts, [])[0].title).toBe('The firm’s records hold a serve');
    await expect(assign(firm.otherServer, job, firm.otherSubServer)).rejects.toThrow('422');
    expect(await assign(dispatcher, job, sam)).toMatchObject({ status: 'Served', assigneeId: sam.id });
    const { facts } = await signAffidavit(sam, job);
    expect(facts).toMatchObject({ attempts: [SERVED], firmAttempts: [{ outcome: 'badAddress' }] });
  });
});

test('a job that is sent back says why, until it moves again', async () => {
  const job = await jobAt(firm, 'assigned');
  await act(sam, job, 'decline', 'Out of my county');
  expect(setbackOf(await read(job))).toEqual({ title: 'Job declined by Sam Okafor', reason: 'Out of my county' });
  expect(setbackOf(await assign(dispatcher, job, firm.otherServer))).toBeNull();
  const reopened = await act(dispatcher, await jobAt(firm, 'completed'), 'reopen', 'Wrong court');
  expect(setbackOf(reopened)).toEqual({ title: 'Job reopened by Dana Whitfield', reason: 'Wrong court' });
});

test('the office is told of each open job that a deleted account leaves behind', async () => {
  const lee = await addMember(server, dispatcher, 'server', 'Lee');
  const jobs = await Promise.all(['accepted', 'served', 'completed'].map((stage) => jobAt(firm, stage, lee)));
  await lee.delete('/me');
  const notices = await Promise.all(jobs.map((job) => noticesOf(dispatcher, job)));
  expect(notices).toEqual([['declined'], ['declined'], ['completed']]);
});

test('a decline tells the dispatchers and the server who handed the job on', async () => {
  const job = await jobAt(firm, 'accepted', firm.subServer);
  await act(firm.subServer, job, 'decline');
  expect(await read(job)).toMatchObject({ status: 'Unassigned', assigneeId: null });
  for (const person of [dispatcher, sam]) expect(await noticesOf(person, job)).toContain('declined');
});

test('a job returned for re-service keeps its history, and none of its unsworn serves counts', async () => {
  const leaver = await addMember(server, dispatcher, 'server', 'Lou Vance');
  const job = await jobAt(firm, 'assigned', leaver);
  await assign(dispatcher, job, sam);
  await logAttempt(leaver, job, SERVED);
  await logAttempt(leaver, job, { outcome: 'posted' });
  await assign(dispatcher, job, leaver);
  await dispatcher.patch(`/users/${leaver.id}`, { active: false });

  const returned = await act(dispatcher, job, 'returnForService');
  expect(returned).toMatchObject({ status: 'Unassigned', attempts: [{ counts: false }, { counts: false }] });
  expect(timelineOf(returned, 'UTC').at(-1)).toMatchObject({
    title: 'Returned for re-service',
    details: ['The earlier serve no longer counts', 'Was with Lou Vance'],
  });
  await assign(dispatcher, job, sam);
  await logAttempt(sam, job, SERVED);
  expect((await signAffidavit(sam, job)).signerId).toBe(sam.id);
});

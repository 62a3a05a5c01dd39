import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addEvidence } from '../support/evidence';
import { act, addMember, assign, buildFirm, createJob, logAttempt, signAffidavit } from '../support/firm';
import { castFor, jobAt, STAGES } from '../support/jobStages';
import { pdfOfSize } from '../support/pictures';
import { startTestServer } from '../support/server';
import { CHAIN_START, historyLink } from '@/domain/history';
import { isServe, JOB_ACTIONS, nonServedObstacle, signerOf, withUnsent } from '@/domain/jobRules';
import { timelineOf } from '@/domain/timeline';
import { OUTCOMES, STATUS_ACTIONS, STATUSES } from '@/domain/vocabulary';
import { layOutActions } from '@/utils/jobActions';

let server, firm, spareSubServer;
beforeAll(async () => {
  server = await startTestServer();
  firm = await buildFirm(server);
  spareSubServer = await addMember(server, firm.server, 'subServer', 'Lee Park', firm.server.id);
});
afterAll(() => server.stop());

const CALLS = {
  ...Object.fromEntries(
    STATUS_ACTIONS.map((action) => [
      action,
      (by, { id, version }) => by.post(`/jobs/${id}/status`, { action, version, reason: 'A reason' }),
    ]),
  ),
  edit: (by, { id, version }) => by.patch(`/jobs/${id}`, { version, court: 'Another court' }),
  assign: (by, { id, version }) =>
    by.post(`/jobs/${id}/assign`, {
      version,
      assigneeId: (by === firm.dispatcher ? firm.otherServer : spareSubServer).id,
    }),
  placePin: (by, { id, version }) => by.post(`/jobs/${id}/pin`, { version, lat: 42.3, lng: -71.1 }),
  logAttempt: (by, job) => logAttempt(by, job),
  markServed: (by, job) => logAttempt(by, job, { outcome: 'posted' }),
  scan: (by, { id }) => by.post(`/jobs/${id}/scans`, { at: new Date().toISOString(), code: 'A1', format: 'qr' }),
  addEvidence: (by, job) => addEvidence(by, job, pdfOfSize(200), { source: 'file' }),
  signAffidavit,
};

/** True if the server took the action as an ordinary one. A refusal must be one of `statuses`. */
const isAllowed = (by, job, action, statuses = /answered (403|422)/) =>
  CALLS[action](by, job).then(
    (reply) => !reply.late,
    (error) => (statuses.test(error.message) ? false : Promise.reject(error)),
  );

/** An action that is allowed changes the job, so the next is tried on a new one. */
async function allowedActions(by, job, makeJob) {
  const allowed = [];
  for (const action of JOB_ACTIONS) {
    if (!(await isAllowed(by, job, action))) continue;
    allowed.push(action);
    job = await makeJob();
  }
  return allowed.sort();
}

function onScreen(person, job, online = true) {
  const { next, beside, tools, outcomes, rest } = layOutActions(person, job, online);
  return [next ?? [], beside, tools, outcomes, rest].flat().sort();
}

describe('the app offers exactly what the server allows', () => {
  test('the walk covers every state', () => {
    expect(new Set(Object.values(STAGES).map(({ status }) => status))).toEqual(new Set(STATUSES));
  });

  const cases = Object.keys(STAGES).flatMap((stage) =>
    ['dispatcher', 'server', 'parent', 'subServer']
      .filter((standing) => STAGES[stage][standing])
      .map((standing) => [standing, stage]),
  );
  test.each(cases)('%s, job %s', async (standing, stage) => {
    const { viewer, holder, role } = castFor(firm, standing);
    const makeJob = () => jobAt(firm, stage, holder);
    const job = await viewer.get(`/jobs/${(await makeJob()).id}`);
    const expected = [...STAGES[stage][standing]].sort();
    expect(job.status).toBe(STAGES[stage].status);
    expect(onScreen({ id: viewer.id, role }, job)).toEqual(expected);
    expect(onScreen({ id: viewer.id, role }, job, false)).toEqual(expected);
    expect(await allowedActions(viewer, job, makeJob)).toEqual(expected);
  });

  test.each(['served', 'non-served'])('dispatcher, job %s by someone who has left', async (stage) => {
    const leaver = await addMember(server, firm.dispatcher, 'server', 'Lou Vance');
    const jobs = [];
    for (let count = 0; count < 7; count++) jobs.push(await jobAt(firm, stage, leaver));
    await firm.dispatcher.patch(`/users/${leaver.id}`, { active: false });
    const nextJob = () => firm.dispatcher.get(`/jobs/${jobs.pop().id}`);
    const job = await nextJob();
    const expected = [...STAGES[stage].dispatcher, 'returnForService'].sort();
    expect(onScreen({ id: firm.dispatcher.id, role: 'dispatcher' }, job)).toEqual(expected);
    expect(await allowedActions(firm.dispatcher, job, nextJob)).toEqual(expected);
  });

  test.each(Object.keys(STAGES))('anyone else finds no such job, job %s', async (stage) => {
    const job = await jobAt(firm, stage);
    for (const outsider of [firm.subServer, firm.otherServer]) {
      expect((await outsider.send('GET', `/jobs/${job.id}`)).status).toBe(404);
      for (const action of JOB_ACTIONS) expect(await isAllowed(outsider, job, action, /answered 404/)).toBe(false);
    }
  });
});

test('whatever anyone does, in any order, the record stays coherent', async () => {
  const field = fc.constantFrom('server', 'otherServer');
  const step = fc.oneof(
    { weight: 3, arbitrary: fc.record({ kind: fc.constant('assign'), who: field }) },
    {
      weight: 6,
      arbitrary: fc.record({ kind: fc.constant('attempt'), who: field, outcome: fc.constantFrom(...OUTCOMES) }),
    },
    { weight: 3, arbitrary: fc.record({ kind: fc.constant('void'), who: field, index: fc.nat(3) }) },
    {
      weight: 5,
      arbitrary: fc.record({
        kind: fc.constantFrom('accept', 'start', 'decline', 'markNonServed', 'sign'),
        who: field,
      }),
    },
    { weight: 1, arbitrary: fc.record({ kind: fc.constant('reopen'), who: fc.constant('dispatcher') }) },
  );
  const take = ({ kind, who, outcome, index }: any, job) => {
    const by = firm[who];
    if (kind === 'assign') return assign(firm.dispatcher, job, by);
    if (kind === 'attempt') return logAttempt(by, job, { outcome, substituteDescription: 'A neighbour' });
    if (kind === 'void')
      return by.post(`/jobs/${job.id}/attempts/${job.attempts.at(-1 - index)?.id}/void`, { reason: 'Wrong door' });
    return kind === 'sign' ? signAffidavit(by, job) : act(by, job, kind, 'A reason');
  };
  const reached = new Set();

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 24 }), async (steps: any[]) => {
      let job = await assign(firm.dispatcher, await createJob(firm.dispatcher), firm.server);
      for (const next of steps) {
        const before = job;
        const refusal = await take(next, job).then(
          () => null,
          (error) => error.message,
        );
        job = await firm.dispatcher.get(`/jobs/${job.id}`);
        reached.add(job.status);

        if (refusal) expect([refusal, job]).toEqual([expect.stringMatching(/answered (403|404|422)/), before]);
        expect(job.history.slice(0, before.history.length)).toEqual(before.history);
        expect(job.assigneeId === null).toBe(job.status === 'Unassigned');
        if (job.status !== 'Completed') expect(job.attempts.some(isServe)).toBe(job.status === 'Served');
        if (job.status === 'NonServed') expect(nonServedObstacle(job)).toBeNull();
        if (job.status === 'Served') expect(signerOf(job)).toBe(job.assigneeId);
        if (next.kind === 'attempt')
          expect(withUnsent({ id: firm[next.who].id, role: 'server' }, before, [next]).status).toBe(job.status);
      }

      job.history.forEach((entry, at) => {
        expect(entry.previousHash).toBe(job.history[at - 1]?.hash ?? CHAIN_START);
        expect(entry.hash).toBe(createHash('sha256').update(historyLink(entry)).digest('hex'));
      });
      job.statusEvents.forEach(({ fromStatus }, at) =>
        expect(fromStatus).toBe(job.statusEvents[at - 1]?.toStatus ?? null),
      );
      const timeline = timelineOf(job, 'UTC');
      expect(timeline.findLast(({ status }) => status).status).toBe(job.status);
      expect(timeline.filter(({ type }) => type === 'captured')).toHaveLength(job.attempts.length);
    }),
    { seed: 7, numRuns: 30 },
  );
  expect([...reached].sort()).toEqual(STATUSES.filter((status) => status !== 'Cancelled').sort());
});

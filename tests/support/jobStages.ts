/** Every state that a job can be in, and what the spec lets each person do there. Written apart from the rules. */
import { act, assign, createJob, logAttempt, signAffidavit } from './firm';

const attempts = (count) => Array(count).fill((by, job) => logAttempt(by, job));
const doing = (action) => (by, job) => act(by, job, action);
const serve = (by, job) => logAttempt(by, job, { outcome: 'servedPersonally' });

const CAPTURE = ['scan', 'addEvidence'];
const OFFICE = [...CAPTURE, 'edit', 'cancel', 'placePin'];
const AT_THE_DOOR = [...CAPTURE, 'placePin', 'logAttempt', 'markServed'];

const inTheField = (status, steps, ...more) => ({
  status,
  steps,
  dispatcher: [...OFFICE, 'assign'],
  parent: [...CAPTURE, 'assign'],
  server: [...AT_THE_DOOR, 'assign', ...more],
  subServer: [...AT_THE_DOOR, ...more],
});
const toSign = (status, steps) => {
  const signer = [...CAPTURE, 'placePin', 'signAffidavit'];
  return { status, steps, dispatcher: OFFICE, parent: CAPTURE, server: signer, subServer: signer };
};
const closed = (status, steps, dispatcher) => ({ status, steps, dispatcher, parent: [], server: [], subServer: [] });

/** `server` and `subServer` hold the job; `parent` is the server of a sub-server who does. */
export const STAGES: Record<string, any> = {
  unassigned: { status: 'Unassigned', dispatcher: [...OFFICE, 'assign'] },
  assigned: inTheField('Assigned', [], 'accept', 'decline'),
  accepted: inTheField('Accepted', [doing('accept')], 'start', 'decline'),
  started: inTheField('InProgress', [doing('accept'), doing('start')], 'decline'),
  'tried twice': inTheField('InProgress', attempts(2)),
  'tried three times': inTheField('InProgress', attempts(3), 'markNonServed'),
  served: toSign('Served', [serve]),
  'non-served': toSign('NonServed', [
    (by, job) => logAttempt(by, job, { outcome: 'badAddress' }),
    doing('markNonServed'),
  ]),
  completed: closed('Completed', [serve, signAffidavit], ['reopen']),
  cancelled: closed('Cancelled', [(_, job, firm) => act(firm.dispatcher, job, 'cancel')], []),
};

export const castFor = (firm, standing) => ({
  viewer: standing === 'parent' ? firm.server : firm[standing],
  holder: standing === 'parent' || standing === 'subServer' ? firm.subServer : firm.server,
  role: standing === 'parent' ? 'server' : standing,
});

export async function jobAt(firm, stage, holder = firm.server, fields?) {
  const job = await createJob(firm.dispatcher, fields);
  const { steps } = STAGES[stage];
  if (!steps) return job;
  await assign(firm.dispatcher, job, holder === firm.subServer ? firm.server : holder);
  if (holder === firm.subServer) await assign(firm.server, job, holder);
  for (const step of steps) await step(holder, job, firm);
  return firm.dispatcher.get(`/jobs/${job.id}`);
}

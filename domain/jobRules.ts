/** Who may do what to a job that they can see. The app asks what to offer; the server asks whether to allow. */
import type { Attempt } from './captureRecords';
import type { HistoryEntry } from './history';
import { LIMITS } from './limits';
import type { Person, User } from './people';
import { countOf } from './text';
import { dayIn } from './time';
import { SERVED_OUTCOMES, STATUS_ACTIONS, type Status } from './vocabulary';

export const JOB_ACTIONS = [
  ...STATUS_ACTIONS,
  'edit',
  'assign',
  'placePin',
  'logAttempt',
  'markServed',
  'scan',
  'addEvidence',
  'signAffidavit',
] as const;
export type JobAction = (typeof JOB_ACTIONS)[number];

export type AttemptFacts = Pick<Attempt, 'id' | 'byUserId' | 'outcome' | 'at' | 'counts'>;

/** A `JobDetail` is one. */
export interface JobFacts {
  status: Status;
  assigneeId: string | null;
  assigneeActive: boolean;
  attempts: AttemptFacts[];
}

interface Versioned {
  version: number;
  history: HistoryEntry[];
}

/** `ruleViolated` is a guard that more work will meet: the app shows that action disabled, with the message. */
export interface Refusal {
  code: 'forbidden' | 'wrongState' | 'ruleViolated';
  message?: string;
}

/** The states in which a job is with someone in the field. */
export const IN_THE_FIELD: readonly Status[] = ['Assigned', 'Accepted', 'InProgress'];
const AWAITING_AFFIDAVIT: readonly Status[] = ['Served', 'NonServed'];
const ASSIGNABLE: readonly Status[] = ['Unassigned', ...IN_THE_FIELD];
export const OPEN: readonly Status[] = [...ASSIGNABLE, ...AWAITING_AFFIDAVIT];

export const isOpen = (status: Status): boolean => OPEN.includes(status);

export function isOverdue(job: { status: Status; dueDate: string }, today: string): boolean {
  return isOpen(job.status) && job.dueDate < today;
}

const counted = <A extends AttemptFacts>(attempts: A[]): A[] => attempts.filter((attempt) => attempt.counts);

export const isServe = ({ counts, outcome }: AttemptFacts): boolean => counts && SERVED_OUTCOMES.includes(outcome);

export function servingAttempt<A extends AttemptFacts>(attempts: A[]): A | undefined {
  return attempts.find(isServe);
}

function hasAttempted(job: Pick<JobFacts, 'attempts'>, userId: string | null): boolean {
  return counted(job.attempts).some((attempt) => attempt.byUserId === userId);
}

/** Why the job cannot be marked non-served yet, or null. */
export function nonServedObstacle(job: Pick<JobFacts, 'attempts' | 'assigneeId'>): string | null {
  const attempts = counted(job.attempts);
  if (attempts.length < LIMITS.nonServedAttempts && !attempts.some(({ outcome }) => outcome === 'badAddress')) {
    return `Needs ${LIMITS.nonServedAttempts} attempts or a bad address. ${countOf(attempts.length, 'attempt')} so far.`;
  }
  return hasAttempted(job, job.assigneeId) ? null : 'Log an attempt of your own first, since you will sign for it.';
}

/** "3 attempts on 1 day", when a non-serve would rest on a single day's visits. */
export function nonServedWarning(attempts: AttemptFacts[], timeZone: string): string | null {
  const visits = counted(attempts);
  const oneDay = new Set(visits.map(({ at }) => dayIn(timeZone, at))).size === 1;
  return oneDay && visits.length >= LIMITS.nonServedAttempts ? `${visits.length} attempts on 1 day` : null;
}

/** The one person who may sign: the author of the serving attempt, or the assignee of a non-serve. */
export function signerOf(job: Pick<JobFacts, 'attempts' | 'assigneeId'>): string | null {
  return servingAttempt(job.attempts)?.byUserId ?? job.assigneeId;
}

/** The states that attempts take a job through. One on an Assigned job implies acceptance. */
export function pathAfterAttempts(status: Status, attempts: Pick<Attempt, 'outcome'>[]): Status[] {
  const path: Status[] = status === 'Assigned' ? ['Accepted', 'InProgress'] : ['InProgress'];
  return attempts.some(({ outcome }) => SERVED_OUTCOMES.includes(outcome)) ? [...path, 'Served'] : path;
}

/** The state that is left when an attempt is voided. */
export function statusWithout(job: JobFacts & { history: HistoryEntry[] }, attemptId: string): Status {
  const rest = { ...job, attempts: job.attempts.filter(({ id }) => id !== attemptId) };
  if (job.status === 'Served' && servingAttempt(rest.attempts)) return 'Served';
  if (job.status === 'NonServed' && !nonServedObstacle(rest)) return 'NonServed';
  if (job.status !== 'InProgress' && !AWAITING_AFFIDAVIT.includes(job.status)) return job.status;
  let started = false;
  for (const { event } of job.history) {
    if (event.type === 'assigned') started = false;
    if (event.type === 'status' && event.cause === 'start') started = true;
  }
  return started || hasAttempted(rest, job.assigneeId) ? 'InProgress' : 'Accepted';
}

interface Rule {
  who: (person: Person, job: JobFacts) => boolean;
  when: readonly Status[];
  unless?: (person: Person, job: JobFacts) => Refusal | null;
}

const anyone: Rule['who'] = () => true;
const dispatcher: Rule['who'] = (person) => person.role === 'dispatcher';
const assignee: Rule['who'] = (person, job) => job.assigneeId === person.id;

const RULES: Record<JobAction, Rule> = {
  edit: { who: dispatcher, when: OPEN },
  cancel: { who: dispatcher, when: OPEN },
  reopen: { who: dispatcher, when: ['Completed'] },
  returnForService: {
    who: dispatcher,
    when: AWAITING_AFFIDAVIT,
    unless: (_, job) =>
      job.assigneeActive ? { code: 'wrongState', message: 'The person who must sign is still on the team.' } : null,
  },
  assign: { who: (person) => person.role === 'dispatcher' || person.role === 'server', when: ASSIGNABLE },
  placePin: { who: (person, job) => dispatcher(person, job) || assignee(person, job), when: OPEN },
  accept: { who: assignee, when: ['Assigned'] },
  start: { who: assignee, when: ['Accepted'] },
  decline: {
    who: assignee,
    when: IN_THE_FIELD,
    unless: (person, job) =>
      hasAttempted(job, person.id)
        ? { code: 'wrongState', message: 'You have already made an attempt on this job.' }
        : null,
  },
  logAttempt: { who: assignee, when: IN_THE_FIELD },
  markServed: { who: assignee, when: IN_THE_FIELD },
  markNonServed: {
    who: assignee,
    when: IN_THE_FIELD,
    unless: (_, job) => {
      const message = nonServedObstacle(job);
      return message ? { code: 'ruleViolated', message } : null;
    },
  },
  scan: { who: anyone, when: OPEN },
  addEvidence: { who: anyone, when: OPEN },
  signAffidavit: { who: (person, job) => signerOf(job) === person.id, when: AWAITING_AFFIDAVIT },
};

export function refusalOf(person: Person, job: JobFacts, action: JobAction): Refusal | null {
  const { who, when, unless } = RULES[action];
  if (!who(person, job)) return { code: 'forbidden' };
  if (!when.includes(job.status)) return { code: 'wrongState' };
  return unless?.(person, job) ?? null;
}

export function offeredActions(person: Person, job: JobFacts): JobAction[] {
  return JOB_ACTIONS.filter((action) => !refusalOf(person, job, action));
}

/** The job as it will be once a person's queued attempts arrive, so that the app offers nothing that they rule out. */
export function withUnsent(person: Person, job: JobFacts, unsent: Pick<Attempt, 'id' | 'outcome' | 'at'>[]): JobFacts {
  return unsent.reduce((facts, attempt) => {
    if (refusalOf(person, facts, 'logAttempt')) return facts;
    const attempts = [...facts.attempts, { ...attempt, byUserId: person.id, counts: true }];
    return { ...facts, attempts, status: pathAfterAttempts(facts.status, [attempt]).at(-1)! };
  }, job);
}

/** The version to send with an action chosen on `seen`: one's own work since then is no conflict, anyone else's is. */
export function versionToSend(person: Person, seen: Versioned, latest: Versioned): number {
  const changedByOthers = latest.history
    .slice(seen.history.length)
    .some(({ byUserId, event }) => byUserId !== person.id && ['edited', 'assigned', 'status'].includes(event.type));
  return (changedByOthers ? seen : latest).version;
}

/** Voiding an attempt and deleting evidence belong to the author, while the job is open. */
export function withdrawalRefusal(person: Person, job: { status: Status }, item: { byUserId: string }): Refusal | null {
  if (item.byUserId !== person.id) return { code: 'forbidden', message: 'Only its author can do that.' };
  return isOpen(job.status) ? null : { code: 'wrongState' };
}

/** A person's late attempts, which count if the job is handed back to them. */
export function awaitingHandBack(attempts: Attempt[], userId: string | null): Attempt[] {
  return attempts.filter(({ byUserId, late, counts, voidedAt }) => byUserId === userId && late && !counts && !voidedAt);
}

/** Unlike any other assignment, a hand-back can undo a non-serve, which a late attempt may show to be wrong. */
export const OPEN_TO_HAND_BACK: readonly Status[] = [...ASSIGNABLE, 'NonServed'];

export function canHandBack(person: Person, job: { status: Status; attempts: Attempt[] }, userId: string): boolean {
  if (person.role !== 'dispatcher' || !OPEN_TO_HAND_BACK.includes(job.status)) return false;
  return awaitingHandBack(job.attempts, userId).length > 0;
}

/** Everyone to whom the job was ever assigned. */
export function holdersOf(history: HistoryEntry[]): string[] {
  return history.flatMap(({ event }) => (event.type === 'assigned' && event.to ? [event.to] : []));
}

/**
 * A dispatcher assigns to servers, and a server to their own sub-servers. A sub-server takes work from a dispatcher
 * only as a hand-back of a job that they have held.
 */
export function canAssignTo(
  person: Person,
  candidate: Pick<User, 'id' | 'role' | 'active' | 'parentServerId'>,
  holders: string[],
): boolean {
  if (!candidate.active) return false;
  if (candidate.role === 'server') return person.role === 'dispatcher';
  if (candidate.role !== 'subServer') return false;
  return person.role === 'dispatcher' ? holders.includes(candidate.id) : candidate.parentServerId === person.id;
}

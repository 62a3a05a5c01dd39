import { announce } from '../notifications/announce';
import { lockUser } from '../people/team';
import { lockForAction } from './guard';
import { recordEvents, statusEvents } from './history';
import { crewOf, dispatchersOf } from '@/backend/core/access';
import type { Member, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import type { JobRow } from '@/backend/core/schema';
import type { Attempt } from '@/domain/captureRecords';
import type { HistoryEvent } from '@/domain/history';
import type { JobDetail, StatusInput } from '@/domain/job';
import {
  awaitingHandBack,
  canAssignTo,
  canHandBack,
  holdersOf,
  isServe,
  pathAfterAttempts,
  refusalOf,
  type Refusal,
} from '@/domain/jobRules';
import type { Status, StatusAction } from '@/domain/vocabulary';

/** The entries that give a job to someone, or to nobody. The new holder's late attempts count from then on. */
export function handOver(
  job: JobRow,
  to: string | null,
  attempts: Attempt[],
  cause: string,
  reason: string | null = null,
): HistoryEvent[] {
  const adopted = awaitingHandBack(attempts, to);
  const status = to ? 'Assigned' : 'Unassigned';
  const events: HistoryEvent[] = [
    { type: 'assigned', from: job.assigneeId, to },
    ...statusEvents(job.status, [status], cause, reason),
  ];
  if (adopted.length === 0) return events;
  return [
    ...events,
    { type: 'recounted', ids: adopted.map(({ id }) => id), counts: true },
    ...statusEvents(status, pathAfterAttempts(status, adopted), 'handBack'),
  ];
}

export async function assignJob(
  tx: Tx,
  actor: Member,
  id: string,
  input: { assigneeId: string; version: number },
): Promise<JobRow> {
  // Locked before the job, as a change of role or a deactivation does, so that neither misses the other.
  const candidate = await lockUser(tx, { id: input.assigneeId, orgId: actor.orgId });
  const refusal = (detail: JobDetail): Refusal | null =>
    canHandBack(actor, detail, input.assigneeId) ? null : refusalOf(actor, detail, 'assign');
  const { job, detail } = await lockForAction(tx, actor, id, refusal, input.version);
  if (!candidate) throw new AppError('notFound', 'There is no such person in this organization.');
  if (!canAssignTo(actor, { ...candidate, active: candidate.active === 1 }, holdersOf(detail.history))) {
    throw actor.role === 'dispatcher'
      ? new AppError('ruleViolated', 'Assign to an active server. Sub-servers take their jobs from their own server.')
      : new AppError('forbidden', 'You can assign only to your own active sub-servers.');
  }
  if (candidate.id === job.assigneeId && !canHandBack(actor, detail, candidate.id))
    throw new AppError('ruleViolated', 'That person already has this job.');

  const next = await recordEvents(tx, job, actor.id, handOver(job, candidate.id, detail.attempts, 'assign'));
  await announce(tx, actor.id, next, 'assigned', [candidate.id]);
  await announce(
    tx,
    actor.id,
    next,
    'reassigned',
    crewOf(job).filter((userId) => userId !== candidate.id),
  );
  return next;
}

function eventsOf(job: JobRow, detail: JobDetail, action: StatusAction, reason: string | null): HistoryEvent[] {
  const moveTo = (...path: Status[]): HistoryEvent[] => statusEvents(job.status, path, action, reason);
  const serves = detail.attempts.filter(isServe).map(({ id }) => id);
  switch (action) {
    case 'accept':
      return moveTo('Accepted');
    case 'start':
      return moveTo('InProgress');
    case 'markNonServed':
      return moveTo('NonServed');
    case 'cancel':
      return moveTo('Cancelled');
    case 'reopen':
      return moveTo(serves.length > 0 ? 'Served' : 'NonServed');
    case 'decline':
    case 'returnForService': {
      // Nobody is left to swear to the old serve, so it must not make the job Served again.
      const unsworn: HistoryEvent[] = serves.length > 0 ? [{ type: 'recounted', ids: serves, counts: false }] : [];
      return [...unsworn, ...handOver(job, null, [], action, reason)];
    }
  }
}

export async function changeStatus(
  tx: Tx,
  actor: Member,
  id: string,
  { action, version, reason }: StatusInput,
): Promise<JobRow> {
  const { job, detail } = await lockForAction(tx, actor, id, action, version);
  const next = await recordEvents(tx, job, actor.id, eventsOf(job, detail, action, reason));
  if (action === 'decline')
    await announce(tx, actor.id, next, 'declined', [...(await dispatchersOf(tx.db, job.orgId)), ...crewOf(job)]);
  if (action === 'cancel') await announce(tx, actor.id, next, 'cancelled', crewOf(job));
  return next;
}

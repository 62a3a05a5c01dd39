import { lockVisibleJob } from './history';
import { loadJobDetail } from './queries';
import type { Member, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import type { JobRow } from '@/backend/core/schema';
import type { JobDetail } from '@/domain/job';
import { refusalOf, type JobAction, type Refusal } from '@/domain/jobRules';

export function throwIfRefused(refusal: Refusal | null): void {
  if (refusal) throw new AppError(refusal.code, refusal.message);
}

/** Locks a job that the actor may do `action` to. A stale version is named first, since it may be why the rest fails. */
export async function lockForAction(
  tx: Tx,
  actor: Member,
  id: string,
  action: JobAction | ((detail: JobDetail) => Refusal | null),
  version?: number,
): Promise<{ job: JobRow; detail: JobDetail }> {
  const job = await lockVisibleJob(tx, actor, id);
  const detail = await loadJobDetail(tx.db, job);
  const refusal = typeof action === 'string' ? refusalOf(actor, detail, action) : action(detail);
  if (refusal?.code !== 'forbidden' && version !== undefined && version !== job.version)
    throw new AppError('staleVersion');
  throwIfRefused(refusal);
  return { job, detail };
}

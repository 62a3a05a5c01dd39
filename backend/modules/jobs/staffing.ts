/** What happens to jobs when the people who hold them leave or move. Call these after updating the user's row. */
import { sql } from 'kysely';
import { listCaptures } from '../captures/queries';
import { announce } from '../notifications/announce';
import { lockJob, recordEvents } from './history';
import { handOver } from './workflow';
import { dispatchersOf } from '@/backend/core/access';
import type { Tx } from '@/backend/core/context';
import type { UserRow } from '@/backend/core/schema';
import { IN_THE_FIELD, isOpen, OPEN } from '@/domain/jobRules';

type Standing = Pick<UserRow, 'id' | 'orgId' | 'role' | 'parentServerId'>;

/** Gives a user's jobs, up to InProgress, to their parent server if that one is active, else to nobody. */
export async function releaseJobs(
  tx: Tx,
  user: Pick<Standing, 'id' | 'parentServerId'>,
  byUserId: string,
): Promise<void> {
  const parent = await tx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', user.parentServerId)
    .where('role', '=', 'server')
    .where('active', '=', 1)
    .executeTakeFirst();
  const held = await tx.db
    .selectFrom('jobs')
    .select(['id', 'orgId'])
    .where('assigneeId', '=', user.id)
    .where('status', 'in', OPEN)
    .orderBy('id')
    .execute();
  for (const { id, orgId } of held) {
    const job = await lockJob(tx, orgId, id);
    if (job?.assigneeId !== user.id || !isOpen(job.status)) continue;
    if (IN_THE_FIELD.includes(job.status)) {
      const { attempts } = await listCaptures(tx.db, id);
      const next = await recordEvents(tx, job, byUserId, handOver(job, parent?.id ?? null, attempts, 'memberLeft'));
      if (parent) {
        await announce(tx, byUserId, next, 'assigned', [parent.id]);
        continue;
      }
    }
    // Nobody is left to serve it or sign for it, and the office has not seen this person go.
    if (byUserId === user.id) await announce(tx, byUserId, job, 'declined', await dispatchersOf(tx.db, orgId));
  }
}

/** Moves sight of a user's jobs to match their new role or parent. */
export async function rehomeJobs(tx: Tx, before: Standing, after: Standing): Promise<void> {
  const remember = async (userId: string, column: 'orgId' | 'assigneeId', value: string | null): Promise<void> => {
    const seen = tx.db
      .selectFrom('jobs')
      .select(['id', sql<string>`${userId}`.as('userId'), sql.lit(0).as('held')])
      .where(column, '=', value);
    await tx.db
      .insertInto('jobAccess')
      .columns(['jobId', 'userId', 'held'])
      .expression(seen)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  };
  if (before.role === 'dispatcher' && after.role !== 'dispatcher') await remember(after.id, 'orgId', before.orgId);
  if (before.parentServerId === after.parentServerId) return;
  await tx.db
    .updateTable('jobs')
    .set({ teamId: after.parentServerId ?? after.id })
    .where('assigneeId', '=', after.id)
    .execute();
  if (after.parentServerId) await remember(after.parentServerId, 'assigneeId', after.id);
}

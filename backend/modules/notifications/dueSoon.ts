import { DateTime } from 'luxon';
import { lockJob } from '../jobs/history';
import { keyOfDay } from '../jobs/ordering';
import { notify } from './store';
import { crewOf, dispatchersOf } from '@/backend/core/access';
import type { Context, Tx } from '@/backend/core/context';
import type { Db, JobRow } from '@/backend/core/schema';
import { isOpen } from '@/domain/jobRules';
import { addDays } from '@/domain/time';

const NOTICE_HOUR = 9;

type DueJob = Pick<JobRow, 'id' | 'orgId' | 'dueDate'>;

/** Open jobs due tomorrow, from 09:00. Also those due today whose notice was missed, as when the server was down. */
function awaitingNotice(db: Db, orgId: string, local: DateTime): Promise<DueJob[]> {
  const today = local.toISODate()!;
  const midnight = local.startOf('day').toJSDate().toISOString();
  return db
    .selectFrom('jobs')
    .leftJoin('dueSoonSent as sent', (join) =>
      join.onRef('sent.jobId', '=', 'jobs.id').onRef('sent.dueDate', '=', 'jobs.dueDate'),
    )
    .select(['id', 'orgId', 'jobs.dueDate'])
    .where('orgId', '=', orgId)
    .where('sortKey', '>=', keyOfDay(today))
    .where('sortKey', '<', keyOfDay(addDays(today, local.hour < NOTICE_HOUR ? 1 : 2)))
    .where((eb) => eb('jobs.dueDate', '!=', today).or('createdAt', '<', midnight))
    .where('sent.jobId', 'is', null)
    .execute();
}

async function remind(tx: Tx, { id, orgId, dueDate }: DueJob): Promise<void> {
  const job = await lockJob(tx, orgId, id);
  if (job?.dueDate !== dueDate || !isOpen(job.status)) return;
  // Of several instances, only the one whose row goes in sends.
  const { numInsertedOrUpdatedRows } = await tx.db
    .insertInto('dueSoonSent')
    .values({ jobId: id, dueDate })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) return;
  const readers = job.assigneeId ? crewOf(job) : await dispatchersOf(tx.db, orgId);
  await notify(tx, readers, { type: 'dueSoon', byUserId: null, job });
}

/** Asks what is owed now and keeps no schedule, so clock changes and restarts need no care of their own. */
export async function sendDueSoon(ctx: Context): Promise<void> {
  for (const { id, timeZone } of await ctx.db.selectFrom('organizations').select(['id', 'timeZone']).execute()) {
    const local = DateTime.fromJSDate(ctx.now(), { zone: timeZone });
    for (const job of await awaitingNotice(ctx.db, id, local)) await ctx.write((tx) => remind(tx, job));
  }
}

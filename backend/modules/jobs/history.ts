/** The only way that a job changes: its row follows from entries appended to its history. */
import { sortKeyOf } from './ordering';
import { indexTerms } from './search';
import { crewOf, requireVisible, viewersOf } from '@/backend/core/access';
import type { Member, Tx } from '@/backend/core/context';
import { sha256 } from '@/backend/core/crypto';
import { prepared } from '@/backend/core/prepared';
import { bit, type Database, type Db, type JobRow } from '@/backend/core/schema';
import { canonicalJson } from '@/domain/canonical';
import { historyLink, type HistoryEntry, type HistoryEvent } from '@/domain/history';
import { searchTextOf } from '@/domain/jobSearch';
import type { Status } from '@/domain/vocabulary';

/** An update that changes nothing is a row lock on both databases. */
const touchJob = prepared<{ orgId: string; id: string }>()((db, { orgId, id }) =>
  db
    .updateTable('jobs')
    .set((eb) => ({ historySeq: eb.ref('historySeq') }))
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .returningAll(),
);
const updateJob = prepared<Partial<JobRow> & { id: string }>()((db, { id, ...changes }) =>
  db.updateTable('jobs').set(changes).where('id', '=', id),
);
const insertEntry = prepared<Database['jobHistory']>()((db, entry) => db.insertInto('jobHistory').values(entry));
const entriesOf = prepared<{ jobId: string }>()((db, { jobId }) =>
  db.selectFrom('jobHistory').selectAll().where('jobId', '=', jobId).orderBy('seq'),
);

/** Take it before reading anything else of the job. */
export async function lockJob(tx: Tx, orgId: string, id: string): Promise<JobRow | undefined> {
  return (await touchJob(tx.db, { orgId, id }))[0];
}

export async function lockVisibleJob(tx: Tx, actor: Member, id: string): Promise<JobRow> {
  return requireVisible(actor, await lockJob(tx, actor.orgId, id));
}

/** The entries that take a job from its status through each of `path`. `cause` is the action, such as 'signAffidavit'. */
export function statusEvents(
  from: Status,
  path: Status[],
  cause: string,
  reason: string | null = null,
): HistoryEvent[] {
  return path
    .map((to, step) => ({ type: 'status' as const, from: path[step - 1] ?? from, to, cause, reason }))
    .filter((event) => event.from !== event.to);
}

/** Remembers who can see the job from now on, for late arrivals, and gives its team. */
async function admitHolder(db: Db, jobId: string, userId: string): Promise<string> {
  const { parentServerId } = await db
    .selectFrom('users')
    .select('parentServerId')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  for (const id of crewOf({ assigneeId: userId, teamId: parentServerId })) {
    await db
      .insertInto('jobAccess')
      .values({ jobId, userId: id, held: bit(id === userId) })
      .onConflict((conflict) =>
        id === userId ? conflict.columns(['jobId', 'userId']).doUpdateSet({ held: 1 }) : conflict.doNothing(),
      )
      .execute();
  }
  return parentServerId ?? userId;
}

/** Brings the other tables in step with an entry, and gives what it changes in the job's own row. */
async function apply(tx: Tx, job: JobRow, event: HistoryEvent): Promise<Partial<JobRow>> {
  const captures = tx.db.updateTable('captures').where('jobId', '=', job.id);
  switch (event.type) {
    case 'status':
      return { status: event.to };
    case 'assigned':
      return { assigneeId: event.to, teamId: event.to && (await admitHolder(tx.db, job.id, event.to)) };
    case 'edited':
      return Object.fromEntries(Object.entries(event.changes).map(([field, { to }]) => [field, to]));
    case 'recounted':
      await captures
        .set({ counts: bit(event.counts) })
        .where('id', 'in', event.ids)
        .execute();
      return {};
    case 'voided':
    case 'evidenceDeleted': {
      const withdrawnReason = event.type === 'voided' ? event.reason : null;
      await captures.set({ counts: 0, withdrawnAt: tx.now, withdrawnReason }).where('id', '=', event.id).execute();
      return {};
    }
    default:
      return {};
  }
}

/** Appends entries to a locked job's history, updates the job to match, and tells everyone who sees or saw it. */
export async function recordEvents(tx: Tx, job: JobRow, byUserId: string, events: HistoryEvent[]): Promise<JobRow> {
  const changes: Partial<JobRow> = {};
  const entries = [];
  let { historySeq, historyHead } = job;
  for (const event of events) {
    const link = { jobId: job.id, seq: ++historySeq, at: tx.now, byUserId, event, previousHash: historyHead };
    historyHead = sha256(historyLink(link));
    entries.push({ ...link, event: canonicalJson(event), hash: historyHead });
    Object.assign(changes, await apply(tx, job, event));
  }

  // Additions leave the version alone, so that they never put an open form out of date.
  if (Object.keys(changes).length > 0) {
    const changed = { ...job, ...changes };
    Object.assign(changes, {
      version: job.version + 1,
      sortKey: sortKeyOf(changed, tx.now),
      searchText: searchTextOf(changed),
    });
  }
  Object.assign(changes, { historySeq, historyHead, updatedAt: tx.now });
  const next = { ...job, ...changes };

  for (const entry of entries) await insertEntry(tx.db, entry);
  await updateJob(tx.db, { ...changes, id: job.id });
  if (next.searchText !== job.searchText || next.sortKey !== job.sortKey) await indexTerms(tx.db, next, job);
  tx.send([...(await viewersOf(tx.db, next)), ...crewOf(job)], 'job.updated', { id: job.id, version: next.version });
  return next;
}

export async function readHistory(db: Db, jobId: string): Promise<HistoryEntry[]> {
  const rows = await entriesOf(db, { jobId });
  return rows.map((row) => ({ ...row, event: JSON.parse(row.event) as HistoryEvent }));
}

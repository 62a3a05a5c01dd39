import { sql } from 'kysely';
import { listAffidavits } from '../affidavits/queries';
import { listCaptures } from '../captures/queries';
import { readHistory } from './history';
import { keyOfDay } from './ordering';
import { searchJobs, type JobSelection } from './search';
import { visibleJob, visibleTo } from '@/backend/core/access';
import type { Context, Member } from '@/backend/core/context';
import { toPage } from '@/backend/core/paging';
import type { Db, JobRow, UserRow } from '@/backend/core/schema';
import type { Page } from '@/domain/fields';
import type { HistoryEntry } from '@/domain/history';
import {
  jobPin,
  jobRecord,
  type Job,
  type JobDetail,
  type JobPin,
  type JobQuery,
  type StatusEvent,
} from '@/domain/job';
import { holdersOf } from '@/domain/jobRules';
import { LIMITS } from '@/domain/limits';
import { addDays, dayIn } from '@/domain/time';
import { nameOf } from '@/domain/vocabulary';

const JOB_COLUMNS = jobRecord.omit({ assigneeName: true }).keyof().options;
const LISTED_COLUMNS = [
  ...JOB_COLUMNS.map((column) => `jobs.${column}` as const),
  'sortKey',
  'displayName',
  'email',
] as const;

export async function timeZoneOf(db: Db, orgId: string): Promise<string> {
  return (await db.selectFrom('organizations').select('timeZone').where('id', '=', orgId).executeTakeFirstOrThrow())
    .timeZone;
}

async function filteredJobs({ db, now }: Context, actor: Member, query: JobQuery): Promise<JobSelection> {
  let jobs = db.selectFrom('jobs').where(visibleTo(actor));
  if (query.status) jobs = jobs.where('status', '=', query.status);
  if (query.assigneeId) jobs = jobs.where('assigneeId', '=', query.assigneeId);
  if (query.cursor) jobs = jobs.where('sortKey', '>', query.cursor);
  if (query.due) {
    const today = dayIn(await timeZoneOf(db, actor.orgId), now());
    jobs = jobs.where('sortKey', '<', keyOfDay(query.due === 'today' ? addDays(today, 1) : today));
    if (query.due === 'today') jobs = jobs.where('sortKey', '>=', keyOfDay(today));
  }
  return jobs;
}

type ListedRow = Omit<Job, 'assigneeName'> & Pick<JobRow, 'sortKey'> & Pick<UserRow, 'displayName' | 'email'>;

export async function listJobs(ctx: Context, actor: Member, query: JobQuery): Promise<Page<Job>> {
  const wanted = query.limit + 1;
  const read = (selection: JobSelection): Promise<ListedRow[]> =>
    selection
      .leftJoin('users', 'users.id', 'jobs.assigneeId')
      .select(LISTED_COLUMNS)
      .orderBy('sortKey')
      .limit(sql.lit(wanted))
      .execute();
  const jobs = await filteredJobs(ctx, actor, query);
  const rows = await (query.q
    ? searchJobs(ctx.db, { orgId: actor.orgId, jobs, q: query.q, read, wanted })
    : read(jobs));
  return toPage(
    rows,
    query.limit,
    ({ sortKey }) => sortKey,
    ({ sortKey, displayName, email, ...job }) =>
      Object.assign(job, { assigneeName: job.assigneeId && nameOf({ displayName, email }) }),
  );
}

export async function listPins(db: Db, actor: Member): Promise<Page<JobPin>> {
  const pins = await db
    .selectFrom('jobs')
    .select(jobPin.keyof().options)
    .where(visibleTo(actor))
    .where('lat', 'is not', null)
    .orderBy('sortKey')
    .limit(LIMITS.mapPins)
    .execute();
  return { items: pins as JobPin[], nextCursor: null };
}

function statusEventsIn(history: HistoryEntry[]): StatusEvent[] {
  return history.flatMap(({ jobId, seq, at, byUserId, event }): StatusEvent[] => {
    const entry = { id: `${jobId}:${seq}`, jobId, byUserId, at };
    if (event.type === 'created') return [{ ...entry, fromStatus: null, toStatus: 'Unassigned' }];
    return event.type === 'status' ? [{ ...entry, fromStatus: event.from, toStatus: event.to }] : [];
  });
}

/** The caller has checked that the job is visible. The result is also the `JobFacts` that the rules take. */
export async function loadJobDetail(db: Db, row: JobRow, lastEntry = Infinity): Promise<JobDetail> {
  const { teamId, sortKey, searchText, historySeq, historyHead, ...job } = row;
  const history = (await readHistory(db, job.id)).slice(0, lastEntry);
  const people = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'email', 'active'])
    .where('id', 'in', [...new Set([...history.map(({ byUserId }) => byUserId), ...holdersOf(history)])])
    .execute();
  const assignee = people.find(({ id }) => id === job.assigneeId);
  return {
    ...job,
    assigneeName: assignee ? nameOf(assignee) : null,
    assigneeActive: assignee?.active === 1,
    names: Object.fromEntries(people.map((person) => [person.id, nameOf(person)])),
    history,
    statusEvents: statusEventsIn(history),
    ...(await listCaptures(db, job.id)),
    affidavits: await listAffidavits(db, job.id),
  };
}

/** No lock is held, so the history is cut to match the row: a later entry would tell of a change that the row lacks. */
export async function readJob(db: Db, actor: Member, id: string): Promise<JobDetail> {
  const row = await visibleJob(db, actor, id);
  return loadJobDetail(db, row, row.historySeq);
}

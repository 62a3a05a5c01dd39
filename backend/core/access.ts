/** Who can see what. Every query, file and socket event about a job goes through here. */
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { IncomingMessage } from 'node:http';
import type { Config } from './config';
import type { Actor, Member } from './context';
import { AppError } from './errors';
import { prepared } from './prepared';
import type { Database, Db, JobRow } from './schema';

export type Access = 'public' | 'signedIn' | 'member' | 'dispatcher';

type Viewer = Pick<Member, 'id' | 'orgId' | 'role'>;
type Placement = Pick<JobRow, 'orgId' | 'teamId' | 'assigneeId'>;

export function requireAccess(actor: Actor, access: Exclude<Access, 'public'>): void {
  if (access === 'signedIn') return;
  if (!actor.orgId || !actor.role) throw new AppError('noOrganization');
  if (access !== 'member' && actor.role !== 'dispatcher') throw new AppError('forbidden');
}

/** The one column of a job, and its value, that lets this user see it. */
function sightOf({ id, orgId, role }: Viewer): [keyof Placement, string] {
  if (role === 'dispatcher') return ['orgId', orgId];
  return [role === 'server' ? 'teamId' : 'assigneeId', id];
}

export function canSeeJob(viewer: Viewer, job: Placement): boolean {
  const [column, value] = sightOf(viewer);
  return job[column] === value;
}

/** For `.where(visibleTo(actor))` on any query that includes `jobs`. */
export function visibleTo(viewer: Viewer): (eb: ExpressionBuilder<Database, 'jobs'>) => Expression<SqlBool> {
  const [column, value] = sightOf(viewer);
  return (eb) => eb(`jobs.${column}`, '=', value);
}

/** Missing and invisible get the same answer. */
export const noSuchJob = (): AppError => new AppError('notFound', 'There is no such job, or it is no longer yours.');

export function requireVisible<Job extends Placement>(viewer: Viewer, job: Job | undefined): Job {
  if (!job || !canSeeJob(viewer, job)) throw noSuchJob();
  return job;
}

const jobById = prepared<{ id: string }>()((db, { id }) => db.selectFrom('jobs').selectAll().where('id', '=', id));

export async function visibleJob(db: Db, viewer: Viewer, id: string): Promise<JobRow> {
  return requireVisible(viewer, (await jobById(db, { id }))[0]);
}

const activeDispatchers = prepared<{ orgId: string }>()((db, { orgId }) =>
  db
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .where('role', '=', 'dispatcher')
    .where('active', '=', 1),
);

export async function dispatchersOf(db: Db, orgId: string): Promise<string[]> {
  return (await activeDispatchers(db, { orgId })).map(({ id }) => id);
}

/** The assignee, and a sub-server's parent. */
export function crewOf({ teamId, assigneeId }: Pick<Placement, 'teamId' | 'assigneeId'>): string[] {
  return [...new Set([assigneeId, teamId])].filter((id) => id !== null);
}

export async function viewersOf(db: Db, job: Placement): Promise<string[]> {
  return [...new Set([...(await dispatchersOf(db, job.orgId)), ...crewOf(job)])];
}

/** True when a browser sent the request from another site. No `Origin` at all is a phone or a script. */
export function isForeignOrigin(config: Config, { headers: { origin, host } }: IncomingMessage): boolean {
  if (origin === undefined || origin === config.publicUrl || config.extraOrigins.includes(origin)) return false;
  return !(URL.canParse(origin) && new URL(origin).host === host);
}

import { logSecurityEvent, whoDeactivated } from '../auth/securityLog';
import { endSessionsOf } from '../auth/sessions';
import { releaseSubServers, setStanding, type Standing } from './standing';
import { findMember, lockTeamAs, requireParent, tellTeam, toUser } from './team';
import { visibleTo } from '@/backend/core/access';
import type { Member as Caller, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import { toPage } from '@/backend/core/paging';
import { bit, type Db, type UserRow } from '@/backend/core/schema';
import type { Page } from '@/domain/fields';
import { OPEN } from '@/domain/jobRules';
import type { User } from '@/domain/people';
import { canManage, type Member, type MemberEdit } from '@/domain/team';
import { ROLE_LABELS } from '@/domain/vocabulary';

/** Of those that the actor can see, by assignee. */
async function countOpenJobs(db: Db, actor: Caller): Promise<Map<string | null, number>> {
  const rows = await db
    .selectFrom('jobs')
    .select((eb) => ['assigneeId', eb.fn.countAll<number>().as('count')])
    .where(visibleTo(actor))
    .where('status', 'in', OPEN)
    .groupBy('assigneeId')
    .execute();
  return new Map(rows.map(({ assigneeId, count }) => [assigneeId, count]));
}

/** Everyone sees the active members. Deactivated ones show only to those who could reactivate them. */
export async function listMembers(
  db: Db,
  actor: Caller,
  { limit, cursor = '' }: { limit: number; cursor?: string },
): Promise<Page<Member>> {
  const limited = actor.role !== 'dispatcher';
  const rows = await db
    .selectFrom('users')
    .selectAll()
    .where('orgId', '=', actor.orgId)
    .where('deletedAt', 'is', null)
    .$if(limited, (users) => users.where((eb) => eb('active', '=', 1).or('parentServerId', '=', actor.id)))
    .where('id', '>', cursor)
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const openJobs = await countOpenJobs(db, actor);
  return toPage(
    rows,
    limit,
    ({ id }) => id,
    (row) => ({ ...toUser(row), openJobs: openJobs.get(row.id) ?? 0 }),
  );
}

async function standingAfter(db: Db, member: UserRow, edit: MemberEdit): Promise<Standing> {
  const { role = member.role, parentServerId = member.parentServerId, active = member.active === 1 } = edit;
  if (role !== 'subServer') return { role, parentServerId: null, active: bit(active) };
  // Given a role and no word about a parent, they answer to the dispatchers, like one whose server has left.
  if (edit.parentServerId !== undefined && (role !== member.role || parentServerId !== member.parentServerId)) {
    await requireParent(db, member.orgId!, parentServerId === member.id ? null : parentServerId);
  }
  return { role, parentServerId, active: bit(active) };
}

export async function editMember(tx: Tx, actor: Caller, id: string, edit: MemberEdit): Promise<User> {
  await lockTeamAs(tx, actor);
  const member = await findMember(tx.db, actor.orgId, id);
  if (!member) throw new AppError('notFound', 'There is no such person in this organization.');
  if (!canManage(actor, member)) throw new AppError('forbidden');
  if (actor.role !== 'dispatcher' && (edit.role !== undefined || edit.parentServerId !== undefined)) {
    throw new AppError('forbidden', 'Roles are set by a dispatcher.');
  }
  if (actor.role !== 'dispatcher' && edit.active && !member.active && (await whoDeactivated(tx.db, id)) !== actor.id) {
    throw new AppError('forbidden', 'You did not deactivate them, so only a dispatcher can reactivate them.');
  }

  const standing = await standingAfter(tx.db, member, edit);
  await setStanding(tx, member, standing, actor.id);
  const who = { userId: id, byUserId: actor.id };
  if (standing.role !== member.role) {
    await releaseSubServers(tx, member, actor.id);
    const detail = `${ROLE_LABELS[member.role!]} to ${ROLE_LABELS[standing.role!]}`;
    await logSecurityEvent(tx, { type: 'roleChanged', ...who, detail });
  }
  if (standing.active !== member.active) {
    if (!standing.active) await endSessionsOf(tx, id, actor.id);
    await logSecurityEvent(tx, { type: standing.active ? 'reactivated' : 'deactivated', ...who });
  }
  await tellTeam(tx, actor.orgId);
  return toUser({ ...member, ...standing });
}

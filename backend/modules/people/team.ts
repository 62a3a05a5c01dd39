/** What every change to an organization's people starts and ends with. */
import type { Member, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import type { Db, UserRow } from '@/backend/core/schema';
import type { User } from '@/domain/people';
import { canBeParent, CHOOSE_PARENT } from '@/domain/team';
import { nameOf } from '@/domain/vocabulary';

export function toUser(row: UserRow): User {
  const { id, orgId, role, parentServerId } = row;
  return {
    id,
    orgId,
    email: row.email ?? '',
    displayName: nameOf(row),
    role,
    parentServerId,
    active: row.active === 1,
  };
}

export function readUser(db: Db, id: string): Promise<UserRow> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function findMember(db: Db, orgId: string, id: string): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

/** Holds the row, so that a deletion or deactivation cannot miss what this transaction gives the user. */
export function lockUser(
  { db }: Tx,
  by: { id: string; orgId?: string } | { email: string },
): Promise<UserRow | undefined> {
  return db
    .updateTable('users')
    .set((eb) => ({ active: eb.ref('active') }))
    .where((eb) => eb.and(by))
    .returningAll()
    .executeTakeFirst();
}

/** Changes to one team take turns, so that two dispatchers cannot each remove the other. */
export async function lockTeam(tx: Tx, orgId: string): Promise<void> {
  await tx.db
    .updateTable('organizations')
    .set((eb) => ({ name: eb.ref('name') }))
    .where('id', '=', orgId)
    .execute();
}

/** Also refuses a caller whose standing changed while they waited for their turn. */
export async function lockTeamAs(tx: Tx, actor: Member): Promise<UserRow> {
  await lockTeam(tx, actor.orgId);
  const caller = await readUser(tx.db, actor.id);
  if (!caller.active) throw new AppError('deactivated');
  if (caller.role !== actor.role) throw new AppError('forbidden');
  return caller;
}

export async function requireParent(db: Db, orgId: string, id: string | null | undefined): Promise<string> {
  const parent = id ? await findMember(db, orgId, id) : undefined;
  if (parent && canBeParent(toUser(parent))) return parent.id;
  throw new AppError('invalid', CHOOSE_PARENT, { fields: { parentServerId: CHOOSE_PARENT } });
}

export function activeMembers(db: Db, orgId: string): Promise<Pick<UserRow, 'id' | 'role'>[]> {
  return db.selectFrom('users').select(['id', 'role']).where('orgId', '=', orgId).where('active', '=', 1).execute();
}

export async function tellTeam(tx: Tx, orgId: string): Promise<void> {
  const userIds = (await activeMembers(tx.db, orgId)).map(({ id }) => id);
  tx.send(userIds, 'team.updated', {});
}

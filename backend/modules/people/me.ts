import { openInvites } from './openInvites';
import { readUser, tellTeam, toUser } from './team';
import type { Actor, Context, Tx } from '@/backend/core/context';
import { bit, type Db } from '@/backend/core/schema';
import type { Me, Organization } from '@/domain/people';
import type { ProfileEdit } from '@/domain/team';

type Setting = Pick<Context, 'config' | 'now'>;

export function readOrganization(db: Db, id: string): Promise<Organization> {
  return db.selectFrom('organizations').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export async function isFoundingOpen(db: Db, { config }: Setting): Promise<boolean> {
  if (config.openSignup) return true;
  const members = db.selectFrom('users').select('id').where('orgId', 'is not', null).where('active', '=', 1);
  return !(await members.limit(1).executeTakeFirst());
}

export async function loadMe(db: Db, ctx: Setting, userId: string): Promise<Me> {
  const row = await readUser(db, userId);
  const { orgId, authSubject, legalName, address, licence, theme } = row;
  const offered = openInvites(db, ctx.now().toISOString()).where('email', '=', row.email).orderBy('expiresAt', 'desc');
  return {
    ...toUser(row),
    authSubject,
    legalName,
    address,
    licence,
    theme,
    pushEnabled: row.pushEnabled === 1,
    mutedNotifications: JSON.parse(row.mutedNotifications) as Me['mutedNotifications'],
    organization: orgId ? await readOrganization(db, orgId) : null,
    invites: orgId ? [] : await offered.execute(),
    canFound: !orgId && (await isFoundingOpen(db, ctx)),
  };
}

export async function editProfile(tx: Tx, actor: Actor, edit: ProfileEdit): Promise<Me> {
  const { pushEnabled, mutedNotifications } = edit;
  const changes = {
    ...edit,
    pushEnabled: pushEnabled === undefined ? undefined : bit(pushEnabled),
    mutedNotifications: mutedNotifications && JSON.stringify([...new Set(mutedNotifications)]),
  };
  if (Object.values(changes).some((value) => value !== undefined)) {
    // A save that races the account's deletion must not put the name back.
    await tx.db.updateTable('users').set(changes).where('id', '=', actor.id).where('deletedAt', 'is', null).execute();
    if (actor.orgId && edit.displayName) await tellTeam(tx, actor.orgId);
    else tx.send([actor.id], 'team.updated', {});
  }
  return loadMe(tx.db, tx.ctx, actor.id);
}

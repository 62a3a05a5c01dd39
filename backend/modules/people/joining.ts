/** The two ways into an organization: founding it, or accepting its invite. */
import { randomUUID } from 'node:crypto';
import { isFoundingOpen, loadMe } from './me';
import { closingInvites } from './openInvites';
import { lockTeam, readUser, tellTeam } from './team';
import type { Actor, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import { writeFact } from '@/backend/core/migrate';
import type { Invite, Me, Organization } from '@/domain/people';
import type { OrganizationInput } from '@/domain/team';

type Place = Pick<Invite, 'orgId' | 'role' | 'parentServerId'> & { displayName?: string };

const alreadyMember = (): AppError => new AppError('ruleViolated', 'You already belong to an organization.');

async function join(tx: Tx, userId: string, place: Place): Promise<void> {
  const joined = await tx.db
    .updateTable('users')
    .set(place)
    .where('id', '=', userId)
    .where('orgId', 'is', null)
    .where('deletedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!joined) throw alreadyMember();
  await tellTeam(tx, place.orgId);
}

export async function foundOrganization(tx: Tx, actor: Actor, input: OrganizationInput): Promise<Organization> {
  if (actor.orgId) throw alreadyMember();
  // Writing one shared row makes founders take turns, so that only one can be the first.
  await writeFact(tx.db, 'lastFoundedAt', tx.now);
  if (!(await isFoundingOpen(tx.db, tx.ctx))) throw new AppError('inviteRequired');
  const { name, timeZone, displayName } = input;
  const organization = { id: randomUUID(), name, timeZone, createdAt: tx.now };
  await tx.db.insertInto('organizations').values(organization).execute();
  await join(tx, actor.id, { orgId: organization.id, role: 'dispatcher', parentServerId: null, displayName });
  return organization;
}

export async function acceptInvite(tx: Tx, actor: Actor, id: string, displayName?: string): Promise<Me> {
  const { email } = await readUser(tx.db, actor.id);
  const addressed = tx.db.selectFrom('invites').selectAll().where('id', '=', id).where('email', '=', email);
  const found = await addressed.executeTakeFirst();
  if (found) await lockTeam(tx, found.orgId);
  // Read again, since it may have been revoked while this waited for the lock.
  const invite = await addressed.executeTakeFirst();
  if (!invite) throw new AppError('notFound', 'There is no such invite for your e-mail address.');

  if (invite.acceptedBy !== actor.id) {
    const { orgId, role, parentServerId } = invite;
    if (invite.closedAt) throw new AppError('notFound', 'That invite was withdrawn. Ask for a new one.');
    if (invite.expiresAt <= tx.now) throw new AppError('notFound', 'That invite has expired. Ask for a new one.');
    await join(tx, actor.id, { orgId, role, parentServerId, displayName });
    await closingInvites(tx, orgId).set({ acceptedBy: actor.id }).where('id', '=', id).execute();
  }
  return loadMe(tx.db, tx.ctx, actor.id);
}

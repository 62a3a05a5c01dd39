import { rehomeJobs, releaseJobs } from '../jobs/staffing';
import { closingInvites } from './openInvites';
import { activeMembers } from './team';
import type { Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import type { UserRow } from '@/backend/core/schema';

export type Standing = Pick<UserRow, 'role' | 'parentServerId' | 'active'>;

/** Sets a member's role, parent or activity, and brings their jobs and invites in step. The team is locked. */
export async function setStanding(tx: Tx, before: UserRow, change: Partial<Standing>, byUserId: string): Promise<void> {
  const after = { ...before, ...change };
  const orgId = before.orgId!;
  await tx.db.updateTable('users').set(change).where('id', '=', before.id).execute();

  const remaining = await activeMembers(tx.db, orgId);
  if (remaining.length > 0 && !remaining.some(({ role }) => role === 'dispatcher'))
    throw new AppError('lastDispatcher');

  if (!after.active) await releaseJobs(tx, before, byUserId);
  await rehomeJobs(tx, before, after);
  if (!after.active || after.role !== before.role) {
    // An invite rests on the authority of whoever sent it, and a sub-server's on their server as well.
    await closingInvites(tx, orgId)
      .where((eb) => eb('invitedBy', '=', before.id).or('parentServerId', '=', before.id))
      .execute();
  }
}

/** Sub-servers whose server is gone for good keep their jobs, and answer to the dispatchers until given another. */
export async function releaseSubServers(tx: Tx, server: UserRow, byUserId: string): Promise<void> {
  const subServers = await tx.db
    .selectFrom('users')
    .selectAll()
    .where('orgId', '=', server.orgId)
    .where('parentServerId', '=', server.id)
    .execute();
  for (const subServer of subServers) await setStanding(tx, subServer, { parentServerId: null }, byUserId);
}

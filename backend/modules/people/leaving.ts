import { releaseSubServers, setStanding } from './standing';
import { lockTeam, readUser, tellTeam } from './team';
import type { Tx } from '@/backend/core/context';

/** Takes a user out for good, with or without an organization. Call it before their e-mail address is erased. */
export async function leaveTeam(tx: Tx, userId: string, byUserId: string): Promise<void> {
  const { orgId, email } = await readUser(tx.db, userId);
  if (orgId) {
    await lockTeam(tx, orgId);
    const member = await readUser(tx.db, userId);
    await setStanding(tx, member, { active: 0 }, byUserId);
    await releaseSubServers(tx, member, byUserId);
    await tellTeam(tx, orgId);
  } else {
    await tx.db.updateTable('users').set({ active: 0 }).where('id', '=', userId).execute();
  }
  await tx.db.deleteFrom('invites').where('email', '=', email).execute();
}

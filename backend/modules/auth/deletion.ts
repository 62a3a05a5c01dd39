import { randomUUID } from 'node:crypto';
import { requireFreshProof } from './authenticate';
import { logSecurityEvent } from './securityLog';
import type { Tx } from '@/backend/core/context';
import { route, type Route } from '@/backend/core/route';
import { leaveTeam } from '@/backend/modules/people/leaving';

/** Removes all that names the person. Their records and public keys stay, under the opaque id. */
async function deleteAccount(tx: Tx, userId: string): Promise<void> {
  const { db, now } = tx;
  await leaveTeam(tx, userId, userId);
  const nameless = { email: null, displayName: null, legalName: null, address: null, licence: null };
  await db
    .updateTable('users')
    .set({ ...nameless, authSubject: randomUUID(), deletedAt: now })
    .where('id', '=', userId)
    .execute();
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await db.deleteFrom('passkeys').where('userId', '=', userId).execute();
  await db
    .updateTable('deviceKeys')
    .set((eb) => ({ name: null, retiredAt: eb.fn.coalesce('retiredAt', eb.val(now)) }))
    .where('userId', '=', userId)
    .execute();
  await db
    .updateTable('securityEvents')
    .set({ deviceName: null, clientAddress: null })
    .where('userId', '=', userId)
    .execute();
  await logSecurityEvent(tx, { type: 'accountDeleted', userId });
  tx.afterCommit(() => tx.ctx.bus.publish({ kind: 'disconnect', userId }));
}

export const deletionRoute: Route = route({
  method: 'delete',
  path: '/me',
  summary: 'Delete one’s own account; needs a code or passkey given in the last 10 minutes',
  access: 'signedIn',
  async handle({ ctx, actor }) {
    requireFreshProof(ctx, actor);
    await ctx.write((tx) => deleteAccount(tx, actor.id));
  },
});

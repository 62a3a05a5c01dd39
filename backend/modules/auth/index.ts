import { associationRoutes } from './associations';
import { ago } from './authenticate';
import { controlRoutes } from './control';
import { deletionRoute } from './deletion';
import { dropOldTallies } from './limits';
import { passkeyRoutes } from './passkeys';
import { endSessions } from './sessions';
import { signInRoutes } from './signIn';
import type { Tx } from '@/backend/core/context';
import type { Module } from '@/backend/core/route';
import { AUTH } from '@/domain/auth';

const HOUR_MS = 3_600_000;

/** Each of these is refused when it is used, too. This closes an idle session's socket and keeps the tables small. */
export async function sweepExpired(tx: Tx): Promise<void> {
  const { db, ctx } = tx;
  const idle = { type: 'signedOut', detail: 'Not used for 30 days' } as const;
  await endSessions(tx, (eb) => eb('lastUsedAt', '<=', ago(ctx, AUTH.idleMs)), idle);
  await db.deleteFrom('signInCodes').where('askedAt', '<', ago(ctx, HOUR_MS)).execute();
  await db.deleteFrom('spentChallenges').where('spentAt', '<', ago(ctx, HOUR_MS)).execute();
  await dropOldTallies(tx);
}

export const auth: Module = {
  name: 'Auth',
  routes: [...signInRoutes, ...controlRoutes, ...passkeyRoutes, ...associationRoutes, deletionRoute],
  tasks: [{ name: 'Sweep expired sessions and codes', everyMs: HOUR_MS, run: (ctx) => ctx.write(sweepExpired) }],
};

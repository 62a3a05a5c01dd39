import { sessionOfAccessToken } from './tokens';
import type { Actor, Authenticator, Context } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import { prepared } from '@/backend/core/prepared';
import type { Db } from '@/backend/core/schema';
import { AUTH } from '@/domain/auth';

const standingOf = prepared<{ sessionId: string }>()((db, { sessionId }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'orgId', 'role', 'parentServerId', 'active'])
    .select(['sessions.id as sessionId', 'provedAt', 'endedAt', 'lastUsedAt'])
    .where('sessions.id', '=', sessionId),
);

/** The time, in ISO 8601, that long before now. */
export const ago = (ctx: Context, ms: number): string => new Date(ctx.now().getTime() - ms).toISOString();

export async function liveActor(db: Db, ctx: Context, sessionId: string): Promise<Actor> {
  const [row] = await standingOf(db, { sessionId });
  if (!row) throw new AppError('sessionEnded');
  const { active, endedAt, lastUsedAt, ...actor } = row;
  if (!active) throw new AppError('deactivated');
  if (endedAt || lastUsedAt <= ago(ctx, AUTH.idleMs)) throw new AppError('sessionEnded');
  return actor;
}

export const authenticator: Authenticator = {
  byToken: async (ctx, token) => liveActor(ctx.db, ctx, sessionOfAccessToken(ctx, token)),
  bySession: (ctx, sessionId) => liveActor(ctx.db, ctx, sessionId),
};

export function requireFreshProof(ctx: Context, actor: Actor): void {
  if (actor.provedAt <= ago(ctx, AUTH.freshProofMs)) throw new AppError('freshProofRequired');
}

import type { CompiledQuery } from 'kysely';
import { sessionOfAccessToken } from './tokens';
import type { Actor, Authenticator, Context } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import type { Bit, Db } from '@/backend/core/schema';
import { AUTH } from '@/domain/auth';

type Standing = Actor & { active: Bit; endedAt: string | null; lastUsedAt: string };

/** Every request runs this query, and building it costs more than running it. */
const queries = new WeakMap<Context, CompiledQuery<Standing>>();

function standingQuery(ctx: Context): CompiledQuery<Standing> {
  if (!queries.has(ctx)) {
    const query = ctx.db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'orgId', 'role', 'parentServerId', 'active'])
      .select(['sessions.id as sessionId', 'provedAt', 'endedAt', 'lastUsedAt'])
      .where('sessions.id', '=', '');
    queries.set(ctx, query.compile());
  }
  return queries.get(ctx)!;
}

/** The time, in ISO 8601, that long before now. */
export const ago = (ctx: Context, ms: number): string => new Date(ctx.now().getTime() - ms).toISOString();

export async function liveActor(db: Db, ctx: Context, sessionId: string): Promise<Actor> {
  const [row] = (await db.executeQuery<Standing>({ ...standingQuery(ctx), parameters: [sessionId] })).rows;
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

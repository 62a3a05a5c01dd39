import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { randomUUID } from 'node:crypto';
import { ago, liveActor } from './authenticate';
import { newDeviceMail } from './mails';
import { logSecurityEvent, type NewSecurityEvent } from './securityLog';
import { ACCESS_TOKEN_SECONDS, firstRefreshToken, issueAccessToken, nextRefreshToken } from './tokens';
import type { Actor, Context, Tx } from '@/backend/core/context';
import { sha256 } from '@/backend/core/crypto';
import { AppError } from '@/backend/core/errors';
import type { Database } from '@/backend/core/schema';
import { loadMe } from '@/backend/modules/people/me';
import { AUTH, type DeviceSession, type Grant, type SignInMethod } from '@/domain/auth';

export type FullGrant = Required<Grant>;

export interface Caller {
  deviceName?: string | null;
  clientAddress?: string;
}

async function grant({ db, ctx }: Tx, userId: string, sessionId: string, refreshToken: string): Promise<FullGrant> {
  return {
    accessToken: issueAccessToken(ctx, sessionId),
    refreshToken,
    expiresIn: ACCESS_TOKEN_SECONDS,
    sessionId,
    user: await loadMe(db, ctx, userId),
  };
}

export async function openSession(tx: Tx, userId: string, method: SignInMethod, caller: Caller): Promise<FullGrant> {
  const { db, ctx, now } = tx;
  const id = randomUUID();
  const deviceName = caller.deviceName || 'Unnamed device';
  const refreshToken = firstRefreshToken(ctx, id);
  const earlier = await db.selectFrom('sessions').select('id').where('userId', '=', userId).limit(1).executeTakeFirst();
  const times = { createdAt: now, lastUsedAt: now, provedAt: now };
  await db
    .insertInto('sessions')
    .values({ id, userId, deviceName, method, refreshHash: sha256(refreshToken), ...times })
    .execute();
  await logSecurityEvent(tx, { type: 'signedIn', userId, ...caller, deviceName, detail: `With a ${method}` });
  const granted = await grant(tx, userId, id, refreshToken);
  if (earlier) tx.afterCommit(() => ctx.mail.send(newDeviceMail(granted.user, deviceName, now)));
  return granted;
}

/** Ends the live sessions that match, logs each and closes their sockets. Gives how many there were. */
export async function endSessions(
  tx: Tx,
  which: ExpressionOrFactory<Database, 'sessions', SqlBool>,
  event: Omit<NewSecurityEvent, 'userId'>,
): Promise<number> {
  const ended = await tx.db
    .updateTable('sessions')
    .set({ endedAt: tx.now, refreshHash: null })
    .where(which)
    .where('endedAt', 'is', null)
    .returning(['id', 'userId', 'deviceName'])
    .execute();
  for (const { id, userId, deviceName } of ended) {
    await logSecurityEvent(tx, { ...event, userId, deviceName });
    tx.afterCommit(() => tx.ctx.bus.publish({ kind: 'disconnect', userId, sessionIds: [id] }));
  }
  return ended.length;
}

export async function endSessionsOf(tx: Tx, userId: string, byUserId: string): Promise<void> {
  await endSessions(tx, (eb) => eb('userId', '=', userId), { type: 'sessionRevoked', byUserId });
}

export interface Renewal {
  sessionId: string;
  refreshToken: string;
  requestId?: string | null;
  clientAddress?: string;
}

export async function renewSession(ctx: Context, renewal: Renewal): Promise<FullGrant> {
  const { sessionId, refreshToken, requestId, clientAddress } = renewal;
  const successor = nextRefreshToken(ctx, sessionId, refreshToken, requestId);
  const granted = await ctx.write(async (tx) => {
    const actor = await liveActor(tx.db, ctx, sessionId);
    // A retry finds its own successor already in place. Any other spent token matches neither hash.
    const renewed = await tx.db
      .updateTable('sessions')
      .set({ refreshHash: sha256(successor), lastUsedAt: tx.now })
      .where('id', '=', sessionId)
      .where('refreshHash', 'in', [sha256(refreshToken), sha256(successor)])
      .returning('id')
      .executeTakeFirst();
    if (renewed) return grant(tx, actor.id, sessionId, successor);
    await endSessions(tx, (eb) => eb('id', '=', sessionId), { type: 'tokenReused', clientAddress });
    return null;
  });
  if (!granted) throw new AppError('sessionEnded');
  return granted;
}

/** The caller's own session first, then the most recently used. */
export async function listSessions(ctx: Context, actor: Actor): Promise<DeviceSession[]> {
  const rows = await ctx.db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'method', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', actor.id)
    .where('endedAt', 'is', null)
    .where('lastUsedAt', '>', ago(ctx, AUTH.idleMs))
    .orderBy('lastUsedAt', 'desc')
    .execute();
  return rows
    .map((row) => ({ ...row, current: row.id === actor.sessionId }))
    .sort((one, other) => Number(other.current) - Number(one.current));
}

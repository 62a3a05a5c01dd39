import jwt from 'jsonwebtoken';
import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Context } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import { AUTH } from '@/domain/auth';

export const ACCESS_TOKEN_SECONDS = AUTH.accessTokenMs / 1000;

const secondsNow = (ctx: Context): number => Math.floor(ctx.now().getTime() / 1000);

export const randomSecret = (): string => randomBytes(32).toString('base64url');

export function keyedHash({ keys }: Context, purpose: string, ...parts: string[]): string {
  return createHmac('sha256', keys.secret(purpose)).update(JSON.stringify(parts)).digest('base64url');
}

/** Joins parts, none of which holds a dot, so that only this server could have joined them. */
export function seal(ctx: Context, purpose: string, parts: string[]): string {
  return [...parts, keyedHash(ctx, purpose, ...parts)].join('.');
}

export function unseal(ctx: Context, purpose: string, sealed: string): string[] | null {
  const parts = sealed.split('.').slice(0, -1);
  const [given, expected] = [Buffer.from(sealed), Buffer.from(seal(ctx, purpose, parts))];
  return given.length === expected.length && timingSafeEqual(given, expected) ? parts : null;
}

export function issueAccessToken(ctx: Context, sessionId: string): string {
  return jwt.sign({ sid: sessionId, iat: secondsNow(ctx) }, ctx.keys.secret('access-token'), {
    expiresIn: ACCESS_TOKEN_SECONDS,
    jwtid: randomBytes(9).toString('base64url'),
  });
}

export function sessionOfAccessToken(ctx: Context, token: string): string {
  try {
    const options = { algorithms: ['HS256' as const], clockTimestamp: secondsNow(ctx) };
    return (jwt.verify(token, ctx.keys.secret('access-token'), options) as { sid: string }).sid;
  } catch {
    throw new AppError('unauthenticated');
  }
}

/** Sealed with its session's id, so that a spent token is recognised at any age without a row for each one. */
export function firstRefreshToken(ctx: Context, sessionId: string): string {
  return seal(ctx, 'refresh-token', [sessionId, randomSecret()]);
}

/** The same token and request always have the same successor. With no request id, nothing can ask for it again. */
export function nextRefreshToken(ctx: Context, sessionId: string, spent: string, requestId?: string | null): string {
  const secret = requestId ? keyedHash(ctx, 'refresh-successor', spent, requestId) : randomSecret();
  return seal(ctx, 'refresh-token', [sessionId, secret]);
}

/** Of a token that this server issued, whether spent or not. */
export function sessionOfRefreshToken(ctx: Context, token: string): string | undefined {
  return unseal(ctx, 'refresh-token', token)?.[0];
}

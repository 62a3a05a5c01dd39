/** Rolling limits on sign-in, kept in the database so that they hold across restarts and instances. */
import type { Request, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { promisify } from 'node:util';
import { keyedHash } from './tokens';
import type { Context, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import { countOf } from '@/domain/text';

const TOO_MANY_CODES = 'Too many codes have been asked for.';
const TOO_MANY_GUESSES = 'Too many wrong codes.';
const DAY_MINUTES = 24 * 60;

/** Each window is `[minutes, most]`. */
const LIMITS = {
  codesForAddress: { windows: [[10, 10]], message: TOO_MANY_CODES },
  /** A code that signs someone in is taken off again, so an office of any size can share one address. */
  codesFromClient: { windows: [[10, 300]], message: TOO_MANY_CODES },
  guessesForAddress: {
    windows: [
      [DAY_MINUTES, 40],
      [60, 15],
    ],
    message: TOO_MANY_GUESSES,
  },
  guessesFromClient: { windows: [[10, 300]], message: TOO_MANY_GUESSES },
} as const;

type Kind = keyof typeof LIMITS;

const minuteOf = (moment: string): number => Math.floor(Date.parse(moment) / 60_000);

/** Tallies hold keyed hashes, so they name nobody. One IPv6 subscriber's whole range counts as one client. */
export const clientHashOf = (ctx: Context, ip = ''): string => keyedHash(ctx, 'client', ipKeyGenerator(ip));
export const addressHashOf = (ctx: Context, email: string): string => keyedHash(ctx, 'address', email);

/** Counts one more, or throws 429 and so rolls the count back. The row's lock puts rivals in line. */
export async function tally({ db, now }: Tx, kind: Kind, subject: string): Promise<void> {
  const minute = minuteOf(now);
  await db
    .insertInto('signInTallies')
    .values({ kind, subject, minute, count: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['kind', 'subject', 'minute'])
        .doUpdateSet((eb) => ({ count: eb('signInTallies.count', '+', 1) })),
    )
    .execute();
  const newestFirst = await db
    .selectFrom('signInTallies')
    .select(['minute', 'count'])
    .where((eb) => eb.and({ kind, subject }))
    .orderBy('minute', 'desc')
    .execute();

  for (const [minutes, most] of LIMITS[kind].windows) {
    let total = 0;
    const excess = newestFirst.find((row) => row.minute >= minute - minutes && (total += row.count) > most);
    if (!excess) continue;
    const wait = excess.minute + minutes + 1 - minute;
    const when = wait > 90 ? countOf(Math.ceil(wait / 60), 'hour') : countOf(wait, 'minute');
    throw new AppError('rateLimited', `${LIMITS[kind].message} Try again in ${when}, or use a passkey.`, {
      retryAfterSeconds: wait * 60,
    });
  }
}

export async function untally({ db }: Tx, kind: Kind, subject: string, talliedAt: string): Promise<void> {
  await db
    .updateTable('signInTallies')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where((eb) => eb.and({ kind, subject, minute: minuteOf(talliedAt) }))
    .execute();
}

export async function dropOldTallies({ db, now }: Tx): Promise<void> {
  await db
    .deleteFrom('signInTallies')
    .where('minute', '<', minuteOf(now) - DAY_MINUTES)
    .execute();
}

/** Turns a flood of calls that need no token away before it reaches the database. Each instance counts for itself. */
export const refuseFlood: (req: Request, res: Response) => Promise<void> = promisify(
  rateLimit({
    windowMs: 60_000,
    limit: 12_000,
    legacyHeaders: false,
    // Its checks take a client's own X-Forwarded-For for a fault in our settings, and log it.
    validate: false,
    handler: (_req, _res, next) => next(new AppError('rateLimited', undefined, { retryAfterSeconds: 60 })),
  }),
);

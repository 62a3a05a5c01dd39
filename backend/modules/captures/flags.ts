import type { Db } from '@/backend/core/schema';
import type { ParsedCapture } from '@/domain/capture';
import { distanceM, pointOf } from '@/domain/geo';
import { LIMITS } from '@/domain/limits';
import type { Statement } from '@/domain/signing';
import { FLAGS, type Flag } from '@/domain/vocabulary';

/** 1,440 km/h: above any airliner's ground speed, tail wind included. */
const FASTEST_TRAVEL_M_PER_S = 400;
/** Two fixes of one doorstep can differ by more than they admit. */
const JITTER_M = 1000;

type Sighting = Pick<Statement, 'at' | 'lat' | 'lng' | 'accuracyM'>;

function isImplausibleTravel(a: Sighting, b: Sighting): boolean {
  const leastDistanceM = distanceM(pointOf(a)!, pointOf(b)!) - (a.accuracyM ?? 0) - (b.accuracyM ?? 0) - JITTER_M;
  return leastDistanceM > (Math.abs(Date.parse(a.at) - Date.parse(b.at)) / 1000) * FASTEST_TRAVEL_M_PER_S;
}

/** Compares with the person's captures just before and just after, since a queue can deliver old ones late. */
async function travelledImplausibly(db: Db, userId: string, here: Sighting): Promise<boolean> {
  const located = db
    .selectFrom('captures')
    .select('statement')
    .where('byUserId', '=', userId)
    .where('located', '=', 1)
    .limit(1);
  const { before, after } = await db
    .selectNoFrom([
      located.where('at', '<=', here.at).orderBy('at', 'desc').as('before'),
      located.where('at', '>', here.at).orderBy('at').as('after'),
    ])
    .executeTakeFirstOrThrow();
  return [before, after].some(
    (statement) => statement && isImplausibleTravel(here, JSON.parse(statement) as Statement),
  );
}

interface Observations {
  userId: string;
  receivedAt: string;
  clockOffsetMs: number | null;
  verified: boolean;
  jobChanged: boolean;
}

export async function flagsFor(db: Db, input: ParsedCapture, seen: Observations): Promise<Flag[]> {
  const located = input.lat != null;
  // An old capture time is only a late upload. One in the future is a wrong clock.
  const aheadMs = Date.parse(input.at) - Date.parse(seen.receivedAt);
  const raised: Record<Flag, unknown> = {
    noLocation: !located,
    lowAccuracy: located && (input.accuracyM ?? 0) > LIMITS.goodAccuracyM,
    approximate: input.approximate,
    mocked: input.mocked,
    clockSkew: Math.max(Math.abs(seen.clockOffsetMs ?? 0), aheadMs) > LIMITS.clockSkewMs,
    implausibleTravel: located && (await travelledImplausibly(db, seen.userId, input)),
    jobChanged: seen.jobChanged,
    unsigned: !input.signature,
    unverified: input.signature && !seen.verified,
  };
  return FLAGS.filter((flag) => raised[flag]);
}

import { sql } from 'kysely';
import { prepared } from '@/backend/core/prepared';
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

/** The person's captures just before and just after a moment, since a queue can deliver old ones late. */
const neighboursOf = prepared<{ userId: string; at: string }>()((db, { userId, at }) => {
  const located = db
    .selectFrom('captures')
    .select('statement')
    .where('byUserId', '=', userId)
    .where('located', '=', 1)
    // SQLite plans a query afresh at each run if its limit is bound.
    .limit(sql.lit(1));
  return db.selectNoFrom([
    located.where('at', '<=', at).orderBy('at', 'desc').as('before'),
    located.where('at', '>', at).orderBy('at').as('after'),
  ]);
});

async function travelledImplausibly(db: Db, userId: string, here: Sighting): Promise<boolean> {
  const [neighbours] = await neighboursOf(db, { userId, at: here.at });
  return Object.values(neighbours!).some(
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

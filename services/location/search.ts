/** One bounded search for the device's position: the only code that turns the sensor on. */
import { LIMITS } from '@/domain/limits';
import type { NoLocationCause } from '@/domain/vocabulary';
import type { Permission, Reading, Sensor } from './sensor.types';

export const DEADLINE_MS = 15_000;
/** A reading this exact tells one house from the next, so the search ends. */
const EXACT_M = 20;
const MOST_READINGS = 8;
const IN_STEP_MS = 2000;
/** An older reading, which only a browser is allowed, stands just until there is a newer one. */
const LIVE_MS = 15_000;

export interface Fix extends Reading {
  approximate: boolean;
  /** By the device's clock, which `at` need not follow. */
  heldSince: number;
}

export type SearchState =
  /** The system has not been asked yet, and will not be until the user has read why. */
  | { phase: 'asking' }
  | { phase: 'locating' }
  | { phase: 'fixed'; fix: Fix; improving: boolean }
  | { phase: 'failed'; cause: NoLocationCause };

export interface SearchOptions {
  /** Whether the system's prompt may be shown. */
  prompt: boolean;
  onState(state: SearchState): void;
  onPermission(permission: Permission): void;
  /** The system's prompt was answered after this search had ended. */
  onLateAnswer(): void;
}

export interface Search {
  /** True while the system's prompt is up, which Android reports as the app leaving the foreground. */
  prompting: boolean;
  /** Turns the sensor off. Nothing is reported afterwards. */
  stop(): void;
}

export const isPoor = ({ accuracyM }: Pick<Reading, 'accuracyM'>): boolean => (accuracyM ?? 0) > LIMITS.goodAccuracyM;

const radiusOf = ({ accuracyM }: Reading): number => accuracyM ?? Infinity;

/** iOS marks a reading that it could not make with a negative accuracy. */
function isPossible({ lat, lng, accuracyM, at }: Reading): boolean {
  const accuracy = accuracyM ?? 0;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && accuracy >= 0 && accuracy < Infinity && Number.isFinite(at);
}

/**
 * Systems hand out their cached position first. Where readings carry the satellites' time and the device's clock is
 * wrong, all of them look old; there, two that advance in step with the clock show that the sensor is live.
 */
function freshnessTest(sensor: Sensor): (reading: Reading) => boolean {
  let last: { at: number; lag: number } | null = null;
  return ({ at }) => {
    const lag = Date.now() - at;
    const inStep = last !== null && at > last.at && Math.abs(lag - last.lag) <= IN_STEP_MS;
    last = { at, lag };
    return Math.abs(lag) <= sensor.maxAgeMs || (sensor.hasOwnClock && inStep);
  };
}

export function startSearch(sensor: Sensor, { prompt, onState, onPermission, onLateAnswer }: SearchOptions): Search {
  const isFresh = freshnessTest(sensor);
  const isDated = ({ at, heldSince }: Fix): boolean => !sensor.hasOwnClock && heldSince - at > LIVE_MS;
  let best: Fix | null = null;
  let readings = 0;
  let over = false;
  let stopWatching: (() => void) | undefined;
  let deadline = setTimeout(() => fail('timedOut'), DEADLINE_MS);

  const search: Search = {
    prompting: false,
    stop() {
      over = true;
      search.prompting = false;
      clearTimeout(deadline);
      stopWatching?.();
      stopWatching = undefined;
    },
  };

  function end(state: SearchState): void {
    if (over) return;
    search.stop();
    onState(state);
  }

  function fail(cause: NoLocationCause): void {
    if (!over && cause === 'denied' && stopWatching) onPermission('blocked');
    end(best ? { phase: 'fixed', fix: best, improving: false } : { phase: 'failed', cause });
  }

  function take(reading: Reading, approximate: boolean): void {
    if (over || !isPossible(reading) || !isFresh(reading)) return;
    readings += 1;
    const fix = { ...reading, approximate, heldSince: Date.now() };
    if (!best || (isDated(fix) || isDated(best) ? fix.at > best.at : radiusOf(fix) <= radiusOf(best))) best = fix;
    const improving = !approximate && readings < MOST_READINGS && (radiusOf(best) > EXACT_M || isDated(best));
    (improving ? onState : end)({ phase: 'fixed', fix: best, improving });
  }

  async function ask(): Promise<Permission> {
    search.prompting = true;
    const permission = await sensor.request();
    search.prompting = false;
    // The time spent reading the prompt is not the sensor's.
    clearTimeout(deadline);
    if (over) onLateAnswer();
    else deadline = setTimeout(() => fail('timedOut'), DEADLINE_MS);
    return permission;
  }

  async function run(): Promise<void> {
    // With location off, iOS also reports the permission as refused, which would name the wrong cause.
    const [servicesOn, held] = await Promise.all([sensor.servicesOn(), sensor.permission()]);
    if (over) return;
    if (!servicesOn) return fail('servicesOff');
    const permission = prompt && held !== 'granted' && held !== 'blocked' ? await ask() : held;
    if (over) return;
    onPermission(permission);
    if (permission === 'undetermined') return end({ phase: 'asking' });
    if (permission === 'denied' || permission === 'blocked') return fail('denied');
    stopWatching = sensor.watch((reading) => take(reading, permission === 'approximate'), fail);
    if (over) search.stop();
  }

  run().catch(() => fail('timedOut'));
  return search;
}

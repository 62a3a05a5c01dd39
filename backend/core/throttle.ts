import { randomUUID } from 'node:crypto';
import type { Context } from './context';
import { AppError } from './errors';

const WINDOW_MS = 60_000;
const SHARE_AFTER_MS = 250;

/** Counts one request or socket frame of a user, or throws 429. */
export type Throttle = (userId: string) => void;

/** Counts in memory and tells the other instances, so that the limit is shared without a write for each request. */
export function createThrottle({ bus, config, now }: Context): Throttle {
  const instance = randomUUID();
  const used = new Map<string, number>();
  let windowEnd = 0;
  let unshared: Record<string, number> | null = null;

  function add(userId: string, count: number): number {
    const time = now().getTime();
    if (time >= windowEnd || time < windowEnd - WINDOW_MS) {
      used.clear();
      windowEnd = time + WINDOW_MS;
    }
    const total = (used.get(userId) ?? 0) + count;
    used.set(userId, total);
    return total;
  }

  function share(): void {
    if (unshared) bus.publish({ kind: 'usage', from: instance, counts: unshared });
    unshared = null;
  }

  bus.subscribe((event) => {
    if (event.kind !== 'usage' || event.from === instance) return;
    for (const [userId, count] of Object.entries(event.counts)) add(userId, count);
  });

  return (userId) => {
    if (add(userId, 1) > config.requestsPerMinute) {
      throw new AppError('rateLimited', undefined, {
        retryAfterSeconds: Math.ceil((windowEnd - now().getTime()) / 1000),
      });
    }
    if (!unshared) setTimeout(share, SHARE_AFTER_MS).unref();
    unshared ??= {};
    unshared[userId] = (unshared[userId] ?? 0) + 1;
  };
}

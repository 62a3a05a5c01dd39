import { useCallback, useSyncExternalStore } from 'react';
import { formatAge } from '@/domain/time';

/** A value that follows the time. The screen is drawn again only when the value changes. */
export function useTicking<Value extends string | number | boolean | null>(
  everyMs: number,
  valueAt: (now: number) => Value,
): Value {
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, everyMs);
      return () => clearInterval(timer);
    },
    [everyMs],
  );
  return useSyncExternalStore(subscribe, () => valueAt(Date.now()));
}

/** "5 min ago" */
export function useAge(since: number | undefined): string | null {
  return useTicking(30_000, (now) => (since === undefined ? null : formatAge(now - since)));
}

import { useSyncExternalStore } from 'react';
import { dayIn, formatMoment } from '@/domain/time';
import { useMe } from '@/hooks/session';

/** Due dates and the times in a job's record are the organization's, wherever the device is. */
export function useTimeZone(): string {
  return useMe().organization?.timeZone ?? 'UTC';
}

function everyTick(listener: () => void): () => void {
  const timer = setInterval(listener, 10_000);
  return () => clearInterval(timer);
}

/** The present date and time, in words. */
export function useClock(): string {
  const zone = useTimeZone();
  return useSyncExternalStore(everyTick, () => formatMoment(new Date().toISOString(), zone));
}

/** The organization's calendar day, which turns over while a screen stays open. */
export function useToday(): string {
  const zone = useTimeZone();
  return useSyncExternalStore(everyTick, () => dayIn(zone, Date.now()));
}

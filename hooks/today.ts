import { useSyncExternalStore } from 'react';
import { dayIn } from '@/domain/time';
import { useMe } from '@/hooks/session';

/** Due dates and the times in a job's record are the organization's, wherever the device is. */
export function useTimeZone(): string {
  return useMe().organization?.timeZone ?? 'UTC';
}

function everyMinute(listener: () => void): () => void {
  const timer = setInterval(listener, 60_000);
  return () => clearInterval(timer);
}

/** The organization's calendar day, which turns over while a screen stays open. */
export function useToday(): string {
  const zone = useTimeZone();
  return useSyncExternalStore(everyMinute, () => dayIn(zone, Date.now()));
}

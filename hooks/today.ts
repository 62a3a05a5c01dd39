import { dayIn, formatMoment } from '@/domain/time';
import { useMe } from '@/hooks/session';
import { useTicking } from '@/hooks/ticking';

/** Due dates and the times in a job's record are the organization's, wherever the device is. */
export function useTimeZone(): string {
  return useMe().organization?.timeZone ?? 'UTC';
}

const TICK_MS = 10_000;

/** The present date and time, in words. */
export function useClock(): string {
  const zone = useTimeZone();
  return useTicking(TICK_MS, (now) => formatMoment(new Date(now).toISOString(), zone));
}

/** The organization's calendar day, which turns over while a screen stays open. */
export function useToday(): string {
  const zone = useTimeZone();
  return useTicking(TICK_MS, (now) => dayIn(zone, now));
}

/** What may weaken a capture as proof, in plain words. Flags inform; they never reject or rewrite. */
import type { LocationRecord } from './captureRecords';
import { LIMITS } from './limits';
import { countOf } from './text';
import type { Flag, NoLocationCause } from './vocabulary';

export type FlaggedCapture = Pick<LocationRecord, 'flags' | 'late'> &
  Partial<
    Pick<LocationRecord, 'at' | 'fixAt' | 'accuracyM' | 'clockOffsetMs' | 'noLocationCause' | 'noLocationNote'>
  > & {
    /** Of an attempt. */
    counts?: boolean;
  };

export interface FlagDescription {
  id: Flag | 'earlierFix' | 'late';
  label: string;
  detail: string;
}

const EARLIER_FIX_MS = 60_000;

const fixAgeMs = ({ at, fixAt }: FlaggedCapture): number => (at && fixAt ? Date.parse(at) - Date.parse(fixAt) : 0);

export const NO_LOCATION_REASONS: Record<NoLocationCause, string> = {
  denied: 'Location permission was not given.',
  servicesOff: 'Location services were off.',
  timedOut: 'The device found no position in time.',
  skipped: 'It was saved without waiting for a position.',
  interrupted: 'The app was closed before it had a position.',
};

/** "±12 m". Rounded up, so that it never claims more than was measured. */
export function formatAccuracy(accuracyM: number): string {
  return `±${Math.ceil(accuracyM).toLocaleString('en-US')} m`;
}

function formatSpan(ms: number): string {
  if (ms < 120_000) return countOf(Math.round(ms / 1000), 'second');
  const minutes = Math.round(ms / 60_000);
  if (minutes < 120) return countOf(minutes, 'minute');
  return minutes < 2880 ? countOf(Math.round(minutes / 60), 'hour') : countOf(Math.round(minutes / 1440), 'day');
}

/** "2 hours ahead of the server’s" */
export function formatClockOffset(ms: number): string {
  if (Math.abs(ms) < 1000) return 'Within a second of the server’s';
  return `${formatSpan(Math.abs(ms))} ${ms > 0 ? 'ahead of' : 'behind'} the server’s`;
}

const WORDS: Record<FlagDescription['id'], [label: string, detail: (capture: FlaggedCapture) => string]> = {
  noLocation: [
    'No location',
    ({ noLocationCause, noLocationNote }) =>
      (noLocationCause ? NO_LOCATION_REASONS[noLocationCause] : 'No position was recorded.') +
      (noLocationNote ? ` Explanation given: “${noLocationNote}”` : ''),
  ],
  lowAccuracy: [
    'Low accuracy',
    ({ accuracyM }) =>
      `The position${accuracyM ? `, at ${formatAccuracy(accuracyM)},` : ''} is less exact than ${LIMITS.goodAccuracyM} m.`,
  ],
  approximate: ['Approximate location', () => 'The device was set to share only its general area.'],
  mocked: ['Mock location', () => 'The device reported that an app, not its own sensors, supplied this position.'],
  clockSkew: [
    'Device clock off',
    ({ clockOffsetMs }) =>
      clockOffsetMs && Math.abs(clockOffsetMs) > LIMITS.clockSkewMs
        ? `The device’s clock was ${formatClockOffset(clockOffsetMs)}.`
        : `The device’s clock was off by more than ${formatSpan(LIMITS.clockSkewMs)}.`,
  ],
  implausibleTravel: [
    'Implausible travel',
    () => 'No airliner could cover the distance between this and another capture by the same person in the time.',
  ],
  jobChanged: ['Job changed since', () => 'The job’s address or expected code differs from what the device showed.'],
  unsigned: ['Unsigned', () => 'It came from a signed-in session, but with no device signature.'],
  unverified: ['Signature not verified', () => 'Its device signature does not match what was received.'],
  earlierFix: [
    'Earlier fix',
    (capture) => `The position is dated ${formatSpan(fixAgeMs(capture))} before the capture.`,
  ],
  late: [
    'Late arrival',
    ({ counts }) =>
      counts
        ? 'It was uploaded after the job had moved on. The job has since been handed back.'
        : 'It was uploaded after the job had been reassigned or closed, and changed no status.',
  ],
};

export function describeFlags(capture: FlaggedCapture): FlagDescription[] {
  const ids: FlagDescription['id'][] = [...capture.flags];
  if (fixAgeMs(capture) > EARLIER_FIX_MS) ids.push('earlierFix');
  if (capture.late) ids.push('late');
  return ids.map((id) => ({ id, label: WORDS[id][0], detail: WORDS[id][1](capture) }));
}

/** A capture's location record in words, for the app and for a proof packet's summary. */
import type { LocationRecord } from './captureRecords';
import { formatAccuracy, formatClockOffset } from './flags';
import { formatPoint, pointOf } from './geo';
import { formatMoment } from './time';
import type { CaptureKind } from './vocabulary';

export const CAPTURE_LABELS: Record<CaptureKind, string> = { attempt: 'Attempt', scan: 'Scan', evidence: 'Evidence' };

/** "42.35843, -71.05977 ±12 m" */
export function formatPosition(capture: Pick<LocationRecord, 'lat' | 'lng' | 'accuracyM'>): string | null {
  const point = pointOf(capture);
  return point && formatPoint(point) + (capture.accuracyM === null ? '' : ` ${formatAccuracy(capture.accuracyM)}`);
}

export type LabelledFact = [label: string, value: string | null];

export function captureFacts(capture: LocationRecord, zone: string): LabelledFact[] {
  const exactly = (moment: string): string =>
    `${formatMoment(moment, zone)} (${moment.slice(0, 10)} ${moment.slice(11, 19)} UTC)`;
  return [
    ['Captured by', capture.byName],
    ['Device', capture.deviceName],
    ['Position', formatPosition(capture)],
    ['Time on the device', exactly(capture.at)],
    ['Time of the fix', capture.fixAt && exactly(capture.fixAt)],
    ['Received by the server', exactly(capture.receivedAt)],
    ['Device’s time zone', capture.timeZone],
    ['Device’s clock', capture.clockOffsetMs === null ? null : formatClockOffset(capture.clockOffsetMs)],
    ['Signed with device key', capture.deviceId],
  ];
}

/** How evidence is described, on screen and in its stamp, and who may delete it. */
import type { Evidence } from './captureRecords';
import { formatAccuracy } from './flags';
import { formatPoint, pointOf } from './geo';
import type { JobDetail } from './job';
import { withdrawalRefusal, type Refusal } from './jobRules';
import type { Person } from './people';
import { formatMoment } from './time';
import type { EvidenceSource, Flag } from './vocabulary';

export const CAPTION_CHARS = 2000;

export const SOURCE_LABELS: Record<EvidenceSource, string> = {
  camera: 'In-app camera',
  library: 'Photo library',
  file: 'File',
};

/** Only the in-app camera witnesses when and where a picture was made. */
export const verbFor = (source: EvidenceSource): 'Taken' | 'Added' => (source === 'camera' ? 'Taken' : 'Added');

export function titleOf({ caption, source, fileName }: Pick<Evidence, 'caption' | 'source' | 'fileName'>): string {
  return caption || (source === 'camera' ? 'Photo' : fileName);
}

/** "3F2A-91C0-77BE": the start of the file's SHA-256, so that a printed stamp leads to one file. */
export function evidenceCode(sha256: string): string {
  return sha256
    .slice(0, 12)
    .toUpperCase()
    .replace(/(.{4})(?!$)/g, '$1-');
}

export function hasStamp({ kind, source, deletedAt }: Pick<Evidence, 'kind' | 'source' | 'deletedAt'>): boolean {
  return kind === 'photo' && source === 'camera' && !deletedAt;
}

export type CopyKind = 'thumbnail' | 'stamped';

export function copyName({ sha256 }: Pick<Evidence, 'sha256'>, kind: CopyKind): string {
  return `Evidence ${evidenceCode(sha256)} ${kind}.jpg`;
}

export function deletionRefusal(
  person: Person,
  job: Pick<JobDetail, 'status' | 'affidavits'>,
  item: Pick<Evidence, 'id' | 'byUserId'>,
): Refusal | null {
  const sworn = job.affidavits.some(({ state, evidenceIds }) => state === 'signed' && evidenceIds.includes(item.id));
  const listed: Refusal = { code: 'ruleViolated', message: 'A signed affidavit lists this, so it cannot be deleted.' };
  return withdrawalRefusal(person, job, item) ?? (sworn ? listed : null);
}

export function formatBytes(bytes: number): string {
  return bytes < 2 ** 20 ? `${Math.max(1, Math.round(bytes / 1024))} KB` : `${(bytes / 2 ** 20).toFixed(1)} MB`;
}

/** A stamp travels without its record, so it carries the doubts about what it shows. */
const STAMP_WARNINGS: Partial<Record<Flag, string>> = {
  mocked: 'Mock location',
  approximate: 'Approximate location',
  implausibleTravel: 'Implausible travel',
  clockSkew: 'Device clock was off',
  unverified: 'Signature not verified',
};

export type StampFacts = Pick<Evidence, 'at' | 'lat' | 'lng' | 'accuracyM' | 'sha256' | 'flags'>;

/** It names nobody: a stamp outlives its author's account. */
export function stampLines(item: StampFacts, zone: string): string[] {
  const point = pointOf(item);
  const accuracy = item.accuracyM === null ? 'accuracy unknown' : formatAccuracy(item.accuracyM);
  const warnings = item.flags.flatMap((flag) => STAMP_WARNINGS[flag] ?? []);
  return [
    `${formatMoment(item.at, zone)} (${item.at.slice(0, 19)}Z)`,
    point ? `${formatPoint(point)}  ${accuracy}` : 'No location',
    `Evidence ${evidenceCode(item.sha256)}`,
    ...(warnings.length > 0 ? [warnings.join(' · ')] : []),
  ];
}

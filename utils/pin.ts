import type { LocationRecord } from '@/domain/captureRecords';
import { formatPoint, pointOf } from '@/domain/geo';
import type { JobDetail } from '@/domain/job';
import type { CaptureKind, Flag } from '@/domain/vocabulary';

const MOST_CANDIDATES = 5;
const DOUBTS: Flag[] = ['lowAccuracy', 'approximate', 'mocked', 'implausibleTravel', 'jobChanged'];

interface Candidate {
  kind: CaptureKind;
  capture: LocationRecord;
  text: string;
}

/** The most exact of a job's recorded positions. A file added in the office was not added at the door. */
export function pinCandidates(job: Pick<JobDetail, 'address' | 'attempts' | 'scans' | 'evidence'>): Candidate[] {
  const of = (kind: CaptureKind, captures: LocationRecord[]): Candidate[] =>
    captures.flatMap((capture) => {
      const point = pointOf(capture);
      const doubtful = capture.accuracyM === null || capture.flags.some((flag) => DOUBTS.includes(flag));
      return point && !doubtful ? { kind, capture, text: formatPoint(point) } : [];
    });
  const atThisAddress = job.attempts.filter(({ address, voidedAt }) => address === job.address && !voidedAt);
  const shots = job.evidence.filter(({ source, deletedAt }) => source === 'camera' && !deletedAt);
  return [...of('attempt', atThisAddress), ...of('evidence', shots), ...of('scan', job.scans)]
    .sort((a, b) => a.capture.accuracyM! - b.capture.accuracyM!)
    .filter(({ text }, place, all) => all.findIndex((other) => other.text === text) === place)
    .slice(0, MOST_CANDIDATES);
}

import type { LocationRecord } from './captureRecords';
import { exactPinOf, type Point } from './geo';
import type { JobDetail } from './job';

type Captured = LocationRecord & { attemptId?: string | null };

/** An attempt names its address, for its photos too. Anything else was made for the address of its own time. */
function addressOf(job: JobDetail, { id, attemptId, at, clockOffsetMs, receivedAt }: Captured): string {
  const attempt = job.attempts.find((candidate) => candidate.id === (attemptId ?? id));
  if (attempt) return attempt.address;
  const madeAt = Math.min(Date.parse(at) - (clockOffsetMs ?? 0), Date.parse(receivedAt));
  for (const { at: editedAt, event } of job.history) {
    const change = event.type === 'edited' && event.changes.address;
    if (change && Date.parse(editedAt) >= madeAt) return String(change.from);
  }
  return job.address;
}

/** The point that a capture's distance is measured from: the job's exact pin, unless it marks another address. */
export function doorOf(job: JobDetail, capture: Captured): Point | null {
  const pin = exactPinOf(job);
  return pin && addressOf(job, capture) === job.address ? pin : null;
}

import { readOrganization } from '../people/me';
import { readUser } from '../people/team';
import type { AffidavitRow } from './queries';
import type { Tx } from '@/backend/core/context';
import { sha256 } from '@/backend/core/crypto';
import type { AffidavitDetails, AffidavitFacts, AttemptFact, CaptureFact } from '@/domain/affidavit';
import { canonicalJson } from '@/domain/canonical';
import type { Attempt, LocationRecord } from '@/domain/captureRecords';
import { describeFlags, type FlagDescription } from '@/domain/flags';
import type { JobDetail } from '@/domain/job';
import { servingAttempt } from '@/domain/jobRules';
import { cleanLine } from '@/domain/text';
import { dayIn, formatMoment } from '@/domain/time';
import { nameOf } from '@/domain/vocabulary';

export const digestOf = (facts: AffidavitFacts): string => sha256(canonicalJson(facts));

/** On a filed paper, "Late arrival" would read as the visit's lateness, and "Unsigned" as the affidavit's own fault. */
function remarkOn({ id, label, detail }: FlagDescription, { receivedAt }: LocationRecord, zone: string): string {
  if (id === 'late')
    return `This record reached the firm on ${formatMoment(receivedAt, zone)}, after the job had been reassigned or concluded.`;
  return id === 'unsigned' ? 'This record was sent without a device signature.' : `${label}. ${detail}`;
}

function captureFact(capture: LocationRecord, signerId: string, zone: string): CaptureFact {
  const { id, at, byUserId, lat, lng, accuracyM } = capture;
  const remarks = describeFlags(capture).map((flag) => remarkOn(flag, capture, zone));
  return { id, at, byUserId, byName: byUserId === signerId ? null : capture.byName, lat, lng, accuracyM, remarks };
}

function attemptFact(attempt: Attempt, signerId: string, zone: string): AttemptFact {
  const { outcome, address, notes, personServed, capacity, substituteDescription: description } = attempt;
  const fact = {
    ...captureFact(attempt, signerId, zone),
    outcome,
    address,
    notes,
    personServed,
    capacity,
    description,
  };
  if (attempt.noPhotoReason) fact.remarks.push(`No photo. Explanation given: “${attempt.noPhotoReason}”`);
  if (!attempt.counts && !attempt.late) fact.remarks.push('Not relied on. The job was returned for service again.');
  return fact;
}

function detailsOnRecord({ documents }: JobDetail, serve: Attempt | undefined): AffidavitDetails {
  const { personServed = null, capacity = null, substituteDescription: description = null } = serve ?? {};
  return {
    documents,
    personServed,
    capacity,
    description,
    mailedOn: null,
    mailedBy: null,
    mailedTo: null,
    signedIn: null,
  };
}

/** What the draft would state if it were signed now. */
export async function gatherFacts(
  { db, ctx, now }: Tx,
  job: JobDetail,
  draft: Pick<AffidavitRow, 'id' | 'signerId' | 'details'>,
): Promise<AffidavitFacts> {
  const { name: organization, timeZone } = await readOrganization(db, job.orgId);
  const signer = await readUser(db, draft.signerId);
  const serve = servingAttempt(job.attempts);
  const details = { ...detailsOnRecord(job, serve), ...(JSON.parse(draft.details) as Partial<AffidavitDetails>) };
  const { court, caseNumber, plaintiff, defendant, recipientName, address } = job;
  const mailing = { on: details.mailedOn, by: details.mailedBy, to: details.mailedTo };
  const standing = job.attempts.filter(({ voidedAt }) => !voidedAt);
  const isSworn = ({ counts, byUserId }: Attempt): boolean => counts && byUserId === signer.id;
  const earlier = job.affidavits.findLast(({ state }) => state === 'signed');
  const { seq, hash } = job.history.at(-1)!;

  return {
    affidavitId: draft.id,
    jobId: job.id,
    organization,
    timeZone,
    court,
    caseNumber,
    plaintiff,
    defendant,
    recipientName,
    address,
    documents: (details.documents ?? '').split('\n').map(cleanLine).filter(Boolean),
    receivedOn: dayIn(timeZone, job.receivedAt),
    service: serve
      ? {
          attemptId: serve.id,
          personServed: details.personServed,
          capacity: details.capacity,
          description: details.description,
        }
      : null,
    mailing: Object.values(mailing).some(Boolean) ? mailing : null,
    attempts: standing.filter(isSworn).map((attempt) => attemptFact(attempt, signer.id, timeZone)),
    firmAttempts: standing
      .filter((attempt) => !isSworn(attempt))
      .map((attempt) => attemptFact(attempt, signer.id, timeZone)),
    voidedAttempts: job.attempts.length - standing.length,
    evidence: job.evidence
      .filter(({ deletedAt }) => !deletedAt)
      .map((item) => ({
        ...captureFact(item, signer.id, timeZone),
        source: item.source,
        caption: item.caption,
        fileName: item.fileName,
        sha256: item.sha256,
      })),
    signer: {
      id: signer.id,
      name: signer.legalName ?? nameOf(signer),
      address: signer.address,
      licence: signer.licence,
    },
    signedOn: dayIn(timeZone, now),
    signedIn: details.signedIn,
    supersedes: earlier ? { id: earlier.id, signedAt: earlier.signedAt!, sha256: earlier.sha256! } : null,
    historyHead: { seq, hash },
    keyFingerprint: ctx.keys.fingerprint,
  };
}

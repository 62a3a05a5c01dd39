/** The one path by which an attempt, a scan or evidence enters a job's record. */
import { lockJob, recordEvents } from '../jobs/history';
import { announce } from '../notifications/announce';
import type { Arrival } from './arrival';
import { flagsFor } from './flags';
import { findCapture, receiptOf, type Findings } from './queries';
import { verifiedDevice } from './signatures';
import { canSeeJob, dispatchersOf, noSuchJob } from '@/backend/core/access';
import type { Member, Tx } from '@/backend/core/context';
import { sha256 } from '@/backend/core/crypto';
import { AppError } from '@/backend/core/errors';
import { prepared } from '@/backend/core/prepared';
import { bit, type CaptureRow, type Db, type JobRow } from '@/backend/core/schema';
import { canonicalJson } from '@/domain/canonical';
import type { ParsedCapture } from '@/domain/capture';
import type { CaptureRecords } from '@/domain/captureRecords';
import { countersignedText, type HistoryEvent } from '@/domain/history';
import { refusalOf, type JobAction } from '@/domain/jobRules';
import { LIMITS } from '@/domain/limits';
import type { CaptureKind } from '@/domain/vocabulary';

const ACTIONS: Record<CaptureKind, JobAction> = { attempt: 'logAttempt', scan: 'scan', evidence: 'addEvidence' };

const statementOf = prepared<{ id: string }>()((db, { id }) =>
  db.selectFrom('captures').select('statement').where('id', '=', id),
);
const insertCapture = prepared<CaptureRow>()((db, row) => db.insertInto('captures').values(row));

/** Throws unless the actor may add this kind of capture to the job, now or as a late arrival. */
export async function admitCapture(
  db: Db,
  actor: Member,
  kind: CaptureKind,
  job: JobRow | undefined,
): Promise<{ job: JobRow; late: boolean }> {
  if (job?.orgId !== actor.orgId) throw noSuchJob();
  const visible = canSeeJob(actor, job);
  // The rules for these three actions read nothing but the status and the assignee.
  const refusal = refusalOf(actor, { ...job, assigneeActive: true, attempts: [] }, ACTIONS[kind]);
  if (visible && !refusal) return { job, late: false };

  const past = await db
    .selectFrom('jobAccess')
    .select('held')
    .where('jobId', '=', job.id)
    .where('userId', '=', actor.id)
    .executeTakeFirst();
  if (kind === 'attempt' ? past?.held : visible || past) return { job, late: true };
  throw visible ? new AppError('forbidden', 'Only the assignee can log an attempt.') : noSuchJob();
}

/** Called for a new item only. `moves` are the status entries that it brings about unless it is late. */
type Examine<Kind extends CaptureKind> = (job: JobRow) => {
  findings: Findings[Kind];
  jobChanged?: boolean;
  moves?: HistoryEvent[];
};

/** `created` is false for a repeat of an item that is already stored. */
export async function recordCapture<Kind extends CaptureKind>(
  tx: Tx,
  arrival: Arrival<Kind>,
  examine: Examine<Kind>,
): Promise<{ record: CaptureRecords[Kind]; created: boolean }> {
  const { kind, actor, jobId, id, statement, signatureHolds, arrivedAt } = arrival;
  const input = arrival.input as ParsedCapture;
  const read = async (): Promise<CaptureRecords[Kind]> => (await findCapture(tx.db, kind, id))!;

  const locked = await lockJob(tx, actor.orgId, jobId);
  const [earlier] = await statementOf(tx.db, { id });
  if (earlier?.statement === statement) return { record: await read(), created: false };

  const { job, late } = await admitCapture(tx.db, actor, kind, locked);
  if (input.signerId && input.signerId !== actor.id) throw new AppError('wrongSigner');
  if (earlier) throw new AppError('idReused');
  if (job.historySeq >= LIMITS.historyEntriesPerJob)
    throw new AppError('ruleViolated', 'This job’s record is full. Create another job.');

  const { findings, jobChanged = false, moves = [] } = examine(job);
  const deviceId = await verifiedDevice(tx, actor, input, signatureHolds);
  const clockOffsetMs = input.sentAt ? Date.parse(input.sentAt) - arrivedAt.getTime() : null;
  const seen = { userId: actor.id, receivedAt: tx.now, clockOffsetMs, verified: deviceId !== null, jobChanged };
  const row: CaptureRow = {
    id,
    kind,
    jobId,
    seq: job.historySeq + 1,
    byUserId: actor.id,
    sessionId: actor.sessionId,
    deviceId,
    at: input.at,
    located: bit(input.lat != null),
    statement,
    publicKey: input.publicKey ?? null,
    signature: input.signature ?? null,
    receivedAt: tx.now,
    clockOffsetMs,
    late: bit(late),
    flags: JSON.stringify(await flagsFor(tx.db, input, seen)),
    findings: JSON.stringify(findings),
    counts: bit(!late),
    withdrawnAt: null,
    withdrawnReason: null,
  };
  await insertCapture(tx.db, row);

  const digest = sha256(canonicalJson(receiptOf(row)));
  const countersignature = tx.ctx.keys.sign(countersignedText(digest, job.historyHead));
  const captured: HistoryEvent = { type: 'captured', kind, id, digest, countersignature, late };
  await recordEvents(tx, job, actor.id, [captured, ...(late ? [] : moves)]);
  if (late) await announce(tx, actor.id, job, 'lateArrival', await dispatchersOf(tx.db, job.orgId));
  return { record: await read(), created: true };
}

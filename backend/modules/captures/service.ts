import { throwIfRefused } from '../jobs/guard';
import { lockVisibleJob, recordEvents, statusEvents } from '../jobs/history';
import { loadJobDetail } from '../jobs/queries';
import type { Arrival } from './arrival';
import { recordCapture } from './record';
import type { Member, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import { scanResult } from '@/domain/capture';
import type { Attempt, Scan } from '@/domain/captureRecords';
import { pathAfterAttempts, statusWithout, withdrawalRefusal } from '@/domain/jobRules';

export async function logAttempt(tx: Tx, sent: Arrival<'attempt'>): Promise<Attempt> {
  const { record } = await recordCapture(tx, sent, (job) => {
    const address = sent.input.address ?? job.address;
    const moves = statusEvents(job.status, pathAfterAttempts(job.status, [sent.input]), 'attempt');
    return { findings: { address }, jobChanged: address !== job.address, moves };
  });
  return record;
}

export async function logScan(tx: Tx, sent: Arrival<'scan'>): Promise<Scan> {
  const { record } = await recordCapture(tx, sent, (job) => {
    const expectedBarcode = (sent.input.expectedBarcode ?? job.expectedBarcode) || null;
    const result = scanResult(sent.input.code, expectedBarcode);
    if (result === 'mismatch' && !sent.input.confirmedMismatch) throw new AppError('unconfirmedMismatch');
    return {
      findings: { expectedBarcode, matched: result === 'verified' },
      jobChanged: expectedBarcode !== job.expectedBarcode,
    };
  });
  return record;
}

export async function voidAttempt(tx: Tx, actor: Member, jobId: string, id: string, reason: string): Promise<Attempt> {
  const job = await lockVisibleJob(tx, actor, jobId);
  const detail = await loadJobDetail(tx.db, job);
  const attempt = detail.attempts.find((candidate) => candidate.id === id);
  if (!attempt) throw new AppError('notFound');
  throwIfRefused(withdrawalRefusal(actor, job, attempt));
  if (attempt.voidedAt) return attempt;
  await recordEvents(tx, job, actor.id, [
    { type: 'voided', id, reason },
    ...statusEvents(job.status, [statusWithout(detail, id)], 'void'),
  ]);
  return { ...attempt, counts: false, voidedAt: tx.now, voidReason: reason };
}

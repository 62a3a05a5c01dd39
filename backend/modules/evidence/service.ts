import { arrivalOf } from '../captures/arrival';
import { findCapture } from '../captures/queries';
import { recordCapture } from '../captures/record';
import { throwIfRefused } from '../jobs/guard';
import { lockVisibleJob, recordEvents } from '../jobs/history';
import { loadJobDetail } from '../jobs/queries';
import { forgetCopies } from './copies';
import type { EvidenceFields } from './fields';
import type { ReceivedFile } from './receive';
import { releaseFile, storeFile } from './store';
import { visibleTo } from '@/backend/core/access';
import type { Context, Member, Tx } from '@/backend/core/context';
import { AppError, parseInput } from '@/backend/core/errors';
import type { Db } from '@/backend/core/schema';
import { evidenceInput } from '@/domain/capture';
import type { Evidence } from '@/domain/captureRecords';
import { deletionRefusal } from '@/domain/evidence';
import { nameForType } from '@/domain/fileType';
import { cleanLine } from '@/domain/text';

export interface Delivery {
  fields: EvidenceFields;
  file: ReceivedFile;
  arrivedAt: Date;
  /** Runs in the transaction that records the evidence, or that finds it already recorded. */
  alongside?(tx: Tx): Promise<void>;
}

/** An attempt that has not arrived is no reason to refuse a photo: it may come later, or have been discarded. */
async function refuseForeignAttempt(db: Db, attemptId: string, jobId: string): Promise<void> {
  const named = await db
    .selectFrom('captures')
    .select(['kind', 'jobId'])
    .where('id', '=', attemptId)
    .executeTakeFirst();
  if (!named || (named.kind === 'attempt' && named.jobId === jobId)) return;
  const message = 'That is not an attempt on this job.';
  throw new AppError('invalid', message, { fields: { attemptId: message } });
}

/** Where both ways of uploading end. */
export async function addEvidence(ctx: Context, actor: Member, delivery: Delivery): Promise<Evidence> {
  const { file, arrivedAt, alongside } = delivery;
  const { sha256, mimeType, sizeBytes } = file;
  const { jobId, takenAt, ...fields } = delivery.fields;
  const fileName = fields.fileName ?? (cleanLine(file.name).slice(0, 255) || nameForType('', mimeType));
  if (fields.sha256 && fields.sha256 !== sha256) throw new AppError('hashMismatch');
  const input = parseInput(evidenceInput, { ...fields, at: takenAt, fileName, sha256 });
  const arrival = await arrivalOf({ kind: 'evidence', actor, jobId, input, arrivedAt });

  return storeFile(ctx, 'evidence', file, async (tx, { key, claim }) => {
    const findings = { objectKey: key, mimeType, sizeBytes };
    const { record, created } = await recordCapture(tx, arrival, () => ({ findings }));
    if (created && input.attemptId) await refuseForeignAttempt(tx.db, input.attemptId, jobId);
    if (created) await claim();
    await alongside?.(tx);
    return record;
  });
}

/** Deleted items included. Missing and invisible get the same answer. */
async function visibleEvidence(db: Db, actor: Member, id: string): Promise<Evidence> {
  const item = await findCapture(db, 'evidence', id);
  const jobs = db.selectFrom('jobs').select('id').where(visibleTo(actor));
  if (item && (await jobs.where('id', '=', item.jobId).executeTakeFirst())) return item;
  throw new AppError('notFound', 'There is no such evidence, or its job is no longer yours.');
}

export async function evidenceWithFile(db: Db, actor: Member, id: string): Promise<Evidence> {
  const item = await visibleEvidence(db, actor, id);
  if (item.deletedAt) throw new AppError('notFound', 'This evidence was deleted by its author.');
  return item;
}

/** Removes the file. Who added it, when, where and its hash stay in the record. */
export async function deleteEvidence(tx: Tx, actor: Member, id: string): Promise<void> {
  const job = await lockVisibleJob(tx, actor, (await visibleEvidence(tx.db, actor, id)).jobId);
  const detail = await loadJobDetail(tx.db, job);
  const item = detail.evidence.find((candidate) => candidate.id === id)!;
  throwIfRefused(deletionRefusal(actor, detail, item));
  if (item.deletedAt) return;
  await recordEvents(tx, job, actor.id, [{ type: 'evidenceDeleted', id, sha256: item.sha256 }]);
  await releaseFile(tx, item.objectKey);
  tx.afterCommit(() => forgetCopies(item));
}

/**
 * Resumable uploads. Each piece is a stored file and the offset is a row, so any instance can take the next piece,
 * and of two pieces sent for one offset the database lets one count.
 */
import { findCapture } from '../captures/queries';
import { admitCapture } from '../captures/record';
import type { EvidenceFields } from './fields';
import { addEvidence } from './service';
import { acceptedType, removeSpooled, spool } from './spool';
import { releaseFile, storeFile } from './store';
import type { UploadRow } from './tables';
import type { Context, Member, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import type { Db } from '@/backend/core/schema';
import type { Evidence } from '@/domain/captureRecords';

export const MOST_PIECES = 1000;
/** One more pushes out the one left longest. Refusing it would block a device until its old uploads expired. */
export const MOST_UPLOADS_PER_USER = 50;

const noSuchUpload = (): AppError => new AppError('notFound', 'There is no such upload, or it has expired.');
export const wrongOffset = (): AppError =>
  new AppError('staleVersion', 'The upload is not at that offset. Ask where it stands.');

const piecesOf = ({ pieces }: Pick<UploadRow, 'pieces'>): string[] => JSON.parse(pieces) as string[];

export async function ownUpload(db: Db, actor: Member, id: string): Promise<UploadRow> {
  const uploads = db.selectFrom('uploads').selectAll().where('userId', '=', actor.id);
  return uploads.where('id', '=', id).executeTakeFirstOrThrow(noSuchUpload);
}

function lockUpload(tx: Tx, id: string): Promise<UploadRow | undefined> {
  return tx.db.updateTable('uploads').set({ touchedAt: tx.now }).where('id', '=', id).returningAll().executeTakeFirst();
}

export async function dropUpload(tx: Tx, id: string): Promise<void> {
  const dropped = await tx.db.deleteFrom('uploads').where('id', '=', id).returning('pieces').execute();
  for (const key of dropped.flatMap(piecesOf)) await releaseFile(tx, key);
}

export async function beginUpload(
  tx: Tx,
  actor: Member,
  id: string,
  fields: EvidenceFields,
  sizeBytes: number,
): Promise<void> {
  const job = await tx.db.selectFrom('jobs').selectAll().where('id', '=', fields.jobId).executeTakeFirst();
  await admitCapture(tx.db, actor, 'evidence', job);
  const own = tx.db.selectFrom('uploads').select('id').where('userId', '=', actor.id).orderBy('touchedAt', 'desc');
  for (const old of (await own.execute()).slice(MOST_UPLOADS_PER_USER - 1)) await dropUpload(tx, old.id);
  const upload = { id, userId: actor.id, evidenceId: fields.id ?? id, sizeBytes, touchedAt: tx.now };
  await tx.db
    .insertInto('uploads')
    .values({ ...upload, fields: JSON.stringify(fields) })
    .execute();
}

/** Gives the new offset, once the piece would survive a power cut. */
export async function addPiece(
  ctx: Context,
  id: string,
  offset: number,
  bytes: AsyncIterable<Buffer>,
): Promise<number> {
  const piece = await spool(ctx, bytes);
  try {
    if (piece.sizeBytes === 0) return offset;
    return await storeFile(ctx, 'uploads', piece, async (tx, { key, claim }) => {
      const upload = await lockUpload(tx, id);
      if (!upload) throw noSuchUpload();
      if (upload.receivedBytes !== offset) throw wrongOffset();
      const pieces = [...piecesOf(upload), key];
      if (pieces.length > MOST_PIECES)
        throw new AppError('tooLarge', `An upload can have at most ${MOST_PIECES} pieces.`);
      const receivedBytes = offset + piece.sizeBytes;
      await tx.db
        .updateTable('uploads')
        .set({ receivedBytes, pieces: JSON.stringify(pieces) })
        .where('id', '=', id)
        .execute();
      await claim();
      return receivedBytes;
    });
  } finally {
    await removeSpooled(piece);
  }
}

async function* joined(ctx: Context, upload: UploadRow): AsyncIterable<Buffer> {
  for (const key of piecesOf(upload)) {
    const piece = await ctx.storage.open(key);
    if (!piece) throw new AppError('hashMismatch');
    yield* piece;
  }
}

/** The row stays until it expires, to answer a device that never heard the reply. */
async function markFinished(tx: Tx, id: string): Promise<void> {
  const upload = await lockUpload(tx, id);
  for (const key of upload ? piecesOf(upload) : []) await releaseFile(tx, key);
  await tx.db.updateTable('uploads').set({ fields: null, pieces: '[]' }).where('id', '=', id).execute();
}

async function recordUpload(ctx: Context, actor: Member, upload: UploadRow, sentAt?: string): Promise<Evidence> {
  const arrivedAt = ctx.now();
  const fields = { ...(JSON.parse(upload.fields!) as EvidenceFields), id: upload.evidenceId, sentAt };
  const whole = await spool(ctx, joined(ctx, upload));
  try {
    const file = { ...whole, mimeType: acceptedType(whole), name: '' };
    return await addEvidence(ctx, actor, { fields, file, arrivedAt, alongside: (tx) => markFinished(tx, upload.id) });
  } finally {
    await removeSpooled(whole);
  }
}

/** Turns a whole upload into evidence. Asked again, it gives the same record. */
export async function finishUpload(ctx: Context, actor: Member, id: string, sentAt?: string): Promise<Evidence> {
  const upload = await ownUpload(ctx.db, actor, id);
  if (upload.receivedBytes < upload.sizeBytes) throw new AppError('ruleViolated', 'The upload is not whole yet.');
  try {
    if (upload.fields) return await recordUpload(ctx, actor, upload, sentAt);
  } catch (error) {
    if (!(error instanceof AppError) || error.status >= 500) throw error;
    // The pieces also go missing when another request finishes this upload first.
    if ((await ownUpload(ctx.db, actor, id)).fields) {
      await ctx.write((tx) => dropUpload(tx, id));
      throw error;
    }
  }
  return (await findCapture(ctx.db, 'evidence', upload.evidenceId))!;
}

/** An image is uploaded first and then named by a message. It is not evidence: it has no place, signature or history. */
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import type { ReceivedFile } from '../evidence/receive';
import { drawThumbnail } from '../evidence/render';
import { releaseFile, storeFile } from '../evidence/store';
import { createWorkshop } from '../evidence/workshop';
import { requireMember } from './membership';
import type { Context, Member, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import type { Db, StoredFile } from '@/backend/core/schema';
import { openStored } from '@/backend/core/storage';
import { ImageSizeReader } from '@/domain/imageHeader';
import type { FileType } from '@/domain/limits';
import type { ChatImage } from '@/domain/message';

const UNSENT_KEPT_MS = 86_400_000;

const thumbnails = createWorkshop({ atOnce: 1, mostWaiting: 200, cacheBytes: 8 * 2 ** 20 });

const noSuchImage = (): AppError => new AppError('notFound', 'There is no such image in this conversation.');

export async function storeImage(
  ctx: Context,
  actor: Member,
  conversationId: string,
  file: ReceivedFile,
): Promise<ChatImage> {
  const { mimeType } = file;
  if (mimeType === 'application/pdf') throw new AppError('unsupportedType', 'A chat takes only JPEG and PNG images.');
  const thumbnail = await thumbnails.get(file.sha256, async () =>
    drawThumbnail(await readFile(file.tempPath)).catch((cause: unknown) => {
      throw new AppError('unsupportedType', 'This picture is damaged and cannot be read.', { cause });
    }),
  );
  const header = new ImageSizeReader();
  header.feed(thumbnail);
  const image = { id: randomUUID(), ...header.size! };

  return storeFile(ctx, 'chat', file, async (tx, { key, claim }) => {
    await tx.db
      .insertInto('chatImages')
      .values({ ...image, conversationId, byUserId: actor.id, key, mimeType, unsentSince: tx.now })
      .execute();
    await claim();
    return image;
  });
}

export async function attachImage(tx: Tx, actor: Member, conversationId: string, imageId: string): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('chatImages')
    .set({ unsentSince: null })
    .where((eb) => eb.and({ id: imageId, conversationId, byUserId: actor.id }))
    .executeTakeFirst();
  if (!numUpdatedRows) throw noSuchImage();
}

export async function visibleImage(
  db: Db,
  actor: Member,
  { id: conversationId, imageId }: { id: string; imageId: string },
): Promise<StoredFile & { mimeType: FileType }> {
  await requireMember(db, actor, conversationId);
  return db
    .selectFrom('chatImages')
    .innerJoin('files', 'files.key', 'chatImages.key')
    .selectAll('files')
    .select('mimeType')
    .where((eb) => eb.and({ id: imageId, conversationId }))
    .executeTakeFirstOrThrow(noSuchImage);
}

export function thumbnailOf(ctx: Context, { key, sha256 }: StoredFile): Promise<Buffer> {
  return thumbnails.get(sha256, async () => drawThumbnail(await buffer(await openStored(ctx, key))));
}

export function removeUnsentImages(ctx: Context): Promise<void> {
  const before = new Date(ctx.now().getTime() - UNSENT_KEPT_MS).toISOString();
  return ctx.write(async (tx) => {
    const unsent = await tx.db.deleteFrom('chatImages').where('unsentSince', '<', before).returning('key').execute();
    for (const { key } of unsent) await releaseFile(tx, key);
  });
}

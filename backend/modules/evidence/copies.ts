/** Thumbnails and stamped copies: drawn when first asked for, a few at a time, and never written to disk. */
import { drawStamp, drawThumbnail } from './render';
import { createWorkshop } from './workshop';
import type { Context } from '@/backend/core/context';
import { sha256 } from '@/backend/core/crypto';
import { AppError } from '@/backend/core/errors';
import type { Db } from '@/backend/core/schema';
import { openStored } from '@/backend/core/storage';
import type { Evidence } from '@/domain/captureRecords';
import { hasStamp, stampLines } from '@/domain/evidence';
import { isTimeZone } from '@/domain/time';

/** Two at once leaves half of Node's four I/O threads free for uploads. */
const workshop = createWorkshop({ atOnce: 2, mostWaiting: 500, cacheBytes: 32 * 2 ** 20 });

async function drawFrom(ctx: Context, item: Evidence, draw: (original: Buffer) => Promise<Buffer>): Promise<Buffer> {
  const stored = await openStored(ctx, item.objectKey);
  // Node's `buffer()` goes through a Blob, whose copy of the file lasts until a full collection.
  const original = Buffer.concat(await stored.toArray());
  if (sha256(original) !== item.sha256)
    throw new Error(`The stored file ${item.objectKey} no longer matches its hash.`);
  return draw(original).catch((cause: unknown) => {
    throw new AppError('ruleViolated', 'This picture cannot be drawn. Its file is stored as it was sent.', { cause });
  });
}

export async function thumbnailOf(ctx: Context, item: Evidence): Promise<Buffer> {
  if (item.kind !== 'photo') throw new AppError('notFound', 'A PDF has no thumbnail.');
  return workshop.get(`${item.objectKey} thumbnail`, () => drawFrom(ctx, item, drawThumbnail));
}

/** The time at the door: the device's zone where it gave one, else the organization's. */
async function zoneOf(db: Db, { timeZone, jobId }: Evidence): Promise<string> {
  if (timeZone && isTimeZone(timeZone)) return timeZone;
  const organization = await db
    .selectFrom('jobs')
    .innerJoin('organizations', 'organizations.id', 'jobs.orgId')
    .select('timeZone')
    .where('jobs.id', '=', jobId)
    .executeTakeFirstOrThrow();
  return organization.timeZone;
}

/** A JPEG. Throws 404 unless `hasStamp(item)`, and 422 for a picture that cannot be decoded. */
export async function stampedCopyOf(ctx: Context, item: Evidence): Promise<Buffer> {
  if (!hasStamp(item)) throw new AppError('notFound', 'Only a photo from the in-app camera has a stamped copy.');
  return workshop.get(`${item.objectKey} stamp`, async () => {
    const lines = stampLines(item, await zoneOf(ctx.db, item));
    return drawFrom(ctx, item, (original) => drawStamp(original, lines));
  });
}

/** The same, for a proof packet, whose hundreds of copies would only push the thumbnails out of the cache. */
export const uncachedStampedCopyOf = (ctx: Context, item: Evidence): Promise<Buffer> =>
  stampedCopyOf(ctx, item).finally(() => workshop.forget(`${item.objectKey} stamp`));

export function forgetCopies({ objectKey }: Evidence): void {
  for (const kind of ['thumbnail', 'stamp']) workshop.forget(`${objectKey} ${kind}`);
}

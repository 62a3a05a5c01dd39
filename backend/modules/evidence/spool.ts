/** Streams bytes to a temporary file, and learns what they are on the way. */
import { createHash } from 'node:crypto';
import { open, rm, type FileHandle } from 'node:fs/promises';
import type { Context } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import { tempPathIn } from '@/backend/core/storage';
import { fileRefusal, SNIFF_BYTES, sniffFile, TOO_MANY_PIXELS, type FileRefusal } from '@/domain/fileType';
import { hasTooManyPixels, ImageSizeReader, type Size } from '@/domain/imageHeader';
import type { FileType } from '@/domain/limits';

/** Each write is a trip to another thread, so chunks are gathered first. */
const WRITE_BYTES = 256 * 1024;
const WRITE_CHUNKS = 256;

export interface SpooledFile {
  tempPath: string;
  sha256: string;
  sizeBytes: number;
  head: Buffer;
  /** What a JPEG or PNG declares, before any EXIF rotation. */
  pixels: Size | null;
}

async function append(handle: FileHandle, chunks: Buffer[]): Promise<void> {
  const { bytesWritten } = await handle.writev(chunks);
  // A disk that fills up takes a part and reports no error until it is offered the rest.
  if (bytesWritten < chunks.reduce((sum, { length }) => sum + length, 0))
    await handle.appendFile(Buffer.concat(chunks).subarray(bytesWritten));
}

/** Leaves nothing behind if it fails. Otherwise `storeFile` or `removeSpooled` must follow. */
export async function spool(ctx: Context, source: AsyncIterable<Buffer> | Iterable<Buffer>): Promise<SpooledFile> {
  const tempPath = tempPathIn(ctx);
  const hash = createHash('sha256');
  const header = new ImageSizeReader();
  let head = Buffer.alloc(0);
  let sizeBytes = 0;

  async function copyTo(handle: FileHandle): Promise<void> {
    const gathered: Buffer[] = [];
    let writtenBytes = 0;
    for await (const chunk of source) {
      if (head.length < SNIFF_BYTES) head = Buffer.concat([head, chunk.subarray(0, SNIFF_BYTES)]);
      hash.update(chunk);
      header.feed(chunk);
      gathered.push(chunk);
      sizeBytes += chunk.length;
      if (sizeBytes - writtenBytes < WRITE_BYTES && gathered.length < WRITE_CHUNKS) continue;
      await append(handle, gathered.splice(0));
      writtenBytes = sizeBytes;
    }
    await append(handle, gathered);
  }

  // Opened first, so that a failure cannot remove the file before it exists.
  const handle = await open(tempPath, 'wx', 0o600);
  try {
    await copyTo(handle).finally(() => handle.close());
  } catch (error) {
    await removeSpooled({ tempPath });
    throw error;
  }
  return { tempPath, sha256: hash.digest('hex'), sizeBytes, head, pixels: header.size };
}

export const removeSpooled = ({ tempPath }: Pick<SpooledFile, 'tempPath'>): Promise<void> =>
  rm(tempPath, { force: true });

export const refusing = ({ code, message }: FileRefusal): AppError => new AppError(code, message);

/** The type that the bytes show. Throws 413 or 415 for a file that cannot be stored. */
export function acceptedType({ head, sizeBytes, pixels }: SpooledFile): FileType {
  const refusal = fileRefusal(head, sizeBytes) ?? (hasTooManyPixels(pixels) ? TOO_MANY_PIXELS : null);
  if (refusal) throw refusing(refusal);
  return sniffFile(head) as FileType;
}

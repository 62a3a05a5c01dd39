import type { Response } from 'express';
import { createHash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import type { Context } from '@/backend/core/context';
import type { StoredFile } from '@/backend/core/schema';
import { openStored } from '@/backend/core/storage';
import { nameForType } from '@/domain/fileType';
import type { FileType } from '@/domain/limits';

export interface Download {
  name: string;
  mimeType: FileType;
  sizeBytes: number;
}

/** Whatever a user's file holds or is called, a browser saves it as its true type and runs none of it. */
export function asDownload(res: Response, { name, mimeType, sizeBytes }: Download): Response {
  return res
    .attachment(nameForType(name, mimeType))
    .type(mimeType)
    .set({ 'Content-Length': String(sizeBytes), 'Content-Security-Policy': "default-src 'none'; sandbox" });
}

/** Streams a stored file. Its last chunk waits for the hash, so a file that changed in storage never arrives whole. */
export async function sendStored(ctx: Context, res: Response, file: StoredFile & Download): Promise<void> {
  async function* checked(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    const hash = createHash('sha256');
    let held: Buffer | undefined;
    let sizeBytes = 0;
    for await (const chunk of chunks) {
      hash.update(chunk);
      sizeBytes += chunk.length;
      if (sizeBytes > file.sizeBytes) break;
      if (held) yield held;
      held = chunk;
    }
    if (hash.digest('hex') !== file.sha256) {
      const message = `The stored file ${file.key} no longer matches its hash. Restore it from a backup.`;
      ctx.log.error(message);
      throw new Error(message);
    }
    if (held) yield held;
  }
  await pipeline(await openStored(ctx, file.key), checked, asDownload(res, file));
}

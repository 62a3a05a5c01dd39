import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { Context, Tx } from './context';
import { sha256 } from './crypto';
import { prepared } from './prepared';
import type { StoredFile } from './schema';

/** Keys are ours, such as `evidence/<random id>`: never a user's text. */
export interface Storage {
  /** Takes over a finished file in `ctx.tempDir`. When it resolves, the bytes survive a power cut. */
  keep(file: StoredFile, tempPath: string): Promise<void>;
  /** Null if there is no such file. */
  open(key: string): Promise<Readable | null>;
  remove(key: string): Promise<void>;
}

type Files = Pick<Context, 'storage' | 'tempDir'>;

export const tempPathIn = ({ tempDir }: Pick<Context, 'tempDir'>): string => path.join(tempDir, randomUUID());

export async function keepBytes(files: Files, key: string, bytes: Uint8Array): Promise<StoredFile> {
  const file = { key, sha256: sha256(bytes), sizeBytes: bytes.length };
  const tempPath = tempPathIn(files);
  try {
    await writeFile(tempPath, bytes, { mode: 0o600 });
    await files.storage.keep(file, tempPath);
  } catch (error) {
    await rm(tempPath, { force: true });
    throw error;
  }
  return file;
}

/** Opens a file that a record names. Its absence is the server's fault, not a 404. */
export async function openStored({ storage }: Pick<Context, 'storage'>, key: string): Promise<Readable> {
  const stream = await storage.open(key);
  if (!stream) throw new Error(`The stored file ${key} is missing.`);
  return stream;
}

const insertFile = prepared<StoredFile>()((db, file) => db.insertInto('files').values(file));

/** Call it in the transaction that records a kept file: backups hold exactly the registered files. */
export async function registerFile(tx: Tx, { key, sha256, sizeBytes }: StoredFile): Promise<void> {
  await insertFile(tx.db, { key, sha256, sizeBytes });
}

export async function discardFile(tx: Tx, key: string): Promise<void> {
  await tx.db.deleteFrom('files').where('key', '=', key).execute();
  tx.afterCommit(() => tx.ctx.storage.remove(key));
}

/**
 * Storage and the database cannot commit together. So a key is noted as loose before a file is put under it, and the
 * transaction that records the file takes the note back. A kill in between leaves a note for the sweep, and only a
 * key that still has its note is ever removed.
 */
import { randomUUID } from 'node:crypto';
import { removeSpooled, type SpooledFile } from './spool';
import './tables';
import type { Context, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import { prepared } from '@/backend/core/prepared';
import { discardFile, registerFile } from '@/backend/core/storage';

/** A temporary or loose file that has lain this long belongs to no request. */
export const ABANDONED_MS = 3_600_000;

interface Note {
  key: string;
  since: string;
}

/** By folder. Each claim notes a key for the next file, so that a busy server spends one commit on a file, not two. */
const spareNotes = new WeakMap<Context, Record<string, Note[]>>();

function sparesOf(ctx: Context, folder: string): Note[] {
  if (!spareNotes.has(ctx)) spareNotes.set(ctx, {});
  return (spareNotes.get(ctx)![folder] ??= []);
}

const newNote = (tx: Tx, folder: string): Note => ({ key: `${folder}/${randomUUID()}`, since: tx.now });

const replaceNote = prepared<Note & { used: string }>()((db, { used, ...next }) =>
  db.updateTable('looseFiles').set(next).where('key', '=', used).where('condemned', '=', 0).returning('key'),
);

async function takeKey(ctx: Context, folder: string): Promise<string> {
  const spare = sparesOf(ctx, folder).pop();
  if (spare && ctx.now().getTime() - Date.parse(spare.since) < ABANDONED_MS / 2) return spare.key;
  return ctx.write(async (tx) => {
    const note = newNote(tx, folder);
    await tx.db.insertInto('looseFiles').values(note).execute();
    return note.key;
  });
}

/** Removes loose files: the one with this key, or those noted before this time. */
export async function removeLoose(ctx: Context, which: { key: string } | { before: string }): Promise<void> {
  const condemned = await ctx.write((tx) =>
    tx.db
      .updateTable('looseFiles')
      .set({ condemned: 1 })
      .where((eb) => ('key' in which ? eb('key', '=', which.key) : eb('since', '<', which.before)))
      .returning('key')
      .execute(),
  );
  for (const { key } of condemned) {
    await ctx.storage.remove(key);
    await ctx.write((tx) => tx.db.deleteFrom('looseFiles').where('key', '=', key).execute());
  }
}

export interface KeptFile {
  key: string;
  /** Registers the file as part of this transaction. */
  claim(): Promise<void>;
}

/** Makes a file durable under a new key, then runs `record` as one transaction. Unless that claims it, it is removed. */
export async function storeFile<Result>(
  ctx: Context,
  folder: string,
  file: Pick<SpooledFile, 'tempPath' | 'sha256' | 'sizeBytes'>,
  record: (tx: Tx, kept: KeptFile) => Promise<Result>,
): Promise<Result> {
  const key = await takeKey(ctx, folder);
  const stored = { key, sha256: file.sha256, sizeBytes: file.sizeBytes };
  let claimed = false;
  let swept = false;

  async function claim(tx: Tx): Promise<void> {
    const next = newNote(tx, folder);
    const [replaced] = await replaceNote(tx.db, { ...next, used: key });
    if (!replaced) {
      // Swept by an instance whose clock runs ahead, and so were the spare ones.
      spareNotes.delete(ctx);
      swept = true;
      throw new AppError('busy');
    }
    await registerFile(tx, stored);
    tx.afterCommit(() => {
      claimed = true;
      sparesOf(ctx, folder).push(next);
    });
  }

  try {
    await ctx.storage.keep(stored, file.tempPath);
    return await ctx.write((tx) => record(tx, { key, claim: () => claim(tx) }));
  } finally {
    // A commit can succeed and still report a failure, so the note decides. What fails here is left to the sweep.
    if (!claimed)
      await Promise.allSettled([removeSpooled(file), swept ? ctx.storage.remove(key) : removeLoose(ctx, { key })]);
  }
}

/** Removes a registered file after the commit, or at a later sweep if the server does not live that long. */
export async function releaseFile(tx: Tx, key: string): Promise<void> {
  await tx.db.insertInto('looseFiles').values({ key, since: tx.now, condemned: 1 }).execute();
  await discardFile(tx, key);
}

import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Storage } from './storage';

export async function syncPath(target: string): Promise<void> {
  const handle = await open(target, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Callers who come while a sync is under way share the next one, which begins after all of their changes. */
function sharedSync(folder: string): () => Promise<void> {
  let last = Promise.resolve();
  let next: Promise<void> | null = null;
  function begin(): Promise<void> {
    next = null;
    return syncPath(folder);
  }
  return () => (next ??= last = last.then(begin, begin));
}

export function createDiskStorage(dataDir: string): Storage {
  const pathOf = (key: string): string => path.join(dataDir, 'files', key);
  /** The folders that are known to be on disk, each with the function that syncs it. */
  const folders = new Map([[dataDir, sharedSync(dataDir)]]);

  async function ensureFolder(folder: string): Promise<() => Promise<void>> {
    if (!folders.has(folder)) {
      const syncParent = await ensureFolder(path.dirname(folder));
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await syncParent();
      folders.set(folder, sharedSync(folder));
    }
    return folders.get(folder)!;
  }

  return {
    async keep({ key }, tempPath) {
      const [syncFolder] = await Promise.all([ensureFolder(path.dirname(pathOf(key))), syncPath(tempPath)]);
      await rename(tempPath, pathOf(key));
      await syncFolder();
    },
    async open(key) {
      try {
        return (await open(pathOf(key), 'r')).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}

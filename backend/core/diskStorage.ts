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

export function createDiskStorage(dataDir: string): Storage {
  const pathOf = (key: string): string => path.join(dataDir, 'files', key);
  const durableFolders = new Set([dataDir]);

  async function ensureFolder(folder: string): Promise<void> {
    if (durableFolders.has(folder)) return;
    await ensureFolder(path.dirname(folder));
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await syncPath(path.dirname(folder));
    durableFolders.add(folder);
  }

  return {
    async keep({ key }, tempPath) {
      const folder = path.dirname(pathOf(key));
      await Promise.all([syncPath(tempPath), ensureFolder(folder)]);
      await rename(tempPath, pathOf(key));
      await syncPath(folder);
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

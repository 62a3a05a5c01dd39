import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { openPromise, type Entry, type ZipFile } from 'yauzl';
import { BACKUP_FORMAT, digestOf, fileEntry, MANIFEST, manifestSchema, tableEntry, type Manifest } from './format';
import { OperatorError } from '@/backend/core/config';

export interface Backup {
  manifest: Manifest;
  open(entry: string): Promise<Readable>;
  close(): void;
}

async function check(zip: ZipFile): Promise<Backup> {
  const entries = new Map<string, Entry>();
  for await (const entry of zip.eachEntry()) entries.set(entry.fileName, entry);

  const open = async (name: string): Promise<Readable> => {
    const entry = entries.get(name);
    if (!entry) throw new Error(`${name} is missing`);
    return zip.openReadStreamPromise(entry);
  };
  const manifest = manifestSchema.parse(await json(await open(MANIFEST)));
  if (manifest.format > BACKUP_FORMAT) throw new Error('it is from a newer release');
  const listed = [
    ...manifest.tables.map(({ name, sha256 }) => ({ entry: tableEntry(name), sha256 })),
    ...manifest.files.map(({ key, sha256 }) => ({ entry: fileEntry(key), sha256 })),
  ];
  for (const { entry, sha256 } of listed) {
    if ((await digestOf(await open(entry))).sha256 !== sha256) throw new Error(`${entry} does not match its hash`);
  }
  return { manifest, open, close: () => zip.close() };
}

/** Opens a backup and checks every hash in it. */
export async function openBackup(file: string): Promise<Backup> {
  try {
    return await check(await openPromise(file, { autoClose: false }));
  } catch (error) {
    throw new OperatorError(
      `${file} is damaged or is not a backup: ${(error as Error).message}. Nothing was restored.`,
    );
  }
}

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import { BACKUP_FORMAT, digestOf, fileEntry, MANIFEST, tableEntry, type Digest, type Manifest } from './format';
import { OperatorError } from '@/backend/core/config';
import { syncPath } from '@/backend/core/diskStorage';
import { SECRETS_KEY } from '@/backend/core/keys';
import { readFact } from '@/backend/core/migrate';
import type { Stores } from '@/backend/core/openContext';
import type { Db } from '@/backend/core/schema';

const CHUNK_CHARS = 256 * 1024;

export interface BackupResult {
  manifest: Manifest;
  /** Stored files that are missing or no longer match their hash. The rest of the backup is whole. */
  damaged: string[];
}

type AddEntry = (name: string, source: AsyncIterable<Buffer>, compress: boolean) => Promise<Digest>;

async function* asLines(rows: AsyncIterable<unknown>): AsyncIterable<Buffer> {
  let text = '';
  for await (const row of rows) {
    text += `${JSON.stringify(row)}\n`;
    if (text.length < CHUNK_CHARS) continue;
    yield Buffer.from(text);
    text = '';
  }
  yield Buffer.from(text);
}

/** Gives null if a file was deleted after the snapshot began. A later snapshot then has only the newer files to copy. */
async function copySnapshot(
  { database, storage }: Stores,
  db: Db,
  add: AddEntry,
  copied: Map<string, Digest>,
): Promise<BackupResult | null> {
  const registered = await db.selectFrom('files').select(['key', 'sha256']).execute();
  const files: Manifest['files'] = [];
  const damaged: string[] = [];
  let outdated = false;
  for (const { key, sha256 } of [{ key: SECRETS_KEY, sha256: null }, ...registered]) {
    const stream = copied.has(key) ? null : await storage.open(key);
    if (stream) copied.set(key, await add(fileEntry(key), stream, false));
    const digest = copied.get(key);
    if (digest) files.push({ key, ...digest });
    else if (!sha256)
      throw new OperatorError(
        'The server’s keys are not in DATA_DIR or S3_URL. Use the settings that the server runs with.',
      );
    else if (!(await database.db.selectFrom('files').select('key').where('key', '=', key).executeTakeFirst()))
      outdated = true;
    if (sha256 && digest?.sha256 !== sha256) damaged.push(key);
  }
  if (outdated) return null;

  const tables: Manifest['tables'] = [];
  for (const name of await database.tableNames(db)) {
    tables.push({ name, ...(await add(tableEntry(name), asLines(database.rowsOf(db, name)), true)) });
  }
  const schemaVersion = Number(await readFact(db, 'schemaVersion'));
  return {
    manifest: { format: BACKUP_FORMAT, createdAt: new Date().toISOString(), schemaVersion, tables, files },
    damaged,
  };
}

/** Safe while servers run. `target` appears only once it is whole and on disk. */
export async function writeBackup(stores: Stores, target: string): Promise<BackupResult> {
  const partial = `${target}.${randomUUID()}.partial`;
  const zip = new ZipFile();
  const written = pipeline(zip.outputStream, createWriteStream(partial, { mode: 0o600, flush: true }));
  const failure = new AbortController();
  written.catch((error: unknown) => failure.abort(error));

  const add: AddEntry = async (name, source, compress) => {
    const entry = new PassThrough();
    zip.addReadStream(entry, name, { compress });
    const digest = await digestOf(
      source,
      (chunk) => entry.write(chunk) || once(entry, 'drain', { signal: failure.signal }),
    );
    entry.end();
    return digest;
  };

  try {
    const copied = new Map<string, Digest>();
    let result: BackupResult | null = null;
    while (!result) result = await stores.database.snapshot((db) => copySnapshot(stores, db, add, copied));
    zip.addBuffer(Buffer.from(JSON.stringify(result.manifest)), MANIFEST);
    zip.end();
    await written;
    await rename(partial, target);
    await syncPath(path.dirname(target));
    return result;
  } catch (error) {
    await rm(partial, { force: true });
    throw failure.signal.aborted
      ? new OperatorError(`Cannot write ${target}: ${failure.signal.reason.message}`)
      : error;
  }
}

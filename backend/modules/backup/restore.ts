import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { fileEntry, tableEntry } from './format';
import type { Backup } from './read';
import { OperatorError } from '@/backend/core/config';
import { SECRETS_KEY } from '@/backend/core/keys';
import { migrate } from '@/backend/core/migrate';
import type { Stores } from '@/backend/core/openContext';
import type { Database, Db } from '@/backend/core/schema';
import { tempPathIn } from '@/backend/core/storage';
import { migrations } from '@/backend/migrations';

/** Both databases take at most 32,766 values in a statement. */
const ROWS_PER_INSERT = 250;

async function fillTable(db: Db, backup: Backup, table: string): Promise<void> {
  const rows: never[] = [];
  const flush = (): Promise<unknown> =>
    db
      .insertInto(table as keyof Database)
      .values(rows.splice(0))
      .execute();
  // Not node:readline, which in later Node releases also breaks at U+2028, a character that JSON leaves as it is.
  let unfinished = '';
  for await (const text of (await backup.open(tableEntry(table))).setEncoding('utf8')) {
    const lines = `${unfinished}${text}`.split('\n');
    unfinished = lines.pop()!;
    for (const line of lines) if (rows.push(JSON.parse(line) as never) === ROWS_PER_INSERT) await flush();
  }
  if (rows.length > 0) await flush();
}

/** Fills the schema that the backup was made with; the server's next start migrates it onwards. */
export async function restoreBackup(stores: Stores, backup: Backup): Promise<void> {
  const { database, storage } = stores;
  const { schemaVersion, files } = backup.manifest;
  if (schemaVersion > migrations.length) throw new OperatorError('This backup is from a newer release. Upgrade first.');

  const kept: string[] = [];
  try {
    await database.exclusively(async (db) => {
      if ((await database.tableNames(db)).length > 0)
        throw new OperatorError('The database is in use. Restore needs an empty one.');
      if ((await storage.open(SECRETS_KEY))?.destroy())
        throw new OperatorError('The file store is in use. Restore needs an empty one.');
      await migrate(db, database.dialect, migrations.slice(0, schemaVersion));
      await db.deleteFrom('serverFacts').execute();
      // Not the backup's own list: its database may have held other tables, or had ours in another order.
      for (const name of await database.tableNames(db)) await fillTable(db, backup, name);
      // The keys come first in the backup and last here: they mark a file store as in use.
      for (const file of files.toReversed()) {
        const tempPath = tempPathIn(stores);
        await pipeline(await backup.open(fileEntry(file.key)), createWriteStream(tempPath, { mode: 0o600 }));
        await storage.keep(file, tempPath);
        kept.push(file.key);
      }
    });
  } catch (error) {
    await Promise.allSettled(kept.map((key) => storage.remove(key)));
    throw error;
  }
}

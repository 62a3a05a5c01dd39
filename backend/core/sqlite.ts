import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import path from 'node:path';
import { createLocalBus } from './bus';
import type { DatabaseHandle, Transact } from './database';
import type { Database, Db } from './schema';

const CACHED_STATEMENTS = 500;
const WRITES_PER_COMMIT = 64;

interface Write {
  work(db: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

export const sqlitePath = (dataDir: string): string => path.join(dataDir, 'database.sqlite');

function withKysely(sqlite: Sqlite.Database): Db {
  const statements = new Map<string, Sqlite.Statement>();
  const prepare = (text: string): Sqlite.Statement => {
    let statement = statements.get(text);
    if (!statement) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      statement = sqlite.prepare(text);
      statements.set(text, statement);
    }
    return statement;
  };
  return new Kysely<Database>({ dialect: new SqliteDialect({ database: { prepare, close: () => sqlite.close() } }) });
}

/** Writes that arrive together share one commit, and so one fsync. Each has a savepoint, and fails alone. */
function groupCommits(sqlite: Sqlite.Database, db: Db): Transact {
  const waiting: Write[] = [];
  let scheduled = false;

  async function commit(batch: Write[], connection: Db): Promise<void> {
    const outcomes: (() => void)[] = [];
    try {
      sqlite.exec('BEGIN IMMEDIATE');
      for (const { work, resolve, reject } of batch) {
        sqlite.exec('SAVEPOINT write');
        try {
          const result = await work(connection);
          outcomes.push(() => resolve(result));
        } catch (error) {
          // On a full disk SQLite rolls the whole transaction back by itself.
          if (!sqlite.inTransaction) throw error;
          sqlite.exec('ROLLBACK TO write');
          outcomes.push(() => reject(error));
        }
        sqlite.exec('RELEASE write');
      }
      sqlite.exec('COMMIT');
    } finally {
      if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
    }
    for (const settle of outcomes) settle();
  }

  async function flush(): Promise<void> {
    const batch = waiting.splice(0, WRITES_PER_COMMIT);
    try {
      await db.connection().execute((connection) => commit(batch, connection));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    scheduled = waiting.length > 0;
    if (scheduled) setImmediate(flush);
  }

  return (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      if (!scheduled) setImmediate(flush);
      scheduled = true;
    });
}

export function openSqlite(dataDir: string): DatabaseHandle {
  const sqlite = new Sqlite(sqlitePath(dataDir));
  sqlite.pragma('journal_mode = WAL');
  // In WAL mode the default is NORMAL, which loses acknowledged commits in a power cut.
  sqlite.pragma('synchronous = FULL');
  if (sqlite.pragma('synchronous', { simple: true }) !== 2) throw new Error('SQLite refused synchronous = FULL.');
  sqlite.pragma('foreign_keys = ON');
  // A deleted account's name must not linger in free pages.
  sqlite.pragma('secure_delete = ON');
  // Otherwise each write's savepoint spills its journal into a temporary file.
  sqlite.pragma('temp_store = MEMORY');

  const db = withKysely(sqlite);
  const transact = groupCommits(sqlite, db);
  return {
    dialect: 'sqlite',
    db,
    transact,
    exclusively: transact,
    async snapshot(work) {
      const reader = new Sqlite(sqlitePath(dataDir), { readonly: true });
      try {
        return await withKysely(reader).transaction().execute(work);
      } finally {
        reader.close();
      }
    },
    async tableNames(within) {
      const query = sql<{
        name: string;
      }>`select name from sqlite_master where type = 'table' and name not like 'sqlite_%' order by rowid`;
      return (await query.execute(within)).rows.map(({ name }) => name);
    },
    rowsOf: (within, table) =>
      within
        .selectFrom(table as keyof Database)
        .selectAll()
        .stream(),
    openBus: async () => createLocalBus(),
    close: () => db.destroy(),
  };
}

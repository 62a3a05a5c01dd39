import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect, type SqliteStatement } from 'kysely';
import path from 'node:path';
import type { Logger } from 'winston';
import { createLocalBus } from './bus';
import type { DatabaseHandle, Transact } from './database';
import type { Database, Db } from './schema';

const CACHED_STATEMENTS = 500;
const WRITES_PER_COMMIT = 64;
/** Eight times the default, so that a page which many writes touch is copied from the log once. */
const LOG_PAGES = 8000;
const EMPTY_LOG_EVERY_MS = 10 * 60_000;

interface Write {
  work(db: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

export const sqlitePath = (dataDir: string): string => path.join(dataDir, 'database.sqlite');

/** The driver makes each row's object by slow calls into V8. Filling copies of one blank row takes half the time. */
function withQuickRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const arrays = statement.raw() as Sqlite.Statement<unknown[], unknown[]>;
  const names = arrays.columns().map(({ name }) => name);
  const blank = { ...Object.fromEntries<unknown>(names.map((name) => [name, null])) };
  function toRow(values: unknown[]): unknown {
    const row = { ...blank };
    for (let column = 0; column < names.length; column++) row[names[column]!] = values[column];
    return row;
  }
  return {
    reader: true,
    run: (parameters) => arrays.run(parameters),
    all: (parameters) => arrays.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const values of arrays.iterate(parameters)) yield toRow(values);
    },
  };
}

function withKysely(sqlite: Sqlite.Database): Db {
  const statements = new Map<string, SqliteStatement>();
  const prepare = (text: string): SqliteStatement => {
    let statement = statements.get(text);
    if (!statement) {
      statement = withQuickRows(sqlite.prepare(text));
      // A kept `select *` would go on naming the columns that its table had before.
      if (statements.size >= CACHED_STATEMENTS || /^\s*(alter|drop)\b/i.test(text)) statements.clear();
      else statements.set(text, statement);
    }
    return statement;
  };
  return new Kysely<Database>({ dialect: new SqliteDialect({ database: { prepare, close: () => sqlite.close() } }) });
}

/** Writes that arrive together share one commit, and so one fsync. Each has a savepoint, and fails alone. */
function groupCommits(sqlite: Sqlite.Database, db: Db): Transact {
  const waiting: Write[] = [];
  const [savepoint, release] = [sqlite.prepare('SAVEPOINT write'), sqlite.prepare('RELEASE write')];
  let scheduled = false;

  async function commit(batch: Write[], connection: Db): Promise<void> {
    const outcomes: (() => void)[] = [];
    try {
      sqlite.exec('BEGIN IMMEDIATE');
      for (const { work, resolve, reject } of batch) {
        savepoint.run();
        try {
          const result = await work(connection);
          outcomes.push(() => resolve(result));
        } catch (error) {
          // On a full disk SQLite rolls the whole transaction back by itself.
          if (!sqlite.inTransaction) throw error;
          sqlite.exec('ROLLBACK TO write');
          outcomes.push(() => reject(error));
        }
        release.run();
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

/** Until the log is emptied, what was deleted can still be read from the files. It does not wait for a backup. */
function emptyLog(dataDir: string): void {
  const sqlite = new Sqlite(sqlitePath(dataDir), { timeout: 0, fileMustExist: true });
  try {
    sqlite.pragma('wal_checkpoint(TRUNCATE)');
  } finally {
    sqlite.close();
  }
}

export function openSqlite(dataDir: string, log: Logger): DatabaseHandle {
  const sqlite = new Sqlite(sqlitePath(dataDir));
  sqlite.pragma('journal_mode = WAL');
  // In WAL mode the default is NORMAL, which loses acknowledged commits in a power cut.
  sqlite.pragma('synchronous = FULL');
  if (sqlite.pragma('synchronous', { simple: true }) !== 2) throw new Error('SQLite refused synchronous = FULL.');
  sqlite.pragma('foreign_keys = ON');
  // A deleted account's name must not linger in free pages.
  sqlite.pragma('secure_delete = ON');
  sqlite.pragma(`wal_autocheckpoint = ${LOG_PAGES}`);
  const emptying = setInterval(() => {
    try {
      emptyLog(dataDir);
    } catch (error) {
      log.warn('The database’s log could not be emptied.', { error });
    }
  }, EMPTY_LOG_EVERY_MS).unref();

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
    close() {
      clearInterval(emptying);
      return db.destroy();
    },
  };
}

import type { Logger } from 'winston';
import type { Bus } from './bus';
import type { Config } from './config';
import type { Db } from './schema';

export type Dialect = 'sqlite' | 'postgres';
export type Transact = <Result>(work: (db: Db) => Promise<Result>) => Promise<Result>;

export interface DatabaseHandle {
  dialect: Dialect;
  db: Db;
  transact: Transact;
  /** A transaction that no other instance runs at the same time. */
  exclusively: Transact;
  /** Reads one unchanging state of the database while others go on writing. */
  snapshot: Transact;
  /** In the order of their creation, which puts a table after those that it refers to. */
  tableNames(db: Db): Promise<string[]>;
  /** Streams a table, inside `snapshot`. */
  rowsOf(db: Db, table: string): AsyncIterable<unknown>;
  /** Carries events to every instance that shares this database. */
  openBus(): Promise<Bus>;
  close(): Promise<void>;
}

export async function openDatabase(config: Config, log: Logger): Promise<DatabaseHandle> {
  return config.databaseUrl
    ? (await import('./postgres')).openPostgres(config.databaseUrl, log)
    : (await import('./sqlite')).openSqlite(config.dataDir, log);
}

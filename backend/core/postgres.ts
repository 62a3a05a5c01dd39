import { Kysely, PostgresDialect, sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'winston';
import type { DatabaseHandle } from './database';
import { openPostgresBus } from './postgresBus';
import { statementNameOf } from './prepared';
import type { Database, Db } from './schema';

/** Any number that other programs on this database are unlikely to lock. */
const SETUP_LOCK = 0x70736a;
const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;

/** Names the statements that `prepared` built, so that each connection parses and plans them once. */
function withNamedStatements(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        client.query({ name: statementNameOf(text), text, values });
      return { query, release: client.release } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

export function openPostgres(connectionString: string, log: Logger): DatabaseHandle {
  const types = new pg.TypeOverrides();
  // Counts and sizes are numbers on SQLite, and far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const options = {
    connectionString,
    types,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const pool = new pg.Pool(options);
  // A lost connection fails the query that is using it; unheard, its error event would end the process.
  pool.on('error', (error) => log.warn('A database connection was lost.', { error }));
  pool.on('connect', (client) => client.on('error', () => {}));

  const db = new Kysely<Database>({ dialect: new PostgresDialect({ pool: withNamedStatements(pool) }) });

  /** PostgreSQL ends a deadlock by rolling one side back, which can then simply run again. */
  async function transact<Result>(work: (tx: Db) => Promise<Result>, tries = DEADLOCK_TRIES): Promise<Result> {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (tries === 1 || (error as pg.DatabaseError).code !== DEADLOCK) throw error;
      return transact(work, tries - 1);
    }
  }

  return {
    dialect: 'postgres',
    db,
    transact,
    exclusively: (work) =>
      db.transaction().execute(async (tx) => {
        await sql`select pg_advisory_xact_lock(${SETUP_LOCK})`.execute(tx);
        return work(tx);
      }),
    snapshot: (work) => db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
    async tableNames(within) {
      const query = sql<{ name: string }>`
        select relname as name from pg_class where relkind = 'r' and relnamespace = current_schema()::regnamespace order by oid`;
      return (await query.execute(within)).rows.map(({ name }) => name);
    },
    async *rowsOf(within, table) {
      await sql`declare reader cursor for select * from ${sql.table(table)}`.execute(within);
      for (;;) {
        const { rows } = await sql`fetch 1000 from reader`.execute(within);
        if (rows.length === 0) break;
        yield* rows;
      }
      await sql`close reader`.execute(within);
    },
    openBus: () => openPostgresBus(options, log),
    close: () => db.destroy(),
  };
}

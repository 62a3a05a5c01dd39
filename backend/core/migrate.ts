import { sql, type Expression, type Kysely } from 'kysely';
import { OperatorError } from './config';
import type { Dialect } from './database';
import type { Db } from './schema';

export interface MigrationTools {
  db: Kysely<unknown>;
  dialect: Dialect;
  /** A text column that orders by code point on both databases: for cursors and prefix ranges. */
  orderedText: Expression<unknown>;
}

export type Migration = (tools: MigrationTools) => Promise<void>;

export async function readFact(db: Db, name: string): Promise<string | undefined> {
  return (await db.selectFrom('serverFacts').select('value').where('name', '=', name).executeTakeFirst())?.value;
}

export async function writeFact(db: Db, name: string, value: string): Promise<void> {
  await db
    .insertInto('serverFacts')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** Call it inside one exclusive transaction, so that an upgrade happens whole, and once. */
export async function migrate(db: Db, dialect: Dialect, migrations: Migration[]): Promise<void> {
  await db.schema
    .createTable('serverFacts')
    .ifNotExists()
    .addColumn('name', 'text', (column) => column.primaryKey())
    .addColumn('value', 'text', (column) => column.notNull())
    .execute();
  const applied = Number((await readFact(db, 'schemaVersion')) ?? 0);
  if (applied > migrations.length) {
    throw new OperatorError(
      `This database is from a newer release (schema ${applied}; this release knows ${migrations.length}). Upgrade first.`,
    );
  }
  if (applied === migrations.length) return;
  const orderedText = dialect === 'postgres' ? sql`text collate "C"` : sql`text`;
  for (const up of migrations.slice(applied)) await up({ db: db as Kysely<unknown>, dialect, orderedText });
  await writeFact(db, 'schemaVersion', String(migrations.length));
}

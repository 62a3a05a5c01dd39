import { sql } from 'kysely';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '@/backend/core/config';
import { openStores } from '@/backend/core/openContext';
import { prepared } from '@/backend/core/prepared';
import { freshStores } from '@/tests/support/stores';

async function openNotes(shared?) {
  const { env, remove } = await freshStores(shared);
  const { database } = await openStores(readConfig(env));
  onTestFinished(() => database.close().then(remove));
  const db: any = database.db;
  await sql`create table notes (id text, title text, body text)`.execute(db);
  await sql`insert into notes values ('a', 'Okafor', 'one'), ('b', 'Reyes', 'two')`.execute(db);
  return { db, folder: env.DATA_DIR, all: () => db.selectFrom('notes').selectAll().orderBy('id').execute() };
}

test('a prepared query binds each run’s own values, in whatever order and number they come', async () => {
  const edit = prepared<any>()((db: any, { id, ...changes }) =>
    db.updateTable('notes').set(changes).where('id', '=', id),
  );
  for (const { db, all } of [await openNotes(false), await openNotes()]) {
    await edit(db, { id: 'a', title: 'first', body: 'second' });
    await edit(db, { body: 'third', id: 'b', title: 'fourth' });
    await Promise.all([edit(db, { id: 'a', body: null }), edit(db, { id: 'b', body: "' or 1=1 --" })]);
    expect(await all()).toEqual([
      { id: 'a', title: 'first', body: null },
      { id: 'b', title: 'fourth', body: "' or 1=1 --" },
    ]);
  }
});

test('rows follow their table when a migration changes it', async () => {
  const { db, all } = await openNotes();
  await all();
  await db.schema.alterTable('notes').dropColumn('title').execute();
  expect((await all())[0]).toEqual({ id: 'a', body: 'one' });
});

test('within ten minutes, what was deleted is in none of SQLite’s files', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const { db, folder, all } = await openNotes(false);
  const holdsName = (file) => file.startsWith('database') && readFileSync(path.join(folder, file)).includes('Okafor');
  await db.deleteFrom('notes').where('id', '=', 'a').execute();
  expect(readdirSync(folder).some(holdsName)).toBe(true);
  vi.advanceTimersByTime(10 * 60_000);
  expect(readdirSync(folder).some(holdsName)).toBe(false);
  expect(await all()).toHaveLength(1);
});

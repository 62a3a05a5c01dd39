import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../support/client';
import { assignedJob, buildFirm, logAttempt, signAffidavit } from '../support/firm';
import { runCommand } from '../support/process';
import { startTestServer } from '../support/server';
import { freshStores, onSharedStores } from '../support/stores';
import { expectWholeRecord, forThisTest, newPdf, scratchFolder } from './support';
import { readConfig } from '@/backend/core/config';
import { openStores } from '@/backend/core/openContext';
import { writeBackup } from '@/backend/modules/backup/write';

async function firmWithARecord() {
  const server = await forThisTest(startTestServer());
  const firm = await buildFirm(server);
  const job = await assignedJob(firm, { instructions: 'Zoë 李\u2028"quoted" \\ 🏠' });
  const evidence = await firm.server.upload('/evidence', ...newPdf(job));
  await logAttempt(firm.server, job, { outcome: 'servedPersonally' });
  await signAffidavit(firm.server, job);
  return { server, firm, job, evidence };
}

async function backUp(env) {
  const file = path.join(scratchFolder(), 'backup.zip');
  expect(await runCommand(['backup', file], env)).toMatchObject({ code: 0 });
  return file;
}

async function emptyStores(shared?) {
  const stores = await freshStores(shared);
  onTestFinished(stores.remove);
  return stores.env;
}

async function restored(file, shared) {
  const env = await emptyStores(shared);
  expect(await runCommand(['restore', file], env)).toMatchObject({ code: 0 });
  return forThisTest(startTestServer({ DATABASE_URL: '', S3_URL: '', ...env }));
}

test('a backup taken under load restores into an empty folder, and from there onto the other back end', async () => {
  const { server, firm, job } = await firmWithARecord();
  const busyJob = await assignedJob(firm);
  const early = await firm.server.upload('/evidence', ...newPdf(busyJob));
  let busy = true;
  const load = [true, false].map(async (deletes) => {
    for (let round = 0; busy && round < 300; round++) {
      const { id } = await firm.server.upload('/evidence', ...newPdf(busyJob));
      await (deletes ? firm.server.delete(`/evidence/${id}`) : logAttempt(firm.server, busyJob));
    }
  });
  const file = await backUp(server.env).finally(() => (busy = false));
  await Promise.all(load);
  expect(statSync(file).mode & 0o077).toBe(0);

  const copies = [await restored(file, false)];
  if (onSharedStores) copies.push(await restored(await backUp(copies[0].env), true));
  for (const copy of copies) {
    // The old token works, so the keys came along.
    const dispatcher = createClient(copy, firm.dispatcher.token);
    expect(await expectWholeRecord(dispatcher, job.id)).toEqual(await firm.dispatcher.get(`/jobs/${job.id}`));
    const { evidence } = await expectWholeRecord(dispatcher, busyJob.id);
    expect(evidence).toContainEqual(early);
    expect(evidence.length).toBeGreaterThan(1);
  }
});

test('a backup restores after other tools have added a table, or made ours again in another order', async () => {
  const { server, firm, job } = await firmWithARecord();
  await sql`create table replication as select 1 as seq`.execute(server.ctx.db);
  const stores = await openStores(readConfig(server.env));
  onTestFinished(stores.database.close);
  // pg_restore makes tables in the order of their names.
  const database = { ...stores.database, tableNames: async (db) => (await stores.database.tableNames(db)).sort() };
  const file = path.join(scratchFolder(), 'backup.zip');
  await writeBackup({ ...stores, database }, file);

  const dispatcher = createClient(await restored(file, false), firm.dispatcher.token);
  expect(await dispatcher.get(`/jobs/${job.id}`)).toEqual(await firm.dispatcher.get(`/jobs/${job.id}`));
});

test('restore refuses a damaged archive and a target in use, and changes nothing', async () => {
  const { server, firm, job } = await firmWithARecord();
  const file = await backUp(server.env);
  const whole = readFileSync(file);
  expect(await runCommand(['restore', file], server.env)).toMatchObject({
    code: 1,
    output: expect.stringContaining('in use'),
  });
  if (onSharedStores) {
    const elsewhere = { ...server.env, DATA_DIR: scratchFolder() };
    expect(await runCommand(['restore', file], elsewhere)).toMatchObject({
      code: 1,
      output: expect.stringContaining('in use'),
    });
  }
  await expectWholeRecord(firm.dispatcher, job.id);

  const flipped = Buffer.from(whole);
  flipped[whole.indexOf('%PDF-1.4') + 100] ^= 1;
  const env = await emptyStores();
  for (const damaged of [flipped, whole.subarray(0, -200)]) {
    writeFileSync(file, damaged);
    expect(await runCommand(['restore', file], env)).toMatchObject({
      code: 1,
      output: expect.stringContaining('damaged'),
    });
    expect(readdirSync(env.DATA_DIR)).toEqual([]);
  }
});

test('backup names a stored file that has gone missing', async () => {
  const { server, evidence } = await firmWithARecord();
  await server.ctx.storage.remove(evidence.objectKey);
  expect(await runCommand(['backup', path.join(scratchFolder(), 'backup.zip')], server.env)).toMatchObject({
    code: 1,
    output: expect.stringContaining(evidence.objectKey),
  });
});

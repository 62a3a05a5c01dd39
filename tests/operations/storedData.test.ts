/**
 * tests/fixtures/servers holds what each release wrote: a data folder, its backup, and its jobs as the API gave them.
 * To add this release's: WRITE_FIXTURE=1 npx vitest run storedData
 */
import { cpSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { logAttempt, signIn } from '../support/firm';
import { runCommand } from '../support/process';
import { startTestServer } from '../support/server';
import { freshStores } from '../support/stores';
import { expectWholeRecord, forThisTest, scratchFolder } from './support';
import { readConfig } from '@/backend/core/config';
import { seedDemo } from '@/backend/modules/demo/seed';
import { version } from '@/package.json';

const FIXTURES = path.resolve('tests/fixtures/servers');
const DISPATCHER = 'dana@harbor.example';

function serveCopyOf(release) {
  const DATA_DIR = scratchFolder();
  cpSync(path.join(FIXTURES, release, 'folder'), DATA_DIR, { recursive: true });
  return forThisTest(startTestServer({ DATA_DIR, DATABASE_URL: '', S3_URL: '' }));
}

async function serveBackupOf(release) {
  const { env, remove } = await freshStores();
  onTestFinished(remove);
  expect(await runCommand(['restore', path.join(FIXTURES, release, 'backup.zip')], env)).toMatchObject({ code: 0 });
  return forThisTest(startTestServer(env));
}

test.runIf(process.env.WRITE_FIXTURE)('write this release’s fixture', async () => {
  const DATA_DIR = path.join(FIXTURES, version, 'folder');
  // Fails if it exists: a released fixture never changes.
  mkdirSync(path.dirname(DATA_DIR));
  await seedDemo({ ...readConfig({ DATA_DIR, PORT: '0' }), demoCode: '123456' });
  expect(await runCommand(['backup', path.join(FIXTURES, version, 'backup.zip')], { DATA_DIR })).toMatchObject({
    code: 0,
  });
  const dispatcher = await signIn(await serveCopyOf(version), DISPATCHER);
  const jobs = await Promise.all((await dispatcher.get('/jobs')).items.map(({ id }) => dispatcher.get(`/jobs/${id}`)));
  writeFileSync(path.join(FIXTURES, version, 'jobs.json'), JSON.stringify(jobs));
});

const cases = readdirSync(FIXTURES).flatMap((release) => [
  { release, what: 'data folder', serve: serveCopyOf },
  { release, what: 'backup', serve: serveBackupOf },
]);

test.each(cases)('the $what of $release opens whole, and work goes on', async ({ release, serve }) => {
  const server = await serve(release);
  const dispatcher = await signIn(server, DISPATCHER);
  const jobs = JSON.parse(readFileSync(path.join(FIXTURES, release, 'jobs.json'), 'utf8'));
  expect((await dispatcher.get('/jobs')).items).toHaveLength(jobs.length);
  for (const job of jobs) expect(await dispatcher.get(`/jobs/${job.id}`)).toMatchObject(job);

  const [underWay] = (await dispatcher.get('/jobs?status=InProgress&q=marlow')).items;
  expect((await dispatcher.get(`/conversations/${underWay.id}/messages`)).items).toHaveLength(2);
  await logAttempt(await signIn(server, 'sam@harbor.example'), underWay);
  for (const job of jobs.filter(({ evidence }) => evidence.length > 0)) await expectWholeRecord(dispatcher, job.id);
});

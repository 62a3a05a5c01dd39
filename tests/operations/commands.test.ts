import { sql } from 'kysely';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { createClient } from '../support/client';
import { CLI, runCommand, spawnServer } from '../support/process';
import { startTestServer } from '../support/server';
import { onSharedStores } from '../support/stores';
import { forThisTest, scratchFolder } from './support';
import { readConfig, SETTING_NAMES } from '@/backend/core/config';
import { writeFact } from '@/backend/core/migrate';
import { STATUSES } from '@/domain/vocabulary';

describe('settings', () => {
  test.each([
    ['PORT', 'http'],
    ['PUBLIC_URL', 'jobs.example.com'],
    ['DATABASE_URL', 'mysql://localhost/jobs'],
    ['SMTP_URL', 'mail.example.com'],
    ['OPEN_SIGNUP', 'maybe'],
    ['REQUESTS_PER_MINUTE', '0'],
    ['S3_URL', 'https://files.example.com/bucket'],
  ])('%s=%s is refused by name', (name, value) => {
    expect(() => readConfig({ [name]: value })).toThrow(`Bad setting ${name}`);
  });

  test('a bad one stops the start', async () => {
    const { code, output } = await runCommand(['serve'], { PORT: '99999', DATA_DIR: scratchFolder() });
    expect({ code, output }).toEqual({ code: 1, output: 'Bad setting PORT: must be a whole number from 0 to 65535\n' });
  });

  test.each(['.env.example', 'docs/running.md'])('%s names them all', (file) => {
    expect(SETTING_NAMES.filter((name) => !readFileSync(file, 'utf8').includes(name))).toEqual([]);
  });
});

test.each([
  ['schemaVersion', '999', 'from a newer release'],
  ['keyFingerprint', 'of another server', 'do not belong to this database'],
])('a database whose %s is %s is refused', async (name, value, message) => {
  const server = await forThisTest(startTestServer());
  await writeFact(server.ctx.db, name, value);
  expect(await runCommand(['serve'], server.env)).toMatchObject({ code: 1, output: expect.stringContaining(message) });
});

describe.skipIf(onSharedStores)('on its own folder', () => {
  test('SQLite syncs every commit', async () => {
    const { ctx } = await forThisTest(startTestServer());
    expect((await sql`pragma synchronous`.execute(ctx.db)).rows).toEqual([{ synchronous: 2 }]);
  });

  test('only the owner can read the data', async () => {
    const { DATA_DIR } = (await forThisTest(spawnServer())).env;
    const names = ['.', ...readdirSync(DATA_DIR, { recursive: true, encoding: 'utf8' })];
    expect(names).toContain('database.sqlite');
    expect(names.filter((name) => statSync(path.join(DATA_DIR, name)).mode & 0o077)).toEqual([]);
  });

  test('the demo has a fixed code and jobs in every state, and neither opens real data nor leaves loopback', async () => {
    const demo = await forThisTest(spawnServer({ HOST: '0.0.0.0' }, [process.execPath, CLI, 'demo']));
    expect(demo.output).toContain('listening on 127.0.0.1:');
    expect(readdirSync(demo.env.DATA_DIR)).toEqual([]);

    const [client, email] = [createClient(demo), 'dana@harbor.example'];
    await client.post('/auth/start', { email });
    expect((await client.send('POST', '/auth/verify', { email, code: '654321' })).status).toBe(401);
    const { accessToken, refreshToken } = await client.post('/auth/verify', { email, code: '123456' });
    const { items } = await createClient(demo, accessToken).get('/jobs');
    expect(new Set(items.map(({ status }) => status))).toEqual(new Set(STATUSES));

    const refresh = async () => (await client.send('POST', '/auth/refresh', { refreshToken })).status;
    expect([await refresh(), await refresh()]).toEqual([200, 401]);
    await demo.kill('SIGTERM');
  });
});

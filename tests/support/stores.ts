import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const { TEST_DATABASE_URL, TEST_S3_URL } = process.env;

/** With these two set, every test server uses PostgreSQL and the bucket in place of SQLite and the disk. */
export const onSharedStores = Boolean(TEST_DATABASE_URL && TEST_S3_URL);

async function administer(statement) {
  const { Client } = await import('pg');
  const client = new Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings for an empty data folder, database and file store, and the function that removes them. */
export async function freshStores(shared = onSharedStores) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const env: Record<string, string> = { DATA_DIR: mkdtempSync(path.join(tmpdir(), 'psj-')) };
  if (shared) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = new URL(name, TEST_DATABASE_URL).href;
    Object.assign(env, {
      S3_URL: `${TEST_S3_URL}/${name}`,
      S3_ACCESS_KEY_ID: 'test',
      S3_SECRET_ACCESS_KEY: 'test-secret',
    });
  }
  return {
    env,
    async remove() {
      rmSync(env.DATA_DIR, { recursive: true, force: true });
      if (shared) await administer(`drop database ${name} with (force)`);
    },
  };
}

export const TEST_SETTINGS = { PORT: '0', OPEN_SIGNUP: 'true', REQUESTS_PER_MINUTE: '1000000', LOG_LEVEL: 'warn' };

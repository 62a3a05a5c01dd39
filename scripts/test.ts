/** `npm test`: lint, types and every test. `npm test -- STAGE...` runs only those stages. */
import { spawnSync } from 'node:child_process';
import { findChromium } from './chromium';

const { TEST_DATABASE_URL, TEST_S3_URL, ...onSqlite } = process.env;

interface Stage {
  command: string;
  env?: NodeJS.ProcessEnv;
  skippedBecause?: string;
}

const STAGES: Record<string, Stage> = {
  lint: { command: 'npm run --silent lint' },
  types: { command: 'npm run --silent types' },
  node: { command: 'npx vitest run --maxWorkers 100% --exclude tests/package' },
  postgres: {
    command: 'npx vitest run --maxWorkers 100% tests/api tests/operations',
    env: process.env,
    skippedBecause:
      TEST_DATABASE_URL && TEST_S3_URL
        ? undefined
        : 'set TEST_DATABASE_URL and TEST_S3_URL to test PostgreSQL, the bucket and several instances',
  },
  native: { command: 'npx jest --maxWorkers 2' },
  browser: {
    command: `${findChromium() ? '' : 'npx playwright install chromium && '}npm run --silent build && npx playwright test`,
  },
  phones: { command: 'npx tsx scripts/check-phones.ts' },
};

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
const outcomes = wanted.map((name) => {
  const stage = STAGES[name];
  if (!stage) throw new Error(`There is no stage "${name}". Choose from: ${Object.keys(STAGES).join(', ')}.`);
  if (stage.skippedBecause) return `${name}: skipped; ${stage.skippedBecause}`;
  console.log(`\n== ${name}\n`);
  const start = Date.now();
  const { status } = spawnSync(stage.command, { shell: true, stdio: 'inherit', env: stage.env ?? onSqlite });
  if (status !== 0) process.exitCode = 1;
  return `${name}: ${status === 0 ? 'passed' : 'FAILED'} in ${Math.round((Date.now() - start) / 1000)} s`;
});
console.log(`\n${outcomes.join('\n')}`);

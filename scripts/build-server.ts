/** Bundles the server, and each of its `*.worker.ts` threads, into dist/server. Libraries stay outside the bundle. */
import { buildSync } from 'esbuild';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const entries = readdirSync('backend', { recursive: true, encoding: 'utf8' }).filter((file) =>
  /(^cli|\.worker)\.ts$/.test(file),
);

buildSync({
  entryPoints: entries.map((file) => ({ in: path.join('backend', file), out: path.basename(file, '.ts') })),
  outdir: 'dist/server',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  packages: 'external',
  tsconfig: 'backend/tsconfig.json',
});

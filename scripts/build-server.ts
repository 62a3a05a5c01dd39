/** Bundles the server, and each of its `*.worker.ts` threads, into dist/server. Libraries stay outside the bundle. */
import { buildSync } from 'esbuild';
import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

const entries = readdirSync('backend', { recursive: true, encoding: 'utf8' }).filter((file) =>
  /(^cli|\.worker)\.ts$/.test(file),
);

rmSync('dist/server', { recursive: true, force: true });
buildSync({
  entryPoints: entries.map((file) => ({ in: path.join('backend', file), out: path.basename(file, '.ts') })),
  outdir: 'dist/server',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  format: 'esm',
  // A command loads only the libraries that it uses.
  splitting: true,
  target: 'node20',
  packages: 'external',
  tsconfig: 'backend/tsconfig.json',
});

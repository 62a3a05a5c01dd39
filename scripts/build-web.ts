/** Exports the web app into dist/web, to be served under /app/, with a service worker that lists its files. */
import { buildSync } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { expo } from './expo';

const OUTPUT = 'dist/web';

expo(['export', '--platform', 'web', '--output-dir', OUTPUT], { WEB_BASE_URL: '/app' });

const files = readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' })
  .filter((file) => statSync(path.join(OUTPUT, file)).isFile())
  .sort();
const id = files.reduce((hash, file) => hash.update(readFileSync(path.join(OUTPUT, file))), createHash('sha256'));

buildSync({
  entryPoints: ['scripts/service-worker/index.ts'],
  outfile: path.join(OUTPUT, 'service-worker.js'),
  format: 'iife',
  define: {
    BUILD: JSON.stringify({ id: id.digest('hex'), files: files.map((file) => file.replaceAll(path.sep, '/')) }),
  },
});

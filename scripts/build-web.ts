/** Exports the web app into dist/web, to be served under /app/, with a service worker that lists its files. */
import { buildSync } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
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

for (const file of files.filter((name) => /\.(js|css|ttf|wasm)$/.test(name)).map((name) => path.join(OUTPUT, name))) {
  writeFileSync(
    `${file}.br`,
    brotliCompressSync(readFileSync(file), { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}

/**
 * Metro cannot drop a library's unused exports, and three quarters of zod is languages and converters that the app
 * never calls. This bundles just the `z.name` functions that domain/ uses, for Metro to take in zod's place.
 */
const { buildSync } = require('esbuild');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const zod = require('zod');

const root = path.dirname(require.resolve('../package.json'));

/** @returns {string} the bundle's path */
function writeSlimZod() {
  const domain = path.join(root, 'domain');
  const sources = readdirSync(domain).map((file) => readFileSync(path.join(domain, file), 'utf8'));
  const named = new Set(sources.join().match(/(?<=\bz\s*\.)\w+/g));
  const used = Object.keys(zod).filter((name) => named.has(name));
  const outfile = path.join(root, 'assets/generated/zod.js');
  buildSync({
    stdin: { contents: `export { ${used.join()} } from 'zod';`, resolveDir: root },
    outfile,
    bundle: true,
    format: 'cjs',
  });
  return outfile;
}

module.exports = { writeSlimZod };

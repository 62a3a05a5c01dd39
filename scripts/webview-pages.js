/**
 * Bundles the two pages that phones run in a WebView, each with its libraries from node_modules, into one HTML
 * asset that needs no network. Metro and the test runners call `writePages` as they start.
 */
const { buildSync } = require('esbuild');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const root = path.dirname(require.resolve('../package.json'));

const ENTRIES = { mapPage: 'components/map/leaflet/page.ts', scannerPage: 'components/scanner/page.ts' };

/** @param {keyof typeof ENTRIES} name @returns {string} */
function buildPage(name) {
  const { outputFiles } = buildSync({
    absWorkingDir: root,
    entryPoints: [ENTRIES[name]],
    outdir: 'unwritten',
    write: false,
    bundle: true,
    minify: true,
    target: ['chrome90', 'safari15'],
    // Leaflet's own pictures are for controls and markers that the app does not use.
    loader: { '.wasm': 'binary', '.ttf': 'dataurl', '.png': 'empty' },
  });
  const textOf = (extension) => outputFiles.find((file) => file.path.endsWith(extension))?.text ?? '';
  return `<!doctype html>
<html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta http-equiv="Content-Security-Policy" content="connect-src 'none'; frame-src 'none'; form-action 'none'">
<style>${textOf('.css')}</style>
<body><script>${textOf('.js')}</script></body></html>`;
}

/** @returns {void} */
function writePages() {
  for (const name of Object.keys(ENTRIES)) {
    const file = path.join(root, 'assets/generated', `${name}.html`);
    const source = buildPage(name);
    // A running Metro would reload the app for a file that was only touched.
    if (!existsSync(file) || readFileSync(file, 'utf8') !== source) writeFileSync(file, source);
  }
}

module.exports = { buildPage, writePages };

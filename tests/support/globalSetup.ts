import { execSync } from 'node:child_process';
import { writePages } from '../../scripts/webview-pages';

/** Worker threads and spawned servers run from the bundle. */
export default function setup() {
  writePages();
  execSync('npm run --silent build:server', { stdio: 'inherit' });
}

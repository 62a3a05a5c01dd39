import { execSync } from 'node:child_process';

/** Worker threads and spawned servers run from the bundle. */
export default function setup() {
  execSync('npm run --silent build:server', { stdio: 'inherit' });
}

import { existsSync } from 'node:fs';
import path from 'node:path';

/** Third-party sample files, kept outside the repository. Tests that need them skip when they are absent. */
const folder = process.env.SAMPLES_DIR ?? path.resolve('../shared/samples');

export const hasSamples = existsSync(folder);
export const samplePath = (name) => path.join(folder, name);

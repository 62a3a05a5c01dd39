import path from 'node:path';

/** This file and the bundle that it ends up in both sit two folders below the package. */
export const packageRoot = path.resolve(import.meta.dirname, '../..');

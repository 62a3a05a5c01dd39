import path from 'node:path';

/** npm runs a script in the package's folder, and says in INIT_CWD where the person stood. */
export const typedPath = (typed: string): string => path.resolve(process.env.INIT_CWD ?? '.', typed);

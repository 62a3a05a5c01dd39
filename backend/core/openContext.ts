import { chmod, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { createBucketStorage } from './bucketStorage';
import type { Config } from './config';
import type { Context, Tx } from './context';
import { openDatabase, type DatabaseHandle } from './database';
import { createDiskStorage } from './diskStorage';
import { loadKeys } from './keys';
import { createLog } from './log';
import { createMailer } from './mail';
import { migrate, type Migration } from './migrate';

export type Stores = Pick<Context, 'storage' | 'tempDir' | 'cacheDir' | 'log'> & { database: DatabaseHandle };

/** The database and the files as they are, with nothing migrated or generated. */
export async function openStores(config: Config): Promise<Stores> {
  const tempDir = path.join(config.dataDir, 'tmp');
  const cacheDir = path.join(config.dataDir, 'cache');
  for (const folder of [tempDir, cacheDir]) await mkdir(folder, { recursive: true, mode: 0o700 });
  await chmod(config.dataDir, 0o700);
  const log = createLog(config.logLevel);
  const storage = config.bucket ? createBucketStorage(config.bucket) : createDiskStorage(config.dataDir);
  return { tempDir, cacheDir, log, storage, database: await openDatabase(config, log) };
}

export type ContextOverrides = Partial<Pick<Context, 'now' | 'mail'>>;

export async function openContext(
  config: Config,
  migrations: Migration[],
  overrides: ContextOverrides,
): Promise<{ ctx: Context; close(): Promise<void> }> {
  const { database, ...stores } = await openStores(config);
  const keys = await database
    .exclusively(async (db) => {
      await migrate(db, database.dialect, migrations);
      return loadKeys(db, stores);
    })
    .catch(async (error: unknown) => {
      await database.close();
      throw error;
    });

  const ctx: Context = {
    ...stores,
    config,
    keys,
    db: database.db,
    bus: await database.openBus(),
    mail: overrides.mail ?? (await createMailer(config)),
    now: overrides.now ?? (() => new Date()),
    async write(work) {
      const { result, effects } = await database.transact(async (db) => {
        const due: (() => unknown)[] = [];
        const tx: Tx = {
          db,
          ctx,
          now: ctx.now().toISOString(),
          afterCommit: (effect) => void due.push(effect),
          send: (userIds, type, data) => void due.push(() => ctx.bus.publish({ kind: 'frame', userIds, type, data })),
        };
        return { result: await work(tx), effects: due };
      });
      for (const effect of effects) {
        (async () => effect())().catch((error: unknown) => ctx.log.error('A step after a commit failed.', { error }));
      }
      return result;
    },
  };

  return {
    ctx,
    async close() {
      await ctx.bus.close();
      await database.close();
    },
  };
}

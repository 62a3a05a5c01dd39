import { existsSync, readdirSync } from 'node:fs';
import { OperatorError, readConfig, type Config } from '../core/config';
import { SECRETS_KEY } from '../core/keys';
import { openStores, type Stores } from '../core/openContext';
import { sqlitePath } from '../core/sqlite';
import type { Manifest } from '../modules/backup/format';
import { openBackup } from '../modules/backup/read';
import { restoreBackup } from '../modules/backup/restore';
import { writeBackup } from '../modules/backup/write';
import { typedPath } from './arguments';
import { countOf } from '@/domain/text';

function fileArgument(command: string, args: string[]): string {
  if (args.length !== 1) throw new OperatorError(`Usage: process-server-job ${command} FILE`);
  return typedPath(args[0]!);
}

async function withStores<Result>(config: Config, work: (stores: Stores) => Promise<Result>): Promise<Result> {
  const stores = await openStores(config);
  return work(stores).finally(() => stores.database.close());
}

const contentsOf = ({ files }: Manifest): string =>
  `the database and ${countOf(files.filter(({ key }) => key !== SECRETS_KEY).length, 'file')}`;

export async function backupCommand(args: string[]): Promise<number> {
  const target = fileArgument('backup', args);
  const config = readConfig(process.env);
  if (!config.databaseUrl && !existsSync(sqlitePath(config.dataDir))) {
    throw new OperatorError(`There is no database in DATA_DIR (${config.dataDir}).`);
  }
  const { manifest, damaged } = await withStores(config, (stores) => writeBackup(stores, target));
  console.log(`Wrote ${target}: ${contentsOf(manifest)}. It holds the server's keys; guard it.`);
  for (const key of damaged) console.error(`The stored file ${key} is missing or does not match its hash.`);
  return damaged.length > 0 ? 1 : 0;
}

export async function restoreCommand(args: string[]): Promise<number> {
  const source = fileArgument('restore', args);
  const config = readConfig(process.env);
  const contents = existsSync(config.dataDir)
    ? readdirSync(config.dataDir, { recursive: true, withFileTypes: true })
    : [];
  if (contents.some((entry) => !entry.isDirectory())) {
    throw new OperatorError(`DATA_DIR (${config.dataDir}) is in use. Restore needs an empty folder.`);
  }
  const backup = await openBackup(source);
  await withStores(config, (stores) => restoreBackup(stores, backup)).finally(backup.close);
  console.log(
    `Restored the backup of ${backup.manifest.createdAt}: ${contentsOf(backup.manifest)}, every hash checked.`,
  );
  return 0;
}

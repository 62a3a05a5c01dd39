#!/usr/bin/env node
import { config as loadEnvFile } from 'dotenv';
import { OperatorError } from './core/config';

/** Gives the exit code. */
type Command = (args: string[]) => Promise<number>;

const COMMANDS: Record<string, () => Promise<Command>> = {
  serve: async () => (await import('./scripts/serve')).serveCommand,
  demo: async () => (await import('./scripts/demo')).demoCommand,
  backup: async () => (await import('./scripts/backup')).backupCommand,
  restore: async () => (await import('./scripts/backup')).restoreCommand,
  verify: async () => (await import('./scripts/verify')).verifyCommand,
};

const USAGE = `Usage: process-server-job <command>

  serve                  Serve the API and the web app
  demo                   Serve a sample firm from a throwaway folder
  backup FILE            Write the database, files and keys to FILE
  restore FILE           Fill an empty database and file store from FILE
  verify PACKET.zip      Check a proof packet, offline
    --key FINGERPRINT    Also against the server key on an affidavit
    --history HASH       Also against the history entry on an affidavit`;

const [name = '', ...args] = process.argv.slice(2);
if (Object.hasOwn(COMMANDS, name)) {
  loadEnvFile({ quiet: true });
  process.umask(0o077);
  try {
    process.exitCode = await (await COMMANDS[name]!())(args);
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
} else {
  console.log(USAGE);
  process.exitCode = ['help', '--help', '-h'].includes(name) ? 0 : 2;
}

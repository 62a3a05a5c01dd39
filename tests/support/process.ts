import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freshStores, TEST_SETTINGS } from './stores';

export const CLI = path.resolve('dist/server/cli.mjs');

/** Runs one of the built commands to its end. */
export function runCommand(args, env = {}): Promise<{ code: number; output: string }> {
  return new Promise((resolve) => {
    execFile(process.execPath, [CLI, ...args], { env, cwd: tmpdir() }, (error, stdout, stderr) =>
      resolve({ code: error ? Number(error.code ?? 1) : 0, output: stdout + stderr }),
    );
  });
}

/**
 * The built server (`npm run build:server`) as a process of its own, for browsers, jest, benchmarks and kills.
 * `settings` are environment variables. Codes are read from its console.
 */
export async function spawnServer(settings: Record<string, string> = {}, command = [process.execPath, CLI, 'serve']) {
  const stores = await freshStores();
  const env = { ...TEST_SETTINGS, ...stores.env, ...settings };
  let output = '';
  let child;

  function printed(pattern, from): Promise<RegExpExecArray> {
    return new Promise((resolve, reject) => {
      const failed = () => reject(new Error(`The server ended:\n${output.slice(-2000)}`));
      const check = () => {
        const match = pattern.exec(output.slice(from));
        if (!match) return;
        child.off('close', failed).stdout.off('data', check);
        resolve(match);
      };
      child.once('close', failed).stdout.on('data', check);
      check();
    });
  }

  const server = {
    url: '',
    env,
    get pid() {
      return child.pid;
    },
    get output() {
      return output;
    },
    /** After `kill`, starts again on the same port and data. */
    async start() {
      child = spawn(command[0], command.slice(1), {
        cwd: stores.env.DATA_DIR,
        env: { PATH: process.env.PATH, ...env },
      });
      for (const stream of [child.stdout, child.stderr])
        stream.setEncoding('utf8').on('data', (text) => (output += text));
      [, env.PORT] = await printed(/listening on \S+:(\d+)/, output.length);
      server.url = `http://localhost:${env.PORT}`;
    },
    async kill(signal = 'SIGKILL') {
      if (child.exitCode !== null || child.signalCode) return;
      child.kill(signal);
      await once(child, 'exit');
    },
    /** The code that `request` causes to be mailed. */
    async codeFor(email, request) {
      const from = output.length;
      await request();
      const address = email.trim().toLowerCase().replace(/[.+]/g, '\\$&');
      return (await printed(new RegExp(`Mail to ${address}:(?:(?!end of mail)[^])*?^(\\d{6})$`, 'm'), from))[1];
    },
    async stop() {
      await server.kill();
      await stores.remove();
    },
  };
  await server.start();
  return server;
}

import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs Expo's command line with no account, network or telemetry. */
export function expo(args: string[], env: Record<string, string> = {}, cwd = '.'): void {
  execFileSync(process.execPath, [path.resolve('node_modules/expo/bin/cli'), ...args], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

/** Runs the server on the local network, with random codes, beside Expo's development server. */
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

const address = Object.values(networkInterfaces())
  .flat()
  .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
if (!address) {
  console.error('This computer has no network address that a phone could reach. Join the same Wi-Fi as the phone.');
  process.exit(1);
}

const url = `http://${address}:${process.env.PORT ?? 4000}`;
const children = [
  spawn(process.execPath, ['dist/server/cli.mjs', 'serve'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, HOST: '0.0.0.0', PUBLIC_URL: url },
  }),
  spawn(process.execPath, ['node_modules/expo/bin/cli', 'start', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_SERVER_URL: url, EXPO_NO_TELEMETRY: '1' },
  }),
];

const stopBoth = (): void => children.forEach((child) => child.kill());
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);

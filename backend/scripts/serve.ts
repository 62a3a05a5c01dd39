import { readConfig } from '../core/config';
import { startServer } from '../server';

/** The listeners stay, because npm and the terminal may each pass on the same Ctrl-C. */
export function untilInterrupted(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

export async function serveCommand(): Promise<number> {
  const config = readConfig(process.env);
  const server = await startServer(config);
  const interrupted = untilInterrupted();
  console.log(`Process Server Job is at ${config.publicUrl} (listening on ${config.host}:${server.port})`);
  if (!config.smtpUrl) console.log('SMTP_URL is not set, so sign-in codes and invites are printed here.');
  await interrupted;
  console.log('Stopping once the requests under way have finished.');
  await server.stop();
  return 0;
}

import pg from 'pg';
import type { Logger } from 'winston';
import { createLocalBus, type Bus, type BusEvent } from './bus';

const CHANNEL = 'process_server_job';
const RECONNECT_MS = 1000;
/** NOTIFY takes under 8,000 bytes. A longer batch goes in parts, which one transaction delivers together and in order. */
const PARTS = /.{1,7900}/g;
const LAST_PART = '.';

export async function openPostgresBus(options: pg.ClientConfig, log: Logger): Promise<Bus> {
  const local = createLocalBus();
  let client: pg.Client | null = null;
  let outgoing: BusEvent[] = [];
  let sending: Promise<void> | null = null;
  let closed = false;
  let retry: NodeJS.Timeout | undefined;

  async function connect(): Promise<void> {
    const next = new pg.Client(options);
    next.on('error', (error) => log.warn('The event connection was lost.', { error }));
    await next.connect();
    const { rows } = await next.query<{ pid: number }>('select pg_backend_pid() as pid');
    let received = '';
    next.on('notification', ({ processId, payload = '' }) => {
      if (processId === rows[0]?.pid) return;
      received += payload.slice(payload.indexOf(':') + 1);
      if (!received.endsWith(LAST_PART)) return;
      const events = JSON.parse(Buffer.from(received.slice(0, -1), 'base64').toString()) as BusEvent[];
      received = '';
      events.forEach(local.publish);
    });
    await next.query(`listen ${CHANNEL}`);
    if (closed) return next.end();
    next.once('end', reconnectSoon);
    client = next;
  }

  function reconnectSoon(): void {
    client = null;
    // Every instance has missed something: this one what it did not hear, the others what it could not say.
    if (!closed) retry = setTimeout(() => connect().then(() => publish({ kind: 'gap' }), reconnectSoon), RECONNECT_MS);
  }

  async function flush(): Promise<void> {
    while (outgoing.length > 0) {
      const text = Buffer.from(JSON.stringify(outgoing)).toString('base64') + LAST_PART;
      outgoing = [];
      // Numbered, because PostgreSQL drops a payload that repeats within a transaction.
      const parts = text.match(PARTS)!.map((part, index) => `${index}:${part}`);
      await client
        ?.query('select pg_notify($1, part) from unnest($2::text[]) as part', [CHANNEL, parts])
        .catch((error: unknown) => log.warn('Events did not reach the other instances.', { error }));
    }
    sending = null;
  }

  function publish(event: BusEvent): void {
    local.publish(event);
    outgoing.push(event);
    sending ??= flush();
  }

  await connect();
  return {
    publish,
    subscribe: local.subscribe,
    async close() {
      closed = true;
      clearTimeout(retry);
      await local.close();
      await sending;
      await client?.end();
    },
  };
}

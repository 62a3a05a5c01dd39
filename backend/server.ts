import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { OperatorError, type Config } from './core/config';
import type { Context } from './core/context';
import { createApp, messageClassesFor } from './core/http';
import { openContext, type ContextOverrides } from './core/openContext';
import { attachRealtime } from './core/realtime';
import { startTasks } from './core/tasks';
import { createThrottle } from './core/throttle';
import { migrations } from './migrations';
import { modules } from './modules';
import { authenticator } from './modules/auth/authenticate';
import { createPages } from './modules/system/pages';

/** A slow upload may take as long as it needs; only a stalled one is cut. */
const STALL_MS = 120_000;
const SHUTDOWN_GRACE_MS = 120_000;
const KEEP_ALIVE_MS = 65_000;

export interface RunningServer {
  ctx: Context;
  port: number;
  /** Takes no new requests, and lets those under way finish. */
  stop(): Promise<void>;
}

export async function startServer(config: Config, overrides: ContextOverrides = {}): Promise<RunningServer> {
  const { ctx, close } = await openContext(config, migrations, overrides);
  const gate = { authenticator, throttle: createThrottle(ctx) };
  const app = createApp(
    ctx,
    modules.flatMap(({ routes }) => routes),
    gate,
    createPages(modules),
  );
  const server = createServer(
    { ...messageClassesFor(app), requestTimeout: 0, headersTimeout: 60_000, keepAliveTimeout: KEEP_ALIVE_MS },
    app,
  ).setTimeout(STALL_MS);
  const closeSockets = attachRealtime(
    server,
    ctx,
    modules.flatMap(({ socketEvents = [] }) => socketEvents),
    gate,
  );

  try {
    await once(server.listen(config.port, config.host), 'listening');
  } catch (error) {
    await close();
    throw new OperatorError(`Cannot listen on HOST ${config.host}, PORT ${config.port}: ${(error as Error).message}`);
  }
  const { port } = server.address() as AddressInfo;
  config.publicUrl ||= `http://localhost:${port}`;
  const stopTasks = startTasks(
    ctx,
    modules.flatMap(({ tasks = [] }) => tasks),
  );

  return {
    ctx,
    port,
    async stop() {
      const closed = once(server.close(), 'close');
      closeSockets();
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await Promise.all([closed, stopTasks()]);
      clearInterval(sweep);
      clearTimeout(deadline);
      await Promise.all(modules.map((module) => module.stop?.(ctx)));
      await close();
    },
  };
}

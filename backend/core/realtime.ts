import type { IncomingMessage, Server } from 'node:http';
import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { WebSocketServer, type WebSocket } from 'ws';
import * as z from 'zod';
import { isForeignOrigin, requireAccess } from './access';
import type { Actor, Context, Member } from './context';
import { AppError, parseInput, toAppError } from './errors';
import type { Gate } from './http';
import type { SocketEvent } from './route';
import { LIMITS } from '@/domain/limits';

const HEARTBEAT_MS = 30_000;
const MAX_UNSENT_BYTES = 1024 * 1024;
const MAX_SOCKETS_PER_USER = 5000;
const CLOSE = { goingAway: 1001, restart: 1012, sessionEnded: 4401 };

const frameSchema = z.object({ type: z.string().max(64), data: z.unknown().optional() });
const frameId = z.object({ id: z.string().max(64) });

interface Connection {
  socket: WebSocket;
  sessionId: string;
  alive: boolean;
}

function transmit(socket: WebSocket, text: string): void {
  // A client that does not read is dropped; it refetches when it reconnects.
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(text);
}

function readFrame(text: string): z.infer<typeof frameSchema> {
  try {
    return frameSchema.parse(JSON.parse(text));
  } catch {
    throw new AppError('invalid', 'A frame is JSON of the form { type, data }.');
  }
}

/** Serves /ws, and returns the function that closes every socket. */
export function attachRealtime(
  server: Server,
  ctx: Context,
  events: SocketEvent[],
  { authenticator, throttle }: Gate,
): () => void {
  const byUser = new Map<string, Set<Connection>>();
  const everyone = (): Connection[] => [...byUser.values()].flatMap((connections) => [...connections]);
  const sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: LIMITS.socketFrameBytes,
    handleProtocols: () => 'bearer',
  });

  async function receive({ socket, sessionId }: Connection, userId: string, text: string): Promise<void> {
    const reply = (type: string, data: unknown): void => transmit(socket, JSON.stringify({ type, data }));
    let frame: z.infer<typeof frameSchema> | undefined;
    try {
      try {
        frame = readFrame(text);
      } finally {
        throttle(userId);
      }
      const { type, data } = frame;
      // Browsers cannot see protocol pings, so the app checks the line with a frame.
      if (type === 'ping') return reply('pong', null);
      const event = events.find((candidate) => candidate.type === type);
      if (!event) throw new AppError('invalid', 'There is no such event.');
      const actor = await authenticator.bySession(ctx, sessionId);
      requireAccess(actor, event.access);
      await event.handle({ ctx, actor: actor as Member, data: parseInput(event.data, data), reply });
    } catch (cause) {
      const error = toAppError(cause);
      if (error.status >= 500) ctx.log.error('A socket event failed.', { error });
      if (error.status === 401) return socket.close(CLOSE.sessionEnded);
      reply('error', { ...error.body.error, type: frame?.type, id: frameId.safeParse(frame?.data).data?.id });
    }
  }

  function welcome(socket: WebSocket, { id: userId, sessionId }: Actor): void {
    const connection: Connection = { socket, sessionId, alive: true };
    const connections = byUser.get(userId) ?? new Set();
    byUser.set(userId, connections.add(connection));

    // Frames are handled in order, and no more are read meanwhile.
    let turn = Promise.resolve();
    let waiting = 0;
    socket.on('message', (data) => {
      if (waiting++ === 0) socket.pause();
      turn = turn.then(async () => {
        await receive(connection, userId, String(data));
        if (--waiting === 0) socket.resume();
      });
    });
    socket.on('pong', () => (connection.alive = true));
    socket.on('error', () => socket.close());
    socket.on('close', () => {
      connections.delete(connection);
      if (connections.size === 0) byUser.delete(userId);
    });
    // The session may have ended between the handshake's check and now, when no socket was there to close.
    authenticator
      .bySession(ctx, sessionId)
      .catch((error) => socket.close(toAppError(error).status === 401 ? CLOSE.sessionEnded : CLOSE.restart));
  }

  async function admit(req: IncomingMessage): Promise<Actor> {
    if (req.url !== '/ws') throw new AppError('notFound');
    if (isForeignOrigin(ctx.config, req)) throw new AppError('foreignOrigin');
    const [scheme, token] = (req.headers['sec-websocket-protocol'] ?? '').split(/\s*,\s*/);
    if (scheme !== 'bearer' || !token) throw new AppError('unauthenticated');
    const actor = await authenticator.byToken(ctx, token);
    throttle(actor.id);
    if ((byUser.get(actor.id)?.size ?? 0) >= MAX_SOCKETS_PER_USER) throw new AppError('rateLimited');
    return actor;
  }

  server.on('upgrade', (req: IncomingMessage, stream: Duplex, head: Buffer) => {
    stream.on('error', () => stream.destroy());
    admit(req).then(
      (actor) => sockets.handleUpgrade(req, stream, head, (socket) => welcome(socket, actor)),
      (cause) => {
        const { status } = toAppError(cause);
        stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () => stream.destroy());
      },
    );
  });

  ctx.bus.subscribe((event) => {
    if (event.kind === 'frame') {
      const text = JSON.stringify({ type: event.type, data: event.data });
      for (const userId of new Set(event.userIds)) byUser.get(userId)?.forEach(({ socket }) => transmit(socket, text));
    } else if (event.kind === 'disconnect') {
      for (const { socket, sessionId } of byUser.get(event.userId) ?? []) {
        if (event.sessionIds?.includes(sessionId) ?? true) socket.close(CLOSE.sessionEnded);
      }
    } else if (event.kind === 'gap') {
      for (const { socket } of everyone()) socket.close(CLOSE.restart);
    }
  });

  /** An instance can die between ending a session and saying so. One at a time, so that requests are not held up. */
  async function closeEnded(): Promise<void> {
    for (const { socket, sessionId } of everyone()) {
      await nextTurn();
      try {
        await authenticator.bySession(ctx, sessionId);
      } catch (error) {
        if (toAppError(error).status !== 401) return;
        socket.close(CLOSE.sessionEnded);
      }
    }
  }

  const heartbeat = setInterval(() => {
    void closeEnded();
    for (const connection of everyone()) {
      if (connection.alive) connection.socket.ping();
      else connection.socket.terminate();
      connection.alive = false;
    }
  }, HEARTBEAT_MS).unref();

  return () => {
    clearInterval(heartbeat);
    sockets.close();
    for (const { socket } of everyone()) {
      socket.close(CLOSE.goingAway);
      setTimeout(() => socket.terminate(), 1000).unref();
    }
  };
}

/** One request on an item's behalf: sent as its owner, given up only on a stall, and its failure put in the queue's terms. */
import type { Api } from '../auth/client';
import { ApiFailure, readReply, refused } from '../auth/transport';
import type { Clock } from '../clock';
import type { Bytes } from '../files.types';
import { utf8 } from '../multipart';
import type { Upload, WireReply, WireRequest } from '../upload.types';
import { Setback } from './parts';

/** Bytes count as sent once the system has buffered them, and a 2 MB buffer takes 42 s to empty at 50 kB/s. */
export const STALL_MS = 60_000;

export interface Route {
  api: Pick<Api, 'authorized'>;
  upload: Upload;
  clock: Clock;
  serverUrl: string;
  userId: string;
  signal: AbortSignal;
}

export interface Message {
  method: WireRequest['method'];
  path: string;
  headers?: Record<string, string>;
  /** Made at the moment of sending, because it holds the time of sending. */
  body?(): Bytes;
  onProgress?(share: number): void;
}

function watched(route: Route, message: Message, accessToken: string): Promise<WireReply> {
  const { clock, signal } = route;
  const request = new AbortController();
  let cancelStall = (): void => {};
  let onInterrupt = (): void => {};
  let settled = false;

  const reply = new Promise<WireReply>((resolve, reject) => {
    const giveUp = (reason: string): void => {
      reject(new Setback('faulted', reason));
      request.abort();
    };
    const expectMore = (): void => {
      cancelStall();
      cancelStall = clock.after(STALL_MS, () => giveUp('The connection stalled.'));
    };
    onInterrupt = () => giveUp('Sending was interrupted.');
    if (signal.aborted) return onInterrupt();
    signal.addEventListener('abort', onInterrupt);

    const body = message.body?.();
    expectMore();
    route
      .upload({
        method: message.method,
        url: route.serverUrl + message.path,
        headers: { ...message.headers, accept: 'application/json', authorization: `Bearer ${accessToken}` },
        body,
        signal: request.signal,
        onProgress(sentBytes) {
          if (settled) return;
          expectMore();
          if (body) message.onProgress?.(sentBytes / body.length);
        },
      })
      .then(resolve, () => giveUp('The connection was lost.'));
  });
  return reply.finally(() => {
    settled = true;
    cancelStall();
    signal.removeEventListener('abort', onInterrupt);
  });
}

function asSetback(error: unknown): Setback {
  if (error instanceof Setback) return error;
  if (!(error instanceof ApiFailure)) return new Setback('faulted', 'This device could not send the item.');
  if (error.status === 401 || error.status === 429 || error.code === 'busy') {
    return new Setback('deferred', error.message, error.retryAfterMs ?? 0);
  }
  const mayPass = error.status >= 500 || error.code === 'hashMismatch';
  return new Setback(mayPass ? 'faulted' : 'refused', Object.values(error.fields)[0] ?? error.message);
}

/** Resolves with any reply but a 401. */
export async function exchange(route: Route, message: Message): Promise<WireReply> {
  const send = async (accessToken: string): Promise<WireReply> => {
    const reply = await watched(route, message, accessToken);
    if (reply.status !== 401) return reply;
    // The reply to HEAD has no body to say whose refusal it is.
    if (message.method === 'HEAD') throw refused('unauthenticated');
    return readReply(reply.status, reply.text);
  };
  try {
    return await route.api.authorized(send, route.userId);
  } catch (error) {
    // What is not from `watched` is about the session, and no fault of the item.
    if (!(error instanceof ApiFailure)) throw asSetback(error);
    throw new Setback('deferred', error.message, error.retryAfterMs ?? 0);
  }
}

/** The JSON of a successful reply from our API. Throws the Setback that any other reply means. */
export function contentOf({ status, text, header }: WireReply): unknown {
  try {
    return readReply(status, text, header('retry-after'));
  } catch (error) {
    if (error instanceof ApiFailure && error.kind === 'refused') throw asSetback(error);
    if (status === 429) throw new Setback('deferred', 'Too many requests.', Number(header('retry-after')) * 1000 || 0);
    throw new Setback(
      'faulted',
      status === 413
        ? 'Something between this device and the server refused a file of this size.'
        : `The reply (HTTP ${status}) did not come from your firm’s server.`,
    );
  }
}

export function sentAt({ clock }: Route): { sentAt: string } {
  return { sentAt: new Date(clock.now()).toISOString() };
}

export function postJson(route: Route, path: string, fields: object): Promise<WireReply> {
  const body = (): Bytes => utf8(JSON.stringify({ ...fields, ...sentAt(route) }));
  return exchange(route, { method: 'POST', path, headers: { 'content-type': 'application/json' }, body });
}

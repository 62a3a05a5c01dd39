/** The phone's radio. Every request and socket is a real one, and passes through here so that a test can spoil it. */
import http from 'node:http';
import { URL } from 'node:url';
import { DeviceEventEmitter } from 'react-native';
import { WebSocket } from 'ws';
import { multipart } from '../../support/client';
import { disk } from './disk';
import { currentRun } from './run';

const NETINFO_EVENT = 'netInfo.networkStatusDidChange';
const PACKET_BYTES = 64 * 1024;

const open = new Set<() => void>();
let connected = true;
let reportedType = 'wifi';

const netInfoState = () => ({ type: reportedType, isConnected: reportedType !== 'none', details: null });

export const network = {
  /** Every request made while connected: `{ method, url, path, headers, body }`. */
  requests: [],
  /**
   * `(request, send) => reply`, where a reply is `{ status, headers?, body }` and a throw is a lost connection.
   * `send()` passes the request on; `send({ cutAt: 0.6 })` breaks the connection after that share of its body.
   */
  intercept: null,
  /** Changes only what netinfo says: 'wifi', 'cellular' or 'none'. */
  report(type) {
    reportedType = type;
    DeviceEventEmitter.emit(NETINFO_EVENT, netInfoState());
  },
  setConnected(isConnected) {
    connected = isConnected;
    if (!connected) open.forEach((cut) => cut());
    network.report(connected ? 'wifi' : 'none');
  },
  reset() {
    Object.assign(network, { requests: [], intercept: null });
    network.setConnected(true);
  },
};

/** Calls `cut` if the network goes or the app is killed before `connection` closes. */
function track(run, connection, cut) {
  const forget = run.onEnd(cut);
  open.add(cut);
  connection.once('close', () => {
    open.delete(cut);
    forget();
  });
}

function send(run, { method, url, headers, body, onProgress }, signal, cutAt = 1) {
  return new Promise((resolve, reject) => {
    if (!run.alive || !connected || signal?.aborted) return reject(new Error('The request did not leave.'));
    const request = http.request(url, { method, headers: { ...headers, 'content-length': body.length }, agent: false });
    const cut = () => request.destroy(new Error('The network connection was lost.'));
    track(run, request, cut);
    signal?.addEventListener('abort', cut);
    request.on('error', reject).on('response', (response) => {
      const reply = (chunks) => ({
        status: response.statusCode,
        headers: response.headers,
        body: Buffer.concat(chunks),
      });
      response.toArray().then(reply).then(resolve, reject);
    });

    const last = Math.floor(body.length * cutAt);
    (function writeFrom(start) {
      if (start >= last) return cutAt < 1 ? cut() : request.end();
      const end = Math.min(last, start + PACKET_BYTES);
      request.write(body.subarray(start, end), (error) => {
        if (error || request.destroyed) return;
        onProgress?.(end);
        writeFrom(end);
      });
    })(0);
  });
}

export async function carry(run, given, signal?) {
  const { hostname, pathname } = new URL(given.url);
  if (!connected || !['localhost', '127.0.0.1'].includes(hostname)) throw new Error('Could not connect.');
  const request = { ...given, path: pathname, body: given.body ?? Buffer.alloc(0) };
  network.requests.push(request);
  const passOn = ({ cutAt = 1 } = {}) => send(run, request, signal, cutAt);
  const aborted = new Promise((_, reject) => signal?.addEventListener('abort', () => reject(new Error('Aborted'))));
  const reply: any = await Promise.race([aborted, (async () => (network.intercept ?? passOn)(request, passOn))()]);
  return { headers: {}, ...reply, body: Buffer.from(reply.body ?? '') };
}

/** React Native's FormData names a file by its URI. */
function encoded(body) {
  if (!(body instanceof FormData)) return { bytes: Buffer.from(body ?? ''), contentType: null };
  const parts = (body as any).getParts();
  const fields = Object.fromEntries(parts.map((part) => [part.fieldName, part.string]));
  const file = parts.find((part) => part.uri);
  return multipart(fields, file && { ...file, bytes: disk.read(file.uri) });
}

export function phoneFetch(url, { method = 'GET', headers = {}, body = undefined, signal = undefined } = {}) {
  const run = currentRun();
  return run.async(`${method} ${url}`, async () => {
    const { bytes, contentType } = encoded(body);
    const sent = { ...Object.fromEntries(new Headers(headers)), ...(contentType && { 'content-type': contentType }) };
    const reply = await carry(run, { method, url: String(url), headers: sent, body: bytes }, signal).catch(() => {
      throw signal?.aborted ? new DOMException('Aborted', 'AbortError') : new TypeError('Network request failed');
    });
    return new Response(reply.body.length > 0 ? reply.body : null, reply);
  });
}

export class PhoneSocket extends WebSocket {
  run = currentRun();

  constructor(url, protocols) {
    // Both platforms send the server's own address as the origin.
    super(url, protocols, { origin: new URL(url.replace(/^ws/, 'http')).origin });
    this.on('error', () => {});
    track(this.run, this, () => this.terminate());
    if (!connected || !this.run.alive) this.terminate();
  }

  emit(event, ...given) {
    return this.run?.alive !== false && super.emit(event, ...given);
  }
}

export function netInfoModule(run) {
  run.onEnd(() => DeviceEventEmitter.removeAllListeners(NETINFO_EVENT));
  return { configure() {}, addListener() {}, removeListeners() {}, getCurrentState: async () => netInfoState() };
}

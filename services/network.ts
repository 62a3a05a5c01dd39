/** Whether our server can be reached. The system's word prompts a check; the server's own answer decides. */
import { createStore } from 'zustand/vanilla';
import { transport } from './auth/transport';
import { link } from '@/services/link';
import { sessionStore } from './session';

const PROBE_TIMEOUT_MS = 10_000;
const PROBE_EVERY_MS = 3000;

export const networkStore = createStore<{ online: boolean }>(() => ({ online: true }));

let probe: { answer: Promise<boolean>; deadline: AbortController } | null = null;

async function isHealthy(serverUrl: string, deadline: AbortController): Promise<boolean> {
  const timer = setTimeout(() => deadline.abort(), PROBE_TIMEOUT_MS);
  try {
    const call = { method: 'GET', url: `${serverUrl}/health`, signal: deadline.signal } as const;
    return (await transport<{ status?: string }>(call)).status === 'ok';
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

export function checkConnection(): Promise<boolean> {
  const { serverUrl } = sessionStore.getState();
  if (!serverUrl) return Promise.resolve(false);
  if (probe) return probe.answer;
  const deadline = new AbortController();
  const answer = isHealthy(serverUrl, deadline).then((online) => {
    if (probe?.deadline !== deadline) return online;
    probe = null;
    networkStore.setState({ online });
    return online;
  });
  probe = { answer, deadline };
  return answer;
}

/** A question put to the network that the device has left says nothing about this one, and must keep nobody waiting. */
function abandonProbe(): void {
  probe?.deadline.abort();
  probe = null;
}

export interface ConnectionEvents {
  /** The device has joined a network, so a request made on the last one will never be answered. */
  onNewNetwork(): void;
  /** The app has come to the front, or the server answers again. */
  onChance(): void;
  onVisibility(inFront: boolean): void;
}

/** Keeps `networkStore` true to life until the returned function is called. */
export function watchConnection(events: ConnectionEvents): () => void {
  let inFront = true;
  const timer = setInterval(() => {
    if (inFront && !networkStore.getState().online) void checkConnection();
  }, PROBE_EVERY_MS);
  const stops = [
    () => clearInterval(timer),
    networkStore.subscribe(({ online }, before) => online && !before.online && events.onChance()),
    link.onChange((connected) => {
      abandonProbe();
      if (connected) events.onNewNetwork();
      networkStore.setState({ online: connected });
      if (connected) void checkConnection();
    }),
    link.onVisibility((visible) => {
      inFront = visible;
      events.onVisibility(visible);
      if (!visible) return;
      void checkConnection();
      events.onChance();
    }),
  ];
  void checkConnection();
  return () => stops.forEach((stop) => stop());
}

import type { Clock } from './clock';

export interface Frame {
  type: string;
  data?: unknown;
}

export interface Link {
  send(text: string): void;
  close(): void;
}

export interface LinkEvents {
  opened(): void;
  received(text: unknown): void;
  closed(): void;
}

export interface SocketDeps extends Omit<Clock, 'now'> {
  /** A token that the server has just accepted. */
  token(): Promise<string>;
  dial(token: string, events: LinkEvents): Link;
}

export type SocketState = 'stopped' | 'connecting' | 'open' | 'waiting';

export interface SocketListener {
  onState?(state: SocketState): void;
  onFrame?(frame: Frame): void;
}

export const SOCKET_TIMING = {
  connectMs: 15_000,
  quietMs: 25_000,
  pongMs: 8000,
  firstRetryMs: 500,
  longestRetryMs: 30_000,
} as const;

function parseFrame(text: unknown): Frame | null {
  try {
    const frame = JSON.parse(String(text)) as Frame;
    return typeof frame.type === 'string' ? frame : null;
  } catch {
    return null;
  }
}

/** Keeps one link to the server alive. In every state but `stopped` exactly one timer runs, so none can get stuck. */
export class SocketMachine {
  state: SocketState = 'stopped';
  private link: Link | null = null;
  /** Whatever belongs to an earlier try (a late token, a late frame) is ignored. */
  private currentTry = 0;
  private failures = 0;
  private awaitingPong = false;
  private cancelTimer: (() => void) | null = null;
  private readonly listeners = new Set<SocketListener>();

  constructor(private readonly deps: SocketDeps) {}

  listen(listener: SocketListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  start(): void {
    if (this.state !== 'stopped') return;
    this.failures = 0;
    this.connect();
  }

  stop(): void {
    this.hangUp();
    this.enter('stopped');
  }

  /** There is reason to think that the connection has changed: cut a wait short, or test an open link. */
  check(): void {
    if (this.state === 'waiting') this.connect();
    else if (this.state === 'open') this.ping();
  }

  /** Gives up on the link and tries again after a wait. */
  drop(): void {
    if (this.state !== 'open' && this.state !== 'connecting') return;
    this.hangUp();
    const { firstRetryMs, longestRetryMs } = SOCKET_TIMING;
    const longest = Math.min(firstRetryMs * 2 ** this.failures++, longestRetryMs);
    // Spread out, so that a restarted server does not meet every device at once.
    this.setTimer((longest * (1 + this.deps.random())) / 2, () => this.connect());
    this.enter('waiting');
  }

  /** False if the frame did not leave. Nothing is kept for later. */
  send(frame: Frame): boolean {
    if (this.state !== 'open') return false;
    this.link?.send(JSON.stringify(frame));
    return true;
  }

  private connect(): void {
    const thisTry = ++this.currentTry;
    const ifCurrent =
      <Value = void>(task: (value: Value) => void) =>
      (value: Value): void => {
        if (thisTry === this.currentTry) task(value);
      };
    const events: LinkEvents = {
      opened: ifCurrent(() => {
        this.awaitQuiet();
        this.enter('open');
      }),
      received: ifCurrent<unknown>((text) => this.receive(text)),
      closed: ifCurrent(() => this.drop()),
    };
    this.setTimer(SOCKET_TIMING.connectMs, () => this.drop());
    this.deps
      .token()
      .then(ifCurrent((token) => void (this.link = this.deps.dial(token, events))))
      .catch(events.closed);
    this.enter('connecting');
  }

  private receive(text: unknown): void {
    const frame = parseFrame(text);
    if (!frame || this.state !== 'open') return;
    // Opening is not enough to reset the backoff, or a server that hangs up at once would be redialled in a loop.
    if (frame.type !== 'error') this.failures = 0;
    this.awaitQuiet();
    for (const listener of [...this.listeners]) listener.onFrame?.(frame);
  }

  private awaitQuiet(): void {
    this.awaitingPong = false;
    this.setTimer(SOCKET_TIMING.quietMs, () => this.ping());
  }

  private ping(): void {
    if (this.awaitingPong) return;
    this.awaitingPong = true;
    this.setTimer(SOCKET_TIMING.pongMs, () => this.drop());
    this.send({ type: 'ping', data: {} });
  }

  private hangUp(): void {
    this.currentTry++;
    this.cancelTimer?.();
    this.link?.close();
    this.link = null;
  }

  private setTimer(ms: number, task: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.deps.after(ms, task);
  }

  private enter(state: SocketState): void {
    if (state === this.state) return;
    this.state = state;
    for (const listener of [...this.listeners]) listener.onState?.(state);
  }
}

/** Sends what is ready, one item at a time and in order, and decides what each setback means. */
import { ownerKey } from '../owner';
import type { StoredEntry } from './entry';
import type { Keeper } from './keeper';
import type { Ledger } from './ledger';
import { backoffMs, lineUp, MOST_TRIES } from './line';
import { Setback, type QueueParts, type ServerRecord } from './parts';

/** A Wi-Fi login page answers 200 too. Only our own id, author and hash prove that the item has arrived. */
function isRecordOf(entry: StoredEntry, reply: unknown): reply is ServerRecord {
  const record = reply as Partial<Record<string, unknown>> | null;
  const hashFits = entry.kind !== 'evidence' || record?.sha256 === entry.input.sha256;
  return record?.id === entry.id && record.byUserId === entry.userId && hashFits;
}

export class Sender {
  /** The item on its way. */
  active: { id: string; progress: number } | null = null;

  private enabled = false;
  private round: Promise<void> | null = null;
  /** Something changed during this round: `soon` respects a wait that the round ends in, `now` does not. */
  private again: 'soon' | 'now' | null = null;
  private cancelWait: (() => void) | null = null;
  private request: AbortController | null = null;
  /** Setbacks in a row that were no item's fault. */
  private outages = 0;

  constructor(
    private readonly ledger: Ledger,
    private readonly keeper: Keeper,
    private readonly parts: QueueParts,
    private readonly onChange: () => void,
  ) {}

  setEnabled(enabled: boolean): void {
    this.enabled = enabled;
    if (enabled) return;
    this.stopWaiting();
    this.interrupt();
  }

  /** Sends now, whatever the backoff. Resolves when all that can go has gone, or at the first wait. */
  drain(): Promise<void> {
    this.stopWaiting();
    this.again = 'now';
    return this.run();
  }

  /** Sends unless a backoff is running. */
  nudge(): void {
    if (this.cancelWait) return;
    this.again ??= 'soon';
    void this.run();
  }

  /** Gives up the request in flight, at no cost to its item. */
  interrupt(): void {
    this.request?.abort();
  }

  private stopWaiting(): void {
    this.cancelWait?.();
    this.cancelWait = null;
  }

  private run(): Promise<void> {
    return (this.round ??= this.rounds());
  }

  private async rounds(): Promise<void> {
    let waitMs: number | null;
    do {
      this.again = null;
      waitMs = await this.parts.tabs
        .exclusively(`outbox/${ownerKey(this.parts.owner)}/send`, () => this.sendReady())
        .catch(() => this.outage());
    } while (this.enabled && (this.again === 'now' || (this.again === 'soon' && waitMs === null)));
    this.round = null;
    if (this.enabled && waitMs !== null) this.cancelWait = this.parts.clock.after(waitMs, () => void this.drain());
  }

  /** Returns how long to wait before the next round, or null if nothing is left to do. */
  private async sendReady(): Promise<number | null> {
    while (this.enabled) {
      await this.keeper.settle();
      const [entry] = lineUp(this.ledger.entries).ready;
      if (!entry) return this.keeper.hasUnwrittenSeals ? this.outage() : null;
      const { transport } = this.parts;
      if (!transport.seemsOnline() && !(await transport.isReachable())) return this.outage();
      if (!this.enabled) break;
      const waitMs = await this.tryOnce(entry);
      if (waitMs !== null) return waitMs;
    }
    return null;
  }

  private outage(): number {
    return backoffMs(++this.outages, this.parts.clock.random());
  }

  private show(active: Sender['active']): void {
    if (active?.id === this.active?.id && active?.progress === this.active?.progress) return;
    this.active = active;
    this.onChange();
  }

  private async tryOnce(entry: StoredEntry): Promise<number | null> {
    const { id, file } = entry;
    const request = (this.request = new AbortController());
    let advanced = false;
    try {
      this.show({ id, progress: 0 });
      const reply = await this.parts.transport.send(await this.fitToSend(entry), {
        signal: request.signal,
        onProgress: (sentBytes) => {
          if (this.request !== request || !file) return;
          this.show({ id, progress: Math.floor(Math.min(1, sentBytes / file.sizeBytes) * 100) / 100 });
        },
        onAdvance: () => void (advanced = true),
        rememberUpload: (uploadId) => this.ledger.note(id, { uploadId }),
      });
      if (!isRecordOf(entry, reply)) throw new Setback('faulted', 'The reply did not come from your firm’s server.');
      await this.parts.onDelivered(entry, reply);
      await this.keeper.receive(id, reply).catch(() => {
        throw new Setback('deferred', 'The receipt could not be stored.');
      });
      this.outages = 0;
      return null;
    } catch (error) {
      const setback = error instanceof Setback ? error : new Setback('faulted', 'This device could not read the item.');
      return request.signal.aborted ? null : await this.afterSetback(entry, setback, advanced);
    } finally {
      this.request = null;
      this.show(null);
    }
  }

  private async fitToSend(entry: StoredEntry): Promise<StoredEntry> {
    if (entry.file && (await this.parts.files.size(entry.file.path)) !== entry.file.sizeBytes) {
      throw new Setback('refused', 'Its file is missing from this device, or damaged.');
    }
    const signed = await this.keeper.signed(entry);
    // A record flagged as unsigned is better than none, but only as the last resort.
    if (!signed.input.signature && entry.tries < MOST_TRIES - 1) {
      throw new Setback('faulted', 'This device’s signing key could not be used.');
    }
    return signed;
  }

  private async afterSetback(entry: StoredEntry, setback: Setback, advanced: boolean): Promise<number | null> {
    const { clock } = this.parts;
    if (setback.kind === 'deferred') return Math.max(setback.retryAfterMs, this.outage());
    if (setback.kind === 'faulted') {
      // A try counts against the item only if the server was there to be tried.
      if (!(await this.parts.transport.isReachable())) return this.outage();
      // Nor does one ahead of its backoff, or five open tabs would use up all five in a moment.
      const isEarly = entry.tries > 0 && Math.abs(clock.now() - entry.triedAt) < backoffMs(entry.tries, 0);
      if (isEarly && !advanced) return backoffMs(entry.tries, clock.random());
      const tries = advanced ? 1 : entry.tries + 1;
      if (tries < MOST_TRIES) {
        await this.ledger.note(entry.id, { tries, triedAt: clock.now() });
        return backoffMs(tries, clock.random());
      }
    }
    const failure = setback.kind === 'refused' ? setback.message : `Tried ${MOST_TRIES} times. ${setback.message}`;
    await this.ledger.note(entry.id, { failure });
    this.parts.onFailed(entry);
    return null;
  }
}

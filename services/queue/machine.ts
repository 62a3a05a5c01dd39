/** One owner's durable queue of attempts, scans and evidence. */
import { createStore } from 'zustand/vanilla';
import { ownerKey, type Owner } from '../owner';
import type { Amendment, NewItem, OutboxEntry, StoredEntry } from './entry';
import { Keeper } from './keeper';
import { Ledger } from './ledger';
import { lineUp } from './line';
import type { QueueParts } from './parts';
import { Sender } from './sender';

export interface QueueView {
  /** False until storage has been read. */
  loaded: boolean;
  /** Storage was asked and has not let itself be read. */
  unavailable: boolean;
  /** In sending order. */
  unsent: OutboxEntry[];
  /** The latest deliveries, newest first. */
  sent: OutboxEntry[];
  unreadable: number;
}

export const EMPTY_VIEW: QueueView = { loaded: false, unavailable: false, unsent: [], sent: [], unreadable: 0 };

/** The old list if nothing in it has changed, so that screens do not draw again. */
function keptIfSame<T>(before: T[], after: T[]): T[] {
  return before.length === after.length && before.every((item, index) => item === after[index]) ? before : after;
}

export class Queue {
  readonly view = createStore<QueueView>(() => EMPTY_VIEW);
  readonly owner: Owner;

  private readonly ledger: Ledger;
  private readonly keeper: Keeper;
  private readonly sender: Sender;
  private readonly shown = new WeakMap<StoredEntry, OutboxEntry>();
  /** While this is held, other tabs leave this one's unsealed items alone. */
  private readonly claim: Promise<() => void>;
  private readonly stopListening: () => void;

  constructor(private readonly parts: QueueParts) {
    const runId = parts.newId();
    const publish = (): void => this.publish();
    this.owner = parts.owner;
    this.ledger = new Ledger(ownerKey(parts.owner), parts, publish);
    this.keeper = new Keeper(this.ledger, parts, runId);
    this.sender = new Sender(this.ledger, this.keeper, parts, publish);
    this.claim = parts.tabs.claim(runId);
    // Every tab lines up to send, so that another carries on when the sending one is closed.
    this.stopListening = parts.tabs.onAnnounce(() => void this.refresh().then(() => this.sender.nudge()));
  }

  /** Starts sending. Resolves as `drain` does. */
  async start(): Promise<void> {
    this.sender.setEnabled(true);
    await this.refresh();
    await this.keeper.tidy();
    await this.drain();
  }

  /** Stops sending. Items can still be added and sealed, since a session can end in the middle of a capture. */
  pause(): void {
    this.sender.setEnabled(false);
  }

  close(): void {
    this.pause();
    this.stopListening();
    void this.claim.then((release) => release());
  }

  /** Removes everything of this owner's from the device, unless it could not be read: then no warning counted it. */
  async wipe(): Promise<void> {
    this.close();
    if (!this.view.getState().loaded) return;
    await this.ledger.clear();
    await this.parts.files.removeFolder(ownerKey(this.owner));
  }

  /** Resolves once the item would survive the app being killed. Rejects with an OutboxError. */
  async add(item: NewItem): Promise<OutboxEntry> {
    await this.claim;
    const entry = await this.keeper.add(item);
    this.sender.nudge();
    return this.present(entry, false);
  }

  amend(id: string, amendment: Amendment): Promise<void> {
    return this.keeper.amend(id, amendment);
  }

  async seal(id: string, amendment: Amendment = {}): Promise<void> {
    await this.keeper.seal(id, amendment);
    this.sender.nudge();
  }

  async discard(id: string): Promise<void> {
    await this.keeper.discard(id);
    if (this.sender.active?.id === id) this.sender.interrupt();
    this.sender.nudge();
  }

  /** Gives failed items a fresh set of tries, in their old places in line. */
  async retry(...ids: string[]): Promise<void> {
    for (const id of ids) await this.ledger.note(id, { tries: 0, failure: null });
    await this.drain();
  }

  drain(): Promise<void> {
    return this.sender.drain();
  }

  /** For a change of network, which leaves a request hanging on the old one. */
  redial(): Promise<void> {
    this.sender.interrupt();
    return this.drain();
  }

  /** Sends as far as a job's last item. Resolves with the number of that job's items that are still unsent. */
  async flushJob(jobId: string): Promise<number> {
    const left = (): number => this.view.getState().unsent.filter((entry) => entry.jobId === jobId).length;
    await this.refresh();
    if (left() === 0) return 0;
    let stopWatching = (): void => {};
    const emptied = new Promise<void>((resolve) => {
      stopWatching = this.view.subscribe(() => left() === 0 && resolve());
    });
    await Promise.race([this.drain(), emptied]);
    stopWatching();
    return left();
  }

  /** If storage cannot be read just now, the sender comes back to it. */
  refresh(): Promise<void> {
    return this.ledger.reload().catch(() => this.view.setState(({ loaded }) => ({ unavailable: !loaded })));
  }

  private present(entry: StoredEntry, heldBack: boolean): OutboxEntry {
    const active = this.sender.active?.id === entry.id ? this.sender.active : null;
    const state = entry.receipt ? 'done' : entry.failure ? 'failed' : active ? 'uploading' : 'queued';
    const progress = entry.receipt ? 1 : (active?.progress ?? 0);
    const before = this.shown.get(entry);
    if (before?.state === state && before.progress === progress && before.heldBack === heldBack) return before;
    const shown: OutboxEntry = { ...entry, state, progress, heldBack };
    this.shown.set(entry, shown);
    return shown;
  }

  private publish(): void {
    const { entries, unreadable } = this.ledger;
    const { heldBack } = lineUp(entries);
    const all = entries.map((entry) => this.present(entry, heldBack.has(entry.id)));
    const before = this.view.getState();
    const unsent = all.filter((entry) => !entry.receipt);
    const sent = all.filter((entry) => entry.receipt).reverse();
    this.view.setState({
      loaded: true,
      unavailable: false,
      unsent: keptIfSame(before.unsent, unsent),
      sent: keptIfSame(before.sent, sent),
      unreadable,
    });
  }
}

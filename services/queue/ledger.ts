/** One owner's entries in lasting storage. Every change is made under a lock, on entries that are up to date. */
import type { KeyValue } from '../keyValue.types';
import { OUTBOX_PREFIX, readEntry, type SendNotes, type StoredEntry } from './entry';
import type { Tabs } from './tabs.types';

/**
 * iOS keeps a value of this length in a file of its own, replaced in one step. When a value shrinks below it, that
 * file is deleted before the new value is saved, and a kill in between would lose the entry. So entries are padded.
 */
const OWN_FILE_CHARS = 1025;

export interface LedgerParts {
  keyValue: KeyValue;
  tabs: Tabs;
  /** Frees storage that holds nothing but copies, after a write has failed. */
  makeRoom(): Promise<void>;
}

export class Ledger {
  /** In sending order. */
  entries: StoredEntry[] = [];
  /** Entries that this release cannot read. They are left as they are. */
  unreadable = 0;

  private readonly prefix: string;
  /** The count of changes that `known` reflects. */
  private upTo: number | null = null;
  private known = new Map<string, { text: string; entry: StoredEntry | null }>();
  /** Notes that storage refused. A full device must still be able to send, which is what empties it. */
  private readonly unwritten = new Map<string, Partial<SendNotes>>();

  constructor(
    folder: string,
    private readonly parts: LedgerParts,
    private readonly onChange: () => void,
  ) {
    this.prefix = `${OUTBOX_PREFIX}${folder}/`;
  }

  /** Runs `task` on fresh entries, with no other change between its reads and its writes. */
  change<T>(task: () => Promise<T>): Promise<T> {
    return this.parts.tabs.exclusively(`${this.prefix}change`, async () => {
      if (this.upTo === null || this.upTo !== this.parts.tabs.changeCount()) await this.load();
      return task();
    });
  }

  reload(): Promise<void> {
    return this.change(async () => {});
  }

  has(id: string): boolean {
    return this.known.has(id);
  }

  find(id: string): StoredEntry | undefined {
    return this.entries.find((entry) => entry.id === id);
  }

  /** Tries a write again after making room for it. */
  async insisting(write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch {
      await this.parts.makeRoom();
      await write();
    }
  }

  /** Only inside `change`. */
  async put(entry: StoredEntry): Promise<void> {
    const text = JSON.stringify(entry).padEnd(OWN_FILE_CHARS);
    await this.insisting(() => this.parts.keyValue.set(this.prefix + entry.id, text));
    this.known.set(entry.id, { text, entry });
    this.written(entry.id);
  }

  /** Only inside `change`. */
  async remove(id: string): Promise<void> {
    await this.parts.keyValue.remove(this.prefix + id);
    this.known.delete(id);
    this.written(id);
  }

  clear(): Promise<void> {
    return this.parts.tabs.exclusively(`${this.prefix}change`, async () => {
      await this.parts.keyValue.clear(this.prefix);
      this.known.clear();
      this.arrange();
      this.parts.tabs.announce();
    });
  }

  /** Never fails: notes that cannot be stored are kept for as long as the app runs. */
  async note(id: string, notes: Partial<SendNotes>): Promise<void> {
    try {
      await this.change(async () => {
        const entry = this.find(id);
        if (entry) await this.put({ ...entry, ...notes });
      });
    } catch {
      this.unwritten.set(id, { ...this.unwritten.get(id), ...notes });
      this.arrange();
    }
  }

  private async load(): Promise<void> {
    const pairs = await this.parts.keyValue.list(this.prefix);
    this.known = new Map(
      pairs.map(([key, text]) => {
        const id = key.slice(this.prefix.length);
        const before = this.known.get(id);
        return [id, before?.text === text ? before : { text, entry: readEntry(text) }];
      }),
    );
    this.upTo = this.parts.tabs.changeCount();
    this.arrange();
  }

  private written(id: string): void {
    this.unwritten.delete(id);
    this.parts.tabs.announce();
    this.upTo = this.parts.tabs.changeCount();
    this.arrange();
  }

  private arrange(): void {
    const readable = [...this.known.values()].flatMap(({ entry }) => entry ?? []);
    this.unreadable = this.known.size - readable.length;
    this.entries = readable
      .map((entry) => (this.unwritten.has(entry.id) ? { ...entry, ...this.unwritten.get(entry.id) } : entry))
      .sort((a, b) => a.position - b.position);
    this.onChange();
  }
}

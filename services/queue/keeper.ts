/** The life of an entry in storage: added, amended, sealed, then receipted or discarded. */
import { EXTENSIONS } from '@/domain/fileType';
import { ownerKey } from '../owner';
import { ENTRY_FORMAT, OutboxError, type Amendment, type NewItem, type StoredEntry } from './entry';
import { checkCapture, checkFile } from './intake';
import type { Ledger } from './ledger';
import type { QueueParts, ServerRecord } from './parts';

const RECEIPTS_KEPT = 50;
const NOT_SAVED = 'Not saved: this device’s storage is full or unavailable. Free some space and try again.';

const ignore = (): void => {};

function notSaved(cause: unknown): never {
  throw cause instanceof OutboxError ? cause : new OutboxError(NOT_SAVED, { cause });
}

function amended(entry: StoredEntry, amendment: Amendment): StoredEntry {
  return { ...entry, ...checkCapture(entry.kind, { ...entry.input, ...amendment }) };
}

export class Keeper {
  /** Seals that have been asked for and are not yet in storage. */
  private readonly seals = new Map<string, Amendment>();

  constructor(
    private readonly ledger: Ledger,
    private readonly parts: QueueParts,
    private readonly runId: string,
  ) {}

  /** The file is copied inside the lock too, so that items line up in the order they were added. */
  add(item: NewItem): Promise<StoredEntry> {
    const { ledger, parts } = this;
    const id = item.input.id?.toLowerCase() ?? parts.newId();
    const adding = ledger.change(async () => {
      if (ledger.has(id)) throw new OutboxError('This is already saved.');
      const checked = item.file && (await checkFile(parts.files, item.file));
      const path = checked && `${ownerKey(parts.owner)}/${id}.${EXTENSIONS[checked.mimeType]}`;
      const draft: StoredEntry = {
        format: ENTRY_FORMAT,
        id,
        position: (ledger.entries.at(-1)?.position ?? 0) + 1,
        userId: parts.owner.userId,
        jobId: item.jobId,
        jobLabel: item.jobLabel ?? '',
        ...checkCapture(item.kind, { ...item.input, id, sha256: checked?.sha256, signerId: parts.owner.userId }),
        file: checked && path ? { path, mimeType: checked.mimeType, sizeBytes: checked.bytes.length } : null,
        sealed: false,
        addedBy: this.runId,
        tries: 0,
        triedAt: 0,
        failure: null,
        uploadId: null,
        receipt: null,
      };
      const entry = item.sealed ? await this.sealed(draft) : draft;
      try {
        if (checked && path) await ledger.insisting(() => parts.files.write(path, checked.bytes, checked.mimeType));
        await ledger.put(entry);
      } catch (error) {
        await this.erase(entry).catch(ignore);
        throw error;
      }
      return entry;
    });
    return adding.catch(notSaved);
  }

  amend(id: string, amendment: Amendment): Promise<void> {
    const amending = this.ledger.change(async () => {
      const entry = this.ledger.find(id);
      if (!entry || entry.sealed) throw new OutboxError('This item is already final and cannot be changed.');
      await this.ledger.put(amended(entry, amendment));
    });
    return amending.catch(notSaved);
  }

  /**
   * The item is safe already, so trouble with storage is not reported: the user would save it a second time.
   * The seal is written before the next send instead.
   */
  async seal(id: string, amendment: Amendment): Promise<void> {
    const entry = this.ledger.find(id);
    if (entry?.sealed || this.seals.has(id)) return;
    if (entry) amended(entry, amendment);
    this.seals.set(id, amendment);
    await this.ledger.change(() => this.writeSeals()).catch(ignore);
  }

  /** Reloads, and seals what was left open by a full disk, a killed app or a closed tab. */
  settle(): Promise<void> {
    return this.ledger.change(async () => {
      for (const { id, sealed, addedBy, input } of this.ledger.entries) {
        if (sealed || addedBy === this.runId || this.seals.has(id)) continue;
        if (await this.parts.tabs.isClaimed(addedBy)) continue;
        this.seals.set(id, input.lat == null ? { noLocationCause: input.noLocationCause ?? 'interrupted' } : {});
      }
      await this.writeSeals().catch(ignore);
    });
  }

  get hasUnwrittenSeals(): boolean {
    return this.seals.size > 0;
  }

  /** Unchanged if the device's key cannot be used just now, as on a locked phone. */
  async signed(entry: StoredEntry): Promise<StoredEntry> {
    if (entry.input.signature) return entry;
    const envelope = await this.parts.sign(entry.kind, entry.userId, entry.jobId, entry.input).catch(ignore);
    return { ...entry, input: { ...entry.input, ...envelope } } as StoredEntry;
  }

  /** The receipt is written before the file goes, so a kill between the two leaves nothing to send without its file. */
  receive(id: string, { receivedAt, late }: ServerRecord): Promise<void> {
    return this.ledger.change(async () => {
      const entry = this.ledger.find(id);
      if (!entry) return;
      const receipted = { ...entry, failure: null, uploadId: null, receipt: { receivedAt, late } };
      // Removing needs no room.
      await this.ledger.put(receipted).catch(() => this.ledger.remove(id));
      await this.removeFile(entry).catch(ignore);
      await this.dropOldReceipts().catch(ignore);
    });
  }

  /** Removes the files of delivered items that a kill left behind. A file with no entry is never assumed to be spare. */
  async tidy(): Promise<void> {
    for (const entry of this.ledger.entries) if (entry.receipt) await this.removeFile(entry).catch(ignore);
  }

  discard(id: string): Promise<void> {
    return this.ledger.change(async () => {
      const entry = this.ledger.find(id);
      if (entry) await this.erase(entry);
    });
  }

  private async sealed(entry: StoredEntry): Promise<StoredEntry> {
    return this.signed({ ...entry, sealed: true });
  }

  private async writeSeals(): Promise<void> {
    for (const [id, amendment] of this.seals) {
      const entry = this.ledger.find(id);
      if (entry && !entry.sealed) await this.ledger.put(await this.sealed(amended(entry, amendment)));
      this.seals.delete(id);
    }
  }

  private async dropOldReceipts(): Promise<void> {
    const receipts = this.ledger.entries.filter((entry) => entry.receipt);
    // A late arrival's receipt is all that its sender keeps of the job, so ordinary ones go first.
    const byWorth = [...receipts.filter((e) => !e.receipt?.late), ...receipts.filter((e) => e.receipt?.late)];
    for (const entry of byWorth.slice(0, -RECEIPTS_KEPT)) await this.erase(entry);
  }

  private async erase(entry: StoredEntry): Promise<void> {
    await this.ledger.remove(entry.id);
    await this.removeFile(entry).catch(ignore);
  }

  private async removeFile({ file }: StoredEntry): Promise<void> {
    if (file) await this.parts.files.remove(file.path);
  }
}

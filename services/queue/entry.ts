import type { CaptureInput, ParsedCapture } from '@/domain/capture';
import type { FileType } from '@/domain/limits';
import { CAPTURE_KINDS, type CaptureKind } from '@/domain/vocabulary';
import type { LocalFile } from '../files.types';

export const ENTRY_FORMAT = 1;
export const OUTBOX_PREFIX = 'outbox/';

export type Capture = { [Kind in CaptureKind]: { kind: Kind; input: ParsedCapture<Kind> } }[CaptureKind];

export interface StoredFile {
  /** Relative to the outbox's folder. */
  path: string;
  mimeType: FileType;
  sizeBytes: number;
}

/** How sending has gone so far. Losing this costs a repeated request and nothing more. */
export interface SendNotes {
  tries: number;
  /** When the last try that counted ended, by the device's clock. */
  triedAt: number;
  /** Why the item has failed. Such an item waits for the user. */
  failure: string | null;
  /** The resumable upload that holds some of the file. */
  uploadId: string | null;
}

/** What is written to storage, one to a key. A change that an older release would misread needs a new format. */
export type StoredEntry = Capture &
  SendNotes & {
    format: typeof ENTRY_FORMAT;
    id: string;
    /** The place in line. A counter, because a device's clock can go back. */
    position: number;
    userId: string;
    jobId: string;
    jobLabel: string;
    file: StoredFile | null;
    /** Until it is sealed an item can be amended and is not sent. Afterwards its content never changes. */
    sealed: boolean;
    /** The run of the app that added it, and that is expected to seal it. */
    addedBy: string;
    /** Set once the server has answered with this item's id and hash. */
    receipt: { receivedAt: string; late: boolean } | null;
  };

/** An entry as screens see it. */
export type OutboxEntry = StoredEntry & {
  state: 'queued' | 'uploading' | 'failed' | 'done';
  /** The share of the file's bytes that have left, from 0 to 1. */
  progress: number;
  /** It depends on an item that has failed. */
  heldBack: boolean;
};

export interface NewItem<Kind extends CaptureKind = CaptureKind> {
  kind: Kind;
  jobId: string;
  /** Names the job in the Outbox, also after the user has lost sight of it. */
  jobLabel?: string;
  input: Kind extends unknown ? Omit<CaptureInput<Kind>, 'sha256'> : never;
  file?: LocalFile;
  sealed: boolean;
}

export type Amendment = { [Kind in CaptureKind]: Partial<Omit<CaptureInput<Kind>, 'id' | 'sha256'>> }[CaptureKind];

/** Null for what this release cannot read: a damaged entry, or one that a newer release wrote. */
export function readEntry(text: string): StoredEntry | null {
  try {
    const entry = JSON.parse(text) as StoredEntry;
    const isWhole =
      entry.format === ENTRY_FORMAT &&
      CAPTURE_KINDS.includes(entry.kind) &&
      typeof entry.id === 'string' &&
      entry.input.id === entry.id &&
      Number.isInteger(entry.position);
    return isWhole ? entry : null;
  } catch {
    return null;
  }
}

/** A problem whose message is written for the user. */
export class OutboxError extends Error {}

/** Everything that the queue is given. It reaches no clock, storage or network by itself. */
import type { Clock } from '../clock';
import type { Envelope, ParsedCapture } from '@/domain/capture';
import type { CaptureRecords } from '@/domain/captureRecords';
import type { CaptureKind } from '@/domain/vocabulary';
import type { Files } from '../files.types';
import type { Owner } from '../owner';
import type { StoredEntry } from './entry';
import type { LedgerParts } from './ledger';

export type ServerRecord = CaptureRecords[CaptureKind];

/**
 * Why a try did not end in a record.
 * - `refused`: the server will never take it as it is.
 * - `deferred`: nothing is wrong with the item (401, 429).
 * - `faulted`: it may work next time.
 */
export class Setback extends Error {
  constructor(
    readonly kind: 'refused' | 'deferred' | 'faulted',
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export interface Delivery {
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
  /** The server has confirmed more of the file, so even a try that is cut short was not wasted. */
  onAdvance(): void;
  rememberUpload(uploadId: string | null): Promise<void>;
}

export interface Transport {
  /** Resolves with the server's reply, not yet checked. Rejects with a Setback. */
  send(entry: StoredEntry, delivery: Delivery): Promise<unknown>;
  /** What is believed now, at no cost. */
  seemsOnline(): boolean;
  /** Asks our own server whether it is there and well. */
  isReachable(): Promise<boolean>;
}

export interface QueueParts extends LedgerParts {
  owner: Owner;
  clock: Clock;
  files: Files;
  transport: Transport;
  newId(): string;
  sign(kind: CaptureKind, userId: string, jobId: string, input: ParsedCapture): Promise<Envelope>;
  /** The item shows as pending until this resolves. */
  onDelivered(entry: StoredEntry, record: ServerRecord): Promise<void>;
  onFailed(entry: StoredEntry): void;
}

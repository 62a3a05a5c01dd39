/** Holds a job's records against each other and against its files. The server does so on export, and `verify` again. */
import { setImmediate as breathe } from 'node:timers/promises';
import * as z from 'zod';
import {
  affidavitPath,
  factsPath,
  flatObject,
  originalPath,
  recordPath,
  type Hashes,
  type Manifest,
  type Records,
} from './format';
import { fingerprintOf, sha256, verifyText } from '@/backend/core/crypto';
import { canonicalJson } from '@/domain/canonical';
import { CHAIN_START, countersignedText, historyLink, type HistoryEntry, type HistoryEvent } from '@/domain/history';
import type { FileType } from '@/domain/limits';
import type { Receipt } from '@/domain/signing';

/** What an affidavit prints to tie itself to the record. */
export const printedReferences = z.object({
  affidavitId: z.string(),
  historyHead: z.object({ seq: z.number(), hash: z.string() }),
  keyFingerprint: z.string(),
});

export interface Audited extends Records, Pick<Manifest, 'jobId' | 'historyHead'> {
  serverKey: string;
  hashes: Hashes;
  affidavits: z.infer<typeof printedReferences>[];
}

export type EntryOf<Type> = HistoryEntry & { event: Extract<HistoryEvent, { type: Type }> };

export function entriesOf<Type extends HistoryEvent['type']>(history: HistoryEntry[], type: Type): EntryOf<Type>[] {
  return history.filter((entry): entry is EntryOf<Type> => entry.event.type === type);
}

function* chainFaults({ history, historyHead, jobId }: Audited): Iterable<string> {
  let previous = { seq: 0, hash: CHAIN_START };
  for (const entry of history) {
    const name = `History entry ${entry.seq}`;
    if (entry.jobId !== jobId) yield `${name} belongs to another job.`;
    if (sha256(historyLink(entry)) !== entry.hash) yield `${name} does not match its hash.`;
    if (entry.seq !== previous.seq + 1 || entry.previousHash !== previous.hash)
      yield `${name} does not follow from the entry before it.`;
    previous = entry;
  }
  if (previous.seq !== historyHead.seq || previous.hash !== historyHead.hash)
    yield `The history does not end with its head, entry ${historyHead.seq}.`;
}

function* fileFaults(hashes: Hashes, path: string, recorded: string): Iterable<string> {
  if (!hashes.has(path)) yield `${path} is missing.`;
  else if (hashes.get(path) !== recorded) yield `${path} is not the file that the history recorded.`;
}

function readStatement(text: string): z.infer<typeof flatObject> | null {
  try {
    const statement = flatObject.parse(JSON.parse(text));
    return canonicalJson(statement) === text ? statement : null;
  } catch {
    return null;
  }
}

/** A capture that the server flagged on arrival has no signature to hold it to. The flag is part of its receipt. */
export const wasSigned = ({ flags }: Receipt): boolean => !flags.includes('unsigned') && !flags.includes('unverified');

function captureCheck(audited: Audited): (entry: EntryOf<'captured'>, receipt: Receipt) => Iterable<string> {
  const keyOwners = new Map(audited.devices.map(({ publicKey, userId }) => [publicKey, userId]));
  const deleted = new Set(entriesOf(audited.history, 'evidenceDeleted').map(({ event }) => event.id));

  return function* ({ seq, byUserId, jobId, previousHash, event }, receipt) {
    const name = `The ${event.kind} ${event.id} (history entry ${seq})`;
    if (sha256(canonicalJson(receipt)) !== event.digest) yield `${name} is not what the history recorded.`;
    if (!verifyText(audited.serverKey, countersignedText(event.digest, previousHash), event.countersignature))
      yield `${name} does not match the signature that the server gave it on arrival.`;

    if (wasSigned(receipt)) {
      const { publicKey, signature, statement } = receipt;
      if (!publicKey || !signature || !verifyText(publicKey, statement, signature))
        yield `${name} does not match its device’s signature.`;
      else if (keyOwners.get(publicKey) !== byUserId) yield `${name} is signed with a key that is not its author’s.`;
    }

    const said = readStatement(receipt.statement);
    if (said?.id !== event.id || said.kind !== event.kind || said.jobId !== jobId || said.userId !== byUserId) {
      yield `${name} does not name the same item, job and person as the history.`;
    } else if (event.kind === 'evidence' && !deleted.has(event.id)) {
      const hash = String(said.sha256);
      yield* fileFaults(audited.hashes, originalPath(seq, hash, receipt.findings.mimeType as FileType), hash);
    }
  };
}

function* affidavitFaults({ history, hashes, affidavits, serverKey }: Audited): Iterable<string> {
  const byId = new Map(affidavits.map((printed) => [printed.affidavitId, printed]));
  for (const { seq, event } of entriesOf(history, 'signed')) {
    yield* fileFaults(hashes, affidavitPath(seq), event.sha256);
    yield* fileFaults(hashes, factsPath(seq), event.factsDigest);
    const printed = byId.get(event.id);
    if (!printed || history[printed.historyHead.seq - 1]?.hash !== printed.historyHead.hash)
      yield `${affidavitPath(seq)} was signed over another history than this one.`;
    if (printed && printed.keyFingerprint !== fingerprintOf(serverKey))
      yield `${affidavitPath(seq)} names another server’s key than the one that signed this packet.`;
  }
}

/** Everything that does not hold, in words. */
export async function audit(audited: Audited): Promise<string[]> {
  const faults = [...chainFaults(audited), ...affidavitFaults(audited)];
  const captured = entriesOf(audited.history, 'captured');
  const { length } = audited.captures;
  if (length !== captured.length)
    faults.push(`${recordPath('captures')} holds ${length} records, and the history ${captured.length}.`);

  const faultsOf = captureCheck(audited);
  for (const [place, entry] of captured.slice(0, length).entries()) {
    faults.push(...faultsOf(entry, audited.captures[place]!));
    await breathe();
  }
  return faults;
}

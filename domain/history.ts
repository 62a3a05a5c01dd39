/** A job's append-only history. People and devices appear by id alone. */
import * as z from 'zod';
import { canonicalJson } from './canonical';
import { CAPTURE_KINDS, STATUSES } from './vocabulary';

const value = z.union([z.string(), z.number(), z.null()]);
const status = z.enum(STATUSES);
const id = z.string();

const historyEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('created'), orgId: id, fields: z.record(z.string(), value) }),
  /** Also holds a moved pin, as `lat`, `lng` and `pinPrecision`. */
  z.object({ type: z.literal('edited'), changes: z.record(z.string(), z.object({ from: value, to: value })) }),
  z.object({ type: z.literal('assigned'), from: id.nullable(), to: id.nullable() }),
  z.object({ type: z.literal('status'), from: status, to: status, cause: z.string(), reason: z.string().nullable() }),
  /** `digest` is the SHA-256 of the capture's receipt; `countersignature` is the server's, over `countersignedText`. */
  z.object({
    type: z.literal('captured'),
    kind: z.enum(CAPTURE_KINDS),
    id,
    digest: z.string(),
    countersignature: z.string(),
    late: z.boolean(),
  }),
  /** Late attempts that count after a hand-back, or a serve that stops counting on a return for re-service. */
  z.object({ type: z.literal('recounted'), ids: z.array(id), counts: z.boolean() }),
  z.object({ type: z.literal('voided'), id, reason: z.string() }),
  z.object({ type: z.literal('evidenceDeleted'), id, sha256: z.string() }),
  z.object({ type: z.literal('signed'), id, sha256: z.string(), factsDigest: z.string() }),
]);
export type HistoryEvent = z.infer<typeof historyEvent>;

export const historyEntry = z.object({
  jobId: id,
  seq: z.number(),
  at: z.string(),
  byUserId: id,
  event: historyEvent,
  previousHash: z.string(),
  hash: z.string(),
});
export type HistoryEntry = z.infer<typeof historyEntry>;

/** The `previousHash` of a job's first entry, whose `seq` is 1. */
export const CHAIN_START = '0'.repeat(64);

/** The text whose SHA-256 is an entry's `hash`. */
export function historyLink({ jobId, seq, at, byUserId, event, previousHash }: Omit<HistoryEntry, 'hash'>): string {
  return canonicalJson({ jobId, seq, at, byUserId, event, previousHash });
}

/**
 * What the server signs on receiving a capture. Its key is not in the database, so someone who can write only there
 * cannot change the capture, or anything before it, and then mend the chain.
 */
export function countersignedText(digest: string, previousHash: string): string {
  return canonicalJson({ digest, previousHash });
}

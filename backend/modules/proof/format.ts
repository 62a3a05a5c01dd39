/** The layout of a proof packet, as docs/proof.md gives it. A packet must verify for good, so a change needs a new format. */
import * as z from 'zod';
import { evidenceCode } from '@/domain/evidence';
import { EXTENSIONS } from '@/domain/fileType';
import { historyEntry } from '@/domain/history';
import type { FileType } from '@/domain/limits';
import type { Receipt } from '@/domain/signing';
import { FLAGS } from '@/domain/vocabulary';

export const PACKET_FORMAT = 1;

export const PATHS = {
  summary: 'summary.html',
  attempts: 'attempts.csv',
  serverKey: 'server-key.pem',
  manifest: 'manifest.json',
  signature: 'manifest.sig',
  sums: 'SHA256SUMS',
} as const;

/** A file's name starts with the number of its entry in the history. */
const numbered = (seq: number): string => String(seq).padStart(5, '0');

export const originalPath = (seq: number, sha256: string, type: FileType): string =>
  `evidence/${numbered(seq)}-${evidenceCode(sha256)}.${EXTENSIONS[type]}`;
export const stampedPath = (seq: number, sha256: string): string =>
  `stamped/${numbered(seq)}-${evidenceCode(sha256)}.jpg`;
export const affidavitPath = (seq: number): string => `affidavits/${numbered(seq)}-affidavit.pdf`;
export const factsPath = (seq: number): string => `affidavits/${numbered(seq)}-facts.json`;

const digest = z.string().regex(/^[0-9a-f]{64}$/);
const text = z.string().nullable();
export const flatObject = z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]));

const receipt: z.ZodType<Receipt> = z.object({
  statement: z.string(),
  publicKey: text,
  signature: text,
  sessionId: z.string(),
  receivedAt: z.string(),
  clockOffsetMs: z.number().nullable(),
  late: z.boolean(),
  flags: z.array(z.enum(FLAGS)),
  findings: flatObject,
});

/** Each is a file under records/, with one of these to a line, in canonical JSON. */
export const RECORD_LINES = {
  history: historyEntry,
  captures: receipt,
  devices: z.object({
    id: z.string(),
    userId: z.string(),
    publicKey: z.string(),
    name: text,
    firstSeenAt: z.string(),
    retiredAt: text,
  }),
  people: z.object({ id: z.string(), name: z.string() }),
};
export type RecordName = keyof typeof RECORD_LINES;
export type Records = { [Name in RecordName]: z.infer<(typeof RECORD_LINES)[Name]>[] };

export const recordPath = (name: string): string => `records/${name}.jsonl`;

export const manifestSchema = z.object({
  packetFormat: z.literal(PACKET_FORMAT, 'This release does not know the packet’s format. Try a newer one.'),
  jobId: z.guid(),
  exportedAt: z.iso.datetime(),
  exportedBy: z.guid(),
  historyHead: z.object({ seq: z.int().min(1), hash: digest }),
  /** The SHA-256 of every file but the manifest, its signature and SHA256SUMS, by path. */
  files: z.record(z.string(), digest),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** SHA-256 by path. */
export type Hashes = ReadonlyMap<string, string>;

export function sumsLines(hashes: Hashes): string[] {
  return [...hashes].filter(([path]) => path !== PATHS.sums).map(([path, hash]) => `${hash}  ${path}\n`);
}

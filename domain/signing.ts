/**
 * The signed form of a capture. A device signs the UTF-8 of `captureStatement` with ECDSA on P-256 over SHA-256.
 * `publicKey` is the uncompressed point and `signature` is r then s, both in lower-case hexadecimal.
 */
import { canonicalJson } from './canonical';
import type { Envelope, ParsedCapture } from './capture';
import type { CaptureKind, Flag } from './vocabulary';

const STATEMENT_FORMAT = 1;

export type Statement<Kind extends CaptureKind = CaptureKind> = Partial<Omit<ParsedCapture<Kind>, keyof Envelope>> & {
  statementFormat: number;
  kind: Kind;
  id: string;
  userId: string;
  jobId: string;
  at: string;
};

/**
 * `input` has been through its schema in capture.ts. Null fields are left out, so that a later release can add
 * optional fields and an item queued before it still verifies.
 */
export function captureStatement(kind: CaptureKind, userId: string, jobId: string, input: ParsedCapture): string {
  const { signerId, publicKey, signature, sentAt, ...frozen } = input;
  const given = Object.fromEntries(Object.entries(frozen).filter(([, value]) => value != null));
  return canonicalJson({ ...given, statementFormat: STATEMENT_FORMAT, kind, userId, jobId });
}

/** A statement with all that the server observed on receiving it. The job's history holds the SHA-256 of its canonical JSON. */
export interface Receipt {
  statement: string;
  publicKey: string | null;
  signature: string | null;
  sessionId: string;
  receivedAt: string;
  clockOffsetMs: number | null;
  late: boolean;
  flags: Flag[];
  /** What the server worked out: the address or code that applied, a file's type, size and key. */
  findings: Record<string, string | number | boolean | null>;
}

import { randomUUID } from 'node:crypto';
import type { Member } from '@/backend/core/context';
import { verifyTextOffThread } from '@/backend/core/crypto';
import type { ParsedCapture } from '@/domain/capture';
import { captureStatement } from '@/domain/signing';
import type { CaptureKind } from '@/domain/vocabulary';

interface Sent<Kind extends CaptureKind> {
  kind: Kind;
  actor: Member;
  jobId: string;
  input: ParsedCapture<Kind>;
  /** When the request that carries `sentAt` began, so that a slow upload does not read as a wrong clock. */
  arrivedAt: Date;
}

export interface Arrival<Kind extends CaptureKind = CaptureKind> extends Sent<Kind> {
  id: string;
  statement: string;
  /** The key that came with it signed the statement. Whose key that is has yet to be looked up. */
  signatureHolds: boolean;
}

/** The work on a capture that needs no database. It comes before the transaction, so that it holds up no other write. */
export async function arrivalOf<Kind extends CaptureKind>(sent: Sent<Kind>): Promise<Arrival<Kind>> {
  const input = sent.input as ParsedCapture;
  const { id = randomUUID(), publicKey = '', signature = '' } = input;
  const statement = captureStatement(sent.kind, sent.actor.id, sent.jobId, { ...input, id });
  return { ...sent, id, statement, signatureHolds: await verifyTextOffThread(publicKey, statement, signature) };
}

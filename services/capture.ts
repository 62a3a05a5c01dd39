/** Stores an attempt, scan or evidence at once, and seals it when its position is known. */
import { randomUUID } from 'expo-crypto';
import type { CaptureContent, Position } from '@/domain/capture';
import type { Job } from '@/domain/job';
import type { CaptureKind } from '@/domain/vocabulary';
import type { Locator, Moment } from '@/services/location/locator';
import { outbox } from '@/services/queue';

type NewEntry = Parameters<typeof outbox.add>[0];

export type CapturedJob = Pick<Job, 'id' | 'recipientName' | 'caseNumber'>;

export type NewCapture = {
  [Kind in CaptureKind]: { kind: Kind; content: Omit<CaptureContent<Kind>, 'sha256'> };
}[CaptureKind] &
  Pick<NewEntry, 'file'> & {
    id?: string;
    /** From an earlier `mark`; by default, now. */
    moment?: Moment;
    /** Keeps the item unsealed until `releaseCapture`, so that its caption can still change. */
    hold?: boolean;
  };

export interface SavedCapture {
  id: string;
  /** Settles once the item has its position, or its reason for having none. */
  sealed: Promise<void>;
}

const heldBack = new Map<string, { locator: Locator; position: Promise<Position> }>();

export const newCaptureId = (): string => randomUUID();

export async function saveCapture(locator: Locator, job: CapturedJob, capture: NewCapture): Promise<SavedCapture> {
  const { kind, content, file, hold = false, id = newCaptureId() } = capture;
  const { at, position, settled } = capture.moment ?? locator.mark(kind === 'attempt' ? 'form' : 'shot');
  const input = { ...content, ...position, id, at, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone };
  const sealedNow = position !== null && !hold;
  const jobLabel = [job.recipientName, job.caseNumber].filter(Boolean).join(' · ');
  await outbox.add({ kind, jobId: job.id, jobLabel, input, file, sealed: sealedNow } as NewEntry);
  if (sealedNow) return { id, sealed: Promise.resolve() };

  // The item is stored either way: one that could not be written to is sealed at the next launch.
  const sealed = settled.then((found) => (hold ? outbox.amend(id, found) : outbox.seal(id, found))).catch(() => {});
  if (hold) heldBack.set(id, { locator, position: sealed.then(() => settled) });
  return { id, sealed };
}

/** An explanation for having no location can be written after the shot, as a caption can. */
export async function releaseCapture(id: string): Promise<void> {
  const held = heldBack.get(id);
  if (!held) return;
  heldBack.delete(id);
  const position = await held.position;
  const noLocationNote = position.noLocationCause && held.locator.store.getState().explanation;
  await outbox.seal(id, { ...position, noLocationNote });
}

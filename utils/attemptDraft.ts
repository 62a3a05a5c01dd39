import type { CaptureContent } from '@/domain/capture';
import { SERVED_OUTCOMES } from '@/domain/vocabulary';

export type AttemptValues = CaptureContent<'attempt'>;

export interface AttemptDraft {
  /** The id that the attempt will have. Its photos carry it from the start. */
  id: string;
  values: Partial<AttemptValues>;
  touchedAt: number;
}

/** A form that was left for longer belongs to another visit, and so do its photos. */
const SAME_VISIT_MS = 60 * 60_000;

export const isSameVisit = (draft: AttemptDraft, now: number): boolean =>
  Math.abs(now - draft.touchedAt) < SAME_VISIT_MS;

/** Leaves out what was typed into fields that the chosen outcome, or a photo, has since hidden. */
export function shownValues(values: AttemptValues, hasPhoto: boolean): AttemptValues {
  const served = SERVED_OUTCOMES.includes(values.outcome);
  return {
    ...values,
    ...(!served && { substituteDescription: undefined }),
    ...((!served || values.outcome === 'posted') && { personServed: undefined, capacity: undefined }),
    ...(hasPhoto && { noPhotoReason: undefined }),
  };
}

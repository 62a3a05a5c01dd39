import { titleOf as evidenceTitle } from '@/domain/evidence';
import { OUTCOME_LABELS } from '@/domain/vocabulary';
import type { StoredEntry } from '@/services/queue/entry';

export function titleOf({ kind, input }: StoredEntry): string {
  if (kind === 'attempt') return `Attempt: ${OUTCOME_LABELS[input.outcome]}`;
  if (kind === 'scan') return `Scan: ${input.code.slice(0, 60)}`;
  return evidenceTitle({ source: 'file', ...input, caption: input.caption ?? '' }).slice(0, 120);
}

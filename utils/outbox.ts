import { OUTCOME_LABELS } from '@/domain/vocabulary';
import type { StoredEntry } from '@/services/queue/entry';

export function titleOf(entry: StoredEntry): string {
  if (entry.kind === 'attempt') return `Attempt: ${OUTCOME_LABELS[entry.input.outcome]}`;
  if (entry.kind === 'scan') return `Scan: ${entry.input.code.slice(0, 60)}`;
  return entry.input.caption?.slice(0, 120) || (entry.input.source === 'camera' ? 'Photo' : entry.input.fileName);
}

/** "840 kB", "12.4 MB" */
export function formatSize(bytes: number): string {
  return bytes < 2 ** 20 ? `${Math.ceil(bytes / 1024)} kB` : `${(bytes / 2 ** 20).toFixed(1)} MB`;
}

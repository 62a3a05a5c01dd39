/** Who goes next, and how long to wait after a setback. */
import type { StoredEntry } from './entry';

export const MOST_TRIES = 5;
const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;

/** Doubles each time. The jitter keeps a firm's phones from returning together after an outage. */
export function backoffMs(setbacks: number, random: number): number {
  const ceiling = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (setbacks - 1));
  return Math.round(ceiling * (0.5 + random / 2));
}

export interface Line {
  /** What can be sent, in order. */
  ready: StoredEntry[];
  /** The ids of items that depend on a failed one. */
  heldBack: Set<string>;
}

/** A failed item steps aside with whatever depends on it. An unsealed one holds up the rest of its job. */
export function lineUp(entries: StoredEntry[]): Line {
  const line: Line = { ready: [], heldBack: new Set() };
  const aside = new Set<string>();
  const waiting = new Set<string>();
  const waitingJobs = new Set<string>();
  for (const entry of entries) {
    if (entry.receipt) continue;
    if (entry.failure) {
      aside.add(entry.id);
    } else if (entry.dependsOn.some((id) => aside.has(id))) {
      aside.add(entry.id);
      line.heldBack.add(entry.id);
    } else if (!entry.sealed || waitingJobs.has(entry.jobId) || entry.dependsOn.some((id) => waiting.has(id))) {
      waiting.add(entry.id);
      waitingJobs.add(entry.jobId);
    } else {
      line.ready.push(entry);
    }
  }
  return line;
}

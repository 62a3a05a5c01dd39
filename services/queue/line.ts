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
  /** The ids of photos whose attempt is ahead of them and has failed. */
  heldBack: Set<string>;
}

/** A failed item steps aside with whatever depends on it. An unsealed one holds up the rest of its job. */
export function lineUp(entries: StoredEntry[]): Line {
  const line: Line = { ready: [], heldBack: new Set() };
  const failed = new Set<unknown>();
  const waitingJobs = new Set<string>();
  for (const entry of entries) {
    if (entry.receipt) continue;
    if (entry.failure) failed.add(entry.id);
    else if (entry.kind === 'evidence' && failed.has(entry.input.attemptId)) line.heldBack.add(entry.id);
    else if (!entry.sealed || waitingJobs.has(entry.jobId)) waitingJobs.add(entry.jobId);
    else line.ready.push(entry);
  }
  return line;
}

/** Gives each thing captured on one form or camera its time and position. */
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Position } from '@/domain/capture';
import type { NoLocationCause } from '@/domain/vocabulary';
import { DEADLINE_MS, startSearch, type Fix, type Search, type SearchState } from './search';
import type { Permission, Sensor } from './sensor.types';

/** What a search found stands for "here" this long. After that, a save searches again. */
const CURRENT_MS = 30_000;
/** If that search finds nothing, a fix up to this old is still better than none; the record shows its time. */
const FALLBACK_MS = 120_000;

export type LocatorState = (SearchState | { phase: 'idle' }) & {
  /** How many captures are waiting for their position. */
  waiting: number;
  explanation: string;
};

export interface Moment {
  at: string;
  /** Null until `settled`, and then never changed. */
  position: Position | null;
  settled: Promise<Position>;
}

export interface LocatorHost {
  sensor: Sensor;
  onFix(fix: Fix): void;
  onPermission(permission: Permission): void;
  /** Reports the app leaving and entering the foreground until the returned function is called. */
  watchForeground(listener: (inForeground: boolean) => void): () => void;
}

export interface Locator {
  store: StoreApi<LocatorState>;
  /** Starts searching ahead of the save, until the returned function is called. */
  open(prompt?: boolean): () => void;
  /** Searches again, and lets the system ask for permission. */
  retry(): void;
  /** A shot needs a fix that no other capture has used; a form may share the one from its photo. */
  mark(use?: 'shot' | 'form'): Moment;
  skip(): void;
  explain(text: string): void;
}

type Finding = Fix | NoLocationCause;

function positionOf(finding: Finding, explanation: string): Position {
  if (typeof finding === 'string') return { noLocationCause: finding, noLocationNote: explanation };
  const { lat, lng, accuracyM, at, approximate, mocked } = finding;
  return { lat, lng, accuracyM, fixAt: new Date(at).toISOString(), approximate, mocked };
}

export function createLocator(host: LocatorHost): Locator {
  const store = createStore<LocatorState>(() => ({ phase: 'idle', waiting: 0, explanation: '' }));
  const waiters = new Set<(finding: Finding) => void>();
  let search: Search | null = null;
  let held: { finding: Finding; since: number; used: boolean } | null = null;
  let isOpen = false;
  let inForeground = true;
  let stopListening: (() => void) | null = null;

  function show(state: SearchState | { phase: 'idle' }): void {
    store.setState({ ...state, waiting: waiters.size, explanation: store.getState().explanation }, true);
  }

  function halt(): void {
    search?.stop();
    search = null;
    const state = store.getState();
    if (state.phase === 'locating') show({ phase: 'idle' });
    if (state.phase === 'fixed') show({ ...state, improving: false });
  }

  function settleAll(finding: Finding): void {
    for (const settle of [...waiters]) settle(finding);
  }

  /** The sensor stays on only for an open form or a capture that is still waiting. */
  function tidy(): void {
    store.setState({ waiting: waiters.size });
    if (isOpen || waiters.size > 0) return;
    halt();
    stopListening?.();
    stopListening = null;
    inForeground = true;
  }

  function onState(state: SearchState): void {
    if (state.phase !== 'fixed' || !state.improving) search = null;
    show(state);
    if (state.phase !== 'fixed' && state.phase !== 'failed') return;
    const finding = state.phase === 'fixed' ? state.fix : state.cause;
    if (state.phase === 'fixed') host.onFix(state.fix);
    if (held?.finding !== finding || state.phase === 'failed') {
      held = { finding, since: state.phase === 'fixed' ? state.fix.heldSince : Date.now(), used: waiters.size > 0 };
    }
    settleAll(finding);
  }

  function onForeground(now: boolean): void {
    if (now === inForeground || search?.prompting) return;
    inForeground = now;
    if (now) return void (isOpen && begin(false));
    halt();
    settleAll('interrupted');
  }

  function begin(prompt: boolean): void {
    stopListening ??= host.watchForeground(onForeground);
    search?.stop();
    // An old failure must not speak for a search that is under way.
    if (typeof held?.finding === 'string') held = null;
    show({ phase: 'locating' });
    search = startSearch(host.sensor, { prompt, onState, onPermission: host.onPermission });
  }

  function heldFor(use: 'shot' | 'form', maxAgeMs: number): Finding | null {
    if (!held || (use === 'shot' && held.used)) return null;
    const age = Date.now() - held.since;
    return age >= 0 && age <= maxAgeMs ? held.finding : null;
  }

  function mark(use: 'shot' | 'form' = 'shot'): Moment {
    const at = new Date().toISOString();
    const current = heldFor(use, CURRENT_MS);
    const fallback = heldFor(use, FALLBACK_MS);
    if (held) held.used = true;
    const ready = current ?? (inForeground ? null : 'interrupted');
    if (ready) {
      const position = positionOf(ready, store.getState().explanation);
      return { at, position, settled: Promise.resolve(position) };
    }

    let resolve: (position: Position) => void;
    const moment: Moment = { at, position: null, settled: new Promise((given) => (resolve = given)) };
    const unanswered = (): boolean => store.getState().phase === 'asking' || Boolean(search?.prompting);
    const deadline = setTimeout(() => settle(unanswered() ? 'denied' : 'timedOut'), DEADLINE_MS);
    function settle(finding: Finding): void {
      clearTimeout(deadline);
      waiters.delete(settle);
      const lost = finding === 'timedOut' || finding === 'interrupted';
      const kept = lost && typeof fallback === 'object' ? (fallback ?? finding) : finding;
      moment.position = positionOf(kept, store.getState().explanation);
      resolve(moment.position);
      tidy();
    }
    waiters.add(settle);
    tidy();
    // A search that already has a fix would only report readings better than that one.
    if (!search || store.getState().phase === 'fixed') begin(false);
    return moment;
  }

  return {
    store,
    open(prompt = false) {
      isOpen = true;
      begin(prompt);
      return () => {
        isOpen = false;
        tidy();
      };
    },
    retry: () => void ((isOpen || waiters.size > 0) && begin(true)),
    mark,
    skip: () => settleAll('skipped'),
    explain: (explanation) => store.setState({ explanation }),
  };
}

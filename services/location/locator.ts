/** Gives each thing captured on one form or camera its time and position. */
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Position } from '@/domain/capture';
import { distanceM } from '@/domain/geo';
import type { NoLocationCause } from '@/domain/vocabulary';
import { DEADLINE_MS, isPoor, startSearch, type Fix, type Search, type SearchState } from './search';
import type { Permission, Sensor } from './sensor.types';

/** What a search found stands for "here" this long. After that, a save searches again. */
const CURRENT_MS = 30_000;
/** If that search does no good, a form keeps the fix that it showed, up to this old. The record has the fix's time. */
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
  isInForeground(): boolean;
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

/** A poor fix whose circle holds the earlier one says nothing against it. */
function betterOf(finding: Finding, earlier: Finding | null): Finding {
  if (earlier === null || typeof earlier === 'string') return finding;
  if (typeof finding === 'string') return finding === 'timedOut' || finding === 'interrupted' ? earlier : finding;
  const onlyVaguer = isPoor(finding) && !isPoor(earlier) && distanceM(finding, earlier) <= finding.accuracyM!;
  return onlyVaguer && !finding.mocked ? earlier : finding;
}

export function createLocator(host: LocatorHost): Locator {
  const store = createStore<LocatorState>(() => ({ phase: 'idle', waiting: 0, explanation: '' }));
  const waiters = new Set<(finding: Finding) => void>();
  let search: Search | null = null;
  let held: { finding: Finding; since: number; used: boolean } | null = null;
  let isOpen = false;
  /** A search is owed when the app is back in the foreground. */
  let paused = false;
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

  function onForeground(inForeground: boolean): void {
    if (inForeground) return void (paused && begin(false));
    if (search?.prompting) return;
    paused = true;
    halt();
    settleAll('interrupted');
  }

  function begin(prompt: boolean): void {
    if (!isOpen && waiters.size === 0) return;
    stopListening ??= host.watchForeground(onForeground);
    // Android hands over a picker's result just before it says that the app is back.
    paused = !host.isInForeground();
    if (paused) return;
    search?.stop();
    // An old failure must not speak for a search that is under way.
    if (typeof held?.finding === 'string') held = null;
    show({ phase: 'locating' });
    search = startSearch(host.sensor, { prompt, onState, onPermission: host.onPermission, onLateAnswer });
  }

  /** What has been sealed stays as it is, but a form that is still open gets another search. */
  function onLateAnswer(): void {
    if (!search) begin(false);
  }

  function heldFor(use: 'shot' | 'form', maxAgeMs: number): Finding | null {
    if (!held || (use === 'shot' && (held.used || held.finding === 'timedOut'))) return null;
    const age = Date.now() - held.since;
    return age >= 0 && age <= maxAgeMs ? held.finding : null;
  }

  function whyNoFix(): NoLocationCause {
    if (paused) return 'interrupted';
    return store.getState().phase === 'asking' || search?.prompting ? 'denied' : 'timedOut';
  }

  function mark(use: 'shot' | 'form' = 'shot'): Moment {
    const at = new Date().toISOString();
    const current = heldFor(use, CURRENT_MS);
    const earlier = use === 'form' ? heldFor(use, FALLBACK_MS) : null;
    if (held) held.used = true;
    if (current) {
      const position = positionOf(current, store.getState().explanation);
      return { at, position, settled: Promise.resolve(position) };
    }

    let resolve: (position: Position) => void;
    const moment: Moment = { at, position: null, settled: new Promise((given) => (resolve = given)) };
    const deadline = setTimeout(() => settle(whyNoFix()), DEADLINE_MS);
    function settle(finding: Finding): void {
      clearTimeout(deadline);
      waiters.delete(settle);
      // Timers stand still while a device sleeps, and a fix from after that is of another place.
      const overslept = typeof finding === 'object' && Date.now() - Date.parse(at) > DEADLINE_MS;
      moment.position = positionOf(betterOf(overslept ? 'timedOut' : finding, earlier), store.getState().explanation);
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
    retry: () => begin(true),
    mark,
    skip: () => settleAll('skipped'),
    explain: (explanation) => store.setState({ explanation }),
  };
}

/** The one cache of server data. It holds one user's data at a time, and a saved copy for reading offline. */
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { keyValue } from '@/services/keyValue';
import { ApiFailure } from './auth/transport';
import { checkConnection } from './network';
import { ownerKey, signedInOwner } from './owner';
import { CACHE_PREFIX, SavedCache } from './queryCache/saved';
import { session, sessionStore } from './session';

const SAVE_DELAY_MS = 250;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error) => void (error instanceof ApiFailure && error.kind === 'unreachable' && checkConnection()),
  }),
  defaultOptions: {
    // The system can be wrong about being offline, so every request is tried.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 15_000,
      gcTime: Infinity,
      retry: (failures, error) => failures < 2 && error instanceof ApiFailure && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

export const cacheStore = createStore<{ restoring: boolean }>(() => ({ restoring: false }));

let current: { key: string; saved: SavedCache } | null = null;
let saveTimer: ReturnType<typeof setTimeout> | undefined;
let emptied: Promise<unknown> = Promise.resolve();
let restored: Promise<unknown> = Promise.resolve();

export async function saveCacheNow(): Promise<void> {
  clearTimeout(saveTimer);
  saveTimer = undefined;
  if (!cacheStore.getState().restoring) await current?.saved.save();
}

/** Resolves once the change would outlive a kill. */
export async function changeSavedCache(change: () => void): Promise<void> {
  const mine = current;
  await restored;
  if (!mine || mine !== current) return;
  change();
  await saveCacheNow();
}

/** Gives the cache's storage up, for something that cannot be fetched again. */
export async function evictSavedCache(): Promise<void> {
  await (current?.saved.evict() ?? keyValue.clear(CACHE_PREFIX));
}

function followSession(): void {
  const state = sessionStore.getState();
  if (state.status === 'loading') return;
  const owner = signedInOwner(state);
  const key = owner && ownerKey(owner);
  if (key && key === current?.key) return;

  const stopped = current?.saved.stop();
  if (current) queryClient.clear();
  current = owner && key ? { key, saved: new SavedCache(queryClient, keyValue, key, owner.userId) } : null;
  cacheStore.setState({ restoring: current !== null });
  // A session that is revoked, as on a lost phone, takes the cached jobs with it just as signing out does.
  if (stopped || !current) emptied = Promise.resolve(stopped).then(() => keyValue.clear(CACHE_PREFIX).catch(() => {}));

  const mine = current;
  restored = emptied.then(async () => {
    await mine?.saved.restore();
    if (mine && mine === current) cacheStore.setState({ restoring: false });
  });
}

queryClient.getQueryCache().subscribe(({ type }) => {
  if (current && (type === 'updated' || type === 'removed')) saveTimer ??= setTimeout(saveCacheNow, SAVE_DELAY_MS);
});
sessionStore.subscribe(followSession);
session.onSignOut(() => emptied);
followSession();

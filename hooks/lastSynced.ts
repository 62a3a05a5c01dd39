import { useSyncExternalStore } from 'react';
import { useAge } from '@/hooks/ticking';
import { queryClient } from '@/services/queryCache';

/** The query that fetches everything kept for reading offline. Its data is the time at which it last finished. */
export const SYNC_KEY = ['offlineSync'];

const subscribe = (listener: () => void): (() => void) =>
  queryClient.getQueryCache().subscribe(({ query }) => query.queryKey[0] === SYNC_KEY[0] && listener());
const syncedAt = (): number | undefined => queryClient.getQueryData<number>(SYNC_KEY);

/** "5 min ago", or null if the device has never synced. */
export function useLastSynced(): string | null {
  return useAge(useSyncExternalStore(subscribe, syncedAt));
}

import { useEffect, useState, useSyncExternalStore } from 'react';
import { formatAge } from '@/domain/time';
import { queryClient } from '@/services/queryCache';

/** The query that fetches everything kept for reading offline. Its data is the time at which it last finished. */
export const SYNC_KEY = ['offlineSync'];

const subscribe = (listener: () => void): (() => void) =>
  queryClient.getQueryCache().subscribe(({ query }) => query.queryKey[0] === SYNC_KEY[0] && listener());
const syncedAt = (): number | undefined => queryClient.getQueryData<number>(SYNC_KEY);

/** "5 min ago", or null if the device has never synced. */
export function useLastSynced(): string | null {
  const at = useSyncExternalStore(subscribe, syncedAt);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 30_000);
    return () => clearInterval(timer);
  }, []);
  return at === undefined ? null : formatAge(now - at);
}

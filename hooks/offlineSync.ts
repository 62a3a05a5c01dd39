import { useEffect } from 'react';
import { useIsRestoringCache } from '@/hooks/cache';
import { SYNC_KEY } from '@/hooks/lastSynced';
import { useSession } from '@/hooks/session';
import { startOfflineSync } from '@/services/offlineSync';

/** For the shell. Does nothing until a member of an organization is signed in. */
export function useOfflineSync(): void {
  const { status, user } = useSession();
  const ready = !useIsRestoringCache() && status === 'signedIn';
  const { id, role } = user ?? {};
  useEffect(() => (ready && id && role ? startOfflineSync({ id, role }, SYNC_KEY) : undefined), [ready, id, role]);
}

import type { ReactElement } from 'react';
import { usePickerRecovery } from '@/hooks/evidenceHandOver';
import { useOfflineSync } from '@/hooks/offlineSync';
import { useRealtime } from '@/hooks/realtime';

/** What runs for as long as a member of an organization is signed in. */
export function MemberServices(): ReactElement | null {
  useRealtime();
  useOfflineSync();
  usePickerRecovery();
  return null;
}

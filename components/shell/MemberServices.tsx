import type { ReactElement } from 'react';
import { PasskeyOffer } from '@/components/auth/PasskeyOffer';
import { usePickerRecovery } from '@/hooks/evidenceHandOver';
import { useOfflineSync } from '@/hooks/offlineSync';
import { useOwnProfileSync } from '@/hooks/people';
import { useRealtime } from '@/hooks/realtime';

/** What runs for as long as a member of an organization is signed in. */
export function MemberServices(): ReactElement {
  useRealtime();
  useOfflineSync();
  usePickerRecovery();
  useOwnProfileSync();
  return <PasskeyOffer />;
}

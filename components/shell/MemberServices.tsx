import type { ReactElement } from 'react';
import { usePickerRecovery } from '@/hooks/evidenceHandOver';

/** What runs for as long as a member of an organization is signed in. */
export function MemberServices(): ReactElement | null {
  usePickerRecovery();
  return null;
}

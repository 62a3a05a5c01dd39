import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { ScanResult } from '@/domain/capture';

export const RESULT_LOOK: Record<ScanResult, { label: string; tone: Tone; icon: IconName }> = {
  verified: { label: 'Verified', tone: 'success', icon: 'shield-checkmark' },
  mismatch: { label: 'Mismatch', tone: 'warning', icon: 'warning' },
  recorded: { label: 'Recorded', tone: 'accent', icon: 'barcode-outline' },
};

import type { IconName } from '@/constants/icons';
import type { CaptureKind } from '@/domain/vocabulary';

export const CAPTURE_ICONS: Record<CaptureKind, IconName> = {
  attempt: 'walk-outline',
  scan: 'barcode-outline',
  evidence: 'camera-outline',
};

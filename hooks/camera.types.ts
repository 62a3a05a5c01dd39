import type { RefObject } from 'react';
import type { ReadyFile } from '@/services/photos';

export type CameraStatus = 'starting' | 'ready' | 'denied' | 'unavailable';

export interface CameraControl<View> {
  view: RefObject<View | null>;
  allowed: boolean;
  status: CameraStatus;
  /** For the viewfinder to say that it shows a picture, or cannot. */
  report(status: CameraStatus): void;
  hasTorch: boolean;
  torch: boolean;
  setTorch(on: boolean): void;
  retry(): void;
  take(): Promise<ReadyFile>;
}

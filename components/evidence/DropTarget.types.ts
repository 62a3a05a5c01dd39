import type { ReactNode } from 'react';
import type { PickedFile } from '@/services/pickers.types';

export interface DropTargetProps {
  /** Null where files are not taken. */
  onFiles: ((files: PickedFile[]) => void) | null;
  children: ReactNode;
}

import type { ReactElement } from 'react';

export interface OverlayProps {
  visible: boolean;
  label: string;
  placement: 'bottom' | 'center';
  onClose: () => void;
  /** Called once the overlay is gone. iOS presents nothing else until then. */
  onClosed?: () => void;
  children: ReactElement;
}

import type { ReactNode } from 'react';
import type { DropTargetProps } from './DropTarget.types';

/** Phones have nothing to drop from. */
export function DropTarget({ children }: DropTargetProps): ReactNode {
  return children;
}

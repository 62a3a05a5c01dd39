import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PullDownProps {
  /** The part that is dragged. What lies beneath it is left free to scroll. */
  handle: ReactNode;
  onPulled: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

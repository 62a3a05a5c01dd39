import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { layout } from '@/constants/theme';

let keyboardHeight = 0;

/** A browser reports no keyboard: it shrinks the window. */
function followKeyboard(changed: () => void): () => void {
  function take(height: number): void {
    keyboardHeight = height;
    changed();
  }
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => take(endCoordinates.height)),
    Keyboard.addListener('keyboardDidHide', () => take(0)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** True when little height is left: on a phone on its side, or a small one with its keyboard up. */
export function useIsCramped(): boolean {
  const { height } = useWindowDimensions();
  return useSyncExternalStore(followKeyboard, () => height - keyboardHeight < layout.crampedBelow);
}

export function useIsKeyboardUp(): boolean {
  return useSyncExternalStore(followKeyboard, () => keyboardHeight > 0);
}

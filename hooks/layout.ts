import { router, type Href } from 'expo-router';
import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space } from '@/constants/theme';

/** True inside the tab screens, over which the dock floats. */
export const UnderDockContext = createContext(false);

export function useIsWide(): boolean {
  return useWindowDimensions().width >= layout.officeFrom;
}

/** How far the dock's lower edge is from the bottom of the screen. */
export function useDockOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, space.md);
}

/** The height at the bottom of this screen that the dock or the home bar takes. */
export function useBottomClearance(): number {
  const underDock = useContext(UnderDockContext);
  const wide = useIsWide();
  const dockOffset = useDockOffset();
  const { bottom } = useSafeAreaInsets();
  return underDock && !wide ? dockOffset + layout.dockHeight : bottom;
}

/** The centred column that a scrolling page lays its content in. */
export function useColumnStyle(): ViewStyle {
  return {
    flexGrow: 1,
    width: '100%',
    maxWidth: layout.column,
    alignSelf: 'center',
    padding: space.gutter,
    paddingBottom: space.gutter + useBottomClearance(),
  };
}

/** A page opened from a link has nothing behind it, and goes to `fallback`. */
export function useGoBack(fallback: Href): () => void {
  return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}

let reducedMotion = false;

export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(reducedMotion);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => {
      reducedMotion = enabled;
      setReduced(enabled);
    });
  }, []);
  return reduced;
}

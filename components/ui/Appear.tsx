import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/layout';

const STAGGER_MS = 40;
/** Rows beyond the first screenful are simply there, or scrolling would show them arriving. */
const MOST_STAGGERED = 6;

interface Props {
  /** Its place in a list. */
  index?: number;
  fromAbove?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Springs into place once. It is legible from the first frame. */
export function Appear({ index = 0, fromAbove, style, children }: Props): ReactElement {
  const still = useReducedMotion() || index >= MOST_STAGGERED;
  const [translateY] = useState(() => new Animated.Value(still ? 0 : space.lg * (fromAbove ? -1 : 1)));
  useEffect(() => {
    if (still) return translateY.setValue(0);
    const useNativeDriver = process.env.EXPO_OS !== 'web';
    const spring = Animated.spring(translateY, {
      toValue: 0,
      speed: 24,
      delay: index * STAGGER_MS,
      restDisplacementThreshold: 0.5,
      restSpeedThreshold: 5,
      useNativeDriver,
    });
    spring.start();
    return spring.stop;
  }, [still, index, translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}

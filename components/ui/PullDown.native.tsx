import { useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { radius } from '@/constants/theme';
import { makeStyles } from '@/hooks/theme';
import type { PullDownProps } from './PullDown.types';

const TAP_SLOP = 10;
const FAR_ENOUGH = 120;
/** A flick counts for as far as it would coast in this time. */
const COAST_SECONDS = 0.15;

export function PullDown({ handle, onPulled, style, children }: PullDownProps): ReactElement {
  const styles = useStyles();
  const [translateY] = useState(() => new Animated.Value(0));
  const pull = Gesture.Pan()
    .withTestId('pull-down')
    .runOnJS(true)
    .activeOffsetY(TAP_SLOP)
    .onUpdate(({ translationY }) => translateY.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, released) => {
      if (released && translationY + velocityY * COAST_SECONDS > FAR_ENOUGH) onPulled();
      else Animated.spring(translateY, { toValue: 0, overshootClamping: true, useNativeDriver: true }).start();
    });
  return (
    <Animated.View style={[style, { transform: [{ translateY }] }]}>
      {/* On Android a modal is a window of its own, and needs its own root. */}
      <GestureHandlerRootView style={styles.root}>
        <GestureDetector gesture={pull}>
          <View>
            {handle}
            <View style={styles.grip} />
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}

const useStyles = makeStyles((t) => ({
  root: { flex: 0 },
  grip: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: t.colors.glassEdge,
  },
}));

import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/theme';
import { makeStyles } from '@/hooks/theme';
import { FITTED, MAX_SCALE, moveZoom, type Offset } from '@/utils/zoom';

const DOUBLE_TAP_MS = 300;
const MIDDLE: Offset = { x: 0, y: 0 };

/** Where the fingers are, on the page. */
interface Grip extends Offset {
  fingers: number;
  spread: number;
}

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [a = nativeEvent, b = a] = nativeEvent.touches;
  return {
    fingers: nativeEvent.touches.length,
    x: (a.pageX + b.pageX) / 2,
    y: (a.pageY + b.pageY) / 2,
    spread: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) || 1,
  };
}

/** Fills its parent. Pinch, double tap or the two buttons zoom, and a drag pans. */
export function Zoomable({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [zoom, setZoom] = useState(FITTED);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const gesture = useRef<{ grip?: Grip; middle: Offset; tappedAt: number }>({ middle: MIDDLE, tappedAt: 0 });

  function move(factor: number, from: Offset, to?: Offset): void {
    setZoom((present) => moveZoom(present, frame, factor, from, to));
  }
  function inFrame({ x, y }: Offset): Offset {
    return { x: x - gesture.current.middle.x, y: y - gesture.current.middle.y };
  }
  function grab(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    const doubleTap = event.timeStamp - gesture.current.tappedAt < DOUBLE_TAP_MS;
    const middle = { x: pageX - locationX + frame.width / 2, y: pageY - locationY + frame.height / 2 };
    const grip = gripOf(event);
    gesture.current = { grip, middle, tappedAt: doubleTap ? 0 : event.timeStamp };
    if (doubleTap) move(zoom.scale > 1 ? 0 : 3, inFrame(grip));
  }
  function drag(event: GestureResponderEvent): void {
    const before = gesture.current.grip;
    const now = gripOf(event);
    gesture.current.grip = now;
    if (before?.fingers === now.fingers) move(now.spread / before.spread, inFrame(before), inFrame(now));
  }

  const { x, y, scale } = zoom;
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <View style={[StyleSheet.absoluteFill, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}>
        {children}
      </View>
      <View
        style={[StyleSheet.absoluteFill, styles.surface]}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grab}
        onResponderMove={drag}
      />
      <View style={[styles.buttons, { marginBottom: bottom }]}>
        <IconButton
          icon="remove"
          label="Zoom out"
          variant="glass"
          round
          style={styles.button}
          disabled={scale === 1}
          onPress={() => move(0.5, MIDDLE)}
        />
        <IconButton
          icon="add"
          label="Zoom in"
          variant="glass"
          round
          style={styles.button}
          disabled={scale === MAX_SCALE}
          onPress={() => move(2, MIDDLE)}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  frame: { flex: 1, overflow: 'hidden' },
  // A browser would otherwise take a pinch or drag for the page.
  surface: { touchAction: 'none', userSelect: 'none' },
  buttons: { position: 'absolute', right: space.md, bottom: space.md, flexDirection: 'row', gap: space.sm },
  button: { backgroundColor: t.colors.scrim },
}));

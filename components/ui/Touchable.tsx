import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '@/hooks/haptics';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  label?: string;
  feel?: 'light' | 'medium';
  style?: StyleProp<ViewStyle>;
}

/** What every control is made of: it shrinks a little and ticks when pressed. */
export function Touchable({ onPress, label, feel = 'light', style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      onPress={() => {
        haptics[feel]();
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { transform: [{ scale: 0.98 }], opacity: 0.85 } });

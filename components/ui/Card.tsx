import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, type Tone } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  /** The accessible name of a card that can be pressed; by default its text. */
  label?: string;
  tone?: Tone;
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, label, tone, padded = true, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const look = [
    styles.card,
    padded ? styles.padded : styles.bare,
    tone && { borderColor: theme.tint(tone).edge },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} label={label} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

const useStyles = makeStyles((t) => ({
  card: {
    backgroundColor: t.colors.card,
    borderColor: t.colors.edge,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: t.shadows.card,
  },
  padded: { padding: space.lg, gap: space.md },
  bare: { overflow: 'hidden' },
}));

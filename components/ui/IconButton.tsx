import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH, type ColorName, type Tone } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/theme';
import { CountPill } from './CountPill';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `glass` is for coloured grounds, such as the header. */
  variant?: 'tinted' | 'glass' | 'plain' | 'primary';
  tone?: Tone;
  badge?: number;
  round?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: Props): ReactElement {
  const { icon, label, onPress, variant = 'tinted', tone = 'accent', badge = 0, round, disabled, style } = props;
  const styles = useStyles();
  const { fill, edge } = useTheme().tint(tone);
  const colors: Record<typeof variant, ColorName> = {
    tinted: tone,
    glass: 'onColor',
    plain: props.tone ?? 'muted',
    primary: 'onPrimary',
  };
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        variant === 'glass' && styles.glass,
        variant === 'tinted' && { backgroundColor: fill, borderColor: edge, borderWidth: 1 },
        (round || variant === 'primary') && styles.round,
        disabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && <Gradient name="primary" style={[StyleSheet.absoluteFill, styles.round]} />}
      <Icon name={icon} size={21} color={colors[variant]} style={styles.icon} />
      <CountPill count={badge} tone={props.tone} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = makeStyles((t) => ({
  button: { width: TOUCH, height: TOUCH, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  glass: { backgroundColor: t.colors.glass, borderColor: t.colors.glassEdge, borderWidth: 1 },
  round: { borderRadius: TOUCH / 2 },
  disabled: { opacity: 0.45 },
  icon: { zIndex: 1 },
  badge: { position: 'absolute', top: -6, right: -6, zIndex: 2 },
}));

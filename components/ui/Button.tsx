import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, TOUCH, type ColorName } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/theme';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'outline' | 'text' | 'danger';

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLOR: Record<Variant, ColorName> = {
  primary: 'onPrimary',
  outline: 'accent',
  text: 'accent',
  danger: 'onColor',
};

export function Button(props: Props): ReactElement {
  const { label, onPress, variant = 'primary', icon, loading = false, disabled = false, compact, style } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = disabled ? 'muted' : LABEL_COLOR[variant];
  const look = disabled && variant !== 'text' ? 'disabled' : variant;
  return (
    <Touchable
      label={props['aria-label'] ?? label}
      onPress={onPress}
      feel={variant === 'text' ? 'light' : 'medium'}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.button, compact && styles.compact, styles[look], style]}
    >
      {look === 'primary' && <Gradient name="primary" style={[StyleSheet.absoluteFill, styles.fill]} />}
      {/* The label keeps its place under the spinner, so the button does not change size. */}
      <View style={[styles.content, loading && styles.hidden]}>
        {icon && <Icon name={icon} size={compact ? 17 : 20} color={color} />}
        <Text variant={compact ? 'body' : 'button'} weight="semiBold" color={color} center style={styles.label}>
          {label}
        </Text>
      </View>
      {loading && <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const useStyles = makeStyles((t) => ({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: TOUCH, paddingHorizontal: space.md, paddingVertical: space.xs },
  primary: { backgroundColor: t.gradients.primary[1], boxShadow: t.shadows.glow },
  outline: { borderWidth: 2, borderColor: t.colors.accent },
  text: {},
  danger: { backgroundColor: t.colors.solidDanger },
  disabled: { backgroundColor: t.tint('neutral').fill, borderWidth: 1, borderColor: t.tint('neutral').edge },
  fill: { borderRadius: radius.button },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
}));

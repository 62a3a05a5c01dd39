import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, TOUCH, type Tone } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
}

/** A small label; with `onPress`, a control of full touch size. */
export function Chip({ label, tone, icon, onPress, selected, role = 'button' }: Props): ReactElement {
  const styles = useStyles();
  const color = tone ?? (selected ? 'accent' : 'neutral');
  const { fill, edge, color: strong } = useTheme().tint(color);
  const shownIcon = selected && role !== 'button' ? 'checkmark' : icon;
  const content = (
    <>
      {shownIcon && <Icon name={shownIcon} size={onPress ? 16 : 13} color={color} />}
      <Text variant={onPress ? 'meta' : 'chip'} weight="semiBold" color={color} style={styles.label}>
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View style={[styles.chip, { backgroundColor: fill, borderColor: edge }]}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      onPress={onPress}
      style={[styles.chip, styles.control, selected && { backgroundColor: fill, borderColor: strong }]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles((t) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 5,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
  control: {
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    backgroundColor: t.colors.card,
    borderColor: t.colors.edge,
  },
  label: { flexShrink: 1 },
}));

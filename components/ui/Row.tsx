import type { ReactElement, ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { space, type Tone } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  left?: ReactNode;
  right?: ReactNode;
  onPress?: () => void;
  toggle?: { value: boolean; onChange: (value: boolean) => void };
  disabled?: boolean;
  danger?: boolean;
}

/** One line of an unpadded Card. */
export function Row(props: Props): ReactElement {
  const { label, hint, value, icon, tone, left, right, onPress, toggle, disabled, danger } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const thumb = { thumbColor: colors.onColor, activeThumbColor: colors.onColor };
  const content = (
    <>
      {left ?? (icon && <IconTile icon={icon} tone={disabled ? 'neutral' : danger ? 'danger' : tone} />)}
      <View style={styles.texts}>
        <View style={styles.words}>
          <Text variant="label" color={disabled ? 'muted' : danger ? 'danger' : 'title'}>
            {label}
          </Text>
          {Boolean(hint) && <Text variant="meta">{hint}</Text>}
        </View>
        {Boolean(value) && <Text variant="meta">{value}</Text>}
      </View>
      {right}
      {toggle && (
        <Switch
          aria-label={label}
          value={toggle.value}
          onValueChange={toggle.onChange}
          disabled={disabled}
          trackColor={{ false: colors.fieldEdge, true: colors.accent }}
          hitSlop={space.md}
          style={process.env.EXPO_OS === 'web' && styles.webSwitch}
          {...thumb}
        />
      )}
      {onPress && !right && !disabled && <Icon name="chevron-forward" size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles((t) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    // The card clips the first row's line.
    marginTop: -1,
    borderTopWidth: 1,
    borderTopColor: t.colors.edge,
    outlineOffset: -3,
  },
  webSwitch: { width: 48, height: 24 },
  // Where the two do not fit side by side, the value goes beneath.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 132 },
}));

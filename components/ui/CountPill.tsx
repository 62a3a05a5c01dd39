import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, type Tone } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/theme';
import { Text } from './Text';

interface Props {
  count: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function CountPill({ count, tone = 'danger', style }: Props): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View style={[styles.pill, { backgroundColor: colors[tone] }, style]}>
      <Text variant="chip" color="page" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  pill: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

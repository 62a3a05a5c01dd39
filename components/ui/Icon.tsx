import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';

export type { IconName };

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decoration only: the control or text beside it carries the name. */
export function Icon({ name, size = 20, color = 'muted', style }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} style={style} />;
}

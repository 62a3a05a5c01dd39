import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import type { GradientName } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Gradient({ name, ...rest }: ViewProps & { name: GradientName }): ReactElement {
  return <LinearGradient colors={useTheme().gradients[name]} start={TOP_LEFT} end={BOTTOM_RIGHT} {...rest} />;
}

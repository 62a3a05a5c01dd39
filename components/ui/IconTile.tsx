import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 36 }: Props): ReactElement {
  const { fill, edge } = useTheme().tint(tone);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        borderWidth: 1,
        borderColor: edge,
        backgroundColor: fill,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  label: string;
  value: string | null | undefined;
  icon?: IconName;
  children?: ReactNode;
}

/** A labelled value that can be copied. A fact nobody entered is left out. */
export function Fact({ label, value, icon, children }: Props): ReactElement | null {
  if (!value) return null;
  return (
    <View style={styles.fact}>
      {icon && <IconTile icon={icon} />}
      <View style={styles.words}>
        <Text variant="meta">{label}</Text>
        <Text variant="label" selectable>
          {value}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fact: { flexDirection: 'row', gap: space.md }, words: { flex: 1 } });

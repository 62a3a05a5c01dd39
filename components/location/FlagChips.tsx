import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/constants/theme';
import { describeFlags, type FlaggedCapture } from '@/domain/flags';

export function FlagChips({ capture }: { capture: FlaggedCapture }): ReactElement | null {
  const flags = describeFlags(capture);
  if (flags.length === 0) return null;
  return (
    <View style={styles.chips}>
      {flags.map(({ id, label }) => (
        <Chip key={id} label={label} tone="warning" icon="flag" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });

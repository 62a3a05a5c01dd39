import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { radius, space, type Tone } from '@/constants/theme';

export interface Stat {
  icon: IconName;
  label: string;
  /** A stat with no value is left out. */
  value: string | null | undefined;
  tone?: Tone;
}

export function StatTiles({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View style={styles.tiles}>
      {stats
        .filter(({ value }) => value)
        .map(({ icon, label, value, tone }) => (
          <Card key={label} style={styles.tile}>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.words}>
              <Text variant="meta">{label}</Text>
              <Text variant="label" weight="bold">
                {value}
              </Text>
            </View>
          </Card>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.button,
  },
  words: { flex: 1 },
});

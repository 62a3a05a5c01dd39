import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

export function CardHeading({ icon, title, hint }: { icon: IconName; title: string; hint: string }): ReactElement {
  return (
    <View style={styles.line}>
      <IconTile icon={icon} size={48} />
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="cardTitle">
          {title}
        </Text>
        <Text variant="meta">{hint}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { describeFlags, type FlaggedCapture } from '@/domain/flags';
import { makeStyles } from '@/hooks/theme';

/** Each of a capture's flags, with what it means. */
export function FlagNotes({ capture }: { capture: FlaggedCapture }): ReactElement | null {
  const styles = useStyles();
  const flags = describeFlags(capture);
  if (flags.length === 0) return null;
  return (
    <View role="list" aria-label="Flags" style={styles.notes}>
      {flags.map(({ id, label, detail }) => (
        <View key={id} role="listitem" style={styles.note}>
          <Icon name="flag" size={14} color="warning" style={styles.icon} />
          <View style={styles.words}>
            <Text variant="meta" weight="semiBold" color="warning">
              {label}
            </Text>
            <Text variant="meta" color="body">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  notes: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: t.tint('warning').edge,
    backgroundColor: t.tint('warning').fill,
  },
  note: { flexDirection: 'row', gap: space.sm },
  icon: { marginTop: 2 },
  words: { flex: 1 },
}));

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { countOf } from '@/domain/text';
import { useOutbox } from '@/hooks/queue';
import { titleOf } from '@/utils/outbox';
import { SaveOutButtons } from './SaveOutButtons';

/** For the sign-in screen: the unsent items of a user whose session has lapsed. */
export function WaitingItems({ userId, canSave }: { userId: string; canSave?: boolean }): ReactElement | null {
  const entries = useOutbox().filter((entry) => entry.userId === userId);
  const [open, setOpen] = useState(false);
  if (entries.length === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="time"
        title={`${countOf(entries.length, 'unsent item')} on this device`}
        message="Nothing is lost. Sending carries on when the same person signs in again."
        action={canSave ? { label: 'Save copies', onPress: () => setOpen(true) } : undefined}
      />
      <Sheet visible={open} title="Save copies" onClose={() => setOpen(false)}>
        {entries.map((entry) => (
          <View key={entry.id}>
            <Text variant="label" weight="semiBold" numberOfLines={2}>
              {titleOf(entry)}
            </Text>
            <Text variant="meta">{entry.jobLabel}</Text>
            <View style={styles.row}>
              <SaveOutButtons entry={entry} />
            </View>
          </View>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap' } });

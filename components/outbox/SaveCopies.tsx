import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { OutboxEntry } from '@/services/queue/entry';
import { titleOf } from '@/utils/outbox';
import { SaveOutButtons } from './SaveOutButtons';

/** The way out for items that never fail because they are never tried: no server, or no session. */
export function SaveCopies({ entries }: { entries: OutboxEntry[] }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Save copies" icon="download-outline" variant="text" compact onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title="Save copies"
        subtitle="The items stay here, and are still sent"
        onClose={() => setOpen(false)}
      >
        <Choices entries={entries} />
      </Sheet>
    </>
  );
}

function Choices({ entries }: { entries: OutboxEntry[] }): ReactElement[] {
  return entries.map((entry) => (
    <View key={entry.id}>
      <Text variant="label" weight="semiBold" numberOfLines={2}>
        {titleOf(entry)}
      </Text>
      <Text variant="meta">{entry.jobLabel}</Text>
      <View style={styles.row}>
        <SaveOutButtons entry={entry} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap' } });

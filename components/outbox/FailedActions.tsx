import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/theme';
import { showBanner } from '@/hooks/banner';
import { outbox } from '@/hooks/queue';
import type { OutboxEntry } from '@/services/queue/entry';
import { SaveOutButtons } from './SaveOutButtons';

export function FailedActions({ entry }: { entry: OutboxEntry }): ReactElement {
  const [asking, setAsking] = useState(false);

  function discard(): void {
    setAsking(false);
    outbox.discard(entry.id).catch(() => showBanner({ tone: 'danger', title: 'The item could not be discarded' }));
  }

  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        <Button
          label="Retry"
          icon="refresh"
          variant="outline"
          compact
          style={styles.retry}
          onPress={() => void outbox.retry(entry.id)}
        />
        <IconButton icon="trash-outline" label="Discard" tone="danger" onPress={() => setAsking(true)} />
      </View>
      <View style={styles.row}>
        <SaveOutButtons entry={entry} />
      </View>
      <Dialog
        visible={asking}
        tone="danger"
        icon="trash"
        title="Discard this item?"
        message="Your firm has not confirmed receiving it, so this may be the only copy. It cannot be brought back."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        onConfirm={discard}
        onCancel={() => setAsking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
  retry: { flex: 1 },
});

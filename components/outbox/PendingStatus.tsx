import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PendingBadge } from '@/components/ui/PendingBadge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { space } from '@/constants/theme';
import type { OutboxEntry } from '@/services/queue/entry';
import { titleOf } from '@/utils/outbox';

export function PendingStatus({ entry }: { entry: OutboxEntry }): ReactElement {
  const isUploading = entry.state === 'uploading';
  return (
    <View style={styles.stack}>
      <PendingBadge state={isUploading && !entry.file ? 'sending' : entry.state} />
      {isUploading && entry.file && <ProgressBar value={entry.progress} label={`Uploading ${titleOf(entry)}`} />}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm } });

import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { formatBytes } from '@/domain/evidence';
import { formatMoment } from '@/domain/time';
import { useTimeZone } from '@/hooks/today';
import type { OutboxEntry } from '@/services/queue/entry';
import { titleOf } from '@/utils/outbox';
import { FailedActions } from './FailedActions';
import { ItemPicture } from './ItemPicture';
import { PendingStatus } from './PendingStatus';

interface Props {
  entry: OutboxEntry;
  /** Names the item's job and leads to it, for a list that mixes jobs. */
  withJob?: boolean;
}

function remarkOn({ state, file, progress, receipt, heldBack, sealed, tries, input }: OutboxEntry): string | null {
  if (receipt?.late) return 'The job had moved on, so this was stored as a late arrival and the office was told.';
  if (state === 'uploading' && file)
    return `${formatBytes(progress * file.sizeBytes)} of ${formatBytes(file.sizeBytes)}`;
  if (state !== 'queued') return null;
  if (heldBack) return 'Waits for its attempt, which failed.';
  if (!sealed) return input.lat == null && !input.noLocationCause ? 'Saved. Finding the location…' : 'Saved.';
  return tries > 0 ? 'Not sent yet. Trying again shortly.' : null;
}

/** An item that is on its way, or the receipt of one that has arrived. */
export const PendingItem = memo(function PendingItem({ entry, withJob }: Props): ReactElement {
  const when = formatMoment(entry.input.at, useTimeZone());
  const size = entry.file && formatBytes(entry.file.sizeBytes).replace(' ', '\u00a0');
  const remark = remarkOn(entry);
  return (
    <Card tone={entry.failure ? 'danger' : undefined} testID="outbox-item">
      <View style={styles.line}>
        <ItemPicture entry={entry} />
        <View style={styles.words}>
          <Text variant="label" weight="semiBold" numberOfLines={2}>
            {titleOf(entry)}
          </Text>
          {withJob && Boolean(entry.jobLabel) && <Text numberOfLines={1}>{entry.jobLabel}</Text>}
          <Text variant="meta">{size ? `${when} · ${size}` : when}</Text>
          <View style={styles.status}>
            <PendingStatus entry={entry} />
            {remark && <Text variant="meta">{remark}</Text>}
            {entry.failure && <Text color="danger">{entry.failure}</Text>}
          </View>
        </View>
        {/* Of a late arrival the sender keeps the receipt, and perhaps not the job. */}
        {withJob && !entry.receipt?.late && (
          <View style={styles.link}>
            <IconButton
              icon="chevron-forward"
              label={`Open job ${entry.jobLabel}`}
              variant="plain"
              onPress={() => router.push(`/jobs/${entry.jobId}`)}
            />
          </View>
        )}
      </View>
      {entry.failure && <FailedActions entry={entry} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  link: { marginHorizontal: -space.md },
  status: { marginTop: space.sm, gap: space.xs + 2 },
});

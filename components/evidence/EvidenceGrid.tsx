import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { PendingStatus } from '@/components/outbox/PendingStatus';
import { Button } from '@/components/ui/Button';
import { PendingBadge } from '@/components/ui/PendingBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { titleOf } from '@/domain/evidence';
import type { EvidenceItem } from '@/hooks/evidence';
import { Thumbnail } from './Thumbnail';

const PAGE = 12;
const NARROWEST_TILE = 100;
const MOST_COLUMNS = 4;

function Tile({ jobId, item }: { jobId: string; item: EvidenceItem }): ReactElement {
  const title = titleOf(item);
  const deleted = Boolean(item.record?.deletedAt);
  return (
    <>
      <Touchable
        label={`Open ${deleted ? 'deleted item ' : ''}${title}`}
        onPress={() => router.push(`/jobs/${jobId}/evidence/${item.id}`)}
        style={styles.face}
      >
        <Thumbnail item={item} />
        <Text variant="meta" color="body" numberOfLines={1}>
          {title}
        </Text>
      </Touchable>
      {item.entry ? <PendingStatus entry={item.entry} /> : !deleted && <PendingBadge state="done" />}
    </>
  );
}

/** A job can hold hundreds of photos, so they are shown, and fetched, a page at a time. */
export function EvidenceGrid({ jobId, items }: { jobId: string; items: EvidenceItem[] }): ReactElement {
  const [shown, setShown] = useState(PAGE);
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const columns = width
    ? Math.min(MOST_COLUMNS, Math.max(1, Math.floor(width / (NARROWEST_TILE * fontScale + space.sm))))
    : 3;
  return (
    <>
      <View
        role="list"
        aria-label="Evidence"
        style={styles.grid}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      >
        {items.slice(0, shown).map((item) => (
          <View
            key={item.id}
            role="listitem"
            style={[styles.tile, { width: `${Math.floor(10_000 / columns) / 100}%` }]}
          >
            <Tile jobId={jobId} item={item} />
          </View>
        ))}
      </View>
      {items.length > shown && (
        <Button
          label={`Show more (${items.length - shown})`}
          variant="text"
          compact
          onPress={() => setShown(shown + 2 * PAGE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs, rowGap: space.xs },
  tile: { padding: space.xs, gap: space.xs },
  face: { gap: space.xs },
});

import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { formatBytes } from '@/domain/evidence';
import { countOf } from '@/domain/text';
import { useColumnStyle } from '@/hooks/layout';
import { useOnline } from '@/hooks/network';
import { outbox, useOutboxView } from '@/hooks/queue';
import type { OutboxEntry } from '@/services/queue/entry';
import type { QueueView } from '@/services/queue/machine';
import { LastSynced } from './LastSynced';
import { OutboxSummary, SendNowButton } from './OutboxSummary';
import { PendingItem } from './PendingItem';
import { SaveCopies } from './SaveCopies';

/** A heading, or an item under it. */
type Row = string | OutboxEntry;

function rowsOf({ unsent, sent }: QueueView): Row[] {
  const groups: [string, OutboxEntry[]][] = [
    ['Needs attention', unsent.filter((entry) => entry.failure)],
    ['Waiting to send', unsent.filter((entry) => !entry.failure)],
    ['Recently sent', sent],
  ];
  return groups.flatMap(([title, entries]) => (entries.length > 0 ? [title, ...entries] : []));
}

function subtitleOf({ unsent }: QueueView): string {
  if (unsent.length === 0) return 'Nothing waiting';
  const bytes = unsent.reduce((sum, entry) => sum + (entry.file?.sizeBytes ?? 0), 0);
  return `${countOf(unsent.length, 'unsent item')}${bytes > 0 ? ` · ${formatBytes(bytes)}` : ''}`;
}

const keyOf = (row: Row): string => (typeof row === 'string' ? row : row.id);

function renderRow({ item }: { item: Row }): ReactElement {
  if (typeof item !== 'string') return <PendingItem entry={item} withJob />;
  return (
    <Text role="heading" aria-level={2} variant="eyebrow" style={styles.heading}>
      {item}
    </Text>
  );
}

export function OutboxScreen(): ReactElement {
  const view = useOutboxView();
  const online = useOnline();
  const column = useColumnStyle();
  const rows = useMemo(() => rowsOf(view), [view]);
  const header = <Header title="Outbox" subtitle={view.loaded ? subtitleOf(view) : undefined} back="/" />;

  if (rows.length === 0 && view.unreadable === 0) {
    return (
      <Screen header={header}>
        {view.loaded ? (
          <EmptyState
            icon="cloud-done"
            title="Nothing to send"
            message="Attempts, scans and evidence wait here, safe on this device, whenever you have no connection."
          />
        ) : view.unavailable ? (
          <EmptyState
            icon="alert-circle"
            tone="map"
            title="Storage can’t be read"
            message="Nothing has been deleted. Try again, or restart the app."
            action={{ label: 'Try again', icon: 'refresh', onPress: () => void outbox.drain() }}
          />
        ) : (
          <Skeleton />
        )}
        <LastSynced />
      </Screen>
    );
  }
  return (
    <Screen header={header} scroll={false} footer={view.unsent.length > 0 && <SendNowButton view={view} />}>
      <FlatList
        tabIndex={0}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        initialNumToRender={8}
        maxToRenderPerBatch={2}
        windowSize={5}
        contentContainerStyle={[column, styles.list]}
        ListHeaderComponent={
          <View style={styles.list}>
            <OutboxSummary view={view} />
            <View style={styles.aside}>
              <LastSynced />
              {!online && view.unsent.length > 0 && <SaveCopies entries={view.unsent} />}
            </View>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  aside: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-around' },
  heading: { marginTop: space.sm, paddingLeft: space.xs },
});

import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WithJob } from '@/components/jobs/WithJob';
import { PendingItem } from '@/components/outbox/PendingItem';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { titleOf, verbFor } from '@/domain/evidence';
import type { JobDetail } from '@/domain/job';
import { formatMoment } from '@/domain/time';
import { useEvidenceItems, type EvidenceItem } from '@/hooks/evidence';
import { useTimeZone } from '@/hooks/today';
import { EvidenceActions } from './EvidenceActions';
import { EvidenceFacts } from './EvidenceFacts';
import { Stage } from './Stage';

const TITLE = 'Evidence';

function Step({ to, way }: { to: EvidenceItem | undefined; way: 'back' | 'forward' }): ReactElement {
  return (
    <IconButton
      icon={`chevron-${way}`}
      label={way === 'back' ? 'Previous item' : 'Next item'}
      disabled={!to}
      onPress={() => router.setParams({ itemId: to?.id })}
    />
  );
}

function Viewer({ job }: { job: JobDetail }): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const zone = useTimeZone();
  const items = useEvidenceItems(job);
  const at = items.findIndex(({ id }) => id === itemId);
  const item = items[at];
  const subtitle = item && items.length > 1 ? `${at + 1} of ${items.length} · ${job.recipientName}` : job.recipientName;

  return (
    <Screen header={<Header title={TITLE} subtitle={subtitle} back={`/jobs/${job.id}`} />}>
      {item ? (
        <>
          <Stage item={item} />
          <View style={styles.heading}>
            <View style={styles.words}>
              <Text role="heading" aria-level={2} variant="cardTitle" selectable>
                {titleOf(item)}
              </Text>
              <Text variant="meta">{`${verbFor(item.source)} ${formatMoment(item.at, zone)}`}</Text>
            </View>
            {items.length > 1 && (
              <>
                <Step to={items[at - 1]} way="back" />
                <Step to={items[at + 1]} way="forward" />
              </>
            )}
          </View>
          {item.record ? (
            <Fragment key={item.id}>
              <EvidenceFacts job={job} item={item.record} />
              <EvidenceActions job={job} item={item.record} />
            </Fragment>
          ) : (
            <PendingItem entry={item.entry} />
          )}
        </>
      ) : (
        <EmptyState icon="image" title="No such item" message="It is not part of this job’s evidence." />
      )}
    </Screen>
  );
}

export function ViewerScreen(): ReactElement {
  return <WithJob title={TITLE}>{(job) => <Viewer job={job} />}</WithJob>;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, minWidth: 0 },
});

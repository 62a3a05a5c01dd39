import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Fact } from '@/components/ui/Fact';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { space } from '@/constants/theme';
import { CAPTURE_LABELS } from '@/domain/captureFacts';
import type { OwnLocation } from '@/domain/captureRecords';
import { formatPoint, pointOf } from '@/domain/geo';
import { useDownload } from '@/hooks/files';
import { useColumnStyle } from '@/hooks/layout';
import { useOwnLocations } from '@/hooks/locationRecords';
import { useOnline } from '@/hooks/network';
import { CaptureDetails } from './CaptureDetails';
import { CAPTURE_ICONS } from './captureIcons';

const PROMISE =
  'A position is recorded only with an attempt, a scan or evidence. These are all that your firm holds. ' +
  'Besides you, only people who can see a job see its positions.';

function RecordCard({ record }: { record: OwnLocation }): ReactElement {
  const { kind, job, jobId } = record;
  const inPhoto = pointOf({ lat: record.exifLat, lng: record.exifLng });
  return (
    <Card padded={false} testID="location-record">
      <Row
        icon={CAPTURE_ICONS[kind]}
        label={job?.recipientName ?? 'A job that is no longer yours'}
        hint={[CAPTURE_LABELS[kind], job?.caseNumber].filter(Boolean).join(' · ')}
        onPress={job ? () => router.push(`/jobs/${jobId}`) : undefined}
      />
      <View style={styles.details}>
        <CaptureDetails capture={record} />
        <Fact label="Position stored in the photo, unverified" value={inPhoto && formatPoint(inPhoto)} />
      </View>
    </Card>
  );
}

export function LocationRecordsScreen(): ReactElement {
  const column = useColumnStyle();
  const online = useOnline();
  const download = useDownload('save');
  const { data: records, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useOwnLocations();
  const loadMore = (): void => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));
  const header = <Header title="My location records" tone="settings" back="/settings" />;

  if (!records) {
    return <Screen header={header}>{error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}</Screen>;
  }
  if (records.length === 0) {
    const message = 'Your position is recorded only with an attempt, a scan or evidence. Each one will be listed here.';
    return (
      <Screen header={header}>
        <EmptyState icon="location" tone="map" title="No positions held" message={message} />
      </Screen>
    );
  }
  const footer = (
    <Button
      label={online ? 'Export as CSV' : 'Connect to export'}
      icon="download-outline"
      loading={download.busy}
      disabled={!online}
      onPress={() => download.start('/me/locations/export', 'my-location-records.csv')}
    />
  );
  return (
    <Screen header={header} footer={footer} scroll={false}>
      <FlatList
        data={records}
        renderItem={({ item }) => <RecordCard record={item} />}
        onEndReached={loadMore}
        contentContainerStyle={[column, styles.stack]}
        ListHeaderComponent={<Notice icon="shield-checkmark" title="You are never tracked" message={PROMISE} />}
        ListFooterComponent={
          hasNextPage ? (
            <Button label="Show more" variant="text" loading={isFetchingNextPage} onPress={loadMore} />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  details: { gap: space.md, padding: space.lg, paddingTop: 0 },
});

import { router, usePathname } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet, View, type ListRenderItem } from 'react-native';
import { DistanceNote, LocateMeButton } from '@/components/location/LocateMe';
import { NotificationsButton } from '@/components/notifications/NotificationsButton';
import { LastSynced } from '@/components/outbox/LastSynced';
import { Appear } from '@/components/ui/Appear';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Job } from '@/domain/job';
import { clearJobFilters, useJobList, type JobList } from '@/hooks/jobList';
import { useColumnStyle, useIsWide } from '@/hooks/layout';
import { useMe } from '@/hooks/session';
import { useTheme } from '@/hooks/theme';
import { useToday } from '@/hooks/today';
import { JobCard } from './JobCard';
import { JobFilterBar } from './JobFilterBar';

const CREATE = { label: 'Create job', icon: 'add', onPress: (): void => router.navigate('/jobs/new') } as const;

export function JobListScreen(): ReactElement {
  const me = useMe();
  const list = useJobList();
  const today = useToday();
  const column = useColumnStyle();
  const wide = useIsWide();
  const { colors } = useTheme();
  const selectedId = /^\/jobs\/([^/]+)/.exec(usePathname())?.[1];
  const [pulling, setPulling] = useState(false);
  const canCreate = me.role === 'dispatcher';

  const renderJob = useCallback<ListRenderItem<Job>>(
    ({ item, index }) => (
      <Appear index={index}>
        <JobCard job={item} today={today} own={item.assigneeId === me.id} selected={item.id === selectedId} />
      </Appear>
    ),
    [today, me.id, selectedId],
  );
  function pull(): void {
    setPulling(true);
    void list.refresh().finally(() => setPulling(false));
  }

  // A phone needs the room, so there the tools scroll away with the list.
  const tools = (list.jobs.length > 0 || list.filtered) && (
    <View style={[styles.stack, wide && styles.fixed]}>
      <JobFilterBar>
        <LocateMeButton />
        {canCreate && <IconButton {...CREATE} variant="primary" />}
      </JobFilterBar>
      <DistanceNote />
      {list.filtered && list.provisional && list.error && (
        <Text variant="meta" color="warning">
          Showing matches among the jobs saved on this device.
        </Text>
      )}
      {list.error && <LastSynced />}
    </View>
  );
  return (
    <Screen scroll={false} header={<Header title="Jobs" actions={<NotificationsButton />} />}>
      {wide && tools}
      <FlatList
        testID="job-list"
        data={list.jobs}
        renderItem={renderJob}
        initialNumToRender={6}
        maxToRenderPerBatch={2}
        windowSize={7}
        onEndReached={list.loadMore}
        onEndReachedThreshold={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, styles.stack, wide && tools && styles.underTools]}
        refreshControl={<RefreshControl refreshing={pulling} onRefresh={pull} tintColor={colors.muted} />}
        ListHeaderComponent={(!wide && tools) || null}
        ListEmptyComponent={<NoJobs list={list} canCreate={canCreate} />}
        ListFooterComponent={
          list.hasMore ? (
            <Button label="Show more" variant="text" onPress={list.loadMore} />
          ) : list.error ? null : (
            <LastSynced />
          )
        }
      />
    </Screen>
  );
}

function NoJobs({ list, canCreate }: { list: JobList; canCreate: boolean }): ReactElement {
  if (list.error && !list.saved) return <ErrorState error={list.error} onRetry={list.refresh} />;
  if (list.provisional && !list.error) return <Skeleton count={4} />;
  return list.filtered ? (
    <EmptyState
      icon="search"
      title="No matching jobs"
      message="Search by recipient, case number, party, court or address."
      action={{ label: 'Clear filters', onPress: clearJobFilters }}
    />
  ) : (
    <EmptyState
      icon="briefcase"
      title="No jobs yet"
      message={canCreate ? 'Enter the first papers to serve, then assign them.' : 'Jobs assigned to you appear here.'}
      action={canCreate ? CREATE : undefined}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  fixed: { padding: space.gutter, paddingBottom: space.sm },
  underTools: { paddingTop: space.xs },
});

import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LocateMeButton, LocationBanner } from '@/components/location/LocateMe';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { STATUS_LOOK } from '@/constants/status';
import { radius, space, TOUCH } from '@/constants/theme';
import type { Point } from '@/domain/geo';
import type { JobPin } from '@/domain/job';
import { isOpen } from '@/domain/jobRules';
import { useBottomClearance } from '@/hooks/layout';
import { useOwnPosition } from '@/hooks/location';
import { clusterPins, type PinGroup } from '@/utils/clusters';
import { boundsOf, type Bounds } from '@/utils/mapCamera';
import { MapView, type MapHandle, type MapPin } from './MapView';
import { PinSheet } from './PinSheet';

/** The map reaches up behind the header's round corners. */
const UNDER_HEADER = radius.header;

function pinOf({ id, lat, lng, jobs }: PinGroup): MapPin {
  const [first] = jobs;
  const { label: status, tone, icon } = STATUS_LOOK[first.status];
  if (jobs.length > 1) {
    const label = `${jobs.length} jobs: ${first.recipientName} and ${jobs.length - 1} more`;
    const isUniform = jobs.every((job) => job.status === first.status);
    return { id, lat, lng, label, count: jobs.length, tone: isUniform ? tone : undefined };
  }
  const approximate = first.pinPrecision !== 'manual';
  const label = `${first.recipientName}, ${status}${approximate ? ', approximate' : ''}`;
  return { id, lat, lng, label, tone, icon, approximate };
}

export function JobMap({ jobs, notice }: { jobs: JobPin[]; notice: ReactNode }): ReactElement {
  const map = useRef<MapHandle>(null);
  const [view, setView] = useState<{ bounds: Bounds; zoom: number }>();
  const [top, setTop] = useState<number>(UNDER_HEADER);
  const [sheet, setSheet] = useState({ ids: new Set<string>(), visible: false });
  const { age } = useOwnPosition();

  const groupsIn = useMemo(() => clusterPins(jobs), [jobs]);
  const groups = useMemo(() => (view ? groupsIn(view.bounds, view.zoom) : []), [groupsIn, view]);
  const openJobs = jobs.filter(({ status }) => isOpen(status));

  function openGroup(id: string): void {
    const group = groups.find((candidate) => candidate.id === id);
    if (group?.partsAt) map.current?.show(group.jobs, group.partsAt);
    else if (group) setSheet({ ids: new Set(group.jobs.map((job) => job.id)), visible: true });
  }
  const showOwn = (fix: Point): void => map.current?.show([fix]);

  return (
    <View style={styles.page}>
      <View style={styles.notices} onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.height || top)}>
        {notice}
        <LocationBanner onLocated={showOwn} />
        {age && <Chip icon="locate" tone="accent" label={`Your position ${age}`} />}
      </View>
      <MapView
        ref={map}
        label="Map of jobs"
        pins={groups.map(pinOf)}
        opening={openJobs.length > 0 ? openJobs : jobs}
        covered={{ top, bottom: useBottomClearance() }}
        showOwn
        onPinPress={openGroup}
        onMove={(camera, size) => setView({ bounds: boundsOf(camera, size, TOUCH), zoom: camera.zoom })}
        controls={
          <>
            {jobs.length > 0 && (
              <IconButton icon="expand" label="Show all jobs" onPress={() => map.current?.show(jobs)} />
            )}
            <LocateMeButton onLocated={showOwn} />
          </>
        }
      />
      <PinSheet
        jobs={jobs.filter(({ id }) => sheet.ids.has(id))}
        visible={sheet.visible}
        onClose={() => setSheet({ ...sheet, visible: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, marginTop: -UNDER_HEADER },
  notices: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    maxWidth: 480,
    gap: space.sm,
    paddingTop: UNDER_HEADER + space.md,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
});

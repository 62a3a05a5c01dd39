import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { JobChips } from '@/components/jobs/JobChips';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { STATUS_LOOK } from '@/constants/status';
import { space } from '@/constants/theme';
import type { JobPin } from '@/domain/job';
import { onOneLine } from '@/domain/text';
import { formatDay } from '@/domain/time';
import { useDistanceTo } from '@/hooks/location';
import { navigateTo } from '@/hooks/navigate';
import { useToday } from '@/hooks/today';
import { dueText } from '@/utils/jobs';

const ROWS_AT_ONCE = 25;
const AREAS = { zip: 'ZIP area', city: 'town' };

interface Props {
  jobs: JobPin[];
  visible: boolean;
  onClose: () => void;
}

/** The summary of one job, or the list of those that share a point. */
export function PinSheet({ jobs, visible, onClose }: Props): ReactElement | null {
  const [first] = jobs;
  if (!first) return null;

  function open({ id }: JobPin): void {
    onClose();
    router.push(`/jobs/${id}`);
  }

  const sheet = { tone: 'map', visible, onClose } as const;
  if (jobs.length > 1) {
    return (
      <Sheet {...sheet} title={`${jobs.length} jobs here`}>
        <JobRows jobs={jobs} onOpen={open} />
      </Sheet>
    );
  }
  const footer = (
    <View style={styles.wrapping}>
      <Button
        label="Navigate"
        icon="navigate"
        variant="outline"
        onPress={() => navigateTo(first)}
        style={styles.half}
      />
      <Button label="Open job" onPress={() => open(first)} style={styles.half} />
    </View>
  );
  return (
    <Sheet {...sheet} title={first.recipientName} subtitle={first.caseNumber} footer={footer}>
      <Summary job={first} />
    </Sheet>
  );
}

function Summary({ job }: { job: JobPin }): ReactElement {
  return (
    <>
      <View style={styles.wrapping}>
        <JobChips job={job} today={useToday()} />
      </View>
      <Fact icon="location-outline" label="Service address" value={job.address}>
        {job.pinPrecision !== 'manual' && (
          <Text variant="meta">Approximate pin: the middle of the {AREAS[job.pinPrecision]}.</Text>
        )}
      </Fact>
      <View style={styles.wrapping}>
        <View style={styles.half}>
          <Fact icon="calendar-outline" label="Due date" value={formatDay(job.dueDate)} />
        </View>
        <View style={styles.half}>
          <Fact icon="navigate-outline" label="Distance" value={useDistanceTo(job)} />
        </View>
      </View>
    </>
  );
}

function JobRows({ jobs, onOpen }: { jobs: JobPin[]; onOpen: (job: JobPin) => void }): ReactElement {
  const today = useToday();
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  return (
    <>
      <Card padded={false}>
        {jobs.slice(0, shown).map((job) => {
          const { label: status, ...look } = STATUS_LOOK[job.status];
          const hint = `${status} · ${dueText(job, today)}\n${onOneLine(job.address)}`;
          return <Row key={job.id} {...look} label={job.recipientName} hint={hint} onPress={() => onOpen(job)} />;
        })}
      </Card>
      {jobs.length > shown && (
        <Button label="Show more" variant="text" onPress={() => setShown(shown + ROWS_AT_ONCE)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, flexBasis: 150 },
});

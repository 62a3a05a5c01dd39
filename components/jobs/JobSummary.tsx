import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { JobDetail } from '@/domain/job';
import { dayIn, formatDay } from '@/domain/time';
import type { PinPrecision } from '@/domain/vocabulary';
import { useDistanceTo, useOwnPosition } from '@/hooks/location';
import { useMe } from '@/hooks/session';
import { useTimeZone, useToday } from '@/hooks/today';
import { JobChips } from './JobChips';

const PIN_WORDS: Record<PinPrecision, string> = {
  manual: 'Exact pin',
  zip: 'Approximate pin (ZIP area)',
  city: 'Approximate pin (town)',
};

/** A longer name may be cut short in the header. */
const FITS_HEADER = 16;

/** What a server needs on the way to the door. */
export function JobSummary({ job }: { job: JobDetail }): ReactElement {
  const today = useToday();
  const distance = useDistanceTo(job);
  const { age } = useOwnPosition();
  return (
    <Card>
      <View testID="job-status" style={styles.chips}>
        <JobChips job={job} today={today} />
      </View>
      {job.recipientName.length > FITS_HEADER && (
        <Fact label="Recipient" icon="id-card-outline" value={job.recipientName} />
      )}
      <Fact label="Service address" icon="location-outline" value={job.address}>
        <Text variant="meta" color={job.pinPrecision ? 'muted' : 'warning'}>
          {job.pinPrecision ? PIN_WORDS[job.pinPrecision] : 'No pin'}
        </Text>
        {job.pinPrecision && age && (
          <Text variant="meta">
            {distance} from where you were {age}
          </Text>
        )}
      </Fact>
      <Pair>
        <Fact label="Due date" icon="calendar-outline" value={formatDay(job.dueDate)} />
        <Fact label="Server" icon="person-outline" value={job.assigneeName ?? 'None yet'} />
      </Pair>
      <Fact label="Instructions" icon="reader-outline" value={job.instructions} />
    </Card>
  );
}

export function CaseSection({ job }: { job: JobDetail }): ReactElement {
  const zone = useTimeZone();
  const { role } = useMe();
  return (
    <Section title="Case">
      <Card>
        <Fact label="Court" value={job.court} />
        <Pair>
          <Fact label="Plaintiff" value={job.plaintiff} />
          <Fact label="Defendant" value={job.defendant} />
        </Pair>
        <Pair>
          <Fact label="Case number" value={job.caseNumber} />
          <Fact label="Date received" value={formatDay(dayIn(zone, job.receivedAt))} />
        </Pair>
        <Pair>
          <Fact label="Priority" value={job.priority === 'rush' ? 'Rush' : 'Normal'} />
          <Fact label="Expected barcode" value={job.expectedBarcode} />
        </Pair>
        <Fact label="Documents" value={job.documents} />
        {role === 'dispatcher' && (
          <Button
            label="Another recipient, same case"
            icon="add"
            variant="text"
            compact
            onPress={() => router.push(`/jobs/new?like=${job.id}`)}
          />
        )}
      </Card>
    </Section>
  );
}

/** Side by side where there is room. */
function Pair({ children: [left, right] }: { children: [ReactElement, ReactElement] }): ReactElement {
  return (
    <View style={styles.pair}>
      <View style={styles.half}>{left}</View>
      <View style={styles.half}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: 148 },
});

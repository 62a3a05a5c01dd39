import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaptureDetails } from '@/components/location/CaptureDetails';
import { PendingItem } from '@/components/outbox/PendingItem';
import { PendingStatus } from '@/components/outbox/PendingStatus';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { scanResult } from '@/domain/capture';
import type { JobDetail } from '@/domain/job';
import { formatMoment } from '@/domain/time';
import { useOutbox } from '@/hooks/queue';
import { useTimeZone } from '@/hooks/today';
import { RESULT_LOOK } from './look';
import { ScannedCode, type ScanFacts } from './ScannedCode';

/** A job's scans: those that the server holds, then those still on this device. */
export function ScanSection({ job }: { job: JobDetail }): ReactElement {
  const zone = useTimeZone();
  const unsent = useOutbox(job.id)
    .filter((entry) => entry.kind === 'scan')
    .filter((entry) => !job.scans.some(({ id }) => id === entry.id));
  return (
    <Section title="Document scans">
      {job.scans.map((scan) => (
        <ScanCard key={scan.id} scan={scan}>
          <CaptureDetails job={job} capture={scan} />
        </ScanCard>
      ))}
      {unsent.map((entry) =>
        entry.failure ? (
          <PendingItem key={entry.id} entry={entry} />
        ) : (
          <ScanCard key={entry.id} scan={entry.input} badge={<PendingStatus entry={entry} />}>
            <Text variant="meta">{formatMoment(entry.input.at, zone)}</Text>
          </ScanCard>
        ),
      )}
      {job.scans.length + unsent.length === 0 && (
        <Card>
          <Text color="muted">No scans yet.</Text>
        </Card>
      )}
    </Section>
  );
}

function ScanCard({
  scan,
  badge,
  children,
}: {
  scan: ScanFacts;
  badge?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const result = scanResult(scan.code, scan.expectedBarcode);
  const look = RESULT_LOOK[result];
  return (
    <Card testID="scan">
      <View style={styles.chips}>
        <Chip {...look} label={result === 'mismatch' ? 'Mismatch confirmed' : look.label} />
        {badge}
      </View>
      <ScannedCode scan={scan} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { JobDetail } from '@/domain/job';
import { packetName } from '@/domain/proof';
import { countOf } from '@/domain/text';
import { useDownload } from '@/hooks/files';
import { useOnline } from '@/hooks/network';
import { useOutbox } from '@/hooks/queue';

export function ProofSection({ job }: { job: JobDetail }): ReactElement {
  const download = useDownload('save');
  const online = useOnline();
  const unsent = useOutbox(job.id).length;
  return (
    <Section title="Proof">
      <Card>
        <View style={styles.line}>
          <IconTile icon="shield-checkmark" tone="teal" size={44} />
          <View style={styles.words}>
            <Text variant="label">Proof packet</Text>
            <Text variant="meta">
              One ZIP with this job’s whole record and its files. Anyone can check, offline, that nothing in it has
              changed.
            </Text>
          </View>
        </View>
        {online && unsent > 0 && (
          <Notice tone="warning" message={`A packet made now lacks ${countOf(unsent, 'item')} still on this device.`} />
        )}
        <Button
          label="Export proof packet"
          icon="download-outline"
          variant="outline"
          loading={download.busy}
          disabled={!online}
          onPress={() => download.start(`/jobs/${job.id}/proof`, packetName(job))}
        />
        {!online && (
          <Text variant="meta" center>
            Connect to export.
          </Text>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: space.md }, words: { flex: 1 } });

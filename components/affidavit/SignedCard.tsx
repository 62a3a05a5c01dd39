import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { affidavitFileName } from '@/domain/affidavitFile';
import type { Affidavit, JobDetail } from '@/domain/job';
import { formatMoment } from '@/domain/time';
import { useDownload } from '@/hooks/files';
import { useOnline } from '@/hooks/network';
import { useTimeZone } from '@/hooks/today';

interface Props {
  job: JobDetail;
  affidavit: Affidavit;
  children?: ReactNode;
}

export function SignedCard({ job, affidavit, children }: Props): ReactElement {
  const { id, signerName, signedAt, sha256, superseded } = affidavit;
  const zone = useTimeZone();
  const online = useOnline();
  const open = useDownload('open');
  const save = useDownload('save');
  const actions = [
    { label: 'View PDF', icon: 'document-text-outline', download: open, variant: superseded ? 'outline' : 'primary' },
    { label: 'Save PDF', icon: 'download-outline', download: save, variant: 'outline' },
  ] as const;
  return (
    <Card tone={superseded ? undefined : 'teal'}>
      <View style={styles.line}>
        <IconTile icon="ribbon" tone={superseded ? 'neutral' : 'teal'} size={44} />
        <View style={styles.words}>
          <Text variant="label">Signed by {signerName}</Text>
          <Text variant="meta">{formatMoment(signedAt!, zone)}</Text>
        </View>
      </View>
      {superseded && <Chip label="Superseded" tone="warning" icon="swap-horizontal" />}
      <View>
        <Text variant="eyebrow">SHA-256 of the PDF</Text>
        <Text variant="meta" selectable>
          {sha256}
        </Text>
      </View>
      <View style={styles.buttons}>
        {actions.map(({ download, ...look }) => (
          <Button
            key={look.label}
            {...look}
            compact
            loading={download.busy}
            disabled={!online}
            style={styles.button}
            onPress={() => download.start(`/affidavits/${id}/file`, affidavitFileName(job))}
          />
        ))}
      </View>
      {!online && (
        <Text variant="meta" center>
          Connect to open the PDF.
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});

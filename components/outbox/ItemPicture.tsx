import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/evidence/Picture';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { useQueuedFileUri } from '@/hooks/queue';
import type { OutboxEntry } from '@/services/queue/entry';

const SIZE = 48;
const TONES = { queued: 'warning', uploading: 'accent', failed: 'danger', done: 'success' } as const;

function iconOf({ kind, file }: OutboxEntry): IconName {
  if (kind === 'attempt') return 'walk-outline';
  if (kind === 'scan') return 'barcode-outline';
  return file?.mimeType === 'application/pdf' ? 'document-text-outline' : 'image-outline';
}

export function ItemPicture({ entry }: { entry: OutboxEntry }): ReactElement {
  const uri = useQueuedFileUri(entry.file?.mimeType.startsWith('image/') ? entry : null);
  if (!uri) return <IconTile icon={iconOf(entry)} tone={TONES[entry.state]} size={SIZE} />;
  return (
    <View style={styles.photo}>
      <Picture uri={uri} label="Queued photo" />
    </View>
  );
}

const styles = StyleSheet.create({ photo: { width: SIZE, height: SIZE, borderRadius: SIZE / 3, overflow: 'hidden' } });

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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
  return <Image source={{ uri }} accessibilityLabel="Queued photo" cachePolicy="memory" style={styles.photo} />;
}

const styles = StyleSheet.create({ photo: { width: SIZE, height: SIZE, borderRadius: SIZE / 3 } });

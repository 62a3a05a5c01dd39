import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Picture } from '@/components/evidence/Picture';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import type { EvidenceItem, QueuedEvidence } from '@/hooks/evidence';
import { useQueuedFileUri } from '@/hooks/queue';
import { makeStyles } from '@/hooks/theme';
import { AuthorizedImage } from './AuthorizedImage';
import type { PictureLook } from './Picture.types';

export function QueuedPicture({ entry, ...picture }: PictureLook & { entry: QueuedEvidence }): ReactElement | null {
  const uri = useQueuedFileUri(entry);
  return uri ? <Picture {...picture} uri={uri} /> : null;
}

function Content({ item }: { item: EvidenceItem }): ReactElement {
  const deleted = Boolean(item.record?.deletedAt);
  if (deleted || !item.isPhoto) {
    return (
      <>
        <Icon name={deleted ? 'trash-outline' : 'document-text'} size={28} color={deleted ? 'muted' : 'accent'} />
        <Text variant="chip" color="muted">
          {deleted ? 'Deleted' : 'PDF'}
        </Text>
      </>
    );
  }
  if (item.entry) return <QueuedPicture entry={item.entry} />;
  return <AuthorizedImage path={`/evidence/${item.id}/thumbnail`} style={StyleSheet.absoluteFill} />;
}

/** A square, as wide as its parent or its `style`. */
export function Thumbnail({ item, style }: { item: EvidenceItem; style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.square, style]}>
      <Content item={item} />
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: t.colors.edge,
    backgroundColor: t.colors.field,
  },
}));

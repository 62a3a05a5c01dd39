import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { hasStamp, titleOf } from '@/domain/evidence';
import { nameForType } from '@/domain/fileType';
import type { EvidenceItem } from '@/hooks/evidence';
import { useDownload, useFileUri } from '@/hooks/files';
import { makeStyles } from '@/hooks/theme';
import { AuthorizedImage } from './AuthorizedImage';
import { FullScreen } from './FullScreen';
import { QueuedPicture } from './Thumbnail';
import { Zoomable } from './Zoomable';

/** The thumbnail, which the grid has already fetched, stands in until the full picture is there. */
function StoredPicture({ id, path, label }: { id: string; path: string; label: string }): ReactElement {
  const shown = useFileUri(path).data ? path : `/evidence/${id}/thumbnail`;
  return <AuthorizedImage path={shown} label={label} fit="contain" style={useStyles().picture} />;
}

function FetchProblem({ path }: { path: string }): ReactElement | null {
  const styles = useStyles();
  const { error, refetch } = useFileUri(path);
  if (!error) return null;
  return (
    <View style={styles.problem}>
      <Notice
        tone="warning"
        title="The full picture could not be fetched"
        message={error.message}
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    </View>
  );
}

function Photo({ item }: { item: EvidenceItem }): ReactElement {
  const styles = useStyles();
  const [wantsStamp, setWantsStamp] = useState(false);
  const [enlarged, setEnlarged] = useState(false);
  const stampable = item.record !== null && hasStamp(item.record);
  const stamped = stampable && wantsStamp;
  const path = `/evidence/${item.id}/${stamped ? 'stamped' : 'file'}`;
  const label = stamped ? `${titleOf(item)}, stamped` : titleOf(item);
  const picture = item.entry ? (
    <QueuedPicture entry={item.entry} label={label} fit="contain" />
  ) : (
    <StoredPicture id={item.id} path={path} label={label} />
  );

  return (
    <>
      {/* For a finger or mouse only: the button beneath does the same, and the picture keeps its own name. */}
      <Touchable role="none" accessible={false} tabIndex={-1} onPress={() => setEnlarged(true)} style={styles.frame}>
        {picture}
      </Touchable>
      {item.record && <FetchProblem path={path} />}
      <View style={styles.tools}>
        {stampable ? (
          <View role="radiogroup" aria-label="Copy" style={styles.copies}>
            <Chip role="radio" label="Original" selected={!stamped} onPress={() => setWantsStamp(false)} />
            <Chip role="radio" label="Stamped" selected={stamped} onPress={() => setWantsStamp(true)} />
          </View>
        ) : (
          <Text variant="meta" style={styles.remark}>
            {item.source === 'camera' ? 'Its stamped copy follows the upload.' : 'Imported, so it has no stamp.'}
          </Text>
        )}
        <IconButton icon="expand-outline" label="View full screen" onPress={() => setEnlarged(true)} />
      </View>
      {enlarged && (
        <FullScreen label="Photo" title={label} onClose={() => setEnlarged(false)}>
          <Zoomable>{picture}</Zoomable>
        </FullScreen>
      )}
    </>
  );
}

function Pdf({ item }: { item: EvidenceItem }): ReactElement {
  const styles = useStyles();
  const opening = useDownload('open');
  const open = (): void => opening.start(`/evidence/${item.id}/file`, nameForType(item.fileName, 'application/pdf'));
  return (
    <View style={styles.plain}>
      <IconTile icon="document-text" size={72} />
      <Text variant="label" center numberOfLines={2}>
        {item.fileName}
      </Text>
      {item.record && <Button label="Open PDF" icon="open-outline" loading={opening.busy} onPress={open} />}
    </View>
  );
}

/** The item itself. Every kind takes the same height, so that the buttons beneath stay under the finger. */
export function Stage({ item }: { item: EvidenceItem }): ReactElement {
  const styles = useStyles();
  const minHeight = Math.max(280, useWindowDimensions().height * 0.52);
  return (
    <View style={[styles.stage, { minHeight }]}>
      {item.record?.deletedAt ? (
        <View style={styles.plain}>
          <IconTile icon="trash-outline" tone="neutral" size={72} />
          <Text variant="cardTitle">This file was deleted</Text>
          <Text color="muted" center>
            Who added it, when, where and its hash stay in the record.
          </Text>
        </View>
      ) : item.isPhoto ? (
        <Photo item={item} />
      ) : (
        <Pdf item={item} />
      )}
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  stage: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: t.colors.edge,
    backgroundColor: t.colors.card,
  },
  frame: { flex: 1, backgroundColor: t.colors.black },
  picture: { ...StyleSheet.absoluteFillObject, backgroundColor: t.colors.black },
  problem: { position: 'absolute', top: space.md, left: space.md, right: space.md },
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  copies: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  remark: { flex: 1, paddingLeft: space.sm },
  plain: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.section },
}));

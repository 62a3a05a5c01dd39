import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AuthorizedImage } from '@/components/evidence/AuthorizedImage';
import { FullScreen } from '@/components/evidence/FullScreen';
import { Picture } from '@/components/evidence/Picture';
import { Zoomable } from '@/components/evidence/Zoomable';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import type { ChatImage, Message } from '@/domain/message';
import { useKeptFileUri } from '@/hooks/queue';
import { useTheme } from '@/hooks/theme';

/** A very tall or wide photo is cropped in its bubble. */
const shapeOf = ({ width, height }: ChatImage): number => Math.min(Math.max(width / height, 3 / 4), 2);

export function ChatPhoto({ message, image }: { message: Message; image: ChatImage }): ReactElement {
  const [open, setOpen] = useState(false);
  const { colors } = useTheme();
  const path = `/conversations/${message.conversationId}/images/${image.id}`;
  const label = `Photo from ${message.senderName}`;
  return (
    <>
      <Touchable label={label} onPress={() => setOpen(true)} style={[styles.photo, { aspectRatio: shapeOf(image) }]}>
        <AuthorizedImage path={`${path}/thumbnail`} style={StyleSheet.absoluteFill} />
      </Touchable>
      {open && (
        <FullScreen label="Photo" title={label} onClose={() => setOpen(false)}>
          <Zoomable>
            <AuthorizedImage
              path={path}
              label={label}
              fit="contain"
              style={[StyleSheet.absoluteFill, { backgroundColor: colors.black }]}
            />
          </Zoomable>
        </FullScreen>
      )}
    </>
  );
}

export function UnsentPhoto({ path }: { path: string }): ReactElement {
  const uri = useKeptFileUri(path);
  return <View style={styles.photo}>{uri && <Picture uri={uri} label="Unsent photo" />}</View>;
}

const styles = StyleSheet.create({
  photo: {
    width: 240,
    maxWidth: '100%',
    aspectRatio: 4 / 3,
    marginVertical: space.xs,
    borderRadius: radius.input,
    overflow: 'hidden',
  },
});

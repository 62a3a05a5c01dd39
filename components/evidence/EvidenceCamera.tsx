import { useRef, useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Camera } from '@/components/camera/Camera';
import { LocationStatus } from '@/components/location/LocationStatus';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space, TOUCH } from '@/constants/theme';
import { countOf } from '@/domain/text';
import type { Capture, Moment } from '@/hooks/capture';
import type { EvidenceItem } from '@/hooks/evidence';
import type { OpenTray } from '@/hooks/evidenceTray';
import { haptics } from '@/hooks/haptics';
import { makeStyles } from '@/hooks/theme';
import { Thumbnail } from './Thumbnail';

interface Props {
  tray: OpenTray;
  capture: Capture;
  items: EvidenceItem[];
  /** Closes after the first shot. */
  single?: boolean;
  onClose: () => void;
}

/** The full-screen camera. Each shot is stored before the shutter is ready again. */
export function EvidenceCamera({ tray, capture, items, single = false, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const moment = useRef<Moment>(undefined);
  const [earlier] = useState(tray.held);
  const shots = items.filter(({ id }) => id in tray.held && !(id in earlier));
  const [last] = shots;

  return (
    <Modal aria-label="Camera" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View style={[styles.page, { paddingTop: top }]}>
        <View style={styles.bar}>
          <IconButton icon="close" label="Close the camera" variant="glass" round onPress={onClose} />
          <Text role="status" variant="label" color="onColor" center style={styles.count}>
            {shots.length > 0 ? `${countOf(shots.length, 'photo')} saved` : 'Camera'}
          </Text>
          <View style={styles.corner}>{last && <Thumbnail item={last} />}</View>
        </View>
        <Camera
          shutterLabel="Shutter"
          onShutter={() => (moment.current = capture.mark())}
          onShot={async (photo) => {
            await tray.addShot(photo, moment.current);
            haptics.success();
            if (single) onClose();
          }}
          left={last && <Side icon="arrow-undo" label="Retake" onPress={() => void tray.remove(last.id)} />}
          right={last && <Side icon="checkmark" label="Done" onPress={onClose} />}
        >
          <View style={styles.location}>
            <LocationStatus capture={capture} compact />
          </View>
        </Camera>
      </View>
    </Modal>
  );
}

function Side({
  icon,
  label,
  onPress,
}: {
  icon: 'arrow-undo' | 'checkmark';
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.side}>
      <Icon name={icon} size={26} color="onColor" />
      <Text variant="label" color="onColor" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((t) => ({
  page: { flex: 1, backgroundColor: t.colors.black },
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: space.md },
  count: { flex: 1 },
  corner: { width: TOUCH },
  location: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: space.lg },
  side: { minWidth: 72, alignItems: 'center', padding: space.sm },
}));

import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Camera } from '@/components/camera/Camera';
import { LocationStatus } from '@/components/location/LocationStatus';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { countOf } from '@/domain/text';
import type { Capture, Moment } from '@/hooks/capture';
import type { EvidenceItem } from '@/hooks/evidence';
import type { OpenTray } from '@/hooks/evidenceTray';
import { haptics } from '@/hooks/haptics';
import { FullScreen } from './FullScreen';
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
  const moment = useRef<Moment>(undefined);
  const [earlier] = useState(tray.held);
  const shots = items.filter(({ id }) => id in tray.held && !(id in earlier));
  const [last] = shots;

  return (
    <FullScreen
      label="Camera"
      title={shots.length > 0 ? `${countOf(shots.length, 'photo')} saved` : 'Camera'}
      corner={last && <Thumbnail item={last} />}
      onClose={onClose}
    >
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
    </FullScreen>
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
  return (
    <Touchable label={label} onPress={onPress} style={styles.side}>
      <Icon name={icon} size={26} color="onColor" />
      <Text variant="label" color="onColor" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  location: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: space.lg },
  side: { minWidth: 72, alignItems: 'center', padding: space.sm },
});

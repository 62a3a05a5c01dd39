import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useCamera } from '@/hooks/camera';
import { makeStyles, useTheme } from '@/hooks/theme';
import type { ReadyFile } from '@/services/photos';

interface Props {
  /** The shutter waits for this. A rejection's message is shown over the picture. */
  onShot: (photo: ReadyFile) => void | Promise<unknown>;
  /** Called at the press itself, before the picture is ready. */
  onShutter?: () => void;
  shutterLabel?: string;
  /** Beside the shutter. */
  left?: ReactNode;
  right?: ReactNode;
  /** Drawn over the picture. */
  children?: ReactNode;
}

const OBSTACLES = {
  denied: {
    title: 'The camera is blocked',
    message: 'Allow the camera for this app in your settings, then try again.',
  },
  unavailable: {
    title: 'No camera found',
    message: 'Another app may be using it. In a browser, the camera needs an https address.',
  },
};

/** Fills its parent with a viewfinder, a shutter and a torch. */
export function Camera({ onShot, onShutter, shutterLabel = 'Take photo', left, right, children }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const camera = useCamera();
  const shooting = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const { status } = camera;

  async function shoot(): Promise<void> {
    if (shooting.current) return;
    shooting.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      onShutter?.();
      await onShot(await camera.take());
    } catch (error) {
      setFailure((error as Error).message);
    } finally {
      shooting.current = false;
      setBusy(false);
    }
  }

  return (
    <View style={styles.camera}>
      <View style={styles.picture}>
        <Viewfinder camera={camera} />
        {status === 'starting' && <ActivityIndicator aria-label="Starting the camera" color={colors.onColor} />}
        {(status === 'denied' || status === 'unavailable') && (
          <View role="alert" style={styles.obstacle}>
            <Icon name="videocam-off-outline" size={44} color="onColor" />
            <Text variant="dialogTitle" color="onColor" center>
              {OBSTACLES[status].title}
            </Text>
            <Text color="onColorMuted" center>
              {OBSTACLES[status].message}
            </Text>
            <Button label="Try again" onPress={camera.retry} />
          </View>
        )}
        {status === 'ready' && <View style={styles.overlay}>{children}</View>}
        {status === 'ready' && camera.hasTorch && (
          <IconButton
            icon={camera.torch ? 'flashlight' : 'flashlight-outline'}
            label={camera.torch ? 'Turn the torch off' : 'Turn the torch on'}
            variant={camera.torch ? 'primary' : 'glass'}
            round
            onPress={() => camera.setTorch(!camera.torch)}
            style={styles.torch}
          />
        )}
        {failure !== undefined && (
          <View style={styles.failure}>
            <Notice tone="danger" title="The photo was not saved" message={failure} />
          </View>
        )}
      </View>
      <View style={[styles.controls, { paddingBottom: bottom + space.gutter }]}>
        <View style={styles.side}>{left}</View>
        <Touchable
          label={shutterLabel}
          feel="medium"
          disabled={status !== 'ready' || busy}
          onPress={shoot}
          style={[styles.shutter, status !== 'ready' && styles.unready]}
        >
          <View style={styles.shutterFace}>{busy && <ActivityIndicator aria-label="Saving" color={colors.ink} />}</View>
        </Touchable>
        <View style={styles.side}>{right}</View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  camera: { flex: 1, backgroundColor: t.colors.black },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  overlay: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
  obstacle: { maxWidth: 360, alignItems: 'center', gap: space.md, padding: space.section },
  torch: { position: 'absolute', right: space.lg, bottom: space.lg, backgroundColor: t.colors.scrim },
  failure: { position: 'absolute', top: space.lg, left: space.lg, right: space.lg },
  controls: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.gutter,
  },
  side: { flex: 1, alignItems: 'center' },
  shutter: {
    width: 76,
    height: 76,
    padding: 4,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: t.colors.onColor,
  },
  shutterFace: { flex: 1, justifyContent: 'center', borderRadius: radius.round, backgroundColor: t.colors.onColor },
  unready: { opacity: 0.35 },
}));

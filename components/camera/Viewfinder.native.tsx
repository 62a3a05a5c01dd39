import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraControl } from '@/hooks/camera.types';

export function Viewfinder({ camera }: { camera: CameraControl<CameraView> }): ReactElement | null {
  const { view, allowed, status, torch, report } = camera;
  if (!allowed || status === 'unavailable') return null;
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => report('ready')}
      onMountError={() => report('unavailable')}
    />
  );
}

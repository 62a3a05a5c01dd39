import { useCameraPermissions, type CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState, Linking } from 'react-native';
import { redraw } from '@/services/imaging.native';
import { cameraPhoto } from '@/services/photos';
import type { CameraControl, CameraStatus } from './camera.types';

export function useCamera(): CameraControl<CameraView> {
  const view = useRef<CameraView>(null);
  const [permission, request, recheck] = useCameraPermissions({ request: true });
  const [lens, setLens] = useState<CameraStatus>('starting');
  const [torch, setTorch] = useState(false);

  // The user may come back from the system's settings having allowed it.
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => state === 'active' && void recheck());
    return () => listener.remove();
  }, [recheck]);

  const denied = permission?.status === 'denied';
  return {
    view,
    allowed: Boolean(permission?.granted),
    status: denied ? 'denied' : lens,
    report: setLens,
    hasTorch: true,
    torch,
    setTorch,
    retry() {
      setLens('starting');
      if (denied) void (permission.canAskAgain ? request() : Linking.openSettings());
    },
    take: () =>
      cameraPhoto(async () => {
        // Kept in memory, so that the full-size picture is never written out and read back.
        const shot = await view.current!.takePictureAsync({ pictureRef: true, quality: 0.95 });
        return redraw(shot, 'image/jpeg').finally(() => shot.release());
      }),
  };
}

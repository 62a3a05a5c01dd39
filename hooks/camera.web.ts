import { useEffect, useRef, useState } from 'react';
import { drawJpeg } from '@/services/imaging.web';
import { cameraPhoto } from '@/services/photos';
import type { CameraControl, CameraStatus } from './camera.types';

// expo-camera asks a browser for no size and so gets 640 x 480, too few pixels to read a door number.
const WANTED = { video: { facingMode: { ideal: 'environment' }, width: { ideal: 4096 }, height: { ideal: 3072 } } };

const stop = (stream: MediaStream): void => stream.getTracks().forEach((track) => track.stop());

export function useCamera(): CameraControl<HTMLVideoElement> {
  const view = useRef<HTMLVideoElement>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [track, setTrack] = useState<MediaStreamTrack>();
  const [torch, setTorch] = useState(false);
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let live = true;
    const opening = (async () => {
      const stream = await navigator.mediaDevices.getUserMedia(WANTED);
      if (live && view.current) {
        const [video] = stream.getVideoTracks();
        video?.addEventListener('ended', () => setStatus('unavailable'));
        view.current.srcObject = stream;
        setTrack(video);
      }
      return stream;
    })();
    opening.catch(({ name }: Error) => live && setStatus(name === 'NotAllowedError' ? 'denied' : 'unavailable'));
    return () => {
      live = false;
      opening.then(stop, () => undefined);
    };
  }, [tries]);

  return {
    view,
    allowed: Boolean(track),
    status,
    report: setStatus,
    hasTorch: Boolean((track?.getCapabilities?.() as { torch?: boolean } | undefined)?.torch),
    torch,
    setTorch(on) {
      track?.applyConstraints({ advanced: [{ torch: on } as MediaTrackConstraintSet] }).then(
        () => setTorch(on),
        () => setTorch(false),
      );
    },
    retry() {
      setStatus('starting');
      setTries(tries + 1);
    },
    take() {
      const video = view.current!;
      return cameraPhoto(() => drawJpeg(video, { width: video.videoWidth, height: video.videoHeight }));
    },
  };
}

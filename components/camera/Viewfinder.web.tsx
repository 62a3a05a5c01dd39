import type { ReactElement } from 'react';
import type { CameraControl } from '@/hooks/camera.types';

/** Shows the whole frame, so that nothing is recorded which the user did not see. */
export function Viewfinder({ camera: { view, report } }: { camera: CameraControl<HTMLVideoElement> }): ReactElement {
  return (
    <video
      ref={view}
      aria-hidden
      autoPlay
      playsInline
      muted
      onPlaying={() => report('ready')}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}

import type { ReactElement } from 'react';
import type { PictureProps } from './Picture.types';

/** react-native-web's Image decodes every photo at full size, even for a tile, which makes a list of them stutter. */
export function Picture({ uri, label = '', fit = 'cover', onError }: PictureProps): ReactElement {
  return (
    <img
      src={uri}
      alt={label}
      decoding="async"
      draggable={false}
      onError={onError}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: fit }}
    />
  );
}

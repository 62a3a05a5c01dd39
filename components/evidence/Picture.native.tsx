import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { PictureProps } from './Picture.types';

export function Picture({ uri, label, fit = 'cover', onError }: PictureProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      aria-label={label}
      accessible={Boolean(label)}
      resizeMode={fit}
      // On Android a tile would otherwise hold the whole 2048 px photo in memory.
      resizeMethod={fit === 'cover' ? 'resize' : 'auto'}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

export interface PictureProps {
  /** Left out for a picture inside a control that has a name of its own. */
  label?: string;
  fit?: 'cover' | 'contain';
}

/** A picture on this device, filling its parent. */
export function Picture({
  uri,
  label,
  fit = 'cover',
  onError,
}: PictureProps & { uri: string; onError?: () => void }): ReactElement {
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

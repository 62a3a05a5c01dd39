import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PullDownProps } from './PullDown.types';

/** A browser keeps the downward pull for reloading the page. */
export function PullDown({ handle, style, children }: PullDownProps): ReactElement {
  return (
    <View style={style}>
      {handle}
      {children}
    </View>
  );
}

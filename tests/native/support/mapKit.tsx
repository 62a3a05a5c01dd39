/** react-native-maps: a map that arrives at once wherever it is sent. */
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const [Marker, Circle, UrlTile] = ['Marker', 'Circle', 'UrlTile'];

export default function MapKit({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => props.onRegionChangeComplete(region) }));
  return <View {...props} />;
}

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { fonts, radius, TOUCH } from '@/constants/theme';
import { makeStyles } from '@/hooks/theme';
import type { Marker } from './MapEngine.types';

/** From the centre of a pin's disc to the tip of its pointer. */
export const POINTER_LIFT = 20;

/** A marker on iOS. leaflet/map.css draws the same shapes elsewhere. */
export function MarkerFace({ marker: { shape, face, fill, ink } }: { marker: Marker }): ReactElement {
  const styles = useStyles();
  const fontFamily = shape === 'cluster' ? fonts.bold : Ionicons.getFontFamily();
  return (
    <View style={shape !== 'own' && styles.target}>
      {shape === 'pin' && <View style={styles.pointer} />}
      {shape === 'approximate' && <View style={[styles.halo, { backgroundColor: fill }]} />}
      <View
        style={[
          styles.disc,
          shape === 'cluster' && styles.cluster,
          shape === 'own' && styles.own,
          { backgroundColor: fill },
        ]}
      >
        <Text allowFontScaling={false} style={{ color: ink, fontFamily, fontSize: 13 }}>
          {face}
        </Text>
      </View>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = makeStyles((t) => ({
  target: { ...centred, minWidth: TOUCH, height: TOUCH },
  disc: {
    ...centred,
    minWidth: 28,
    height: 28,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: t.colors.onColor,
  },
  cluster: { minWidth: 36, height: 36, paddingHorizontal: 5 },
  own: { minWidth: 16, height: 16, borderWidth: 3 },
  halo: { position: 'absolute', width: TOUCH, height: TOUCH, borderRadius: radius.round, opacity: 0.25 },
  pointer: {
    position: 'absolute',
    top: 30,
    width: 10,
    height: 10,
    backgroundColor: t.colors.onColor,
    transform: [{ rotate: '45deg' }],
  },
}));

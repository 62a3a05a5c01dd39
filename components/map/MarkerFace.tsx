import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { fonts, radius, TOUCH } from '@/constants/theme';
import { makeStyles } from '@/hooks/theme';
import type { Marker } from './MapEngine.types';

/** From the centre of a pin's disc to the tip of its pointer. */
export const POINTER_LIFT = 22;

/** A marker on iOS. leaflet/map.css draws the same shapes elsewhere. */
export function MarkerFace({ marker: { shape, face, fill, ink } }: { marker: Marker }): ReactElement {
  const styles = useStyles();
  const fontFamily = shape === 'cluster' ? fonts.bold : Ionicons.getFontFamily();
  return (
    <View style={[styles.target, shape === 'own' && styles.wide]}>
      {shape === 'pin' && <View style={[styles.pointer, { backgroundColor: fill }]} />}
      {(shape === 'approximate' || shape === 'own') && <View style={[styles.halo, { backgroundColor: fill }]} />}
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
  wide: { width: 60, height: 60 },
  cluster: { minWidth: 36, height: 36, paddingHorizontal: 5 },
  own: { minWidth: 16, height: 16, borderWidth: 3 },
  halo: { position: 'absolute', inset: 0, borderRadius: radius.round, opacity: 0.25 },
  pointer: {
    position: 'absolute',
    top: 27,
    width: 14,
    height: 14,
    transform: [{ scaleX: 0.7 }, { rotate: '45deg' }],
  },
}));

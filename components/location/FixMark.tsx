import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/theme';
import { makeStyles } from '@/hooks/theme';

/** A dot in the middle of its parent, inside an accuracy circle whose radius is `reach` points. */
export function FixMark({ reach }: { reach: number }): ReactElement {
  const styles = useStyles();
  const size = { width: 2 * reach, height: 2 * reach };
  return (
    <View style={[StyleSheet.absoluteFill, styles.centred]}>
      <View style={[styles.round, styles.wash, size]} />
      <View style={[styles.round, styles.ring, size]} />
      <View style={[styles.round, styles.dot]} />
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  round: { position: 'absolute', borderRadius: radius.round },
  wash: { backgroundColor: t.colors.accent, opacity: 0.18 },
  ring: { borderWidth: 1.5, borderColor: t.colors.accent },
  dot: {
    width: 12,
    height: 12,
    borderWidth: 2,
    borderColor: t.colors.onColor,
    backgroundColor: t.colors.accent,
    boxShadow: t.shadows.card,
  },
}));

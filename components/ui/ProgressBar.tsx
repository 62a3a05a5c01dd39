import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { makeStyles } from '@/hooks/theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label }: { value: number; label: string }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  track: { height: 6, borderRadius: radius.round, overflow: 'hidden', backgroundColor: t.colors.edge },
  bar: { height: '100%', borderRadius: radius.round, backgroundColor: t.colors.accent },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/theme';
import { Card } from './Card';

/** Stands in for cards that are loading. */
export function Skeleton({ count = 3 }: { count?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.stack}>
      {Array.from({ length: count }, (_, at) => (
        <Card key={at} style={styles.card}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            {(['60%', '90%', '40%'] as const).map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  stack: { gap: space.md },
  card: { flexDirection: 'row' },
  tile: { width: 48, height: 48, borderRadius: radius.input, backgroundColor: t.colors.edge },
  lines: { flex: 1, gap: space.md },
  line: { height: 12, borderRadius: radius.round, backgroundColor: t.colors.edge },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { formatAccuracy } from '@/domain/flags';
import { distanceM, type Point } from '@/domain/geo';
import { makeStyles } from '@/hooks/theme';
import { FixMark } from './FixMark';

const SIZE = { width: 124, height: 160 };
const REACH = 46;
const DOOR = 18;
/** From here on the map itself can show a circle or a distance. */
export const CLOSE_UP_M = 500;

interface Props {
  at: Point;
  accuracyM: number;
  door: Point | null;
}

/** The accuracy circle and the door to one scale, north up. On the map a good fix's circle is smaller than its dot. */
export function CloseUp({ at, accuracyM, door }: Props): ReactElement {
  const styles = useStyles();
  const near = door && distanceM(at, door) <= CLOSE_UP_M ? door : null;
  const doorM = near ? distanceM(at, near) : 0;
  const pointsPerMetre = REACH / Math.max(accuracyM, doorM, 1);
  const along = (axis: keyof Point): number =>
    Math.sign(near![axis] - at[axis]) * distanceM(at, { ...at, [axis]: near![axis] }) * pointsPerMetre;
  const relation = near ? `, with the address ${doorM <= accuracyM ? 'inside' : 'outside'} it` : '';
  return (
    <View role="img" aria-label={`Accuracy circle of ${formatAccuracy(accuracyM)}${relation}`} style={styles.frame}>
      <FixMark reach={accuracyM * pointsPerMetre} />
      {near && (
        <View style={[styles.door, { transform: [{ translateX: along('lng') }, { translateY: -along('lat') }] }]}>
          <Icon name="home" size={DOOR} color="success" />
        </View>
      )}
      <Text variant="eyebrow" maxFontSizeMultiplier={1.2}>
        Close up
      </Text>
      <Text variant="chip" color="accent" maxFontSizeMultiplier={1.2}>
        {formatAccuracy(accuracyM)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  frame: {
    ...SIZE,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: t.colors.edge,
    backgroundColor: t.colors.card,
  },
  door: { position: 'absolute', left: (SIZE.width - DOOR) / 2, top: (SIZE.height - DOOR) / 2 },
}));

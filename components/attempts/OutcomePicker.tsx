import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { OUTCOME_LABELS, OUTCOMES, SERVED_OUTCOMES, type Outcome } from '@/domain/vocabulary';
import { makeStyles } from '@/hooks/theme';
import { OUTCOME_LOOK } from './outcomeLook';

interface Props {
  value: Outcome | undefined;
  onChange: (outcome: Outcome) => void;
  error?: string;
}

/** All seven at a glance, each large enough for a gloved thumb: the three serves in a row, the rest in pairs. */
export function OutcomePicker({ value, onChange, error }: Props): ReactElement {
  const styles = useStyles();
  const largeText = useWindowDimensions().fontScale > 1.2;
  return (
    <Field label="Outcome" error={error}>
      <View role="radiogroup" aria-label="Outcome" style={styles.grid}>
        {OUTCOMES.map((outcome) => {
          const { icon, tone } = OUTCOME_LOOK[outcome];
          const chosen = outcome === value;
          const shape = largeText ? styles.whole : SERVED_OUTCOMES.includes(outcome) ? styles.third : styles.half;
          return (
            <Touchable
              key={outcome}
              role="radio"
              label={OUTCOME_LABELS[outcome]}
              aria-checked={chosen}
              onPress={() => onChange(outcome)}
              style={[styles.option, shape, chosen && styles.chosen]}
            >
              <Icon name={chosen ? 'checkmark-circle' : icon} size={22} color={chosen ? 'accent' : tone} />
              <Text variant="meta" weight="medium" color="title" center={shape === styles.third} style={styles.label}>
                {OUTCOME_LABELS[outcome]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = makeStyles((t) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: t.colors.edge,
    backgroundColor: t.colors.card,
  },
  third: { flexBasis: '30%', flexDirection: 'column', gap: space.xs, paddingHorizontal: space.xs },
  half: { flexBasis: '45%' },
  whole: { flexBasis: '100%' },
  chosen: {
    borderColor: t.colors.accent,
    backgroundColor: t.tint('accent').fill,
    boxShadow: `0 0 0 1px ${t.colors.accent}`,
  },
  label: { flexShrink: 1 },
}));

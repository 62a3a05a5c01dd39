import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, TOUCH, type Tone } from '@/constants/theme';
import { formatAccuracy } from '@/domain/flags';
import { formatPoint } from '@/domain/geo';
import { LIMITS } from '@/domain/limits';
import type { Capture } from '@/hooks/capture';
import { isPoor, useLocationPermission } from '@/hooks/location';
import { makeStyles, useTheme } from '@/hooks/theme';
import type { OwnPosition } from '@/services/location';
import { approximateProblem, problemOf, WHY_LOCATION, type Problem } from './problems';

const ICON = 22;

interface Look extends Problem {
  tone: Tone;
  /** A spinner stands in for a missing icon. */
  icon?: IconName;
  retryLabel?: string;
}

function lookOf(state: Capture['state'], permission: OwnPosition['permission']): Look | null {
  const warning = { tone: 'warning', icon: 'warning', retryLabel: 'Try again' } as const;
  switch (state.phase) {
    case 'idle':
      return null;
    case 'asking':
      return {
        tone: 'accent',
        icon: 'location',
        title: 'Record where you are',
        message: WHY_LOCATION,
        retryLabel: 'Allow location',
      };
    case 'locating':
      return {
        tone: 'accent',
        title: 'Locating…',
        message: state.waiting > 0 ? 'Saved. Its position is added in a moment.' : 'You can carry on meanwhile.',
      };
    case 'failed': {
      const problem = problemOf(state.cause, permission);
      return { ...warning, ...problem, message: `${problem.message} You can still save; it is flagged “no location”.` };
    }
    case 'fixed': {
      const { fix, improving } = state;
      const accuracy = fix.accuracyM === null ? '' : ` · ${formatAccuracy(fix.accuracyM)}`;
      if (fix.approximate) return { ...warning, ...approximateProblem(), title: `Approximate location${accuracy}` };
      if (isPoor(fix)) {
        const advice = improving ? 'Trying for a better one.' : 'Step outside or near a window.';
        return {
          ...warning,
          title: `Low accuracy${accuracy}`,
          message: `That is worse than ${LIMITS.goodAccuracyM} m. ${advice}`,
        };
      }
      if (fix.mocked)
        return {
          ...warning,
          title: `Mock location${accuracy}`,
          message: 'Another app is supplying this position. It is saved with a flag.',
        };
      return { tone: 'success', icon: 'location', title: `Location found${accuracy}`, message: formatPoint(fix) };
    }
  }
}

/** The live state of a capture's position, with the way out of each problem. `compact`, over a camera, folds. */
export function LocationStatus({
  capture,
  compact = false,
}: {
  capture: Capture;
  compact?: boolean;
}): ReactElement | null {
  const styles = useStyles();
  const theme = useTheme();
  const { state } = capture;
  const look = lookOf(state, useLocationPermission());
  const [explaining, setExplaining] = useState(false);
  const [toggled, setToggled] = useState<{ phase: string; open: boolean }>();
  if (!look) return null;

  const { color, fill, edge } = theme.tint(look.tone);
  const { phase } = state;
  const failed = phase === 'failed';
  const folds = compact && look.retryLabel !== undefined;
  const open = folds ? (toggled?.phase === phase ? toggled.open : phase === 'asking') : !compact;
  const action = (label: string, onPress: () => void, variant: 'outline' | 'text' = 'text'): ReactNode => (
    <Button label={label} onPress={onPress} variant={variant} compact style={styles.action} />
  );
  return (
    <View role="group" aria-label="Location" style={[styles.panel, { backgroundColor: fill, borderColor: edge }]}>
      <View style={styles.line}>
        <View style={styles.icon}>
          {look.icon ? <Icon name={look.icon} color={look.tone} /> : <ActivityIndicator aria-hidden color={color} />}
        </View>
        <View role="status" style={styles.words}>
          <Text weight="semiBold" color={look.tone}>
            {look.title}
          </Text>
          {open && (
            <Text variant="meta" color="body">
              {look.message}
            </Text>
          )}
        </View>
        {folds && (
          <Touchable
            label="Location details"
            aria-expanded={open}
            onPress={() => setToggled({ phase, open: !open })}
            style={styles.fold}
          >
            <Icon name={open ? 'chevron-up' : 'chevron-down'} color={look.tone} />
          </Touchable>
        )}
      </View>
      {((open && look.retryLabel) || state.waiting > 0) && (
        <View style={styles.actions}>
          {open && look.retryLabel && action(look.retryLabel, capture.retry, 'outline')}
          {open && look.settings && action(look.settings.label, look.settings.onPress)}
          {open && failed && !explaining && action('Add an explanation', () => setExplaining(true))}
          {state.waiting > 0 && action('Save without location', capture.skip, 'outline')}
        </View>
      )}
      {open && failed && explaining && (
        <Input
          label="Why is there no location? (optional)"
          value={state.explanation}
          onChangeText={capture.explain}
          maxLength={1000}
          autoFocus
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  panel: { gap: space.sm, padding: space.md, borderWidth: 1, borderRadius: radius.button },
  line: { flexDirection: 'row', gap: space.md },
  icon: { width: ICON, height: ICON, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
  fold: { width: TOUCH, height: TOUCH, margin: (ICON - TOUCH) / 2, alignItems: 'center', justifyContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { backgroundColor: t.colors.card },
}));

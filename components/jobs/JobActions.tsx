import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, type Tone } from '@/constants/theme';
import type { JobDetail } from '@/domain/job';
import type { JobAction } from '@/domain/jobRules';
import { navigateTo } from '@/hooks/navigate';
import { ACTION_LOOK } from './actionLook';

interface Props {
  actions: JobAction[];
  onAction: (action: JobAction) => void;
}

export function ActionBar({
  next,
  busy,
  actions,
  onAction,
}: Props & { next?: JobAction; busy?: JobAction }): ReactElement {
  const buttonFor = (action: JobAction): { label: string; loading: boolean; onPress: () => void } => ({
    label: ACTION_LOOK[action].label,
    loading: busy === action,
    onPress: () => onAction(action),
  });
  return (
    <View style={styles.bar}>
      {actions.map((action) => (
        <Button key={action} {...buttonFor(action)} variant="outline" style={styles.beside} />
      ))}
      {next && <Button key={next} {...buttonFor(next)} icon={ACTION_LOOK[next].icon} style={styles.next} />}
    </View>
  );
}

export function ActionTiles({ job, actions, onAction }: Props & { job: JobDetail }): ReactElement {
  return (
    <View style={styles.tiles}>
      <Tile label="Navigate" icon="navigate-outline" onPress={() => navigateTo(job)} />
      <Tile
        label="Open chat"
        icon="chatbubble-outline"
        tone="messaging"
        onPress={() => router.navigate(`/chat/${job.id}`)}
      />
      {actions.map((action) => (
        <Tile key={action} {...ACTION_LOOK[action]} onPress={() => onAction(action)} />
      ))}
    </View>
  );
}

function Tile({
  label,
  icon,
  tone,
  onPress,
}: {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.tile, { flexBasis: fontScale > 1.2 ? '50%' : 72 }]}>
      <IconTile icon={icon} tone={tone} size={52} />
      <Text variant="chip" weight="medium" color="body" center>
        {label}
      </Text>
    </Touchable>
  );
}

/** `children` are further rows. */
export function ActionRows(
  props: Props & { hints?: Partial<Record<JobAction, string | null>>; children?: ReactNode },
): ReactElement {
  const { actions, onAction, hints, children } = props;
  return (
    <Card padded={false}>
      {actions.map((action) => (
        <Row
          key={action}
          {...ACTION_LOOK[action]}
          hint={hints?.[action] ?? undefined}
          onPress={() => onAction(action)}
        />
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  beside: { flexGrow: 1 },
  next: { flexGrow: 5, minHeight: 56 },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space.md,
    marginHorizontal: -space.sm,
  },
  tile: { flexGrow: 1, alignItems: 'center', gap: space.xs + 2, borderRadius: radius.button },
});

import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { STATUS_LOOK } from '@/constants/status';
import { space } from '@/constants/theme';
import type { JobDetail } from '@/domain/job';
import { formatMoment } from '@/domain/time';
import { timelineOf, type TimelineStep } from '@/domain/timeline';
import { makeStyles } from '@/hooks/theme';
import { useTimeZone } from '@/hooks/today';

const FIRST_SHOWN = 10;
const MORE_SHOWN = 50;

const ICONS: Record<TimelineStep['type'], IconName> = {
  created: 'add',
  edited: 'create-outline',
  assigned: 'person-outline',
  status: 'flag-outline',
  captured: 'location-outline',
  recounted: 'repeat',
  voided: 'close',
  evidenceDeleted: 'trash-outline',
  signed: 'ribbon-outline',
};

/** Newest first. */
export function Timeline({ job }: { job: JobDetail }): ReactElement {
  const styles = useStyles();
  const zone = useTimeZone();
  const steps = useMemo(() => timelineOf(job, zone).reverse(), [job, zone]);
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <Section title="Timeline">
      <Card>
        <View role="list">
          {steps.slice(0, shown).map(({ seq, at, by, type, title, details, status }, index, { length }) => {
            const look = status && STATUS_LOOK[status];
            const last = index === length - 1;
            return (
              <View key={seq} role="listitem" style={styles.step}>
                <View style={styles.rail}>
                  <IconTile icon={look?.icon ?? ICONS[type]} tone={look?.tone ?? 'neutral'} size={30} />
                  {!last && <View style={styles.thread} />}
                </View>
                <View style={[styles.words, !last && styles.spaced]}>
                  <Text variant="label">{title}</Text>
                  {details.map((detail) => (
                    <Text key={detail} variant="meta" color="body" selectable>
                      {detail}
                    </Text>
                  ))}
                  {look && type !== 'status' && status !== 'Assigned' && (
                    <Text variant="meta" weight="medium" color={look.tone}>
                      Now {look.label.toLowerCase()}
                    </Text>
                  )}
                  <Text variant="meta">
                    {by} · {formatMoment(at, zone)}
                  </Text>
                </View>
              </View>
            );
          })}
        </View>
        {steps.length > shown && (
          <Button
            label={`Show earlier (${steps.length - shown})`}
            variant="text"
            compact
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles((t) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  thread: { flex: 1, width: 2, backgroundColor: t.colors.edge },
  words: { flex: 1, paddingTop: space.xs },
  spaced: { paddingBottom: space.lg },
}));

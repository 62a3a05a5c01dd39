import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space, type ColorName } from '@/constants/theme';
import type { Job } from '@/domain/job';
import { isOpen } from '@/domain/jobRules';
import { onOneLine } from '@/domain/text';
import { useDistanceTo } from '@/hooks/location';
import { makeStyles } from '@/hooks/theme';
import { dueText } from '@/utils/jobs';
import { JobChips } from './JobChips';

interface Props {
  job: Job;
  today: string;
  /** The reader holds this job, and need not be told so. */
  own: boolean;
  selected: boolean;
}

export const JobCard = memo(function JobCard({ job, today, own, selected }: Props): ReactElement {
  const styles = useStyles();
  const distance = useDistanceTo(job);
  const pressing = isOpen(job.status) && job.dueDate <= today;
  return (
    <Card testID="job-card" onPress={() => router.navigate(`/jobs/${job.id}`)} style={selected && styles.selected}>
      <View style={styles.top}>
        <Avatar name={job.recipientName} />
        <View style={styles.words}>
          <Text variant="cardTitle" numberOfLines={2}>
            {job.recipientName}
          </Text>
          <Text variant="meta" numberOfLines={1}>
            {[job.caseNumber, !own && job.assigneeName].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Icon name={selected ? 'chevron-forward-circle' : 'chevron-forward'} color={selected ? 'accent' : 'muted'} />
      </View>
      <Detail icon="location-outline" text={onOneLine(job.address)} color="body" />
      <View style={styles.foot}>
        <View style={styles.group}>
          <JobChips job={job} today={today} />
        </View>
        <View style={styles.group}>
          <Detail icon="calendar-outline" text={dueText(job, today)} color={pressing ? 'warning' : 'muted'} />
          <Detail icon="navigate-outline" text={distance} color="muted" />
        </View>
      </View>
    </Card>
  );
});

function Detail({ icon, text, color }: { icon: IconName; text: string; color: ColorName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={14} color={color} style={styles.icon} />
      <Text variant="meta" color={color} numberOfLines={2} style={styles.shrink}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  selected: { borderColor: t.colors.accent, boxShadow: `0 0 0 1px ${t.colors.accent}` },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: t.colors.edge,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignSelf: 'center', gap: space.sm },
  detail: { flexDirection: 'row', flexShrink: 1, gap: space.xs },
  icon: { marginTop: 2 },
  shrink: { flexShrink: 1 },
}));

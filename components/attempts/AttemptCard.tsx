import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReasonDialog } from '@/components/jobs/ReasonDialog';
import { CaptureDetails } from '@/components/location/CaptureDetails';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Fact } from '@/components/ui/Fact';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Attempt } from '@/domain/captureRecords';
import type { JobDetail } from '@/domain/job';
import { withdrawalRefusal } from '@/domain/jobRules';
import { countOf } from '@/domain/text';
import { OUTCOME_LABELS } from '@/domain/vocabulary';
import { useVoidAttempt } from '@/hooks/jobs';
import { useMe } from '@/hooks/session';
import { OUTCOME_LOOK } from './outcomeLook';

interface Props {
  job: JobDetail;
  attempt: Attempt;
  /** Its place among the attempts that count. */
  number: number;
}

export function AttemptCard({ job, attempt, number }: Props): ReactElement {
  const canVoid = !withdrawalRefusal(useMe(), job, attempt) && !attempt.voidedAt;
  const voiding = useVoidAttempt(job.id, attempt.id);
  const [asking, setAsking] = useState(false);
  const { icon, tone } = OUTCOME_LOOK[attempt.outcome];
  const photos = job.evidence.filter(({ attemptId, deletedAt }) => attemptId === attempt.id && !deletedAt).length;
  return (
    <Card testID="attempt">
      <View style={styles.head}>
        <IconTile icon={icon} tone={attempt.counts ? tone : 'neutral'} size={48} />
        <View style={styles.words}>
          <Text variant="cardTitle" color={attempt.counts ? 'title' : 'muted'}>
            {OUTCOME_LABELS[attempt.outcome]}
          </Text>
          <Text variant="meta">
            {attempt.counts ? `Attempt ${number}` : 'Not counted'}
            {photos > 0 && ` · ${countOf(photos, 'photo')}`}
          </Text>
        </View>
        {attempt.voidedAt && <Chip label="Voided" icon="close" />}
        {canVoid && (
          <Button label="Void" aria-label="Void this attempt" variant="text" compact onPress={() => setAsking(true)} />
        )}
      </View>
      {Boolean(attempt.notes) && <Text selectable>{attempt.notes}</Text>}
      <Fact label="Person served" value={attempt.personServed} />
      <Fact label="Capacity" value={attempt.capacity} />
      <Fact label="Description" value={attempt.substituteDescription} />
      <Fact label="Reason for no photo" value={attempt.noPhotoReason} />
      {attempt.address !== job.address && <Fact label="Address at the time" value={attempt.address} />}
      <Fact label="Reason for voiding" value={attempt.voidReason} />
      <CaptureDetails job={job} capture={attempt} />
      {asking && (
        <ReasonDialog
          title="Void this attempt?"
          message="It stays on the record with your reason, and stops counting. This cannot be undone."
          tone="danger"
          confirmLabel="Void attempt"
          reason="required"
          loading={voiding.isPending}
          error={voiding.error}
          onConfirm={(reason) => voiding.mutate(reason, { onSuccess: () => setAsking(false) })}
          onCancel={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PendingItem } from '@/components/outbox/PendingItem';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useOutboxView } from '@/hooks/queue';

const TO_JOBS = { label: 'See your jobs', onPress: (): void => router.dismissTo('/') };

/** Someone who loses a job with work on its way needs to see, above all, that the work is safe. */
export function JobGone({ id }: { id: string }): ReactElement {
  const { unsent, sent } = useOutboxView();
  const work = [...unsent, ...sent.filter(({ receipt }) => receipt?.late)].filter(({ jobId }) => jobId === id);
  if (work.length === 0) {
    return (
      <EmptyState
        icon="briefcase"
        title="Job not available"
        message="There is no such job, or it is no longer yours. Anything that you saved for it stays on its record."
        action={TO_JOBS}
      />
    );
  }
  return (
    <>
      <Notice
        title="This job is no longer yours"
        message="What you saved still goes on its record, under your name. If the office hands the job back, your attempts count."
        action={TO_JOBS}
      />
      <Section title="Your work on it">
        {work.map((entry) => (
          <PendingItem key={entry.id} entry={entry} withJob />
        ))}
      </Section>
    </>
  );
}

import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { JobDetail } from '@/domain/job';
import { withUnsent, type JobFacts } from '@/domain/jobRules';
import { useMe } from '@/hooks/session';
import { outboxStore } from '@/services/queue';
import type { OutboxEntry } from '@/services/queue/entry';

type QueuedAttempt = Extract<OutboxEntry, { kind: 'attempt' }>;

/** Selects attempts alone, so that a photo's progress does not redraw the whole job. */
export function useQueuedAttempts(job: JobDetail): QueuedAttempt[] {
  const isWaiting = (entry: OutboxEntry): entry is QueuedAttempt =>
    entry.kind === 'attempt' && entry.jobId === job.id && !job.attempts.some(({ id }) => id === entry.id);
  return useStore(
    outboxStore,
    useShallow(({ unsent }) => unsent.filter(isWaiting)),
  );
}

/** What the rules are asked about: the job, with the attempts that are on their way. */
export function useJobFacts(job: JobDetail): JobFacts {
  const me = useMe();
  const queued = useQueuedAttempts(job);
  return useMemo(() => {
    const coming = queued.flatMap(({ id, failure, input: { outcome, at } }) => (failure ? [] : { id, outcome, at }));
    return withUnsent(me, job, coming);
  }, [me, job, queued]);
}

export function useUnsentOfJob(jobId: string): { count: number; failed: boolean } {
  return useStore(
    outboxStore,
    useShallow(({ unsent }) => {
      const entries = unsent.filter((entry) => entry.jobId === jobId);
      return { count: entries.length, failed: entries.some(({ failure }) => failure) };
    }),
  );
}

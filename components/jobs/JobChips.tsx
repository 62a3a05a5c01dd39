import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { PendingBadge } from '@/components/ui/PendingBadge';
import type { Job } from '@/domain/job';
import { isOverdue } from '@/domain/jobRules';
import { useUnsentOfJob } from '@/hooks/attempts';
import { StatusChip } from './StatusChip';

interface Props {
  job: Pick<Job, 'id' | 'status' | 'priority' | 'dueDate'>;
  today: string;
}

/** For a wrapping row. */
export function JobChips({ job, today }: Props): ReactElement {
  const { count, failed } = useUnsentOfJob(job.id);
  return (
    <>
      <StatusChip status={job.status} />
      {job.priority === 'rush' && <Chip label="Rush" tone="danger" icon="flash" />}
      {isOverdue(job, today) && <Chip label="Overdue" tone="danger" icon="alarm" />}
      {count > 0 && <PendingBadge state={failed ? 'failed' : 'queued'} label={`${count} to send`} />}
    </>
  );
}

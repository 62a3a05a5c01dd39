import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import type { JobDetail } from '@/domain/job';
import { failedWith } from '@/hooks/failure';
import { useJob } from '@/hooks/jobs';
import { JobGone } from './JobGone';

interface Props {
  /** The header's title until the job is there. */
  title: string;
  /** Keeps the page when the job is taken from the user, so that a capture under way can be finished. */
  stay?: boolean;
  children: (job: JobDetail, gone: boolean) => ReactNode;
}

/** Loads the job that the route names. */
export function WithJob({ title, stay, children }: Props): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: job, error, refetch } = useJob(id);
  const gone = failedWith(error, 'notFound');
  if (job && (stay || !gone)) return <Fragment key={job.id}>{children(job, gone)}</Fragment>;
  return (
    <Screen header={<Header title={title} back />}>
      {gone ? <JobGone id={id} /> : error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}

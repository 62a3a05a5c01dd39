import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { JobDetail } from '@/domain/job';
import { setbackOf } from '@/domain/timeline';

export function Setback({ job }: { job: JobDetail }): ReactElement | null {
  const setback = setbackOf(job);
  return (
    setback && <Notice tone="warning" icon="arrow-undo" title={setback.title} message={setback.reason ?? undefined} />
  );
}

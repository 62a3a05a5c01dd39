import { useState } from 'react';
import type { Point } from '@/domain/geo';
import type { JobDetail } from '@/domain/job';
import { versionToSend } from '@/domain/jobRules';
import { settleJob, useJobChange, type JobChange } from '@/hooks/jobs';
import { useMe } from '@/hooks/session';
import { api } from '@/services/api';

/** A change by someone else since the form opened is refused once, since the pin may be for an old address. */
export function usePlacePin(job: JobDetail): JobChange<Point> {
  const me = useMe();
  const [seen, setSeen] = useState(job);
  return useJobChange(job.id, async (point) => {
    const latest = await settleJob(job.id);
    setSeen(latest);
    return api.post(`/jobs/${job.id}/pin`, { ...point, version: versionToSend(me, seen, latest) });
  });
}

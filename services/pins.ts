/** The map's pins in the query cache. */
import type { Page } from '@/domain/fields';
import type { Job, JobPin } from '@/domain/job';
import { api, ApiFailure } from './api';
import { jobKeys, jobsIn, type JobPages } from './jobs';
import { queryClient } from './queryCache';

export const pinsQuery = {
  queryKey: [...jobKeys.all, 'pins'],
  queryFn: async (): Promise<JobPin[]> => (await api.get<Page<JobPin>>('/jobs/pins')).items,
  meta: { offline: true },
};

/** For when the server cannot be asked: the saved pins, if any, brought up to date by the jobs saved since. */
export function savedPins(): JobPin[] {
  const { data = [], dataUpdatedAt = 0 } = queryClient.getQueryState<JobPin[]>(pinsQuery.queryKey) ?? {};
  const newer = queryClient
    .getQueryCache()
    .findAll({ queryKey: jobKeys.all, predicate: ({ state }) => state.dataUpdatedAt > dataUpdatedAt })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(({ queryKey: [, part], state }) => {
      if (part === 'list') return jobsIn(state.data as JobPages);
      const isHidden = state.error instanceof ApiFailure && state.error.code === 'notFound';
      return part === 'detail' && !isHidden ? [state.data as Job] : [];
    });
  const latest = new Map([...data, ...newer].map((job) => [job.id, job]));
  return [...latest.values()].filter((job): job is JobPin => job.lat !== null);
}

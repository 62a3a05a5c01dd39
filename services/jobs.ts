/** Jobs in the query cache. */
import type { InfiniteData, InfiniteQueryObserverOptions } from '@tanstack/react-query';
import type { Page } from '@/domain/fields';
import type { Job, JobDetail, JobFilters } from '@/domain/job';
import { LIMITS } from '@/domain/limits';
import { api } from './api';
import { queryClient } from './queryCache';
import { outbox } from './queue';

export const jobKeys = {
  all: ['jobs'],
  details: ['jobs', 'detail'],
  list: (filters: JobFilters): unknown[] => ['jobs', 'list', filters],
  detail: (id: string): string[] => ['jobs', 'detail', id],
};

export type JobPages = InfiniteData<Page<Job>>;
type ListQuery = InfiniteQueryObserverOptions<Page<Job>, Error, JobPages, unknown[], string>;

/** The first page is short, to show soon. The rest are long, because a refetch reads every page that was loaded. */
export const listQuery = (filters: JobFilters): ListQuery => ({
  queryKey: jobKeys.list(filters),
  queryFn: ({ pageParam: cursor }) =>
    api.get<Page<Job>>('/jobs', { ...filters, cursor, limit: cursor ? LIMITS.maxPageSize : LIMITS.pageSize }),
  initialPageParam: '',
  getNextPageParam: ({ nextCursor }) => nextCursor,
});

/** A job that moved while the pages were being read may be on two of them. */
export function jobsIn(list: JobPages | undefined): Job[] {
  return [...new Map(list?.pages.flatMap(({ items }) => items.map((job) => [job.id, job] as const))).values()];
}

const fetchJob = (id: string): Promise<JobDetail> => api.get(`/jobs/${encodeURIComponent(id)}`);

export const detailQuery = (id: string): { queryKey: string[]; queryFn: () => Promise<JobDetail> } => ({
  queryKey: jobKeys.detail(id),
  queryFn: () => fetchJob(id),
});

export const heldJob = (id: string): JobDetail | undefined => queryClient.getQueryData(jobKeys.detail(id));

/** Shows a job that the server has just answered with, unless a newer one came first, and refreshes the lists. */
export function storeJob(job: JobDetail): JobDetail {
  queryClient.setQueryData<JobDetail>(jobKeys.detail(job.id), (held) =>
    held && held.history.length > job.history.length ? held : job,
  );
  void queryClient.invalidateQueries({ queryKey: jobKeys.all, predicate: ({ queryKey }) => queryKey[1] !== 'detail' });
  return job;
}

export const reloadJob = async (id: string): Promise<JobDetail> => storeJob(await fetchJob(id));

/** Sends what this device has queued for a job, then reads the job afresh. */
export async function settleJob(id: string): Promise<JobDetail> {
  await outbox.flushJob(id);
  return reloadJob(id);
}

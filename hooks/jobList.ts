import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { create } from 'zustand';
import type { Job, JobFilters } from '@/domain/job';
import { filterJobs } from '@/domain/jobSearch';
import { useToday } from '@/hooks/today';
import { jobsIn, listQuery } from '@/services/jobs';
import { sessionStore } from '@/services/session';

const TYPING_PAUSE_MS = 250;

/** Outside any screen, so that the list stays as it is from one job to the next. */
export const useJobFilters = create<JobFilters>(() => ({}));
export const setJobFilters = (change: JobFilters): void => useJobFilters.setState(change);
export const clearJobFilters = (): void => useJobFilters.setState({}, true);

sessionStore.subscribe((now, before) => now.user?.id !== before.user?.id && clearJobFilters());

export interface JobList {
  jobs: Job[];
  filtered: boolean;
  /** The server has not answered these filters yet. `jobs` are the matches among those on the device. */
  provisional: boolean;
  /** Whether the device holds any list to search. */
  saved: boolean;
  error: Error | null;
  hasMore: boolean;
  loadMore(): void;
  refresh(): Promise<unknown>;
}

export function useJobList(): JobList {
  const { q: typed, status, assigneeId, due } = useJobFilters();
  const today = useToday();
  const wanted = typed?.trim() || undefined;
  const [q, setQ] = useState(wanted);
  useEffect(() => {
    const timer = setTimeout(() => setQ(wanted), wanted ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [wanted]);

  const filters = useMemo(() => ({ q, status, assigneeId, due }), [q, status, assigneeId, due]);
  const list = useInfiniteQuery({ ...listQuery(filters), ...(q && { gcTime: 60_000 }) });
  const whole = useInfiniteQuery(listQuery({})).data;
  // With no connection, the whole list is newer than an old answer to these filters.
  const answer = list.isRefetchError ? undefined : list.data;
  const jobs = useMemo(
    () => (answer ? jobsIn(answer) : filterJobs(jobsIn(whole), filters, today)),
    [answer, whole, filters, today],
  );
  return {
    jobs,
    filtered: Object.values(filters).some(Boolean),
    provisional: !answer,
    saved: Boolean(whole),
    error: list.error,
    hasMore: Boolean(answer) && list.hasNextPage,
    loadMore: () => void (list.hasNextPage && list.fetchNextPage({ cancelRefetch: false })),
    refresh: list.refetch,
  };
}

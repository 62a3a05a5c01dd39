/** Keeps the list, and every open job assigned to the user, ready for a place with no signal. */
import { InfiniteQueryObserver } from '@tanstack/react-query';
import type { Job } from '@/domain/job';
import { isOpen } from '@/domain/jobRules';
import type { Person } from '@/domain/people';
import { detailQuery, heldJob, jobKeys, jobsIn, listQuery } from './jobs';
import { queryClient } from './queryCache';

const AT_ONCE = 4;

async function fetchDetails(person: Person, jobs: Job[]): Promise<void> {
  const wanted = jobs.filter((job) => {
    const held = heldJob(job.id);
    return held ? held.updatedAt !== job.updatedAt : job.assigneeId === person.id && isOpen(job.status);
  });
  for (let from = 0; from < wanted.length; from += AT_ONCE) {
    const batch = wanted.slice(from, from + AT_ONCE);
    await Promise.all(batch.map(({ id }) => queryClient.query({ ...detailQuery(id), staleTime: 0 })));
  }
}

function forgetAllBut(jobs: Job[]): void {
  const listed = new Set<unknown>(jobs.map(({ id }) => id));
  queryClient.removeQueries({
    queryKey: jobKeys.details,
    type: 'inactive',
    predicate: ({ queryKey }) => !listed.has(queryKey[2]),
  });
}

/** Follows the list until the returned function is called. After each full round, `syncKey` holds the list's time. */
export function startOfflineSync(person: Person, syncKey: string[]): () => void {
  const list = new InfiniteQueryObserver(queryClient, { ...listQuery({}), refetchInterval: 5 * 60_000 });
  // A dispatcher holds no jobs, and a whole firm's open ones would not fit on a device.
  const inTheField = person.role !== 'dispatcher';
  let rounds = Promise.resolve();

  async function round(): Promise<void> {
    const { data, dataUpdatedAt, isSuccess, isFetching, hasNextPage } = list.getCurrentResult();
    if (!list.hasListeners() || !isSuccess || isFetching || queryClient.getQueryData(syncKey) === dataUpdatedAt) return;
    const jobs = jobsIn(data);
    // Open jobs come first, so the list holds them all once it ends in a closed one.
    if (inTheField && hasNextPage && isOpen(jobs.at(-1)!.status)) return void list.fetchNextPage();
    if (inTheField) forgetAllBut(jobs);
    await queryClient.query({
      queryKey: syncKey,
      queryFn: () => fetchDetails(person, jobs).then(() => dataUpdatedAt),
      staleTime: 0,
      meta: { offline: true },
    });
  }

  // A round that fails is made again with the next answer to the list.
  const queueRound = (): void => void (rounds = rounds.then(round).catch(() => undefined));
  queueRound();
  return list.subscribe(queueRound);
}

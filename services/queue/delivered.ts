import type { QueryClient } from '@tanstack/react-query';
import type { JobDetail } from '@/domain/job';
import type { StoredEntry } from './entry';
import type { ServerRecord } from './parts';

const LISTS = { attempt: 'attempts', scan: 'scans', evidence: 'evidence' } as const;

/** Puts a record in its job before the pending item goes, so that it is never seen to vanish. */
export function showInJob(client: QueryClient, { kind, jobId }: StoredEntry, record: ServerRecord): void {
  const queryKey = ['jobs', 'detail', jobId];
  const list = LISTS[kind];
  // A reply already on its way was made before this record.
  void client.cancelQueries({ queryKey });
  client.setQueryData<JobDetail>(
    queryKey,
    (job) => job && (job[list].some(({ id }) => id === record.id) ? job : { ...job, [list]: [...job[list], record] }),
  );
  void client.invalidateQueries({ queryKey: kind === 'attempt' ? ['jobs'] : queryKey });
}

import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { showBanner } from '@/services/banner';
import { fetchFile, openFile, releaseFile, saveFile } from '@/services/download';
import { queryClient } from '@/services/queryCache';

const FILES = 'files';
const KEPT_UNSEEN_MS = 5 * 60_000;

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed' && query.queryKey[0] === FILES && query.state.data) releaseFile(query.state.data);
});

/** A local address for a picture that the API serves. */
export function useFileUri(path: string): UseQueryResult<string> {
  return useQuery({
    queryKey: [FILES, path],
    queryFn: () => fetchFile(path),
    staleTime: Infinity,
    gcTime: KEPT_UNSEEN_MS,
  });
}

/** Opens or saves a file of the API, and tells the user if that fails. */
export function useDownload(how: 'open' | 'save'): { start(path: string, name: string): void; busy: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: ({ path, name }: { path: string; name: string }) => (how === 'open' ? openFile : saveFile)(path, name),
    onError: (error) => showBanner({ tone: 'danger', title: 'The file could not be fetched', detail: error.message }),
  });
  return { start: (path, name) => mutate({ path, name }), busy: isPending };
}

import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { OwnLocation } from '@/domain/captureRecords';
import type { Page } from '@/domain/fields';
import { api } from '@/services/api';

export function useOwnLocations(): UseInfiniteQueryResult<OwnLocation[]> {
  return useInfiniteQuery({
    queryKey: ['ownLocations'],
    queryFn: ({ pageParam: cursor }) => api.get<Page<OwnLocation>>('/me/locations', { cursor }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    staleTime: 0,
  });
}

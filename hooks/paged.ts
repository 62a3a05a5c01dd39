import { useInfiniteQuery, type InfiniteData, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page } from '@/domain/fields';
import { api } from '@/services/api';

export type Paged<Item> = UseInfiniteQueryResult<Item[]>;

/** An item that moved between the fetching of two pages is in both. */
function itemsOf<Item extends { id: string }>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return [...new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item])).values()];
}

/** A list of the API, as far as it has been read. It is kept for reading offline. */
export function usePaged<Item extends { id: string }>(queryKey: QueryKey, path: string): Paged<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.get<Page<Item>>(path, { cursor: pageParam }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: itemsOf<Item>,
    meta: { offline: true },
  });
}

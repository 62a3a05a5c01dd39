import type { QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';

export const REFETCH_SPACING_MS = 500;
/** News that never lets up must not spend the user's requests for the minute. */
const LONGEST_SPACING_MS = 2000;

export type Refetch = (queryKey: QueryKey, predicate?: QueryFilters['predicate']) => void;

/** The first news of a key refetches it at once. Any amount that comes meanwhile costs one more refetch, afterwards. */
export function createRefetch(client: QueryClient): Refetch {
  const underWay = new Map<string, { again: boolean }>();

  return async (queryKey, predicate) => {
    const name = JSON.stringify([queryKey, Boolean(predicate)]);
    const running = underWay.get(name);
    if (running) return void (running.again = true);

    const run = { again: true };
    underWay.set(name, run);
    for (let spacing = REFETCH_SPACING_MS; run.again; spacing = Math.min(spacing * 2, LONGEST_SPACING_MS)) {
      run.again = false;
      // A request that is already on its way may have been answered before the change.
      const early = client.getQueryCache().findAll({ queryKey, predicate, fetchStatus: 'fetching' });
      await Promise.allSettled(early.map(({ promise }) => promise));
      await client.invalidateQueries({ queryKey, predicate }, { cancelRefetch: false });
      await new Promise((resolve) => setTimeout(resolve, spacing));
    }
    underWay.delete(name);
  };
}

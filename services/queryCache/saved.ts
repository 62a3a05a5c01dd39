/** Keeps the part of the query cache that is worth reading offline: one key for each query, within a fixed budget. */
import { dehydrate, hydrate, type DehydratedState, type Query, type QueryClient } from '@tanstack/react-query';
import type { Job } from '@/domain/job';
import { isOpen } from '@/domain/jobRules';
import type { KeyValue } from '../keyValue.types';

export const CACHE_PREFIX = 'cache/';
const CACHE_FORMAT = 1;

/** Android's AsyncStorage holds 6 MB in all and cannot read back a row over 2 MB. The rest is the queue's. */
const CACHE_BUDGET_BYTES = 2_500_000;
const LARGEST_ROW_BYTES = 600_000;

type SavedQuery = DehydratedState['queries'][number];

const byteLength = (text: string): number => new TextEncoder().encode(text).length;

function isWorthKeeping({ queryKey: [resource, part, filters], state, meta }: Query): boolean {
  // What the server now hides from this user is not kept either.
  const status = (state.error as { status?: number } | null)?.status;
  if (state.data === undefined || status === 403 || status === 404) return false;
  if (resource !== 'jobs') return meta?.offline === true;
  return part === 'detail' || (part === 'list' && !(filters as { q?: string }).q) || meta?.offline === true;
}

/** Lower is kept first: the whole list, the user's own open jobs, small extras, then whatever else was opened. */
function rank({ queryKey: [resource, part, filters], state }: SavedQuery, userId: string): number {
  if (resource !== 'jobs') return resource === 'messages' ? 3 : 2;
  if (part === 'list') return Object.values(filters as object).some(Boolean) ? 3 : 0;
  const job = state.data as Job;
  return part === 'detail' && job.assigneeId === userId && isOpen(job.status) ? 1 : 3;
}

/** A list that is too long for one row loses its last pages. Null if the query still does not fit. */
function rowOf(query: SavedQuery): { text: string; bytes: number } | null {
  const state = { ...query.state, status: 'success', fetchStatus: 'idle', error: null, fetchFailureReason: null };
  const text = JSON.stringify({ format: CACHE_FORMAT, query: { ...query, state } });
  const bytes = byteLength(text);
  if (bytes <= LARGEST_ROW_BYTES) return { text, bytes };

  const { pages, pageParams } = query.state.data as { pages?: unknown[]; pageParams?: unknown[] };
  if (!pages || pages.length < 2) return null;
  const count = Math.max(1, Math.floor((pages.length * LARGEST_ROW_BYTES) / bytes));
  const data = { pages: pages.slice(0, count), pageParams: pageParams?.slice(0, count) };
  return rowOf({ ...query, state: { ...query.state, data } });
}

function readRow(text: string): SavedQuery | null {
  try {
    const { format, query } = JSON.parse(text) as { format: number; query: SavedQuery };
    return format === CACHE_FORMAT && query.state.data !== undefined ? query : null;
  } catch {
    return null;
  }
}

export class SavedCache {
  /** What storage holds, by query hash. */
  private readonly rows = new Map<string, { data: unknown; updatedAt: number; bytes: number }>();
  private readonly prefix: string;
  private turn: Promise<unknown> = Promise.resolve();
  private stopped = false;

  constructor(
    private readonly client: QueryClient,
    private readonly keyValue: KeyValue,
    folder: string,
    private readonly userId: string,
  ) {
    this.prefix = `${CACHE_PREFIX}${folder}/`;
  }

  /** Never fails: a cache that cannot be read is an empty one. */
  restore(): Promise<void> {
    return this.inTurn(async () => {
      const pairs = await this.keyValue.list(this.prefix).catch(() => this.keyValue.clear(this.prefix));
      const queries: SavedQuery[] = [];
      for (const [key, text] of pairs ?? []) {
        const query = readRow(text);
        if (!query) {
          await this.keyValue.remove(key);
          continue;
        }
        const { data, dataUpdatedAt: updatedAt } = query.state;
        this.rows.set(query.queryHash, { data, updatedAt, bytes: byteLength(text) });
        // Anything may have happened while the app was closed.
        queries.push({ ...query, state: { ...query.state, isInvalidated: true } });
      }
      if (!this.stopped) hydrate(this.client, { queries, mutations: [] });
    });
  }

  /** Writes what has changed. Never fails. */
  save(): Promise<void> {
    return this.inTurn(async () => {
      if (this.stopped) return;
      const { queries } = dehydrate(this.client, {
        shouldDehydrateQuery: isWorthKeeping,
        shouldDehydrateMutation: () => false,
      });
      queries.sort(
        (a, b) => rank(a, this.userId) - rank(b, this.userId) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
      );

      const kept = new Set<string>();
      const changed: { query: SavedQuery; text: string; bytes: number }[] = [];
      let room = CACHE_BUDGET_BYTES;
      for (const query of queries) {
        const stored = this.rows.get(query.queryHash);
        const isCurrent = stored?.data === query.state.data && stored?.updatedAt === query.state.dataUpdatedAt;
        const row = isCurrent ? null : rowOf(query);
        const bytes = isCurrent ? stored?.bytes : row?.bytes;
        if (bytes === undefined) continue;
        room -= bytes;
        if (room < 0) break;
        kept.add(query.queryHash);
        if (row) changed.push({ query, ...row });
      }

      for (const hash of [...this.rows.keys()].filter((hash) => !kept.has(hash))) {
        await this.keyValue.remove(this.prefix + hash);
        this.rows.delete(hash);
      }
      for (const { query, text, bytes } of changed) {
        if (this.stopped) return;
        await this.keyValue.set(this.prefix + query.queryHash, text);
        this.rows.set(query.queryHash, { data: query.state.data, updatedAt: query.state.dataUpdatedAt, bytes });
      }
    });
  }

  /** Empties the saved cache of every user. The next save writes what there is room for then. */
  evict(): Promise<void> {
    return this.inTurn(async () => {
      this.rows.clear();
      await this.keyValue.clear(CACHE_PREFIX);
    });
  }

  /** Resolves once nothing more will be written. */
  stop(): Promise<void> {
    this.stopped = true;
    return this.inTurn(async () => {});
  }

  private inTurn(task: () => Promise<void>): Promise<void> {
    const done = this.turn.then(task).catch(() => {});
    this.turn = done;
    return done;
  }
}

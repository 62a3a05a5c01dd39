/** The index of the terms that domain/jobSearch.ts gives each job. */
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Db, JobRow } from '@/backend/core/schema';
import { queryWords } from '@/domain/jobSearch';

const BOUNDS = {
  /** A word in this many jobs usually fills a page sooner by reading the list in order than through its index. */
  commonFrom: 2000,
  /** How far down the list that is tried. */
  headRows: 3000,
};
/** Reading a job costs about as much as reading this many entries of the index. */
const ENTRIES_PER_JOB = 8;

const termsIn = (searchText: string): string[] => searchText.split(' ').slice(1);

export async function indexTerms(db: Db, { orgId, sortKey, searchText }: JobRow, before?: JobRow): Promise<void> {
  if (before?.searchText) {
    await db
      .deleteFrom('jobTerms')
      .where('orgId', '=', orgId)
      .where('term', 'in', termsIn(before.searchText))
      .where('sortKey', '=', before.sortKey)
      .execute();
  }
  if (searchText)
    await db
      .insertInto('jobTerms')
      .values(termsIn(searchText).map((term) => ({ orgId, term, sortKey })))
      .execute();
}

type Keys = SelectQueryBuilder<Database, 'jobTerms', { sortKey: string }>;
export type JobSelection = SelectQueryBuilder<Database, 'jobs', object>;

/** The sort keys of the jobs that hold a word. */
function keysOf(db: Db, orgId: string, word: string): Keys {
  return db
    .selectFrom('jobTerms')
    .select('jobTerms.sortKey')
    .where('jobTerms.orgId', '=', orgId)
    .where('term', '>=', word)
    .where('term', '<', `${word}\u{10ffff}`);
}

/** Those that narrow a search by more than they cost. */
async function worthReading(db: Db, lists: Keys[], commonFrom: number): Promise<Keys[]> {
  const lengths: number[] = [];
  let tooLong = commonFrom;
  for (const list of lists) {
    const { count } = await db
      .selectFrom(list.limit(tooLong).as('matches'))
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    lengths.push(count);
    tooLong = Math.min(tooLong, count * ENTRIES_PER_JOB + 1);
  }
  return lists.filter((_, place) => lengths[place]! < tooLong);
}

interface Search<Row> {
  orgId: string;
  /** Those that the caller may see, under the other filters. The search only ever narrows them. */
  jobs: JobSelection;
  q: string;
  /** Gives the first `wanted` of a selection, in list order. */
  read(jobs: JobSelection): Promise<Row[]>;
  wanted: number;
}

export async function searchJobs<Row>(
  db: Db,
  { orgId, jobs, q, read, wanted }: Search<Row>,
  bounds = BOUNDS,
): Promise<Row[]> {
  // The longest is likely to be the rarest, which cuts the counting of the rest short.
  const words = queryWords(q).sort((a, b) => b.length - a.length);
  if (words.length === 0) return [];
  const matching = words.reduce((rest, word) => rest.where('searchText', 'like', `% ${word}%`), jobs);
  const throughIndex = (lists: Keys[]): Promise<Row[]> => {
    const inAll = lists.reduce((rest, list) => rest.intersect(list));
    return read(matching.where('jobs.sortKey', 'in', inAll));
  };

  const lists = words.map((word) => keysOf(db, orgId, word));
  const rare = await worthReading(db, lists, bounds.commonFrom);
  if (rare.length > 0) return throughIndex(rare);

  const beyond = await jobs.select('sortKey').orderBy('sortKey').limit(1).offset(bounds.headRows).executeTakeFirst();
  if (!beyond) return read(matching);
  const head = await read(matching.where('jobs.sortKey', '<', beyond.sortKey));
  return head.length === wanted ? head : throughIndex(lists);
}

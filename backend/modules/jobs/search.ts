/** The index of the terms that domain/jobSearch.ts gives each job. */
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Db, JobRow } from '@/backend/core/schema';

/** A word in more jobs than this fills a page sooner by reading the list in order than through its index. */
const COMMON_FROM = 1000;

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

type JobIds = SelectQueryBuilder<Database, 'jobTerms', { sortKey: string }>;

/** The jobs that hold the rarest of these words, or null when all of them are common. */
export async function rarestMatches(db: Db, orgId: string, words: string[]): Promise<JobIds | null> {
  let rarest: JobIds | null = null;
  let fewest = COMMON_FROM;
  for (const word of words) {
    const matches = db
      .selectFrom('jobTerms')
      .select('jobTerms.sortKey')
      .where('jobTerms.orgId', '=', orgId)
      .where('term', '>=', word)
      .where('term', '<', `${word}\u{10ffff}`);
    const { count } = await db
      .selectFrom(matches.limit(fewest).as('matches'))
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    if (count < fewest) [rarest, fewest] = [matches, count];
  }
  return rarest;
}

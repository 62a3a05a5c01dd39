/** Search finds jobs in which every typed word starts a word, or lies inside a number or an unspaced script. */
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Db, JobRow } from '@/backend/core/schema';
import { searchWords } from '@/domain/text';

const SEARCHED = ['caseNumber', 'recipientName', 'plaintiff', 'defendant', 'address', 'court'] as const;
const TERM_CHARS = 24;
const QUERY_WORDS = 8;
/** A word in more jobs than this fills a page sooner by reading the list in order than through its index. */
const COMMON_FROM = 1000;
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u1100-\u11ff\u3040-\u9fff]/;

type Searched = Pick<JobRow, (typeof SEARCHED)[number]>;

const clipped = (word: string): string => [...word].slice(0, TERM_CHARS).join('');
const endingsOf = (word: string): string[] =>
  [...word].map((_, start, letters) => letters.slice(start, start + TERM_CHARS).join(''));

export function searchTextOf(job: Searched): string {
  const words = SEARCHED.flatMap((field) => searchWords(job[field]));
  const terms = new Set([
    ...words.flatMap((word) => (UNSPACED_SCRIPT.test(word) ? endingsOf(word) : clipped(word))),
    // Run together, a case number is found however its dashes are typed.
    ...endingsOf(searchWords(job.caseNumber).join('')),
  ]);
  return [...terms].map((term) => ` ${term}`).join('');
}

const termsIn = (searchText: string): string[] => searchText.split(' ').slice(1);

export async function indexTerms(db: Db, { id: jobId, orgId, searchText }: JobRow, previousText = ''): Promise<void> {
  if (previousText) {
    await db
      .deleteFrom('jobTerms')
      .where('orgId', '=', orgId)
      .where('term', 'in', termsIn(previousText))
      .where('jobId', '=', jobId)
      .execute();
  }
  if (searchText)
    await db
      .insertInto('jobTerms')
      .values(termsIn(searchText).map((term) => ({ orgId, term, jobId })))
      .execute();
}

export const queryWords = (q: string): string[] => [...new Set(searchWords(q).map(clipped))].slice(0, QUERY_WORDS);

type JobIds = SelectQueryBuilder<Database, 'jobTerms', { jobId: string }>;

/** The jobs that hold the rarest of these words, or null when all of them are common. */
export async function rarestMatches(db: Db, orgId: string, words: string[]): Promise<JobIds | null> {
  let rarest: JobIds | null = null;
  let fewest = COMMON_FROM;
  for (const word of words) {
    const matches = db
      .selectFrom('jobTerms')
      .select('jobId')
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

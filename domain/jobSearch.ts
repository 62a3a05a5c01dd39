/** Search finds jobs in which every typed word starts a word, or lies inside a case number or an unspaced script. */
import type { Job, JobFilters } from './job';
import { isOpen, isOverdue } from './jobRules';
import { searchWords } from './text';

const SEARCHED = ['caseNumber', 'recipientName', 'plaintiff', 'defendant', 'address', 'court'] as const;
const TERM_CHARS = 24;
const QUERY_WORDS = 8;
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u1100-\u11ff\u3040-\u9fff]/;

const clipped = (word: string): string => [...word].slice(0, TERM_CHARS).join('');
const endingsOf = (word: string): string[] =>
  [...word].map((_, start, letters) => letters.slice(start, start + TERM_CHARS).join(''));

/** A job's terms, each after a space. */
export function searchTextOf(job: Pick<Job, (typeof SEARCHED)[number]>): string {
  const words = SEARCHED.flatMap((field) => searchWords(job[field]));
  const terms = new Set([
    ...words.flatMap((word) => (UNSPACED_SCRIPT.test(word) ? endingsOf(word) : clipped(word))),
    // Run together, a case number is found however its dashes are typed.
    ...endingsOf(searchWords(job.caseNumber).join('')),
  ]);
  return [...terms].map((term) => ` ${term}`).join('');
}

export const queryWords = (q: string): string[] => [...new Set(searchWords(q).map(clipped))].slice(0, QUERY_WORDS);

/** What the server would answer, for a device that has the jobs but no connection. */
export function filterJobs(jobs: Job[], { status, assigneeId, due, q }: JobFilters, today: string): Job[] {
  const words = queryWords(q ?? '');
  const holdsWords = (text: string): boolean => words.length > 0 && words.every((word) => text.includes(` ${word}`));
  return jobs.filter(
    (job) =>
      (!status || job.status === status) &&
      (!assigneeId || job.assigneeId === assigneeId) &&
      (due !== 'overdue' || isOverdue(job, today)) &&
      (due !== 'today' || (isOpen(job.status) && job.dueDate === today)) &&
      (!q || holdsWords(searchTextOf(job))),
  );
}

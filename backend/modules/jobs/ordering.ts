import type { JobRow } from '@/backend/core/schema';
import { isOpen } from '@/domain/jobRules';

const END_OF_TIME_MS = 9_999_999_999_999;

/** Every open job's key is below this, and every closed job's above. */
export const CLOSED_FROM = '1';

/** Keys from here up to the next day's belong to open jobs due on this day. */
export const keyOfDay = (day: string): string => `0${day}`;

/** A job's place in every list: open ones by due date with rush on top, then closed ones, newest first. */
export function sortKeyOf(
  job: Pick<JobRow, 'id' | 'status' | 'dueDate' | 'priority' | 'createdAt'>,
  now: string,
): string {
  return isOpen(job.status)
    ? `${keyOfDay(job.dueDate)}${job.priority === 'rush' ? 0 : 1}${Date.parse(job.createdAt).toString(36)}${job.id}`
    : `${CLOSED_FROM}${String(END_OF_TIME_MS - Date.parse(now)).padStart(13, '0')}${job.id}`;
}

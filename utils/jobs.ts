import type { Job } from '@/domain/job';
import { isOpen } from '@/domain/jobRules';
import { addDays, formatDay } from '@/domain/time';

/** "Due today", "Due Jan 15", and with the year when it is not this one. */
export function dueText({ dueDate, status }: Pick<Job, 'dueDate' | 'status'>, today: string): string {
  if (isOpen(status) && dueDate === today) return 'Due today';
  if (isOpen(status) && dueDate === addDays(today, 1)) return 'Due tomorrow';
  return `Due ${formatDay(dueDate).replace(`, ${today.slice(0, 4)}`, '')}`;
}

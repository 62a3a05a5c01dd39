import type { Job } from '@/domain/job';
import { addDays, formatDay } from '@/domain/time';

/** "Due today", "Due Jan 15", and with the year when it is not this one. */
export function dueText({ dueDate }: Pick<Job, 'dueDate'>, today: string): string {
  if (dueDate === today) return 'Due today';
  if (dueDate === addDays(today, 1)) return 'Due tomorrow';
  return `Due ${formatDay(dueDate).replace(`, ${today.slice(0, 4)}`, '')}`;
}

export const onOneLine = (address: string): string => address.replace(/,?\s*\n\s*/g, ', ');

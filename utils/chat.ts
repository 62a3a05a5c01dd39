import type { Conversation } from '@/domain/message';
import { MOST_UNREAD } from '@/domain/messageRules';
import type { AppNotification } from '@/domain/notification';
import { addDays, dayIn, formatDay, formatTime } from '@/domain/time';
import { STATUS_LABELS } from '@/domain/vocabulary';

/** "Today", "Yesterday" or "Jan 6, 2027" */
export function dayLabel(day: string, today: string): string {
  return { [today]: 'Today', [addDays(today, -1)]: 'Yesterday' }[day] ?? formatDay(day);
}

/** The time of something that happened today, without its zone, else its day. */
export function whenLabel(moment: string, zone: string, today: string): string {
  const day = dayIn(zone, moment);
  return day === today ? formatTime(moment, zone).replace(/ \S+$/, '') : dayLabel(day, today);
}

/** The page that a notification opens. */
export function pathOf({ canOpen, conversationId, jobId }: AppNotification): string {
  if (!canOpen) return '/notifications';
  return conversationId ? `/chat/${conversationId}` : `/jobs/${jobId}`;
}

export function subjectOf({ caseNumber, jobStatus }: Conversation): string {
  return jobStatus ? `${caseNumber} · ${STATUS_LABELS[jobStatus]}` : 'Direct message';
}

export function unreadLabel(count: number): string {
  if (count === 0) return 'Nothing unread';
  return `${count < MOST_UNREAD ? count : `${MOST_UNREAD - 1}+`} unread`;
}

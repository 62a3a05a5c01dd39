import type { NotificationRow } from './tables';
import { previewOf } from '@/domain/messageRules';
import { formatDay } from '@/domain/time';

interface Facts extends Pick<NotificationRow, 'type' | 'caseNumber' | 'dueDate'> {
  by: string;
  canOpen: boolean;
  recipientName: string | null;
  text: string | null;
}

export function wordsFor(facts: Facts): { title: string; detail: string } {
  const { type, by, canOpen, recipientName, caseNumber, dueDate } = facts;
  const job = canOpen ? `${recipientName} · ${caseNumber}` : `Case ${caseNumber}`;
  switch (type) {
    case 'assigned':
      return { title: 'Job assigned to you', detail: job };
    case 'dueSoon':
      return { title: `Job due soon: ${formatDay(dueDate!)}`, detail: job };
    case 'reassigned':
    case 'completed':
    case 'declined':
    case 'cancelled':
      return { title: `Job ${type} by ${by}`, detail: job };
    case 'lateArrival':
      return { title: `Late arrival from ${by}`, detail: job };
    case 'message':
      if (!canOpen) return { title: `Message from ${by}`, detail: job };
      return { title: recipientName ? `${by} about ${recipientName}` : `Message from ${by}`, detail: previewOf(facts) };
  }
}

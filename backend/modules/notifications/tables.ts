import type { AppNotification } from '@/domain/notification';

/** People are held by id alone, and the words are made when it is read. */
export interface NotificationRow extends Omit<AppNotification, 'title' | 'detail' | 'canOpen'> {
  byUserId: string | null;
  /** As they were then. They are all that it tells of a job that its reader can no longer see. */
  caseNumber: string | null;
  dueDate: string | null;
  messageId: string | null;
  sortKey: string;
}

declare module '@/backend/core/schema' {
  interface Database {
    notifications: NotificationRow;
    dueSoonSent: { jobId: string; dueDate: string };
  }
}

import * as z from 'zod';
import { pageQuery, uuid } from './fields';
import { LIMITS } from './limits';
import { NOTIFICATION_TYPES } from './vocabulary';

export const notificationRecord = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum(NOTIFICATION_TYPES),
  jobId: z.string().nullable(),
  conversationId: z.string().nullable(),
  title: z.string(),
  detail: z.string(),
  /** False once its job is out of the reader's sight. */
  canOpen: z.boolean(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type AppNotification = z.infer<typeof notificationRecord>;

export const notificationQuery = pageQuery.extend({ unread: z.literal('true').optional() });
export type NotificationQuery = z.output<typeof notificationQuery>;

/** `jobId` leaves the job's messages unread. With neither field, all are marked read. */
export const notificationsRead = z.object({
  ids: z.array(uuid).min(1).max(LIMITS.maxPageSize).optional(),
  jobId: uuid.optional(),
});

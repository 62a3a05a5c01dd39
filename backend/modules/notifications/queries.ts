import type { SelectQueryBuilder } from 'kysely';
import { wordsFor } from './wording';
import { canSeeJob } from '@/backend/core/access';
import { toPage } from '@/backend/core/paging';
import type { Database, Db } from '@/backend/core/schema';
import type { Page } from '@/domain/fields';
import { MOST_UNREAD } from '@/domain/messageRules';
import type { AppNotification, NotificationQuery } from '@/domain/notification';
import { nameOf } from '@/domain/vocabulary';

type Selection = SelectQueryBuilder<Database, 'notifications', object>;

export const sortKeyOf = ({ createdAt, id }: Pick<AppNotification, 'createdAt' | 'id'>): string => createdAt + id;

/** Puts each into words, as far as its reader may know them today. */
export async function readNotifications(selection: Selection): Promise<AppNotification[]> {
  const rows = await selection
    .innerJoin('users as reader', 'reader.id', 'notifications.userId')
    .leftJoin('users as cause', 'cause.id', 'notifications.byUserId')
    .leftJoin('jobs', 'jobs.id', 'notifications.jobId')
    .leftJoin('messages', 'messages.id', 'notifications.messageId')
    .selectAll('notifications')
    .select(['reader.role', 'reader.orgId as readerOrgId', 'cause.displayName', 'cause.email', 'messages.text'])
    .select(['jobs.orgId', 'jobs.teamId', 'jobs.assigneeId', 'jobs.recipientName'])
    .execute();
  return rows.map((row) => {
    const { id, userId, type, jobId, conversationId, createdAt, readAt, orgId } = row;
    const reader = { id: userId, role: row.role!, orgId: row.readerOrgId! };
    const canOpen = orgId === null || canSeeJob(reader, { ...row, orgId });
    const words = wordsFor({ ...row, canOpen, by: nameOf(row) });
    return { id, userId, type, jobId, conversationId, ...words, canOpen, createdAt, readAt };
  });
}

function ownedBy(db: Db, userId: string, unreadOnly: boolean): Selection {
  const all = db.selectFrom('notifications').where('notifications.userId', '=', userId);
  return unreadOnly ? all.where('readAt', 'is', null) : all;
}

export async function listNotifications(
  db: Db,
  userId: string,
  { limit, cursor, unread }: NotificationQuery,
): Promise<Page<AppNotification>> {
  const page = ownedBy(db, userId, Boolean(unread))
    .orderBy('notifications.sortKey', 'desc')
    .limit(limit + 1);
  const items = await readNotifications(cursor ? page.where('notifications.sortKey', '<', cursor) : page);
  return toPage(items, limit, sortKeyOf, (item) => item);
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  return (await ownedBy(db, userId, true).select('sortKey').limit(MOST_UNREAD).execute()).length;
}

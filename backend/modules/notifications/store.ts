import type { SelectQueryBuilder } from 'kysely';
import { randomUUID } from 'node:crypto';
import { readNotifications, sortKeyOf } from './queries';
import type { NotificationRow } from './tables';
import type { Tx } from '@/backend/core/context';
import type { Database, JobRow } from '@/backend/core/schema';
import { wantsAlert } from '@/domain/notificationRules';
import type { NotificationType } from '@/domain/vocabulary';

interface News {
  type: NotificationType;
  byUserId: string | null;
  job?: Pick<JobRow, 'id' | 'caseNumber' | 'dueDate'>;
  message?: { id: string; conversationId: string };
}

function rowFor(userId: string, { type, byUserId, job, message }: News, createdAt: string): NotificationRow {
  const id = randomUUID();
  return {
    id,
    userId,
    type,
    byUserId,
    jobId: job?.id ?? null,
    caseNumber: job?.caseNumber ?? null,
    dueDate: job?.dueDate ?? null,
    conversationId: message?.conversationId ?? null,
    messageId: message?.id ?? null,
    sortKey: sortKeyOf({ createdAt, id }),
    createdAt,
    readAt: null,
  };
}

/** Those who have this very news unread. A phone's whole queue can arrive late, and that is one piece of news. */
function yetToRead(
  tx: Tx,
  userIds: string[],
  { type, byUserId, job }: News,
): SelectQueryBuilder<Database, 'notifications', { userId: string }> {
  return tx.db
    .selectFrom('notifications')
    .select('userId')
    .where('userId', 'in', userIds)
    .where((eb) => eb.and({ readAt: null, type, byUserId, jobId: job?.id }));
}

/** Stores a notification for each of these people but its cause, and alerts those whose toggles allow it. */
export async function notify(tx: Tx, userIds: string[], news: News): Promise<void> {
  const others = userIds.filter((id) => id !== news.byUserId);
  if (others.length === 0) return;
  const readers = await tx.db
    .selectFrom('users')
    .select(['id', 'pushEnabled', 'mutedNotifications'])
    .where('id', 'in', others)
    .where('active', '=', 1)
    .$if(news.type === 'lateArrival', (all) => all.where('id', 'not in', yetToRead(tx, others, news)))
    .execute();
  if (readers.length === 0) return;

  // A conversation has one line in the list, for its latest message, so that talk does not bury the jobs.
  if (news.message) {
    await tx.db
      .deleteFrom('notifications')
      .where('conversationId', '=', news.message.conversationId)
      .where('userId', 'in', others)
      .execute();
  }
  const rows = readers.map(({ id }) => rowFor(id, news, tx.now));
  await tx.db.insertInto('notifications').values(rows).execute();

  const ids = rows.map(({ id }) => id);
  const stored = await readNotifications(tx.db.selectFrom('notifications').where('notifications.id', 'in', ids));
  for (const { id, pushEnabled, mutedNotifications } of readers) {
    const toggles = { pushEnabled: pushEnabled === 1, mutedNotifications: JSON.parse(mutedNotifications) };
    if (wantsAlert(toggles, news.type))
      tx.send(
        [id],
        'notification.new',
        stored.find(({ userId }) => userId === id),
      );
    else tx.send([id], 'notification.updated', {});
  }
}

/** Marks those named, or those of one conversation, or those of one job but for its chat's, or all. */
export async function markRead(
  tx: Tx,
  userId: string,
  which: { ids?: string[]; conversationId?: string; jobId?: string },
): Promise<void> {
  let unread = tx.db.updateTable('notifications').where('userId', '=', userId).where('readAt', 'is', null);
  if (which.ids) unread = unread.where('id', 'in', which.ids);
  if (which.conversationId) unread = unread.where('conversationId', '=', which.conversationId);
  if (which.jobId) unread = unread.where('jobId', '=', which.jobId).where('type', '!=', 'message');
  const { numUpdatedRows } = await unread.set({ readAt: tx.now }).executeTakeFirst();
  if (numUpdatedRows) tx.send([userId], 'notification.updated', {});
}

import { sql } from 'kysely';
import { idOf, optionalIdOf, primary, required } from './columns';
import type { Migration } from '@/backend/core/migrate';

export const up: Migration = async ({ db: { schema }, orderedText }) => {
  await schema
    .createTable('notifications')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', idOf('users'))
    .addColumn('type', 'text', required)
    .addColumn('byUserId', 'text', optionalIdOf('users'))
    .addColumn('jobId', 'text', optionalIdOf('jobs'))
    .addColumn('caseNumber', 'text')
    .addColumn('dueDate', 'text')
    .addColumn('conversationId', 'text')
    .addColumn('messageId', 'text')
    .addColumn('sortKey', orderedText, required)
    .addColumn('createdAt', 'text', required)
    .addColumn('readAt', 'text')
    .execute();
  const index = (name: string): ReturnType<typeof schema.createIndex> => schema.createIndex(name).on('notifications');
  await index('notificationsInOrder').columns(['userId', 'sortKey']).execute();
  await index('notificationsUnread').columns(['userId', 'sortKey']).where(sql.ref('readAt'), 'is', null).execute();
  await index('notificationsByConversation').columns(['conversationId', 'userId']).execute();
  await index('notificationsByJob').columns(['jobId', 'userId', 'readAt']).execute();

  await schema
    .createTable('dueSoonSent')
    .addColumn('jobId', 'text', idOf('jobs'))
    .addColumn('dueDate', 'text', required)
    .addPrimaryKeyConstraint('dueSoonSentKey', ['jobId', 'dueDate'])
    .execute();
};

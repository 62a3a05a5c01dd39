import { defaulting, idOf, optionalIdOf, primary, required } from './columns';
import type { Migration } from '@/backend/core/migrate';

export const up: Migration = async ({ db: { schema }, orderedText }) => {
  await schema
    .createTable('conversations')
    .addColumn('id', 'text', primary)
    .addColumn('firstUserId', 'text', optionalIdOf('users'))
    .addColumn('secondUserId', 'text', optionalIdOf('users'))
    .addColumn('lastSeq', 'integer', defaulting(0))
    .addColumn('lastMessageId', 'text')
    .addColumn('activityKey', 'text', required)
    .addUniqueConstraint('conversationsByPair', ['firstUserId', 'secondUserId'])
    .execute();

  await schema
    .createTable('inboxes')
    .addColumn('userId', 'text', idOf('users'))
    .addColumn('conversationId', 'text', idOf('conversations'))
    .addColumn('activityKey', orderedText, required)
    .addColumn('readSeq', 'integer', required)
    .addColumn('countedSeq', 'integer', required)
    .addColumn('unread', 'integer', required)
    .addPrimaryKeyConstraint('inboxesKey', ['conversationId', 'userId'])
    .execute();
  await schema.createIndex('inboxesByActivity').on('inboxes').columns(['userId', 'activityKey']).execute();
  await schema.createIndex('inboxesByUnread').on('inboxes').columns(['userId', 'unread']).execute();

  await schema
    .createTable('chatImages')
    .addColumn('id', 'text', primary)
    .addColumn('conversationId', 'text', required)
    .addColumn('byUserId', 'text', idOf('users'))
    .addColumn('key', 'text', required)
    .addColumn('mimeType', 'text', required)
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required)
    .addColumn('unsentSince', orderedText)
    .execute();
  await schema.createIndex('chatImagesUnsent').on('chatImages').column('unsentSince').execute();

  await schema
    .createTable('messages')
    .addColumn('id', 'text', primary)
    .addColumn('conversationId', 'text', idOf('conversations'))
    .addColumn('seq', 'integer', required)
    .addColumn('senderId', 'text', idOf('users'))
    .addColumn('text', 'text')
    .addColumn('imageId', 'text')
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('messagesInOrder', ['conversationId', 'seq'])
    .execute();
};

import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { toPage } from '@/backend/core/paging';
import type { Database, Db } from '@/backend/core/schema';
import type { Page, PageQuery } from '@/domain/fields';
import type { Message } from '@/domain/message';
import { nameOf } from '@/domain/vocabulary';

type Filter = (eb: ExpressionBuilder<Database, 'messages'>) => Expression<SqlBool>;

async function selectMessages(db: Db, filter: Filter, limit: number): Promise<Message[]> {
  const rows = await db
    .selectFrom('messages')
    .where(filter)
    .innerJoin('users', 'users.id', 'messages.senderId')
    .leftJoin('chatImages', 'chatImages.id', 'messages.imageId')
    .selectAll('messages')
    .select(['displayName', 'email', 'width', 'height'])
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ displayName, email, width, height, ...message }) => ({
    ...message,
    senderName: nameOf({ displayName, email }),
    image: message.imageId ? { id: message.imageId, width: width!, height: height! } : null,
  }));
}

export async function messagesById(db: Db, ids: string[]): Promise<Message[]> {
  return ids.length === 0 ? [] : selectMessages(db, (eb) => eb('messages.id', 'in', ids), ids.length);
}

/** Newest first. */
export async function listMessages(
  db: Db,
  conversationId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Message>> {
  const filter: Filter = (eb) =>
    eb.and([eb('messages.conversationId', '=', conversationId), ...(cursor ? [eb('seq', '<', Number(cursor))] : [])]);
  return toPage(
    await selectMessages(db, filter, limit + 1),
    limit,
    ({ seq }) => String(seq),
    (message) => message,
  );
}

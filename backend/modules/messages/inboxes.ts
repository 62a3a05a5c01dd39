/** Each person's order and unread counts are kept as messages arrive, so that reading them costs only a page. */
import { expressionBuilder, type SelectQueryBuilder } from 'kysely';
import { markRead } from '../notifications/store';
import { lockConversation, requireMember } from './membership';
import type { ConversationRow } from './tables';
import { visibleTo } from '@/backend/core/access';
import type { Member, Tx } from '@/backend/core/context';
import type { Database, Db } from '@/backend/core/schema';
import type { ReadInput } from '@/domain/message';
import { MOST_UNREAD } from '@/domain/messageRules';

/** Brings a person's entry for a locked conversation up to date, and gives their unread count. */
export async function updateInbox(tx: Tx, conversation: ConversationRow, userId: string, readTo = 0): Promise<number> {
  const { id: conversationId, lastSeq, activityKey } = conversation;
  const stored = await tx.db
    .selectFrom('inboxes')
    .select(['readSeq', 'countedSeq', 'unread'])
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  const from = stored && stored.readSeq >= readTo ? stored : { readSeq: readTo, countedSeq: readTo, unread: 0 };
  const { count } = await tx.db
    .selectFrom('messages')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('conversationId', '=', conversationId)
    .where('seq', '>', from.countedSeq)
    .where('senderId', '!=', userId)
    .executeTakeFirstOrThrow();

  const entry = { activityKey, readSeq: from.readSeq, countedSeq: lastSeq, unread: from.unread + count };
  await tx.db
    .insertInto('inboxes')
    .values({ ...entry, conversationId, userId })
    .onConflict((conflict) => conflict.columns(['conversationId', 'userId']).doUpdateSet(entry))
    .execute();
  return entry.unread;
}

/** What was said about a job before these people had it is unread for them. */
export async function admitToJobChat(tx: Tx, jobId: string, userIds: string[]): Promise<void> {
  const conversation = await lockConversation(tx, jobId);
  if (conversation) for (const userId of userIds) await updateInbox(tx, conversation, userId);
}

export async function readConversation(tx: Tx, actor: Member, { conversationId, seq }: ReadInput): Promise<void> {
  await requireMember(tx.db, actor, conversationId);
  const conversation = await lockConversation(tx, conversationId);
  if (!conversation) return;
  const unreadCount = await updateInbox(tx, conversation, actor.id, Math.min(seq ?? Infinity, conversation.lastSeq));
  if (unreadCount === 0) await markRead(tx, actor.id, { conversationId });
  tx.send([actor.id], 'conversation.read', { conversationId, unreadCount });
}

/** The entries that the actor may see. */
export function inboxOf(db: Db, actor: Member): SelectQueryBuilder<Database, 'inboxes', object> {
  return db
    .selectFrom('inboxes')
    .leftJoin('jobs', 'jobs.id', 'inboxes.conversationId')
    .where('inboxes.userId', '=', actor.id)
    .where((eb) => eb('jobs.id', 'is', null).or(visibleTo(actor)(expressionBuilder())));
}

export async function countUnread(db: Db, actor: Member): Promise<number> {
  const entries = await inboxOf(db, actor).select('unread').where('unread', '>', 0).limit(MOST_UNREAD).execute();
  return Math.min(
    entries.reduce((sum, { unread }) => sum + unread, 0),
    MOST_UNREAD,
  );
}

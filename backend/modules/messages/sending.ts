import { lockJob } from '../jobs/history';
import { notify } from '../notifications/store';
import { attachImage } from './images';
import { updateInbox } from './inboxes';
import { activityKeyOf, lockConversation, pairOf, requireColleague, requireMember } from './membership';
import { messagesById } from './queries';
import type { ConversationRow } from './tables';
import { viewersOf } from '@/backend/core/access';
import type { Member, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import type { Message, MessageInput } from '@/domain/message';

function isSame(stored: Message, actor: Member, input: MessageInput): boolean {
  const fields = Object.keys(input) as (keyof MessageInput)[];
  return stored.senderId === actor.id && fields.every((field) => stored[field] === input[field]);
}

function advance(
  tx: Tx,
  { id: lastMessageId, conversationId: id }: MessageInput,
  lastSeq: number,
): Promise<ConversationRow> {
  const latest = { lastSeq, lastMessageId, activityKey: activityKeyOf(tx, id) };
  return tx.db
    .insertInto('conversations')
    .values({ id, ...latest })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(latest))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Stores a message and tells the members. A repeat changes nothing and tells nobody, whatever has happened since. */
export async function sendMessage(tx: Tx, actor: Member, input: MessageInput): Promise<{ repeated?: Message }> {
  const { id, conversationId } = input;
  // The job's lock holds its members still, and stands in for a conversation that has no row yet.
  await lockJob(tx, actor.orgId, conversationId);
  const before = await lockConversation(tx, conversationId);
  const [repeated] = await messagesById(tx.db, [id]);
  if (repeated && isSame(repeated, actor, input)) return { repeated };

  const job = await requireMember(tx.db, actor, conversationId);
  if (repeated) throw new AppError('idReused');
  const members = job ? await viewersOf(tx.db, job) : pairOf(before);
  if (!job)
    await requireColleague(
      tx.db,
      actor,
      members.find((userId) => userId !== actor.id)!,
    );
  if (input.imageId) await attachImage(tx, actor, conversationId, input.imageId);

  const conversation = await advance(tx, input, (before?.lastSeq ?? 0) + 1);
  await tx.db
    .insertInto('messages')
    .values({ ...input, seq: conversation.lastSeq, senderId: actor.id, createdAt: tx.now })
    .execute();
  for (const userId of members) await updateInbox(tx, conversation, userId);
  tx.send(members, 'message.new', (await messagesById(tx.db, [id]))[0]);
  await notify(tx, members, { type: 'message', byUserId: actor.id, job, message: input });
  return {};
}

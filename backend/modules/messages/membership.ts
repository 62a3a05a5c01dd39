/** A job's conversation belongs to whoever can see the job now, and a direct one to its two people. */
import { randomUUID } from 'node:crypto';
import type { ConversationRow } from './tables';
import { canSeeJob } from '@/backend/core/access';
import type { Member, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import type { Db, JobRow } from '@/backend/core/schema';

export const activityKeyOf = (tx: Tx, conversationId: string): string => tx.now + conversationId;

export function pairOf(row?: Pick<ConversationRow, 'firstUserId' | 'secondUserId'>): string[] {
  return row?.firstUserId && row.secondUserId ? [row.firstUserId, row.secondUserId] : [];
}

/** Gives the conversation's job, if it has one. Missing and invisible get the same answer. */
export async function requireMember(db: Db, actor: Member, id: string): Promise<JobRow | undefined> {
  const pair = pairOf(await db.selectFrom('conversations').selectAll().where('id', '=', id).executeTakeFirst());
  if (pair.includes(actor.id)) return undefined;
  // A client chooses a new job's id, and could choose that of two other people's conversation.
  const job = await db.selectFrom('jobs').selectAll().where('id', '=', id).executeTakeFirst();
  if (pair.length === 0 && job && canSeeJob(actor, job)) return job;
  throw new AppError('notFound', 'There is no such conversation, or its job is no longer yours.');
}

/** Those who also lock the job lock it first. */
export function lockConversation(tx: Tx, id: string): Promise<ConversationRow | undefined> {
  return tx.db
    .updateTable('conversations')
    .set((eb) => ({ lastSeq: eb.ref('lastSeq') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export async function requireColleague(db: Db, actor: Member, userId: string): Promise<void> {
  const other = await db
    .selectFrom('users')
    .select('active')
    .where('id', '=', userId)
    .where('orgId', '=', actor.orgId)
    .executeTakeFirst();
  if (!other) throw new AppError('notFound', 'There is no such person in this organization.');
  if (!other.active) throw new AppError('ruleViolated', 'This person is no longer on the team.');
  if (userId === actor.id) throw new AppError('ruleViolated', 'Choose someone other than yourself.');
}

/** The one conversation between two people, locked. */
export async function openDirect(tx: Tx, actor: Member, userId: string): Promise<ConversationRow> {
  await requireColleague(tx.db, actor, userId);
  const [firstUserId, secondUserId] = [actor.id, userId].sort();
  const id = randomUUID();
  return tx.db
    .insertInto('conversations')
    .values({ id, firstUserId, secondUserId, activityKey: activityKeyOf(tx, id) })
    .onConflict((conflict) =>
      conflict
        .columns(['firstUserId', 'secondUserId'])
        .doUpdateSet((eb) => ({ lastSeq: eb.ref('conversations.lastSeq') })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

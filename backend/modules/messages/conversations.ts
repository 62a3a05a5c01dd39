import { inboxOf } from './inboxes';
import { pairOf } from './membership';
import { messagesById } from './queries';
import { crewOf, dispatchersOf, visibleTo } from '@/backend/core/access';
import type { Member } from '@/backend/core/context';
import { toPage } from '@/backend/core/paging';
import type { Db } from '@/backend/core/schema';
import type { Page, PageQuery } from '@/domain/fields';
import type { Conversation } from '@/domain/message';
import { nameOf } from '@/domain/vocabulary';

/** A cursor's first letter says which part of the list it is in. */
const ACTIVE = 'a';
const QUIET = 'q';

interface Place {
  id: string;
  cursor: string;
}

/** The caller has checked that these are visible. */
export async function describeConversations(db: Db, actor: Member, ids: string[]): Promise<Conversation[]> {
  if (ids.length === 0) return [];
  const jobs = await db
    .selectFrom('jobs')
    .select(['id', 'recipientName', 'caseNumber', 'status', 'assigneeId', 'teamId'])
    .where('id', 'in', ids)
    .execute();
  const rows = await db
    .selectFrom('conversations')
    .leftJoin('inboxes', (join) => join.onRef('conversationId', '=', 'conversations.id').on('userId', '=', actor.id))
    .leftJoin('users as other', (join) =>
      join.on('other.id', '=', (eb) =>
        eb.case().when('firstUserId', '=', actor.id).then(eb.ref('secondUserId')).else(eb.ref('firstUserId')).end(),
      ),
    )
    .select(['conversations.id', 'firstUserId', 'secondUserId', 'lastMessageId', 'unread', 'displayName', 'email'])
    .where('conversations.id', 'in', ids)
    .where((eb) => eb('firstUserId', 'is', null).or('firstUserId', '=', actor.id).or('secondUserId', '=', actor.id))
    .execute();
  const lastMessages = await messagesById(
    db,
    rows.flatMap(({ lastMessageId }) => lastMessageId ?? []),
  );
  const dispatchers = await dispatchersOf(db, actor.orgId);

  return ids.map((id) => {
    const job = jobs.find((one) => one.id === id);
    const row = rows.find((one) => one.id === id);
    return {
      id,
      chatChannelId: id,
      jobId: job?.id ?? null,
      memberIds: job ? [...new Set([...dispatchers, ...crewOf(job)])] : pairOf(row),
      title: job?.recipientName ?? nameOf(row!),
      caseNumber: job?.caseNumber ?? null,
      jobStatus: job?.status ?? null,
      unreadCount: row?.unread ?? 0,
      lastMessage: lastMessages.find(({ conversationId }) => conversationId === id) ?? null,
    };
  });
}

async function activePlaces(db: Db, actor: Member, after: string, count: number): Promise<Place[]> {
  const rows = await inboxOf(db, actor)
    .select(['conversationId', 'activityKey'])
    .$if(after !== '', (query) => query.where('activityKey', '<', after))
    .orderBy('activityKey', 'desc')
    .limit(count)
    .execute();
  return rows.map(({ conversationId, activityKey }) => ({ id: conversationId, cursor: ACTIVE + activityKey }));
}

async function quietPlaces(db: Db, actor: Member, after: string, count: number): Promise<Place[]> {
  const rows = await db
    .selectFrom('jobs')
    .select(['id', 'sortKey'])
    .where(visibleTo(actor))
    .where('sortKey', '>', after)
    .where(({ selectFrom, exists, not }) =>
      not(
        exists(
          selectFrom('inboxes')
            .select('userId')
            .whereRef('conversationId', '=', 'jobs.id')
            .where('userId', '=', actor.id),
        ),
      ),
    )
    .orderBy('sortKey')
    .limit(count)
    .execute();
  return rows.map(({ id, sortKey }) => ({ id, cursor: QUIET + sortKey }));
}

/** Those in the actor's inbox, latest first, then the rest of their jobs' in the order of the jobs list. */
export async function listConversations(
  db: Db,
  actor: Member,
  { limit, cursor = ACTIVE }: PageQuery,
): Promise<Page<Conversation>> {
  const pastActive = cursor.startsWith(QUIET);
  const active = pastActive ? [] : await activePlaces(db, actor, cursor.slice(1), limit + 1);
  const quiet = await quietPlaces(db, actor, pastActive ? cursor.slice(1) : '', limit + 1 - active.length);
  const { items, nextCursor } = toPage(
    [...active, ...quiet],
    limit,
    (place) => place.cursor,
    ({ id }) => id,
  );
  return { items: await describeConversations(db, actor, items), nextCursor };
}

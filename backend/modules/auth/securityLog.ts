import { randomBytes } from 'node:crypto';
import type { Actor, Tx } from '@/backend/core/context';
import { toPage } from '@/backend/core/paging';
import type { Db } from '@/backend/core/schema';
import type { SecurityEvent, SecurityEventType } from '@/domain/auth';
import type { Page } from '@/domain/fields';
import { nameOf } from '@/domain/vocabulary';

export interface NewSecurityEvent {
  type: SecurityEventType;
  /** Whose account it concerns. */
  userId: string;
  byUserId?: string | null;
  deviceName?: string | null;
  clientAddress?: string | null;
  /** A few words, shown as they are. Never a person's name or address, which would outlive their account. */
  detail?: string | null;
}

const instance = randomBytes(6).toString('hex');
let serial = 0;

export async function logSecurityEvent({ db, now }: Tx, event: NewSecurityEvent): Promise<void> {
  // Ids sort in the order of events, also within one millisecond.
  const id = `${now}-${instance}-${(serial++).toString(36).padStart(8, '0')}`;
  await db
    .insertInto('securityEvents')
    .values({ ...event, id, at: now })
    .execute();
}

export async function whoDeactivated(db: Db, userId: string): Promise<string | null | undefined> {
  const events = db.selectFrom('securityEvents').select('byUserId').where('userId', '=', userId);
  return (await events.where('type', '=', 'deactivated').orderBy('id', 'desc').limit(1).executeTakeFirst())?.byUserId;
}

/** Newest first: one person's events, or those of everyone in an organization. */
export async function readSecurityLog(
  db: Db,
  whose: Pick<Actor, 'id'> | { orgId: string },
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<Page<SecurityEvent>> {
  const people = db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and(whose));
  // Chosen from the index alone, so that only the page's events are read and named.
  const page = db
    .selectFrom('securityEvents')
    .select('id')
    .where('userId', 'in', people)
    .$if(cursor !== undefined, (query) => query.where('id', '<', cursor!))
    .orderBy('id', 'desc')
    .limit(limit + 1);
  const rows = await db
    .selectFrom('securityEvents as event')
    .leftJoin('users as subject', 'subject.id', 'event.userId')
    .leftJoin('users as doer', 'doer.id', 'event.byUserId')
    .selectAll('event')
    .select(['subject.displayName', 'subject.email', 'doer.displayName as byName', 'doer.email as byEmail'])
    .where('event.id', 'in', page)
    .orderBy('event.id', 'desc')
    .execute();
  return toPage(
    rows,
    limit,
    ({ id }) => id,
    ({ displayName, email, byName, byEmail, ...event }) => ({
      ...event,
      userName: nameOf({ displayName, email }),
      byUserName: event.byUserId && nameOf({ displayName: byName, email: byEmail }),
    }),
  );
}

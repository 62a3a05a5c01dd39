import type { SelectQueryBuilder, UpdateQueryBuilder, UpdateResult } from 'kysely';
import type { Tx } from '@/backend/core/context';
import type { Database, Db } from '@/backend/core/schema';
import type { Invite } from '@/domain/people';

export interface InviteRow extends Omit<Invite, 'orgName'> {
  invitedBy: string;
  createdAt: string;
  /** When it was accepted, revoked or replaced. The row stays until it expires, and counts towards the rate limits. */
  closedAt: string | null;
  acceptedBy: string | null;
}

declare module '@/backend/core/schema' {
  interface Database {
    invites: InviteRow;
  }
}

/** The invites that can still be accepted. */
export function openInvites(db: Db, now: string): SelectQueryBuilder<Database, 'invites' | 'organizations', Invite> {
  return db
    .selectFrom('invites')
    .innerJoin('organizations', 'organizations.id', 'invites.orgId')
    .select(['invites.id', 'orgId', 'name as orgName', 'email', 'role', 'parentServerId', 'expiresAt'])
    .where('closedAt', 'is', null)
    .where('expiresAt', '>', now);
}

/** Narrow it with `where`, then execute it. */
export function closingInvites(
  tx: Tx,
  orgId: string,
): UpdateQueryBuilder<Database, 'invites', 'invites', UpdateResult> {
  return tx.db
    .updateTable('invites')
    .set({ closedAt: tx.now })
    .where('orgId', '=', orgId)
    .where('closedAt', 'is', null);
}

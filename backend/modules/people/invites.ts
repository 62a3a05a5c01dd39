import { randomUUID } from 'node:crypto';
import { closingInvites, openInvites } from './openInvites';
import { lockTeamAs, requireParent, tellTeam } from './team';
import type { Context, Member, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import type { Mail } from '@/backend/core/mail';
import { toPage } from '@/backend/core/paging';
import type { Task } from '@/backend/core/route';
import type { Page, PageQuery } from '@/domain/fields';
import type { Invite } from '@/domain/people';
import { canManage, invitableRoles, TEAM_LIMITS, type InviteInput } from '@/domain/team';
import { nameOf, ROLE_LABELS } from '@/domain/vocabulary';

const HOUR_MS = 3_600_000;

const hoursFrom = (moment: string, hours: number): string =>
  new Date(Date.parse(moment) + hours * HOUR_MS).toISOString();

/** Its links hold no secret and do nothing, so a mail scanner that opens them spends nothing. */
function inviteMail({ config: { publicUrl } }: Context, invite: Invite, inviterName: string): Mail {
  return {
    to: invite.email,
    subject: `Join ${invite.orgName} on Process Server Job`,
    paragraphs: [
      `${inviterName} has invited you to join ${invite.orgName} as a ${ROLE_LABELS[invite.role].toLowerCase()}.`,
      `Sign in as ${invite.email} within ${TEAM_LIMITS.inviteDays} days, and the invite will be waiting.`,
      `In a browser:\n${publicUrl}/app/`,
      `On a phone that has the app:\nprocessserverjob://auth?server=${encodeURIComponent(publicUrl)}`,
      'If you were not expecting this, ignore it.',
    ],
  };
}

async function requireNewcomer(tx: Tx, orgId: string, email: string): Promise<void> {
  const member = await tx.db
    .selectFrom('users')
    .select('active')
    .where('email', '=', email)
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  if (!member) return;
  const message = member.active
    ? 'That person is already on the team.'
    : 'That person was deactivated. Whoever did that, or a dispatcher, can reactivate them.';
  throw new AppError('ruleViolated', message, { fields: { email: message } });
}

/** Counted within the organization, so that a refusal says nothing of what another has done. */
async function requireAllowance(tx: Tx, orgId: string, email: string): Promise<void> {
  const recent = await tx.db
    .selectFrom('invites')
    .select(['email', 'createdAt'])
    .where('orgId', '=', orgId)
    .where('createdAt', '>', hoursFrom(tx.now, -1))
    .orderBy('createdAt', 'desc')
    .execute();
  const blocking =
    recent.filter((invite) => invite.email === email)[TEAM_LIMITS.invitesPerAddressPerHour - 1] ??
    recent[TEAM_LIMITS.invitesPerHour - 1];
  if (!blocking) return;
  throw new AppError('rateLimited', 'Too many invites in the past hour. Try again later.', {
    retryAfterSeconds: Math.ceil((Date.parse(blocking.createdAt) + HOUR_MS - Date.parse(tx.now)) / 1000),
  });
}

async function recordInvite(tx: Tx, actor: Member, input: InviteInput): Promise<Invite> {
  const { orgId } = actor;
  const { email, role } = input;
  const wanted = input.parentServerId ?? actor.id;
  if (!invitableRoles(actor).includes(role) || !canManage(actor, { parentServerId: wanted })) {
    throw new AppError('forbidden', 'Dispatchers invite any role, and servers their own sub-servers.');
  }
  const parentServerId = role === 'subServer' ? await requireParent(tx.db, orgId, wanted) : null;
  await requireNewcomer(tx, orgId, email);
  await requireAllowance(tx, orgId, email);

  const id = randomUUID();
  const expiresAt = hoursFrom(tx.now, TEAM_LIMITS.inviteDays * 24);
  await tx.db
    .insertInto('invites')
    .values({ id, orgId, email, role, parentServerId, invitedBy: actor.id, createdAt: tx.now, expiresAt })
    .execute();
  return openInvites(tx.db, tx.now).where('invites.id', '=', id).executeTakeFirstOrThrow();
}

/** Inviting an address again replaces its open invite, once the new mail has gone. Without its mail, none is made. */
export async function sendInvite(ctx: Context, actor: Member, input: InviteInput): Promise<Invite> {
  const { invite, earlier, inviter } = await ctx.write(async (tx) => {
    const inviter = await lockTeamAs(tx, actor);
    const earlier = await openInvites(tx.db, tx.now)
      .where('orgId', '=', actor.orgId)
      .where('email', '=', input.email)
      .execute();
    const invite = await recordInvite(tx, actor, input);
    if (earlier.every((other) => canManage(actor, other))) return { invite, earlier, inviter };
    const message = 'Someone else has already invited that person.';
    throw new AppError('ruleViolated', message, { fields: { email: message } });
  });
  const close = (invites: Invite[]): Promise<void> =>
    ctx.write(async (tx) => {
      for (const { id } of invites) await closingInvites(tx, actor.orgId).where('id', '=', id).execute();
      await tellTeam(tx, actor.orgId);
    });

  try {
    await ctx.mail.send(inviteMail(ctx, invite, nameOf(inviter)));
  } catch (error) {
    await close([invite]);
    throw error;
  }
  await close(earlier);
  return invite;
}

export async function listInvites(
  { db, now }: Context,
  actor: Member,
  { limit, cursor = '' }: PageQuery,
): Promise<Page<Invite>> {
  const rows = await openInvites(db, now().toISOString())
    .where('orgId', '=', actor.orgId)
    .$if(actor.role !== 'dispatcher', (own) => own.where('parentServerId', '=', actor.id))
    .where('invites.id', '>', cursor)
    .orderBy('invites.id')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    ({ id }) => id,
    (invite) => invite,
  );
}

export async function revokeInvite(tx: Tx, actor: Member, id: string): Promise<void> {
  await lockTeamAs(tx, actor);
  const invite = await openInvites(tx.db, tx.now).where('invites.id', '=', id).executeTakeFirst();
  if (invite?.orgId !== actor.orgId || !canManage(actor, invite)) {
    throw new AppError('notFound', 'That invite is no longer open.');
  }
  await closingInvites(tx, actor.orgId).where('id', '=', id).execute();
  await tellTeam(tx, actor.orgId);
}

export const forgetExpiredInvites: Task = {
  name: 'Forget expired invites',
  everyMs: HOUR_MS,
  async run(ctx) {
    await ctx.write((tx) => tx.db.deleteFrom('invites').where('expiresAt', '<=', tx.now).execute());
  },
};

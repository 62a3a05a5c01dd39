/** What a signed-in user, or their dispatcher, can see and do about sessions. */
import { withProof } from './proofs';
import { readSecurityLog } from './securityLog';
import { endSessions, endSessionsOf, listSessions } from './sessions';
import { AppError } from '@/backend/core/errors';
import { route, type Route } from '@/backend/core/route';
import { loadMe } from '@/backend/modules/people/me';
import { findMember } from '@/backend/modules/people/team';
import { proofInput, securityEventRecord, sessionRecord } from '@/domain/auth';
import { idParams, pageOf, pageQuery } from '@/domain/fields';

export const controlRoutes: Route[] = [
  route({
    method: 'post',
    path: '/auth/proof',
    summary: 'Give a fresh proof: a code from /auth/start, or a passkey',
    access: 'signedIn',
    body: proofInput,
    async handle({ ctx, actor, body, req }) {
      const { email } = await loadMe(ctx.db, ctx, actor.id);
      await withProof(ctx, { ...body, email }, { clientAddress: req.ip }, ({ db, now }) =>
        db.updateTable('sessions').set({ provedAt: now }).where('id', '=', actor.sessionId).execute(),
      );
    },
  }),
  route({
    method: 'get',
    path: '/auth/sessions',
    summary: 'One’s own signed-in devices',
    access: 'signedIn',
    reply: pageOf(sessionRecord),
    handle: async ({ ctx, actor }) => ({ items: await listSessions(ctx, actor), nextCursor: null }),
  }),
  route({
    method: 'delete',
    path: '/auth/sessions',
    summary: 'Sign out all of one’s other devices',
    access: 'signedIn',
    async handle({ ctx, actor }) {
      await ctx.write((tx) =>
        endSessions(tx, (eb) => eb('userId', '=', actor.id).and('id', '!=', actor.sessionId), {
          type: 'sessionRevoked',
          byUserId: actor.id,
        }),
      );
    },
  }),
  route({
    method: 'delete',
    path: '/auth/sessions/:id',
    summary: 'Sign out one of one’s own devices',
    access: 'signedIn',
    params: idParams,
    async handle({ ctx, actor, params }) {
      const ended = await ctx.write((tx) =>
        endSessions(tx, (eb) => eb.and({ id: params.id, userId: actor.id }), {
          type: 'sessionRevoked',
          byUserId: actor.id,
        }),
      );
      if (ended === 0) throw new AppError('notFound', 'That device is not signed in.');
    },
  }),
  route({
    method: 'delete',
    path: '/users/:id/sessions',
    summary: 'Sign a member out everywhere',
    access: 'dispatcher',
    params: idParams,
    handle: ({ ctx, actor, params }) =>
      ctx.write(async (tx) => {
        if (!(await findMember(tx.db, actor.orgId, params.id))) throw new AppError('notFound');
        await endSessionsOf(tx, params.id, actor.id);
      }),
  }),
  route({
    method: 'get',
    path: '/me/security-log',
    summary: 'One’s own security log, newest first',
    access: 'signedIn',
    query: pageQuery,
    reply: pageOf(securityEventRecord),
    handle: ({ ctx, actor, query }) => readSecurityLog(ctx.db, { id: actor.id }, query),
  }),
  route({
    method: 'get',
    path: '/security-log',
    summary: 'The firm’s security log, newest first',
    access: 'dispatcher',
    query: pageQuery,
    reply: pageOf(securityEventRecord),
    handle: ({ ctx, actor, query }) => readSecurityLog(ctx.db, { orgId: actor.orgId }, query),
  }),
];

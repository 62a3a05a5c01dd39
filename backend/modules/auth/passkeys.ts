import { randomUUID } from 'node:crypto';
import { liveActor, requireFreshProof } from './authenticate';
import { passkeyMail } from './mails';
import { logSecurityEvent } from './securityLog';
import type { PasskeyRow } from './tables';
import { checkAttestation, creationOptions, spendChallenge } from './webauthn';
import type { Actor, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import { route, type Route } from '@/backend/core/route';
import type { Db } from '@/backend/core/schema';
import { loadMe } from '@/backend/modules/people/me';
import { lockUser } from '@/backend/modules/people/team';
import { AUTH, newPasskeyInput, passkeyCreation, passkeyNameInput, passkeyRecord, type Passkey } from '@/domain/auth';
import { idParams, pageOf } from '@/domain/fields';

function toPasskey(row: PasskeyRow | undefined): Passkey {
  if (!row) throw new AppError('notFound', 'There is no such passkey.');
  return { id: row.id, name: row.name, synced: row.synced === 1, createdAt: row.createdAt, lastUsedAt: row.lastUsedAt };
}

function passkeysOf(db: Db, { id }: Actor): Promise<PasskeyRow[]> {
  return db.selectFrom('passkeys').selectAll().where('userId', '=', id).orderBy('createdAt').execute();
}

function requireRoom(held: PasskeyRow[]): PasskeyRow[] {
  if (held.length < AUTH.passkeysPerUser) return held;
  throw new AppError('ruleViolated', `You can have ${AUTH.passkeysPerUser} passkeys. Remove one first.`);
}

async function announce(tx: Tx, { id }: Actor, change: 'added' | 'removed', { name }: Passkey): Promise<void> {
  const type = change === 'added' ? 'passkeyAdded' : 'passkeyRemoved';
  await logSecurityEvent(tx, { type, userId: id, deviceName: name });
  const mail = passkeyMail(await loadMe(tx.db, tx.ctx, id), change, name, tx.now);
  tx.afterCommit(() => tx.ctx.mail.send(mail));
}

export const passkeyRoutes: Route[] = [
  route({
    method: 'get',
    path: '/auth/passkeys',
    summary: 'One’s own passkeys',
    access: 'signedIn',
    reply: pageOf(passkeyRecord),
    handle: async ({ ctx, actor }) => ({ items: (await passkeysOf(ctx.db, actor)).map(toPasskey), nextCursor: null }),
  }),
  route({
    method: 'post',
    path: '/auth/passkeys/options',
    summary: 'What an authenticator needs to make a passkey; needs a fresh proof',
    access: 'signedIn',
    reply: passkeyCreation,
    async handle({ ctx, actor }) {
      requireFreshProof(ctx, actor);
      const held = requireRoom(await passkeysOf(ctx.db, actor));
      return creationOptions(ctx, await loadMe(ctx.db, ctx, actor.id), actor.sessionId, held);
    },
  }),
  route({
    method: 'post',
    path: '/auth/passkeys',
    summary: 'Add the passkey that was made from those options',
    access: 'signedIn',
    body: newPasskeyInput,
    reply: passkeyRecord,
    status: 201,
    async handle({ ctx, actor, body }) {
      // The challenge stands for the fresh proof, which may have run out while the authenticator was open.
      const { nonce, ...enrolment } = await checkAttestation(ctx, actor.sessionId, body.passkey);
      return ctx.write(async (tx) => {
        // The session may have been ended, or the account deleted, while the attestation was checked.
        await lockUser(tx, { id: actor.id });
        await liveActor(tx.db, ctx, actor.sessionId);
        await spendChallenge(tx, nonce);
        requireRoom(await passkeysOf(tx.db, actor));
        const row = { ...enrolment, id: randomUUID(), userId: actor.id, name: body.name, createdAt: tx.now };
        const passkey = toPasskey(await tx.db.insertInto('passkeys').values(row).returningAll().executeTakeFirst());
        await announce(tx, actor, 'added', passkey);
        return passkey;
      });
    },
  }),
  route({
    method: 'patch',
    path: '/auth/passkeys/:id',
    summary: 'Rename a passkey',
    access: 'signedIn',
    params: idParams,
    body: passkeyNameInput,
    reply: passkeyRecord,
    handle: ({ ctx, actor, params, body }) =>
      ctx.write(({ db }) =>
        db
          .updateTable('passkeys')
          .set(body)
          .where((eb) => eb.and({ id: params.id, userId: actor.id }))
          .returningAll()
          .executeTakeFirst()
          .then(toPasskey),
      ),
  }),
  route({
    method: 'delete',
    path: '/auth/passkeys/:id',
    summary: 'Remove a passkey; needs a fresh proof',
    access: 'signedIn',
    params: idParams,
    handle: ({ ctx, actor, params }) =>
      ctx.write(async (tx) => {
        requireFreshProof(ctx, actor);
        const removed = await tx.db
          .deleteFrom('passkeys')
          .where((eb) => eb.and({ id: params.id, userId: actor.id }))
          .returningAll()
          .executeTakeFirst();
        await announce(tx, actor, 'removed', toPasskey(removed));
      }),
  }),
];

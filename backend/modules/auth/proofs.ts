/** Who is this? Answered by a code or a passkey, for signing in and for a fresh proof alike. */
import { randomUUID } from 'node:crypto';
import { ago } from './authenticate';
import { spendCode } from './codes';
import { logSecurityEvent } from './securityLog';
import type { Caller } from './sessions';
import { checkAssertion, spendChallenge } from './webauthn';
import type { Context, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import type { UserRow } from '@/backend/core/schema';
import { lockUser } from '@/backend/modules/people/team';
import type { PasskeyAssertion, Proof } from '@/domain/auth';

const PASSKEY_REFUSED = 'Passkey refused';
const ONE_REFUSAL_LOGGED_PER_MS = 60_000;

/** A refusal is returned, so that what it counted and logged is committed. */
type Check = (tx: Tx) => Promise<UserRow | AppError>;

function codeCheck(email: string, code: string, caller: Caller): Check {
  return async (tx) => {
    const refusal = await spendCode(tx, email, code, caller.clientAddress);
    const user = await lockUser(tx, { email });
    if (refusal && user) await logFailure(tx, user.id, 'Wrong code', caller);
    return (
      refusal ??
      user ??
      tx.db
        .insertInto('users')
        .values({ id: randomUUID(), authSubject: randomUUID(), email, createdAt: tx.now })
        .returningAll()
        .executeTakeFirstOrThrow()
    );
  };
}

/** The signature is checked before the transaction, which would otherwise hold up other writers meanwhile. */
async function passkeyCheck(ctx: Context, given: PasskeyAssertion, caller: Caller, email?: string): Promise<Check> {
  const stored = await ctx.db
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', given.id)
    .executeTakeFirst();
  if (!stored) throw new AppError('passkeyRefused');
  const signed = await checkAssertion(ctx, stored, given);

  return async (tx) => {
    const user = await lockUser(tx, { id: stored.userId });
    if (!user || user.deletedAt) throw new AppError('passkeyRefused');
    if (!signed) {
      // No limit stops these, since a stranger could lock the owner out with it. So they must not flood the log.
      const logged = await tx.db
        .selectFrom('securityEvents')
        .select('id')
        .where((eb) => eb.and({ userId: stored.userId, detail: PASSKEY_REFUSED }))
        .where('id', '>', ago(ctx, ONE_REFUSAL_LOGGED_PER_MS))
        .executeTakeFirst();
      if (!logged) await logFailure(tx, stored.userId, PASSKEY_REFUSED, caller);
      return new AppError('passkeyRefused');
    }
    await spendChallenge(tx, signed.nonce);
    const stillHeld = await tx.db
      .updateTable('passkeys')
      .set({ counter: signed.counter, lastUsedAt: tx.now })
      .where('id', '=', stored.id)
      .returning('id')
      .executeTakeFirst();
    if (!stillHeld) throw new AppError('passkeyRefused');
    if (email && email !== user.email) return new AppError('passkeyRefused', 'That passkey is for another account.');
    return user;
  };
}

/** Without the device's name: that is a stranger's own text. */
function logFailure(tx: Tx, userId: string, detail: string, { clientAddress }: Caller): Promise<void> {
  return logSecurityEvent(tx, { type: 'signInFailed', userId, detail, clientAddress });
}

async function checkOf(ctx: Context, { email, code, passkey }: Proof, caller: Caller): Promise<Check> {
  if (passkey) return passkeyCheck(ctx, passkey, caller, email);
  if (email && code) return codeCheck(email, code, caller);
  const [field, message] = email ? ['code', 'Enter the 6-digit code.'] : ['email', 'E-mail address is required.'];
  throw new AppError('invalid', message, { fields: { [field]: message } });
}

/** Runs `work` for the active user whom the proof names, in the transaction that uses the proof up. */
export async function withProof<Result>(
  ctx: Context,
  proof: Proof,
  caller: Caller,
  work: (tx: Tx, userId: string) => Promise<Result>,
): Promise<Result> {
  const check = await checkOf(ctx, proof, caller);
  const outcome = await ctx.write(async (tx) => {
    const user = await check(tx);
    if (user instanceof AppError) return user;
    if (user.active) return work(tx, user.id);
    await logFailure(tx, user.id, 'Account deactivated', caller);
    return new AppError('deactivated');
  });
  if (outcome instanceof AppError) throw outcome;
  return outcome;
}

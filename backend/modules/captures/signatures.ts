import { lockUser } from '../people/team';
import type { Member, Tx } from '@/backend/core/context';
import { fingerprintOf } from '@/backend/core/crypto';
import { AppError } from '@/backend/core/errors';
import { prepared } from '@/backend/core/prepared';
import type { Envelope } from '@/domain/capture';

const holderOf = prepared<{ id: string }>()((db, { id }) =>
  db.selectFrom('deviceKeys').select('userId').where('id', '=', id),
);

/** Gives the id of the device key that signed a statement, or null. A key is bound to whoever first proves to hold it. */
export async function verifiedDevice(
  tx: Tx,
  actor: Member,
  { publicKey, signature }: Envelope,
  signatureHolds: boolean,
): Promise<string | null> {
  if (!publicKey || !signature) return null;
  const id = fingerprintOf(publicKey);
  const [known] = await holderOf(tx.db, { id });
  if (known && known.userId !== actor.id) throw new AppError('wrongSigner');
  if (!signatureHolds) return null;
  if (!known) {
    // Takes turns with the account's deletion, which would miss this row and leave the device's name in it.
    await lockUser(tx, { id: actor.id });
    const name = tx.db.selectFrom('sessions').select('deviceName').where('id', '=', actor.sessionId);
    await tx.db
      .insertInto('deviceKeys')
      .values({ id, userId: actor.id, publicKey, name, firstSeenAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return id;
}

import { logSecurityEvent } from '../auth/securityLog';
import { takeSnapshot } from './snapshot';
import { AppError } from '@/backend/core/errors';
import { route, type Module } from '@/backend/core/route';
import { idParams } from '@/domain/fields';
import { packetName } from '@/domain/proof';

/** For each person, on each instance. */
const PACKETS_AT_ONCE = 3;

const underWay = new Set<{ userId: string }>();

async function inOwnTurn(userId: string, work: () => Promise<void>): Promise<void> {
  if ([...underWay].filter((turn) => turn.userId === userId).length >= PACKETS_AT_ONCE) {
    const message = `You are already exporting ${PACKETS_AT_ONCE} packets. Wait for one to finish.`;
    throw new AppError('rateLimited', message, { retryAfterSeconds: 10 });
  }
  const turn = { userId };
  underWay.add(turn);
  await work().finally(() => underWay.delete(turn));
}

const exportPacket = route({
  method: 'get',
  path: '/jobs/:id/proof',
  summary: 'Export a job’s proof packet',
  access: 'member',
  params: idParams,
  produces: 'application/zip',
  handle: ({ ctx, actor, params, res }) =>
    inOwnTurn(actor.id, async () => {
      const { writePacket } = await import('./packet');
      const snapshot = await ctx.write(async (tx) => {
        await logSecurityEvent(tx, { type: 'exported', userId: actor.id, detail: `Proof packet of job ${params.id}` });
        return takeSnapshot(tx, actor, params.id);
      });
      await writePacket(ctx, snapshot, res.attachment(packetName(snapshot.job)));
    }),
});

export const proof: Module = { name: 'Proof', routes: [exportPacket] };

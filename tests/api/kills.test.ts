import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { download, evidenceFields, filesIn, hashOf, tus } from '@/tests/support/evidence';
import { assignedJob, buildFirm } from '@/tests/support/firm';
import { pdfOfSize } from '@/tests/support/pictures';
import { spawnServer } from '@/tests/support/process';
import { onSharedStores } from '@/tests/support/stores';

const ROUNDS = 30;
const PIECE = 150_000;

const inOnePiece = (by, { fields, bytes }) => by.sendForm('/evidence', fields, { bytes });

async function resumably(by, item) {
  item.location ??= (await tus.begin(by, item.fields, item.bytes.length)).headers.location;
  let offset = await tus.offset(by, item.location);
  expect(offset).toBeGreaterThanOrEqual(item.confirmed);
  while (offset < item.bytes.length) {
    const reply = await tus.patch(by, item.location, offset, item.bytes.subarray(offset, offset + PIECE));
    expect(reply.status).toBe(204);
    item.confirmed = offset = Number(reply.headers['upload-offset']);
  }
  return tus.finish(by, item.location);
}

test(
  `${ROUNDS} rounds of kill -9 during uploads lose nothing, double nothing and leave no stray file`,
  { timeout: 300_000 },
  async () => {
    const server = await spawnServer();
    onTestFinished(() => server.stop());
    const firm = await buildFirm(server);
    const job = await assignedJob(firm);
    const acknowledged = new Map();
    const senders = [inOnePiece, inOnePiece, inOnePiece, resumably, resumably].map((send) => ({ send, item: null }));
    let cut = 0;

    /** As a device does: an item is sent until it is acknowledged, and never after. */
    async function deliver(sender) {
      const bytes = pdfOfSize(400_000);
      sender.item ??= { bytes, fields: evidenceFields(job, { sha256: hashOf(bytes) }), confirmed: 0 };
      const { status, body } = await sender.send(firm.server, sender.item);
      expect([status, body.sha256]).toEqual([201, sender.item.fields.sha256]);
      acknowledged.set(body.id, body.sha256);
      sender.item = null;
    }

    for (let round = 0; round < ROUNDS; round++) {
      let flowing;
      const firstReply = new Promise((resolve) => (flowing = resolve));
      const sending = Promise.all(
        senders.map(async (sender) => {
          try {
            for (;;) flowing(await deliver(sender));
          } catch (error) {
            if (!/^(ECONNRESET|ECONNREFUSED|EPIPE)$/.test(error.code)) throw error;
            if (error.code !== 'ECONNREFUSED') cut++;
          }
        }),
      );
      await Promise.race([firstReply, sending]);
      // Each round's kill falls at another point of the work.
      await sleep(round);
      await server.kill();
      await sending;
      await server.start();
    }
    await Promise.all(senders.map(deliver));

    expect(cut).toBeGreaterThanOrEqual(ROUNDS);
    const { evidence } = await firm.dispatcher.get(`/jobs/${job.id}`);
    expect(evidence.map(({ id }) => id).sort()).toEqual([...acknowledged.keys()].sort());
    for (const item of evidence)
      expect(hashOf((await download(firm.dispatcher, item)).bytes)).toBe(acknowledged.get(item.id));
    // Beside other instances, what a kill leaves is swept only once it is an hour old.
    if (onSharedStores) return;
    const counts = () => ['files/evidence', 'files/uploads', 'tmp'].map((folder) => filesIn(server, folder).length);
    await expect.poll(counts, { timeout: 15_000 }).toEqual([evidence.length, 0, 0]);
  },
);

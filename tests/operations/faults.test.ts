import { sql } from 'kysely';
import { once } from 'node:events';
import net from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../support/client';
import { assignedJob, attemptFields, buildFirm } from '../support/firm';
import { spawnServer } from '../support/process';
import { startTestServer } from '../support/server';
import { freshStores, onSharedStores } from '../support/stores';
import { expectWholeRecord, forThisTest, newPdf, startUpload } from './support';

/** Another address for a test service, whose line can be cut and mended. */
async function cuttableLine(address) {
  const url = new URL(address);
  const target = { host: url.hostname, port: Number(url.port) };
  const sockets = new Set<net.Socket>();
  let isCut = false;
  const listener = net.createServer((near) => {
    if (isCut) return void near.resetAndDestroy();
    const far = net.connect(target);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  url.port = String((listener.address() as net.AddressInfo).port);
  onTestFinished(() => void listener.close());
  return {
    url: url.href,
    cut() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    mend: () => void (isCut = false),
  };
}

async function firmAtWork(settings = {}) {
  const server = await forThisTest(startTestServer(settings));
  server.ctx.log.silent = true;
  const firm = await buildFirm(server);
  return { server, firm, job: await assignedJob(firm) };
}

test.skipIf(!onSharedStores).each([
  ['DATABASE_URL', 'databaseUnavailable'],
  ['S3_URL', 'storageUnavailable'],
])('with %s away an upload gets 503 %s, and service resumes by itself', async (setting, code) => {
  const stores = await freshStores();
  onTestFinished(stores.remove);
  const line = await cuttableLine(stores.env[setting]);
  const { firm, job } = await firmAtWork({ ...stores.env, [setting]: line.url });
  const upload = newPdf(job);

  line.cut();
  expect(await firm.server.sendForm('/evidence', ...upload)).toMatchObject({ status: 503, body: { error: { code } } });
  line.mend();
  expect((await firm.server.get(`/jobs/${job.id}`)).evidence).toEqual([]);
  await firm.server.upload('/evidence', ...upload);
  expect((await expectWholeRecord(firm.dispatcher, job.id)).evidence).toHaveLength(1);
});

test.skipIf(onSharedStores)(
  'with a full disk nothing is acknowledged that is not stored, and service resumes',
  async () => {
    const { server, firm, job } = await firmAtWork();
    const attempts = Array.from({ length: 20 }, () => attemptFields({ notes: 'n'.repeat(9000) }));
    const sendAll = () =>
      Promise.all(attempts.map((attempt) => firm.server.send('POST', `/jobs/${job.id}/attempts`, attempt)));
    const storedIds = async () => (await firm.server.get(`/jobs/${job.id}`)).attempts.map(({ id }) => id).sort();

    await sql`pragma max_page_count = 1`.execute(server.ctx.db);
    const replies = await sendAll();
    const refused = replies.filter(({ status }) => status !== 201);
    expect(new Set(refused.map(({ status, body }) => `${status} ${body.error.code}`))).toEqual(
      new Set(['507 diskFull']),
    );
    expect(await storedIds()).toEqual(replies.flatMap(({ body }) => body.id ?? []).sort());

    await sql`pragma max_page_count = 1000000`.execute(server.ctx.db);
    await sendAll();
    expect(await storedIds()).toEqual(attempts.map(({ id }) => id).sort());
  },
);

test('shutdown lets an upload finish', async () => {
  const server = await forThisTest(spawnServer());
  const firm = await buildFirm(server);
  const job = await assignedJob(firm);
  const upload = await startUpload(server, firm.server, newPdf(job, 1_000_000));

  const stopped = server.kill('SIGTERM');
  await expect.poll(() => server.output).toContain('Stopping');
  await expect(createClient(server).get('/health')).rejects.toThrow();
  expect(await upload.finish()).toMatchObject({ uploadState: 'done' });
  await stopped;

  await server.start();
  expect((await expectWholeRecord(firm.dispatcher, job.id)).evidence).toHaveLength(1);
});

import { describe, expect, onTestFinished, test } from 'vitest';
import { createClient } from '../support/client';
import { assignedJob, buildFirm, signIn } from '../support/firm';
import { spawnServer } from '../support/process';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';
import { freshStores, onSharedStores } from '../support/stores';
import { expectWholeRecord, forThisTest, newPdf, startUpload } from './support';
import { notifications } from '@/backend/modules/notifications';

/** Both start at once on an empty database, so they race to migrate it and to make its keys. */
async function twoInstances(start, settings = {}) {
  const stores = await freshStores();
  onTestFinished(stores.remove);
  const { DATA_DIR, ...shared } = stores.env;
  return Promise.all([1, 2].map(() => forThisTest(start({ ...shared, ...settings }))));
}

describe.skipIf(!onSharedStores)('two instances', () => {
  test('an assignment on one reaches a socket on the other, and a revocation closes it', async () => {
    const [one, other] = await twoInstances(startTestServer);
    const firm = await buildFirm(one);
    const socket = await openSocket(other, firm.server);

    const job = await assignedJob(firm);
    expect(await socket.next('job.updated')).toMatchObject({ id: job.id });
    expect(await socket.next('notification.new')).toMatchObject({ type: 'assigned', jobId: job.id });

    const [session] = (await firm.server.get('/auth/sessions')).items;
    await firm.server.delete(`/auth/sessions/${session.id}`);
    expect(await socket.closed).toBe(4401);
    expect((await createClient(other, firm.server.token).send('GET', '/me')).status).toBe(401);
  });

  test('killing one mid-upload loses and doubles nothing', async () => {
    const [one, other] = await twoInstances(spawnServer);
    const firm = await buildFirm(one);
    const job = await assignedJob(firm);
    const [cut, ...others] = Array.from({ length: 8 }, () => newPdf(job, 600_000));

    const halfSent = await startUpload(one, firm.server, cut);
    const sending = others.map((upload) => firm.server.upload('/evidence', ...upload));
    const acknowledged = await Promise.any(sending);
    await one.kill();
    expect(await halfSent.finish()).toHaveProperty('error');

    const survivor = createClient(other, firm.server.token);
    expect((await survivor.get(`/jobs/${job.id}`)).evidence).toContainEqual(acknowledged);
    for (const upload of [cut, ...others]) await survivor.upload('/evidence', ...upload);
    const { evidence } = await expectWholeRecord(survivor, job.id);
    expect(evidence.map(({ id }) => id).sort()).toEqual([cut, ...others].map(([{ id }]) => id).sort());
  });

  test('the request limit is shared', async () => {
    const [one, other] = await twoInstances(startTestServer, { REQUESTS_PER_MINUTE: '200' });
    const user = await signIn(one);
    for (let request = 0; request < 190; request++) await user.get('/me');
    const elsewhere = createClient(other, user.token);
    const status = async () => (await elsewhere.send('GET', '/me')).status;
    // At most 100 requests, which by themselves are within the limit.
    await expect.poll(status, { interval: 100, timeout: 10_000 }).toBe(429);
  });

  test('the due-soon notice is sent once', async () => {
    const instances = await twoInstances(startTestServer);
    for (const instance of instances) instance.setClock('2031-03-10T08:59:00-04:00');
    const firm = await buildFirm(instances[0]);
    await assignedJob(firm, { dueDate: '2031-03-11' });
    for (const instance of instances) instance.advance(120_000);

    await Promise.all(instances.flatMap(({ ctx }) => notifications.tasks.map((task) => task.run(ctx))));
    const { items } = await firm.server.get('/notifications');
    expect(items.filter(({ type }) => type === 'dueSoon')).toHaveLength(1);
  });
});

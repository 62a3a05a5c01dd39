import { once } from 'node:events';
import http from 'node:http';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createAuthenticator } from '../support/authenticator';
import { multipart } from '../support/client';
import { act, assign, assignedJob, buildFirm, logAttempt, uniqueEmail } from '../support/firm';
import { startTestServer } from '../support/server';
import { onSharedStores } from '../support/stores';

let server, firm;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (firm = await buildFirm(server)));
afterAll(() => server.stop());

describe('a request whose body is held back', () => {
  /** Sends all but the last byte. The function that it gives sends that, and gives the reply's status. */
  async function begin(client, path, { bytes, contentType }) {
    const request = http.request(server.url + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${client.token}`,
        'content-type': contentType,
        'content-length': bytes.length,
        expect: '100-continue',
      },
    });
    const reply = once(request, 'response');
    await once(request, 'continue');
    request.write(bytes.subarray(0, -1));
    // By the end of a later request, this one's sender has been checked too.
    await client.get('/me');
    return async () => {
      request.end(bytes.subarray(-1));
      return (await reply)[0].resume().statusCode;
    };
  }

  test('invites nobody once its session is revoked', async () => {
    const bytes = Buffer.from(JSON.stringify({ email: uniqueEmail(), role: 'subServer' }));
    const finish = await begin(firm.server, '/invites', { bytes, contentType: 'application/json' });
    await firm.dispatcher.delete(`/users/${firm.server.id}/sessions`);
    expect(await finish()).toBe(401);
    expect((await firm.dispatcher.get('/invites')).items).toEqual([]);
  });

  test('signs nothing once its sender is deactivated', async () => {
    const job = await assignedJob(firm);
    await logAttempt(firm.server, job, { outcome: 'servedPersonally' });
    const { id, factsDigest } = await firm.server.post(`/jobs/${job.id}/affidavits`);
    const signatureStrokes = JSON.stringify([[{ x: 1, y: 1 }], [{ x: 90, y: 30 }]]);
    const finish = await begin(firm.server, `/affidavits/${id}/sign`, multipart({ factsDigest, signatureStrokes }));
    await firm.dispatcher.patch(`/users/${firm.server.id}`, { active: false });
    expect(await finish()).toBe(401);
    expect((await firm.dispatcher.get(`/jobs/${job.id}`)).status).toBe('Served');
  });
});

test('a serve that arrives after its own author marked the job non-served counts once it is handed back', async () => {
  const job = await assignedJob(firm);
  await logAttempt(firm.server, job, { outcome: 'badAddress' });
  await act(firm.server, job, 'markNonServed');
  expect(await logAttempt(firm.server, job, { outcome: 'servedPersonally' })).toMatchObject({ late: true });
  expect((await assign(firm.dispatcher, job, firm.server)).status).toBe('Served');
});

describe.skipIf(!onSharedStores)('transactions that overlap', () => {
  async function waitingForLocks() {
    const query = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    return (await query.execute(server.ctx.db)).rows.length;
  }

  /** Holds rows while each request in turn runs up against a lock, then lets them all go. Gives their statuses. */
  async function collide(table, which, requests) {
    const replies = [];
    await server.ctx.write(async ({ db }) => {
      const rows = db.selectFrom(table).where((eb) => eb.and(which));
      await rows.selectAll().forNoKeyUpdate().execute();
      for (const request of requests) {
        replies.push(request());
        await expect.poll(waitingForLocks, { timeout: 30_000 }).toBe(replies.length);
      }
    });
    return (await Promise.all(replies)).map(({ status }) => status);
  }

  test('a passkey that is being added does not outlive its account', async () => {
    const user = firm.otherSubServer;
    const passkey = createAuthenticator(server.url).create(await user.post('/auth/passkeys/options'));
    const statuses = await collide('sessions', { userId: user.id }, [
      () => user.send('DELETE', '/me'),
      () => user.send('POST', '/auth/passkeys', { name: 'Tom’s phone', passkey }),
    ]);
    expect(statuses).toEqual([204, 401]);
    expect(await server.ctx.db.selectFrom('passkeys').selectAll().execute()).toEqual([]);
  });

  test('a deadlock between leaving and assigning fails neither for that reason', async () => {
    const { id, version } = await assignedJob(firm);
    const [left, assigned] = await collide('jobs', { id }, [
      () => firm.server.send('DELETE', '/me'),
      () => firm.server.send('POST', `/jobs/${id}/assign`, { assigneeId: firm.subServer.id, version }),
    ]);
    expect(left).toBe(204);
    expect([200, 404]).toContain(assigned);
    expect((await firm.dispatcher.get(`/jobs/${id}`)).assigneeId).toBe(assigned === 200 ? firm.subServer.id : null);
  });

  test('a job is not left with someone who is deactivated while it is being assigned', async () => {
    const { id, version } = await assignedJob(firm);
    const statuses = await collide('jobs', { id }, [
      () => firm.dispatcher.send('POST', `/jobs/${id}/assign`, { assigneeId: firm.otherServer.id, version }),
      () => firm.dispatcher.send('PATCH', `/users/${firm.otherServer.id}`, { active: false }),
    ]);
    expect(statuses).toEqual([200, 200]);
    expect((await firm.dispatcher.get(`/jobs/${id}`)).status).toBe('Unassigned');
  });

  test('of two dispatchers who leave at once, one stays', async () => {
    const { orgId } = await firm.dispatcher.patch(`/users/${firm.otherServer.id}`, { role: 'dispatcher' });
    const leaving = [firm.dispatcher, firm.otherServer].map((user) => () => user.send('DELETE', '/me'));
    expect(await collide('organizations', { id: orgId }, leaving)).toEqual([204, 422]);
  });
});

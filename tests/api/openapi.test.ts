import { afterAll, beforeAll, expect, test } from 'vitest';
import { createClient } from '../support/client';
import { createJob, foundFirm } from '../support/firm';
import { checkReply } from '../support/replyCheck';
import { startTestServer } from '../support/server';
import { modules } from '@/backend/modules';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

test('the description needs no token, and has every route with its request schema', async () => {
  const { paths } = await createClient(server).get('/openapi.json');
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(modules.flatMap(({ routes }) => routes).length);
  expect(paths['/jobs'].post.requestBody.content['application/json'].schema.required).toContain('caseNumber');
  expect(paths['/evidence'].post.requestBody.content['multipart/form-data'].schema.properties).toHaveProperty('file');
  expect(String((await createClient(server).send('GET', '/docs/')).bytes)).toContain('swagger-ui');
});

test('the check that every API test runs accepts a real reply, and notices one that departs', async () => {
  const job = await createJob(await foundFirm(server));
  const check = (status, body) => () => checkReply('POST', '/jobs', { status, body });
  expect(check(201, job)).not.toThrow();
  expect(check(200, job)).toThrow('does not list');
  for (const change of [{ sortKey: 'leaked' }, { version: '1' }, { status: undefined }]) {
    expect(check(201, { ...job, ...change })).toThrow('departs');
  }
  expect(check(400, { message: 'Not our shape' })).toThrow('departs');
});

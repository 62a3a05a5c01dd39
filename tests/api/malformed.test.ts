/** Sends every route and socket event what no client should: none may answer 5xx or hang. */
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import * as z from 'zod';
import { assignedJob, attemptFields, buildFirm, jobFields, logAttempt, uniqueEmail } from '../support/firm';
import { pdfOfSize } from '../support/pictures';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';
import { modules } from '@/backend/modules';

const RUNS = {
  seed: Number(process.env.FUZZ_SEED ?? 8),
  numRuns: Number(process.env.FUZZ_RUNS ?? 25),
  endOnFailure: true,
};

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    "'; --",
    '__proto__',
    '../..',
    '-1',
    '1e999',
    '9'.repeat(30),
    'x'.repeat(3000),
  ),
  fc.constantFrom('0000-01-01', '2027-02-30', '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', 'a.b', '1.:'),
  fc.string({ unit: 'binary' }),
  fc.uuid(),
);
const oddValue = fc.oneof(
  oddText,
  oddText,
  fc.jsonValue({ maxDepth: 3 }),
  fc.constantFrom(null, -1, 0.5, 2 ** 31, 2 ** 53, 1e308),
);
const BROKEN_BODIES = [
  '{',
  'null',
  '[]',
  '"text"',
  '['.repeat(100_000),
  `{"a":${'['.repeat(5000)}${']'.repeat(5000)}}`,
  ' '.repeat(300_000),
  '--x\r\n\r\n',
];
const TYPES = [
  'application/json',
  'application/json; charset=utf-7',
  'text/plain',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
];

/** One or two of a schema's fields, with odd values. */
function oddFields(schema, values = oddValue) {
  const names = Object.keys(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties ?? {});
  return fc.dictionary(fc.constantFrom('unknown', ...names), values, { minKeys: 1, maxKeys: 2 });
}

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

/** Real records and acceptable values, so that an odd field gets past the others' checks. */
async function scene() {
  const firm = await buildFirm(server);
  const [job, served] = [await assignedJob(firm), await assignedJob(firm)];
  const attempt = await logAttempt(firm.server, job);
  await logAttempt(firm.server, served, { outcome: 'posted' });
  const draft = await firm.server.post(`/jobs/${served.id}/affidavits`);
  const ids = { affidavits: draft.id, users: firm.otherServer.id, attempts: attempt.id };
  return {
    firm,
    urlOf: (path) =>
      path.replace(
        /(\w+)\/:\w+/g,
        (_, kind) => `${kind}/${ids[kind] ?? (path.endsWith('affidavits') ? served : job).id}`,
      ),
    acceptable: async () => ({
      ...jobFields(),
      ...attemptFields(),
      ...{ jobId: job.id, conversationId: job.id, assigneeId: firm.server.id, userId: firm.otherServer.id },
      ...{ version: (await firm.dispatcher.get(`/jobs/${job.id}`)).version, action: 'start', reason: 'Why' },
      ...{ code: '123456', format: 'QRCode', text: 'Hello', name: 'Name', email: uniqueEmail(), role: 'server' },
      ...{ takenAt: attempt.at, factsDigest: draft.factsDigest, signatureStrokes: '[[{"x":1,"y":1}],[{"x":2,"y":2}]]' },
    }),
  };
}

const inUrl = (text) => encodeURIComponent(text.toWellFormed());

test.each(modules)('$name', async ({ routes }) => {
  const { firm, urlOf, acceptable } = await scene();
  // These two would only end the caller's session.
  for (const route of routes.filter(
    ({ method, path }) => !['post /auth/signout', 'delete /me'].includes(`${method} ${path}`),
  )) {
    const [method, url] = [route.method.toUpperCase(), urlOf(route.path)];
    const requests: fc.Arbitrary<any>[] = [
      fc.record({ raw: fc.constantFrom(...BROKEN_BODIES), type: fc.constantFrom(...TYPES) }),
      route.params && oddText.map((text) => ({ url: route.path.replace(/:\w+/g, inUrl(text.slice(0, 100))) })),
      route.query && oddFields(route.query, oddText).map((query) => ({ url: `${url}?${new URLSearchParams(query)}` })),
      ...Array(3).fill((route.body || route.form) && oddFields(route.body ?? route.form).map((odd) => ({ odd }))),
    ].filter(Boolean);

    await fc.assert(
      fc.asyncProperty(fc.constantFrom('dispatcher', 'server'), fc.oneof(...requests), async (role, request) => {
        const fields = request.odd && { ...(await acceptable()), ...request.odd };
        const { status } = await (request.raw
          ? firm[role].send(method, url, Buffer.from(request.raw), { 'content-type': request.type })
          : route.form && fields
            ? firm[role].sendForm(url, fields, { bytes: pdfOfSize(100) })
            : firm[role].send(method, request.url ?? url, fields));
        expect(status, `${method} ${route.path}`).toBeLessThan(500);
      }),
      RUNS,
    );
  }
});

test('socket frames', async () => {
  const { firm, acceptable } = await scene();
  const connection = await openSocket(server, firm.server);
  const events = modules.flatMap(({ socketEvents = [] }) => socketEvents);
  const frames = fc.oneof(
    fc.record({ raw: fc.oneof(oddText, fc.json(), fc.uint8Array(), fc.constant('['.repeat(60_000))) }),
    ...events.map(({ type, data }) => fc.record({ type: fc.constant(type), odd: oddFields(data) })),
  );
  await fc.assert(
    fc.asyncProperty(frames, async ({ raw, type, odd }: any) => {
      connection.socket.send(raw ?? JSON.stringify({ type, data: { ...(await acceptable()), ...odd } }));
      await connection.settle();
      expect(connection.frames.splice(0).filter(({ data }) => data?.code === 'internal')).toEqual([]);
    }),
    { ...RUNS, numRuns: RUNS.numRuns * 4 },
  );

  connection.socket.send('x'.repeat(70_000));
  expect(await connection.closed).toBe(1009);
});

import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { act, assign, buildFirm, createJob } from '../support/firm';
import { startTestServer } from '../support/server';
import { searchJobs } from '@/backend/modules/jobs/search';
import { filterJobs } from '@/domain/jobSearch';

const TODAY = '2031-03-10';
const JOBS = {
  cancelledFirst: { dueDate: '2031-03-01' },
  cancelledLast: { dueDate: TODAY },
  tomorrow: { dueDate: '2031-03-11', recipientName: 'Иван Петров', caseNumber: '1:24-cv-01234' },
  today: { dueDate: TODAY, recipientName: 'José Núñez-O’Brien', plaintiff: '100% Roofing_Co' },
  todayRush: { dueDate: TODAY, priority: 'rush', recipientName: '王小明' },
  overdue: { dueDate: '2031-03-09', recipientName: 'Søren Straße', address: '9 Elm St\nSalem, MA' },
};
const IN_ORDER = ['overdue', 'todayRush', 'today', 'tomorrow', 'cancelledLast', 'cancelledFirst'];

let server, firm;
const jobs: any = {};
beforeAll(async () => {
  server = await startTestServer();
  // Already the next day in UTC.
  server.setClock('2031-03-11T08:00:00Z');
  firm = await buildFirm(server, { timeZone: 'Pacific/Honolulu' });
  for (const [name, fields] of Object.entries(JOBS))
    jobs[name] = await createJob(firm.dispatcher, { ...fields, instructions: name });
  await act(firm.dispatcher, jobs.cancelledFirst, 'cancel');
  server.advance(1000);
  await act(firm.dispatcher, jobs.cancelledLast, 'cancel');
  await assign(firm.dispatcher, jobs.today, firm.server);
  await assign(firm.dispatcher, jobs.overdue, firm.otherServer);
});
afterAll(() => server.stop());

const list = (query) => firm.dispatcher.get(`/jobs?${new URLSearchParams(query)}`);
const namesIn = (items) => items.map(({ instructions }) => instructions);
const found = async (query) => namesIn((await list(query)).items);

test('open jobs come first, soonest and rush on top, then closed ones, newest first', async () => {
  expect(await found({})).toEqual(IN_ORDER);
  expect((await list({})).items[0].assigneeName).toBe('Olivia Reyes');
});

test('filters combine, and days are the organization’s', async () => {
  expect(await found({ due: 'today' })).toEqual(['todayRush', 'today']);
  expect(await found({ due: 'overdue' })).toEqual(['overdue']);
  expect(await found({ status: 'Assigned' })).toEqual(['overdue', 'today']);
  expect(await found({ assigneeId: firm.server.id })).toEqual(['today']);
  expect(await found({ due: 'today', status: 'Unassigned' })).toEqual(['todayRush']);
  expect(await found({ due: 'overdue', status: 'Cancelled' })).toEqual([]);
});

test.each([
  ['  JOSE nun', ['today']],
  ["o'brien", ['today']],
  ['soren strasse', ['overdue']],
  ['петр', ['tomorrow']],
  ['小明', ['todayRush']],
  ['24-CV-01234', ['tomorrow']],
  ['24cv01234', ['tomorrow']],
  ['1234', ['tomorrow']],
  ['salem elm', ['overdue']],
  ['100%', ['today']],
  ['%', []],
  ['_', []],
  ["' or 1=1 --", []],
  ['jose salem', []],
  [' ', IN_ORDER],
])('search for "%s"', async (q, expected) => expect(await found({ q })).toEqual(expected));

test('a device filters its saved list just as the server does', async () => {
  const { items } = await list({});
  const words = fc.constantFrom('jo', 'MARLOW', 'ma', '0', 'cv', '王', '%', 'suffolk', 'x', 'ß');
  const filters = fc.record(
    {
      status: fc.constantFrom('Unassigned', 'Assigned', 'Cancelled'),
      assigneeId: fc.constant(firm.server.id),
      due: fc.constantFrom('today', 'overdue'),
      q: fc.array(words, { minLength: 1, maxLength: 2 }).map((typed) => typed.join(' ')),
    },
    { requiredKeys: [] },
  );
  const loosely = fc
    .tuple(filters, fc.nat(3))
    .map(([all, from]) => Object.fromEntries(Object.entries(all).slice(from, from + 2)));
  await fc.assert(
    fc.asyncProperty(loosely, async (query) => {
      expect(namesIn(filterJobs(items, query, TODAY))).toEqual(await found(query));
    }),
    { seed: 5, numRuns: 150 },
  );
});

test('search finds the same jobs whether it takes its words for rare or for common', async () => {
  const { items } = await list({});
  const [{ db }, { orgId }] = [server.ctx, items[0]];
  const words = fc.array(fc.constantFrom('jo', 'marlow', 'ma', '0', 'cv', '王', 'salem', 'boston', 'x'), {
    minLength: 1,
    maxLength: 3,
  });
  const few = fc.integer({ min: 1, max: 7 });
  await fc.assert(
    fc.asyncProperty(words, few, fc.record({ commonFrom: few, headRows: few }), async (typed, wanted, bounds) => {
      const [q, jobs] = [typed.join(' '), db.selectFrom('jobs').where('orgId', '=', orgId)];
      const read = (selection) => selection.select('instructions').orderBy('sortKey').limit(wanted).execute();
      const rows = await searchJobs(db, { orgId, jobs, q, read, wanted }, bounds);
      expect(namesIn(rows)).toEqual(namesIn(filterJobs(items, { q }, TODAY)).slice(0, wanted));
    }),
    { seed: 6, numRuns: 200 },
  );
});

test.each(['status=Lost', 'due=soon', 'limit=0', 'limit=x', 'cursor=%00', 'assigneeId=me'])(
  '%s is refused',
  async (query) => {
    expect((await firm.dispatcher.send('GET', `/jobs?${query}`)).status).toBe(400);
  },
);

test('search follows an edit', async () => {
  const { id, version } = jobs.tomorrow;
  await firm.dispatcher.patch(`/jobs/${id}`, { version, recipientName: 'Ada Quill' });
  expect([await found({ q: 'quill' }), await found({ q: 'петров' })]).toEqual([['tomorrow'], []]);
});

test('search still finds a job that has moved in the list, and keeps nothing of its old place', async () => {
  expect(await found({ q: 'jordan', status: 'Cancelled' })).toEqual(['cancelledLast', 'cancelledFirst']);
  const keysIn = (table) => server.ctx.db.selectFrom(table).select('sortKey').distinct().orderBy('sortKey').execute();
  expect(await keysIn('jobTerms')).toEqual(await keysIn('jobs'));
});

test('pages miss and repeat nothing while jobs are being added', async () => {
  const seen = [];
  let cursor;
  do {
    const page = await list({ limit: 2, ...(cursor && { cursor }) });
    seen.push(...namesIn(page.items));
    cursor = page.nextCursor;
    await createJob(firm.dispatcher, { dueDate: '2020-01-01' });
  } while (cursor);
  expect(seen).toEqual(IN_ORDER);
});

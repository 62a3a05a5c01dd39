import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { act, addMember, assign, assignedJob, buildFirm, foundFirm, logAttempt, signIn } from '../support/firm';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';

let server, firm;
beforeAll(async () => void (server = await startTestServer({ OPEN_SIGNUP: 'true' })));
beforeEach(async () => void (firm = await buildFirm(server)));
afterAll(() => server.stop());

const edit = (by, member, change) => by.send('PATCH', `/users/${member.id}`, change);
const read = (job) => firm.dispatcher.get(`/jobs/${job.id}`);
const sees = async (who, job) => (await who.send('GET', `/jobs/${job.id}`)).status === 200;
const memberAs = async (reader, { id }) => (await reader.get('/users')).items.find((member) => member.id === id);
const subServersJob = async () => assign(firm.server, await assignedJob(firm), firm.subServer);

test('members are listed in pages, with the open jobs that the reader can see', async () => {
  await subServersJob();
  await assignedJob(firm);
  await act(firm.dispatcher, await assignedJob(firm), 'cancel');
  expect(await memberAs(firm.dispatcher, firm.server)).toMatchObject({ displayName: 'Sam Okafor', openJobs: 1 });
  expect((await memberAs(firm.server, firm.subServer)).openJobs).toBe(1);
  expect((await memberAs(firm.otherServer, firm.subServer)).openJobs).toBe(0);

  const first = await firm.dispatcher.get('/users?limit=3');
  const rest = await firm.dispatcher.get(`/users?limit=3&cursor=${first.nextCursor}`);
  const ids = (people) => people.map(({ id }) => id).sort();
  expect([ids([...first.items, ...rest.items]), rest.nextCursor]).toEqual([ids(Object.values(firm)), null]);
});

test('a server manages only their own sub-servers, and another organization nobody', async () => {
  const refusals = [
    [firm.server, firm.otherSubServer, { active: false }, 403],
    [firm.server, firm.subServer, { role: 'server' }, 403],
    [firm.server, firm.subServer, { parentServerId: firm.otherServer.id }, 403],
    [firm.server, firm.server, { role: 'dispatcher' }, 403],
    [firm.subServer, firm.server, { active: false }, 403],
    [await foundFirm(server), firm.server, { active: false }, 404],
  ];
  for (const [by, member, change, status] of refusals) expect((await edit(by, member, change)).status).toBe(status);

  expect((await edit(firm.server, firm.subServer, { active: false })).body.active).toBe(false);
  expect((await memberAs(firm.server, firm.subServer)).active).toBe(false);
  expect(await memberAs(firm.otherServer, firm.subServer)).toBeUndefined();
});

test('deactivation ends sessions for good, tells the team, and is logged', async () => {
  const [leaver, colleague] = [await openSocket(server, firm.server), await openSocket(server, firm.otherServer)];
  await edit(firm.dispatcher, firm.server, { active: false });
  await colleague.next('team.updated');
  expect(await leaver.closed).toBe(4401);
  expect((await firm.server.send('GET', '/jobs')).status).toBe(401);

  await edit(firm.dispatcher, firm.server, { active: true });
  expect((await firm.server.send('GET', '/jobs')).status).toBe(401);
  const back = await signIn(server, firm.server.email);
  expect((await memberAs(back, firm.subServer)).parentServerId).toBe(back.id);
  const logged = (await firm.dispatcher.get('/security-log')).items.filter(
    ({ byUserId }) => byUserId === firm.dispatcher.id,
  );
  expect(logged.map(({ type }) => type)).toEqual(['reactivated', 'deactivated', 'sessionRevoked']);
});

test('a leaver’s jobs go to their server, else to nobody, and a served one waits', async () => {
  const [attempted, served] = [await subServersJob(), await subServersJob()];
  await logAttempt(firm.subServer, attempted);
  await logAttempt(firm.subServer, served, { outcome: 'posted' });

  await edit(firm.dispatcher, firm.subServer, { active: false });
  expect(await read(attempted)).toMatchObject({
    status: 'Assigned',
    assigneeId: firm.server.id,
    attempts: [{ byUserId: firm.subServer.id }],
  });
  expect(await read(served)).toMatchObject({ status: 'Served', assigneeId: firm.subServer.id });
  expect((await firm.server.send('POST', `/jobs/${served.id}/affidavits`)).status).toBe(403);

  await edit(firm.dispatcher, firm.server, { active: false });
  expect(await read(attempted)).toMatchObject({ status: 'Unassigned', assigneeId: null });
  expect(await act(firm.dispatcher, served, 'returnForService')).toMatchObject({
    status: 'Unassigned',
    attempts: [{ outcome: 'posted' }],
  });
});

test('sight of a job follows its holder to another server', async () => {
  const job = await subServersJob();
  await edit(firm.dispatcher, firm.subServer, { parentServerId: firm.otherServer.id });
  expect([await sees(firm.server, job), await sees(firm.otherServer, job), await sees(firm.subServer, job)]).toEqual([
    false,
    true,
    true,
  ]);
});

test('a server who becomes a sub-server loses their own, at once and on the same token', async () => {
  const job = await subServersJob();
  for (const parentServerId of [null, firm.server.id, firm.subServer.id]) {
    const { body } = await edit(firm.dispatcher, firm.server, { role: 'subServer', parentServerId });
    expect(body.error.fields).toHaveProperty('parentServerId');
  }
  await edit(firm.dispatcher, firm.server, { role: 'subServer', parentServerId: firm.otherServer.id });
  expect((await firm.subServer.get('/me')).parentServerId).toBeNull();
  expect([await sees(firm.server, job), await sees(firm.otherServer, job), await sees(firm.subServer, job)]).toEqual([
    false,
    false,
    true,
  ]);
  expect((await firm.dispatcher.get('/security-log')).items[0]).toMatchObject({
    type: 'roleChanged',
    detail: 'Server to Sub-server',
  });
});

test('the last dispatcher cannot leave, be demoted or be deactivated', async () => {
  const { dispatcher } = firm;
  const tries = [
    edit(dispatcher, dispatcher, { role: 'server' }),
    edit(dispatcher, dispatcher, { active: false }),
    dispatcher.send('DELETE', '/me'),
  ];
  for (const { body } of await Promise.all(tries)) expect(body.error.code).toBe('lastDispatcher');

  await edit(dispatcher, firm.server, { role: 'dispatcher' });
  expect((await edit(dispatcher, dispatcher, { role: 'server' })).body.role).toBe('server');
});

test('two dispatchers who remove each other at once leave one', async () => {
  const pair = [firm.dispatcher, await addMember(server, firm.dispatcher, 'dispatcher', 'Deputy')];
  const replies = await Promise.all(pair.map((by, index) => edit(by, pair[1 - index], { active: false })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('a deleted account leaves the list, its invite and its sub-servers behind', async () => {
  await firm.server.delete('/me');
  expect(await memberAs(firm.dispatcher, firm.server)).toBeUndefined();
  expect((await memberAs(firm.dispatcher, firm.subServer)).parentServerId).toBeNull();
  expect((await edit(firm.dispatcher, firm.server, { active: true })).status).toBe(404);
  expect(
    await server.ctx.db.selectFrom('invites').select('id').where('email', '=', firm.server.email).execute(),
  ).toEqual([]);
});

test('a server can undo their own deactivation of a sub-server, but not a dispatcher’s', async () => {
  await edit(firm.server, firm.subServer, { active: false });
  expect((await edit(firm.server, firm.subServer, { active: true })).body.active).toBe(true);
  await edit(firm.dispatcher, firm.subServer, { active: false });
  expect((await edit(firm.server, firm.subServer, { active: true })).status).toBe(403);
  expect((await edit(firm.dispatcher, firm.subServer, { active: true })).body.active).toBe(true);
});

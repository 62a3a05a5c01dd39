import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  act,
  addMember,
  assign,
  assignedJob,
  buildFirm,
  createJob,
  foundFirm,
  jobFields,
  logAttempt,
  signAffidavit,
} from '../support/firm';
import { jobAt } from '../support/jobStages';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';
import { timelineOf } from '@/domain/timeline';

let server, firm, dispatcher;
beforeAll(async () => {
  server = await startTestServer();
  firm = await buildFirm(server);
  ({ dispatcher } = firm);
});
afterAll(() => server.stop());

const read = ({ id }) => dispatcher.get(`/jobs/${id}`);
const edit = ({ id, version }, fields) => dispatcher.send('PATCH', `/jobs/${id}`, { version, ...fields });

describe('creating', () => {
  test('a job starts Unassigned, tidied and pinned', async () => {
    const job = await createJob(dispatcher, {
      recipientName: '  Zoë   O’Neill\u0000 ',
      address: '3 Pemberton Sq\r\nboston ma 02108 ',
    });
    expect(job).toMatchObject({
      status: 'Unassigned',
      version: 1,
      priority: 'normal',
      recipientName: 'Zoë O’Neill',
      address: '3 Pemberton Sq\nboston ma 02108',
      pinPrecision: 'zip',
      createdBy: dispatcher.id,
      receivedAt: job.createdAt,
      statusEvents: [{ fromStatus: null, toStatus: 'Unassigned', byUserId: dispatcher.id }],
    });
    expect([job.lat, job.lng]).toEqual([expect.closeTo(42.36, 1), expect.closeTo(-71.06, 1)]);
  });

  test('an address that names no locality gets no pin', async () => {
    expect(await createJob(dispatcher, { address: '12 Elm Street' })).toMatchObject({
      lat: null,
      lng: null,
      pinPrecision: null,
    });
  });

  test('each field at fault is named', async () => {
    const bad = {
      caseNumber: '  ',
      court: 7,
      plaintiff: 'x'.repeat(1001),
      dueDate: '2027-02-30',
      priority: 'urgent',
      expectedBarcode: 'A\0',
    };
    const { status, body } = await dispatcher.send('POST', '/jobs', jobFields(bad));
    expect([status, Object.keys(body.error.fields)]).toEqual([400, Object.keys(bad)]);
    expect(body.error.fields.caseNumber).toBe('Case number is required.');
  });

  test('state, assignee and pin cannot be sent in', async () => {
    const extra = { status: 'Completed', assigneeId: firm.server.id, lat: 1, orgId: randomUUID() };
    const job = await createJob(dispatcher, extra);
    expect(job).toMatchObject({ status: 'Unassigned', assigneeId: null, lat: expect.closeTo(42.36, 1) });
    expect((await edit(job, extra)).body).toEqual(job);
  });

  test('a repeat with the same id makes one job, and other content is refused', async () => {
    const id = randomUUID();
    const [first, second] = await Promise.all([createJob(dispatcher, { id }), createJob(dispatcher, { id })]);
    expect(second).toEqual(first);
    await edit(first, { court: 'Moved meanwhile' });
    expect((await createJob(dispatcher, { id })).court).toBe('Moved meanwhile');
    expect((await dispatcher.send('POST', '/jobs', jobFields({ id, plaintiff: 'Other' }))).status).toBe(409);
    expect((await (await foundFirm(server)).send('POST', '/jobs', jobFields({ id }))).status).toBe(409);
  });

  test('only dispatchers create', async () => {
    expect((await firm.server.send('POST', '/jobs', jobFields())).status).toBe(403);
  });
});

describe('editing', () => {
  test('only the fields sent change, and history keeps old and new', async () => {
    const kept = {
      instructions: 'Ring twice',
      priority: 'rush',
      expectedBarcode: 'ABC123',
      documents: 'Summons',
      receivedAt: '2026-12-30',
    };
    const job = await createJob(dispatcher, kept);
    const { body } = await edit(job, { court: 'Land Court', plaintiff: job.plaintiff });
    expect(body).toMatchObject({ ...kept, court: 'Land Court', version: 2 });
    expect(body.history.at(-1).event).toEqual({
      type: 'edited',
      changes: { court: { from: job.court, to: 'Land Court' } },
    });
    expect((await edit(body, { expectedBarcode: ' ' })).body).toMatchObject({ ...kept, expectedBarcode: null });
  });

  test('an exact pin outlasts other edits, but not a new address', async () => {
    const { id, version } = await createJob(dispatcher);
    const pinned = await dispatcher.post(`/jobs/${id}/pin`, { version, lat: 42.1, lng: -71.1 });
    const { body } = await edit(pinned, { court: 'Land Court', address: pinned.address });
    expect(body).toMatchObject({ lat: 42.1, pinPrecision: 'manual' });
    expect((await edit(body, { address: '1 Main St, Austin, TX' })).body).toMatchObject({
      lat: expect.closeTo(30.3, 0),
      pinPrecision: 'city',
    });
  });

  test('of many writers with one version, one wins and the rest are told', async () => {
    const job = await createJob(dispatcher);
    const { version } = job;
    const replies = await Promise.all([
      ...['A', 'B', 'C'].map((court) => edit(job, { court })),
      dispatcher.send('POST', `/jobs/${job.id}/assign`, { version, assigneeId: firm.server.id }),
      dispatcher.send('POST', `/jobs/${job.id}/status`, { version, action: 'cancel' }),
      dispatcher.send('POST', `/jobs/${job.id}/pin`, { version, lat: 1, lng: 1 }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
    expect(replies.find(({ status }) => status === 409).body.error.message).toBe('Job changed by someone else');
    expect(await read(job)).toEqual(replies.find(({ status }) => status === 200).body);
  });

  test('an edit needs a version, and an addition does not use it up', async () => {
    const job = await jobAt(firm, 'started');
    expect((await edit({ id: job.id, version: undefined }, { court: 'X' })).status).toBe(400);
    await logAttempt(firm.server, job);
    expect((await edit(job, { court: 'X' })).status).toBe(200);
  });
});

describe('assigning', () => {
  async function viewersOf(job) {
    const viewers = [];
    for (const [name, person] of Object.entries<any>(firm)) {
      const sees = (await person.send('GET', `/jobs/${job.id}`)).status === 200;
      for (const list of ['/jobs?limit=200', '/jobs/pins', '/jobs?q=marlow&limit=200'])
        expect((await person.get(list)).items.some(({ id }) => id === job.id)).toBe(sees);
      if (sees) viewers.push(name);
    }
    return viewers;
  }

  test('sight of a job follows it, in detail, list, search and map alike', async () => {
    const job = await createJob(dispatcher);
    expect(await viewersOf(job)).toEqual(['dispatcher']);
    await assign(dispatcher, job, firm.server);
    expect(await viewersOf(job)).toEqual(['dispatcher', 'server']);
    await assign(firm.server, job, firm.subServer);
    expect(await viewersOf(job)).toEqual(['dispatcher', 'server', 'subServer']);
    await assign(dispatcher, job, firm.otherServer);
    expect(await viewersOf(job)).toEqual(['dispatcher', 'otherServer']);
    await act(firm.otherServer, job, 'decline');
    expect(await viewersOf(job)).toEqual(['dispatcher']);
  });

  test('another organization sees nothing, and takes no job', async () => {
    const job = await assignedJob(firm);
    const rival = await foundFirm(server);
    expect((await rival.get(`/jobs?assigneeId=${firm.server.id}`)).items).toEqual([]);
    expect((await rival.send('GET', `/jobs/${job.id}`)).body).toEqual(
      (await rival.send('GET', `/jobs/${randomUUID()}`)).body,
    );
    await expect(assign(dispatcher, job, await addMember(server, rival, 'server', 'Rex'))).rejects.toThrow('404');
  });

  test('a server assigns only to their own active sub-servers', async () => {
    const job = await assignedJob(firm);
    const former = await addMember(server, firm.server, 'subServer', 'Former Hand', firm.server.id);
    await dispatcher.patch(`/users/${former.id}`, { active: false });
    for (const candidate of [firm.otherServer, firm.otherSubServer, dispatcher, former])
      await expect(assign(firm.server, job, candidate)).rejects.toThrow('403');
    for (const candidate of [firm.server, firm.subServer, dispatcher])
      await expect(assign(dispatcher, job, candidate)).rejects.toThrow('422');
  });

  test('a change is sent live to those who see the job or have just lost it, and to nobody else', async () => {
    const job = await assignedJob(firm);
    const sockets = await Promise.all(Object.values(firm).map((person) => openSocket(server, person)));
    await assign(dispatcher, job, firm.otherServer);
    await sockets[0].next('job.updated', ({ id }) => id === job.id);
    await Promise.all(sockets.map((socket) => socket.settle()));
    const told = Object.keys(firm).filter(
      (_, at) => at > 0 && sockets[at].frames.some(({ type }) => type === 'job.updated'),
    );
    expect(told).toEqual(['server', 'otherServer']);
    sockets.forEach(({ socket }) => socket.close());
  });
});

describe('history', () => {
  test('reopening needs a reason, and goes back to the state that was signed for', async () => {
    const job = await jobAt(firm, 'non-served');
    await signAffidavit(firm.server, job);
    await expect(act(dispatcher, job, 'reopen', ' ')).rejects.toThrow('Give a reason');
    expect((await act(dispatcher, job, 'reopen', 'Wrong date')).status).toBe('NonServed');
  });

  test('the timeline tells all of it in plain words', async () => {
    const job = await createJob(dispatcher);
    const { body: edited } = await edit(job, { dueDate: '2099-02-01', documents: 'Summons' });
    await dispatcher.post(`/jobs/${job.id}/pin`, { version: edited.version, lat: 42.1, lng: -71.1 });
    await assign(dispatcher, job, firm.otherServer);
    await act(firm.otherServer, job, 'decline', 'Too far');
    await assign(dispatcher, job, firm.server);
    const mistake = await logAttempt(firm.server, job, { outcome: 'posted' });
    await firm.server.post(`/jobs/${job.id}/attempts/${mistake.id}/void`, { reason: 'Wrong door' });
    await logAttempt(firm.otherServer, job, { outcome: 'servedPersonally', at: '2026-03-02T15:00:00Z' });
    await assign(dispatcher, job, firm.otherServer);
    await signAffidavit(firm.otherServer, job);
    await act(dispatcher, job, 'reopen', 'Misspelt name');
    await act(dispatcher, job, 'cancel');

    const told = timelineOf(await read(job), 'America/New_York').map(({ by, title, details, status }) =>
      [by.split(' ')[0], title, ...details, status ?? []].flat().join(' | '),
    );
    expect(told).toEqual([
      'Dana | Job created',
      'Dana | Job edited | Due date: from Jan 15, 2099 to Feb 1, 2099 | Documents: from none to “Summons”',
      'Dana | Pin placed exactly | 42.10000, -71.10000',
      'Dana | Assigned to Olivia Reyes | Assigned',
      'Olivia | Job declined | Was with Olivia Reyes | Reason: Too far | Unassigned',
      'Dana | Assigned to Sam Okafor | Assigned',
      'Sam | Attempt logged: posted | Served',
      'Sam | Attempt voided | Reason: Wrong door | Accepted',
      'Olivia | Attempt logged: served personally | Captured Mar 2, 2026, 10:00 AM EST | Arrived after the job had moved on',
      'Dana | Assigned to Olivia Reyes | Was with Sam Okafor | 1 late attempt now counted | Served',
      'Olivia | Affidavit signed | Completed',
      'Dana | Job reopened | Reason: Misspelt name | Served',
      'Dana | Job cancelled | Cancelled',
    ]);
  });

  test('the database refuses to change or remove an entry', async () => {
    const { id } = await createJob(dispatcher);
    const { write } = server.ctx;
    await expect(
      write(({ db }) => db.updateTable('jobHistory').set({ at: '' }).where('jobId', '=', id).execute()),
    ).rejects.toThrow('append-only');
    await expect(write(({ db }) => db.deleteFrom('jobHistory').where('jobId', '=', id).execute())).rejects.toThrow(
      'append-only',
    );
  });
});

import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { addMember, buildFirm, foundFirm, signIn, uniqueEmail } from '../support/firm';
import { startTestServer } from '../support/server';
import { AppError } from '@/backend/core/errors';

const DAY_MS = 86_400_000;
const FIRM = { name: 'Harbor Legal', timeZone: 'America/New_York', displayName: 'Dana' };

let server, firm;
beforeAll(async () => {
  server = await startTestServer({ OPEN_SIGNUP: 'true' });
  firm = await buildFirm(server);
});
afterEach(() => server.setClock(Date.now()));
afterAll(() => server.stop());

const invite = (by, fields = {}) => by.send('POST', '/invites', { email: uniqueEmail(), role: 'server', ...fields });
const accept = (by, { id }) => by.send('POST', `/invites/${id}/accept`, { displayName: 'Noor Haddad' });
const openInvites = async (by) => (await by.get('/invites?limit=200')).items.map(({ id }) => id);

describe('founding', () => {
  test('is open to one of those who race for it, and again only once no member is left', async () => {
    const closed = await startTestServer({ OPEN_SIGNUP: 'false' });
    onTestFinished(() => closed.stop());
    const people = [await signIn(closed), await signIn(closed), await signIn(closed)];
    expect(await people[0].get('/me')).toMatchObject({ orgId: null, role: null, canFound: true, invites: [] });

    const replies = await Promise.all(people.map((person) => person.send('POST', '/organizations', FIRM)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 403, 403]);
    const founder = people[replies.findIndex(({ status }) => status === 201)];
    const refused = replies.findIndex(({ status }) => status === 403);
    expect(replies[refused].body.error.message).toBe('Ask your dispatcher for an invite.');
    expect(await founder.get('/me')).toMatchObject({
      role: 'dispatcher',
      displayName: 'Dana',
      organization: { name: FIRM.name },
    });
    expect((await people[refused].get('/me')).canFound).toBe(false);

    await invite(founder, { email: people[refused].email });
    await founder.delete('/me');
    expect(await people[refused].get('/me')).toMatchObject({ canFound: true, invites: [] });
  });

  test('sent twice makes one organization', async () => {
    const person = await signIn(server);
    const name = uniqueEmail();
    const replies = await Promise.all([1, 2].map(() => person.send('POST', '/organizations', { ...FIRM, name })));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 422]);
    expect(
      await server.ctx.db.selectFrom('organizations').select('id').where('name', '=', name).execute(),
    ).toHaveLength(1);
  });

  test('names each bad field, and takes a zone as people type it', async () => {
    const person = await signIn(server);
    for (const timeZone of ['Mars/Olympus', 'EST', '']) {
      const { status, body } = await person.send('POST', '/organizations', { name: '  ', timeZone });
      expect([status, Object.keys(body.error.fields)]).toEqual([400, ['name', 'timeZone']]);
    }
    const founded = await person.post('/organizations', { name: ' Núñez  & Co ', timeZone: ' america / new york' });
    expect(founded).toMatchObject({ name: 'Núñez & Co', timeZone: 'America/New_York' });
  });
});

describe('the profile', () => {
  test('changes only what is sent, and never a role', async () => {
    const person = await addMember(server, firm.dispatcher, 'server', 'Ana');
    await person.patch('/me', { legalName: ' Ana  María Ruiz ', licence: 'PS-114', theme: 'dark', pushEnabled: false });
    await person.patch('/me', {});
    const me = await person.patch('/me', {
      licence: '',
      mutedNotifications: ['dueSoon', 'dueSoon'],
      role: 'dispatcher',
    });
    expect(me).toMatchObject({ displayName: 'Ana', legalName: 'Ana María Ruiz', licence: null, role: 'server' });
    expect(me).toMatchObject({ theme: 'dark', pushEnabled: false, mutedNotifications: ['dueSoon'] });
    const { body } = await person.send('PATCH', '/me', { displayName: ' ', theme: 'sepia' });
    expect(Object.keys(body.error.fields)).toEqual(['displayName', 'theme']);
  });
});

describe('an invite', () => {
  test('is mailed with both ways in, offered after sign-in, and accepted once however often it is sent', async () => {
    const email = uniqueEmail();
    const { body: made } = await invite(firm.dispatcher, { email: `  ${email.toUpperCase()} ` });
    const { text } = server.mails.findLast(({ to }) => to === email);
    expect(text).toContain('Dana Whitfield has invited you to join Harbor Legal Service as a server.');
    expect(text).toContain(`${server.url}/app/`);
    expect(new URL(text.match(/processserverjob:\S+/)[0]).searchParams.get('server')).toBe(server.url);

    const person = await signIn(server, email);
    expect((await person.get('/me')).invites).toEqual([made]);
    for (const { status, body } of await Promise.all([accept(person, made), accept(person, made)])) {
      expect([status, body]).toMatchObject([
        200,
        { orgId: made.orgId, role: 'server', displayName: 'Noor Haddad', invites: [] },
      ]);
    }
    expect((await person.get('/jobs')).items).toEqual([]);
    expect(await openInvites(firm.dispatcher)).not.toContain(made.id);
  });

  test('is for one address, and moves nobody out of another organization', async () => {
    const outsider = await foundFirm(server, { name: 'Rival' });
    const { status, body: made } = await invite(firm.dispatcher, { email: outsider.email });
    expect(status).toBe(201);
    expect((await accept(await signIn(server), made)).status).toBe(404);
    expect((await accept(outsider, made)).status).toBe(422);
    expect((await outsider.get('/me')).organization.name).toBe('Rival');
    expect(await openInvites(outsider)).toEqual([]);
    expect((await outsider.send('DELETE', `/invites/${made.id}`)).status).toBe(404);
  });

  test('lasts 7 days', async () => {
    const { body: made } = await invite(firm.dispatcher);
    server.advance(7 * DAY_MS - 120_000);
    const person = await signIn(server, made.email);
    expect((await person.get('/me')).invites).toHaveLength(1);
    server.advance(120_000);
    expect((await person.get('/me')).invites).toEqual([]);
    expect((await accept(person, made)).body.error.message).toMatch(/expired/);
  });

  test('is replaced by a new one, and can be revoked', async () => {
    const { body: first } = await invite(firm.dispatcher, { role: 'dispatcher' });
    const { body: second } = await invite(firm.dispatcher, { email: first.email });
    const person = await signIn(server, first.email);
    expect((await person.get('/me')).invites).toEqual([second]);
    await firm.dispatcher.delete(`/invites/${second.id}`);
    for (const made of [first, second]) expect((await accept(person, made)).body.error.message).toMatch(/withdrawn/);
  });

  test('whose mail fails is not made, and leaves the earlier one standing', async () => {
    const { body: first } = await invite(firm.dispatcher);
    vi.spyOn(server.ctx.mail, 'send').mockRejectedValueOnce(new AppError('mailUnavailable'));
    vi.spyOn(server.ctx.log, 'error').mockReturnValueOnce(null);
    expect((await invite(firm.dispatcher, { email: first.email })).status).toBe(503);
    expect((await (await signIn(server, first.email)).get('/me')).invites).toEqual([first]);
  });

  test('from a server is for their own sub-server, and no other server’s business', async () => {
    const { body: made } = await invite(firm.server, { role: 'subServer' });
    expect(made.parentServerId).toBe(firm.server.id);
    expect(await openInvites(firm.server)).toEqual([made.id]);
    expect(await openInvites(firm.dispatcher)).toContain(made.id);
    expect(await openInvites(firm.otherServer)).toEqual([]);
    expect((await firm.otherServer.send('DELETE', `/invites/${made.id}`)).status).toBe(404);
    expect((await invite(firm.otherServer, { role: 'subServer', email: made.email })).status).toBe(422);
    expect(await openInvites(firm.otherServer)).toEqual([]);

    const overreaching = [
      invite(firm.server),
      invite(firm.server, { role: 'dispatcher' }),
      invite(firm.server, { role: 'subServer', parentServerId: firm.otherServer.id }),
      invite(firm.subServer, { role: 'subServer' }),
    ];
    for (const { status } of await Promise.all(overreaching)) expect(status).toBe(403);
  });

  test('names the field at fault', async () => {
    const faults = async (fields) => Object.keys((await invite(firm.dispatcher, fields)).body.error.fields);
    expect(await faults({ email: 'sam@' })).toEqual(['email']);
    expect(await faults({ email: firm.server.email })).toEqual(['email']);
    expect(await faults({ role: 'subServer' })).toEqual(['parentServerId']);
    expect(await faults({ role: 'subServer', parentServerId: firm.subServer.id })).toEqual(['parentServerId']);
  });

  test('cannot flood one mailbox', async () => {
    const email = uniqueEmail();
    for (let sent = 0; sent < 10; sent++) expect((await invite(firm.dispatcher, { email })).status).toBe(201);
    const { status, headers } = await invite(firm.dispatcher, { email });
    expect([status, Number(headers['retry-after']) > 3000]).toEqual([429, true]);
    expect((await invite(firm.dispatcher)).status).toBe(201);
  });

  test('falls with the authority of whoever sent it', async () => {
    const deputy = await addMember(server, firm.dispatcher, 'dispatcher', 'Deputy');
    const { body: made } = await invite(deputy, { role: 'dispatcher' });
    await firm.dispatcher.patch(`/users/${deputy.id}`, { role: 'server' });
    expect((await accept(await signIn(server, made.email), made)).status).toBe(404);
  });
});

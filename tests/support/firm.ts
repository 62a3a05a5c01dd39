/** Builds people and jobs through the API, on a server from server.ts or process.ts. */
import { randomUUID } from 'node:crypto';
import { createClient } from './client';

export const COURTHOUSE = { address: '3 Pemberton Square, Boston, MA 02108', lat: 42.35945, lng: -71.06144 };

export const uniqueEmail = (name = 'person') =>
  `${name.toLowerCase().replace(/\W/g, '')}-${randomUUID().slice(0, 8)}@example.test`;

/** A client, with the user's `id`, `email` and `refreshToken`. */
export async function signIn(server, email = uniqueEmail(), deviceName = 'Test phone') {
  const client = createClient(server);
  const code = await server.codeFor(email, () => client.post('/auth/start', { email }));
  const { accessToken, refreshToken, user } = await client.post('/auth/verify', { email, code, deviceName });
  return Object.assign(client, { token: accessToken, refreshToken, id: user.id, email });
}

export async function addMember(server, inviter, role, displayName, parentServerId?) {
  const email = uniqueEmail(displayName);
  const invite = await inviter.post('/invites', { email, role, parentServerId });
  const member = await signIn(server, email);
  await member.post(`/invites/${invite.id}/accept`, { displayName });
  return Object.assign(member, { name: displayName });
}

export async function foundFirm(server, { name = 'Harbor Legal Service', timeZone = 'America/New_York' } = {}) {
  const dispatcher = Object.assign(await signIn(server, uniqueEmail('dana')), { name: 'Dana Whitfield' });
  await dispatcher.post('/organizations', { name, timeZone, displayName: dispatcher.name });
  return dispatcher;
}

/** A dispatcher and two servers, each with a sub-server. */
export async function buildFirm(server, options?) {
  const dispatcher = await foundFirm(server, options);
  const first = await addMember(server, dispatcher, 'server', 'Sam Okafor');
  const second = await addMember(server, dispatcher, 'server', 'Olivia Reyes');
  return {
    dispatcher,
    server: first,
    subServer: await addMember(server, first, 'subServer', 'Priya Nair', first.id),
    otherServer: second,
    otherSubServer: await addMember(server, second, 'subServer', 'Tom Becker', second.id),
  };
}

export const jobFields = (fields = {}) => ({
  caseNumber: '2684CV00417',
  court: 'Suffolk Superior Court',
  plaintiff: 'Northgate Supply Co.',
  defendant: 'Marlow Builders LLC',
  recipientName: 'Jordan Marlow',
  address: COURTHOUSE.address,
  dueDate: '2099-01-15',
  ...fields,
});

export const createJob = (dispatcher, fields?) => dispatcher.post('/jobs', jobFields(fields));

const versionOf = async (client, job) => (await client.get(`/jobs/${job.id}`)).version;

export async function assign(by, job, assignee) {
  return by.post(`/jobs/${job.id}/assign`, { assigneeId: assignee.id, version: await versionOf(by, job) });
}

export async function act(by, job, action, reason?) {
  return by.post(`/jobs/${job.id}/status`, { action, reason, version: await versionOf(by, job) });
}

/** A new job, assigned to `firm.server`. */
export async function assignedJob(firm, fields?) {
  return assign(firm.dispatcher, await createJob(firm.dispatcher, fields), firm.server);
}

export const attemptFields = (fields = {}) => ({
  id: randomUUID(),
  at: new Date().toISOString(),
  outcome: 'nobodyHome',
  lat: COURTHOUSE.lat,
  lng: COURTHOUSE.lng,
  accuracyM: 8,
  ...fields,
});

export const logAttempt = (by, job, fields?) => by.post(`/jobs/${job.id}/attempts`, attemptFields(fields));

/** Signs as the web app does, with the server drawing the PDF. */
export async function signAffidavit(by, job) {
  const { id, factsDigest } = await by.post(`/jobs/${job.id}/affidavits`);
  const stroke = (y) => [10, 60, 120, 180].map((x, step) => ({ x, y: y + (step % 2) * 30 }));
  return by.upload(`/affidavits/${id}/sign`, {
    factsDigest,
    signatureStrokes: JSON.stringify([stroke(20), stroke(45)]),
  });
}

/** A firm whose server Sam has one of everything, and for each route and socket event a well-formed call aimed at it. */
import { randomUUID } from 'node:crypto';
import { createAuthenticator, enrol } from './authenticator';
import { say } from './chat';
import { multipart } from './client';
import { deviceOf } from './device';
import { evidenceFields, hashOf, pieceHeaders, tus, TUS } from './evidence';
import {
  act,
  assign,
  assignedJob,
  attemptFields,
  buildFirm,
  jobFields,
  signAffidavit,
  signIn,
  uniqueEmail,
} from './firm';
import { cornersPicture } from './pictures';
import { modules } from '@/backend/modules';

export const routes = modules
  .flatMap((module) => module.routes)
  .map((route) => ({ ...route, name: `${route.method.toUpperCase()} ${route.path}` }));
export const socketEvents = modules.flatMap((module) => module.socketEvents ?? []);

export const SAM = { legalName: 'Samuel Chidi Okafor', address: '77 Quince Lane, Quincy, MA', licence: 'PS-Q8812' };

export async function buildEverything(server, firm?) {
  firm ??= await buildFirm(server);
  const sam = (firm.server = (await signIn(server, firm.server.email, 'Okafor’s phone')) as any);
  const [photo, device] = [await cornersPicture({ width: 90, height: 60 }), deviceOf(sam)];
  await sam.patch('/me', SAM);

  const [job, served, completed, declined, handedOn] = await Promise.all([1, 2, 3, 4, 5].map(() => assignedJob(firm)));
  await act(sam, declined, 'decline', 'Too far');
  await assign(sam, handedOn, firm.subServer);
  for (const done of [served, completed]) await device.attempt(done, { outcome: 'servedPersonally' });
  await device.evidence(completed, photo);
  await device.scan(job);
  const image = await sam.upload(`/conversations/${job.id}/images`, {}, { bytes: photo });
  const direct = await sam.post('/conversations', { userId: firm.dispatcher.id });
  await say(server, sam, job, { imageId: image.id });
  await say(server, sam, direct, 'The gate code is on the mat.');
  const inviteSomeone = () => sam.post('/invites', { email: uniqueEmail(), role: 'subServer' });
  const invite = await inviteSomeone();
  const upload = await tus.begin(sam, evidenceFields(job, { sha256: hashOf(photo) }), photo.length);
  const [draft, signed] = [await sam.post(`/jobs/${served.id}/affidavits`), await signAffidavit(sam, completed)];

  /** What each parameter may name, by the word before it in the path. */
  const ids = {
    jobs: [job, served, completed, handedOn].map(({ id }) => id),
    attempts: [(await device.attempt(job)).id],
    evidence: [(await device.evidence(job, photo)).id],
    uploads: [upload.headers.location.split('/').at(-1)],
    affidavits: [draft.id, signed.id],
    conversations: [job.id, direct.id],
    images: [image.id],
    invites: [invite.id, (await inviteSomeone()).id],
    users: [sam.id, firm.subServer.id],
    sessions: [(await sam.get('/auth/sessions')).items[1].id],
    passkeys: [(await enrol(server, sam, 'Okafor’s laptop')).id],
  };
  const notificationIds = (await sam.get('/notifications')).items.map(({ id }) => id);
  return { firm, sam, job, photo, draft, invite, ids, notificationIds };
}

const someAttestation = () =>
  createAuthenticator('http://localhost').create({ challenge: 'AA', rp: { id: 'localhost' } });
const stroke = (y) => [10, 90, 180].map((x, step) => ({ x, y: y + step * 20 }));

/** For the routes and events whose body has to hold something. */
const BODIES = {
  'POST /jobs': () => jobFields({ caseNumber: 'OWN-1', recipientName: 'Casey Own', address: 'Albany, NY' }),
  'PATCH /jobs/:id': ({ job }) => ({ version: job.version, court: 'Another court' }),
  'POST /jobs/:id/assign': ({ job, firm }) => ({ version: job.version, assigneeId: firm.otherSubServer.id }),
  'POST /jobs/:id/status': ({ job }) => ({ version: job.version, action: 'cancel', reason: 'Settled' }),
  'POST /jobs/:id/pin': ({ job }) => ({ version: job.version, lat: 42, lng: -71 }),
  'POST /jobs/:id/attempts': () => attemptFields(),
  'POST /jobs/:id/scans': () => ({ at: new Date().toISOString(), code: 'ABC123', format: 'qr' }),
  'POST /jobs/:id/attempts/:attemptId/void': () => ({ reason: 'Wrong door' }),
  'POST /evidence': ({ job }) => evidenceFields(job),
  'POST /affidavits/:id/sign': ({ draft }) => ({
    factsDigest: draft.factsDigest,
    signatureStrokes: JSON.stringify([stroke(10), stroke(40)]),
  }),
  'POST /auth/passkeys': () => ({ name: 'Mine', passkey: someAttestation() }),
  'PATCH /auth/passkeys/:id': () => ({ name: 'Mine now' }),
  'POST /organizations': () => ({ name: 'Second firm', timeZone: 'UTC' }),
  'POST /invites': ({ sam }) => ({ email: uniqueEmail(), role: 'subServer', parentServerId: sam.id }),
  'PATCH /users/:id': () => ({ active: false }),
  'POST /conversations': ({ sam }) => ({ userId: sam.id }),
  'POST /notifications/read': ({ notificationIds }) => ({ ids: notificationIds }),
  'message.send': ({ job }) => ({ id: randomUUID(), conversationId: job.id, text: 'Hello' }),
  'conversation.read': ({ job }) => ({ conversationId: job.id }),
};

export const bodyOf = (world, name) => BODIES[name]?.(world) ?? {};

function payloadOf(world, { name, path, body, form }) {
  const { job, photo } = world;
  if (name === 'PATCH /uploads/:id') return [photo, pieceHeaders(0)];
  if (name === 'POST /uploads') {
    const fields = Buffer.from(JSON.stringify(evidenceFields(job, { sha256: hashOf(photo) }))).toString('base64');
    return [undefined, { ...TUS, 'upload-length': photo.length, 'upload-metadata': `fields ${fields}` }];
  }
  if (form) {
    const { bytes, contentType } = multipart(bodyOf(world, name), !path.endsWith('/sign') && { bytes: photo });
    return [bytes, { 'content-type': contentType }];
  }
  if (body && !body.safeParse(bodyOf(world, name)).success) throw new Error(`Add a body for ${name} to BODIES.`);
  return [body && bodyOf(world, name), path.startsWith('/uploads') ? TUS : {}];
}

/** The arguments of `client.send`, once for each of Sam's things that the route's path can name. */
export function callsTo(world, route, path = route.path) {
  const [slot, noun] = /\/(\w+)\/:\w+/.exec(path) ?? [];
  if (!slot) return [[route.method.toUpperCase(), path, ...payloadOf(world, route)]];
  if (!world.ids[noun]) throw new Error(`Give Sam one of the ${noun}, for ${route.name}.`);
  return world.ids[noun].flatMap((id) => callsTo(world, route, path.replace(slot, `/${noun}/${id}`)));
}

/** Every row of every table, each as "table {json}". `looseFiles` is only keys set aside for files yet to come. */
export async function allRows({ ctx: { db } }) {
  const rows = [];
  for (const { name } of await db.introspection.getTables()) {
    if (name === 'looseFiles') continue;
    for (const row of await db.selectFrom(name).selectAll().execute()) rows.push(`${name} ${JSON.stringify(row)}`);
  }
  return rows.sort();
}

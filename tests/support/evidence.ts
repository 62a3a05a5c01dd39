import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { COURTHOUSE } from './firm';

export const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

export const evidenceFields = (job, fields = {}) => ({
  id: randomUUID(),
  jobId: job.id,
  takenAt: new Date().toISOString(),
  caption: 'Front door',
  source: 'camera',
  lat: COURTHOUSE.lat,
  lng: COURTHOUSE.lng,
  accuracyM: 8,
  ...fields,
});

export const addEvidence = (by, job, bytes, fields?) => by.upload('/evidence', evidenceFields(job, fields), { bytes });

export const download = (by, { id }, which = 'file') => by.send('GET', `/evidence/${id}/${which}`);

/** A job's evidence, each item with the `bytes` that the server gives for it. */
export async function storedEvidence(by, job) {
  const { evidence } = await by.get(`/jobs/${job.id}`);
  return Promise.all(evidence.map(async (item) => ({ ...item, bytes: (await download(by, item)).bytes })));
}

export const TUS = { 'tus-resumable': '1.0.0' };
export const pieceHeaders = (offset) => ({
  ...TUS,
  'content-type': 'application/offset+octet-stream',
  'upload-offset': String(offset),
});

/** The calls of a resumable upload, each giving the whole reply. `location` comes from the reply to `begin`. */
export const tus = {
  begin: (by, fields, sizeBytes, headers = {}) =>
    by.send('POST', '/uploads', undefined, {
      ...TUS,
      'upload-length': String(sizeBytes),
      'upload-metadata': `fields ${Buffer.from(JSON.stringify(fields)).toString('base64')}`,
      ...headers,
    }),
  head: (by, location) => by.send('HEAD', location, undefined, TUS),
  offset: async (by, location) => Number((await tus.head(by, location)).headers['upload-offset']),
  patch: (by, location, offset, piece) => by.send('PATCH', location, piece, pieceHeaders(offset)),
  finish: (by, location) => by.send('POST', `${location}/finish`, {}),
};

/** Sends the first `share` of a body, and gives the function that cuts the connection. */
export function sendPartly(server, by, method, target, headers, body, share) {
  const request = http.request(server.url + target, {
    method,
    headers: { ...headers, authorization: `Bearer ${by.token}`, 'content-length': body.length },
  });
  request.on('error', () => {}).write(body.subarray(0, body.length * share));
  return () => request.destroy();
}

/** The files in one folder of a server's data, such as `tmp` or `files/evidence`. */
export function filesIn(server, folder) {
  const where = path.join(server.env.DATA_DIR, folder);
  return existsSync(where) ? readdirSync(where).map((name) => path.join(where, name)) : [];
}

/** What lies on the disk of an in-process server although no record names it. */
export async function strayFiles(server) {
  const registered = await server.ctx.db.selectFrom('files').select('key').execute();
  return ['tmp', 'files/evidence', 'files/uploads']
    .flatMap((folder) => filesIn(server, folder))
    .filter((file) => !registered.some(({ key }) => file.endsWith(key)));
}

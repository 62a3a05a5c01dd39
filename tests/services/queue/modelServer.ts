/** The API's side of sending, in memory. tests/native holds the same queue against the real server. */
import { createHash } from 'node:crypto';
import { ERRORS } from '@/domain/errors';

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest();

export const reply = (status, body?, headers = {}) => ({
  status,
  text: typeof body === 'object' ? JSON.stringify(body) : (body ?? ''),
  header: (name) => headers[name] ?? null,
});

export const refusal = (code, headers?) =>
  reply(ERRORS[code].status, { error: { code, message: ERRORS[code].message } }, headers);

function readForm(body, contentType) {
  const parts = body.toString('latin1').split(`--${contentType.split('boundary=')[1]}`);
  const pairs = parts.slice(1, -1).map((part) => /name="(\w+)"[^]*?\r\n\r\n([^]*)\r\n$/.exec(part).slice(1));
  return Object.fromEntries(
    pairs.map(([name, text]) => [
      name,
      name === 'file' ? Buffer.from(text, 'latin1') : `${Buffer.from(text, 'latin1')}`,
    ]),
  );
}

export function createModelServer() {
  let uploadCount = 0;
  const server = {
    /** In order of arrival. */
    records: [],
    /** Ids that came a second time with other content. */
    conflicts: [],
    uploads: new Map(),
    refusedJobs: new Set(),
    /** Raising it makes every access token expire. */
    tokenEpoch: 0,
    answer({ method, url, headers, body = new Uint8Array() }) {
      const [userId, epoch] = headers.authorization.split(' ').slice(1);
      if (Number(epoch) !== server.tokenEpoch) return refusal('unauthenticated');
      const [, resource, id, last] = new URL(url).pathname.split('/');
      const bytes = Buffer.from(body);
      if (resource === 'jobs') return record(userId, { ...JSON.parse(`${bytes}`), jobId: id });
      if (resource === 'evidence') return record(userId, readForm(bytes, headers['content-type']));
      if (!id) return beginUpload(headers);

      const upload = server.uploads.get(id);
      if (!upload) return refusal('notFound');
      if (last === 'finish') return record(userId, { ...upload.fields, file: Buffer.concat(upload.pieces) });
      if (method === 'PATCH' && Number(headers['upload-offset']) !== upload.offset) return refusal('staleVersion');
      upload.pieces.push(bytes);
      upload.offset += bytes.length;
      return reply(method === 'HEAD' ? 200 : 204, '', { 'upload-offset': String(upload.offset) });
    },
  };

  function beginUpload(headers) {
    const id = `upload-${++uploadCount}`;
    const fields = JSON.parse(`${Buffer.from(headers['upload-metadata'].split(' ')[1], 'base64')}`);
    server.uploads.set(id, { fields, pieces: [], offset: 0 });
    return reply(201, '', { location: `/uploads/${id}` });
  }

  function record(byUserId, { file, sentAt, signature, publicKey, ...frozen }) {
    if (file && sha256(file).toString('hex') !== frozen.sha256) return refusal('hashMismatch');
    const made = { ...frozen, byUserId, late: false, receivedAt: '2027-01-01T00:00:00.000Z' };
    const earlier = server.records.find(({ id }) => id === frozen.id);
    if (JSON.stringify(earlier) === JSON.stringify(made)) return reply(201, earlier);
    if (earlier) return server.conflicts.push(frozen.id) && refusal('idReused');
    if (server.refusedJobs.has(frozen.jobId)) return refusal('notFound');
    server.records.push(made);
    return reply(201, made);
  }

  return server;
}

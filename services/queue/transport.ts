/** How each kind of item travels to the API. */
import { LIMITS } from '@/domain/limits';
import type { Bytes, Files } from '../files.types';
import type { StoredEntry } from './entry';
import { contentOf, exchange, postJson, sentAt, utf8, type Route } from './exchange';
import { Setback, type Delivery, type Transport } from './parts';
import { metadataOf, sendResumably } from './resumable';

/** Proxies commonly refuse a header over 8 KB. A file with a caption that long goes in one piece. */
const LONGEST_METADATA = 7000;

export type Wire = Omit<Route, 'signal' | 'userId'> & { files: Pick<Files, 'read'> };

/** Neither platform's own encoder will do: iOS's leaves a copy of each file behind, and browsers rewrite line ends. */
function multipart(boundary: string, fields: object, mimeType: string, content: Bytes): Bytes {
  const part = (disposition: string): string => `--${boundary}\r\nContent-Disposition: form-data; ${disposition}\r\n`;
  const texts = Object.entries(fields).map(([name, value]) => `${part(`name="${name}"`)}\r\n${value}\r\n`);
  const head = utf8(`${texts.join('')}${part('name="file"; filename="file"')}Content-Type: ${mimeType}\r\n\r\n`);
  const tail = utf8(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(head.length + content.length + tail.length);
  body.set(head);
  body.set(content, head.length);
  body.set(tail, head.length + content.length);
  return body;
}

async function sendEvidence(route: Route & Wire, entry: StoredEntry, delivery: Delivery): Promise<unknown> {
  const { file, uploadId } = entry;
  if (!file) throw new Setback('refused', 'It has no file.');
  const { at, ...rest } = entry.input;
  const given = Object.entries({ ...rest, jobId: entry.jobId, takenAt: at }).filter(([, value]) => value != null);
  const fields = Object.fromEntries(given);

  const metadata = metadataOf(fields);
  if (file.sizeBytes > LIMITS.resumableAboveBytes && metadata.length <= LONGEST_METADATA) {
    return sendResumably(route, route.files, { file, metadata, uploadId }, delivery);
  }
  const content = await route.files.read(file.path, 0, file.sizeBytes);
  const boundary = `item-${entry.id}`;
  const reply = await exchange(route, {
    method: 'POST',
    path: '/evidence',
    headers: { 'content-type': `multipart/form-data; boundary=${boundary}` },
    body: () => multipart(boundary, { ...fields, ...sentAt(route) }, file.mimeType, content),
    onProgress: (share) => delivery.onProgress(share * file.sizeBytes),
  });
  return contentOf(reply);
}

export function sendingOver(wire: Wire): Transport['send'] {
  return async (entry, delivery) => {
    const route = { ...wire, userId: entry.userId, signal: delivery.signal };
    if (entry.kind === 'evidence') return sendEvidence(route, entry, delivery);
    return contentOf(await postJson(route, `/jobs/${entry.jobId}/${entry.kind}s`, entry.input));
  };
}

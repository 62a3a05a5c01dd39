/** How each kind of item travels to the API. */
import { LIMITS } from '@/domain/limits';
import { multipart } from '../multipart';
import type { StoredEntry } from './entry';
import { contentOf, exchange, postJson, sentAt, type Route } from './exchange';
import { Setback, type Delivery, type Transport } from './parts';
import { metadataOf, sendResumably, type Pieces } from './resumable';

/** Proxies commonly refuse a header over 8 KB. A file with a caption that long goes in one piece. */
const LONGEST_METADATA = 7000;

/** A piece is small enough to repeat on a poor connection, and for nginx's default limit on a body. */
export const UPLOAD_SIZES = { resumableAboveBytes: LIMITS.resumableAboveBytes, pieceBytes: 1024 * 1024 };

export type Wire = Omit<Route, 'signal' | 'userId'> & Pieces & { resumableAboveBytes: number };

async function sendEvidence(route: Route & Wire, entry: StoredEntry, delivery: Delivery): Promise<unknown> {
  const { file, uploadId } = entry;
  if (!file) throw new Setback('refused', 'It has no file.');
  const { at, ...rest } = entry.input;
  const given = Object.entries({ ...rest, jobId: entry.jobId, takenAt: at }).filter(([, value]) => value != null);
  const fields = Object.fromEntries(given);

  const metadata = metadataOf(fields);
  if (file.sizeBytes > route.resumableAboveBytes && metadata.length <= LONGEST_METADATA) {
    return sendResumably(route, { file, metadata, uploadId }, delivery);
  }
  const content = await route.files.read(file.path, 0, file.sizeBytes);
  const boundary = `item-${entry.id}`;
  const reply = await exchange(route, {
    method: 'POST',
    path: '/evidence',
    headers: { 'content-type': `multipart/form-data; boundary=${boundary}` },
    body: () => multipart(boundary, { ...fields, ...sentAt(route) }, { mimeType: file.mimeType, content }),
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

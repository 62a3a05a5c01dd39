/** A tus 1.0 client: a large file goes in pieces, and carries on from the last byte that the server confirmed. */
import type { Files } from '../files.types';
import { utf8 } from '../multipart';
import type { WireReply } from '../upload.types';
import type { StoredFile } from './entry';
import { contentOf, exchange, postJson, type Route } from './exchange';
import { Setback, type Delivery } from './parts';

const TUS = { 'tus-resumable': '1.0.0' };

export interface Pieces {
  files: Pick<Files, 'read'>;
  pieceBytes: number;
}

export interface ResumableFile {
  file: StoredFile;
  metadata: string;
  uploadId: string | null;
}

export function metadataOf(fields: object): string {
  return `fields ${btoa(Array.from(utf8(JSON.stringify(fields)), (byte) => String.fromCharCode(byte)).join(''))}`;
}

const isGone = ({ status }: WireReply): boolean => status === 404 || status === 410;

/** The next try asks where the upload stands. */
const lostPlace = (): Setback => new Setback('faulted', 'The upload lost its place.');

function unexpected(reply: WireReply): never {
  contentOf(reply);
  throw new Setback('faulted', 'The server did not confirm the upload.');
}

function offsetIn(reply: WireReply, sizeBytes: number): number {
  const offset = reply.header('upload-offset') ?? '';
  return reply.status < 300 && /^\d+$/.test(offset) && Number(offset) <= sizeBytes ? Number(offset) : unexpected(reply);
}

export async function sendResumably(
  route: Route & Pieces,
  { file, metadata, uploadId }: ResumableFile,
  delivery: Delivery,
): Promise<unknown> {
  async function create(): Promise<string> {
    const headers = { ...TUS, 'upload-length': String(file.sizeBytes), 'upload-metadata': metadata };
    const reply = await exchange(route, { method: 'POST', path: '/uploads', headers });
    // Only the id is taken, so the token never follows an address that a reply names.
    const id = /\/([\w.-]+)$/.exec(reply.header('location') ?? '')?.[1];
    if (reply.status !== 201 || !id) return unexpected(reply);
    await delivery.rememberUpload(id);
    return id;
  }

  async function sendFrom(id: string, start: number): Promise<unknown> {
    for (let offset = start; offset < file.sizeBytes;) {
      const from = offset;
      const piece = await route.files.read(file.path, from, Math.min(route.pieceBytes, file.sizeBytes - from));
      delivery.onProgress(from);
      const reply = await exchange(route, {
        method: 'PATCH',
        path: `/uploads/${id}`,
        headers: { ...TUS, 'content-type': 'application/offset+octet-stream', 'upload-offset': String(from) },
        body: () => piece,
        onProgress: (share) => delivery.onProgress(from + share * piece.length),
      });
      if (isGone(reply) || reply.status === 409) throw lostPlace();
      offset = offsetIn(reply, file.sizeBytes);
      if (offset <= from) return unexpected(reply);
      // Only resuming counts. An upload that keeps starting again gets nowhere, and must fail in the end.
      if (start > 0) delivery.onAdvance();
    }
    const reply = await postJson(route, `/uploads/${id}/finish`, {});
    if (isGone(reply)) throw lostPlace();
    // Bytes that the server has turned down are not worth resuming.
    if (reply.status === 400) await delivery.rememberUpload(null);
    return contentOf(reply);
  }

  if (uploadId) {
    const reply = await exchange(route, { method: 'HEAD', path: `/uploads/${uploadId}`, headers: TUS });
    if (!isGone(reply)) return sendFrom(uploadId, offsetIn(reply, file.sizeBytes));
    // It may be gone because it was finished and the reply was lost.
    const finished = await postJson(route, `/uploads/${uploadId}/finish`, {});
    if (!isGone(finished)) return contentOf(finished);
  }
  return sendFrom(await create(), 0);
}

/** Puts the tus protocol in front of one user's uploads. */
import { DataStore, Server, Upload } from '@tus/server';
import type { Readable } from 'node:stream';
import { evidenceFields } from './fields';
import { refusing } from './spool';
import { addPiece, beginUpload, dropUpload, ownUpload, wrongOffset } from './uploads';
import type { Context, Member } from '@/backend/core/context';
import { AppError, parseInput, toAppError } from '@/backend/core/errors';
import type { Call } from '@/backend/core/route';
import { TOO_MANY_BYTES } from '@/domain/fileType';
import { LIMITS } from '@/domain/limits';

function fieldsIn({ metadata }: Upload): unknown {
  try {
    return JSON.parse(metadata?.fields ?? '');
  } catch {
    throw new AppError('invalid', 'Upload-Metadata needs “fields”: the evidence’s fields as JSON.');
  }
}

class OwnUploads extends DataStore {
  constructor(
    private readonly ctx: Context,
    private readonly actor: Member,
  ) {
    super();
  }

  override async create(upload: Upload): Promise<Upload> {
    const { id, size = 0 } = upload;
    if (size > LIMITS.fileBytes) throw refusing(TOO_MANY_BYTES);
    const fields = parseInput(evidenceFields, fieldsIn(upload));
    await this.ctx.write((tx) => beginUpload(tx, this.actor, id, fields, size));
    return upload;
  }

  override async getUpload(id: string): Promise<Upload> {
    const { sizeBytes, receivedBytes } = await ownUpload(this.ctx.db, this.actor, id);
    return new Upload({ id, size: sizeBytes, offset: receivedBytes });
  }

  override write(bytes: Readable, id: string, offset: number): Promise<number> {
    return addPiece(this.ctx, id, offset, bytes);
  }

  override async remove(id: string): Promise<void> {
    await this.getUpload(id);
    await this.ctx.write((tx) => dropUpload(tx, id));
  }
}

/** Throwing from this hook leaves the reply to our own error handler. */
function rethrow(_request: unknown, error: Error | { status_code: number }): never {
  if (!('status_code' in error)) throw error;
  throw error.status_code === 409 ? wrongOffset() : toAppError({ status: error.status_code });
}

export async function serveTus({ ctx, actor, req, res }: Call<'member', unknown, unknown, unknown>): Promise<void> {
  // The library refuses the list that two proxies make of this header, and has no use for it here.
  req.rawHeaders = req.rawHeaders.filter((_, at) => req.rawHeaders[at & ~1]!.toLowerCase() !== 'x-forwarded-proto');
  delete req.headers['x-forwarded-proto'];
  const server = new Server({
    path: '/uploads',
    datastore: new OwnUploads(ctx, actor),
    namingFunction: () => crypto.randomUUID(),
    relativeLocation: true,
    allowedOrigins: () => false,
    onResponseError: rethrow,
  });
  try {
    await server.handle(req, res);
  } catch (error) {
    // A half-read body is left paused, and a client reads no reply until it has sent the rest.
    req.removeAllListeners('data').resume();
    throw error;
  }
}

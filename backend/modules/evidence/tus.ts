/** Puts the tus protocol in front of one user's uploads. */
import { DataStore, Server, Upload } from '@tus/server';
import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { ReadableStream } from 'node:stream/web';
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

/** A cut connection only ends the piece early: what arrived need not be sent again. */
async function* whatArrives(request: Readable): AsyncGenerator<Buffer, void> {
  try {
    yield* request.iterator({ destroyOnReturn: false });
  } catch {
    return;
  }
}

export async function serveTus({ ctx, actor, req, res }: Call<'member', unknown, unknown, unknown>): Promise<void> {
  const server = new Server({
    path: '/uploads',
    datastore: new OwnUploads(ctx, actor),
    namingFunction: () => randomUUID(),
    relativeLocation: true,
    allowedOrigins: () => false,
    onResponseError: rethrow,
  });
  // The library has no use for a proxy's headers here, and refuses those that two proxies make.
  const headers = Object.entries(req.headers).filter(([name]) => /^(tus|upload|content)-/.test(name)) as [
    string,
    string,
  ][];
  const bytes = whatArrives(req);
  // Given the iterator itself, Request would copy every chunk.
  const body = req.method === 'HEAD' ? null : ReadableStream.from(bytes);
  try {
    const reply = await server.handleWeb(
      new Request(ctx.config.publicUrl + req.path, {
        method: req.method,
        headers,
        body,
        duplex: 'half',
      } as RequestInit),
    );
    if (!reply.ok) throw new AppError('invalid', `This is not a tus 1.0 request: ${(await reply.text()).trim()}.`);
    res.status(reply.status).set(Object.fromEntries(reply.headers)).end();
  } finally {
    // A client reads no reply until it has sent the rest of its body.
    void bytes.return().then(() => req.resume());
  }
}

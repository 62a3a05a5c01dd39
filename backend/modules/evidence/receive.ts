/** The one receiver of multipart forms: evidence, affidavits and chat images. */
import type { Request, Response } from 'express';
import multer from 'multer';
import { promisify } from 'node:util';
import { liveActor } from '../auth/authenticate';
import { acceptedType, refusing, removeSpooled, spool, type SpooledFile } from './spool';
import type { Actor, Context } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import { TOO_MANY_BYTES } from '@/domain/fileType';
import { LIMITS, type FileType } from '@/domain/limits';

const limits = {
  files: 1,
  fileSize: LIMITS.fileBytes,
  fields: 40,
  fieldNameSize: 100,
  fieldSize: LIMITS.jsonBodyBytes,
  fieldNestingDepth: 0,
};
const LONGEST_BODY = LIMITS.fileBytes + 2 * LIMITS.jsonBodyBytes;

export interface ReceivedFile extends SpooledFile {
  /** Judged by the bytes. */
  mimeType: FileType;
  /** As the client gave it, without any folders. */
  name: string;
}

export interface Form {
  /** Unchecked. A repeated name gives a list. */
  fields: Record<string, unknown>;
  /** The part called `file`. */
  file: ReceivedFile | null;
}

function explain(cause: unknown): unknown {
  if (cause instanceof multer.MulterError) {
    if (cause.code === 'LIMIT_FILE_SIZE') return refusing(TOO_MANY_BYTES);
    if (cause.code === 'LIMIT_FIELD_VALUE') return new AppError('tooLarge', 'A field of the form is too long.');
    return new AppError('invalid', `${cause.message}. Send plain fields, and one file called “file”.`);
  }
  const fromOurDisk = cause instanceof Error && 'syscall' in cause;
  return fromOurDisk ? cause : new AppError('invalid', 'The form is malformed or was cut short.', { cause });
}

/** Reads the form, refuses a file that cannot be stored, and runs `work`. The temporary file lasts no longer than that. */
export async function receiveForm<Result>(
  { ctx, actor, req, res }: { ctx: Context; actor: Actor; req: Request; res: Response },
  work: (form: Form) => Promise<Result>,
): Promise<Result> {
  if (!req.is('multipart/form-data')) throw new AppError('invalid', 'Send this as multipart/form-data.');
  // Where the connection closes after the reply, a client that is still sending would get a reset in place of it.
  if (Number(req.headers['content-length']) > LONGEST_BODY && res.shouldKeepAlive) throw refusing(TOO_MANY_BYTES);

  let spooling: Promise<SpooledFile> | undefined;
  const storage: multer.StorageEngine = {
    _handleFile(_req, { stream }, done) {
      spooling = spool(ctx, stream);
      spooling.then(() => done(), done);
    },
    // Removed below, whichever way the request ends.
    _removeFile: (_req, _file, done) => done(null),
  };
  const read = promisify(multer({ storage, limits, defParamCharset: 'utf8' }).single('file'));
  try {
    await read(req, res).catch((error: unknown) => Promise.reject(explain(error)));
    // A form can take hours to arrive, and the session may have been ended meanwhile.
    await liveActor(ctx.db, ctx, actor.sessionId);
    const spooled = await spooling;
    const file = spooled ? { ...spooled, mimeType: acceptedType(spooled), name: req.file!.originalname } : null;
    return await work({ fields: req.body as Form['fields'], file });
  } finally {
    await spooling?.then(removeSpooled, () => {});
  }
}

export function requireFile({ file }: Pick<Form, 'file'>): ReceivedFile {
  const message = 'Attach a file, as the part called “file”.';
  if (!file) throw new AppError('invalid', message, { fields: { file: message } });
  return file;
}

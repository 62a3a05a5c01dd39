import type * as z from 'zod';
import { ERRORS, type ErrorBody, type ErrorCode, type FieldErrors } from '@/domain/errors';

interface Details {
  fields?: FieldErrors;
  retryAfterSeconds?: number;
  cause?: unknown;
}

export class AppError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string = ERRORS[code].message,
    readonly details: Details = {},
  ) {
    super(message, { cause: details.cause });
    this.status = ERRORS[code].status;
  }

  get body(): ErrorBody {
    return { error: { code: this.code, message: this.message, fields: this.details.fields } };
  }
}

/** Parses what a client sent, or throws a 400 that names each field at fault. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: FieldErrors = {};
  for (const { path, message } of result.error.issues) fields[String(path[0] ?? 'body')] ??= message;
  throw new AppError('invalid', Object.values(fields)[0], { fields });
}

const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
const DUPLICATE = /^(SQLITE_CONSTRAINT_(PRIMARYKEY|UNIQUE)|23505)$/;
/** Mail and the bucket wrap their own failures, so a network fault that gets here is the database's. */
const DATABASE_AWAY =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08...|57P0.|53300|40P01|SQLITE_(BUSY|IOERR).*)$/;
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying|Query read timeout|Client has encountered)/;

/** Gives any failure its place in the catalogue, without repeating its details to the client. */
export function toAppError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  const {
    code = '',
    status = 500,
    message = '',
  } = Object(cause) as { code?: string; status?: number; message?: string };
  const as = (known: ErrorCode, text?: string): AppError => new AppError(known, text, { cause });
  if (status === 413) return as('tooLarge');
  if (status === 404) return as('notFound');
  if (status >= 400 && status < 500) return as('invalid', 'The request is malformed.');
  if (DISK_FULL.test(code)) return as('diskFull');
  if (DUPLICATE.test(code)) return as('idReused');
  if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message)) return as('databaseUnavailable');
  return as('internal');
}

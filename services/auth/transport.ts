import { ERRORS, type ErrorBody, type ErrorCode, type FieldErrors } from '@/domain/errors';

const TIMEOUT_MS = 20_000;

/** `refused` is an answer from our own API. Anything else, such as silence or a hotel's login page, is `unreachable`. */
export class ApiFailure extends Error {
  readonly kind: 'unreachable' | 'refused';
  readonly status: number;
  readonly code: ErrorCode | null;
  readonly fields: FieldErrors;
  readonly retryAfterMs: number | null;

  constructor(
    failure: Pick<ApiFailure, 'kind' | 'message'> &
      Partial<Pick<ApiFailure, 'status' | 'code' | 'fields' | 'retryAfterMs'>>,
  ) {
    super(failure.message);
    this.name = 'ApiFailure';
    this.kind = failure.kind;
    this.status = failure.status ?? 0;
    this.code = failure.code ?? null;
    this.fields = failure.fields ?? {};
    this.retryAfterMs = failure.retryAfterMs ?? null;
  }
}

export function unreachable(message = "Can't connect"): ApiFailure {
  return new ApiFailure({ kind: 'unreachable', message });
}

export function refused(code: ErrorCode): ApiFailure {
  return new ApiFailure({ kind: 'refused', code, ...ERRORS[code] });
}

const TOKEN_REFUSALS = ['unauthenticated', 'sessionEnded', 'deactivated'] as const;
export type TokenRefusal = (typeof TOKEN_REFUSALS)[number];

/** Our API turned the token down. A wrong code is a 401 too, but says nothing about the session. */
export function isTokenRefusal(error: unknown): error is ApiFailure & { code: TokenRefusal } {
  return error instanceof ApiFailure && error.status === 401 && TOKEN_REFUSALS.some((code) => code === error.code);
}

/** The JSON of a successful reply. Throws the ApiFailure of any other. */
export function readReply<Reply>(status: number, text: string, retryAfter?: string | null): Reply {
  if (status === 204) return undefined as Reply;
  let body: unknown;
  try {
    body = JSON.parse(text);
  } catch {
    throw unreachable();
  }
  if (typeof body !== 'object' || body === null) throw unreachable();
  if (status >= 200 && status < 300) return body as Reply;

  const { error } = body as Partial<ErrorBody>;
  if (!error || ERRORS[error.code]?.status !== status) throw unreachable();
  throw new ApiFailure({ ...error, kind: 'refused', status, retryAfterMs: Number(retryAfter) * 1000 || null });
}

/** For a call whose success lets the device destroy something. Ours answer 204, so any content is someone else's. */
export function requireNoContent(reply: unknown): void {
  if (reply !== undefined) throw unreachable();
}

export interface Call {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  body?: unknown;
  accessToken?: string;
  signal?: AbortSignal;
}

export type Transport = <Reply>(call: Call) => Promise<Reply>;

export function createTransport(send: (url: string, init: RequestInit) => Promise<Response>): Transport {
  return async ({ method, url, body, accessToken, signal }) => {
    const deadline = new AbortController();
    const giveUp = (): void => deadline.abort();
    const timer = setTimeout(giveUp, TIMEOUT_MS);
    signal?.addEventListener('abort', giveUp);
    if (signal?.aborted) giveUp();
    try {
      const response = await send(url, {
        method,
        signal: deadline.signal,
        headers: {
          accept: 'application/json',
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        },
        body: JSON.stringify(body),
      });
      return readReply(response.status, await response.text(), response.headers.get('retry-after'));
    } catch (error) {
      throw error instanceof ApiFailure ? error : unreachable();
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', giveUp);
    }
  };
}

export const transport = createTransport((url, init) => fetch(url, init));

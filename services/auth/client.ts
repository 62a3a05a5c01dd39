import type { Session } from './machine.types';
import { isTokenRefusal, refused, type Call, type Transport } from './transport';

export type Query = Record<string, string | number | boolean | null | undefined>;

export interface Api {
  url(path: string, query?: Query): string;
  get<Reply>(path: string, query?: Query): Promise<Reply>;
  post<Reply>(path: string, body?: unknown): Promise<Reply>;
  patch<Reply>(path: string, body?: unknown): Promise<Reply>;
  delete<Reply = void>(path: string, body?: unknown): Promise<Reply>;
  /**
   * Runs `send` with an access token, and once more with a new one if it throws our 401 (see `readReply`).
   * With `userId`, it runs only as that user.
   */
  authorized<Result>(send: (accessToken: string) => Promise<Result>, userId?: string): Promise<Result>;
  /** For the calls that come before sign-in. */
  anonymous<Reply>(method: Call['method'], path: string, body?: unknown): Promise<Reply>;
}

export function createApi(session: Session, transport: Transport): Api {
  const currentUserId = (): string | undefined => session.store.getState().user?.id;

  function url(path: string, query: Query = {}): string {
    const pairs = Object.entries(query).flatMap(([name, value]) =>
      value == null || value === '' ? [] : `${name}=${encodeURIComponent(value)}`,
    );
    return `${session.store.getState().serverUrl}${path}${pairs.length ? `?${pairs.join('&')}` : ''}`;
  }

  const authorized: Api['authorized'] = async (send, asUserId) => {
    if (session.store.getState().status === 'loading') await session.start();
    const userId = asUserId ?? currentUserId();
    const token = await session.accessToken({ userId });
    const result = await send(token).catch(async (error: unknown) => {
      if (!isTokenRefusal(error)) throw error;
      return send(await session.accessToken({ userId, refused: token }));
    });
    // A slow reply must not land in the cache of whoever has signed in since.
    if (currentUserId() !== userId) throw refused('sessionEnded');
    return result;
  };

  const withBody =
    (method: Call['method']) =>
    <Reply>(path: string, body?: unknown): Promise<Reply> =>
      authorized((accessToken) => transport<Reply>({ method, url: url(path), body, accessToken }));

  return {
    url,
    authorized,
    get: (path, query) => authorized((accessToken) => transport({ method: 'GET', url: url(path, query), accessToken })),
    post: withBody('POST'),
    patch: withBody('PATCH'),
    delete: withBody('DELETE'),
    anonymous: (method, path, body) => transport({ method, url: url(path), body }),
  };
}

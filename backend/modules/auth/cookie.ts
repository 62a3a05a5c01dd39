/** The web app's refresh token, kept where no script can read it. */
import type { CookieOptions, Request, Response } from 'express';
import { isForeignOrigin } from '@/backend/core/access';
import type { Config } from '@/backend/core/config';
import { AppError } from '@/backend/core/errors';
import { AUTH } from '@/domain/auth';

export interface RefreshCookie {
  value: string;
  set(refreshToken: string): void;
  clear(): void;
}

export function openCookie(config: Config, req: Request, res: Response): RefreshCookie {
  if (isForeignOrigin(config, req)) throw new AppError('foreignOrigin');
  const { protocol, port } = new URL(config.publicUrl);
  const secure = protocol === 'https:';
  // Cookies ignore ports, so two servers on one host would overwrite each other's.
  const name = `${secure ? '__Host-' : ''}refresh${port}`;
  const options: CookieOptions = { httpOnly: true, sameSite: 'strict', secure };
  return {
    value: new RegExp(`(?:^|; *)${name}=([^;]*)`).exec(req.headers.cookie ?? '')?.[1] ?? '',
    set: (refreshToken) => void res.cookie(name, refreshToken, { ...options, maxAge: AUTH.idleMs }),
    clear: () => void res.clearCookie(name, options),
  };
}

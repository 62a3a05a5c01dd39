import express, { Router } from 'express';
import path from 'node:path';
import { packageRoot } from '@/backend/core/paths';

const WEB_APP = path.join(packageRoot, 'dist/web');
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** The web app under /app/. */
export function createPages(): Router {
  return Router()
    .get('/', (_req, res) => res.redirect('/app/'))
    .use(
      '/app',
      express.static(WEB_APP, {
        setHeaders: (res, file) =>
          res.setHeader('Cache-Control', HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'),
      }),
    )
    .get('/app/{*screen}', (req, res, next) =>
      path.extname(req.path)
        ? next()
        : res.sendFile('index.html', { root: WEB_APP, headers: { 'Cache-Control': 'no-cache' } }),
    );
}

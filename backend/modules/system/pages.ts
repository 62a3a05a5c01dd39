import { Router } from 'express';
import precompressed from 'express-static-gzip';
import path from 'node:path';
import { describeApi } from './openapi';
import { packageRoot } from '@/backend/core/paths';
import type { Module } from '@/backend/core/route';
import { version } from '@/package.json';

const WEB_APP = path.join(packageRoot, 'dist/web');
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br)?$/;

async function createDocs(): Promise<Router> {
  const { serve, setup } = (await import('swagger-ui-express')).default;
  const options = {
    customSiteTitle: 'Process Server Job API',
    swaggerOptions: { url: '/openapi.json', validatorUrl: null },
  };
  return Router().use(serve).get('/', setup(undefined, options));
}

/** The web app under /app/, and the API's description. */
export function createPages(modules: Module[]): Router {
  let description: object | undefined;
  let docs: Promise<Router> | undefined;
  return Router()
    .get('/openapi.json', (_req, res) => res.json((description ??= describeApi(modules, version))))
    .use('/docs', async (req, res, next) => (await (docs ??= createDocs()))(req, res, next))
    .get('/', (_req, res) => res.redirect('/app/'))
    .use(
      '/app',
      precompressed(WEB_APP, {
        enableBrotli: true,
        serveStatic: {
          setHeaders: (res, file) =>
            res.setHeader('Cache-Control', HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'),
        },
      }),
    )
    .get('/app/{*screen}', (req, res, next) =>
      path.extname(req.path)
        ? next()
        : res.sendFile('index.html', { root: WEB_APP, headers: { 'Cache-Control': 'no-cache' } }),
    );
}

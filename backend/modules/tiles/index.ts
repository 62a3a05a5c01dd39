import path from 'node:path';
import * as z from 'zod';
import { TileCache } from './cache';
import { Painter } from './painter';
import type { Context } from '@/backend/core/context';
import { route, type Module } from '@/backend/core/route';
import { TILE_THEMES, ZOOM } from '@/domain/tiles';

/** The route needs no token, so these bound what a stranger can make the server spend. */
const CACHE_BYTES = 256 * 1024 * 1024;
const PAINTER_LIMITS = { waiting: 200, idleMs: 120_000 };

const FRESH_SECONDS = 30 * 86_400;

const index = z
  .string()
  .regex(/^(0|[1-9]\d{0,3})$/)
  .transform(Number);
const tileParams = z
  .object({ theme: z.enum(TILE_THEMES), z: index, x: index, y: index })
  .refine((tile) => tile.z <= ZOOM.max && Math.max(tile.x, tile.y) < 2 ** tile.z);

interface TileSource {
  painter: Painter;
  cache: TileCache;
}

const sources = new WeakMap<Context, TileSource>();

function sourceOf(ctx: Context): TileSource {
  const source = sources.get(ctx) ?? {
    painter: new Painter(PAINTER_LIMITS),
    cache: new TileCache(path.join(ctx.cacheDir, 'tiles'), CACHE_BYTES, (error) =>
      ctx.log.warn('A map tile could not be cached.', { error }),
    ),
  };
  sources.set(ctx, source);
  return source;
}

export const tiles: Module = {
  name: 'Tiles',
  routes: [
    route({
      method: 'get',
      path: '/tiles/:theme/:z/:x/:y.png',
      summary: `Read a map tile, 512 pixels square, at zoom 0 to ${ZOOM.max}`,
      access: 'public',
      params: tileParams,
      produces: 'image/png',
      async handle({ ctx, params: tile, res }) {
        const { painter, cache } = sourceOf(ctx);
        const png = await cache.get(`${tile.theme}-${tile.z}-${tile.x}-${tile.y}.png`, () => painter.paint(tile));
        res.setHeader('Cache-Control', `public, max-age=${FRESH_SECONDS}`);
        // Android's map is a page with no origin.
        res.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
        res.type('png').send(png);
      },
    }),
  ],
  stop: async (ctx) => sources.get(ctx)?.painter.stop(),
};

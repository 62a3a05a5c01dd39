import * as z from 'zod';
import { createTileSource, type TileSource } from './source';
import type { Context } from '@/backend/core/context';
import { route, type Module } from '@/backend/core/route';
import { TILE_THEMES, ZOOM } from '@/domain/tiles';

const FRESH_SECONDS = 30 * 86_400;

const index = z
  .string()
  .regex(/^(0|[1-9]\d{0,3})$/)
  .transform(Number);
const tileParams = z
  .object({ theme: z.enum(TILE_THEMES), z: index, x: index, y: index })
  .refine((tile) => tile.z <= ZOOM.max && Math.max(tile.x, tile.y) < 2 ** tile.z);

const sources = new WeakMap<Context, TileSource>();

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
        if (!sources.has(ctx)) sources.set(ctx, createTileSource(ctx));
        const png = await sources.get(ctx)!.get(tile);
        res.setHeader('Cache-Control', `public, max-age=${FRESH_SECONDS}`);
        // Android's map is a page with no origin.
        res.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
        res.type('png').send(png);
      },
    }),
  ],
  stop: async (ctx) => sources.get(ctx)?.stop(),
};

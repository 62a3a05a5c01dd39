import path from 'node:path';
import { createWorkshop } from '../evidence/workshop';
import { TileCache } from './cache';
import type { ThemedTile } from './draw';
import { Painter } from './painter';
import type { Context } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';

/** The route needs no token, so these bound what a stranger can make the server spend. */
const CACHE_BYTES = 256 * 1024 * 1024;
const MOST_WAITING = 200;
const IDLE_MS = 120_000;

export interface TileSource {
  get(tile: ThemedTile): Promise<Buffer>;
  stop(): Promise<void>;
}

export function createTileSource({ cacheDir, log }: Context): TileSource {
  const painter = new Painter(IDLE_MS);
  const cache = new TileCache(path.join(cacheDir, 'tiles'), CACHE_BYTES);
  const workshop = createWorkshop({ atOnce: 1, mostWaiting: MOST_WAITING, cacheBytes: 0 });
  let stopped = false;
  let making: Promise<Buffer> | undefined;

  async function make(name: string, tile: ThemedTile): Promise<Buffer> {
    // Tiles may still be in line for callers who have hung up.
    if (stopped) throw new AppError('busy');
    const png = await painter.paint(tile);
    await cache.keep(name, png).catch((error: unknown) => log.warn('A map tile could not be cached.', { error }));
    return png;
  }

  return {
    async get(tile) {
      const name = `${tile.theme}-${tile.z}-${tile.x}-${tile.y}.png`;
      return (await cache.read(name)) ?? workshop.get(name, () => (making = make(name, tile)));
    },
    async stop() {
      stopped = true;
      await Promise.allSettled([making]);
      await painter.unload();
    },
  };
}

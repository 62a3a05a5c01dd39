/** Draws tiles in a worker thread, which holds the map's data only while tiles are being asked for. */
import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import type { ThemedTile } from './draw';
import { packageRoot } from '@/backend/core/paths';

const WORKER_FILE = path.join(packageRoot, 'dist/server/tiles.worker.mjs');

export class Painter {
  private worker: Worker | undefined;
  private idleTimer: NodeJS.Timeout | undefined;

  constructor(private readonly idleMs: number) {}

  get isLoaded(): boolean {
    return this.worker !== undefined;
  }

  /** One tile at a time. */
  async paint(tile: ThemedTile): Promise<Buffer> {
    clearTimeout(this.idleTimer);
    this.worker ??= new Worker(WORKER_FILE);
    this.worker.postMessage(tile);
    try {
      const [png] = (await once(this.worker, 'message')) as [Uint8Array];
      this.idleTimer = setTimeout(() => void this.unload(), this.idleMs).unref();
      return Buffer.from(png);
    } catch (error) {
      await this.unload();
      throw error;
    }
  }

  async unload(): Promise<void> {
    const { worker } = this;
    this.worker = undefined;
    await worker?.terminate();
  }
}

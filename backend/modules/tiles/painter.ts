/** Draws tiles in one worker thread, which holds the map's data only while tiles are being asked for. */
import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import type { ThemedTile } from './draw';
import { AppError } from '@/backend/core/errors';
import { packageRoot } from '@/backend/core/paths';

const WORKER_FILE = path.join(packageRoot, 'dist/server/tiles.worker.mjs');

export class Painter {
  private worker: Worker | undefined;
  private turn: Promise<unknown> = Promise.resolve();
  private waiting = 0;
  private idleTimer: NodeJS.Timeout | undefined;

  constructor(private readonly limits: { waiting: number; idleMs: number }) {}

  get isLoaded(): boolean {
    return this.worker !== undefined;
  }

  async paint(tile: ThemedTile): Promise<Buffer> {
    if (this.waiting >= this.limits.waiting) throw new AppError('rateLimited', undefined, { retryAfterSeconds: 5 });
    this.waiting++;
    clearTimeout(this.idleTimer);
    const painted = this.turn.then(() => this.ask(tile));
    this.turn = painted.catch(() => this.unload());
    try {
      return await painted;
    } finally {
      if (--this.waiting === 0) this.idleTimer = setTimeout(() => void this.unload(), this.limits.idleMs).unref();
    }
  }

  async stop(): Promise<void> {
    await this.turn;
    await this.unload();
  }

  private async ask(tile: ThemedTile): Promise<Buffer> {
    this.worker ??= new Worker(WORKER_FILE);
    this.worker.postMessage(tile);
    const [png] = (await once(this.worker, 'message')) as [Uint8Array];
    return Buffer.from(png);
  }

  private async unload(): Promise<void> {
    const { worker } = this;
    this.worker = undefined;
    await worker?.terminate();
  }
}

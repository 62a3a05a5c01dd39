/** Keeps the most recently used tiles on disk. It starts empty, so a new release never serves an old style. */
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const BLOCK_BYTES = 4096;

export class TileCache {
  /** Each file's room on disk, least recently used first. */
  private readonly rooms = new Map<string, number>();
  private usedBytes = 0;

  constructor(
    private readonly folder: string,
    private readonly maxBytes: number,
  ) {}

  async read(name: string): Promise<Buffer | null> {
    const room = this.rooms.get(name);
    if (room === undefined) return null;
    this.rooms.delete(name);
    this.rooms.set(name, room);
    return readFile(path.join(this.folder, name)).catch(() => null);
  }

  /** One tile at a time. */
  async keep(name: string, bytes: Buffer): Promise<void> {
    if (this.rooms.size === 0) await rm(this.folder, { recursive: true, force: true });
    const room = Math.ceil(bytes.length / BLOCK_BYTES) * BLOCK_BYTES;
    await this.remove(name);
    for (const oldest of this.rooms.keys()) {
      if (this.usedBytes + room <= this.maxBytes) break;
      await this.remove(oldest);
    }
    await mkdir(this.folder, { recursive: true });
    await writeFile(path.join(this.folder, name), bytes);
    this.rooms.set(name, room);
    this.usedBytes += room;
  }

  private async remove(name: string): Promise<void> {
    this.usedBytes -= this.rooms.get(name) ?? 0;
    this.rooms.delete(name);
    await rm(path.join(this.folder, name), { force: true });
  }
}

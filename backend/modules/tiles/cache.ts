/** Keeps the most recently used tiles on disk. It starts empty, so a new release never serves an old style. */
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const BLOCK_BYTES = 4096;

export class TileCache {
  /** Each file's room on disk, least recently used first. */
  private readonly sizes = new Map<string, number>();
  private readonly underWay = new Map<string, Promise<Buffer>>();
  private readonly emptied: Promise<void>;
  private usedBytes = 0;

  /** A fault of the disk goes to `onFault`, and the tile is still served. */
  constructor(
    private readonly folder: string,
    private readonly maxBytes: number,
    private readonly onFault: (error: unknown) => void,
  ) {
    this.emptied = rm(folder, { recursive: true, force: true }).catch(onFault);
  }

  /** Callers who want the same tile at once share one `make`. */
  get(name: string, make: () => Promise<Buffer>): Promise<Buffer> {
    let tile = this.underWay.get(name);
    if (!tile) {
      tile = this.readOrMake(name, make).finally(() => this.underWay.delete(name));
      this.underWay.set(name, tile);
    }
    return tile;
  }

  private async readOrMake(name: string, make: () => Promise<Buffer>): Promise<Buffer> {
    const kept = this.sizes.has(name) && (await readFile(path.join(this.folder, name)).catch(() => null));
    if (kept) {
      if (this.sizes.has(name)) this.noteUse(name, kept);
      return kept;
    }
    const made = await make();
    await this.keep(name, made).catch(this.onFault);
    return made;
  }

  private async keep(name: string, bytes: Buffer): Promise<void> {
    await this.emptied;
    this.forget(name);
    await mkdir(this.folder, { recursive: true });
    await writeFile(path.join(this.folder, name), bytes);
    this.noteUse(name, bytes);
    for (const oldest of this.sizes.keys()) {
      if (this.usedBytes <= this.maxBytes) break;
      this.forget(oldest);
      await rm(path.join(this.folder, oldest), { force: true });
    }
  }

  private noteUse(name: string, { length }: Buffer): void {
    const room = Math.ceil(length / BLOCK_BYTES) * BLOCK_BYTES;
    this.forget(name);
    this.sizes.set(name, room);
    this.usedBytes += room;
  }

  private forget(name: string): void {
    this.usedBytes -= this.sizes.get(name) ?? 0;
    this.sizes.delete(name);
  }
}

import { LIMITS } from './limits';

export interface Size {
  width: number;
  height: number;
}

export const JPEG_QUALITY = 0.85;

/** The size that fits the long edge within the limit. A smaller picture keeps its own. */
export function fitWithin({ width, height }: Size, edge: number = LIMITS.photoEdgePx): Size {
  const scale = Math.min(1, edge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

const isFrameMarker = (marker: number): boolean => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

/**
 * Finds the size that a JPEG or PNG declares as its bytes go by, without decoding or keeping them.
 * A JPEG's frame header can lie behind megabytes of metadata, with a thumbnail's own header inside that.
 */
export class ImageSizeReader {
  size: Size | null = null;
  private state: 'start' | 'jpeg' | 'done' = 'start';
  private held: number[] = [];
  private toSkip = 0;

  feed(chunk: Uint8Array): void {
    let at = 0;
    while (at < chunk.length && this.state !== 'done') {
      const skipped = Math.min(this.toSkip, chunk.length - at);
      this.toSkip -= skipped;
      at += skipped;
      if (at === chunk.length) return;
      this.held.push(chunk[at++]!);
      if (this.state === 'start') this.readStart();
      else this.readSegment();
    }
  }

  private number(from: number, length: number): number {
    return this.held.slice(from, from + length).reduce((value, byte) => value * 256 + byte, 0);
  }

  private finish(size: Size | null): void {
    this.size = size;
    this.state = 'done';
  }

  private readStart(): void {
    if (this.held.length === 2 && this.number(0, 2) === 0xffd8) {
      this.state = 'jpeg';
      this.held = [];
    } else if (this.held.length === 24) {
      const isPng = this.number(0, 4) === 0x89504e47 && this.number(12, 4) === 0x49484452;
      this.finish(isPng ? { width: this.number(16, 4), height: this.number(20, 4) } : null);
    }
  }

  private readSegment(): void {
    const [first, marker] = this.held;
    // Decoders pass over stray bytes, padding and markers that have no length.
    if (first !== 0xff || marker === 0xff) this.held.shift();
    else if (marker === undefined) return;
    else if (marker <= 1 || (marker >= 0xd0 && marker <= 0xd8)) this.held = [];
    else if (marker === 0xd9 || marker === 0xda) this.finish(null);
    else if (isFrameMarker(marker)) {
      if (this.held.length === 9) this.finish({ height: this.number(5, 2), width: this.number(7, 2) });
    } else if (this.held.length === 4) {
      this.toSkip = Math.max(0, this.number(2, 2) - 2);
      this.held = [];
    }
  }
}

export function hasTooManyPixels(size: Size | null): boolean {
  return size !== null && size.width * size.height > LIMITS.imagePixels;
}

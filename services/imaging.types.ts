import type { PickedFile } from './pickers.types';

/** The device's own means of reading and converting a file. The rules for using them are in photos.ts. */
export interface Imaging {
  /** The first `length` bytes, and the whole file's size. */
  peek(uri: string, length: number): Promise<{ head: Uint8Array; sizeBytes: number }>;
  readExif(file: PickedFile): Promise<Record<string, unknown> | null | undefined>;
  /** A new upright JPEG within the size limit, without metadata. Rejects if the picture cannot be decoded. */
  toJpeg(uri: string): Promise<{ uri: string; sizeBytes: number }>;
  /** Frees a working copy that the app made. */
  dispose(uri: string): void;
}

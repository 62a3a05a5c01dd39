import type { SniffedType } from '@/domain/fileType';

export interface Picture {
  uri: string;
  sizeBytes: number;
  mimeType: 'image/jpeg' | 'image/png';
}

/** The device's own means of reading and converting a file. The rules for using them are in photos.ts. */
export interface Imaging {
  /** The first `length` bytes, and the whole file's size. */
  peek(uri: string, length: number): Promise<{ head: Uint8Array; sizeBytes: number }>;
  readExif(uri: string): Promise<Record<string, unknown> | undefined>;
  /** A new upright picture within the size limit, without metadata. Rejects if the source cannot be decoded. */
  redraw(uri: string, type: SniffedType | null): Promise<Picture>;
  /** Frees a working copy that the app made. It never fails. */
  dispose(uri: string): void;
}

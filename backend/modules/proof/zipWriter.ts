import { createHash } from 'node:crypto';
import { Readable, Transform, type Writable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { Hashes } from './format';

export interface ZipWriter {
  /** Of the files added so far. */
  hashes: Hashes;
  /** Resolves as fast as the reader takes the bytes, so that one file at most is in memory. Only text is compressed. */
  add(path: string, content: string | Uint8Array | Readable): Promise<void>;
}

/** Streams the files that `fill` adds. If either side fails, so does the other. */
export async function writeZip(target: Writable, mtime: Date, fill: (zip: ZipWriter) => Promise<void>): Promise<void> {
  const zip = new ZipFile();
  const hashes = new Map<string, string>();
  const ended = new AbortController();
  const { signal } = ended;

  const add: ZipWriter['add'] = async (path, content) => {
    const hash = createHash('sha256');
    const hashed = new Transform({
      transform(chunk: Buffer, _, pass) {
        hash.update(chunk);
        pass(null, chunk);
      },
    });
    zip.addReadStream(hashed, path, { mtime, compress: typeof content === 'string' });
    await pipeline(content instanceof Readable ? content : [content], hashed, { signal });
    await finished(hashed, { signal });
    hashes.set(path, hash.digest('hex'));
  };

  try {
    await Promise.all([pipeline(zip.outputStream, target), fill({ hashes, add }).then(() => zip.end())]);
  } finally {
    ended.abort();
  }
}

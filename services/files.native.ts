import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from '@/domain/fileType';
import type { Bytes, Files } from './files.types';

/** Resolved at each use, because iOS moves the documents folder when the app is updated. */
const stored = (path: string): File => new File(Paths.document, 'outbox', path);

/** For a name that a person chose. The library leaves these three marks unescaped, and Android then refuses the URI. */
export const fileNamed = (folder: Directory, name: string): File =>
  new File(folder, safeFileName(name).replace(/[[\]^]/g, '_'));

export function removeIfThere(target: File | Directory): void {
  if (target.exists) target.delete();
}

export function writeFile(file: File, bytes: Bytes): void {
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  // On a disk that is nearly full Android writes what fits, and reports no error.
  if (file.size !== bytes.length) throw new Error('The disk is full.');
}

const copies = (): Directory => new Directory(Paths.cache, 'outbox-copies');

export const files: Files = {
  async open({ uri }) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`No file at ${uri}`);
    return { sizeBytes: file.size, bytes: () => file.bytes() };
  },
  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
  write: async (path, bytes) => writeFile(stored(path), bytes),
  async size(path) {
    const file = stored(path);
    return file.exists ? file.size : null;
  },
  async read(path, start, length) {
    const handle = stored(path).open();
    try {
      handle.offset = start;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  remove: async (path) => removeIfThere(stored(path)),
  async removeFolder(folder) {
    removeIfThere(new Directory(Paths.document, 'outbox', folder));
    removeIfThere(copies());
  },
  async preview(path) {
    const file = stored(path);
    return file.exists ? { uri: file.uri, release() {} } : null;
  },
  async handOver(name, bytes, mimeType) {
    const copy = fileNamed(copies(), name);
    writeFile(copy, bytes);
    await shareAsync(copy.uri, { mimeType });
  },
};

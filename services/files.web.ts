import { del, get, set } from 'idb-keyval';
import type { Files } from './files.types';
import { durableStore, startingWith } from './indexedDb.web';
import { saveAs } from './saveAs.web';

const store = durableStore('files');

const stored = (path: string): Promise<Blob | undefined> => get<Blob>(path, store);

export const files: Files = {
  async open(source) {
    const blob = source.blob ?? (await (await fetch(source.uri)).blob());
    return { sizeBytes: blob.size, bytes: async () => new Uint8Array(await blob.arrayBuffer()) };
  },
  sha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
  async write(path, bytes, type) {
    await set(path, new Blob([bytes], { type }), store);
    // Asks the browser not to evict this site when its disk runs low. It may say no.
    void navigator.storage.persist();
  },
  size: async (path) => (await stored(path))?.size ?? null,
  async read(path, start, length) {
    const blob = await stored(path);
    if (!blob) throw new Error(`No file at ${path}`);
    return new Uint8Array(await blob.slice(start, start + length).arrayBuffer());
  },
  remove: (path) => del(path, store),
  removeFolder: (folder) => del(startingWith(`${folder}/`) as unknown as IDBValidKey, store),
  async preview(path) {
    const blob = await stored(path);
    if (!blob) return null;
    const uri = URL.createObjectURL(blob);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  async handOver(name, bytes, type) {
    saveAs(URL.createObjectURL(new Blob([bytes], { type })), name);
  },
};

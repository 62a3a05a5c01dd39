import { del, get, set } from 'idb-keyval';
import type { KeyValueStore } from './secrets.types';

/**
 * A page has no keychain, so no token is put here. IndexedDB is used because, unlike localStorage, a write made
 * under a Web Lock is visible to the next tab that takes the lock.
 */
export const secrets: KeyValueStore = {
  get: async (key) => (await get<string>(key)) ?? null,
  set: (key, value) => set(key, value),
  remove: (key) => del(key),
};

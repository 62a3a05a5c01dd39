/**
 * AsyncStorage on the web is localStorage, which reaches the disk seconds after a write and lags between tabs.
 * IndexedDB does neither.
 */
import { del, get, promisifyRequest, set } from 'idb-keyval';
import { durableStore, startingWith } from './indexedDb.web';
import type { KeyValue } from './keyValue.types';

const store = durableStore('records');

export const keyValue: KeyValue = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  list: (prefix) =>
    store('readonly', async (records) => {
      const [keys, values] = await Promise.all([
        promisifyRequest(records.getAllKeys(startingWith(prefix))),
        promisifyRequest(records.getAll(startingWith(prefix))),
      ]);
      return keys.map((key, index): [string, string] => [String(key), values[index]]);
    }),
  set: (key, value) => set(key, value, store),
  remove: (key) => del(key, store),
  clear: (prefix) => del(startingWith(prefix) as unknown as IDBValidKey, store),
};

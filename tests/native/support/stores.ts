/** The native halves of AsyncStorage and expo-secure-store. */
import { disk } from './disk';

/** Android's limits, held to on both platforms. */
const DATABASE_BYTES = 6 * 2 ** 20;
const CURSOR_WINDOW_BYTES = 2 * 2 ** 20;

export const storage = new Map<string, string>();
export const keychain = { items: new Map<string, string>(), locked: false };

function read(key) {
  if (Buffer.byteLength(storage.get(key) ?? '') > CURSOR_WINDOW_BYTES)
    throw new Error('Row too big to fit into CursorWindow');
  return [key, storage.get(key) ?? null];
}

function write(pairs) {
  let bytes = 0;
  for (const [key, value] of new Map([...storage, ...pairs]))
    bytes += Buffer.byteLength(key) + Buffer.byteLength(value);
  if (disk.full || bytes > DATABASE_BYTES) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  for (const [key, value] of pairs) storage.set(key, value);
}

export function asyncStorageModule(run) {
  const answer = (name, work, callback) =>
    run.async(name, work).then(
      (result) => callback(null, result),
      ({ message }) => callback({ message }),
    );
  return {
    getAllKeys: (done) => answer('listing keys', () => [...storage.keys()], done),
    multiGet: (keys, done) => answer('reading keys', () => keys.map(read), done),
    multiSet: (pairs, done) => answer(`writing ${pairs[0][0]}`, () => write(pairs), done),
    multiRemove: (keys, done) => answer(`removing ${keys[0]}`, () => keys.forEach((key) => storage.delete(key)), done),
    clear: (done) => answer('removing all keys', () => storage.clear(), done),
  };
}

export function secureStoreModule(run) {
  const unlocked = (work) =>
    run.async('using the keychain', () => {
      if (keychain.locked) throw new Error('User interaction is not allowed.');
      return work();
    });
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: (key) => unlocked(() => keychain.items.get(key) ?? null),
    setValueWithKeyAsync: (value, key) => unlocked(() => void keychain.items.set(key, value)),
    deleteValueWithKeyAsync: (key) => unlocked(() => void keychain.items.delete(key)),
  };
}

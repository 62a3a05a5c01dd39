/** What a user has typed and not yet saved. It outlives a restart and a lapsed session, and goes on sign-out. */
import { keyValue } from '@/services/keyValue';
import { lastOwner, ownerKey } from './owner';
import { evictSavedCache } from './queryCache';
import { session, sessionStore } from './session';

/** The newest text of each draft that storage does not have yet. Null is a removal. */
const unwritten = new Map<string, string | null>();
let writing: Promise<void> = Promise.resolve();

function storageKey(name: string): string | null {
  const owner = lastOwner(sessionStore.getState());
  return owner && `draft/${ownerKey(owner)}/${name}`;
}

async function writeNewest(key: string): Promise<void> {
  const text = unwritten.get(key);
  if (text === undefined) return;
  if (text === null) await keyValue.remove(key);
  else await keyValue.set(key, text).catch(() => evictSavedCache().then(() => keyValue.set(key, text)));
  if (unwritten.get(key) === text) unwritten.delete(key);
}

/** Never fails: a draft that storage refuses is kept for as long as the app runs. */
function put(name: string, text: string | null): Promise<void> {
  const key = storageKey(name);
  if (!key) return Promise.resolve();
  unwritten.set(key, text);
  return (writing = writing.then(() => writeNewest(key)).catch(() => {}));
}

export const drafts = {
  async read<T>(name: string): Promise<T | null> {
    const key = storageKey(name);
    if (!key) return null;
    try {
      const text = unwritten.has(key) ? unwritten.get(key) : await keyValue.get(key);
      return JSON.parse(text ?? 'null') as T | null;
    } catch {
      return null;
    }
  },
  write: (name: string, value: unknown): Promise<void> => put(name, JSON.stringify(value ?? null)),
  remove: (name: string): Promise<void> => put(name, null),
};

session.onSignOut(async (userId) => {
  unwritten.clear();
  await writing;
  await keyValue.clear(`draft/${ownerKey({ userId, serverUrl: sessionStore.getState().serverUrl })}/`);
});

import { promisifyRequest, type UseStore } from 'idb-keyval';

/** As idb-keyval's `createStore`, but a write completes only once it is on the disk. */
export function durableStore(name: string): UseStore {
  let opened: Promise<IDBDatabase> | undefined;

  async function open(): Promise<IDBDatabase> {
    const request = indexedDB.open(`process-server-job-${name}`);
    request.onupgradeneeded = () => request.result.createObjectStore(name);
    return promisifyRequest(request);
  }

  return async (mode, work) => {
    try {
      const database = await (opened ??= open());
      return await work(database.transaction(name, mode, { durability: 'strict' }).objectStore(name));
    } catch (error) {
      // Safari drops the connection of a tab that was in the background.
      opened = undefined;
      throw error;
    }
  };
}

export function startingWith(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

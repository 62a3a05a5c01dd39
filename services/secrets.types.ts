/** Keys hold letters, digits, ".", "-" and "_". `get` throws when the store is locked, and gives null when a key is absent. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

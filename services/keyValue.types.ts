/** Lasting storage for text. A write has reached it when its promise resolves. */
export interface KeyValue {
  get(key: string): Promise<string | null>;
  /** Every pair whose key starts with `prefix`. */
  list(prefix: string): Promise<[key: string, value: string][]>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Removes every key that starts with `prefix`, without reading the values. */
  clear(prefix: string): Promise<void>;
}

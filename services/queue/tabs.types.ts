/** How copies of the app that share one storage keep out of each other's way. A phone runs one copy. */
export interface Tabs {
  /** Runs `task` while nothing else runs under that name. Callers take turns in the order they asked. */
  exclusively<T>(name: string, task: () => Promise<T>): Promise<T>;
  /** Holds a name until the returned function is called or this copy of the app ends. */
  claim(name: string): Promise<() => void>;
  isClaimed(name: string): Promise<boolean>;
  /** Tells the other copies that the stored queue has changed. */
  announce(): void;
  onAnnounce(listener: () => void): () => void;
  /** How many changes have been announced. Null where word of one may still be on its way. */
  changeCount(): number | null;
}

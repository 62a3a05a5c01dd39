export type BusEvent =
  | { kind: 'frame'; userIds: string[]; type: string; data: unknown }
  /** Closes the sockets of these sessions, or all of the user's. */
  | { kind: 'disconnect'; userId: string; sessionIds?: string[] }
  /** Requests that one instance has served, by user, so that all instances share the limit. */
  | { kind: 'usage'; from: string; counts: Record<string, number> }
  /** Events may have been missed. */
  | { kind: 'gap' };

/** Reaches the listeners of every instance, this one's at once. */
export interface Bus {
  publish(event: BusEvent): void;
  subscribe(listener: (event: BusEvent) => void): void;
  close(): Promise<void>;
}

export function createLocalBus(): Bus {
  const listeners = new Set<(event: BusEvent) => void>();
  return {
    publish: (event) => listeners.forEach((listener) => listener(event)),
    subscribe: (listener) => void listeners.add(listener),
    close: async () => listeners.clear(),
  };
}

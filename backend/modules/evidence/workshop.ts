import { AppError } from '@/backend/core/errors';

export interface WorkshopLimits {
  atOnce: number;
  mostWaiting: number;
  cacheBytes: number;
}

export interface Workshop {
  /** Those who ask for one name together share one making. A failure is not remembered. */
  get(name: string, make: () => Promise<Buffer>): Promise<Buffer>;
  forget(name: string): void;
}

/** Makes costly bytes a few at a time, and keeps those used most recently. */
export function createWorkshop({ atOnce, mostWaiting, cacheBytes }: WorkshopLimits): Workshop {
  const made = new Map<string, Buffer>();
  const making = new Map<string, Promise<Buffer>>();
  const waiting: (() => void)[] = [];
  let heldBytes = 0;
  let running = 0;

  function forget(name: string): void {
    heldBytes -= made.get(name)?.length ?? 0;
    made.delete(name);
  }

  function remember(name: string, bytes: Buffer): Buffer {
    forget(name);
    made.set(name, bytes);
    heldBytes += bytes.length;
    while (heldBytes > cacheBytes) forget(made.keys().next().value!);
    return bytes;
  }

  async function inTurn(make: () => Promise<Buffer>): Promise<Buffer> {
    if (running < atOnce) running++;
    else if (waiting.length < mostWaiting) await new Promise<void>((resolve) => waiting.push(resolve));
    else throw new AppError('busy', undefined, { retryAfterSeconds: 2 });
    try {
      return await make();
    } finally {
      const next = waiting.shift();
      if (next) next();
      else running--;
    }
  }

  return {
    forget,
    async get(name, make) {
      const kept = made.get(name);
      if (kept) return remember(name, kept);
      const work =
        making.get(name) ??
        inTurn(make)
          .then((bytes) => remember(name, bytes))
          .finally(() => making.delete(name));
      making.set(name, work);
      return work;
    },
  };
}

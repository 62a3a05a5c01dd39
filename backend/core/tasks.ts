import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from './context';
import type { Task } from './route';

/** Returns the function that stops the tasks and waits for those under way. */
export function startTasks(ctx: Context, tasks: Task[]): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = tasks.map(async ({ name, everyMs, run }) => {
    while (!signal.aborted) {
      await run(ctx).catch((error: unknown) => ctx.log.error(`The task "${name}" failed.`, { error }));
      await sleep(everyMs, null, { signal }).catch(() => {});
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}

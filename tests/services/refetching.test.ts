import { QueryClient, QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRefetch, REFETCH_SPACING_MS } from '@/services/refetching';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** A screen that shows a number from a server which reads it at once, and whose reply takes `replyMs`. */
function watch(replyMs) {
  const client = new QueryClient();
  const refetch = createRefetch(client);
  const server = { version: 0, requests: 0 };
  async function queryFn() {
    const { version } = server;
    server.requests++;
    await new Promise((resolve) => setTimeout(resolve, replyMs));
    return version;
  }
  new QueryObserver(client, { queryKey: ['jobs', 'list'], queryFn }).subscribe(() => {});
  function change() {
    server.version++;
    refetch(['jobs']);
  }
  return { server, change, shown: () => client.getQueryData(['jobs', 'list']) };
}

test('the first change is fetched at once, and 200 more cost one request', async () => {
  const { server, change, shown } = watch(20);
  await vi.advanceTimersByTimeAsync(20);
  change();
  await vi.advanceTimersByTimeAsync(20);
  expect(shown()).toBe(1);

  for (let frame = 0; frame < 200; frame++) {
    change();
    await vi.advanceTimersByTimeAsync(1);
  }
  await vi.runAllTimersAsync();
  expect([shown(), server.requests]).toEqual([201, 3]);
});

test('whatever the timing, the last change is shown and requests keep their distance', async () => {
  const property = fc.asyncProperty(fc.nat(1500), fc.array(fc.nat(800), { maxLength: 20 }), async (replyMs, gaps) => {
    const start = Date.now();
    const { server, change, shown } = watch(replyMs);
    for (const gap of gaps) {
      await vi.advanceTimersByTimeAsync(gap);
      change();
    }
    await vi.runAllTimersAsync();
    expect(shown()).toBe(gaps.length);
    expect(server.requests).toBeLessThanOrEqual(1 + (Date.now() - start) / REFETCH_SPACING_MS);
  });
  await fc.assert(property, { seed: 2, numRuns: 100 });
});

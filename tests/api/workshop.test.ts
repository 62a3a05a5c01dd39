import { setImmediate as tick } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createWorkshop } from '@/backend/modules/evidence/workshop';

const limits = { atOnce: 2, mostWaiting: 3, cacheBytes: 20 };

test('it makes a few at a time, shares a making, and refuses a crowd', async () => {
  const workshop = createWorkshop(limits);
  let [running, most] = [0, 0];
  const make = vi.fn(async () => {
    most = Math.max(most, ++running);
    await tick();
    running--;
    return Buffer.alloc(1);
  });
  const outcomes = await Promise.allSettled([...'aabcdef'].map((name) => workshop.get(name, make)));
  expect([most, make.mock.calls.length]).toEqual([2, 5]);
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { code: 'busy' } }]);
});

test('it keeps the most recently used within its size, and no failure', async () => {
  const workshop = createWorkshop(limits);
  await expect(workshop.get('a', () => Promise.reject(new Error('Undrawable')))).rejects.toThrow('Undrawable');
  const made = [];
  for (const name of 'abacab') await workshop.get(name, async () => Buffer.alloc(10, made.push(name)));
  expect(made.join('')).toBe('abcb');
});

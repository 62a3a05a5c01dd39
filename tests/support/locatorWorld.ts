/** A real locator on a device that a test works by hand. It needs fake timers. */
import { vi } from 'vitest';
import { createLocator } from '@/services/location/locator';

export const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

export function locatorWorld({
  permission = 'granted',
  servicesOn = true,
  hasOwnClock = false,
  maxAgeMs = 15_000,
} = {}) {
  const watches = new Set<any>();
  const listeners = new Set<(inForeground) => void>();
  const prompts = [];

  const sensor = {
    permission: () => (world.permission === 'silent' ? new Promise(() => {}) : Promise.resolve(world.permission)),
    request: () => new Promise((answer) => prompts.push(answer)),
    servicesOn: async () => servicesOn,
    watch(onReading, onFailure) {
      const watch = { onReading, onFailure, since: performance.now() };
      watches.add(watch);
      return () => void watches.delete(watch);
    },
    maxAgeMs,
    hasOwnClock,
  };

  const world = {
    permission,
    inForeground: true,
    watches,
    listeners,
    prompts,
    locator: createLocator({
      sensor: sensor as any,
      onFix() {},
      onPermission() {},
      isInForeground: () => world.inForeground,
      watchForeground(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    }),
    state: () => world.locator.store.getState(),
    report({ lat = 42, lng = -71, accuracyM = 8, ageMs = 0, mocked = false } = {}) {
      for (const { onReading } of [...watches]) onReading({ lat, lng, accuracyM, at: Date.now() - ageMs, mocked });
    },
    breakDown: () => [...watches].forEach(({ onFailure }) => onFailure('timedOut')),
    answer(given) {
      if (prompts.length > 0) world.permission = given;
      prompts.splice(0).forEach((answer) => answer(given));
    },
    setForeground(inForeground) {
      world.inForeground = inForeground;
      [...listeners].forEach((listener) => listener(inForeground));
    },
  };
  return world;
}

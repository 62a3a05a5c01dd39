import type { Tabs } from './tabs.types';

export function singleTab(): Tabs {
  const turns = new Map<string, Promise<unknown>>();
  const claimed = new Set<string>();
  let changes = 0;
  return {
    exclusively(name, task) {
      const result = (turns.get(name) ?? Promise.resolve()).then(task);
      turns.set(
        name,
        result.catch(() => {}),
      );
      return result;
    },
    async claim(name) {
      claimed.add(name);
      return () => void claimed.delete(name);
    },
    isClaimed: async (name) => claimed.has(name),
    changeCount: () => changes,
    announce: () => void changes++,
    onAnnounce: () => () => {},
  };
}

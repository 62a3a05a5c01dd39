import type { Tabs } from './tabs.types';

const channel = new BroadcastChannel('outbox');

export const tabs: Tabs = {
  exclusively: async (name, task) => await navigator.locks.request(name, task),
  claim: (name) =>
    new Promise(
      (granted) => void navigator.locks.request(name, () => new Promise<void>((release) => granted(release))),
    ),
  isClaimed: (name) => navigator.locks.request(name, { ifAvailable: true }, (lock) => lock === null),
  changeCount: () => null,
  announce: () => channel.postMessage(null),
  onAnnounce(listener) {
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  },
};

import type { Notices, Target } from './notices.types';

const shown = new Map<string, Notification>();
const listeners = new Set<(target: Target) => void>();

export const notices: Notices = {
  isInFront: () => document.hasFocus(),
  prepare: async () => {},
  async permission() {
    // Phone browsers show notices only through a vendor's push service or a service worker.
    if (!('Notification' in window) || /Android/.test(navigator.userAgent)) return 'unavailable';
    return Notification.permission === 'default' ? 'unasked' : Notification.permission;
  },
  ask: async () => void (await Notification.requestPermission()),
  async show({ title, detail, target }) {
    if ((await notices.permission()) !== 'granted') return;
    shown.get(target.path)?.close();
    // The tag makes one notice of those that several tabs show.
    const notice = new Notification(title, { body: detail, tag: target.path });
    shown.set(target.path, notice);
    notice.onclick = () => {
      window.focus();
      notice.close();
      listeners.forEach((listener) => listener(target));
    };
  },
  async dismissAll() {
    shown.forEach((notice) => notice.close());
    shown.clear();
  },
  onOpen(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};

import { secrets } from '@/services/secrets';
import type { Device, TabNews } from './device.types';

// In order of precedence: Edge also says Chrome, Chrome also says Safari, and Android also says Linux.
const BROWSERS = { Edge: /Edg\w*\//, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ };
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  Chromebook: /CrOS/,
  Linux: /Linux/,
};

function recognise(names: Record<string, RegExp>): string | undefined {
  return Object.entries(names).find(([, pattern]) => pattern.test(navigator.userAgent))?.[0];
}

let channel: BroadcastChannel | undefined;
const tabs = (): BroadcastChannel => (channel ??= new BroadcastChannel('session'));

export const device: Device = {
  name: () => `${recognise(BROWSERS) ?? 'Browser'} on ${recognise(SYSTEMS) ?? 'a computer'}`,
  defaultServerUrl: () => location.origin,
  usesCookie: true,
  isSecure: () => isSecureContext,
  plain: secrets,
  secret: secrets,
  randomId: () => crypto.randomUUID(),
  exclusive: async (task) => navigator.locks.request('session', task),
  tellTabs: (news) => tabs().postMessage(news),
  onTabNews: (listener) => tabs().addEventListener('message', (event: MessageEvent<TabNews>) => listener(event.data)),
  onWake(listener) {
    addEventListener('online', listener);
    document.addEventListener('visibilitychange', () => document.hidden || listener());
  },
};

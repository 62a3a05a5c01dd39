/** The channel without a vendor: notifications come over the socket, so only while the app runs. */
import type { Page } from '@/domain/fields';
import type { AppNotification } from '@/domain/notification';
import { notices } from '@/services/push/notices';
import { api } from '../api';
import { drafts } from '../drafts';
import { onFrame, onOpen } from '../socket';
import type { PushChannel } from './channel';

/** The time of the newest one delivered here. It is kept as a draft is: for one user, until they sign out. */
const DELIVERED_UP_TO = 'notifications/deliveredUpTo';

export const localPush: PushChannel = {
  async register() {
    await notices.prepare();
    return null;
  },

  onReceive(listener) {
    const delivered = new Set<string>();
    let newest = '';
    let caughtUp = false;

    function deliver(notifications: AppNotification[]): void {
      const fresh = notifications.filter(({ id }) => !delivered.has(id));
      for (const { id, createdAt } of fresh) {
        delivered.add(id);
        if (createdAt > newest) newest = createdAt;
      }
      if (caughtUp) void drafts.write(DELIVERED_UP_TO, newest);
      if (fresh.length > 0) listener(fresh);
    }

    async function catchUp(): Promise<void> {
      caughtUp = false;
      const stored = await drafts.read<string>(DELIVERED_UP_TO);
      const { items } = await api.get<Page<AppNotification>>('/notifications', { unread: true });
      // What came before signing in on this device is counted on the bell, and not played back.
      const since = stored ?? items[0]?.createdAt ?? '';
      if (since > newest) newest = since;
      caughtUp = true;
      deliver(items.filter(({ createdAt }) => createdAt > since));
    }

    const stops = [
      // After a failure, the next connection starts from the same place.
      onOpen(() => void catchUp().catch(() => {})),
      onFrame<AppNotification>('notification.new', (notification) => deliver([notification])),
    ];
    return () => stops.forEach((stop) => stop());
  },
};

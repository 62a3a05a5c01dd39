/** Turns what the push channel receives into banners and the system's notices. */
import { NOTIFICATION_LOOK } from '@/constants/notifications';
import type { AppNotification } from '@/domain/notification';
import { wantsAlert } from '@/domain/notificationRules';
import { notices } from '@/services/push/notices';
import { pathOf } from '@/utils/chat';
import { api } from './api';
import { bannerStore, clearBanners, dismissBanner, MOST_BANNERS, showBanner, type BannerContent } from './banner';
import type { PushChannel } from './push/channel';
import { localPush } from './push/local';
import type { SystemNotice, Target } from './push/notices.types';
import { sessionStore } from './session';

/** A vendor's channel would take this one's place here. */
export const push: PushChannel = localPush;

export interface Pages {
  current(): string;
  open(path: string): void;
}

type Alert = BannerContent & SystemNotice;

function alertFor(notification: AppNotification): Alert {
  const { id, type, title, detail } = notification;
  return { ...NOTIFICATION_LOOK[type], title, detail, target: { path: pathOf(notification), notificationId: id } };
}

function alertsFor(notifications: AppNotification[]): Alert[] {
  if (notifications.length <= MOST_BANNERS) {
    return notifications.map(alertFor).reverse();
  }
  const title = `${notifications.length} new notifications`;
  return [
    {
      tone: 'accent',
      icon: 'notifications',
      title,
      detail: 'They came while you were away.',
      target: { path: '/notifications' },
    },
  ];
}

/** Without a connection it stays unread, which is no reason to keep the user from the page. */
export function markOpened(notificationId: string): void {
  api.post('/notifications/read', { ids: [notificationId] }).catch(() => {});
}

/** What was waiting to be said about a page is said once the user opens it. */
export function markPageSeen(path: string): void {
  for (const banner of bannerStore.getState().banners) if (banner.path === path) dismissBanner(banner.id);
  const jobId = /^\/jobs\/([\da-f-]{36})$/.exec(path)?.[1];
  if (jobId) api.post('/notifications/read', { jobId }).catch(() => {});
}

/** Until the returned function is called, which also takes away what is showing: it is not for the next user's eyes. */
export function alertUser(pages: Pages): () => void {
  function open({ path, notificationId }: Target): void {
    if (notificationId) markOpened(notificationId);
    pages.open(path);
  }
  const stopOpening = notices.onOpen(open);
  const stopReceiving = push.onReceive((notifications) => {
    const { user } = sessionStore.getState();
    const inFront = notices.isInFront();
    const isBeingRead = (one: AppNotification): boolean =>
      inFront && one.type === 'message' && pathOf(one) === pages.current();
    const wanted = notifications.filter(
      (one) => one.userId === user?.id && wantsAlert(user, one.type) && !isBeingRead(one),
    );
    for (const alert of alertsFor(wanted)) {
      showBanner({ ...alert, path: alert.target.path, onPress: () => open(alert.target) });
      if (!inFront) void notices.show(alert);
    }
  });
  return () => {
    stopOpening();
    stopReceiving();
    clearBanners();
    void notices.dismissAll();
  };
}

import { countUnread, listNotifications } from './queries';
import { markRead } from './store';
import { route, type Route } from '@/backend/core/route';
import { pageOf } from '@/domain/fields';
import { unreadRecord } from '@/domain/message';
import { MOST_UNREAD } from '@/domain/messageRules';
import { notificationQuery, notificationRecord, notificationsRead } from '@/domain/notification';

export const routes: Route[] = [
  route({
    method: 'get',
    path: '/notifications',
    summary: 'List the caller’s notifications, newest first',
    access: 'member',
    query: notificationQuery,
    reply: pageOf(notificationRecord),
    handle: ({ ctx, actor, query }) => listNotifications(ctx.db, actor.id, query),
  }),
  route({
    method: 'get',
    path: '/notifications/unread',
    summary: `Count the unread ones, up to ${MOST_UNREAD}`,
    access: 'member',
    reply: unreadRecord,
    handle: async ({ ctx, actor }) => ({ count: await countUnread(ctx.db, actor.id) }),
  }),
  route({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark some or all of them as read',
    access: 'member',
    body: notificationsRead,
    handle: ({ ctx, actor, body }) => ctx.write((tx) => markRead(tx, actor.id, body)),
  }),
];

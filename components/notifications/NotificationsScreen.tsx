import type { ReactElement } from 'react';
import { PagedList } from '@/components/messages/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useMarkAllRead, useNotifications, useUnreadNotifications } from '@/hooks/notifications';
import { useToday } from '@/hooks/today';
import { unreadLabel } from '@/utils/chat';
import { NotificationCard } from './NotificationCard';

export function NotificationsScreen(): ReactElement {
  const notifications = useNotifications();
  const unread = useUnreadNotifications();
  const markAllRead = useMarkAllRead();
  const today = useToday();
  return (
    <Screen
      scroll={false}
      header={<Header title="Notifications" subtitle={notifications.data && unreadLabel(unread)} back />}
      footer={
        notifications.data &&
        unread > 0 && <Button label="Mark all as read" icon="checkmark-done" variant="outline" onPress={markAllRead} />
      }
    >
      <PagedList
        list={notifications}
        items={notifications.data}
        renderItem={({ item }) => <NotificationCard notification={item} today={today} />}
        empty={
          <EmptyState
            icon="notifications"
            title="No notifications yet"
            message="Assignments, messages and jobs due soon appear here."
          />
        }
      />
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useUnreadNotifications } from '@/hooks/notifications';
import { unreadLabel } from '@/utils/chat';

export function NotificationsButton(): ReactElement {
  const unread = useUnreadNotifications();
  return (
    <IconButton
      icon="notifications"
      label={unread ? `Notifications, ${unreadLabel(unread)}` : 'Notifications'}
      variant="glass"
      badge={unread}
      onPress={() => router.navigate('/notifications')}
    />
  );
}

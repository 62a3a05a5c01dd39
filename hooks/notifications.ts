import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { notificationKeys } from '@/constants/messageKeys';
import type { Unread } from '@/domain/message';
import type { AppNotification } from '@/domain/notification';
import { api } from '@/services/api';
import { showBanner } from '@/services/banner';
import { notices } from '@/services/push/notices';
import type { NoticePermission } from '@/services/push/notices.types';
import { usePaged, type Paged } from './paged';

export function useNotifications(): Paged<AppNotification> {
  return usePaged(notificationKeys.list, '/notifications');
}

export function useUnreadNotifications(): number {
  const queryFn = (): Promise<Unread> => api.get('/notifications/unread');
  return useQuery({ queryKey: notificationKeys.unread, queryFn, meta: { offline: true } }).data?.count ?? 0;
}

export function useMarkAllRead(): () => void {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/notifications/read', {}),
    onSuccess: () => client.invalidateQueries({ queryKey: notificationKeys.all }),
    onError: (error) => showBanner({ tone: 'danger', title: 'Not marked as read', detail: error.message }),
  }).mutate;
}

/** Whether the system lets the app show notices. It is read again on coming back from the system's settings. */
export function useNoticePermission(): [NoticePermission | undefined, () => void] {
  const { data, refetch } = useQuery({ queryKey: ['noticePermission'], queryFn: notices.permission, staleTime: 0 });
  return [data, () => void notices.ask().then(() => refetch())];
}

export { markOpened } from '@/services/push';

import { useQuery } from '@tanstack/react-query';
import { conversationKeys } from '@/constants/messageKeys';
import type { Conversation, Unread } from '@/domain/message';
import { api } from '@/services/api';
import { usePaged, type Paged } from './paged';

export function useConversations(): Paged<Conversation> {
  return usePaged(conversationKeys.list, '/conversations');
}

/** Unread messages in all conversations. */
export function useUnreadCount(): number {
  const queryFn = (): Promise<Unread> => api.get('/conversations/unread');
  return useQuery({ queryKey: conversationKeys.unread, queryFn, meta: { offline: true } }).data?.count ?? 0;
}

import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { conversationKeys } from '@/constants/messageKeys';
import type { Conversation, Unread } from '@/domain/message';
import { api } from '@/services/api';
import { unsentStore } from '@/services/unsentMessages';
import { usePaged, type Paged } from './paged';

export function useConversations(): Paged<Conversation> {
  return usePaged(conversationKeys.list, '/conversations');
}

/** Unread messages in all conversations. */
export function useUnreadCount(): number {
  const queryFn = (): Promise<Unread> => api.get('/conversations/unread');
  return useQuery({ queryKey: conversationKeys.unread, queryFn, meta: { offline: true } }).data?.count ?? 0;
}

/** Those that signing out would delete. */
export function useUnsentMessageCount(): number {
  return useStore(unsentStore, ({ messages }) => messages.length);
}

/** Takes a user's id, and gives the direct conversation with them. */
export function useOpenDirect(): UseMutationResult<Conversation, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (userId) => api.post<Conversation>('/conversations', { userId }),
    onSuccess(conversation) {
      client.setQueryData(conversationKeys.one(conversation.id), conversation);
      void client.invalidateQueries({ queryKey: conversationKeys.list });
    },
  });
}

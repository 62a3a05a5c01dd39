import { focusManager, useQuery, useQueryClient, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { conversationKeys, messageKeys } from '@/constants/messageKeys';
import type { Conversation, Message } from '@/domain/message';
import { api } from '@/services/api';
import { onOpen, socket } from '@/services/socket';
import { forgetMessage, unsentStore, type UnsentMessage } from '@/services/unsentMessages';
import { usePaged, type Paged } from './paged';

export { forgetMessage, retryMessage, type UnsentMessage } from '@/services/unsentMessages';

export function useConversation(id: string): UseQueryResult<Conversation> {
  return useQuery({
    queryKey: conversationKeys.one(id),
    queryFn: () => api.get<Conversation>(`/conversations/${encodeURIComponent(id)}`),
    meta: { offline: true },
  });
}

/** Newest first. */
export function useMessages(id: string): Paged<Message> {
  const client = useQueryClient();
  // Older pages go on leaving, or the next opening would fetch them all again.
  useEffect(
    () => () => {
      const query = client.getQueryCache().find<InfiniteData<unknown>>({ queryKey: messageKeys.of(id) });
      const { pages = [], pageParams = [] } = query?.state.data ?? {};
      if (pages.length > 1) query?.setState({ data: { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } });
    },
    [client, id],
  );
  return usePaged(messageKeys.of(id), `/conversations/${encodeURIComponent(id)}/messages`);
}

/** Newest first. One whose acknowledgement was lost turns up in `stored`, and is unsent no longer. */
export function useUnsentMessages(conversationId: string, stored: Message[] | undefined): UnsentMessage[] {
  const all = useStore(
    unsentStore,
    useShallow(({ messages }) => messages.filter((one) => one.conversationId === conversationId)),
  );
  const hasArrived = ({ id }: UnsentMessage): boolean => Boolean(stored?.some((message) => message.id === id));
  useEffect(() => all.filter(hasArrived).forEach(({ id }) => forgetMessage(id)));
  return all.filter((one) => !hasArrived(one));
}

/** Tells the server how far the user has seen, whenever the chat is before their eyes. */
export function useMarkRead({ id, unreadCount, lastMessage }: Conversation, seq: number | undefined): void {
  const owed = seq !== undefined && (unreadCount > 0 || seq > (lastMessage?.seq ?? 0));
  useFocusEffect(
    useCallback(() => {
      if (!owed) return;
      const tell = (): void =>
        void (
          focusManager.isFocused() && socket.send({ type: 'conversation.read', data: { conversationId: id, seq } })
        );
      const stops = [focusManager.subscribe(tell), onOpen(tell)];
      tell();
      return () => stops.forEach((stop) => stop());
    }, [id, seq, owed]),
  );
}

/** Keeps the cache of server data in step with what the socket says. */
import type { InfiniteData, Query } from '@tanstack/react-query';
import { conversationKeys, messageKeys, notificationKeys } from '@/constants/messageKeys';
import type { Page } from '@/domain/fields';
import type { Message } from '@/domain/message';
import { withMessage } from '@/domain/messageRules';
import { queryClient } from './queryCache';
import { createRefetch } from './refetching';
import { socket } from './socket';
import type { Frame } from './socketMachine';

const LIVE_KEYS = [['jobs'], ['me'], ['members'], conversationKeys.all, messageKeys.all, notificationKeys.all];

const refetch = createRefetch(queryClient);
const refetchAll = (): void => LIVE_KEYS.forEach((key) => refetch(key));
const isNoDetail = ({ queryKey }: Query): boolean => queryKey[1] !== 'detail';

function addMessage(message: Message): void {
  const queryKey = messageKeys.of(message.conversationId);
  const history = queryClient.getQueryState<InfiniteData<Page<Message>>>(queryKey);
  if (!history) return;
  const [newest, ...older] = history.data?.pages ?? [];
  const added = newest && withMessage(newest, message);
  if (added) queryClient.setQueryData(queryKey, { ...history.data, pages: [added, ...older] });
  // A fetch that is under way will put back pages that lack it.
  if (!added || history.fetchStatus !== 'idle') refetch(queryKey);
}

function take({ type, data }: Frame): void {
  switch (type) {
    case 'job.updated':
      refetch(['jobs', 'detail', (data as { id: string }).id]);
      refetch(['jobs'], isNoDetail);
      return refetch(conversationKeys.all);
    case 'message.new':
      addMessage(data as Message);
      return refetch(conversationKeys.all);
    case 'conversation.read':
      return refetch(conversationKeys.all);
    case 'notification.new':
    case 'notification.updated':
      return refetch(notificationKeys.all);
    // A new name shows everywhere, and a new role changes what can be seen.
    case 'team.updated':
      return refetchAll();
  }
}

export function followServer(): () => void {
  return socket.listen({ onFrame: take, onState: (state) => state === 'open' && refetchAll() });
}

import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useConversations, useUnreadCount } from '@/hooks/messages';
import { unreadLabel } from '@/utils/chat';
import { ConversationCard } from './ConversationCard';
import { PagedList } from './PagedList';

export function ConversationListScreen(): ReactElement {
  const conversations = useConversations();
  const unread = useUnreadCount();
  const pathname = usePathname();
  return (
    <Screen scroll={false} header={<Header tone="messages" title="Messages" subtitle={unreadLabel(unread)} />}>
      <PagedList
        list={conversations}
        items={conversations.data}
        renderItem={({ item }) => <ConversationCard conversation={item} selected={pathname === `/chat/${item.id}`} />}
        empty={
          <EmptyState
            tone="messages"
            icon="chatbubbles"
            title="No conversations yet"
            message="Each of your jobs gets a chat here. You can also write to anyone on your team."
          />
        }
      />
    </Screen>
  );
}

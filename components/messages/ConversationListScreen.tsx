import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Appear } from '@/components/ui/Appear';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useConversations, useUnreadCount } from '@/hooks/messages';
import { useToday } from '@/hooks/today';
import { unreadLabel } from '@/utils/chat';
import { ConversationCard } from './ConversationCard';
import { NewMessageSheet } from './NewMessageSheet';
import { PagedList } from './PagedList';

export function ConversationListScreen(): ReactElement {
  const conversations = useConversations();
  const unread = useUnreadCount();
  const pathname = usePathname();
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const write = { label: 'New message', icon: 'create', onPress: () => setChoosing(true) } as const;
  return (
    <Screen
      scroll={false}
      header={
        <Header
          tone="messages"
          title="Messages"
          subtitle={conversations.data && unreadLabel(unread)}
          actions={<IconButton {...write} variant="glass" />}
        />
      }
    >
      <PagedList
        list={conversations}
        items={conversations.data}
        renderItem={({ item, index }) => (
          <Appear index={index}>
            <ConversationCard conversation={item} today={today} selected={pathname === `/chat/${item.id}`} />
          </Appear>
        )}
        empty={
          <EmptyState
            tone="messages"
            icon="chatbubbles"
            title="No conversations yet"
            message="Each of your jobs gets a chat here, and you can write to anyone on your team."
            action={{ ...write, label: 'Write to someone' }}
          />
        }
      />
      {choosing && <NewMessageSheet onClose={() => setChoosing(false)} />}
    </Screen>
  );
}

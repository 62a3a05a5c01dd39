import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Conversation, Message } from '@/domain/message';
import { useMarkRead, useUnsentMessages } from '@/hooks/chat';
import type { Paged } from '@/hooks/paged';
import { useToday } from '@/hooks/today';
import { StoredRow, UnsentRow } from './MessageRows';
import { PagedList } from './PagedList';

export function Thread({
  conversation,
  history,
}: {
  conversation: Conversation;
  history: Paged<Message>;
}): ReactElement {
  const today = useToday();
  const unsent = useUnsentMessages(conversation.id, history.data);
  const rows = [...unsent, ...(history.data ?? [])];
  useMarkRead(conversation, history.data?.[0]?.seq);
  return (
    <PagedList
      fromBottom
      list={history}
      items={rows}
      returnToStartFor={unsent[0]?.id}
      renderItem={({ item, index }) =>
        'seq' in item ? (
          <StoredRow message={item} before={rows[index + 1]} today={today} />
        ) : (
          <UnsentRow message={item} />
        )
      }
      empty={
        <EmptyState
          tone="messages"
          icon="chatbubbles"
          title="No messages yet"
          message={
            conversation.jobId
              ? 'Everyone who can see this job can read what is written here.'
              : 'Only the two of you see this chat.'
          }
        />
      }
    />
  );
}

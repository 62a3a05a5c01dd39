import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useConversation, useMessages } from '@/hooks/chat';
import { failedWith } from '@/hooks/failure';
import { subjectOf } from '@/utils/chat';
import { Composer } from './Composer';
import { Thread } from './Thread';

export function ChatScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: conversation, error, refetch } = useConversation(id);
  const history = useMessages(id);
  const gone = failedWith(error, 'notFound');

  if (!conversation || gone) {
    const retry = (): void => void Promise.all([refetch(), history.refetch()]);
    return (
      <Screen header={<Header tone="messages" title="Chat" back="/messages" />}>
        {gone ? (
          <EmptyState
            tone="messages"
            icon="chatbubbles"
            title="Chat not available"
            message={error!.message}
            action={{ label: 'See your messages', onPress: () => router.dismissTo('/messages') }}
          />
        ) : error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }

  const { title, jobId } = conversation;
  const openJob = jobId && (
    <IconButton icon="briefcase" label="Open job" variant="glass" onPress={() => router.navigate(`/jobs/${jobId}`)} />
  );
  return (
    // The key keeps what was typed for one conversation out of the next.
    <Screen
      key={id}
      scroll={false}
      header={
        <Header tone="messages" title={title} subtitle={subjectOf(conversation)} back="/messages" actions={openJob} />
      }
      footer={<Composer conversation={conversation} />}
    >
      <Thread conversation={conversation} history={history} />
    </Screen>
  );
}

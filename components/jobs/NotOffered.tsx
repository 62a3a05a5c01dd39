import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

/** For a form that was reached by a link, and that the user's role or the job's state rules out. */
export function NotOffered({
  title,
  message,
  job,
}: {
  title: string;
  message: string;
  job?: { id: string };
}): ReactElement {
  const way = job ? `/jobs/${job.id}` : '/';
  return (
    <Screen header={<Header title={title} back={way} />}>
      <EmptyState
        icon="lock-closed"
        title="Not available"
        message={message}
        action={{ label: job ? 'See the job' : 'See your jobs', onPress: () => router.dismissTo(way) }}
      />
    </Screen>
  );
}

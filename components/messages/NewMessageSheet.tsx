import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PersonList } from '@/components/people/PersonList';
import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOpenDirect } from '@/hooks/messages';
import { useMembers } from '@/hooks/people';
import { useMe } from '@/hooks/session';

export function NewMessageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const me = useMe();
  const { data: members, error, refetch } = useMembers();
  const opening = useOpenDirect();
  const others = members?.filter(({ id, active }) => active && id !== me.id);

  function open(userId: string): void {
    opening.mutate(userId, {
      onSuccess({ id }) {
        onClose();
        router.navigate(`/chat/${id}`);
      },
    });
  }

  return (
    <Sheet visible title="New message" subtitle="To someone on your team" tone="messages" onClose={onClose}>
      {opening.error && <Notice tone="danger" title="The chat could not be opened" message={opening.error.message} />}
      {!others && (error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton count={2} />)}
      {others?.length === 0 && <Notice message="Nobody else is on your team yet." />}
      {others && (
        <PersonList people={others} busyId={opening.isPending ? opening.variables : undefined} onChoose={open} />
      )}
    </Sheet>
  );
}

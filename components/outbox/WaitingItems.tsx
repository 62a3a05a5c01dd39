import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { countOf } from '@/domain/text';
import { useOutbox } from '@/hooks/queue';
import { SaveCopies } from './SaveCopies';

/** For the sign-in screen: the unsent items of a user whose session has lapsed. */
export function WaitingItems({ userId, canSave }: { userId: string; canSave?: boolean }): ReactElement | null {
  const entries = useOutbox().filter((entry) => entry.userId === userId);
  if (entries.length === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="time"
        title={`${countOf(entries.length, 'unsent item')} on this device`}
        message="Nothing is lost. Sending carries on when the same person signs in again."
      />
      {canSave && <SaveCopies entries={entries} />}
    </>
  );
}

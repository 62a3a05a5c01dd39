import type { ReactElement } from 'react';
import { WaitingItems } from '@/components/outbox/WaitingItems';
import { Notice } from '@/components/ui/Notice';
import { useSession } from '@/hooks/session';

/** Tells someone who did not sign out why they are here, and that their work is safe. */
export function LapsedNotice(): ReactElement | null {
  const { lapsed } = useSession();
  if (!lapsed) return null;
  const deactivated = lapsed.reason === 'deactivated';
  return (
    <>
      {deactivated ? (
        <Notice tone="danger" title="Your account is deactivated" message="Ask your dispatcher to reactivate it." />
      ) : (
        <Notice icon="lock-closed" title="Your session has ended" message="Sign in again. Your drafts are kept." />
      )}
      {/* Whoever finds a lost phone, whose sessions were ended, is offered no copies. */}
      <WaitingItems userId={lapsed.user.id} canSave={deactivated} />
    </>
  );
}

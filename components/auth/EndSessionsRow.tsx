import { useState, type ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import type { User } from '@/domain/people';
import { useEndSessions } from '@/hooks/account';
import { ActionDialog } from './ActionDialog';

/** For a dispatcher, when a member has lost a phone. */
export function EndSessionsRow({ member }: { member: Pick<User, 'id' | 'displayName'> }): ReactElement {
  const ending = useEndSessions(member.id);
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <Row
        icon={ending.isSuccess ? 'checkmark-circle-outline' : 'log-out-outline'}
        tone={ending.isSuccess ? 'success' : 'warning'}
        label="End sessions"
        hint={ending.isSuccess ? 'Signed out on every device' : 'For a lost or stolen phone'}
        onPress={() => setAsking(true)}
      />
      <ActionDialog
        visible={asking}
        action={ending}
        icon="log-out"
        tone="danger"
        title="End their sessions?"
        message={`${member.displayName} is signed out on every device at once, and can sign in again. Their jobs and unsent items are kept.`}
        confirmLabel="End sessions"
        onConfirm={() => ending.mutate(undefined, { onSuccess: close })}
        onCancel={close}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { countOf } from '@/domain/text';
import { useSignOut } from '@/hooks/account';
import { useUnsentMessageCount } from '@/hooks/messages';
import { useOutboxView, useUnsentCount } from '@/hooks/queue';
import { ActionDialog } from './ActionDialog';
import { SendFirst } from './SendFirst';

export function SignOutDialog(props: { visible: boolean; onCancel: () => void }): ReactElement {
  const signOut = useSignOut();
  const { loaded } = useOutboxView();
  const unsent = useUnsentCount();
  const messages = useUnsentMessageCount();
  const losses = [
    unsent > 0 && countOf(unsent, 'unsent item'),
    messages > 0 && countOf(messages, 'unsent chat message'),
  ].filter(Boolean);
  // A queue that has not been read may hold anything.
  const atRisk = losses.length > 0 || !loaded;
  const held = loaded ? `holds ${losses.join(' and ')}` : 'may hold unsent items';
  return (
    <ActionDialog
      {...props}
      action={signOut}
      icon="log-out"
      tone={atRisk ? 'danger' : 'accent'}
      title="Sign out?"
      message={
        atRisk
          ? `This device ${held}. Signing out deletes unsent work for good, and your firm never gets it.`
          : 'Saved jobs and drafts are removed from this device.'
      }
      confirmLabel={atRisk ? 'Discard and sign out' : 'Sign out'}
      onConfirm={() => signOut.mutate()}
    >
      <SendFirst />
    </ActionDialog>
  );
}

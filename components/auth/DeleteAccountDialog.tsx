import type { ReactElement } from 'react';
import { countOf } from '@/domain/text';
import { useDeleteAccount } from '@/hooks/account';
import { useUnsentCount } from '@/hooks/queue';
import { useMe } from '@/hooks/session';
import { ActionDialog } from './ActionDialog';

export function DeleteAccountDialog(props: { visible: boolean; onCancel: () => void }): ReactElement {
  const { email } = useMe();
  const unsent = useUnsentCount();
  const deletion = useDeleteAccount();
  const alsoLost = unsent > 0 ? `, with ${countOf(unsent, 'unsent item')}` : '';
  return (
    <ActionDialog
      {...props}
      action={deletion}
      icon="trash"
      tone="danger"
      title="Delete your account?"
      message={`The account of ${email} will be deleted${alsoLost}. This cannot be undone.`}
      confirmLabel="Delete"
      onConfirm={() => deletion.mutate()}
    />
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { useMe } from '@/hooks/session';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SignOutDialog } from './SignOutDialog';

export function AccountRows(): ReactElement {
  const { orgId } = useMe();
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const close = (): void => setAsking(null);
  return (
    <>
      <Row icon="log-out-outline" tone="warning" label="Sign out" onPress={() => setAsking('signOut')} />
      <Row
        icon="trash-outline"
        label="Delete account"
        danger
        // Outside an organization there is no work to look over first.
        onPress={() => (orgId ? router.push('/settings/delete-account') : setAsking('delete'))}
      />
      <SignOutDialog visible={asking === 'signOut'} onCancel={close} />
      <DeleteAccountDialog visible={asking === 'delete'} onCancel={close} />
    </>
  );
}

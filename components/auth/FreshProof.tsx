import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCanUsePasskeys, usePasskeys } from '@/hooks/passkeys';
import { useMe } from '@/hooks/session';
import { useProof, useRequestCode } from '@/hooks/signIn';
import { CodeEntry } from './CodeEntry';

/** Asks for a code or passkey again, so that holding an unlocked phone is not enough. */
export function FreshProof({ onProved }: { onProved: () => void }): ReactElement {
  const { email } = useMe();
  const canUsePasskeys = useCanUsePasskeys();
  const hasPasskey = Boolean(usePasskeys().data?.length);
  const request = useRequestCode();
  const passkey = useProof('freshProof', onProved);
  const failure = request.error ?? passkey.error;

  if (request.data) {
    return (
      <>
        <Text center>Enter the 6 digits that we sent to {email}.</Text>
        <CodeEntry awaited={request.data} purpose="freshProof" onProved={onProved} />
      </>
    );
  }
  return (
    <>
      <Text center>First confirm that it is you.</Text>
      {failure && <Notice tone="danger" message={failure.message} />}
      <Button label="E-mail me a code" icon="mail" onPress={() => request.mutate(email)} loading={request.isPending} />
      {canUsePasskeys && hasPasskey && (
        <Button
          label="Use a passkey"
          icon="finger-print"
          variant="outline"
          onPress={() => passkey.mutate({})}
          loading={passkey.isPending}
        />
      )}
    </>
  );
}

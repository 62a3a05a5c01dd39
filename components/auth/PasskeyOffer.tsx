import type { ReactElement } from 'react';
import { showBanner } from '@/hooks/banner';
import { thisDeviceName, useAddPasskey, usePasskeyOffer } from '@/hooks/passkeys';
import { ActionDialog } from './ActionDialog';

export function PasskeyOffer(): ReactElement {
  const { due, dismiss } = usePasskeyOffer();
  const adding = useAddPasskey();
  function finish(): void {
    dismiss();
    showBanner({ tone: 'success', title: 'Passkey added', detail: 'A code by e-mail still works too.' });
  }
  return (
    <ActionDialog
      visible={due}
      action={adding}
      icon="finger-print"
      title="Skip the code next time"
      message="A passkey signs you in with this device’s face, fingerprint or PIN. You can also add one later, in Settings."
      confirmLabel="Add passkey"
      cancelLabel="Not now"
      onConfirm={() => adding.mutate(thisDeviceName(), { onSuccess: (added) => added && finish() })}
      onCancel={dismiss}
    />
  );
}

import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { failedWith } from '@/hooks/failure';
import { FreshProof } from './FreshProof';

interface Props extends Omit<ComponentProps<typeof Dialog>, 'loading'> {
  /** The mutation that `onConfirm` runs. */
  action: Pick<UseMutationResult, 'isPending' | 'error' | 'reset'>;
}

/** Confirms an action and shows its failure. If the server wants a fresh proof, it takes one and tries again. */
export function ActionDialog({ action, message, onCancel, children, ...dialog }: Props): ReactElement {
  const needsProof = failedWith(action.error, 'freshProofRequired');
  return (
    <Dialog
      {...dialog}
      message={needsProof ? undefined : message}
      loading={action.isPending}
      confirmDisabled={needsProof || dialog.confirmDisabled}
      onCancel={() => {
        action.reset();
        onCancel();
      }}
    >
      {needsProof ? <FreshProof onProved={dialog.onConfirm} /> : children}
      {action.error && !needsProof && <Notice tone="danger" message={action.error.message} />}
    </Dialog>
  );
}

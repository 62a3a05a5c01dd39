import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormField } from '@/components/ui/FormField';
import { passkeyNameInput, type Passkey } from '@/domain/auth';
import { ActionDialog } from './ActionDialog';

interface Props {
  visible: boolean;
  title: string;
  confirmLabel: string;
  name: string;
  action: UseMutationResult<Passkey | null, Error, string>;
  onClose: () => void;
}

export function PasskeyNameDialog({ name, action, onClose, ...dialog }: Props): ReactElement {
  const { control, handleSubmit } = useForm({ resolver: standardSchemaResolver(passkeyNameInput), values: { name } });
  const submit = handleSubmit((typed) => action.mutate(typed.name, { onSuccess: (passkey) => passkey && onClose() }));
  return (
    <ActionDialog {...dialog} action={action} icon="finger-print" onConfirm={submit} onCancel={onClose}>
      <FormField
        control={control}
        name="name"
        label="Name"
        hint="So that you can tell your passkeys apart."
        onSubmitEditing={() => submit()}
      />
    </ActionDialog>
  );
}

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ComponentProps, ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Dialog } from '@/components/ui/Dialog';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { reasonForms } from '@/domain/job';
import { useOnline } from '@/hooks/network';
import { ChangeFailure } from './ChangeFailure';

interface Props extends Omit<ComponentProps<typeof Dialog>, 'visible' | 'onConfirm'> {
  reason: keyof typeof reasonForms;
  error: Error | null;
  onConfirm: (reason: string) => void;
}

/** Asks before a step that goes on the job's record, with the reason that goes with it. */
export function ReasonDialog({ reason, error, onConfirm, children, ...dialog }: Props): ReactElement {
  const online = useOnline();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(reasonForms[reason]),
    defaultValues: { reason: '' },
  });
  const submit = (): void => void handleSubmit((values) => dialog.loading || onConfirm(values.reason))();
  return (
    <Dialog visible cancelLabel="Go back" {...dialog} onConfirm={submit}>
      {children}
      <FormField
        control={control}
        name="reason"
        label={reason === 'required' ? 'Reason' : 'Reason (optional)'}
        hint="Kept in the job’s timeline"
        autoFocus={reason === 'required'}
        onSubmitEditing={submit}
      />
      {!online && !error && <Notice tone="warning" icon="cloud-offline" message="This needs a connection." />}
      <ChangeFailure error={error} />
    </Dialog>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { Chip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { SERVED_OUTCOMES, type Outcome } from '@/domain/vocabulary';
import type { AttemptValues } from '@/utils/attemptDraft';
import { OutcomePicker } from './OutcomePicker';
import { RefusalQuestion } from './RefusalQuestion';

const PAPERS_LEFT = 'Refused to take the papers, which I left.';

interface Props {
  form: UseFormReturn<AttemptValues>;
  recipientName: string;
  hasPhoto: boolean;
  onSubmit: () => void;
  /** The photos. */
  children: ReactNode;
}

export function AttemptFields({
  form: { control, getValues, setValue },
  recipientName,
  hasPhoto,
  onSubmit,
  children,
}: Props): ReactElement {
  const {
    field: { value: outcome, onChange },
    fieldState,
  } = useController({ control, name: 'outcome' });
  const personServed = useWatch({ control, name: 'personServed' });
  const line = { control, onSubmitEditing: onSubmit };

  // The refusal happened too, so it stays on the record.
  function serveAfterRefusal(served: Outcome): void {
    const notes = getValues('notes') ?? '';
    if (!notes.includes(PAPERS_LEFT)) setValue('notes', `${PAPERS_LEFT} ${notes}`.trim());
    onChange(served);
  }

  return (
    <>
      <OutcomePicker value={outcome} onChange={onChange} error={fieldState.error?.message} />
      {outcome === 'refused' && <RefusalQuestion onServed={serveAfterRefusal} />}
      {children}
      {SERVED_OUTCOMES.includes(outcome) && (
        <>
          {outcome !== 'posted' && (
            <>
              <FormField {...line} name="personServed" label="Person served (optional)" autoCapitalize="words" />
              {outcome === 'servedPersonally' && !personServed && (
                <Chip label={`It was ${recipientName}`} onPress={() => setValue('personServed', recipientName)} />
              )}
              <FormField
                {...line}
                name="capacity"
                label="Capacity (optional)"
                placeholder="Spouse, registered agent…"
              />
            </>
          )}
          <FormField
            control={control}
            name="substituteDescription"
            label={outcome === 'substituteServed' ? 'Description' : 'Description (optional)'}
            placeholder={outcome === 'posted' ? 'Where the papers were posted' : 'Age, height, build, hair, glasses…'}
            multiline
          />
        </>
      )}
      <FormField control={control} name="notes" label="Notes" placeholder="What you saw and heard" multiline />
      {!hasPhoto && <FormField {...line} name="noPhotoReason" label="Reason for no photo (optional)" />}
    </>
  );
}

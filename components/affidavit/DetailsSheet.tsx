import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { affidavitDetails, changedDetails, isIndirect, statedDetails, type AffidavitDraft } from '@/domain/affidavit';
import { useSaveDetails } from '@/hooks/affidavits';
import { useDraft } from '@/hooks/drafts';

interface Props {
  draft: AffidavitDraft;
  visible: boolean;
  onClose: () => void;
}

const MAILING = ['mailedOn', 'mailedBy', 'mailedTo'] as const;

/** Stays mounted while closed, so that what was typed is still there on opening it again. */
export function DetailsSheet({ draft: { jobId, facts }, visible, onClose }: Props): ReactElement {
  const save = useSaveDetails(jobId);
  const { control, handleSubmit, reset, setValue } = useForm({
    resolver: standardSchemaResolver(affidavitDetails),
    values: statedDetails(facts),
    resetOptions: { keepDirtyValues: true },
  });
  const { field: mailedOn, fieldState } = useController({ control, name: 'mailedOn' });
  const signedIn = useWatch({ control, name: 'signedIn' });
  const lastPlace = useDraft<string>('affidavit/place');
  const submit = handleSubmit((details) =>
    save.mutate(changedDetails(facts, details), {
      onSuccess(saved) {
        reset(statedDetails(saved.facts), { keepDirtyValues: false });
        if (saved.facts.signedIn) lastPlace.save(saved.facts.signedIn);
        onClose();
      },
    }),
  );
  const line = { control, onSubmitEditing: () => void submit() };
  function mailToday(): void {
    mailedOn.onChange(facts.signedOn);
    mailToServiceAddress();
  }
  const mailToServiceAddress = (): void => setValue('mailedTo', facts.address, { shouldDirty: true });
  const removeMailing = (): void => MAILING.forEach((name) => setValue(name, '', { shouldDirty: true }));

  const mailingFirst = isIndirect(facts);
  const mailing = (
    <Section
      title="If you mailed a copy"
      action={
        Boolean(mailedOn.value) && <Button label="Remove mailing" variant="text" compact onPress={removeMailing} />
      }
    >
      {!mailedOn.value && <Chip label="Mailed today, to the service address" onPress={mailToday} />}
      <DateField
        label="Date mailed"
        value={mailedOn.value ?? ''}
        onChange={mailedOn.onChange}
        onSubmitEditing={submit}
        error={fieldState.error?.message ?? save.error?.fields.mailedOn}
      />
      <FormField {...line} name="mailedBy" label="Mail service" hint="Such as first-class mail" />
      <FormField control={control} name="mailedTo" label="Mailing address" multiline />
      <Button label="Use the service address" variant="text" compact onPress={mailToServiceAddress} />
    </Section>
  );

  return (
    <Sheet
      visible={visible}
      title="Optional facts"
      subtitle="Enter only what you know first-hand"
      onClose={onClose}
      footer={
        <>
          {save.error && <Notice tone="danger" title="Not saved" message={save.error.message} />}
          <Button label="Update the affidavit" loading={save.isPending} onPress={submit} />
        </>
      }
    >
      {mailingFirst && mailing}
      <FormField {...line} name="signedIn" label="Place of signing" hint="City and state" autoCapitalize="words" />
      {lastPlace.value && !signedIn && (
        <Chip
          label={lastPlace.value}
          icon="time-outline"
          onPress={() => setValue('signedIn', lastPlace.value, { shouldDirty: true })}
        />
      )}
      <FormField control={control} name="documents" label="Documents" hint="One title to a line" multiline />
      {facts.service && (
        <Section title="Who took the papers">
          <FormField {...line} name="personServed" label="Person served" autoCapitalize="words" />
          <FormField {...line} name="capacity" label="Capacity" hint="Such as co-resident or registered agent" />
          <FormField control={control} name="description" label="Description" multiline />
        </Section>
      )}
      {!mailingFirst && mailing}
    </Sheet>
  );
}

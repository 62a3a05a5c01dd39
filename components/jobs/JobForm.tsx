import type { ReactElement, ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Choice } from '@/components/ui/Choice';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { JobFormOutput } from '@/domain/job';
import { addDays } from '@/domain/time';
import { JOB_FIELD_LABELS } from '@/domain/timeline';
import type { JobFormState } from '@/hooks/jobForm';
import { useToday } from '@/hooks/today';

const PRIORITIES = [
  { value: 'normal', label: 'Normal' },
  { value: 'rush', label: 'Rush', icon: 'flash' },
] as const;
const DUE_IN_DAYS = { Today: 0, '3 days': 3, '1 week': 7, '2 weeks': 14 };
const PIN_HINT = 'Include a US town and state, or a ZIP code, to get a pin on the map.';

interface Props {
  header: ReactNode;
  form: JobFormState;
  saving: boolean;
  onSave: (fields: JobFormOutput) => void;
  /** Given while the form holds a draft from an earlier visit. */
  onDiscardDraft?: () => void;
  addressHint?: string;
  /** Why the last save failed. It stays in view, above the button. */
  children: ReactNode;
}

export function JobForm({
  header,
  form,
  saving,
  onSave,
  onDiscardDraft,
  addressHint = PIN_HINT,
  children,
}: Props): ReactElement {
  const { control } = form;
  const today = useToday();
  const { errors } = useFormState({ control });
  const { value: dueDate, onChange: setDueDate } = useController({ control, name: 'dueDate' }).field;
  const { value: receivedAt, onChange: setReceivedAt } = useController({ control, name: 'receivedAt' }).field;
  const { value: priority, onChange: setPriority } = useController({ control, name: 'priority' }).field;
  const submit = (): void => void (saving || form.handleSubmit(onSave)());
  const line = { control, onSubmitEditing: submit, autoCorrect: false, autoCapitalize: 'words' } as const;
  const atFault = Object.entries(JOB_FIELD_LABELS).flatMap(([field, label]) =>
    field in errors ? label.toLowerCase() : [],
  );

  const footer = (
    <>
      {children}
      {atFault.length > 0 && (
        <Text variant="meta" color="danger" center>
          Check: {atFault.join(', ')}
        </Text>
      )}
      <Button label="Save job" icon="checkmark" loading={saving} onPress={submit} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {onDiscardDraft && (
        <Notice
          icon="document-text"
          message="Your unsaved draft is back."
          action={{ label: 'Discard draft', onPress: onDiscardDraft }}
        />
      )}
      <Section title="Case">
        <Card>
          <FormField
            {...line}
            name="caseNumber"
            label="Case number"
            icon="pricetag-outline"
            autoCapitalize="characters"
          />
          <FormField {...line} name="court" label="Court" icon="business-outline" />
          <FormField {...line} name="plaintiff" label="Plaintiff" icon="person-outline" />
          <FormField {...line} name="defendant" label="Defendant" icon="person-outline" />
        </Card>
      </Section>
      <Section title="Who and where">
        <Card>
          <FormField {...line} name="recipientName" label="Recipient name" icon="id-card-outline" />
          <SameAsDefendant form={form} />
          <FormField
            control={control}
            name="address"
            label="Service address"
            icon="location-outline"
            hint={addressHint}
            autoCapitalize="words"
            autoCorrect={false}
            multiline
            style={styles.short}
          />
          <FormField
            control={control}
            name="instructions"
            label="Instructions (optional)"
            icon="reader-outline"
            placeholder="Best hours, gate code, cautions"
            multiline
          />
        </Card>
      </Section>
      <Section title="When">
        <Card>
          <DateField
            label="Due date"
            value={dueDate}
            onChange={setDueDate}
            onSubmitEditing={submit}
            error={errors.dueDate?.message}
            hint={dueDate && dueDate < today ? 'That day has passed, so the job shows as overdue.' : undefined}
          />
          <View style={styles.shortcuts}>
            {Object.entries(DUE_IN_DAYS).map(([label, days]) => {
              const day = addDays(today, days);
              return <Chip key={label} label={label} selected={day === dueDate} onPress={() => setDueDate(day)} />;
            })}
          </View>
          <Choice label="Priority" options={PRIORITIES} value={priority} onChange={setPriority} />
        </Card>
      </Section>
      <Section title="Papers">
        <Card>
          <FormField
            control={control}
            name="documents"
            label="Documents (optional)"
            icon="documents-outline"
            hint="Their titles, one to a line. They are printed on the affidavit."
            multiline
            style={styles.short}
          />
          <FormField
            {...line}
            name="expectedBarcode"
            label="Expected barcode (optional)"
            icon="barcode-outline"
            hint="A scan must match it exactly."
            autoCapitalize="none"
          />
          <DateField
            label="Date received (optional)"
            hint="Left empty, it is the day the job was created."
            value={receivedAt}
            onChange={setReceivedAt}
            onSubmitEditing={submit}
            error={errors.receivedAt?.message}
          />
        </Card>
      </Section>
    </Screen>
  );
}

function SameAsDefendant({ form: { control, setValue } }: { form: JobFormState }): ReactElement | null {
  const [defendant, recipientName] = useWatch({ control, name: ['defendant', 'recipientName'] });
  if (!defendant || recipientName) return null;
  return (
    <Chip
      label="Same as the defendant"
      onPress={() => setValue('recipientName', defendant, { shouldValidate: true })}
    />
  );
}

const styles = StyleSheet.create({
  short: { minHeight: 76 },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + 2 },
});

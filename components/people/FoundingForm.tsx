import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { FormField } from '@/components/ui/FormField';
import { organizationForm } from '@/domain/team';
import { useFoundOrganization } from '@/hooks/people';
import { CardHeading } from './CardHeading';
import { NAME_FIELD } from './fields';
import { SaveFailure } from './SaveFailure';

const US_ZONES = Object.entries({
  Eastern: 'America/New_York',
  Central: 'America/Chicago',
  Mountain: 'America/Denver',
  Arizona: 'America/Phoenix',
  Pacific: 'America/Los_Angeles',
  Alaska: 'America/Anchorage',
  Hawaii: 'Pacific/Honolulu',
}).map(([label, value]) => ({ label, value }));

export function FoundingForm(): ReactElement {
  const found = useFoundOrganization();
  const { control, handleSubmit, setValue } = useForm({
    resolver: standardSchemaResolver(organizationForm),
    defaultValues: { displayName: '', name: '', timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
  });
  const zone = useWatch({ control, name: 'timeZone' });
  const submit = handleSubmit((input) => found.isPending || found.mutate(input));
  const line = { control, onSubmitEditing: () => void submit() };
  return (
    <Card>
      <CardHeading icon="business" title="Set up your firm" hint="You will be its first dispatcher." />
      <FormField {...line} {...NAME_FIELD} />
      <FormField {...line} name="name" label="Organization name" icon="business-outline" autoCapitalize="words" />
      <FormField
        {...line}
        name="timeZone"
        label="Time zone"
        icon="time-outline"
        hint="Due dates, reminders and affidavits use it. It cannot be changed later."
        error={found.error?.fields.timeZone}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Choice
        label="Zones of the United States"
        hideLabel
        options={US_ZONES}
        value={zone}
        onChange={(value) => setValue('timeZone', value, { shouldValidate: true })}
      />
      <SaveFailure error={found.error} />
      <Button label="Create organization" loading={found.isPending} onPress={submit} />
    </Card>
  );
}

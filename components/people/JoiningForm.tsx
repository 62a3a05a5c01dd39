import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { FormField } from '@/components/ui/FormField';
import type { Invite } from '@/domain/people';
import { nameForm } from '@/domain/team';
import { ROLE_LABELS } from '@/domain/vocabulary';
import { useAcceptInvite } from '@/hooks/people';
import { CardHeading } from './CardHeading';
import { NAME_FIELD } from './fields';
import { SaveFailure } from './SaveFailure';

export function JoiningForm({ invites }: { invites: Invite[] }): ReactElement {
  const accept = useAcceptInvite();
  const [chosenId, setChosenId] = useState(invites[0]!.id);
  const chosen = invites.find(({ id }) => id === chosenId) ?? invites[0]!;
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(nameForm),
    defaultValues: { displayName: '' },
  });
  const submit = handleSubmit((name) => accept.mutate({ id: chosen.id, ...name }));
  const options = invites.map(({ id, orgName, role }) => ({
    value: id,
    label: orgName,
    hint: `As a ${ROLE_LABELS[role].toLowerCase()}`,
    icon: 'business-outline' as const,
  }));
  return (
    <Card>
      <CardHeading icon="mail-open" title="You are invited" hint="An account belongs to one organization." />
      <Choice label="Organization" layout="list" options={options} value={chosen.id} onChange={setChosenId} />
      <FormField
        {...NAME_FIELD}
        control={control}
        hint="Your team sees it, and it goes on your affidavits."
        onSubmitEditing={() => void submit()}
      />
      <SaveFailure error={accept.error} />
      <Button label={`Join ${chosen.orgName}`} loading={accept.isPending} onPress={submit} />
    </Card>
  );
}

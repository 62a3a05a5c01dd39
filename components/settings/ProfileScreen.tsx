import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type * as z from 'zod';
import { CardHeading } from '@/components/people/CardHeading';
import { NAME_FIELD } from '@/components/people/fields';
import { SaveFailure } from '@/components/people/SaveFailure';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { profileForm } from '@/domain/team';
import { showBanner } from '@/hooks/banner';
import { useDraft, type Draft } from '@/hooks/drafts';
import { useGoBack } from '@/hooks/layout';
import { useUpdateMe } from '@/hooks/people';
import { useMe } from '@/hooks/session';

type Values = z.input<typeof profileForm>;

function ProfileForm({ draft, header }: { draft: Draft<Values>; header: ReactElement }): ReactElement {
  const { displayName, legalName, address, licence } = useMe();
  const update = useUpdateMe();
  const goBack = useGoBack('/settings');
  const { control, handleSubmit, subscribe } = useForm({
    resolver: standardSchemaResolver(profileForm),
    defaultValues: draft.value ?? { displayName, legalName, address, licence },
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === 'change' && draft.save(values),
      }),
    [subscribe, draft],
  );
  const leave = (): void => void draft.clear().finally(goBack);
  const onSuccess = (): void => {
    showBanner({ tone: 'success', title: 'Profile saved' });
    leave();
  };
  const submit = handleSubmit((profile) => update.mutate(profile, { onSuccess }));
  const line = { control, onSubmitEditing: () => void submit() };
  const footer = (
    <>
      <SaveFailure error={update.error} />
      <Button label="Save profile" loading={update.isPending} onPress={submit} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {draft.value && (
        <Notice message="These changes are not saved yet." action={{ label: 'Discard them', onPress: leave }} />
      )}
      <Card>
        <FormField {...line} {...NAME_FIELD} hint="As your team sees it" />
      </Card>
      <Card>
        <CardHeading icon="ribbon" title="On your affidavits" hint="Optional. Those already signed do not change." />
        <FormField
          {...line}
          name="legalName"
          label="Legal name"
          hint="If it differs from your name above"
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="address"
          label="Address"
          hint="Filed papers are public, so give a business address."
          multiline
        />
        <FormField {...line} name="licence" label="License or registration" hint="Its number, and who issued it" />
      </Card>
    </Screen>
  );
}

export function ProfileScreen(): ReactElement {
  const draft = useDraft<Values>('profile');
  const header = <Header title="Profile" subtitle={useMe().email} tone="settings" back="/settings" />;
  if (draft.ready) return <ProfileForm draft={draft} header={header} />;
  return (
    <Screen header={header}>
      <Skeleton count={2} />
    </Screen>
  );
}

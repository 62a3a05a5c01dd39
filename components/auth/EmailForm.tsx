import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { startInput } from '@/domain/auth';
import { useCanUsePasskeys } from '@/hooks/passkeys';
import { useSession } from '@/hooks/session';
import { useAwaitedCode, useIsStillGood, useProof, useRequestCode } from '@/hooks/signIn';
import { MailNotice } from './MailNotice';

const openCodeScreen = (): void => router.navigate('/auth/code');

export function EmailForm(): ReactElement {
  const { lapsed } = useSession();
  const awaited = useAwaitedCode();
  const hasCode = useIsStillGood(awaited);
  const canUsePasskeys = useCanUsePasskeys();
  const request = useRequestCode();
  const passkey = useProof('signIn');
  const { control, handleSubmit, getValues } = useForm({
    resolver: standardSchemaResolver(startInput),
    defaultValues: { email: awaited?.email ?? lapsed?.user.email ?? '' },
  });
  const failure = request.error ?? passkey.error;

  const askForCode = handleSubmit(({ email }) => {
    // A second Enter would replace the code that the first one is sending.
    if (request.isPending) return;
    passkey.reset();
    request.mutate(email, { onSuccess: openCodeScreen });
  });
  function askForPasskey(): void {
    request.reset();
    passkey.mutate(startInput.safeParse(getValues()).data ?? {});
  }

  return (
    <>
      <FormField
        control={control}
        name="email"
        label="E-mail address"
        icon="mail-outline"
        placeholder="you@yourfirm.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => askForCode()}
      />
      {failure && <Notice tone="danger" message={failure.message} />}
      <Button label="Send code" onPress={askForCode} loading={request.isPending} />
      {canUsePasskeys && (
        <Button
          label="Use a passkey"
          icon="finger-print"
          variant="outline"
          onPress={askForPasskey}
          loading={passkey.isPending}
        />
      )}
      {hasCode && <Button label="Enter the code we sent" variant="text" compact onPress={openCodeScreen} />}
      <MailNotice />
    </>
  );
}

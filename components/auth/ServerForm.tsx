import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { serverForm } from '@/domain/serverAddress';
import { connectTo } from '@/hooks/signIn';
import { AuthPage } from './AuthPage';

interface Props {
  current: string;
  /** What a link asked for. Anyone can send a link, so nothing is done with it until the user agrees. */
  invited?: string;
  onDone: () => void;
}

export function ServerForm({ current, invited, onDone }: Props): ReactElement {
  // Shown as the origin that would be used: "https://yourfirm.com@elsewhere.com" must not pass for the firm's.
  const offered = invited && (serverForm(true).safeParse({ address: invited }).data?.address ?? '');
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: standardSchemaResolver(serverForm(__DEV__)),
    defaultValues: { address: offered ?? current },
  });
  const connect = handleSubmit(({ address }) =>
    connectTo(address).then(onDone, ({ message }: Error) => setError('address', { message })),
  );
  return (
    <AuthPage title="Your firm’s server" subtitle="The address is in your invite, or your dispatcher can tell you.">
      {Boolean(invited) && (
        <Notice
          tone="warning"
          title="A link filled this address in"
          message="Your sign-in and your work will go there. Connect only if it is your firm’s."
        />
      )}
      <FormField
        control={control}
        name="address"
        label="Server address"
        icon="server-outline"
        placeholder="jobs.yourfirm.com"
        hint={offered ? `From the link: ${offered}` : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => connect()}
      />
      <Button label="Connect" onPress={connect} loading={formState.isSubmitting} />
      {Boolean(current) && <Button label={`Keep ${new URL(current).host}`} variant="text" compact onPress={onDone} />}
    </AuthPage>
  );
}

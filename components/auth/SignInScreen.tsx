import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { signedIn } from '@/components/shell/signedIn';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useSession } from '@/hooks/session';
import { choosesServer, isSecure } from '@/hooks/signIn';
import { AuthPage } from './AuthPage';
import { EmailForm } from './EmailForm';
import { ServerForm } from './ServerForm';

const LapsedNotice = signedIn('LapsedNotice');

export function SignInScreen(): ReactElement {
  const { serverUrl, lapsed } = useSession();
  const { server: linked } = useLocalSearchParams<{ server?: string }>();
  const [changing, setChanging] = useState(false);
  const invited = linked && linked !== serverUrl ? String(linked) : undefined;

  if (choosesServer && (changing || invited || !serverUrl)) {
    const done = (): void => {
      setChanging(false);
      router.setParams({ server: '' });
    };
    return <ServerForm key={invited} current={serverUrl} invited={invited} onDone={done} />;
  }
  return (
    <AuthPage
      title="Sign in"
      subtitle="No password: we e-mail you a code."
      notices={lapsed && <LapsedNotice />}
      footer={
        choosesServer && (
          <Card padded={false}>
            <Row icon="server-outline" label="Your firm’s server" hint={serverUrl} onPress={() => setChanging(true)} />
          </Card>
        )
      }
    >
      {isSecure() ? (
        <EmailForm />
      ) : (
        <Notice
          tone="danger"
          title="This address is not secure"
          message="Open your firm’s https:// address, or use localhost on the server itself."
        />
      )}
    </AuthPage>
  );
}

import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/layout';
import { useAwaitedCode } from '@/hooks/signIn';
import { AuthPage } from './AuthPage';
import { CodeEntry } from './CodeEntry';

export function CodeScreen(): ReactElement | null {
  const awaited = useAwaitedCode();
  const goBack = useGoBack('/auth');
  if (awaited === undefined) return null;
  if (!awaited) return <Redirect href="/auth" />;
  return (
    <AuthPage
      title="Check your e-mail"
      subtitle={
        <>
          Enter the 6 digits that we sent to <Text weight="semiBold">{awaited.email}</Text>.
        </>
      }
      footer={
        <Card padded={false}>
          <Row icon="mail-outline" label="Use another address" onPress={goBack} />
        </Card>
      }
    >
      <CodeEntry awaited={awaited} purpose="signIn" />
    </AuthPage>
  );
}

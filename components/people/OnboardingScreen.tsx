import { useState, type ReactElement } from 'react';
import { AccountRows } from '@/components/auth/AccountRows';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useOwnProfileSync } from '@/hooks/people';
import { useMe } from '@/hooks/session';
import { FoundingForm } from './FoundingForm';
import { JoiningForm } from './JoiningForm';

const LOOK_FOR_INVITES_MS = 10_000;

export function OnboardingScreen(): ReactElement {
  const { email, invites, canFound } = useMe();
  const { error, isFetching, refetch } = useOwnProfileSync(LOOK_FOR_INVITES_MS);
  const invited = invites.length > 0;
  // An invite that arrives while the form is open must not take the form away.
  const [founding, setFounding] = useState(!invited);
  const [checked, setChecked] = useState(false);
  const check = (): void => void refetch().then(() => setChecked(true));

  return (
    <Screen header={<Header eyebrow="Process Server Job" title="Welcome" subtitle={email} />}>
      {invited && <JoiningForm invites={invites} />}
      {canFound &&
        (founding || !invited ? (
          <FoundingForm />
        ) : (
          <Button label="Start my own organization instead" variant="text" onPress={() => setFounding(true)} />
        ))}
      {!invited && !canFound && (
        <>
          <EmptyState
            icon="mail-unread"
            title="Ask your dispatcher for an invite"
            message={`Once they invite ${email}, the invite appears here.`}
            action={{ label: 'Check again', icon: 'refresh', onPress: check }}
          />
          {error ? (
            <Notice tone="warning" message={error.message} />
          ) : (
            checked && <Notice message={isFetching ? 'Checking…' : 'No invite yet.'} />
          )}
        </>
      )}
      <Card padded={false}>
        <AccountRows />
      </Card>
    </Screen>
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { countOf } from '@/domain/text';
import { FORMER_USER, STATUS_LABELS } from '@/domain/vocabulary';
import { useUnsignedServes } from '@/hooks/account';
import { useOutbox } from '@/hooks/queue';
import { titleOf } from '@/utils/outbox';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SendFirst } from './SendFirst';

const UNSENT_LISTED = 10;

export function DeleteAccountScreen(): ReactElement {
  const { data: unsigned = [], error, isPending, isSuccess, refetch } = useUnsignedServes();
  const unsent = useOutbox();
  const [asking, setAsking] = useState(false);
  return (
    <Screen
      header={<Header title="Delete account" tone="settings" back="/settings" />}
      footer={
        <Button label="Delete my account" variant="danger" disabled={!isSuccess} onPress={() => setAsking(true)} />
      }
    >
      {isPending && <Skeleton count={1} />}
      {error && (
        <Notice
          tone="danger"
          title={error.message}
          message="Your unsigned serves have to be checked first."
          action={{ label: 'Try again', onPress: () => refetch() }}
        />
      )}
      {unsigned.length > 0 && (
        <Section title={countOf(unsigned.length, 'unsigned serve')}>
          <Notice
            tone="warning"
            message="Nobody else may sign for you. Unless you sign first, the work must be done again."
          />
          <Card padded={false}>
            {unsigned.map((job) => (
              <Row
                key={job.id}
                icon="create-outline"
                tone="warning"
                label={job.recipientName}
                hint={`${job.caseNumber} · ${STATUS_LABELS[job.status]}`}
                onPress={() => router.push(`/jobs/${job.id}/affidavit`)}
              />
            ))}
          </Card>
        </Section>
      )}
      {unsent.length > 0 && (
        <Section title={countOf(unsent.length, 'unsent item')}>
          <Notice tone="warning" message="These are only on this device, and would be deleted with your account." />
          <Card padded={false}>
            {unsent.slice(0, UNSENT_LISTED).map((entry) => (
              <Row
                key={entry.id}
                icon="time-outline"
                tone="warning"
                label={titleOf(entry)}
                hint={entry.jobLabel}
                onPress={() => router.push('/outbox')}
              />
            ))}
          </Card>
          <SendFirst />
        </Section>
      )}
      <Section title="What is removed">
        <Card padded={false}>
          <Row icon="person-outline" tone="danger" label="Your profile" hint="Name, e-mail, address and license" />
          <Row icon="key-outline" tone="danger" label="Your access" hint="Passkeys, sessions and device names" />
        </Card>
      </Section>
      <Section title="What stays with your firm">
        <Card padded={false}>
          <Row
            icon="albums-outline"
            label="Your records"
            hint={`Jobs, attempts, evidence and messages stay, and read “${FORMER_USER}”.`}
          />
          <Row
            icon="document-lock-outline"
            label="Signed affidavits"
            hint="A signed PDF never changes, so your name stays in it."
          />
          <Row icon="return-up-back-outline" label="Your open jobs" hint="They go back to be assigned again." />
        </Card>
      </Section>
      <DeleteAccountDialog visible={asking} onCancel={() => setAsking(false)} />
    </Screen>
  );
}

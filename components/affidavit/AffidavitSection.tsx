import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { JobDetail } from '@/domain/job';
import { useMe } from '@/hooks/session';
import { awaitedSignature } from '@/utils/affidavit';
import { SignedCard } from './SignedCard';

export function AffidavitSection({ job }: { job: JobDetail }): ReactElement | null {
  const awaited = awaitedSignature(job, useMe().id);
  const signed = job.affidavits.filter(({ state }) => state === 'signed').reverse();
  if (!awaited && signed.length === 0) return null;
  return (
    <Section title="Affidavit">
      {awaited && (
        <Card padded={false}>
          <Row icon="create-outline" tone="warning" {...awaited} />
        </Card>
      )}
      {signed.map((affidavit) => (
        <SignedCard key={affidavit.id} job={job} affidavit={affidavit}>
          <Button
            label="Read the signed facts"
            variant="text"
            compact
            onPress={() => router.push(`/jobs/${job.id}/affidavit?signed=${affidavit.id}`)}
          />
        </SignedCard>
      ))}
    </Section>
  );
}

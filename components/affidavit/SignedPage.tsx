import type { ReactElement } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { Affidavit, JobDetail } from '@/domain/job';
import { useSignedAffidavit } from '@/hooks/affidavits';
import { Paper } from './Paper';
import { SignedCard } from './SignedCard';

const ORIGINS = {
  server: 'These facts were frozen at signing, and the PDF was made from them.',
  device: 'These facts were frozen at signing. The PDF was made on the signer’s phone, and should say the same.',
};

export function SignedPage({ job, affidavit }: { job: JobDetail; affidavit: Affidavit }): ReactElement {
  const { data: signed, error, refetch } = useSignedAffidavit(affidavit.id);
  return (
    <>
      <SignedCard job={job} affidavit={affidavit} />
      <Section title="The signed facts">
        {signed ? (
          <>
            <Text variant="meta">{ORIGINS[signed.drawnBy]}</Text>
            <Paper facts={signed.facts} />
          </>
        ) : error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton count={2} />
        )}
      </Section>
    </>
  );
}

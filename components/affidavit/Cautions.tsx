import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { missingFacts, type AffidavitDraft, type MissingFact } from '@/domain/affidavit';
import type { JobDetail } from '@/domain/job';
import { printsOnDevice } from '@/hooks/affidavits';
import { signingWarnings } from '@/utils/affidavitWarnings';

interface Props {
  job: JobDetail;
  draft: AffidavitDraft;
  onEditDetails: () => void;
}

/** What to know before signing. None of it blocks. */
export function Cautions({ job, draft, onEditDetails }: Props): ReactElement {
  const missing = missingFacts(draft.facts);
  const lacking = (source: MissingFact['from'], otherwise: string): { hint: string; tone: 'warning' | 'success' } => {
    const labels = missing.filter(({ from }) => from === source).map(({ label }) => `\n• ${label}`);
    return labels.length > 0
      ? { hint: `Not entered, so not printed:${labels.join('')}`, tone: 'warning' }
      : { hint: otherwise, tone: 'success' };
  };
  return (
    <>
      <Card padded={false}>
        <Row
          label="Optional facts"
          icon="list-outline"
          {...lacking('details', 'Documents, mailing and place of signing')}
          onPress={onEditDetails}
        />
        <Row
          label="Your details"
          icon="person-outline"
          {...lacking('profile', 'Legal name, address and license')}
          onPress={() => router.push('/settings/profile')}
        />
      </Card>
      {signingWarnings(job, draft.facts, printsOnDevice ? [] : draft.undrawable).map((warning) => (
        <Notice key={warning.title} tone="warning" {...warning} />
      ))}
    </>
  );
}

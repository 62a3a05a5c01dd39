import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { JobDetail } from '@/domain/job';
import { useEvidenceItems } from '@/hooks/evidence';
import { EvidenceGrid } from './EvidenceGrid';

export function EvidenceSection({ job }: { job: JobDetail }): ReactElement {
  const items = useEvidenceItems(job);
  return (
    <Section title="Evidence">
      <Card>
        {items.length > 0 ? (
          <EvidenceGrid jobId={job.id} items={items} />
        ) : (
          <Text color="muted">No photos or files yet.</Text>
        )}
      </Card>
    </Section>
  );
}

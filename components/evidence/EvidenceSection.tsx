import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { JobDetail } from '@/domain/job';
import { useEvidenceItems, type EvidenceItem } from '@/hooks/evidence';
import { EvidenceGrid } from './EvidenceGrid';

export function EvidenceCard({ jobId, items }: { jobId: string; items: EvidenceItem[] }): ReactElement {
  return (
    <Section title="Evidence">
      <Card>
        {items.length > 0 ? (
          <EvidenceGrid jobId={jobId} items={items} />
        ) : (
          <Text color="muted">No photos or files yet.</Text>
        )}
      </Card>
    </Section>
  );
}

export function EvidenceSection({ job }: { job: JobDetail }): ReactElement {
  return <EvidenceCard jobId={job.id} items={useEvidenceItems(job)} />;
}

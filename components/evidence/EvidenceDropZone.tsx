import type { ReactElement, ReactNode } from 'react';
import { DropTarget } from '@/components/evidence/DropTarget';
import type { JobDetail } from '@/domain/job';
import { refusalOf } from '@/domain/jobRules';
import { addFilesToJob } from '@/hooks/evidenceHandOver';
import { useMe } from '@/hooks/session';

/** Wraps a whole screen. Files dropped on it open Add evidence, where they can be captioned. */
export function EvidenceDropZone({ job, children }: { job: JobDetail; children: ReactNode }): ReactElement {
  const refused = refusalOf(useMe(), job, 'addEvidence');
  return <DropTarget onFiles={refused ? null : (files) => addFilesToJob(job.id, files)}>{children}</DropTarget>;
}

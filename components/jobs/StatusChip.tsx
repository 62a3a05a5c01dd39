import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { STATUS_LOOK } from '@/constants/status';
import type { JobStatus } from '@/domain/job';

export function StatusChip({ status }: { status: JobStatus }): ReactElement {
  return <Chip {...STATUS_LOOK[status]} />;
}

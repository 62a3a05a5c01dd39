import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { STATUS_LOOK } from '@/constants/status';
import type { Status } from '@/domain/vocabulary';

export function StatusChip({ status }: { status: Status }): ReactElement {
  return <Chip {...STATUS_LOOK[status]} />;
}

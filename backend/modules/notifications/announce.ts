import type { Tx } from '@/backend/core/context';
import type { JobRow } from '@/backend/core/schema';
import type { NotificationType } from '@/domain/vocabulary';

/** Notifies people of what someone else did to a job. */
export async function announce(
  tx: Tx,
  byUserId: string,
  job: JobRow,
  type: NotificationType,
  userIds: string[],
): Promise<void> {}

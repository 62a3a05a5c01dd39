import { admitToJobChat } from '../messages/inboxes';
import { notify } from './store';
import { crewOf } from '@/backend/core/access';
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
): Promise<void> {
  if (type === 'assigned') await admitToJobChat(tx, job.id, crewOf(job));
  await notify(tx, userIds, { type, byUserId, job });
}

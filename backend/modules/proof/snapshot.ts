import { listSignedAffidavits } from '../affidavits/queries';
import { receiptOf } from '../captures/queries';
import { lockVisibleJob } from '../jobs/history';
import { loadJobDetail } from '../jobs/queries';
import { PACKET_FORMAT, type Manifest, type Records } from './format';
import type { Member, Tx } from '@/backend/core/context';
import { readOrganization } from '@/backend/modules/people/me';
import type { SignedAffidavit } from '@/domain/affidavit';
import type { JobDetail } from '@/domain/job';
import type { Organization } from '@/domain/people';

/** All that the database holds of a job at one moment. */
export interface Snapshot {
  about: Omit<Manifest, 'files'>;
  organization: Organization;
  job: JobDetail;
  records: Records;
  affidavits: SignedAffidavit[];
  /** The number of the history entry of each capture and affidavit, by its id. */
  entryOf: Record<string, number>;
}

export async function takeSnapshot(tx: Tx, actor: Member, jobId: string): Promise<Snapshot> {
  const { db } = tx;
  const row = await lockVisibleJob(tx, actor, jobId);
  const job = await loadJobDetail(db, row);
  const captures = db.selectFrom('captures').where('jobId', '=', jobId);
  const historyHead = { seq: row.historySeq, hash: row.historyHead };
  return {
    about: { packetFormat: PACKET_FORMAT, jobId, exportedAt: tx.now, exportedBy: actor.id, historyHead },
    organization: await readOrganization(db, row.orgId),
    job,
    records: {
      history: job.history,
      captures: (await captures.selectAll().orderBy('seq').execute()).map(receiptOf),
      devices: await db.selectFrom('deviceKeys').selectAll().where('id', 'in', captures.select('deviceId')).execute(),
      people: Object.entries(job.names).map(([id, name]) => ({ id, name })),
    },
    affidavits: await listSignedAffidavits(db, jobId),
    entryOf: Object.fromEntries(
      job.history.flatMap(({ seq, event }) =>
        event.type === 'captured' || event.type === 'signed' ? [[event.id, seq]] : [],
      ),
    ),
  };
}

import type { Db } from '@/backend/core/schema';
import type { Affidavit } from '@/domain/job';

export async function listAffidavits(db: Db, jobId: string): Promise<Affidavit[]> {
  return [];
}

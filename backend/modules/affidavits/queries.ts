import { prepared } from '@/backend/core/prepared';
import type { Db } from '@/backend/core/schema';
import type { AffidavitFacts, SignedAffidavit } from '@/domain/affidavit';
import type { Strokes } from '@/domain/affidavitSignature';
import type { Affidavit } from '@/domain/job';
import { nameOf } from '@/domain/vocabulary';

export interface AffidavitRow {
  id: string;
  jobId: string;
  /** Its place among the job's affidavits, from 1. Only the last can be a draft. */
  number: number;
  signerId: string;
  details: string;
  /** The serving attempt that `details` speak of. */
  attemptId: string | null;
  /** The rest is null in a draft, and is written once, on signing. */
  signedAt: string | null;
  pdfKey: string | null;
  sha256: string | null;
  drawnBy: SignedAffidavit['drawnBy'] | null;
  evidenceIds: string | null;
  factsDigest: string | null;
  facts: string | null;
  signatureStrokes: string | null;
}

declare module '@/backend/core/schema' {
  interface Database {
    affidavits: AffidavitRow;
  }
}

export function findAffidavit(db: Db, id: string): Promise<AffidavitRow | undefined> {
  return db.selectFrom('affidavits').selectAll().where('id', '=', id).executeTakeFirst();
}

const affidavitsOf = prepared<{ jobId: string }>()((db, { jobId }) =>
  db
    .selectFrom('affidavits')
    .innerJoin('users', 'users.id', 'affidavits.signerId')
    .select(['affidavits.id', 'jobId', 'signerId', 'signedAt', 'pdfKey', 'sha256', 'evidenceIds'])
    .select(['displayName', 'email'])
    .where('jobId', '=', jobId)
    .orderBy('number'),
);

/** Oldest first. */
export async function listAffidavits(db: Db, jobId: string): Promise<Affidavit[]> {
  const rows = await affidavitsOf(db, { jobId });
  return rows.map(({ displayName, email, evidenceIds, ...row }, index) => ({
    ...row,
    signerName: nameOf({ displayName, email }),
    state: row.signedAt ? 'signed' : 'draft',
    superseded: Boolean(rows[index + 1]?.signedAt),
    evidenceIds: JSON.parse(evidenceIds ?? '[]') as string[],
  }));
}

async function withFrozenFacts(db: Db, affidavit: Affidavit): Promise<SignedAffidavit> {
  const { facts, factsDigest, signatureStrokes, drawnBy } = (await findAffidavit(db, affidavit.id))!;
  return {
    ...affidavit,
    facts: JSON.parse(facts!) as AffidavitFacts,
    factsDigest: factsDigest!,
    signatureStrokes: JSON.parse(signatureStrokes!) as Strokes,
    drawnBy: drawnBy!,
  };
}

export async function readSigned(db: Db, { id, jobId }: Pick<Affidavit, 'id' | 'jobId'>): Promise<SignedAffidavit> {
  return withFrozenFacts(
    db,
    (await listAffidavits(db, jobId)).find((affidavit) => affidavit.id === id)!,
  );
}

/** Oldest first. */
export async function listSignedAffidavits(db: Db, jobId: string): Promise<SignedAffidavit[]> {
  const signed: SignedAffidavit[] = [];
  for (const affidavit of await listAffidavits(db, jobId)) {
    if (affidavit.signedAt) signed.push(await withFrozenFacts(db, affidavit));
  }
  return signed;
}

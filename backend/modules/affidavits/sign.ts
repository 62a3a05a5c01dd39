import { spool, type SpooledFile } from '../evidence/spool';
import { storeFile } from '../evidence/store';
import { throwIfRefused } from '../jobs/guard';
import { lockVisibleJob, recordEvents, statusEvents } from '../jobs/history';
import { loadJobDetail } from '../jobs/queries';
import { announce } from '../notifications/announce';
import { digestOf, gatherFacts } from './facts';
import { findAffidavit, readSigned, type AffidavitRow } from './queries';
import { viewersOf, visibleJob, noSuchJob } from '@/backend/core/access';
import type { Context, Member, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import type { Db, JobRow } from '@/backend/core/schema';
import type { AffidavitFacts, SignedAffidavit, SignInput } from '@/domain/affidavit';
import { affidavitDocument } from '@/domain/affidavitDocument';
import { signatureProblem, type Strokes } from '@/domain/affidavitSignature';
import { canonicalJson } from '@/domain/canonical';
import { refusalOf } from '@/domain/jobRules';

/** Missing and invisible get the same answer. */
export async function visibleAffidavit(
  db: Db,
  actor: Member,
  id: string,
): Promise<{ affidavit: AffidavitRow; job: JobRow }> {
  const affidavit = await findAffidavit(db, id);
  if (!affidavit) throw noSuchJob();
  return { affidavit, job: await visibleJob(db, actor, affidavit.jobId) };
}

/** The facts that this request would sign, or null if the same request has already signed them. */
async function factsToSign(
  tx: Tx,
  actor: Member,
  id: string,
  { factsDigest, signatureStrokes }: SignInput,
): Promise<AffidavitFacts | null> {
  const { affidavit, job } = await visibleAffidavit(tx.db, actor, id);
  if (affidavit.signedAt) {
    if (affidavit.factsDigest === factsDigest && affidavit.signatureStrokes === canonicalJson(signatureStrokes))
      return null;
    throw new AppError(
      'wrongState',
      'This affidavit is already signed. A dispatcher can reopen the job for a correction.',
    );
  }
  const detail = await loadJobDetail(tx.db, job);
  throwIfRefused(refusalOf(actor, detail, 'signAffidavit'));
  const facts = await gatherFacts(tx, detail, affidavit);
  if (digestOf(facts) !== factsDigest) throw new AppError('staleFacts');
  return facts;
}

async function drawPdf(ctx: Context, facts: AffidavitFacts, strokes: Strokes): Promise<SpooledFile> {
  const { drawAffidavit } = await import('./pdf');
  return spool(ctx, [await drawAffidavit(affidavitDocument(facts), strokes, ctx.now())]);
}

/** The facts are checked before the PDF is made and again after, so that no lock is held meanwhile. */
export async function signAffidavit(
  ctx: Context,
  actor: Member,
  { id, jobId }: AffidavitRow,
  input: SignInput,
  sent: SpooledFile | null,
): Promise<SignedAffidavit> {
  const { factsDigest, signatureStrokes } = input;
  const problem = signatureProblem(signatureStrokes);
  if (problem) throw new AppError('ruleViolated', problem, { fields: { signatureStrokes: problem } });
  const check = async (tx: Tx): Promise<{ job: JobRow; facts: AffidavitFacts | null }> => ({
    job: await lockVisibleJob(tx, actor, jobId),
    facts: await factsToSign(tx, actor, id, input),
  });
  const previewed = (await ctx.write(check)).facts;
  if (!previewed) return readSigned(ctx.db, { id, jobId });

  const pdf = sent ?? (await drawPdf(ctx, previewed, signatureStrokes));
  await storeFile(ctx, 'affidavits', pdf, async (tx, { key, claim }) => {
    const { job, facts } = await check(tx);
    if (!facts) return;
    await claim();
    await tx.db
      .updateTable('affidavits')
      .set({
        signedAt: tx.now,
        pdfKey: key,
        sha256: pdf.sha256,
        drawnBy: sent ? 'device' : 'server',
        evidenceIds: JSON.stringify(facts.evidence.map((item) => item.id)),
        facts: canonicalJson(facts),
        factsDigest,
        signatureStrokes: canonicalJson(signatureStrokes),
      })
      .where('id', '=', id)
      .execute();
    const completed = await recordEvents(tx, job, actor.id, [
      { type: 'signed', id, sha256: pdf.sha256, factsDigest },
      ...statusEvents(job.status, ['Completed'], 'signAffidavit'),
    ]);
    const others = (await viewersOf(tx.db, completed)).filter((userId) => userId !== actor.id);
    await announce(tx, actor.id, completed, 'completed', others);
  });
  return readSigned(ctx.db, { id, jobId });
}

import { randomUUID } from 'node:crypto';
import { lockForAction } from '../jobs/guard';
import { digestOf, gatherFacts } from './facts';
import { findAffidavit, listAffidavits, type AffidavitRow } from './queries';
import type { Context, Member, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import type { AffidavitDetails, AffidavitDraft } from '@/domain/affidavit';
import { affidavitDocument } from '@/domain/affidavitDocument';
import { servingAttempt } from '@/domain/jobRules';

/** What the signer entered before, so long as it speaks of the same service. A correction is signed somewhere anew. */
function detailsFrom(
  last: AffidavitRow | undefined,
  signerId: string,
  attemptId: string | null,
): Partial<AffidavitDetails> {
  if (last?.signerId !== signerId || last.attemptId !== attemptId) return {};
  const details = JSON.parse(last.details) as Partial<AffidavitDetails>;
  return last.signedAt ? { ...details, signedIn: null } : details;
}

async function saveDraft(
  tx: Tx,
  actor: Member,
  jobId: string,
  given: Partial<AffidavitDetails>,
): Promise<Omit<AffidavitDraft, 'undrawable'>> {
  const { detail } = await lockForAction(tx, actor, jobId, 'signAffidavit');
  const newest = detail.affidavits.at(-1);
  const last = newest && (await findAffidavit(tx.db, newest.id));
  const open = last?.signedAt === null ? last : undefined;
  const attemptId = servingAttempt(detail.attempts)?.id ?? null;
  const draft = {
    id: open?.signerId === actor.id ? open.id : randomUUID(),
    signerId: actor.id,
    attemptId,
    details: JSON.stringify({ ...detailsFrom(last, actor.id, attemptId), ...given }),
  };
  await tx.db
    .insertInto('affidavits')
    .values({ ...draft, jobId, number: open?.number ?? detail.affidavits.length + 1 })
    .onConflict((conflict) => conflict.columns(['jobId', 'number']).doUpdateSet(draft))
    .execute();

  const facts = await gatherFacts(tx, detail, draft);
  if (given.mailedOn && given.mailedOn > facts.signedOn) {
    const message = 'The date mailed cannot be in the future.';
    throw new AppError('invalid', message, { fields: { mailedOn: message } });
  }
  return {
    ...(await listAffidavits(tx.db, jobId)).at(-1)!,
    facts,
    factsDigest: digestOf(facts),
  };
}

/** A job has one draft at a time. Asking again gives the same one, with the facts as they now are. */
export async function draftAffidavit(
  ctx: Context,
  actor: Member,
  jobId: string,
  given: Partial<AffidavitDetails>,
): Promise<AffidavitDraft> {
  const draft = await ctx.write((tx) => saveDraft(tx, actor, jobId, given));
  const { inDrawableLetters } = await import('./fonts');
  return { ...draft, undrawable: inDrawableLetters(affidavitDocument(draft.facts)).undrawable };
}

import type { AffidavitDraft, SignedAffidavit } from '@/domain/affidavit';
import type { Strokes } from '@/domain/affidavitSignature';
import { files } from '@/services/files';
import { printAffidavit } from '@/services/printer';
import { unreachable } from './api';
import { postForm } from './postForm';
import { toHex } from '@/utils/hex';

/** Signs exactly the facts of this draft. If the reply is lost, the same call again gives the same affidavit. */
export async function signDraft(draft: AffidavitDraft, strokes: Strokes): Promise<SignedAffidavit> {
  const { id, facts, factsDigest, signerId } = draft;
  const pdf = await printAffidavit?.(facts, strokes).catch((cause: unknown) => {
    throw new Error('This device could not make the PDF. Check that it has free space, and try again.', { cause });
  });
  const fields = {
    factsDigest,
    signatureStrokes: JSON.stringify(strokes),
    ...(pdf && { sha256: toHex(await files.sha256(pdf)) }),
  };
  const file = pdf && { mimeType: 'application/pdf', content: pdf };
  const signed = await postForm<SignedAffidavit>(`/affidavits/${id}/sign`, { fields, file }, signerId);
  if (signed.factsDigest !== factsDigest) throw unreachable();
  return signed;
}

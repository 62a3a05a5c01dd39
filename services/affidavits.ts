import { bytesToHex } from '@noble/hashes/utils.js';
import type { AffidavitDraft, SignedAffidavit } from '@/domain/affidavit';
import type { Strokes } from '@/domain/affidavitSignature';
import { files } from '@/services/files';
import { printAffidavit } from '@/services/printer';
import { upload } from '@/services/upload';
import { api, readReply, unreachable } from './api';
import { cannotConnect } from './downloadReply';
import type { Bytes } from './files.types';
import { multipart } from './multipart';
import { STALL_MS } from './queue/exchange';

async function postForm<Reply>(path: string, boundary: string, body: Bytes, token: string): Promise<Reply> {
  const stall = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const expectMore = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), STALL_MS);
  };
  expectMore();
  const { status, text } = await upload({
    method: 'POST',
    url: api.url(path),
    headers: { authorization: `Bearer ${token}`, 'content-type': `multipart/form-data; boundary=${boundary}` },
    body,
    signal: stall.signal,
    onProgress: expectMore,
  })
    .catch(cannotConnect)
    .finally(() => clearTimeout(timer));
  return readReply(status, text);
}

/** Signs exactly the facts of this draft. If the reply is lost, the same call again gives the same affidavit. */
export async function signDraft(draft: AffidavitDraft, strokes: Strokes): Promise<SignedAffidavit> {
  const { id, facts, factsDigest, signerId } = draft;
  const pdf = await printAffidavit?.(facts, strokes).catch((cause: unknown) => {
    throw new Error('This device could not make the PDF. Check that it has free space, and try again.', { cause });
  });
  const fields = {
    factsDigest,
    signatureStrokes: JSON.stringify(strokes),
    ...(pdf && { sha256: bytesToHex(new Uint8Array(await files.sha256(pdf))) }),
  };
  const boundary = `facts-${factsDigest}`;
  const body = multipart(boundary, fields, pdf ? { mimeType: 'application/pdf', content: pdf } : undefined);
  const send = (token: string): Promise<SignedAffidavit> => postForm(`/affidavits/${id}/sign`, boundary, body, token);
  const signed = await api.authorized(send, signerId);
  if (signed.factsDigest !== factsDigest) throw unreachable();
  return signed;
}

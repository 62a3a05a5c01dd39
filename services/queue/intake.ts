/** The checks that an item passes before it is queued, so that the user hears of a problem while still at the door. */
import { captureInputs } from '@/domain/capture';
import { fileRefusal, sniffFile, TOO_MANY_BYTES } from '@/domain/fileType';
import { LIMITS, type FileType } from '@/domain/limits';
import type { CaptureKind } from '@/domain/vocabulary';
import type { Bytes, Files, LocalFile } from '../files.types';
import { OutboxError, type Capture } from './entry';
import { toHex } from '@/utils/hex';

export interface CheckedFile {
  bytes: Bytes;
  mimeType: FileType;
  sha256: string;
}

function unreadable(cause: unknown): never {
  throw new OutboxError('That file could not be read. Choose it again.', { cause });
}

export async function checkFile(files: Files, source: LocalFile): Promise<CheckedFile> {
  const opened = await files.open(source).catch(unreadable);
  if (opened.sizeBytes > LIMITS.fileBytes) throw new OutboxError(TOO_MANY_BYTES.message);
  const bytes = await opened.bytes().catch(unreadable);
  const refusal = fileRefusal(bytes, bytes.length);
  if (refusal) throw new OutboxError(refusal.message);
  const mimeType = sniffFile(bytes) as FileType;
  return { bytes, mimeType, sha256: toHex(await files.sha256(bytes)) };
}

/** Puts the input through the schema that the server will use, so that what is signed is what is stored. */
export function checkCapture(kind: CaptureKind, input: object): Capture {
  const parsed = captureInputs[kind].safeParse(input);
  if (!parsed.success) throw new OutboxError(parsed.error.issues[0]?.message);
  return { kind, input: parsed.data } as Capture;
}

/** The checks that an item passes before it is queued, so that the user hears of a problem while still at the door. */
import { captureInputs } from '@/domain/capture';
import { ERRORS } from '@/domain/errors';
import { FILE_TYPES, LIMITS, type FileType } from '@/domain/limits';
import type { CaptureKind } from '@/domain/vocabulary';
import type { Bytes, Files, LocalFile } from '../files.types';
import { OutboxError, type Capture } from './entry';

const FORMATS: Record<FileType, { extension: string; opening: number[] }> = {
  'application/pdf': { extension: 'pdf', opening: [0x25, 0x50, 0x44, 0x46] },
  'image/jpeg': { extension: 'jpg', opening: [0xff, 0xd8, 0xff] },
  'image/png': { extension: 'png', opening: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a] },
};

export interface CheckedFile {
  bytes: Bytes;
  mimeType: FileType;
  sha256: string;
}

export function extensionOf(type: FileType): string {
  return FORMATS[type].extension;
}

function unreadable(cause: unknown): never {
  throw new OutboxError('That file could not be read. Choose it again.', { cause });
}

export async function checkFile(files: Files, source: LocalFile): Promise<CheckedFile> {
  const opened = await files.open(source).catch(unreadable);
  if (opened.sizeBytes > LIMITS.fileBytes) {
    throw new OutboxError(`That file is over the limit of ${LIMITS.fileBytes / 2 ** 20} MB.`);
  }
  const bytes = await opened.bytes().catch(unreadable);
  if (bytes.length === 0) throw new OutboxError('That file is empty.');
  const mimeType = FILE_TYPES.find((type) => FORMATS[type].opening.every((byte, index) => bytes[index] === byte));
  if (!mimeType) throw new OutboxError(ERRORS.unsupportedType.message);
  const digest = new Uint8Array(await files.sha256(bytes));
  return { bytes, mimeType, sha256: Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('') };
}

/** Puts the input through the schema that the server will use, so that what is signed is what is stored. */
export function checkCapture(kind: CaptureKind, input: object): Capture {
  const parsed = captureInputs[kind].safeParse(input);
  if (!parsed.success) throw new OutboxError(parsed.error.issues[0]?.message);
  return { kind, input: parsed.data } as Capture;
}

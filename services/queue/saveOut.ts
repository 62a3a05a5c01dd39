/** Hands the user a copy of an item that cannot be sent, so that it can reach the firm some other way. */
import { nameForType } from '@/domain/fileType';
import { captureStatement } from '@/domain/signing';
import type { Files } from '../files.types';
import { utf8 } from '../multipart';
import { OutboxError, type StoredEntry } from './entry';

export async function saveFileOut(files: Files, entry: StoredEntry): Promise<void> {
  const size = entry.file && (await files.size(entry.file.path));
  if (entry.kind !== 'evidence' || !entry.file || !size) throw new OutboxError('Its file is no longer on this device.');
  const { path, mimeType } = entry.file;
  await files.handOver(nameForType(entry.input.fileName, mimeType), await files.read(path, 0, size), mimeType);
}

/** With the exact text that was signed, so that the copy can be checked against the device's key. */
export function saveDetailsOut(files: Files, entry: StoredEntry): Promise<void> {
  const { kind, userId, jobId, jobLabel, input, failure } = entry;
  const statement = captureStatement(kind, userId, jobId, input);
  const text = JSON.stringify({ kind, job: jobLabel, jobId, userId, ...input, failure, statement }, null, 2);
  return files.handOver(`${kind}-${entry.id}.json`, utf8(text), 'application/json');
}

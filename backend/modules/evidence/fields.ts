import * as z from 'zod';
import { evidenceInput } from '@/domain/capture';
import { uuid } from '@/domain/fields';

const { at, ...captured } = evidenceInput.shape;

/** What comes with a file, in a form or in a resumable upload's metadata. */
export const evidenceFields = z
  .object({ jobId: uuid, takenAt: at, ...captured })
  .partial({ fileName: true, sha256: true });
export type EvidenceFields = z.infer<typeof evidenceFields>;

const NUMBERS = ['lat', 'lng', 'accuracyM', 'exifLat', 'exifLng'];
const BOOLEANS = ['approximate', 'mocked'];

function typed(name: string, text: string): unknown {
  if (NUMBERS.includes(name) && /^[-+\d.e]+$/i.test(text)) return Number(text);
  if (BOOLEANS.includes(name) && /^(true|false)$/.test(text)) return text === 'true';
  return text || undefined;
}

/** A form has only text. An empty field is a missing one, never a zero. */
export function typedFields(fields: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      typeof value === 'string' ? typed(name, value.trim()) : value,
    ]),
  );
}

/** A backup is a ZIP of `tables/NAME.ndjson`, `files/KEY` and, last, `manifest.json`. It suits either database. */
import { createHash } from 'node:crypto';
import * as z from 'zod';

export const BACKUP_FORMAT = 1;
export const MANIFEST = 'manifest.json';

const digest = { sha256: z.string(), sizeBytes: z.number() };

export const manifestSchema = z.object({
  format: z.number(),
  createdAt: z.string(),
  schemaVersion: z.int().min(1),
  tables: z.array(z.object({ name: z.string().regex(/^\w+$/), ...digest })),
  files: z.array(z.object({ key: z.string().regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/), ...digest })),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const tableEntry = (name: string): string => `tables/${name}.ndjson`;
export const fileEntry = (key: string): string => `files/${key}`;

export interface Digest {
  sha256: string;
  sizeBytes: number;
}

/** Hashes a stream, handing each chunk on as it passes. */
export async function digestOf(source: AsyncIterable<Buffer>, pass?: (chunk: Buffer) => unknown): Promise<Digest> {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  for await (const chunk of source) {
    hash.update(chunk);
    sizeBytes += chunk.length;
    await pass?.(chunk);
  }
  return { sha256: hash.digest('hex'), sizeBytes };
}

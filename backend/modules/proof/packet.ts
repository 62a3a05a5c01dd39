/** Writes a job's proof packet. */
import type { Writable } from 'node:stream';
import { csvHead, csvRows, fieldColumns, LOCATION_COLUMNS, type Columns } from '../captures/csv';
import { uncachedStampedCopyOf } from '../evidence/copies';
import { audit } from './audit';
import { affidavitPath, factsPath, originalPath, PATHS, recordPath, stampedPath, sumsLines } from './format';
import { keyToPem, signatureToDer } from './opensslForms';
import type { Snapshot } from './snapshot';
import { summaryPage } from './summary';
import { writeZip, type ZipWriter } from './zipWriter';
import type { Context } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import { canonicalJson } from '@/domain/canonical';
import type { Attempt } from '@/domain/captureRecords';
import { hasStamp } from '@/domain/evidence';
import { formatMoment } from '@/domain/time';

function attemptsCsv({ job, organization }: Snapshot): string {
  const columns: Columns<Attempt> = {
    localTime: ({ at }) => formatMoment(at, organization.timeZone),
    ...fieldColumns('outcome', 'address', 'notes', 'personServed', 'capacity', 'substituteDescription'),
    ...fieldColumns('noPhotoReason', 'counts', 'voidedAt', 'voidReason'),
    ...LOCATION_COLUMNS,
  };
  return csvHead(columns) + csvRows(columns, job.attempts);
}

/** A lost file must not cost the rest of the proof: the audit names it. One deleted since the snapshot spoils the packet. */
async function addStored({ storage, db }: Context, zip: ZipWriter, path: string, key: string): Promise<void> {
  const stream = await storage.open(key);
  if (stream) return zip.add(path, stream);
  const registered = await db.selectFrom('files').select('key').where('key', '=', key).executeTakeFirst();
  if (!registered) throw new AppError('staleVersion');
}

async function addEvidence(ctx: Context, zip: ZipWriter, { job, entryOf }: Snapshot): Promise<void> {
  for (const item of job.evidence.filter(({ deletedAt }) => !deletedAt)) {
    const seq = entryOf[item.id]!;
    const path = originalPath(seq, item.sha256, item.mimeType);
    await addStored(ctx, zip, path, item.objectKey);
    if (!hasStamp(item) || zip.hashes.get(path) !== item.sha256) continue;
    const stamped = await uncachedStampedCopyOf(ctx, item).catch((error: unknown) => {
      const cannotBeDrawn = error instanceof AppError && error.code === 'ruleViolated';
      if (!cannotBeDrawn) throw error;
    });
    if (stamped) await zip.add(stampedPath(seq, item.sha256), stamped);
  }
}

async function seal({ keys }: Context, zip: ZipWriter, { about }: Snapshot): Promise<void> {
  await zip.add(PATHS.serverKey, keyToPem(keys.publicKey));
  const manifest = `${JSON.stringify({ ...about, files: Object.fromEntries(zip.hashes) }, null, 2)}\n`;
  await zip.add(PATHS.manifest, manifest);
  await zip.add(PATHS.signature, signatureToDer(keys.sign(manifest)));
  await zip.add(PATHS.sums, sumsLines(zip.hashes).join(''));
}

export function writePacket(ctx: Context, snapshot: Snapshot, target: Writable): Promise<void> {
  const { about, records, affidavits, entryOf } = snapshot;
  return writeZip(target, new Date(about.exportedAt), async (zip) => {
    for (const [name, lines] of Object.entries(records)) {
      await zip.add(recordPath(name), lines.map((line) => `${canonicalJson(line)}\n`).join(''));
    }
    await zip.add(PATHS.attempts, attemptsCsv(snapshot));
    for (const { id, pdfKey, facts } of affidavits) {
      await addStored(ctx, zip, affidavitPath(entryOf[id]!), pdfKey!);
      await zip.add(factsPath(entryOf[id]!), canonicalJson(facts));
    }
    await addEvidence(ctx, zip, snapshot);

    // So that the firm hears of damage from its own packet, and not from the other side's expert.
    const { hashes } = zip;
    const printed = affidavits.map(({ facts }) => facts);
    const faults = await audit({ ...about, ...records, hashes, affidavits: printed, serverKey: ctx.keys.publicKey });
    if (faults.length > 0) ctx.log.error(`The record of job ${about.jobId} is damaged. ${faults[0]}`);
    await zip.add(PATHS.summary, summaryPage(snapshot, { hashes, faults, fingerprint: ctx.keys.fingerprint }));
    await seal(ctx, zip, snapshot);
  });
}

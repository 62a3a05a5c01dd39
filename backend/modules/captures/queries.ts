import type { SelectQueryBuilder } from 'kysely';
import { prepared } from '@/backend/core/prepared';
import type { CaptureRow, Database, Db } from '@/backend/core/schema';
import type { Attempt, CaptureRecords, Evidence, LocationRecord, Scan } from '@/domain/captureRecords';
import type { FileType } from '@/domain/limits';
import type { Receipt, Statement } from '@/domain/signing';
import { nameOf, type CaptureKind, type Flag } from '@/domain/vocabulary';

/** What the server works out about each kind on receipt. */
export interface Findings {
  attempt: { address: string };
  scan: { expectedBarcode: string | null; matched: boolean };
  evidence: { objectKey: string; mimeType: FileType; sizeBytes: number };
}

export interface NamedCapture extends CaptureRow {
  displayName: string | null;
  email: string | null;
  deviceName: string | null;
}

/** Captures with their author's and device's present names, ready for `toRecord`. */
export function namedCaptures(db: Db): SelectQueryBuilder<Database, 'captures', NamedCapture> {
  return db
    .selectFrom('captures')
    .innerJoin('users', 'users.id', 'captures.byUserId')
    .leftJoin('deviceKeys', 'deviceKeys.id', 'captures.deviceId')
    .leftJoin('sessions', 'sessions.id', 'captures.sessionId')
    .selectAll('captures')
    .select((eb) => [
      'users.displayName',
      'users.email',
      eb.fn.coalesce('deviceKeys.name', 'sessions.deviceName').as('deviceName'),
    ]) as never;
}

export function receiptOf(row: Omit<CaptureRow, 'seq'>): Receipt {
  const { statement, publicKey, signature, sessionId, receivedAt, clockOffsetMs } = row;
  return {
    statement,
    publicKey,
    signature,
    sessionId,
    receivedAt,
    clockOffsetMs,
    late: row.late === 1,
    flags: JSON.parse(row.flags) as Flag[],
    findings: JSON.parse(row.findings) as Receipt['findings'],
  };
}

export function toLocationRecord(row: NamedCapture, said = JSON.parse(row.statement) as Statement): LocationRecord {
  return {
    id: row.id,
    jobId: row.jobId,
    byUserId: row.byUserId,
    byName: nameOf(row),
    sessionId: row.sessionId,
    deviceId: row.deviceId,
    deviceName: row.deviceName,
    at: said.at,
    timeZone: said.timeZone ?? null,
    receivedAt: row.receivedAt,
    clockOffsetMs: row.clockOffsetMs,
    lat: said.lat ?? null,
    lng: said.lng ?? null,
    accuracyM: said.accuracyM ?? null,
    fixAt: said.fixAt ?? null,
    approximate: said.approximate ?? false,
    mocked: said.mocked ?? false,
    noLocationCause: said.noLocationCause ?? null,
    noLocationNote: said.noLocationNote ?? null,
    late: row.late === 1,
    flags: JSON.parse(row.flags) as Flag[],
  };
}

type Details<Kind extends CaptureKind> = Omit<CaptureRecords[Kind], keyof LocationRecord>;

const DETAILS: {
  [Kind in CaptureKind]: (said: Statement<Kind>, found: Findings[Kind], row: CaptureRow) => Details<Kind>;
} = {
  attempt: (said, { address }, row) => ({
    outcome: said.outcome!,
    notes: said.notes ?? '',
    substituteDescription: said.substituteDescription ?? null,
    personServed: said.personServed ?? null,
    capacity: said.capacity ?? null,
    noPhotoReason: said.noPhotoReason ?? null,
    address,
    counts: row.counts === 1,
    voidedAt: row.withdrawnAt,
    voidReason: row.withdrawnReason,
  }),
  scan: (said, { expectedBarcode, matched }) => ({
    code: said.code!,
    format: said.format!,
    expectedBarcode,
    matched,
    confirmedMismatch: expectedBarcode !== null && !matched,
  }),
  evidence: (said, { objectKey, mimeType, sizeBytes }, row) => ({
    kind: mimeType === 'application/pdf' ? 'file' : 'photo',
    source: said.source ?? 'file',
    caption: said.caption ?? '',
    takenAt: said.at,
    attemptId: said.attemptId ?? null,
    fileName: said.fileName!,
    objectKey,
    mimeType,
    sizeBytes,
    sha256: said.sha256!,
    exifAt: said.exifAt ?? null,
    exifLat: said.exifLat ?? null,
    exifLng: said.exifLng ?? null,
    uploadState: 'done',
    deletedAt: row.withdrawnAt,
  }),
};

export function toRecord<Kind extends CaptureKind>(kind: Kind, row: NamedCapture): CaptureRecords[Kind] {
  const said = JSON.parse(row.statement) as Statement<Kind>;
  const details = DETAILS[kind](said, JSON.parse(row.findings) as Findings[Kind], row);
  return Object.assign(toLocationRecord(row, said as Statement), details) as CaptureRecords[Kind];
}

const captureById = prepared<{ kind: CaptureKind; id: string }>()((db, { kind, id }) =>
  namedCaptures(db).where('captures.id', '=', id).where('kind', '=', kind),
);
const capturesOfJob = prepared<{ jobId: string }>()((db, { jobId }) =>
  namedCaptures(db).where('jobId', '=', jobId).orderBy('at').orderBy('seq'),
);

/** The caller checks that the capture's job is visible. */
export async function findCapture<Kind extends CaptureKind>(
  db: Db,
  kind: Kind,
  id: string,
): Promise<CaptureRecords[Kind] | undefined> {
  const [row] = await captureById(db, { kind, id });
  return row && toRecord(kind, row);
}

/** Each kind in the order in which it happened. */
export async function listCaptures(
  db: Db,
  jobId: string,
): Promise<{ attempts: Attempt[]; scans: Scan[]; evidence: Evidence[] }> {
  const rows = await capturesOfJob(db, { jobId });
  const allOf = <Kind extends CaptureKind>(kind: Kind): CaptureRecords[Kind][] =>
    rows.filter((row) => row.kind === kind).map((row) => toRecord(kind, row));
  return { attempts: allOf('attempt'), scans: allOf('scan'), evidence: allOf('evidence') };
}

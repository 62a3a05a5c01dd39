/** Attempts, scans and evidence as the server answers with them. */
import * as z from 'zod';
import { FILE_TYPES } from './limits';
import { CAPTURE_KINDS, EVIDENCE_SOURCES, FLAGS, NO_LOCATION_CAUSES, OUTCOMES } from './vocabulary';

const text = z.string().nullable();
const number = z.number().nullable();

/** Who stood where and when, on which device. */
const locationRecord = z.object({
  id: z.string(),
  jobId: z.string(),
  byUserId: z.string(),
  byName: z.string(),
  sessionId: z.string(),
  /** The SHA-256 of the public key that signed the capture. Null unless the signature verified. */
  deviceId: text,
  deviceName: text,
  at: z.string(),
  timeZone: text,
  receivedAt: z.string(),
  /** The device's clock less the server's, when the capture was sent. */
  clockOffsetMs: number,
  lat: number,
  lng: number,
  accuracyM: number,
  fixAt: text,
  approximate: z.boolean(),
  mocked: z.boolean(),
  noLocationCause: z.enum(NO_LOCATION_CAUSES).nullable(),
  noLocationNote: text,
  late: z.boolean(),
  flags: z.array(z.enum(FLAGS)),
});
export type LocationRecord = z.infer<typeof locationRecord>;

export const attemptRecord = locationRecord.extend({
  outcome: z.enum(OUTCOMES),
  notes: z.string(),
  substituteDescription: text,
  personServed: text,
  capacity: text,
  noPhotoReason: text,
  address: z.string(),
  /** False once voided, while late, and for a serve that was returned for re-service. */
  counts: z.boolean(),
  voidedAt: text,
  voidReason: text,
});
export type Attempt = z.infer<typeof attemptRecord>;

export const scanRecord = locationRecord.extend({
  code: z.string(),
  format: z.string(),
  expectedBarcode: text,
  matched: z.boolean(),
  confirmedMismatch: z.boolean(),
});
export type Scan = z.infer<typeof scanRecord>;

export const evidenceRecord = locationRecord.extend({
  kind: z.enum(['photo', 'file']),
  source: z.enum(EVIDENCE_SOURCES),
  caption: z.string(),
  takenAt: z.string(),
  attemptId: text,
  fileName: z.string(),
  objectKey: z.string(),
  mimeType: z.enum(FILE_TYPES),
  sizeBytes: z.number(),
  sha256: z.string(),
  exifAt: text,
  exifLat: number,
  exifLng: number,
  uploadState: z.literal('done'),
  deletedAt: text,
});
export type Evidence = z.infer<typeof evidenceRecord>;

/** A row of `GET /me/locations`. */
export const ownLocationRecord = locationRecord.extend({
  kind: z.enum(CAPTURE_KINDS),
  exifLat: number,
  exifLng: number,
  /** Null once the user can no longer see the job. */
  job: z.object({ caseNumber: z.string(), recipientName: z.string() }).nullable(),
});
export type OwnLocation = z.infer<typeof ownLocationRecord>;

export interface CaptureRecords {
  attempt: Attempt;
  scan: Scan;
  evidence: Evidence;
}

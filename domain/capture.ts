/** What a device sends for an attempt, a scan or evidence. All three share one time, position and signature. */
import * as z from 'zod';
import {
  instant,
  latitude,
  line,
  longitude,
  orNull,
  paragraph,
  requiredLine,
  requiredParagraph,
  sha256Hex,
  uuid,
} from './fields';
import { LIMITS } from './limits';
import { EVIDENCE_SOURCES, NO_LOCATION_CAUSES, OUTCOMES, type CaptureKind } from './vocabulary';

const position = z.object({
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  accuracyM: z.number('Accuracy must be a number.').min(0, 'Accuracy cannot be negative.').nullish(),
  fixAt: instant('Fix time').nullish(),
  approximate: z.boolean().nullish(),
  mocked: z.boolean().nullish(),
  noLocationCause: z.enum(NO_LOCATION_CAUSES).nullish(),
  noLocationNote: orNull(paragraph('Explanation', 1000)),
});
export type Position = Partial<z.input<typeof position>>;

/** `at` and `timeZone` are the device's own, at the moment of capture. */
const frozen = position.extend({ id: uuid.optional(), at: instant('Time'), timeZone: orNull(line('Time zone', 64)) });

const hex = (bytes: number): z.ZodString => z.string().regex(new RegExp(`^[0-9a-f]{${bytes * 2}}$`));

/** Travels with a capture without being part of what was frozen. See signing.ts. */
const envelope = z.object({
  signerId: uuid.optional(),
  publicKey: hex(65).optional(),
  signature: z
    .string()
    .max(256)
    .regex(/^[\w+/=-]*$/)
    .optional(),
  sentAt: instant('Sending time').optional(),
});
export type Envelope = z.infer<typeof envelope>;

export const attemptContent = z
  .object({
    outcome: z.enum(OUTCOMES, 'Choose an outcome.'),
    notes: orNull(paragraph('Notes')),
    substituteDescription: orNull(paragraph('Description', 2000)),
    personServed: orNull(line('Person served')),
    capacity: orNull(line('Capacity')),
    noPhotoReason: orNull(paragraph('Reason for no photo', 1000)),
    /** The address that the device showed. */
    address: orNull(paragraph('Address', LIMITS.addressChars)),
  })
  .refine(
    ({ outcome, substituteDescription }) =>
      outcome !== 'substituteServed' || [...(substituteDescription ?? '')].length >= LIMITS.substituteDescriptionChars,
    {
      path: ['substituteDescription'],
      message: `Describe the person who took the papers, in at least ${LIMITS.substituteDescriptionChars} characters.`,
    },
  );

/** Codes are compared exactly, so nothing but the white space around them is removed. */
export const barcode = z
  .string('Barcode must be text.')
  .trim()
  .max(LIMITS.barcodeChars, `A barcode can have at most ${LIMITS.barcodeChars} characters.`);

const scanContent = z.object({
  code: barcode.min(1, 'The code is empty.'),
  format: requiredLine('Format', 40),
  /** What the device expected: null or empty for no code. Left out, the job's present code applies. */
  expectedBarcode: barcode
    .nullable()
    .transform((code) => code ?? '')
    .optional(),
  confirmedMismatch: z.boolean().nullish(),
});

const evidenceContent = z.object({
  caption: orNull(paragraph('Caption', 2000)),
  source: z.enum(EVIDENCE_SOURCES).optional(),
  fileName: requiredLine('File name', 255),
  sha256: sha256Hex,
  attemptId: uuid.nullish(),
  /** What an imported photo says of itself. Unverified, and its time may have no zone. */
  exifAt: orNull(line('EXIF time', 40)),
  exifLat: latitude.nullish(),
  exifLng: longitude.nullish(),
});

const common = frozen.extend(envelope.shape).shape;

function hasWholePair({ lat, lng }: Position): boolean {
  return (lat == null) === (lng == null);
}
const HALF_PAIR = { path: ['lat'], message: 'Send both lat and lng, or neither.' };

export const attemptInput = attemptContent.safeExtend(common).refine(hasWholePair, HALF_PAIR);
export const scanInput = scanContent.extend(common).refine(hasWholePair, HALF_PAIR);
/** The multipart form calls `at` `takenAt`, and carries `jobId` beside these. */
export const evidenceInput = evidenceContent.extend(common).refine(hasWholePair, HALF_PAIR);

export const captureInputs = { attempt: attemptInput, scan: scanInput, evidence: evidenceInput };

export type CaptureInput<Kind extends CaptureKind = CaptureKind> = z.input<(typeof captureInputs)[Kind]>;
export type ParsedCapture<Kind extends CaptureKind = CaptureKind> = z.output<(typeof captureInputs)[Kind]>;
export type CaptureContent<Kind extends CaptureKind> = z.input<
  { attempt: typeof attemptContent; scan: typeof scanContent; evidence: typeof evidenceContent }[Kind]
>;

export const voidInput = z.object({ reason: requiredParagraph('Reason', 1000) });

export type ScanResult = 'verified' | 'mismatch' | 'recorded';

export function scanResult(code: string, expected: string | null | undefined): ScanResult {
  if (!expected?.trim()) return 'recorded';
  return code.trim() === expected.trim() ? 'verified' : 'mismatch';
}

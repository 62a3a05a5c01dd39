import * as z from 'zod';
import { barcode } from './capture';
import { attemptRecord, evidenceRecord, scanRecord } from './captureRecords';
import {
  day,
  instant,
  latitude,
  longitude,
  orNull,
  pageQuery,
  paragraph,
  requiredLine,
  requiredParagraph,
  line,
  uuid,
} from './fields';
import { historyEntry } from './history';
import { LIMITS } from './limits';
import { PIN_PRECISIONS, PRIORITIES, STATUS_ACTIONS, STATUSES } from './vocabulary';

const jobFields = z.object({
  caseNumber: requiredLine('Case number'),
  court: requiredLine('Court', 300),
  plaintiff: requiredLine('Plaintiff', 1000),
  defendant: requiredLine('Defendant', 1000),
  recipientName: requiredLine('Recipient name', 300),
  address: requiredParagraph('Service address', LIMITS.addressChars),
  instructions: paragraph('Instructions'),
  dueDate: day('Due date'),
  priority: z.enum(PRIORITIES, 'Priority is normal or rush.'),
  /** Kept as it is, line ends and separators too, since a scan must match it exactly. */
  expectedBarcode: orNull(
    barcode.refine(
      (code) => !/[\0\ud800-\udfff]/u.test(code),
      'Expected barcode has a character that cannot be stored.',
    ),
  ),
  /** Titles of the papers, one to a line. */
  documents: orNull(paragraph('Documents', 4000)),
  /** A day, or a moment. */
  receivedAt: z.union([day('Date received'), instant('Date received')], 'Date received must be a date.').optional(),
});
export type JobField = keyof typeof jobFields.shape;

/** In a form, a date that was not chosen is empty. */
export const jobForm = jobFields.extend({
  dueDate: z.string().min(1, 'Due date is required.').pipe(jobFields.shape.dueDate),
  receivedAt: z
    .string()
    .transform((value) => value || undefined)
    .pipe(jobFields.shape.receivedAt),
});
export type JobFormOutput = z.output<typeof jobForm>;

const version = z.int('Send the version of the job that you are changing.').min(0);

/** With an `id`, a repeated request makes one job. */
export const jobInput = jobFields.extend({
  id: uuid.optional(),
  instructions: jobFields.shape.instructions.nullish().transform((text) => text ?? ''),
  receivedAt: jobFields.shape.receivedAt
    .nullable()
    .transform((day) => day ?? undefined)
    .optional(),
  priority: jobFields.shape.priority.default('normal'),
});
export type JobInput = z.output<typeof jobInput>;

export const jobEdit = jobFields.partial().extend({ version });
export type JobEdit = z.output<typeof jobEdit>;

export const assignInput = z.object({ assigneeId: uuid, version });
export const pinInput = z.object({ lat: latitude, lng: longitude, version });

const reasonText = paragraph('Reason', 1000);
export const reasonForms = {
  optional: z.object({ reason: reasonText }),
  required: z.object({ reason: reasonText.min(1, 'Reason is required.') }),
};

export const statusInput = z
  .object({ action: z.enum(STATUS_ACTIONS), version, reason: orNull(reasonText) })
  .refine(({ action, reason }) => action !== 'reopen' || reason, {
    path: ['reason'],
    message: 'Give a reason for reopening.',
  });
export type StatusInput = z.output<typeof statusInput>;

/** Open jobs come first, soonest due and rush on top; then closed ones, newest first. `due` matches open jobs only. */
export const jobQuery = pageQuery.extend({
  status: z.enum(STATUSES).optional(),
  assigneeId: uuid.optional(),
  due: z.enum(['today', 'overdue']).optional(),
  q: line('Search').optional(),
});
export type JobQuery = z.output<typeof jobQuery>;
export type JobFilters = Omit<JobQuery, 'limit' | 'cursor'>;

const text = z.string().nullable();

export const jobRecord = z.object({
  id: z.string(),
  orgId: z.string(),
  caseNumber: z.string(),
  court: z.string(),
  plaintiff: z.string(),
  defendant: z.string(),
  recipientName: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  pinPrecision: z.enum(PIN_PRECISIONS).nullable(),
  instructions: z.string(),
  dueDate: z.string(),
  priority: z.enum(PRIORITIES),
  expectedBarcode: text,
  documents: text,
  receivedAt: z.string(),
  status: z.enum(STATUSES),
  assigneeId: text,
  assigneeName: text,
  createdBy: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  version: z.number(),
});
export type Job = z.infer<typeof jobRecord>;

/** A row of `GET /jobs/pins`: the visible jobs that have a pin, in list order. */
export const jobPin = jobRecord
  .pick({ id: true, caseNumber: true, recipientName: true, address: true, dueDate: true, priority: true, status: true })
  .extend({ lat: z.number(), lng: z.number(), pinPrecision: z.enum(PIN_PRECISIONS) });
export type JobPin = z.infer<typeof jobPin>;

const statusEventRecord = z.object({
  id: z.string(),
  jobId: z.string(),
  fromStatus: z.enum(STATUSES).nullable(),
  toStatus: z.enum(STATUSES),
  byUserId: z.string(),
  at: z.string(),
});
export type StatusEvent = z.infer<typeof statusEventRecord>;

export const affidavitRecord = z.object({
  id: z.string(),
  jobId: z.string(),
  signerId: z.string(),
  signerName: z.string(),
  state: z.enum(['draft', 'signed']),
  signedAt: text,
  pdfKey: text,
  sha256: text,
  superseded: z.boolean(),
  /** The evidence that it lists, which can never be deleted once it is signed. */
  evidenceIds: z.array(z.string()),
});
export type Affidavit = z.infer<typeof affidavitRecord>;

/** The reply to reading a job, and to every change of one. */
export const jobDetail = jobRecord.extend({
  statusEvents: z.array(statusEventRecord),
  history: z.array(historyEntry),
  /** The name of everyone in `history`, by id. */
  names: z.record(z.string(), z.string()),
  assigneeActive: z.boolean(),
  attempts: z.array(attemptRecord),
  scans: z.array(scanRecord),
  evidence: z.array(evidenceRecord),
  affidavits: z.array(affidavitRecord),
});
export type JobDetail = z.infer<typeof jobDetail>;

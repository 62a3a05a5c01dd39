import type { Job, JobField } from '@/domain/job';
import { dayIn } from '@/domain/time';

/** The form's fields as typed. */
export type JobValues = Record<Exclude<JobField, 'priority'>, string> & Pick<Job, 'priority'>;

export const BLANK_JOB: JobValues = {
  caseNumber: '',
  court: '',
  plaintiff: '',
  defendant: '',
  recipientName: '',
  address: '',
  instructions: '',
  dueDate: '',
  priority: 'normal',
  documents: '',
  expectedBarcode: '',
  receivedAt: '',
};
const FIELDS = Object.keys(BLANK_JOB) as JobField[];

export function valuesOf(job: Job, zone: string): JobValues {
  const values = Object.fromEntries(FIELDS.map((field) => [field, job[field] ?? ''])) as JobValues;
  return { ...values, receivedAt: dayIn(zone, job.receivedAt) };
}

/** The start of a job for someone else in the same case. */
export function sameCaseAs(job: Job, zone: string): JobValues {
  const ownFields: JobField[] = ['recipientName', 'address', 'instructions', 'expectedBarcode', 'receivedAt'];
  return { ...valuesOf(job, zone), ...pickFields(BLANK_JOB, ownFields) };
}

export const changedFields = (from: JobValues, to: JobValues): JobField[] =>
  FIELDS.filter((field) => from[field] !== to[field]);

export function pickFields<Values extends Partial<Record<JobField, unknown>>>(
  values: Values,
  fields: JobField[],
): Partial<Values> {
  return Object.fromEntries(fields.map((field) => [field, values[field]])) as Partial<Values>;
}

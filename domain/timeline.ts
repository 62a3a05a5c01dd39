/** A job's history in plain words. */
import { titleOf } from './evidence';
import { formatPoint } from './geo';
import type { HistoryEvent } from './history';
import type { JobDetail, JobField } from './job';
import { countOf } from './text';
import { dayIn, formatDay, formatMoment } from './time';
import { FORMER_USER, OUTCOME_LABELS, STATUS_LABELS, type Status } from './vocabulary';

export const JOB_FIELD_LABELS: Record<JobField, string> = {
  caseNumber: 'Case number',
  court: 'Court',
  plaintiff: 'Plaintiff',
  defendant: 'Defendant',
  recipientName: 'Recipient name',
  address: 'Service address',
  instructions: 'Instructions',
  dueDate: 'Due date',
  priority: 'Priority',
  expectedBarcode: 'Expected barcode',
  documents: 'Documents',
  receivedAt: 'Date received',
};

/** One thing that someone did, which may have made several entries. */
export interface TimelineStep {
  seq: number;
  at: string;
  by: string;
  type: HistoryEvent['type'];
  title: string;
  details: string[];
  /** The state that it left the job in, if it moved it. */
  status: Status | null;
}

type Words = [title: string, ...details: (string | false | null | undefined)[]];
type EventOf<Type> = Extract<HistoryEvent, { type: Type }>;

const DEEDS: Record<string, string> = {
  accept: 'Job accepted',
  decline: 'Job declined',
  start: 'Job started',
  markNonServed: 'Marked non-served',
  cancel: 'Job cancelled',
  reopen: 'Job reopened',
  returnForService: 'Returned for re-service',
};
const SETBACKS = ['decline', 'cancel', 'reopen', 'returnForService'];

/** A capture that took longer than this to arrive also shows when it was made. */
const PROMPT_ARRIVAL_MS = 120_000;

function editWords({ changes }: EventOf<'edited'>, zone: string): Words {
  const shown = (field: JobField, value: string | number | null): string => {
    if (!value) return 'none';
    return field === 'dueDate' || field === 'receivedAt' ? formatDay(dayIn(zone, value)) : `“${value}”`;
  };
  const edits = (Object.keys(JOB_FIELD_LABELS) as JobField[]).flatMap((field) => {
    const change = changes[field];
    return change ? `${JOB_FIELD_LABELS[field]}: from ${shown(field, change.from)} to ${shown(field, change.to)}` : [];
  });
  if (edits.length > 0) return ['Job edited', ...edits];
  const { lat, lng } = changes;
  return ['Pin placed exactly', lat && lng && formatPoint({ lat: Number(lat.to), lng: Number(lng.to) })];
}

function captureWords(job: JobDetail, { id, late }: EventOf<'captured'>, zone: string): Words {
  const attempt = job.attempts.find((item) => item.id === id);
  const scan = job.scans.find((item) => item.id === id);
  const evidence = job.evidence.find((item) => item.id === id);
  const item = attempt ?? scan ?? evidence;
  const delayed = item && Math.abs(Date.parse(item.receivedAt) - Date.parse(item.at)) > PROMPT_ARRIVAL_MS;
  const notes = [delayed && `Captured ${formatMoment(item.at, zone)}`, late && 'Arrived after the job had moved on'];
  if (attempt) return [`Attempt logged: ${OUTCOME_LABELS[attempt.outcome].toLowerCase()}`, ...notes];
  if (scan) return ['Document scanned', scan.confirmedMismatch && 'The code was not the expected one', ...notes];
  return [evidence?.source === 'camera' ? 'Photo taken' : 'Evidence added', ...notes];
}

function wordsFor(job: JobDetail, event: HistoryEvent, zone: string): Words {
  const name = (id: string | null): string | null => id && (job.names[id] ?? FORMER_USER);
  switch (event.type) {
    case 'created':
      return ['Job created'];
    case 'edited':
      return editWords(event, zone);
    case 'assigned':
      return [
        event.to ? `Assigned to ${name(event.to)}` : 'Back with the office',
        event.from && `Was with ${name(event.from)}`,
      ];
    case 'status':
      return [`Moved to ${STATUS_LABELS[event.to]}`, event.reason && `Reason: ${event.reason}`];
    case 'captured':
      return captureWords(job, event, zone);
    case 'recounted':
      return [
        'Attempts recounted',
        event.counts
          ? `${countOf(event.ids.length, 'late attempt')} now counted`
          : 'The earlier serve no longer counts',
      ];
    case 'voided':
      return ['Attempt voided', `Reason: ${event.reason}`];
    case 'evidenceDeleted': {
      const evidence = job.evidence.find(({ id }) => id === event.id);
      return ['Evidence deleted', evidence && titleOf(evidence)];
    }
    case 'signed':
      return ['Affidavit signed'];
  }
}

/** Entries that only follow from another one, when they are written with it. */
function isConsequence(event: HistoryEvent, after: HistoryEvent['type']): boolean {
  if (event.type === 'status') return !(event.cause in DEEDS) || event.to === 'Unassigned';
  return event.type === 'recounted' ? event.counts : event.type === 'assigned' && after === 'recounted';
}

/** Oldest first. */
export function timelineOf(job: JobDetail, zone: string): TimelineStep[] {
  const steps: TimelineStep[] = [];
  for (const { seq, at, byUserId, event } of job.history) {
    const [title, ...details] = wordsFor(job, event, zone);
    let step = steps.at(-1);
    if (step?.at !== at || !isConsequence(event, step.type)) {
      step = { seq, at, by: job.names[byUserId] ?? FORMER_USER, type: event.type, title, details: [], status: null };
      steps.push(step);
    }
    step.details.push(...details.filter((detail) => typeof detail === 'string'));
    if (event.type === 'status') Object.assign(step, { status: event.to, title: DEEDS[event.cause] ?? step.title });
  }
  return steps;
}

/** Why the job stands where it does, if it was sent back or stopped. Whoever takes it up next needs that first. */
export function setbackOf({ history, names }: JobDetail): { title: string; reason: string | null } | null {
  const last = history.findLast(({ event }) => event.type === 'status');
  if (last?.event.type !== 'status') return null;
  const { cause, to, reason } = last.event;
  if (cause === 'memberLeft' && to === 'Unassigned') return { title: 'Its server has left the team', reason };
  return SETBACKS.includes(cause)
    ? { title: `${DEEDS[cause]} by ${names[last.byUserId] ?? FORMER_USER}`, reason }
    : null;
}

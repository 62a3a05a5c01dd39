/** The affidavit's words, written once. The preview, the phone's HTML and the server's PDF only lay them out. */
import { servingFact, type AffidavitFacts, type AttemptFact, type CaptureFact, type EvidenceFact } from './affidavit';
import { formatPoint, pointOf } from './geo';
import { countOf, onOneLine } from './text';
import { dayIn, formatDay, formatMoment, formatTime } from './time';
import { OUTCOME_LABELS } from './vocabulary';

/** US Letter with margins of an inch, in points. */
export const PAGE = { width: 612, height: 792, margin: 72 } as const;

export interface Line {
  label: string;
  value: string;
  /** A hash or an id, set in fixed width. */
  code?: boolean;
}

export type Block =
  | { kind: 'heading'; text: string }
  | { kind: 'paragraph'; number?: string; text: string }
  | { kind: 'lines'; title?: string; lines: Line[] };

export interface AffidavitDocument {
  title: string;
  court: string;
  plaintiff: string;
  defendant: string;
  caseNumber: string;
  /** What the signer swears to. */
  body: Block[];
  /** Kept on one page with the signature. */
  closing: { oath: string; executed: string; signer: string[] };
  /** Printed after the signature, so outside the oath. */
  annex: Block[];
  footer: string;
}

const sentence = (text: string): string => (/[.!?]$/.test(text) ? text : `${text}.`);
const heading = (text: string): Block => ({ kind: 'heading', text });
const paragraph = (text: string): Block => ({ kind: 'paragraph', text });

/** A fact nobody entered is left out. */
function lines(entries: [label: string, value: string | null | undefined, code?: true][], title?: string): Block[] {
  const given = entries.flatMap(([label, value, code]) => (value ? [{ label, value, code }] : []));
  return given.length > 0 ? [{ kind: 'lines', title, lines: given }] : [];
}

function position(capture: CaptureFact): string | null {
  const point = pointOf(capture);
  if (!point) return null;
  const accuracy = capture.accuracyM === null ? '' : ` (±${Math.ceil(capture.accuracyM)} m)`;
  return `${formatPoint(point)}${accuracy}`;
}

function attemptLines(attempt: AttemptFact, name: string, facts: AffidavitFacts): Block[] {
  // What the statement of service already says is not repeated; what the signer has since corrected still shows.
  const stated = facts.service?.attemptId === attempt.id ? facts.service : null;
  const asLogged = (fact: 'personServed' | 'capacity' | 'description'): string | null =>
    attempt[fact] === stated?.[fact] ? null : attempt[fact];
  const when = stated ? ', as logged' : '';
  return lines(
    [
      ['Outcome', OUTCOME_LABELS[attempt.outcome]],
      ['Made by', attempt.byName],
      ['Address', onOneLine(attempt.address)],
      ['Coordinates', position(attempt)],
      [`Person${when}`, asLogged('personServed')],
      [`Capacity${when}`, asLogged('capacity')],
      [`Description${when}`, asLogged('description')],
      ['Notes', attempt.notes],
      ['Remarks', attempt.remarks.join('\n')],
    ],
    `${name}: ${formatMoment(attempt.at, facts.timeZone)}`,
  );
}

function evidenceLines(item: EvidenceFact, index: number, { timeZone }: AffidavitFacts): Block[] {
  return lines(
    [
      ['Caption', item.caption],
      [item.source === 'camera' ? 'Taken' : 'Added', formatMoment(item.at, timeZone)],
      ['By', item.byName],
      [item.source === 'camera' ? 'Coordinates' : 'Added at', position(item)],
      ['Remarks', item.remarks.join('\n')],
      ['SHA-256', item.sha256, true],
    ],
    // The app names its photos by the time in UTC, which may be another day than the one printed below.
    `Item ${index + 1}: ${item.source === 'camera' ? 'Photograph' : item.fileName}`,
  );
}

function result(facts: AffidavitFacts): Block[] {
  const { recipientName, timeZone, service } = facts;
  const serve = servingFact(facts);
  if (!serve || !service) {
    return [paragraph(`I was unable to serve the documents on ${sentence(recipientName)}`)];
  }
  const when = `On ${formatDay(dayIn(timeZone, serve.at))}, at ${formatTime(serve.at, timeZone)}`;
  const manner =
    serve.outcome === 'posted'
      ? 'by posting them'
      : serve.outcome === 'substituteServed'
        ? 'by substitute service, leaving them with the person described below,'
        : 'by personal delivery';
  return [
    paragraph(`${when}, I served the documents on ${recipientName} ${manner} at ${sentence(onOneLine(serve.address))}`),
    ...lines([
      ['Person served', service.personServed],
      ['Capacity', service.capacity],
      ['Description', service.description],
    ]),
  ];
}

function mailing({ mailing: mail }: AffidavitFacts): Block[] {
  if (!mail) return [];
  const parts = [
    mail.on && `On ${formatDay(mail.on)},`,
    'I mailed a copy of the documents',
    mail.by && `by ${mail.by}`,
    mail.to && `to ${onOneLine(mail.to)}`,
  ];
  return [paragraph(sentence(parts.filter(Boolean).join(' ')))];
}

function statements(facts: AffidavitFacts): Block[] {
  const { documents, attempts, evidence } = facts;
  const received = `On ${formatDay(facts.receivedOn)}, ${facts.organization} received`;
  const forService = `for service on ${facts.recipientName} at ${onOneLine(facts.address)}`;
  const blocks = [
    paragraph('I am 18 years of age or over and not a party to this action.'),
    paragraph(
      documents.length > 0
        ? `${received} the following documents ${forService}: ${sentence(documents.join('; '))}`
        : `${received} documents ${sentence(forService)}`,
    ),
    ...result(facts),
    ...mailing(facts),
    paragraph(`I made ${countOf(attempts.length, 'attempt')} at service, as follows:`),
    ...attempts.flatMap((attempt, index) => attemptLines(attempt, `Attempt ${index + 1}`, facts)),
    ...(evidence.length > 0 ? [paragraph('The following evidence is kept with the record of this job:')] : []),
    ...evidence.flatMap((item, index) => evidenceLines(item, index, facts)),
  ];
  let count = 0;
  return blocks.map((block) => (block.kind === 'paragraph' ? { ...block, number: `${++count}.` } : block));
}

function firmRecords(facts: AffidavitFacts): Block[] {
  const { firmAttempts, voidedAttempts, organization } = facts;
  const blocks: Block[] = [];
  if (firmAttempts.length > 0) {
    blocks.push(
      paragraph(`These attempts are in the records of ${organization}. They are not part of the declaration.`),
      ...firmAttempts.flatMap((attempt, index) => attemptLines(attempt, `Record ${index + 1}`, facts)),
    );
  }
  if (voidedAttempts > 0) {
    blocks.push(paragraph(`The job’s history also holds ${countOf(voidedAttempts, 'voided attempt')}, not relied on.`));
  }
  return blocks.length > 0 ? [heading('The firm’s records'), ...blocks] : [];
}

function references({ affidavitId, jobId, historyHead, keyFingerprint, supersedes }: AffidavitFacts): Block[] {
  return [
    heading('Record references'),
    ...lines([
      ['Affidavit', affidavitId, true],
      ['Job', jobId, true],
      [`History entry ${historyHead.seq}`, historyHead.hash, true],
      ['Server key', keyFingerprint, true],
      ['Superseded PDF', supersedes?.sha256, true],
    ]),
    paragraph(
      'The history hash covers the record up to this signing. Times and coordinates are as the device reported.',
    ),
  ];
}

export function affidavitDocument(facts: AffidavitFacts): AffidavitDocument {
  const { signer, supersedes, timeZone } = facts;
  const title = `${supersedes ? 'Amended ' : ''}Affidavit of ${facts.service ? 'Service' : 'Non-Service'}`;
  return {
    title,
    court: facts.court,
    plaintiff: facts.plaintiff,
    defendant: facts.defendant,
    caseNumber: facts.caseNumber,
    body: [
      ...(supersedes
        ? [paragraph(`This supersedes the affidavit signed on ${formatMoment(supersedes.signedAt, timeZone)}.`)]
        : []),
      paragraph(`I, ${signer.name}, declare:`),
      ...statements(facts),
    ],
    closing: {
      oath: 'I declare under penalty of perjury that the foregoing is true and correct.',
      executed: sentence(`Executed on ${formatDay(facts.signedOn)}${facts.signedIn ? `, in ${facts.signedIn}` : ''}`),
      signer: [
        signer.name,
        signer.address && onOneLine(signer.address),
        signer.licence && `License: ${signer.licence}`,
      ].filter((line): line is string => Boolean(line)),
    },
    annex: [...firmRecords(facts), ...references(facts)],
    footer: `${title}, case ${facts.caseNumber}`,
  };
}

/** "[U+4E2D]": how a character that cannot be drawn rightly is printed. */
export function codePointLabel(character: string): string {
  return `[U+${character.codePointAt(0)!.toString(16).toUpperCase().padStart(4, '0')}]`;
}

/** The same document with every text passed through `change`. */
export function mapText<Value>(value: Value, change: (text: string) => string): Value {
  if (typeof value === 'string') return change(value) as Value;
  if (Array.isArray(value)) return value.map((item) => mapText(item, change)) as Value;
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, key === 'kind' ? item : mapText(item, change)]),
  ) as Value;
}

/** A packet's first page, for a reader with nothing but a browser. It runs nothing and loads only the packet's pictures. */
import { affidavitPath, originalPath, stampedPath, type Hashes } from './format';
import type { Snapshot } from './snapshot';
import { captureFacts, type LabelledFact } from '@/domain/captureFacts';
import type { Attempt, Evidence, LocationRecord, Scan } from '@/domain/captureRecords';
import { doorOf } from '@/domain/door';
import { hasStamp, SOURCE_LABELS, titleOf, verbFor } from '@/domain/evidence';
import { describeFlags } from '@/domain/flags';
import { distanceM, exactPinOf, formatPoint, pointOf } from '@/domain/geo';
import { escapeHtml as escape } from '@/domain/html';
import type { Affidavit } from '@/domain/job';
import { formatMoment } from '@/domain/time';
import { timelineOf } from '@/domain/timeline';
import { OUTCOME_LABELS, STATUS_LABELS } from '@/domain/vocabulary';

const STYLE = `
body { max-width: 50rem; margin: 2rem auto; padding: 0 1rem; font: 15px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
h1 { margin: 0; line-height: 1.2; }
h2 { margin-top: 2rem; border-bottom: 2px solid; break-after: avoid; }
h3 { margin: 0 0 0.5rem; }
article { margin: 1rem 0; padding: 1rem; border: 1px solid silver; border-radius: 6px; break-inside: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 0.15rem 0; text-align: left; vertical-align: top; white-space: pre-line; }
th { width: 30%; padding-right: 1rem; font-weight: normal; color: dimgray; }
img { display: block; max-width: 100%; max-height: 22rem; margin-top: 0.75rem; }
.flag, .faults { margin: 0.5rem 0 0; padding: 0.4rem 0.75rem; border-left: 4px solid darkorange; background: oldlace; }
.faults { border-color: darkred; background: mistyrose; }
`;

const HOW_TO_CHECK = `<p>In the unpacked folder, <code>sha256sum -c SHA256SUMS</code> checks the files. On the ZIP,
<code>process-server-job verify PACKET.zip --key FINGERPRINT</code> also checks the history and every signature, with no
server and no network. Take the fingerprint from a filed affidavit, not from this page.</p>
<p>A packet that verifies shows that these records are unchanged since they were captured, and from whose account and
device they came. It cannot show that a device’s position or clock was truthful, or who held the device.</p>`;

interface Page extends Snapshot {
  hashes: Hashes;
  faults: string[];
  fingerprint: string;
}

const when = ({ organization }: Page, moment: string): string => formatMoment(moment, organization.timeZone);

function table(facts: LabelledFact[]): string {
  const rows = facts.map(([label, value]) => value && `<tr><th>${escape(label)}</th><td>${escape(value)}</td></tr>\n`);
  return `<table>\n${rows.join('')}</table>`;
}

const flag = (label: string, detail: string): string => `<p class="flag"><b>${label}.</b> ${escape(detail)}</p>`;
const link = (path: string): string => `<p><a href="${escape(path)}">${escape(path)}</a></p>`;
const article = (title: string, body: string): string => `<article><h3>${escape(title)}</h3>\n${body}</article>`;

function capture(page: Page, item: LocationRecord, title: string, facts: LabelledFact[], more = ''): string {
  const [door, stood] = [doorOf(page.job, item), pointOf(item)];
  const body = table([
    ...facts,
    ...captureFacts(item, page.organization.timeZone),
    ['From the job’s pin', door && stood && `${Math.round(distanceM(door, stood))} m`],
    ['History entry', String(page.entryOf[item.id])],
  ]);
  const flags = describeFlags(item).map(({ label, detail }) => flag(label, detail));
  return article(`${title} ${when(page, item.at)}`, body + flags.join('') + more);
}

function attempt(page: Page, item: Attempt): string {
  const facts: LabelledFact[] = [
    ['Address', item.address],
    ['Person served', item.personServed],
    ['Capacity', item.capacity],
    ['Description', item.substituteDescription],
    ['Notes', item.notes],
    ['Why there is no photo', item.noPhotoReason],
  ];
  const voided = item.voidedAt && flag('Voided', `By its author, ${when(page, item.voidedAt)}: ${item.voidReason}`);
  const standing = voided ?? (item.counts ? '' : flag('Not counted', 'It has no effect on the job’s status.'));
  return capture(page, item, `${OUTCOME_LABELS[item.outcome]},`, facts, standing);
}

function scan(page: Page, item: Scan): string {
  const result = item.matched ? 'Verified' : item.confirmedMismatch ? 'Mismatch confirmed' : 'Recorded';
  return capture(page, item, `${result},`, [
    ['Code', `${item.code} (${item.format})`],
    ['Expected', item.expectedBarcode],
  ]);
}

function evidenceFiles(page: Page, item: Evidence): string {
  if (item.deletedAt) return flag('Deleted', `By its author, ${when(page, item.deletedAt)}.`);
  const seq = page.entryOf[item.id]!;
  const [original, stamped] = [originalPath(seq, item.sha256, item.mimeType), stampedPath(seq, item.sha256)];
  const picture = (path: string): string => `<img src="${escape(path)}" alt="${escape(titleOf(item))}">`;
  if (page.hashes.has(stamped)) return picture(stamped) + link(original) + link(stamped);
  if (hasStamp(item)) return flag('No stamped copy', 'The picture could not be drawn.') + link(original);
  return (item.kind === 'photo' ? picture(original) : '') + link(original);
}

function evidence(page: Page, item: Evidence): string {
  const claimed = pointOf({ lat: item.exifLat, lng: item.exifLng });
  const facts: LabelledFact[] = [
    ['Caption', item.caption],
    ['Source', SOURCE_LABELS[item.source]],
    ['File name', item.fileName],
    ['SHA-256', item.sha256],
    ['The file’s own time, unverified', item.exifAt],
    ['The file’s own position, unverified', claimed && formatPoint(claimed)],
  ];
  return capture(page, item, verbFor(item.source), facts, evidenceFiles(page, item));
}

function affidavit(page: Page, { id, signedAt, signerName, sha256, superseded }: Affidavit): string {
  const facts = table([
    ['Signer', signerName],
    ['SHA-256', sha256],
  ]);
  const standing = superseded ? flag('Superseded', 'A later affidavit corrects this one.') : '';
  return article(`Signed ${when(page, signedAt!)}`, facts + standing + link(affidavitPath(page.entryOf[id]!)));
}

function overview(page: Page): string {
  const { job, about, faults } = page;
  const door = exactPinOf(job);
  const damage = faults.map((fault) => `<li>${escape(fault)}</li>`).join('');
  return [
    `<p>${escape(page.organization.name)}</p><h1>Record of service: ${escape(job.recipientName)}</h1>`,
    damage &&
      `<div class="faults"><b>This record is damaged, and the packet will not verify.</b><ul>${damage}</ul></div>`,
    '<h2>Job</h2>',
    table([
      ['Status', STATUS_LABELS[job.status]],
      ['Court', job.court],
      ['Case number', job.caseNumber],
      ['Plaintiff', job.plaintiff],
      ['Defendant', job.defendant],
      ['Service address', job.address],
      ['Pin, as placed by the firm', door && formatPoint(door)],
      ['Documents', job.documents],
      ['Job', job.id],
      ['Exported', when(page, about.exportedAt)],
      [`History entry ${about.historyHead.seq}`, about.historyHead.hash],
      ['Server key', page.fingerprint],
    ]),
  ].join('\n');
}

function history(page: Page): string {
  const steps = timelineOf(page.job, page.organization.timeZone);
  return table(
    steps.map(({ seq, at, title, by, details }) => [
      `${seq}. ${when(page, at)}`,
      [`${title} (${by})`, ...details].join('\n'),
    ]),
  );
}

export function summaryPage(snapshot: Snapshot, found: Omit<Page, keyof Snapshot>): string {
  const page = { ...snapshot, ...found };
  const { job } = page;
  const section = <Item>(title: string, items: Item[], describe: (page: Page, item: Item) => string): string =>
    `<h2>${title}</h2>\n${items.map((item) => describe(page, item)).join('\n') || '<p>None.</p>'}`;
  return [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width">',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src 'self' file:">`,
    `<title>Proof packet, case ${escape(job.caseNumber)}</title><style>${STYLE}</style></head><body>`,
    overview(page),
    section('Affidavits', page.affidavits, affidavit),
    section('Attempts', job.attempts, attempt),
    section('Scans', job.scans, scan),
    section('Evidence', job.evidence, evidence),
    '<h2>History</h2>',
    history(page),
    '<h2>Checking this packet</h2>',
    HOW_TO_CHECK,
    '</body></html>\n',
  ].join('\n');
}

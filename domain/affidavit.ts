/** What an affidavit states, and what a signer sends. affidavitDocument.ts puts it into words. */
import * as z from 'zod';
import { signatureStrokes } from './affidavitSignature';
import { day, line, orNull, paragraph, sha256Hex } from './fields';
import { affidavitRecord } from './job';
import { LIMITS } from './limits';
import { EVIDENCE_SOURCES, OUTCOMES } from './vocabulary';

/** Facts that only the signer can supply. One that they never set or clear comes from the job or the serving attempt. */
export const affidavitDetails = z.object({
  documents: orNull(paragraph('Documents', 4000)),
  personServed: orNull(line('Person served')),
  capacity: orNull(line('Capacity')),
  description: orNull(paragraph('Description', 2000)),
  mailedOn: orNull(line('Date mailed')).pipe(day('Date mailed').nullable()),
  mailedBy: orNull(line('Mail service')),
  mailedTo: orNull(paragraph('Mailing address', LIMITS.addressChars)),
  signedIn: orNull(line('Place of signing')),
});
export type AffidavitDetails = z.output<typeof affidavitDetails>;

/** Only the details that are sent change. */
export const draftInput = affidavitDetails.partial();

const text = z.string().nullable();

const captureFact = z.object({
  id: z.string(),
  at: z.string(),
  byUserId: z.string(),
  /** Null for the signer's own. */
  byName: text,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  /** The capture's flags in words, and whatever else limits what it shows. */
  remarks: z.array(z.string()),
});
export type CaptureFact = z.infer<typeof captureFact>;

const attemptFact = captureFact.extend({
  outcome: z.enum(OUTCOMES),
  address: z.string(),
  notes: z.string(),
  personServed: text,
  capacity: text,
  description: text,
});
export type AttemptFact = z.infer<typeof attemptFact>;

const evidenceFact = captureFact.extend({
  source: z.enum(EVIDENCE_SOURCES),
  caption: z.string(),
  fileName: z.string(),
  sha256: z.string(),
});
export type EvidenceFact = z.infer<typeof evidenceFact>;

/** Everything that is printed, apart from the signature. `factsDigest` is the SHA-256 of its canonical JSON. */
const affidavitFacts = z.object({
  affidavitId: z.string(),
  jobId: z.string(),
  organization: z.string(),
  timeZone: z.string(),
  court: z.string(),
  caseNumber: z.string(),
  plaintiff: z.string(),
  defendant: z.string(),
  recipientName: z.string(),
  address: z.string(),
  documents: z.array(z.string()),
  receivedOn: z.string(),
  /** Null for a non-serve. */
  service: z.object({ attemptId: z.string(), personServed: text, capacity: text, description: text }).nullable(),
  mailing: z.object({ on: text, by: text, to: text }).nullable(),
  attempts: z.array(attemptFact),
  /** Attempts that the signer does not swear to: other people's, and their own that do not count. */
  firmAttempts: z.array(attemptFact),
  voidedAttempts: z.number(),
  evidence: z.array(evidenceFact),
  signer: z.object({ id: z.string(), name: z.string(), address: text, licence: text }),
  signedOn: z.string(),
  signedIn: text,
  supersedes: z.object({ id: z.string(), signedAt: z.string(), sha256: z.string() }).nullable(),
  /** The newest entry of the job's history before signing. */
  historyHead: z.object({ seq: z.number(), hash: z.string() }),
  keyFingerprint: z.string(),
});
export type AffidavitFacts = z.infer<typeof affidavitFacts>;

export const draftRecord = affidavitRecord.extend({
  facts: affidavitFacts,
  factsDigest: z.string(),
  /** The characters that the server's PDF will print as [U+XXXX]. */
  undrawable: z.array(z.string()),
});
export type AffidavitDraft = z.infer<typeof draftRecord>;

export const signedRecord = affidavitRecord.extend({
  facts: affidavitFacts,
  factsDigest: z.string(),
  signatureStrokes: z.array(z.array(z.object({ x: z.number(), y: z.number() }))),
  /** Who drew the PDF. One from a device can be checked against `facts`. */
  drawnBy: z.enum(['server', 'device']),
});
export type SignedAffidavit = z.infer<typeof signedRecord>;

function fromJson(value: string): unknown {
  try {
    return JSON.parse(value);
  } catch {
    return null;
  }
}

/** The fields of a multipart form. `sha256` is that of the `file`, where one is sent. */
export const signInput = z.object({
  signatureStrokes: z.string('Send the signature’s strokes as JSON.').transform(fromJson).pipe(signatureStrokes),
  factsDigest: sha256Hex,
  sha256: sha256Hex.optional(),
});
export type SignInput = z.output<typeof signInput>;

export function servingFact(facts: AffidavitFacts): AttemptFact | undefined {
  return facts.attempts.find(({ id }) => id === facts.service?.attemptId);
}

/** The papers did not go into the recipient's own hands, so most courts want a copy mailed too. */
export function isIndirect(facts: AffidavitFacts): boolean {
  const outcome = servingFact(facts)?.outcome;
  return outcome === 'substituteServed' || outcome === 'posted';
}

/** The details as the affidavit now states them, wherever each came from. */
export function statedDetails({ documents, service, mailing, signedIn }: AffidavitFacts): AffidavitDetails {
  return {
    documents: documents.join('\n') || null,
    personServed: service?.personServed ?? null,
    capacity: service?.capacity ?? null,
    description: service?.description ?? null,
    mailedOn: mailing?.on ?? null,
    mailedBy: mailing?.by ?? null,
    mailedTo: mailing?.to ?? null,
    signedIn,
  };
}

/** Only these are sent, so that what the signer left alone goes on following the job. */
export function changedDetails(facts: AffidavitFacts, details: AffidavitDetails): Partial<AffidavitDetails> {
  const stated: Record<string, string | null> = statedDetails(facts);
  return Object.fromEntries(Object.entries(details).filter(([name, value]) => value !== stated[name]));
}

export interface MissingFact {
  label: string;
  /** Where the signer can supply it. */
  from: 'details' | 'profile';
}

/** Facts that courts often ask for and nobody has entered, the weightiest first. They never block signing. */
export function missingFacts(facts: AffidavitFacts): MissingFact[] {
  const { service, mailing, signer } = facts;
  const outcome = servingFact(facts)?.outcome;
  const handedOver = outcome === 'servedPersonally' || outcome === 'substituteServed';
  const checks: [missing: boolean, label: string, from: MissingFact['from']][] = [
    [isIndirect(facts) && !mailing, 'Mailing of a copy', 'details'],
    [mailing !== null && !mailing.on, 'Date of mailing', 'details'],
    [mailing !== null && !mailing.to, 'Mailing address', 'details'],
    [handedOver && !service?.personServed, 'Name of the person served', 'details'],
    [outcome === 'substituteServed' && !service?.capacity, 'Their relation to the recipient', 'details'],
    [handedOver && !service?.description, 'Description of the person served', 'details'],
    [facts.documents.length === 0, 'Titles of the documents', 'details'],
    [!facts.signedIn, 'Place of signing', 'details'],
    [!signer.address, 'Your address', 'profile'],
    [!signer.licence, 'Your license or registration', 'profile'],
  ];
  return checks.filter(([missing]) => missing).map(([, label, from]) => ({ label, from }));
}

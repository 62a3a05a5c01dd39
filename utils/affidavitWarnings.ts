import type { AffidavitFacts } from '@/domain/affidavit';
import { codePointLabel } from '@/domain/affidavitDocument';
import { describeFlags, type FlaggedCapture } from '@/domain/flags';
import type { JobDetail } from '@/domain/job';
import { nonServedWarning } from '@/domain/jobRules';
import { SERVED_OUTCOMES } from '@/domain/vocabulary';

const EXAMPLES = 3;

/** "Attempt 2: No location", for each listed capture that has flags. */
function flagged(name: string, listed: { id: string }[], captures: (FlaggedCapture & { id: string })[]): string[] {
  const flagsById = new Map(captures.map((capture) => [capture.id, describeFlags(capture)]));
  return listed.flatMap(({ id }, index) => {
    const labels = flagsById.get(id)?.map(({ label }) => label) ?? [];
    return labels.length > 0 ? `${name} ${index + 1}: ${labels.join(', ')}` : [];
  });
}

/** What a signer would not want to learn only in court. */
export function signingWarnings(
  job: JobDetail,
  facts: AffidavitFacts,
  undrawable: string[],
): { title: string; message: string }[] {
  const flags = [
    ...flagged('Attempt', facts.attempts, job.attempts),
    ...flagged('Item', facts.evidence, job.evidence),
    ...flagged('Record', facts.firmAttempts, job.attempts),
  ];
  const oneDay = !facts.service && nonServedWarning(job.attempts, facts.timeZone);
  const otherServe = !facts.service && facts.firmAttempts.find(({ outcome }) => SERVED_OUTCOMES.includes(outcome));
  const lastScan = job.scans.at(-1);
  const spelled = undrawable.slice(0, EXAMPLES).map((character) => `${character} as ${codePointLabel(character)}`);
  return [
    otherServe && {
      title: 'The firm’s records hold a serve',
      message: 'It is printed after your signature. Ask the office before you declare non-service.',
    },
    flags.length > 0 && { title: 'These flags will be printed', message: flags.join('\n') },
    oneDay && { title: oneDay, message: 'Courts often expect attempts on different days and at different hours.' },
    lastScan?.confirmedMismatch && {
      title: 'The last scan did not match',
      message: 'Check that the documents named below are the ones that you carried.',
    },
    spelled.length > 0 && {
      title: 'Some characters will be printed as codes',
      message: `This PDF cannot draw them, and prints ${spelled.join(', ')}. Signing in the phone app uses the phone’s own fonts.`,
    },
  ].flatMap((warning) => warning || []);
}

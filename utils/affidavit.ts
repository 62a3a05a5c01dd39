import type { JobDetail } from '@/domain/job';
import { signerOf } from '@/domain/jobRules';

/** Whose signature the job is waiting for, in words. Null if it waits for none. */
export function awaitedSignature(job: JobDetail, readerId: string): { label: string; hint: string } | null {
  const signerId = signerOf(job);
  if (!signerId || (job.status !== 'Served' && job.status !== 'NonServed')) return null;
  const name = job.names[signerId];
  if (!job.assigneeActive) {
    return {
      label: 'The person who must sign has left the team',
      hint: 'Nobody else may sign. A dispatcher can return the job for re-service.',
    };
  }
  return {
    label: signerId === readerId ? 'Waiting for your signature' : `Waiting for ${name} to sign`,
    hint: job.affidavits.some(({ state }) => state === 'signed')
      ? 'The job was reopened. The earlier affidavit stands until a new one is signed.'
      : 'Signing makes the PDF and completes the job.',
  };
}

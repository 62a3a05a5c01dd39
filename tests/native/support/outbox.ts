/** Puts work in the running app's queue without the capture screens. */
import { attemptFields } from '../../support/firm';
import { cornersPicture } from '../../support/pictures';
import { phone, until } from './phone';

export const outbox = () => phone.load('@/services/queue').outbox;
export const outboxView = () => phone.load('@/services/queue').outboxStore.getState();
export const keptFiles = () => phone.disk.filesIn(phone.disk.documents);

const add = (job, item) => outbox().add({ jobId: job.id, jobLabel: job.recipientName, sealed: true, ...item });

export const queueAttempt = (job, fields?) => add(job, { kind: 'attempt', input: attemptFields(fields) });

export const queueScan = (job) =>
  add(job, { kind: 'scan', input: attemptFields({ code: 'ABC123', format: 'code128' }) });

/** By default a small photo. */
export async function queueFile(job, bytes?, { sealed = true, ...fields } = {}) {
  const file = { uri: phone.disk.put(bytes ?? (await cornersPicture({ width: 60, height: 40 }))) };
  const named = bytes ? { source: 'file', fileName: 'Summons.pdf' } : { source: 'camera', fileName: 'door.jpg' };
  return add(job, { kind: 'evidence', input: attemptFields({ ...named, ...fields }), file, sealed });
}

export const allSent = () => until(() => expect(outboxView()).toMatchObject({ loaded: true, unsent: [] }));

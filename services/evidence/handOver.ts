/** Carries files to the screen that will add them: from a drop on a job, or across Android ending the app. */
import { drafts } from '@/services/drafts';
import { pickDocuments, pickPhotos, recoverPhotos } from '@/services/pickers';
import type { PickedFile } from '../pickers.types';

export type ImportSource = 'library' | 'file';

export interface Batch {
  files: PickedFile[];
  source: ImportSource;
}

/** The screen that opened a picker. */
export interface Place {
  jobId: string;
  screen: 'evidence' | 'attempt';
}

const OPEN_PICKER = 'evidence/openPicker';

let waiting: (Batch & Place) | null = null;

export function handOver(place: Place, batch: Batch): void {
  waiting = { ...place, ...batch };
}

export function takeHandedOver({ jobId, screen }: Place): Batch | null {
  const batch = waiting?.jobId === jobId && waiting.screen === screen ? waiting : null;
  if (batch) waiting = null;
  return batch;
}

/** A note of where the user was lasts as long as the picker is open. Failing to write it does not stop the picker. */
export async function pickFrom(source: ImportSource, place: Place): Promise<Batch> {
  // Not awaited: a browser opens its file chooser only straight after a tap.
  const noted = drafts.write(OPEN_PICKER, place).catch(() => undefined);
  try {
    return { source, files: await (source === 'library' ? pickPhotos() : pickDocuments()) };
  } finally {
    await noted.then(() => drafts.remove(OPEN_PICKER)).catch(() => undefined);
  }
}

/** The screen to go back to, if the app was ended behind a picker. What was chosen waits there. */
export async function recoverPicker(): Promise<Place | null> {
  const place = await drafts.read<Place>(OPEN_PICKER);
  const files = place && (await recoverPhotos());
  if (!place || !files) return null;
  handOver(place, { files, source: 'library' });
  await drafts.remove(OPEN_PICKER);
  return place;
}

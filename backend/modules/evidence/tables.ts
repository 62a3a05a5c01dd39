import type { Generated, Selectable } from 'kysely';
import type { Bit } from '@/backend/core/schema';

/** A key in storage that no record names: about to be used, or just given up. */
interface LooseFilesTable {
  key: string;
  since: string;
  /** Set before the file is removed. From then on no record can claim it. */
  condemned: Generated<Bit>;
}

interface UploadsTable {
  id: string;
  userId: string;
  evidenceId: string;
  /** The evidence's fields as JSON. Null once the upload has become evidence. */
  fields: string | null;
  sizeBytes: number;
  receivedBytes: Generated<number>;
  /** The storage keys of the pieces, in order, as JSON. */
  pieces: Generated<string>;
  touchedAt: string;
}

export type UploadRow = Selectable<UploadsTable>;

declare module '@/backend/core/schema' {
  interface Database {
    looseFiles: LooseFilesTable;
    uploads: UploadsTable;
  }
}

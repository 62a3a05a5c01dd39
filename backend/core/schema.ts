/** The tables that every module reads. A module adds its own with `declare module '@/backend/core/schema'`. */
import type { Generated, Kysely, Selectable } from 'kysely';
import type { Job } from '@/domain/job';
import type { Organization } from '@/domain/people';
import type { CaptureKind, Role, ThemeChoice } from '@/domain/vocabulary';

/** SQLite cannot bind booleans. Times are ISO 8601 text in UTC, and structures are JSON text. */
export type Bit = 0 | 1;
export const bit = (value: boolean): Bit => (value ? 1 : 0);

export interface UsersTable {
  id: string;
  orgId: string | null;
  authSubject: string;
  /** Null, like the other personal fields, once the account is deleted. */
  email: string | null;
  displayName: string | null;
  legalName: string | null;
  address: string | null;
  licence: string | null;
  role: Role | null;
  parentServerId: string | null;
  active: Generated<Bit>;
  theme: Generated<ThemeChoice>;
  pushEnabled: Generated<Bit>;
  mutedNotifications: Generated<string>;
  createdAt: string;
  deletedAt: string | null;
}

export interface SessionsTable {
  id: string;
  userId: string;
  deviceName: string;
  createdAt: string;
  lastUsedAt: string;
  /** When a code or passkey was last given. */
  provedAt: string;
  endedAt: string | null;
}

export interface JobRow extends Omit<Job, 'assigneeName'> {
  /** The server who answers for the job: the assignee, or a sub-server's parent. */
  teamId: string | null;
  sortKey: string;
  searchText: string;
  historySeq: number;
  historyHead: string;
}

export interface CaptureRow {
  id: string;
  kind: CaptureKind;
  jobId: string;
  /** Of its entry in the job's history. */
  seq: number;
  byUserId: string;
  sessionId: string;
  deviceId: string | null;
  /** `at` and `located` only index the statement, which alone is shown and exported. */
  at: string;
  located: Bit;
  statement: string;
  publicKey: string | null;
  signature: string | null;
  receivedAt: string;
  clockOffsetMs: number | null;
  late: Bit;
  flags: string;
  findings: string;
  /** These three mirror later entries of the history. Nothing above them ever changes. */
  counts: Bit;
  withdrawnAt: string | null;
  withdrawnReason: string | null;
}

export interface StoredFile {
  key: string;
  sha256: string;
  sizeBytes: number;
}

export interface Database {
  serverFacts: { name: string; value: string };
  organizations: Organization;
  users: UsersTable;
  sessions: SessionsTable;
  files: StoredFile;
  jobs: JobRow;
  jobTerms: { orgId: string; term: string; sortKey: string };
  jobHistory: {
    jobId: string;
    seq: number;
    at: string;
    byUserId: string;
    event: string;
    previousHash: string;
    hash: string;
  };
  /** Everyone but dispatchers who could ever see a job, and whether they held it. */
  jobAccess: { jobId: string; userId: string; held: Bit };
  captures: CaptureRow;
  deviceKeys: {
    id: string;
    userId: string;
    publicKey: string;
    name: string | null;
    firstSeenAt: string;
    retiredAt: string | null;
  };
}

export type UserRow = Selectable<UsersTable>;
export type Db = Kysely<Database>;

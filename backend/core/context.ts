import type { Logger } from 'winston';
import type { Bus } from './bus';
import type { Config } from './config';
import type { Keys } from './keys';
import type { Mailer } from './mail';
import type { Db } from './schema';
import type { Storage } from './storage';
import type { Role } from '@/domain/vocabulary';

export interface Context {
  config: Config;
  /** For reads. Inside `write`, use `tx.db`: on SQLite this handle waits for the transaction, for ever. */
  db: Db;
  /**
   * One transaction, durable when the promise resolves. Do no slow I/O inside: it holds up other writers.
   * `work` runs again after a deadlock, so whatever it does outside the database belongs in `afterCommit`.
   */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  storage: Storage;
  mail: Mailer;
  bus: Bus;
  keys: Keys;
  log: Logger;
  now(): Date;
  /** Folders of this instance alone. Everything in `cacheDir` can be made again. */
  tempDir: string;
  cacheDir: string;
}

export interface Tx {
  db: Db;
  ctx: Context;
  /** The one time, in ISO 8601, for everything that this transaction records. */
  now: string;
  /** Runs once the commit is durable. A failure is logged and does not fail the request. */
  afterCommit(effect: () => unknown): void;
  /** Sends a frame, after the commit, to these users' sockets on every instance. */
  send(userIds: string[], type: string, data: unknown): void;
}

/** The signed-in user as the database has them now. */
export interface Actor {
  id: string;
  sessionId: string;
  provedAt: string;
  orgId: string | null;
  role: Role | null;
  parentServerId: string | null;
}

export interface Member extends Actor {
  orgId: string;
  role: Role;
}

/** Both throw a 401 `AppError` unless the session is live and its user active. */
export interface Authenticator {
  byToken(ctx: Context, accessToken: string): Promise<Actor>;
  bySession(ctx: Context, sessionId: string): Promise<Actor>;
}

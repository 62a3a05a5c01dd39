import { sql } from 'kysely';
import { idOf, optionalIdOf, primary, required } from './columns';
import type { Migration, MigrationTools } from '@/backend/core/migrate';

/** The database itself refuses to change or remove an entry, so no mistake in a query can. */
async function protectHistory({ db, dialect }: MigrationTools): Promise<void> {
  const message = "'A job''s history is append-only.'";
  const statements =
    dialect === 'postgres'
      ? [
          `create function "refuseChange"() returns trigger language plpgsql as $$ begin raise exception ${message}; end $$`,
          'create trigger "historyIsFinal" before update or delete on "jobHistory" for each row execute function "refuseChange"()',
        ]
      : ['update', 'delete'].map(
          (verb) =>
            `create trigger history_${verb} before ${verb} on "jobHistory" begin select raise(abort, ${message}); end`,
        );
  for (const statement of statements) await sql.raw(statement).execute(db);
}

export const up: Migration = async (tools) => {
  const { schema } = tools.db;
  const { orderedText } = tools;
  const storedInKeyOrder = tools.dialect === 'sqlite' ? sql`without rowid` : sql``;

  await schema
    .createTable('jobs')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', idOf('organizations'))
    .addColumn('status', 'text', required)
    .addColumn('assigneeId', 'text', optionalIdOf('users'))
    .addColumn('teamId', 'text', optionalIdOf('users'))
    .addColumn('sortKey', orderedText, required)
    .addColumn('searchText', 'text', required)
    .addColumn('caseNumber', 'text', required)
    .addColumn('court', 'text', required)
    .addColumn('plaintiff', 'text', required)
    .addColumn('defendant', 'text', required)
    .addColumn('recipientName', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('pinPrecision', 'text')
    .addColumn('instructions', 'text', required)
    .addColumn('dueDate', 'text', required)
    .addColumn('priority', 'text', required)
    .addColumn('expectedBarcode', 'text')
    .addColumn('documents', 'text')
    .addColumn('receivedAt', 'text', required)
    .addColumn('createdBy', 'text', idOf('users'))
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('historySeq', 'integer', required)
    .addColumn('historyHead', 'text', required)
    .execute();
  // One pair for each role's view, so that every list reads only the rows of its page.
  for (const viewer of ['orgId', 'teamId', 'assigneeId']) {
    await schema.createIndex(`jobs_${viewer}`).on('jobs').columns([viewer, 'sortKey']).execute();
    await schema.createIndex(`jobs_${viewer}_status`).on('jobs').columns([viewer, 'status', 'sortKey']).execute();
  }

  await schema
    .createTable('jobTerms')
    .addColumn('orgId', 'text', required)
    .addColumn('term', orderedText, required)
    .addColumn('sortKey', orderedText, required)
    .addPrimaryKeyConstraint('jobTermsKey', ['orgId', 'term', 'sortKey'])
    .modifyEnd(storedInKeyOrder)
    .execute();

  await schema
    .createTable('jobHistory')
    .addColumn('jobId', 'text', idOf('jobs'))
    .addColumn('seq', 'integer', required)
    .addColumn('at', 'text', required)
    .addColumn('byUserId', 'text', idOf('users'))
    .addColumn('event', 'text', required)
    .addColumn('previousHash', 'text', required)
    .addColumn('hash', 'text', required)
    .addPrimaryKeyConstraint('jobHistoryKey', ['jobId', 'seq'])
    .execute();
  await protectHistory(tools);

  await schema
    .createTable('jobAccess')
    .addColumn('jobId', 'text', idOf('jobs'))
    .addColumn('userId', 'text', idOf('users'))
    .addColumn('held', 'integer', required)
    .addPrimaryKeyConstraint('jobAccessKey', ['jobId', 'userId'])
    .modifyEnd(storedInKeyOrder)
    .execute();

  await schema
    .createTable('captures')
    .addColumn('id', 'text', primary)
    .addColumn('kind', 'text', required)
    .addColumn('jobId', 'text', idOf('jobs'))
    .addColumn('seq', 'integer', required)
    .addColumn('byUserId', 'text', idOf('users'))
    .addColumn('sessionId', 'text', required)
    .addColumn('deviceId', 'text', optionalIdOf('deviceKeys'))
    .addColumn('at', orderedText, required)
    .addColumn('located', 'integer', required)
    .addColumn('statement', 'text', required)
    .addColumn('publicKey', 'text')
    .addColumn('signature', 'text')
    .addColumn('receivedAt', 'text', required)
    .addColumn('clockOffsetMs', 'bigint')
    .addColumn('late', 'integer', required)
    .addColumn('flags', 'text', required)
    .addColumn('findings', 'text', required)
    .addColumn('counts', 'integer', required)
    .addColumn('withdrawnAt', 'text')
    .addColumn('withdrawnReason', 'text')
    .execute();
  await schema.createIndex('capturesByJob').on('captures').columns(['jobId', 'kind']).execute();
  await schema.createIndex('capturesByAuthor').on('captures').columns(['byUserId', 'located', 'at']).execute();
};

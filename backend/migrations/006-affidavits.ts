import { idOf, primary, required } from './columns';
import type { Migration } from '@/backend/core/migrate';

export const up: Migration = async ({ db: { schema } }) => {
  await schema
    .createTable('affidavits')
    .addColumn('id', 'text', primary)
    .addColumn('jobId', 'text', idOf('jobs'))
    .addColumn('number', 'integer', required)
    .addColumn('signerId', 'text', idOf('users'))
    .addColumn('attemptId', 'text')
    .addColumn('signedAt', 'text')
    .addColumn('pdfKey', 'text')
    .addColumn('sha256', 'text')
    .addColumn('drawnBy', 'text')
    .addColumn('evidenceIds', 'text')
    .addColumn('factsDigest', 'text')
    .addColumn('details', 'text', required)
    .addColumn('facts', 'text')
    .addColumn('signatureStrokes', 'text')
    .addUniqueConstraint('affidavitsOfJob', ['jobId', 'number'])
    .execute();
};

import { defaulting, idOf, primary, required } from './columns';
import type { Migration } from '@/backend/core/migrate';

export const up: Migration = async ({ db: { schema }, orderedText }) => {
  await schema
    .createTable('looseFiles')
    .addColumn('key', 'text', primary)
    .addColumn('since', orderedText, required)
    .addColumn('condemned', 'integer', defaulting(0))
    .execute();

  await schema
    .createTable('uploads')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', idOf('users'))
    .addColumn('evidenceId', 'text', required)
    .addColumn('fields', 'text')
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('receivedBytes', 'integer', defaulting(0))
    .addColumn('pieces', 'text', defaulting('[]'))
    .addColumn('touchedAt', orderedText, required)
    .execute();
  await schema.createIndex('uploadsByUser').on('uploads').columns(['userId', 'touchedAt']).execute();
};

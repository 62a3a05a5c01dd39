import { defaulting, idOf, optionalIdOf, primary, required } from './columns';
import type { Migration } from '@/backend/core/migrate';

export const up: Migration = async ({ db: { schema }, orderedText }) => {
  await schema.alterTable('sessions').addColumn('method', 'text', defaulting('code')).execute();
  await schema.alterTable('sessions').addColumn('refreshHash', 'text').execute();

  await schema
    .createTable('signInCodes')
    .addColumn('addressHash', 'text', primary)
    .addColumn('codeHashes', 'text', required)
    .addColumn('guesses', 'integer', required)
    .addColumn('clientHash', 'text', required)
    .addColumn('askedAt', 'text', required)
    .execute();

  await schema
    .createTable('signInTallies')
    .addColumn('kind', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('minute', 'integer', required)
    .addColumn('count', 'integer', required)
    .addPrimaryKeyConstraint('signInTalliesKey', ['kind', 'subject', 'minute'])
    .execute();

  await schema
    .createTable('passkeys')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', idOf('users'))
    .addColumn('credentialId', 'text', (column) => column.notNull().unique())
    .addColumn('publicKey', 'text', required)
    .addColumn('counter', 'bigint', required)
    .addColumn('name', 'text', required)
    .addColumn('synced', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('lastUsedAt', 'text')
    .execute();
  await schema.createIndex('passkeysByUser').on('passkeys').column('userId').execute();

  await schema
    .createTable('spentChallenges')
    .addColumn('nonce', 'text', primary)
    .addColumn('spentAt', 'text', required)
    .execute();

  await schema
    .createTable('securityEvents')
    .addColumn('id', orderedText, primary)
    .addColumn('type', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('userId', 'text', idOf('users'))
    .addColumn('byUserId', 'text', optionalIdOf('users'))
    .addColumn('deviceName', 'text')
    .addColumn('clientAddress', 'text')
    .addColumn('detail', 'text')
    .execute();
  await schema.createIndex('securityEventsByUser').on('securityEvents').columns(['userId', 'id']).execute();
};

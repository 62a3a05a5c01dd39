import { defaulting, idOf, optionalIdOf, primary, required } from './columns';
import type { Migration } from '@/backend/core/migrate';

export const up: Migration = async ({ db: { schema } }) => {
  await schema
    .createTable('organizations')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', optionalIdOf('organizations'))
    .addColumn('authSubject', 'text', required)
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('displayName', 'text')
    .addColumn('legalName', 'text')
    .addColumn('address', 'text')
    .addColumn('licence', 'text')
    .addColumn('role', 'text')
    .addColumn('parentServerId', 'text')
    .addColumn('active', 'integer', defaulting(1))
    .addColumn('theme', 'text', defaulting('system'))
    .addColumn('pushEnabled', 'integer', defaulting(1))
    .addColumn('mutedNotifications', 'text', defaulting('[]'))
    .addColumn('createdAt', 'text', required)
    .addColumn('deletedAt', 'text')
    .execute();
  await schema.createIndex('usersByRole').on('users').columns(['orgId', 'role']).execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', idOf('users'))
    .addColumn('deviceName', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('lastUsedAt', 'text', required)
    .addColumn('provedAt', 'text', required)
    .addColumn('endedAt', 'text')
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await schema
    .createTable('deviceKeys')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', idOf('users'))
    .addColumn('publicKey', 'text', required)
    .addColumn('name', 'text')
    .addColumn('firstSeenAt', 'text', required)
    .addColumn('retiredAt', 'text')
    .execute();

  await schema
    .createTable('files')
    .addColumn('key', 'text', primary)
    .addColumn('sha256', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .execute();
};

import { idOf, optionalIdOf, primary, required } from './columns';
import type { Migration } from '@/backend/core/migrate';

export const up: Migration = async ({ db: { schema }, orderedText }) => {
  await schema
    .createTable('invites')
    .addColumn('id', orderedText, primary)
    .addColumn('orgId', 'text', idOf('organizations'))
    .addColumn('email', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('parentServerId', 'text', optionalIdOf('users'))
    .addColumn('invitedBy', 'text', idOf('users'))
    .addColumn('createdAt', orderedText, required)
    .addColumn('expiresAt', orderedText, required)
    .addColumn('closedAt', 'text')
    .addColumn('acceptedBy', 'text', optionalIdOf('users'))
    .execute();
  await schema.createIndex('invitesByEmail').on('invites').column('email').execute();
  await schema.createIndex('invitesByOrganization').on('invites').columns(['orgId', 'createdAt']).execute();
};

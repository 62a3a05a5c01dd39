import type { Migration } from '@/backend/core/migrate';

export const up: Migration = async () => {};

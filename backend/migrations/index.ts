import { up as accounts } from './001-accounts';
import { up as jobs } from './002-jobs';
import { up as auth } from './003-auth';
import { up as evidence } from './004-evidence';
import { up as people } from './005-people';
import { up as affidavits } from './006-affidavits';
import { up as messages } from './007-messages';
import { up as notifications } from './008-notifications';
import type { Migration } from '@/backend/core/migrate';

/** In order. A released migration never changes: add another. */
export const migrations: Migration[] = [accounts, jobs, auth, evidence, people, affidavits, messages, notifications];

import { jobs } from './jobs';
import { captures } from './captures';
import { evidence } from './evidence';
import { auth } from './auth';
import { people } from './people';
import { affidavits } from './affidavits';
import { messages } from './messages';
import { notifications } from './notifications';
import { proof } from './proof';
import { tiles } from './tiles';
import { system } from './system';
import type { Module } from '@/backend/core/route';

export const modules: Module[] = [
  jobs,
  captures,
  evidence,
  auth,
  people,
  affidavits,
  messages,
  notifications,
  proof,
  tiles,
  system,
];

import { sendDueSoon } from './dueSoon';
import { routes } from './routes';
import type { Module } from '@/backend/core/route';

export const notifications: Module = {
  name: 'Notifications',
  routes,
  tasks: [{ name: 'Send due-soon notices', everyMs: 20_000, run: sendDueSoon }],
};

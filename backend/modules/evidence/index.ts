import { routes } from './routes';
import { sweep } from './sweep';
import { uploadRoutes } from './uploadRoutes';
import type { Module } from '@/backend/core/route';

export const evidence: Module = {
  name: 'Evidence',
  routes: [...routes, ...uploadRoutes],
  tasks: [{ name: 'Clear abandoned uploads', everyMs: 15 * 60_000, run: sweep }],
};

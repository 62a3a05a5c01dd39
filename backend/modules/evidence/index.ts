import { routes } from './routes';
import type { Module } from '@/backend/core/route';

export const evidence: Module = { name: 'Evidence', routes };

import { routes } from './routes';
import type { Module } from '@/backend/core/route';

export const affidavits: Module = { name: 'Affidavits', routes };

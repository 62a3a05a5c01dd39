import { routes } from './routes';
import type { Module } from '@/backend/core/route';

export const captures: Module = { name: 'Captures', routes };

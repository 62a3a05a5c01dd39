import { routes } from './routes';
import type { Module } from '@/backend/core/route';

export const jobs: Module = { name: 'Jobs', routes };

import type { Module } from '@/backend/core/route';

export const auth: Module = { name: 'Auth', routes: [] };

import type { Module } from '@/backend/core/route';

export const people: Module = { name: 'People', routes: [] };

import type { Module } from '@/backend/core/route';

export const messages: Module = { name: 'Messages', routes: [] };

import type { Module } from '@/backend/core/route';

export const notifications: Module = { name: 'Notifications', routes: [] };

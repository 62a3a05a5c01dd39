import type { Module } from '@/backend/core/route';

export const tiles: Module = { name: 'Tiles', routes: [] };

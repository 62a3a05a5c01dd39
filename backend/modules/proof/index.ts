import type { Module } from '@/backend/core/route';

export const proof: Module = { name: 'Proof', routes: [] };

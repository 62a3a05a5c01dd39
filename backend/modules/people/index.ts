import { forgetExpiredInvites } from './invites';
import { routes } from './routes';
import type { Module } from '@/backend/core/route';

export const people: Module = { name: 'People', routes, tasks: [forgetExpiredInvites] };

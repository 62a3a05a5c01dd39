import type { Authenticator } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';

const refuse = (): Promise<never> => Promise.reject(new AppError('unauthenticated'));

export const authenticator: Authenticator = { byToken: refuse, bySession: refuse };

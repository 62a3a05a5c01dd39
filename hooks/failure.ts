import type { ErrorCode } from '@/domain/errors';
import { ApiFailure } from '@/services/api';

export const failedWith = (error: unknown, code: ErrorCode): boolean =>
  error instanceof ApiFailure && error.code === code;

import { useOutboxRuntime } from '@/hooks/queue';

export function OutboxRuntime(): null {
  useOutboxRuntime();
  return null;
}

import type { AppNotification } from '@/domain/notification';

/** How notifications reach this device. */
export interface PushChannel {
  /** Readies the device, and gives the address to which a vendor would send. The local channel has none. */
  register(): Promise<string | null>;
  /** Those that arrive together are given together, newest first. Returns the way to stop. */
  onReceive(listener: (notifications: AppNotification[]) => void): () => void;
}

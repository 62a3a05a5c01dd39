import type { Me } from './people';
import type { NotificationType } from './vocabulary';

/** The toggles decide only whether the user is alerted. Every notification is stored and listed. */
export function wantsAlert(user: Pick<Me, 'pushEnabled' | 'mutedNotifications'>, type: NotificationType): boolean {
  return user.pushEnabled && !user.mutedNotifications.includes(type);
}

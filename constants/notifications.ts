import type { NotificationType } from '@/domain/vocabulary';
import type { IconName } from './icons';
import type { Tone } from './theme';

export const NOTIFICATION_LOOK: Record<NotificationType, { tone: Tone; icon: IconName }> = {
  assigned: { tone: 'accent', icon: 'briefcase' },
  reassigned: { tone: 'neutral', icon: 'swap-horizontal' },
  message: { tone: 'messaging', icon: 'chatbubble' },
  dueSoon: { tone: 'warning', icon: 'alarm' },
  completed: { tone: 'success', icon: 'ribbon' },
  declined: { tone: 'warning', icon: 'hand-left' },
  cancelled: { tone: 'danger', icon: 'ban' },
  lateArrival: { tone: 'warning', icon: 'time' },
};

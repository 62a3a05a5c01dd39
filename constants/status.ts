import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { Status } from '@/domain/vocabulary';

/** A status always shows its word and icon as well as its colour. */
export const STATUS_LOOK: Record<Status, { label: string; tone: Tone; icon: IconName }> = {
  Unassigned: { label: 'Unassigned', tone: 'neutral', icon: 'ellipse-outline' },
  Assigned: { label: 'Assigned', tone: 'accent', icon: 'person' },
  Accepted: { label: 'Accepted', tone: 'messaging', icon: 'thumbs-up' },
  InProgress: { label: 'In progress', tone: 'warning', icon: 'walk' },
  Served: { label: 'Served', tone: 'success', icon: 'checkmark-circle' },
  NonServed: { label: 'Non-served', tone: 'danger', icon: 'close-circle' },
  Completed: { label: 'Completed', tone: 'teal', icon: 'ribbon' },
  Cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'ban' },
};

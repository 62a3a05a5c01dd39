import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { Outcome } from '@/domain/vocabulary';

export const OUTCOME_LOOK: Record<Outcome, { icon: IconName; tone: Tone }> = {
  servedPersonally: { icon: 'person-outline', tone: 'success' },
  substituteServed: { icon: 'people-outline', tone: 'success' },
  posted: { icon: 'document-attach-outline', tone: 'success' },
  nobodyHome: { icon: 'home-outline', tone: 'warning' },
  refused: { icon: 'hand-left-outline', tone: 'warning' },
  badAddress: { icon: 'trail-sign-outline', tone: 'danger' },
  other: { icon: 'ellipsis-horizontal', tone: 'neutral' },
};

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { JobAction } from '@/domain/jobRules';

/** `page` is the screen under the job that the action opens. */
export const ACTION_LOOK: Record<JobAction, { label: string; icon: IconName; tone?: Tone; page?: string }> = {
  accept: { label: 'Accept', icon: 'checkmark' },
  decline: { label: 'Decline', icon: 'arrow-undo-outline', tone: 'warning' },
  start: { label: 'Start', icon: 'play-outline' },
  markNonServed: { label: 'Mark non-served', icon: 'close-circle-outline', tone: 'danger' },
  cancel: { label: 'Cancel job', icon: 'ban-outline', tone: 'danger' },
  reopen: { label: 'Reopen', icon: 'lock-open-outline', tone: 'warning' },
  returnForService: { label: 'Return for re-service', icon: 'repeat', tone: 'warning' },
  assign: { label: 'Assign', icon: 'person-add-outline' },
  edit: { label: 'Edit job', icon: 'create-outline', page: 'edit' },
  placePin: { label: 'Place pin exactly', icon: 'pin-outline', page: 'pin' },
  logAttempt: { label: 'Log attempt', icon: 'walk', page: 'attempt' },
  markServed: { label: 'Mark served', icon: 'checkmark-circle-outline', tone: 'success', page: 'attempt?served=1' },
  scan: { label: 'Scan document', icon: 'barcode-outline', tone: 'teal', page: 'scan' },
  addEvidence: { label: 'Add evidence', icon: 'camera-outline', tone: 'warning', page: 'evidence' },
  signAffidavit: { label: 'Sign affidavit', icon: 'ribbon-outline', page: 'affidavit' },
};

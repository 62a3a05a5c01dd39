import type { ComponentProps, ReactElement } from 'react';
import { Chip } from './Chip';

const LOOK = {
  queued: { label: 'Queued', tone: 'warning', icon: 'time-outline' },
  sending: { label: 'Sending…', tone: 'accent', icon: 'time-outline' },
  uploading: { label: 'Uploading', tone: 'accent', icon: 'cloud-upload-outline' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle-outline' },
  done: { label: 'Done', tone: 'success', icon: 'checkmark-circle-outline' },
} satisfies Record<string, ComponentProps<typeof Chip>>;

export function PendingBadge({ state, label }: { state: keyof typeof LOOK; label?: string }): ReactElement {
  return <Chip {...LOOK[state]} label={label ?? LOOK[state].label} />;
}

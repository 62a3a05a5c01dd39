import type { Option } from '@/components/ui/Choice';
import { ROLE_LABELS, type Role } from '@/domain/vocabulary';

export const NAME_FIELD = {
  name: 'displayName',
  label: 'Your name',
  icon: 'person-outline',
  autoComplete: 'name',
  autoCapitalize: 'words',
} as const;

export const ROLE_OPTIONS: Option<Role>[] = [
  { value: 'server', label: ROLE_LABELS.server, icon: 'walk-outline', hint: 'Serves jobs, and can have sub-servers' },
  {
    value: 'subServer',
    label: ROLE_LABELS.subServer,
    icon: 'git-branch-outline',
    hint: 'Works the jobs that their server hands on',
  },
  {
    value: 'dispatcher',
    label: ROLE_LABELS.dispatcher,
    icon: 'desktop-outline',
    hint: 'Sees every job, and manages the team',
  },
];

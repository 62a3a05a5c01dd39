import type { User } from '@/domain/people';
import { ROLE_LABELS } from '@/domain/vocabulary';

/** "Server", or "Sub-server of Sam Okafor". */
export function placementText(
  { role, parentServerId }: Pick<User, 'role' | 'parentServerId'>,
  members: User[],
): string {
  const label = role ? ROLE_LABELS[role] : '';
  if (role !== 'subServer') return label;
  const parent = members.find(({ id, active }) => id === parentServerId && active);
  return parent ? `${label} of ${parent.displayName}` : `${label} without a server`;
}

export function deactivationEffects(member: User, members: User[], readerId: string): string {
  const parent = members.find(({ id, active }) => id === member.parentServerId && active);
  const heir = parent?.id === readerId ? 'you' : (parent?.displayName ?? 'Unassigned');
  const hasSubServers = members.some(({ parentServerId, active }) => parentServerId === member.id && active);
  return [
    `They are signed out everywhere, and their unserved jobs go back to ${heir}.`,
    'Nobody else can sign for what they have served, and their unsent items wait until they are reactivated.',
    hasSubServers && 'Their sub-servers keep the jobs that they hold.',
  ]
    .filter(Boolean)
    .join(' ');
}

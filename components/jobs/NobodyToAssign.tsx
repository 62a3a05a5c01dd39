import { useState, type ReactElement } from 'react';
import { InviteSheet } from '@/components/people/InviteSheet';
import { Notice } from '@/components/ui/Notice';
import type { Member } from '@/domain/team';
import { useInvites } from '@/hooks/people';
import { useMe } from '@/hooks/session';

export function NobodyToAssign({ members }: { members: Member[] }): ReactElement {
  const wanted = useMe().role === 'dispatcher' ? 'server' : 'subServer';
  const { data: invites = [] } = useInvites();
  const [inviting, setInviting] = useState(false);
  const awaited = invites.filter(({ role }) => role === wanted).map(({ email }) => email);
  const advice =
    wanted === 'server' ? 'Invite a server to your team first.' : 'You can hand jobs to your own sub-servers.';
  return (
    <>
      <Notice
        title="Nobody to assign to yet"
        message={awaited.length > 0 ? `Invited: ${awaited.join(', ')}. They appear here as soon as they join.` : advice}
        action={{ label: 'Invite someone', onPress: () => setInviting(true) }}
      />
      <InviteSheet members={members} visible={inviting} onClose={() => setInviting(false)} />
    </>
  );
}

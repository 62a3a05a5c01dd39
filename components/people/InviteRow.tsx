import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { Invite } from '@/domain/people';
import type { Member } from '@/domain/team';
import { dayIn, formatDay } from '@/domain/time';
import { showBanner } from '@/hooks/banner';
import { useRevokeInvite, useSendInvite } from '@/hooks/people';
import { useTimeZone } from '@/hooks/today';
import { placementText } from '@/utils/team';

const reporting = (title: string): { onError(error: Error): void } => ({
  onError: ({ message }) => showBanner({ tone: 'danger', title, detail: message }),
});

export function InviteRow({ invite, members }: { invite: Invite; members: Member[] }): ReactElement {
  const { id, email, role, parentServerId, expiresAt } = invite;
  const zone = useTimeZone();
  const resend = useSendInvite();
  const revoke = useRevokeInvite();
  const busy = resend.isPending || revoke.isPending;
  return (
    <Row
      label={email}
      hint={`${placementText(invite, members)}\nExpires ${formatDay(dayIn(zone, expiresAt))}`}
      right={
        <>
          <IconButton
            icon="paper-plane-outline"
            label={`Send the invite to ${email} again`}
            disabled={busy}
            onPress={() => resend.mutate({ email, role, parentServerId }, reporting('The invite was not sent'))}
          />
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={`Revoke the invite to ${email}`}
            disabled={busy}
            onPress={() => revoke.mutate(id, reporting('The invite was not revoked'))}
          />
        </>
      }
    />
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';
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
  const look = { variant: 'text', compact: true, disabled: resend.isPending || revoke.isPending } as const;
  return (
    <>
      <Row
        label={email}
        hint={`${placementText(invite, members)}\nExpires ${formatDay(dayIn(zone, expiresAt))}`}
        icon="mail-outline"
        tone="warning"
      />
      <View style={styles.actions}>
        <Button
          {...look}
          label="Send again"
          aria-label={`Send again to ${email}`}
          icon="paper-plane-outline"
          onPress={() => resend.mutate({ email, role, parentServerId }, reporting('The invite was not sent'))}
        />
        <Button
          {...look}
          label="Revoke"
          aria-label={`Revoke the invite to ${email}`}
          icon="close-circle-outline"
          onPress={() => revoke.mutate(id, reporting('The invite was not revoked'))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -space.md,
    padding: space.xs,
  },
});

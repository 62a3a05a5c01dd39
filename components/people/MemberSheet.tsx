import { useState, type ReactElement } from 'react';
import { EndSessionsRow } from '@/components/auth/EndSessionsRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { Member, MemberEdit } from '@/domain/team';
import { useEditMember } from '@/hooks/people';
import { useMe } from '@/hooks/session';
import { deactivationEffects } from '@/utils/team';
import { RoleFields, type Placement } from './RoleFields';
import { SaveFailure } from './SaveFailure';

interface Props {
  member: Member;
  members: Member[];
  onClosed: () => void;
}

export function MemberSheet({ member, members, onClosed }: Props): ReactElement {
  const me = useMe();
  const edit = useEditMember(member.id);
  const [visible, setVisible] = useState(true);
  const [confirming, setConfirming] = useState(false);
  const [placement, setPlacement] = useState<Placement>({ role: member.role!, parentServerId: member.parentServerId });
  const setsRoles = me.role === 'dispatcher';
  const moved = placement.role !== member.role || placement.parentServerId !== member.parentServerId;
  const strands = placement.role !== 'server' && members.some(({ parentServerId }) => parentServerId === member.id);
  const verb = setsRoles ? 'Deactivate' : 'Remove';
  const save = (change: MemberEdit): void => edit.mutate(change, { onSuccess: () => setVisible(false) });

  const footer = confirming ? (
    <>
      <Button label={verb} variant="danger" loading={edit.isPending} onPress={() => save({ active: false })} />
      <Button label="Cancel" variant="text" onPress={() => setConfirming(false)} />
    </>
  ) : (
    moved && <Button label="Save role" loading={edit.isPending} onPress={() => save(placement)} />
  );

  return (
    <Sheet
      visible={visible}
      title={member.displayName}
      subtitle={member.email}
      onClose={() => setVisible(false)}
      onClosed={onClosed}
      footer={
        (footer || edit.error) && (
          <>
            <SaveFailure error={edit.error} />
            {footer}
          </>
        )
      }
    >
      {confirming ? (
        <Notice
          tone="warning"
          title={`${verb} ${member.displayName}?`}
          message={deactivationEffects(member, members, me.id)}
        />
      ) : (
        <>
          {setsRoles && (
            <RoleFields
              value={placement}
              onChange={setPlacement}
              others={members.filter(({ id }) => id !== member.id)}
              parentError={edit.error?.fields.parentServerId}
            />
          )}
          {strands && <Notice tone="warning" message="Their sub-servers will each need another server." />}
          {member.id !== me.id && (
            <Card padded={false}>
              {setsRoles && member.active && <EndSessionsRow member={member} />}
              {member.active ? (
                <Row
                  label={verb}
                  hint="Their records stay"
                  icon="person-remove-outline"
                  danger
                  onPress={() => setConfirming(true)}
                />
              ) : (
                <Row
                  label="Reactivate"
                  hint="They can sign in again, and their unsent items are sent"
                  icon="person-add-outline"
                  tone="success"
                  disabled={edit.isPending}
                  onPress={() => save({ active: true, ...(moved && placement) })}
                />
              )}
            </Card>
          )}
        </>
      )}
    </Sheet>
  );
}

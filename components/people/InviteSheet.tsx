import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { inviteInput, TEAM_LIMITS, type Member } from '@/domain/team';
import { useSendInvite } from '@/hooks/people';
import { useMe } from '@/hooks/session';
import { RoleFields, type Placement } from './RoleFields';
import { SaveFailure } from './SaveFailure';

interface Props {
  members: Member[];
  visible: boolean;
  onClose: () => void;
}

const addressForm = inviteInput.pick({ email: true });

export function InviteSheet({ members, visible, onClose }: Props): ReactElement {
  const setsRoles = useMe().role === 'dispatcher';
  const send = useSendInvite();
  const [placement, setPlacement] = useState<Placement>({
    role: setsRoles ? 'server' : 'subServer',
    parentServerId: null,
  });
  const { control, handleSubmit, reset } = useForm({
    resolver: standardSchemaResolver(addressForm),
    defaultValues: { email: '' },
  });
  const onSuccess = (): void => {
    reset();
    onClose();
  };
  const submit = handleSubmit(({ email }) => send.isPending || send.mutate({ email, ...placement }, { onSuccess }));
  return (
    <Sheet
      visible={visible}
      title={setsRoles ? 'Invite someone' : 'Invite a sub-server'}
      subtitle={`An invite lasts ${TEAM_LIMITS.inviteDays} days`}
      onClose={onClose}
      footer={
        <>
          <SaveFailure error={send.error} />
          <Button label="Send invite" icon="paper-plane" loading={send.isPending} onPress={submit} />
        </>
      }
    >
      <FormField
        control={control}
        name="email"
        label="E-mail address"
        icon="mail-outline"
        hint="They must sign in with this address."
        error={send.error?.fields.email}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => void submit()}
      />
      {setsRoles && (
        <RoleFields
          value={placement}
          onChange={setPlacement}
          others={members}
          parentError={send.error?.fields.parentServerId}
        />
      )}
    </Sheet>
  );
}

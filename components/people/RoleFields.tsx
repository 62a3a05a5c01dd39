import type { ReactElement } from 'react';
import { Choice } from '@/components/ui/Choice';
import { canBeParent, type Member } from '@/domain/team';
import type { Role } from '@/domain/vocabulary';
import { ROLE_OPTIONS } from './fields';

export interface Placement {
  role: Role;
  parentServerId: string | null;
}

interface Props {
  value: Placement;
  onChange: (value: Placement) => void;
  /** Everyone but the person being placed. */
  others: Member[];
  parentError?: string;
}

export function RoleFields({ value, onChange, others, parentError }: Props): ReactElement {
  const servers = others.filter(canBeParent).map(({ id, displayName }) => ({ value: id, label: displayName }));
  return (
    <>
      <Choice
        label="Role"
        layout="list"
        options={ROLE_OPTIONS}
        value={value.role}
        onChange={(role) => onChange({ ...value, role })}
      />
      {value.role === 'subServer' && (
        <Choice
          label="Works for"
          options={servers}
          value={value.parentServerId}
          onChange={(parentServerId) => onChange({ ...value, parentServerId })}
          hint={servers.length === 0 ? 'There is no server to work for yet. Add one first.' : undefined}
          error={servers.length > 0 && !value.parentServerId ? parentError : undefined}
        />
      )}
    </>
  );
}

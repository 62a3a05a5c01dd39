import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { ApiFailure } from '@/services/api';

/** A failure that belongs to no one field. */
export function SaveFailure({ error }: { error: ApiFailure | null }): ReactElement | null {
  if (!error || Object.keys(error.fields).length > 0) return null;
  return error.kind === 'unreachable' ? (
    <Notice tone="danger" icon="cloud-offline" title={error.message} message="Check your connection and try again." />
  ) : (
    <Notice tone="danger" message={error.message} />
  );
}

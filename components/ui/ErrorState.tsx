import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  title?: string;
  onRetry?: () => void;
}

export function ErrorState({ error, title, onRetry }: Props): ReactElement {
  const unreachable = error instanceof Error && 'kind' in error && error.kind === 'unreachable';
  const reason = error instanceof Error ? error.message : 'Try again in a moment.';
  return (
    <EmptyState
      icon={unreachable ? 'cloud-offline' : 'alert-circle'}
      tone="map"
      title={unreachable ? "Can't connect" : (title ?? "Couldn't load this")}
      message={unreachable ? 'This is not saved on this device yet. Check your connection and try again.' : reason}
      action={onRetry && { label: 'Try again', icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}

import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function Crash({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle"
        tone="map"
        title="Something went wrong"
        message={`What you saved is still on this device. (${error.message})`}
        action={{ label: 'Try again', icon: 'refresh', onPress: () => void retry() }}
      />
    </Screen>
  );
}

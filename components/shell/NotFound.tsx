import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function NotFound(): ReactElement {
  return (
    <Screen header={<Header title="Not found" back />}>
      <EmptyState
        icon="compass"
        title="No such page"
        message="The link may be mistyped or out of date."
        action={{ label: 'Go to Jobs', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

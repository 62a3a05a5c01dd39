import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Paged } from '@/hooks/paged';

interface Props<Item> {
  title: string;
  list: Paged<Item>;
  /** Shown above the list, whether it has loaded or not. */
  lead?: ReactNode;
  footer?: ReactNode;
  children: (items: Item[]) => ReactNode;
}

/** A page of Settings about one list. People come here to look for an intruder, so an old copy is marked as one. */
export function SecurityPage<Item>({ title, list, lead, footer, children }: Props<Item>): ReactElement {
  const { data, error, refetch } = list;
  const reload = useCallback(() => void refetch({ cancelRefetch: false }), [refetch]);
  useFocusEffect(reload);
  return (
    <Screen header={<Header title={title} tone="settings" back="/settings" />} footer={footer} onRefresh={reload}>
      {lead}
      {data && error && (
        <Notice
          tone="warning"
          title={error.message}
          message="This list may be out of date."
          action={{ label: 'Try again', onPress: reload }}
        />
      )}
      {data ? children(data) : error ? <ErrorState error={error} onRetry={reload} /> : <Skeleton />}
    </Screen>
  );
}

import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { queryClient, useIsRestoringCache } from '@/hooks/cache';

/** Queries wait for the saved cache, so that an offline start shows jobs and never an error first. */
export function CacheProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <IsRestoringProvider value={useIsRestoringCache()}>{children}</IsRestoringProvider>
    </QueryClientProvider>
  );
}

import { useStore } from 'zustand';
import { cacheStore } from '@/services/queryCache';
// Loaded with the app so that signing out removes drafts even if no form was opened.
import '@/services/drafts';

export { queryClient } from '@/services/queryCache';

export function useIsRestoringCache(): boolean {
  return useStore(cacheStore, (state) => state.restoring);
}

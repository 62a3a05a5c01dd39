import { useStore } from 'zustand';
import { networkStore } from '@/services/network';

/** Whether our server answered when it was last asked. */
export function useOnline(): boolean {
  return useStore(networkStore, (state) => state.online);
}

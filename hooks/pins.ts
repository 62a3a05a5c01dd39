import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import type { JobPin } from '@/domain/job';
import { pinsQuery, savedPins } from '@/services/pins';

interface Pins {
  /** Until the server has answered, and when it fails, those that the device has saved. */
  pins: JobPin[];
  loading: boolean;
  error: Error | null;
  reload: () => void;
}

export function usePins(): Pins {
  // A tab stays mounted behind the others, where it need not read every pin again at each change of a job.
  const { data, error, isPending, refetch } = useQuery({ ...pinsQuery, subscribed: useIsFocused() });
  const pins = useMemo(() => (data && !error ? data : savedPins()), [data, error]);
  return { pins, loading: isPending, error, reload: () => void refetch() };
}

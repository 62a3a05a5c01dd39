import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Capture } from '@/hooks/capture';
import type { EvidenceItem } from '@/hooks/evidence';
import { takeHandedOver, type Place } from '@/services/evidence/handOver';
import { createTray, type Tray, type TrayState } from '@/services/evidence/tray';

export type OpenTray = Tray & TrayState;

export function outsideTray({ held, storing }: TrayState, items: EvidenceItem[]): EvidenceItem[] {
  return items.filter(({ id }) => !(id in held) && !storing.includes(id));
}

/** What is added on this screen is stored at once, and sent when the user leaves it, by whatever way. */
export function useEvidenceTray(jobId: string, { mark, save, release }: Capture, attemptId?: string): OpenTray {
  const place = useMemo<Place>(() => ({ jobId, screen: attemptId ? 'attempt' : 'evidence' }), [jobId, attemptId]);
  const tray = useMemo(
    () => createTray({ mark, save, release }, place, attemptId),
    [mark, save, release, place, attemptId],
  );
  useFocusEffect(
    useCallback(() => {
      const close = tray.open();
      const batch = takeHandedOver(place);
      if (batch) void tray.addBatch(batch);
      return close;
    }, [tray, place]),
  );
  return { ...tray, ...useStore(tray.store) };
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/hooks/session';
import { releaseCapture, saveCapture, type CapturedJob, type NewCapture, type SavedCapture } from '@/services/capture';
import { deviceKeyOf } from '@/services/deviceKey';
import { newLocator } from '@/services/location';
import type { Locator, LocatorState } from '@/services/location/locator';

export { newCaptureId } from '@/services/capture';
export type { Moment } from '@/services/location/locator';

export interface Capture extends Pick<Locator, 'retry' | 'mark' | 'skip' | 'explain'> {
  state: LocatorState;
  /** Resolves once the item is stored; it never waits for a position. */
  save(capture: NewCapture): Promise<SavedCapture>;
  /** Seals an item that was saved with `hold`. Works after the screen has closed too. */
  release(id: string): Promise<void>;
}

/** The only way a screen stores an attempt, scan or evidence. It locates while shown, or if `lazy` on a save. */
export function useCapture({ id, recipientName, caseNumber }: CapturedJob, { lazy = false } = {}): Capture {
  const [locator] = useState(newLocator);
  const state = useStore(locator.store);
  const userId = useSession().user?.id;

  // A screen stays mounted under one that is opened over it, and must not go on reading from there.
  useFocusEffect(useCallback(() => (lazy ? undefined : locator.open()), [locator, lazy]));
  // Ready before the save, by which time the phone may be locked.
  useEffect(() => void (userId && !lazy && deviceKeyOf(userId)), [userId, lazy]);

  const actions = useMemo(() => {
    const { retry, mark, skip, explain } = locator;
    const save: Capture['save'] = (capture) => saveCapture(locator, { id, recipientName, caseNumber }, capture);
    return { retry, mark, skip, explain, save, release: releaseCapture };
  }, [locator, id, recipientName, caseNumber]);
  return useMemo(() => ({ ...actions, state }), [actions, state]);
}

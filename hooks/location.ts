import { getLocales } from 'expo-localization';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { LocationRecord } from '@/domain/captureRecords';
import { distanceM, pointOf, type Pinned, type Point } from '@/domain/geo';
import { useAge } from '@/hooks/ticking';
import { locateMe, ownPositionStore, watchPermission, type OwnPosition } from '@/services/location';
import { formatDistance, formatRoughDistance, unitFor } from '@/services/location/distance';

export { openLocationSettings } from '@/services/location';
export { isPoor } from '@/services/location/search';

export function useLocationPermission(): OwnPosition['permission'] {
  useEffect(watchPermission, []);
  return useStore(ownPositionStore, (state) => state.permission);
}

/** The newest fix that the device holds. Only `locateMe` reads a new one. */
export function useOwnPosition(): OwnPosition & { age: string | null; locateMe: typeof locateMe } {
  const { fix, locating } = useStore(ownPositionStore);
  const permission = useLocationPermission();
  return { fix, permission, locating, age: useAge(fix?.heldSince), locateMe };
}

/** In miles or kilometres, as the device's locale has it. */
export function localDistance(metres: number, format = formatDistance): string {
  return format(metres, unitFor(getLocales()[0]));
}

/** "1.2 mi"; "~3.4 km" to an approximate pin; a dash with no fix or no pin. */
export function useDistanceTo(job: Pinned): string {
  const fix = useStore(ownPositionStore, (state) => state.fix);
  const pin = pointOf(job);
  if (!fix || !pin) return '—';
  return localDistance(distanceM(fix, pin), job.pinPrecision === 'manual' ? formatDistance : formatRoughDistance);
}

export function distanceFromAddress(door: Point | null, capture: Pick<LocationRecord, 'lat' | 'lng'>): string | null {
  const stood = pointOf(capture);
  return door && stood && localDistance(distanceM(door, stood));
}

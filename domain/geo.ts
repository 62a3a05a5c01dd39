import type { PinPrecision } from './vocabulary';

export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The great-circle distance in metres. */
export function distanceM(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function pointOf({ lat, lng }: { lat?: number | null; lng?: number | null }): Point | null {
  return lat == null || lng == null ? null : { lat, lng };
}

export interface Pinned {
  lat: number | null;
  lng: number | null;
  pinPrecision: PinPrecision | null;
}

/** Null unless someone placed the pin exactly: a ZIP's centre says nothing of where a capture was made. */
export const exactPinOf = (job: Pinned): Point | null => (job.pinPrecision === 'manual' ? pointOf(job) : null);

/** "42.35843, -71.05977": five decimals are about a metre. */
export function formatPoint({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

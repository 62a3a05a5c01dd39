/** Where a map looks, in Web Mercator. Every engine is steered through this one form. */
import { clamp } from './clamp';
import type { Point } from '@/domain/geo';
import type { Size } from '@/domain/imageHeader';
import { TILE_POINTS, ZOOM } from '@/domain/tiles';

export interface MapCamera extends Point {
  zoom: number;
}

/** How much of the map's height is under something else. */
export interface Covered {
  top: number;
  bottom: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

/** Keeps a pin at the edge of what is framed clear of the map's buttons. */
const FRAME_MARGIN = 80;
const LAST_LATITUDE = 85.0511;
const DEGREE = Math.PI / 180;

const worldPoints = (zoom: number): number => TILE_POINTS * 2 ** zoom;

export const clampZoom = (zoom: number, max: number = ZOOM.max): number => clamp(zoom, ZOOM.min, max);

/** From 0 at the top of the world to 1 at the bottom. */
export const shareDown = (lat: number): number =>
  0.5 - Math.asinh(Math.tan(clamp(lat, -LAST_LATITUDE, LAST_LATITUDE) * DEGREE)) / (2 * Math.PI);
const latitudeAt = (share: number): number => Math.atan(Math.sinh((0.5 - share) * 2 * Math.PI)) / DEGREE;

/** The closest whole zoom that shows every point clear of what covers the map. */
export function cameraFraming(points: Point[], size: Size, covered: Covered, maxZoom: number): MapCamera {
  const across = points.map(({ lng }) => lng / 360);
  const down = points.map(({ lat }) => shareDown(lat));
  const middle = (shares: number[]): number => (Math.min(...shares) + Math.max(...shares)) / 2;
  function fitting(shares: number[], room: number): number {
    const usable = Math.max(room - 2 * FRAME_MARGIN, FRAME_MARGIN);
    return Math.floor(Math.log2(usable / TILE_POINTS / (Math.max(...shares) - Math.min(...shares))));
  }
  const clear = size.height - covered.top - covered.bottom;
  const zoom = clampZoom(Math.min(fitting(across, size.width), fitting(down, clear)), maxZoom);
  const shift = (covered.bottom - covered.top) / 2 / worldPoints(zoom);
  return { lat: latitudeAt(middle(down) + shift), lng: middle(across) * 360, zoom };
}

export function boundsOf({ lat, lng, zoom }: MapCamera, { width, height }: Size, margin = 0): Bounds {
  const halfWide = ((width / 2 + margin) / worldPoints(zoom)) * 360;
  const halfHigh = (height / 2 + margin) / worldPoints(zoom);
  return [lng - halfWide, latitudeAt(shareDown(lat) + halfHigh), lng + halfWide, latitudeAt(shareDown(lat) - halfHigh)];
}

export const zoomShowing = (degreesWide: number, width: number): number =>
  Math.log2((360 / degreesWide) * (width / TILE_POINTS));

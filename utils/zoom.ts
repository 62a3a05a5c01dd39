import { clamp } from './clamp';
import type { Size } from '@/domain/imageHeader';

/** A point, measured from the middle of the frame. */
export interface Offset {
  x: number;
  y: number;
}

export interface Zoom extends Offset {
  scale: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 8;

/** Scales by `factor` and brings what lay under `from` to `to`, without letting the picture leave the frame. */
export function moveZoom(zoom: Zoom, frame: Size, factor: number, from: Offset, to: Offset = from): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const along = (axis: keyof Offset, length: number): number => {
    const slack = (length * (scale - 1)) / 2;
    return clamp(to[axis] - ((from[axis] - zoom[axis]) * scale) / zoom.scale, -slack, slack);
  };
  return { scale, x: along('x', frame.width), y: along('y', frame.height) };
}

import { formatDay } from './time';

/** What an imported photo says of itself. It is kept apart from what the app observed. */
export interface ExifClaims {
  /** "2022-08-14T14:12:31+03:00", or without the offset where the camera wrote none. */
  exifAt: string | null;
  exifLat: number | null;
  exifLng: number | null;
}

export const NO_EXIF: ExifClaims = { exifAt: null, exifLat: null, exifLng: null };

function timeOf(time: unknown, offset: unknown): string | null {
  const parts = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/.exec(String(time));
  if (!parts) return null;
  const local = `${parts[1]}-${parts[2]}-${parts[3]}T${parts[4]}`;
  if (Number.isNaN(Date.parse(`${local}Z`))) return null;
  return local + (/^[+-]\d\d:\d\d$/.test(String(offset)) ? offset : '');
}

/** "Aug 14, 2022, 14:12:31 UTC+03:00". It is never moved to another zone. Any other text is shown as it came. */
export function formatExifTime(exifAt: string): string {
  const [, day = '', time, offset] = /^(\d{4}-\d\d-\d\d)T([\d:]{8})([+-]\d\d:\d\d)?$/.exec(exifAt) ?? [];
  if (Number.isNaN(Date.parse(day))) return exifAt;
  return `${formatDay(day)}, ${time} ${offset ? `UTC${offset}` : '(zone unknown)'}`;
}

/** A file holds degrees, minutes and seconds. */
function degreesOf(parts: unknown, side: unknown, limit: number): number | null {
  if (!Array.isArray(parts) || parts.length === 0 || !parts.every((part) => typeof part === 'number')) return null;
  const degrees = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  if (!(Math.abs(degrees) <= limit)) return null;
  return Number((side === 'S' || side === 'W' ? -Math.abs(degrees) : degrees).toFixed(7)) || 0;
}

/** Takes tags by their names in the EXIF standard. Cameras without a fix write zeros, which is no position. */
export function exifClaims(tags: Record<string, unknown> | null | undefined): ExifClaims {
  if (!tags) return NO_EXIF;
  const exifAt = timeOf(tags.DateTimeOriginal, tags.OffsetTimeOriginal);
  const exifLat = degreesOf(tags.GPSLatitude, tags.GPSLatitudeRef, 90);
  const exifLng = degreesOf(tags.GPSLongitude, tags.GPSLongitudeRef, 180);
  const placed = exifLat !== null && exifLng !== null && (exifLat !== 0 || exifLng !== 0);
  return placed ? { exifAt, exifLat, exifLng } : { ...NO_EXIF, exifAt };
}

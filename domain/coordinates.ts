/** Reads a place as people type it, or paste it from a maps app. */
import * as z from 'zod';
import { latitude, longitude } from './fields';
import type { Point } from './geo';

const MOST_CHARS = 4000;
const EXAMPLE = 'Enter latitude, then longitude, like 42.35945, -71.06144.';

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
const COMMA = String.raw`(?:,|%2C)(?:\+|%20| )?`;
/** In a link, a marked place comes before the centre of the view. */
const IN_LINKS = [
  `.*!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `(?:[?&](?:q|query|coordinate|destination|daddr)=|/(?:place|search)/)${DECIMAL}${COMMA}${DECIMAL}`,
  `(?:[?&]ll=|/@|^geo:)${DECIMAL}${COMMA}${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

const AMOUNT = String.raw`(\d{1,3}(?:\.\d+)?)`;
const ANGLE = `([-+]?)${AMOUNT}(?: ?°(?: ?${AMOUNT} ?'(?: ?${AMOUNT} ?")?)?)?`;
const BETWEEN = '(?: ?[,;/] ?| )';
const SIDE_LAST = new RegExp(`^()${ANGLE}(?: ?([NSEW]))?${BETWEEN}()${ANGLE}(?: ?([NSEW]))?$`);
const SIDE_FIRST = new RegExp(`^([NSEW]) ?${ANGLE}()${BETWEEN}([NSEW]) ?${ANGLE}()$`);
const PARTS_OF_ANGLE = 6;

function evenOut(text: string): string {
  const plain = text
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/(LATITUDE|LONGITUDE|LAT|LONG|LON|LNG) ?[:=]?|[()[\]\u200b-\u200f\u202a-\u202e]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const hasDecimalCommas = !plain.includes('.') && plain.match(/\d,\d/g)?.length === 2;
  return hasDecimalCommas ? plain.replace(/(\d),(\d)/g, '$1.$2') : plain;
}

function angleOf([before, sign, degrees, minutes = '0', seconds = '0', after]: (string | undefined)[]): {
  value: number;
  side: string;
} {
  const side = before || after || '';
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (Number(minutes) >= 60 || Number(seconds) > 60) return { value: NaN, side };
  return { value: sign === '-' || /[SW]/.test(side) ? -size : size, side };
}

function pointIn(text: string): Point | null {
  if (/^geo:|https?:/i.test(text)) {
    const link = IN_LINKS.map((pattern) => pattern.exec(text)).find(Boolean);
    return link ? { lat: Number(link[1]), lng: Number(link[2]) } : null;
  }
  const even = evenOut(text);
  const parts = (SIDE_LAST.exec(even) ?? SIDE_FIRST.exec(even))?.slice(1);
  // Whole degrees are 100 km apart: "42,35" is half of a pair, not a door.
  if (!parts || !/[.']/.test(even)) return null;
  const angles = [angleOf(parts), angleOf(parts.slice(PARTS_OF_ANGLE))] as const;
  const [lat, lng] = /[EW]/.test(angles[0].side) ? [angles[1], angles[0]] : angles;
  const fits = !/[EW]/.test(lat.side) && !/[NS]/.test(lng.side) && !Number.isNaN(lat.value + lng.value);
  return fits ? { lat: lat.value, lng: lng.value } : null;
}

export const typedPoint = z
  .string()
  .trim()
  .max(MOST_CHARS, EXAMPLE)
  .transform((text, context) => {
    const point = pointIn(text);
    if (point) return point;
    const fromLink = 'That link holds no coordinates. In the maps app, hold the door and copy the numbers it shows.';
    context.addIssue(/https?:/i.test(text) ? fromLink : EXAMPLE);
    return z.NEVER;
  })
  .pipe(z.object({ lat: latitude, lng: longitude }));

export const pinForm = z.object({ point: typedPoint });

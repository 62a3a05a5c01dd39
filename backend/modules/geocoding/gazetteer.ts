/**
 * Look-ups in backend/data/gazetteer.tsv.gz. Its lines are sorted, so it is searched as it lies in one buffer:
 * nothing is parsed at start-up and no object is kept per place.
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { packageRoot } from '@/backend/core/paths';

export interface Place {
  lat: number;
  lng: number;
}
export interface ZipArea extends Place {
  state: string;
  /** The `townKey` of its post office; empty in the territories. */
  town: string;
}

export const GAZETTEER_FILE = path.join(packageRoot, 'backend/data/gazetteer.tsv.gz');
const NEWLINE = 10;

let lines: Buffer | undefined;

/** The fields after `key` on its line. */
function lookUp(key: string): string[] | undefined {
  lines ??= gunzipSync(readFileSync(GAZETTEER_FILE));
  const wanted = `${key}\t`;
  let low = 0;
  let high = lines.length;
  while (low < high) {
    const start = lines.lastIndexOf(NEWLINE, Math.max(((low + high) >> 1) - 1, 0)) + 1;
    const end = lines.indexOf(NEWLINE, start);
    const line = lines.toString('latin1', start, end);
    if (line.startsWith(wanted)) return line.split('\t').slice(1);
    if (line < wanted) low = end + 1;
    else high = start;
  }
  return undefined;
}

function toPlace(field = ''): Place {
  const [lat, lng] = field.split(',');
  return { lat: Number(lat), lng: Number(lng) };
}

export function findZip(zip: string): ZipArea | undefined {
  const fields = lookUp(zip);
  return fields && { ...toPlace(fields[0]), state: fields[1] ?? '', town: fields[2] ?? '' };
}

/** A state may have several towns of one name. The one with the post office comes first. */
export function findTowns(state: string, key: string): Place[] {
  return lookUp(`${state}:${key}`)?.map((field) => toPlace(field)) ?? [];
}

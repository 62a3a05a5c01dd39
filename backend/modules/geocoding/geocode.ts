/** Finds an address's locality by reading it from the end: ZIP, state, town. */
import { distanceM } from '@/domain/geo';
import { findTowns, findZip, type Place, type ZipArea } from './gazetteer';
import { statesAtEnd } from './states';
import { isStreetEnding, isUsStreet, isWholeStreet, withoutPostscript } from './streets';
import { townKey, toWords, type Word } from './words';

export interface Geocoded extends Place {
  precision: 'zip' | 'city';
}

interface Town {
  key: string;
  places: Place[];
  /** It has a part of the address to itself, so it is not just the last word of a street or of a longer name. */
  standsApart: boolean;
}

const MAX_ADDRESS_CHARS = 2000;
const LONGEST_TOWN_WORDS = 5;
/** Post offices serve neighbouring towns and big cities are wide, so a ZIP fits any town this near. */
const FITTING_DISTANCE_M = 80_000;

const pinAt = ({ lat, lng }: Place, precision: Geocoded['precision']): Geocoded => ({ lat, lng, precision });

/** The towns of `state` that the last words can name, longest name first. */
function townsAtEnd(words: Word[], state: string): Town[] {
  const towns: Town[] = [];
  for (let length = 1; length <= Math.min(LONGEST_TOWN_WORDS, words.length); length++) {
    const name = words.slice(-length);
    const key = townKey(name);
    const places = findTowns(state, key);
    const opensPart = name[0]?.afterBreak === true;
    if (places.length > 0) {
      towns.unshift({ key, places, standsApart: opensPart || isWholeStreet(words.slice(0, -length)) });
    }
    if (opensPart) break;
  }
  return towns;
}

const fits = (area: ZipArea, town: Town): boolean =>
  town.key === area.town || town.places.some((place) => distanceM(place, area) < FITTING_DISTANCE_M);

/** A ZIP that follows its own state. One that is far from the town named is mistyped, and gives way to the town. */
function byZipAndState(words: Word[]): Geocoded | undefined {
  for (let index = words.length - 1; index > 0; index--) {
    const digits = words[index]?.text ?? '';
    // Spreadsheets drop the leading zero.
    const area = /^\d{4,5}$/.test(digits) ? findZip(digits.padStart(5, '0')) : undefined;
    const reading = area && statesAtEnd(words.slice(0, index)).find(({ state }) => state === area.state);
    if (!area || !reading) continue;

    const towns = townsAtEnd(reading.before, area.state);
    const named = towns.find((town) => town.standsApart)?.places[0];
    return named && !towns.some((town) => fits(area, town)) ? pinAt(named, 'city') : pinAt(area, 'zip');
  }
  return undefined;
}

function byTownAndState(words: Word[]): Geocoded | undefined {
  // "12 Old Avon Ct" is a street, not Avon, Connecticut.
  const mayBeStreet = isStreetEnding(words.at(-1)) && !words.at(-1)?.afterBreak;
  for (const { state, before } of statesAtEnd(words)) {
    const place = townsAtEnd(before, state).find((town) => town.standsApart || !mayBeStreet)?.places[0];
    if (place) return pinAt(place, 'city');
  }
  return undefined;
}

/** Many countries have five-digit codes, so with no state the words in front must vouch for this one. */
function byZipAlone(before: Word[], zip: string): Geocoded | undefined {
  const area = findZip(zip);
  if (!area) return undefined;
  const namesAState = before.at(-1)?.afterBreak && statesAtEnd(before).length > 0;
  const mistypedState = before.at(-1)?.text.length === 2 && statesAtEnd(before).length === 0;
  const vouched =
    before.length === 0 ||
    townsAtEnd(before, area.state).some((town) => fits(area, town)) ||
    (mistypedState && townsAtEnd(before.slice(0, -1), area.state).some(({ key }) => key === area.town)) ||
    (isUsStreet(before) && !namesAState);
  return vouched ? pinAt(area, 'zip') : undefined;
}

/** The centre of the address's ZIP area or town, or null unless it names a US locality. */
export function geocode(address: string): Geocoded | null {
  const text = address.slice(-MAX_ADDRESS_CHARS);
  const byZip = byZipAndState(toWords(text));
  if (byZip) return byZip;

  const words = withoutPostscript(toWords(text.replace(/\([^()]*\)/g, ' ')));
  const last = words.at(-1)?.text ?? '';
  if (!/^\d+$/.test(last)) return byTownAndState(words) ?? null;

  const before = words.slice(0, -1);
  return byTownAndState(before) ?? (last.length === 5 ? byZipAlone(before, last) : undefined) ?? null;
}

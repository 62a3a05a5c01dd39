/** Just enough about street lines to tell where one ends. The streets themselves are never looked up. */
import type { Word } from './words';

const setOf = (words: string): Set<string> => new Set(words.split(/\s+/));

const STREET_ENDINGS = setOf(
  `alley aly av ave avenue blvd boulevard broadway bypass center cir circle court cove crescent crossing ct ctr cv dr
   drive expressway expy floor freeway fwy highway hwy lane ln loop mall parkway pass path pike pkwy pl place plaza plz
   rd road route row rte run sq square st street ter terrace tpke trail trl turnpike walk way wy xing
   n s e w ne nw se sw north south east west`,
);
/** Words whose number is a box, a unit or a road, however much it looks like a ZIP. */
const NUMBERED = setOf('# apartment apt bldg box dept drawer floor lot pmb pob rm room ste suite unit');
const COUNTRY_NAMES = setOf('us usa unitedstates unitedstatesofamerica');
const LONGEST_COUNTRY_WORDS = 4;

const hasDigit = (word: Word | undefined): boolean => /\d/.test(word?.text ?? '');

const labelsANumber = (word: Word | undefined): boolean => NUMBERED.has(word?.text ?? '');

/** "Ct" and "NE" are states too. */
export const isStreetEnding = (word: Word | undefined): boolean => STREET_ENDINGS.has(word?.text ?? '');

/** True for "12 Elm St", "PO Box 9" and "12 Elm St Apt B"; false for "12" and "12 North". */
export function isWholeStreet(words: Word[]): boolean {
  const last = words.at(-1);
  if (words.length < 2) return false;
  if (hasDigit(last) || labelsANumber(words.at(-2))) return true;
  return isStreetEnding(last) && (words.length > 2 || last?.text === 'broadway' || !hasDigit(words[0]));
}

/** A US street line opens with its house number or a box; most others put the number after the name. */
export function isUsStreet(words: Word[]): boolean {
  return (hasDigit(words[0]) || words.some(labelsANumber)) && isWholeStreet(words);
}

/** Drops what people add after the locality: the country, and a unit that they forgot earlier. */
export function withoutPostscript(words: Word[]): Word[] {
  for (let length = Math.min(LONGEST_COUNTRY_WORDS, words.length); length >= 1; length--) {
    const tail = words.slice(-length).map(({ text }) => text);
    if (COUNTRY_NAMES.has(tail.join(''))) return withoutPostscript(words.slice(0, -length));
  }
  let end = words.length - 1;
  while (labelsANumber(words[end - 1])) end--;
  return end < words.length - 1 ? withoutPostscript(words.slice(0, end)) : words;
}

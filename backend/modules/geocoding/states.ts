import type { Word } from './words';

/** Each postal code, then the names and traditional abbreviations that people write for it. */
const SPELLINGS = `
  AL alabama ala|AK alaska|AZ arizona ariz|AR arkansas ark|CA california calif cal|CO colorado colo|CT connecticut conn
  |DE delaware del|DC districtofcolumbia|FL florida fla|GA georgia|HI hawaii|ID idaho|IL illinois ill|IN indiana ind
  |IA iowa|KS kansas kan kans|KY kentucky|LA louisiana|ME maine|MD maryland|MA massachusetts mass|MI michigan mich
  |MN minnesota minn|MS mississippi miss|MO missouri|MT montana mont|NE nebraska neb nebr|NV nevada nev
  |NH newhampshire|NJ newjersey|NM newmexico nmex|NY newyork|NC northcarolina ncarolina|ND northdakota ndakota ndak
  |OH ohio|OK oklahoma okla|OR oregon ore|PA pennsylvania penn penna|RI rhodeisland|SC southcarolina scarolina
  |SD southdakota sdakota sdak|TN tennessee tenn|TX texas tex|UT utah|VT vermont|VA virginia|WA washington wash
  |WV westvirginia wvirginia wva|WI wisconsin wis wisc|WY wyoming wyo|PR puertorico|GU guam
  |VI virginislands usvirginislands usvi|AS americansamoa|MP northernmarianaislands cnmi`;
const LONGEST_NAME_WORDS = 3;

const codes = new Map(
  SPELLINGS.split('|').flatMap((entry) => {
    const [code = '', ...names] = entry.trim().split(' ');
    return [code.toLowerCase(), ...names].map((name) => [name, code] as const);
  }),
);

export interface StateReading {
  state: string;
  /** The words in front of the state. */
  before: Word[];
}

/** Every way to read the last words as a state, longest first: "Key West Virginia" has two. */
export function statesAtEnd(words: Word[]): StateReading[] {
  const readings: StateReading[] = [];
  for (let length = Math.min(LONGEST_NAME_WORDS, words.length); length >= 1; length--) {
    const name = words.slice(-length);
    const state = codes.get(name.map(({ text }) => text).join(''));
    const spansBreak = name.slice(1).some(({ afterBreak }) => afterBreak);
    if (state && !spansBreak) readings.push({ state, before: words.slice(0, -length) });
  }
  return readings;
}

/** Turns an address into plain words, so that case, accents and punctuation make no difference. */

export interface Word {
  text: string;
  /** A comma or line break comes before it. */
  afterBreak: boolean;
}

/** Short forms in town names, mostly the Postal Service's. */
const LONG_FORMS = new Map(
  `n:north s:south e:east w:west no:north so:south st:saint ste:sainte mt:mount mtn:mountain ft:fort pt:point
   hts:heights hgts:heights spg:spring spgs:springs pk:park hl:hill hls:hills bch:beach br:branch ctr:center
   centre:center crk:creek cty:city fls:falls gdns:gardens grv:grove hbr:harbor is:island jct:junction lk:lake
   lks:lakes sta:station twp:township vlg:village vly:valley nyc:newyork`
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string]),
);

export function toWords(address: string): Word[] {
  const plain = address
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}'`‘’ʻ]/gu, '')
    .toLowerCase()
    .replace(/\b([a-z])\.(?=[a-z](\.|\b))/g, '$1') // "D.C.", "P.O."
    .replace(/\b([a-z]{2})(\d{5})/g, '$1 $2') // "MA02108"
    .replace(/\b(\d{5})(?:\s*\p{Pd}\s*| ?)\d{4}\b/gu, '$1'); // ZIP+4
  return plain
    .split(/[,;\r\n\t]/)
    .flatMap((part) =>
      (part.match(/[\p{L}\p{N}]+|#/gu) ?? []).map((text, index) => ({ text, afterBreak: index === 0 })),
    );
}

/** One spelling for a town: "St. Mary's" and "Saint Marys" agree, as do "De Kalb" and "DeKalb". */
export function townKey(words: Word[]): string {
  return words.map(({ text }) => LONG_FORMS.get(text) ?? text).join('');
}

/** Drops what no database or PDF can hold (control codes, half a surrogate pair) and evens out line ends. */
export function cleanText(value: string): string {
  return value
    .replace(/\r\n?/g, '\n')
    .replace(/[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff]/gu, '')
    .trim();
}

export function cleanLine(value: string): string {
  return cleanText(value.replace(/[\r\n\t]/g, ' ')).replace(/ {2,}/g, ' ');
}

export const onOneLine = (address: string): string => address.replace(/,?\s*\n\s*/g, ', ');

const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', æ: 'ae', œ: 'oe', ς: 'σ' };

/** The words of a text as search compares them: no case, accents or punctuation. */
export function searchWords(value: string): string[] {
  return value
    .replace(/['’`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłđıæœς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .split(/[\u0000-\u002f\u003a-\u0060\u007b-\u00bf\u2000-\u206f\u3000-\u3002]+/)
    .filter(Boolean);
}

export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

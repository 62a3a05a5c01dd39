import { openSync, type Font } from 'fontkit';
import { createRequire } from 'node:module';
import { codePointLabel, mapText, type AffidavitDocument } from '@/domain/affidavitDocument';

const fileOf = (name: string): string => createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

export const FONT_FILES = {
  regular: fileOf('DejaVuSerifCondensed'),
  bold: fileOf('DejaVuSerifCondensed-Bold'),
  code: fileOf('DejaVuSansMono'),
};

const textFonts = [FONT_FILES.regular, FONT_FILES.bold].map((file) => openSync(file) as Font);

/** Pasted text often carries these: soft hyphen, zero-width space, left-to-right mark, word joiner, byte order mark. */
const INVISIBLE = /[\u00ad\u200b\u200e\u2060\ufeff]/g;
/** Controls and private codes have no right shape, even where the font gives them one. */
const SHAPELESS = /\p{C}/u;

function isDrawable(character: string): boolean {
  return !SHAPELESS.test(character) && textFonts.every((font) => font.hasGlyphForCodePoint(character.codePointAt(0)!));
}

/**
 * pdfkit prints an empty box for a missing glyph, so those characters are spelled out. The fonts hold no right-to-left
 * script, which it would print backwards.
 */
export function inDrawableLetters(source: AffidavitDocument): { document: AffidavitDocument; undrawable: string[] } {
  const undrawable = new Set<string>();
  const document = mapText(source, (text) =>
    text
      .replace(INVISIBLE, '')
      .normalize('NFC')
      .replace(/[^\S\n]/g, ' ')
      .replace(/[^\n -~]/gu, (character) => {
        if (isDrawable(character)) return character;
        undrawable.add(character);
        return codePointLabel(character);
      }),
  );
  return { document, undrawable: [...undrawable] };
}

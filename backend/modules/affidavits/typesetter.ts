/** Sets rows of text side by side down the pages. pdfkit's own wrapping cannot carry two columns over a page break. */
import { FONT_FILES } from './fonts';
import { PAGE } from '@/domain/affidavitDocument';

export const TEXT_WIDTH = PAGE.width - 2 * PAGE.margin;
const BOTTOM = PAGE.height - PAGE.margin;

/** `left` is measured from the margin. Without a `width`, the cell runs to the other margin. */
export interface Cell {
  text: string;
  size: number;
  font?: keyof typeof FONT_FILES;
  left?: number;
  width?: number;
  align?: 'center' | 'right';
}

export const leadingOf = (size: number): number => size * 1.3;

export class Typesetter {
  y: number = PAGE.margin;

  constructor(readonly pdf: PDFKit.PDFDocument) {}

  /** Turns the page unless this much still fits on it. */
  need(height: number): void {
    if (this.y + height <= BOTTOM || this.y === PAGE.margin) return;
    this.pdf.addPage();
    this.y = PAGE.margin;
  }

  /** The cell as one cell for each of its lines. */
  wrap(cell: Cell): Cell[] {
    const { text, left = 0, width = TEXT_WIDTH - left } = cell;
    const measure = this.measurer(cell);
    const lines: string[] = [];
    for (const paragraph of text.split('\n')) {
      let [line, used] = ['', 0];
      for (const word of paragraph.match(/\S+ */g) ?? []) {
        // A word wider than the cell breaks anywhere, except inside a [U+XXXX] or before an accent.
        for (const piece of measure(word.trimEnd()) > width ? word.match(/\[U\+\w{4,6}\]|.\p{M}*/gu)! : [word]) {
          if (line && piece !== ' ' && used + measure(piece.trimEnd()) > width) {
            lines.push(line);
            [line, used] = ['', 0];
          }
          line += piece;
          used += measure(piece);
        }
      }
      lines.push(line);
    }
    return lines.map((line) => ({ ...cell, text: line.trimEnd() }));
  }

  /** Draws wrapped columns level with each other, with a vertical line at `divider` if one is given. */
  row(columns: Cell[][], divider?: number): void {
    const leading = leadingOf(columns[0]![0]!.size);
    const count = Math.max(...columns.map((lines) => lines.length));
    for (let from = 0; from < count;) {
      // Neither the first line nor the last is left alone on a page.
      const left = count - from;
      this.need(leading * (left <= 3 ? left : 2));
      const room = Math.floor((BOTTOM - this.y) / leading + 1e-6);
      const taken = room >= left ? left : Math.min(room, left - 2);
      // Column by column, which is the order in which a PDF is copied or read aloud.
      for (const lines of columns) {
        lines.slice(from, from + taken).forEach((line, index) => this.put(line, this.y + (index + 0.75) * leading));
      }
      if (divider) this.line([divider, this.y], [divider, this.y + taken * leading]);
      this.y += taken * leading;
      from += taken;
      if (from < count) this.need(Infinity);
    }
  }

  put(cell: Cell, baseline: number): void {
    const { text, left = 0, width = TEXT_WIDTH - left, align } = cell;
    const spare = width - this.measurer(cell)(text);
    const x = PAGE.margin + left + (align === 'right' ? spare : align === 'center' ? spare / 2 : 0);
    this.pdf.text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
  }

  rule(left = 0): void {
    this.line([left, this.y], [TEXT_WIDTH, this.y]);
  }

  private line(from: [x: number, y: number], to: [x: number, y: number]): void {
    this.pdf.moveTo(PAGE.margin + from[0], from[1]).lineTo(PAGE.margin + to[0], to[1]);
    this.pdf.lineWidth(0.75).stroke();
  }

  private measurer({ font = 'regular', size }: Cell): (text: string) => number {
    this.pdf.font(FONT_FILES[font]).fontSize(size);
    return (text) => this.pdf.widthOfString(text);
  }
}

import { buffer } from 'node:stream/consumers';
import { setImmediate as breathe } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { FONT_FILES, inDrawableLetters } from './fonts';
import { leadingOf, TEXT_WIDTH, Typesetter, type Cell } from './typesetter';
import { PAGE, type AffidavitDocument, type Block } from '@/domain/affidavitDocument';
import { SIGNATURE_BOX, signaturePath, type Strokes } from '@/domain/affidavitSignature';

const SIZE = { court: 13, body: 11, lines: 10, annex: 9, code: 8, footer: 8 };
const GAP = 7;
const INDENT = 24;
const LABEL_WIDTH = 96;
/** A list of facts up to this tall is kept on one page. */
const KEPT_WHOLE = 160;

function drawCaption(page: Typesetter, { court, plaintiff, defendant, caseNumber, title }: AffidavitDocument): void {
  const size = SIZE.body;
  const middle = TEXT_WIDTH / 2;
  const party = (text: string, left = 0): Cell[] => page.wrap({ text, size, left, width: middle - 14 - left });
  const beside = (text: string, font?: 'bold'): Cell[] => page.wrap({ text, size, font, left: middle + 14 });

  page.row([page.wrap({ text: court, size: SIZE.court, font: 'bold', align: 'center' })]);
  page.y += 2 * GAP;
  page.rule();
  page.row(
    [
      [
        ...party(`\n${plaintiff},`),
        ...party('Plaintiff,', 72),
        ...party(`v.\n${defendant},`),
        ...party('Defendant.\n', 72),
      ],
      [...beside(`\n\nCase No. ${caseNumber}\n`), ...beside(title.toUpperCase(), 'bold')],
    ],
    middle,
  );
  page.rule();
  page.y += 2 * GAP;
}

/** A block as rows of wrapped columns. */
function rowsOf(page: Typesetter, block: Block, inAnnex: boolean): Cell[][][] {
  const size = inAnnex ? SIZE.annex : block.kind === 'lines' ? SIZE.lines : SIZE.body;
  const cell = (text: string, more?: Partial<Cell>): Cell[] => page.wrap({ text, size, ...more });
  if (block.kind === 'heading') return [[cell(block.text.toUpperCase(), { font: 'bold' })]];
  if (block.kind === 'paragraph') {
    return [block.number ? [cell(block.number), cell(block.text, { left: INDENT })] : [cell(block.text)]];
  }
  const left = inAnnex ? 0 : INDENT;
  const rows = block.lines.map(({ label, value, code }) => [
    cell(label, { left, width: LABEL_WIDTH - GAP }),
    cell(value, { left: left + LABEL_WIDTH, ...(code && { font: 'code', size: SIZE.code }) }),
  ]);
  return block.title ? [[cell(block.title, { left, font: 'bold' })], ...rows] : rows;
}

function heightOf(rows: Cell[][][]): number {
  return rows.reduce((sum, row) => sum + Math.max(...row.map(({ length }) => length)) * leadingOf(row[0]![0]!.size), 0);
}

/** `after` is the height of whatever must share a page with the last block. */
async function drawBlocks(page: Typesetter, blocks: Block[], inAnnex: boolean, after = 0): Promise<void> {
  const opening = (index: number): number =>
    Math.min(heightOf(rowsOf(page, blocks[index]!, inAnnex)), KEPT_WHOLE) + (index === blocks.length - 1 ? after : 0);
  for (const [index, block] of blocks.entries()) {
    // A heading, or the sentence that introduces a list, stays with what follows it.
    const next = blocks[index + 1];
    const leadsIn = next && (block.kind === 'heading' || (block.kind === 'paragraph' && next.kind === 'lines'));
    page.need(opening(index) + (leadsIn ? opening(index + 1) + 3 * GAP : 0));
    if (block.kind === 'heading') {
      page.y += GAP;
      page.rule();
      page.y += GAP;
    }
    for (const row of rowsOf(page, block, inAnnex)) page.row(row);
    page.y += GAP;
    // A long affidavit must not hold up other requests.
    await breathe();
  }
}

/** The signature shares its page with some of what it swears to, so that it cannot be moved to another affidavit. */
async function drawDeclaration(
  page: Typesetter,
  { body, closing }: AffidavitDocument,
  strokes: Strokes,
): Promise<void> {
  const left = TEXT_WIDTH - SIGNATURE_BOX.width;
  const sworn = [closing.oath, closing.executed].map((text): Block => ({ kind: 'paragraph', text }));
  const signer = [page.wrap({ text: closing.signer.join('\n'), size: SIZE.body, left })];
  const rows = [...sworn.flatMap((block) => rowsOf(page, block, false)), signer];
  const height = heightOf(rows) + SIGNATURE_BOX.height + 3 * GAP;
  await drawBlocks(page, body, false, height + 2 * GAP);
  page.y += GAP;
  page.need(height);
  await drawBlocks(page, sworn, false);

  page.pdf.save().translate(PAGE.margin + left, page.y);
  page.pdf.path(signaturePath(strokes)).lineWidth(SIGNATURE_BOX.pen).lineCap('round').lineJoin('round').stroke();
  page.pdf.restore();
  page.y += SIGNATURE_BOX.height;
  page.rule(left);
  page.y += GAP / 2;
  page.row(signer);
  page.y += GAP;
}

function drawFooters(page: Typesetter, footer: string): void {
  const { count } = page.pdf.bufferedPageRange();
  const baseline = PAGE.height - PAGE.margin / 2;
  const [name, cutOff] = page.wrap({ text: footer, size: SIZE.footer, width: TEXT_WIDTH - LABEL_WIDTH });
  for (let index = 0; index < count; index++) {
    page.pdf.switchToPage(index);
    page.put({ text: `${name!.text}${cutOff ? '…' : ''}`, size: SIZE.footer }, baseline);
    page.put({ text: `Page ${index + 1} of ${count}`, size: SIZE.footer, align: 'right' }, baseline);
  }
}

export async function drawAffidavit(source: AffidavitDocument, strokes: Strokes, at: Date): Promise<Buffer> {
  const { document } = inDrawableLetters(source);
  const page = new Typesetter(
    new PDFDocument({
      size: [PAGE.width, PAGE.height],
      font: FONT_FILES.regular,
      bufferPages: true,
      lang: 'en-US',
      displayTitle: true,
      info: { Title: source.footer, Creator: 'Process Server Job', CreationDate: at },
    }),
  );
  drawCaption(page, document);
  await drawDeclaration(page, document, strokes);
  await drawBlocks(page, document.annex, true);
  drawFooters(page, document.footer);
  page.pdf.end();
  return buffer(page.pdf);
}

import { extractText } from 'unpdf';

/** The words on each page of a PDF, with single spaces between them. */
export async function pdfPages(bytes) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

export const pdfText = async (bytes) => (await pdfPages(bytes)).join(' ');

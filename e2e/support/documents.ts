import { test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { extractText } from 'unpdf';
import { button } from './jobScreens';

/** Presses a button that downloads something, and gives the file's path. */
export async function downloadOn(page, label) {
  const saving = page.waitForEvent('download');
  await button(page, label).first().click();
  const download = await saving;
  const file = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(file);
  return file;
}

/** On one line, with single spaces. */
export async function textOfPdf(file) {
  const { text } = await extractText(new Uint8Array(readFileSync(file)), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

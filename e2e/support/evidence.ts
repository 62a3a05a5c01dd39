import { readFileSync } from 'node:fs';
import { hashOf } from '@/tests/support/evidence';

/** Opens the file chooser behind a button and chooses `files`: paths, or `{ name, mimeType, buffer }`. */
export async function chooseFiles(page, button, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button, exact: true }).click();
  await (await chooser).setFiles(files);
}

/** The name and hash of the file that a button downloads. */
export async function savedBy(page, button) {
  const saving = page.waitForEvent('download');
  await page.getByRole('button', { name: button }).click();
  const copy = await saving;
  return { name: copy.suggestedFilename(), sha256: hashOf(readFileSync(await copy.path())) };
}

/** Opens the file chooser behind a button and chooses `files`: paths, or `{ name, mimeType, buffer }`. */
export async function chooseFiles(page, button, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button, exact: true }).click();
  await (await chooser).setFiles(files);
}

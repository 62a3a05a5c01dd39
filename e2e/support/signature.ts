/** Draws one wavy stroke on the pad, `from` pixels in from its left edge. */
export async function drawStroke(page, from = 30) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.scrollIntoViewIfNeeded();
  const { x, y } = await pad.boundingBox();
  await page.mouse.move(x + from, y + 110);
  await page.mouse.down();
  for (let step = 1; step <= 6; step++) await page.mouse.move(x + from + step * 18, y + (step % 2 ? 55 : 120));
  await page.mouse.up();
}

export async function drawSignature(page) {
  await drawStroke(page);
  await drawStroke(page, 160);
}

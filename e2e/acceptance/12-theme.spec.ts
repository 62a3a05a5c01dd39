import sharp from 'sharp';
import { expect, test } from '../support/test';

/** Judged by the pixels, so that one screen left in the old theme would show. */
async function lookOf(page) {
  const { channels } = await sharp(await page.screenshot({ clip: { x: 0, y: 300, width: 390, height: 400 } })).stats();
  return channels[0].mean < 128 ? 'dark' : 'light';
}

test('12. Theme', async ({ firm, open }) => {
  const page = await open(firm.server, { colorScheme: 'light' });
  const visitTabs = async (look) => {
    for (const name of ['Jobs', 'Map', 'Messages', 'Settings']) {
      await page.getByRole('tab', { name }).click();
      await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
      await expect.poll(() => lookOf(page), name).toBe(look);
    }
  };
  await visitTabs('light');

  // With no connection, so that the choice cannot be coming back from the server.
  await page.context().route('**/me', (route) => route.abort());
  await page.getByRole('radio', { name: 'Dark' }).click();
  expect(await lookOf(page)).toBe('dark');
  await visitTabs('dark');

  await page.close();
  await page.context().unrouteAll();
  const restarted = await page.context().newPage();
  await restarted.goto('/app/settings');
  await expect.poll(async () => (await firm.server.get('/me')).theme).toBe('dark');
  await expect(restarted.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(await lookOf(restarted)).toBe('dark');
});

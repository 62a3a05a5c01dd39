import { expect, test } from '../support/test';

test.use({ settings: { OPEN_SIGNUP: 'false' } });

test('1. Empty start', async ({ open }) => {
  const page = await open({ email: 'dana@example.test' });
  await expect(page.getByRole('textbox', { name: 'Time zone' })).toHaveValue('America/New_York');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Dana Whitfield');
  await page.getByRole('button', { name: 'Create organization' }).click();
  await expect(page.getByText('Organization name is required.')).toBeVisible();

  await page.getByRole('radio', { name: 'Central' }).click();
  await expect(page.getByRole('textbox', { name: 'Time zone' })).toHaveValue('America/Chicago');
  await page.getByRole('textbox', { name: 'Organization name' }).fill('Harbor & <Sons>');
  await page.keyboard.press('Enter');

  await expect(page.getByText('No jobs yet')).toBeVisible();
  await expect(page.getByText('Harbor & <Sons>')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create job' }).first()).toBeVisible();
});

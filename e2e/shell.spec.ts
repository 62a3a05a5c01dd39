import { DESKTOP, enterCode } from './support/browser';
import { expect, test } from './support/test';
import { assignedJob } from '@/tests/support/firm';

const heading = (page, name) => page.getByRole('heading', { level: 1, name });

test('in the office a link survives sign-in, the list stays beside the job, and the back button works', async ({
  server,
  firm,
  open,
}) => {
  const first = await assignedJob(firm, { recipientName: 'Ada First' });
  await assignedJob(firm, { recipientName: 'Bo Second' });
  const page = await open(null, { viewport: DESKTOP });
  await page.goto(`/app/jobs/${first.id}`);
  await enterCode(page, server, firm.dispatcher);
  await expect(heading(page, 'Ada First')).toBeVisible();

  await page.getByTestId('job-card').filter({ hasText: 'Bo Second' }).click();
  await expect(heading(page, 'Bo Second')).toBeVisible();
  await expect(page.getByTestId('job-card')).toHaveCount(2);
  await page.goBack();
  await expect(heading(page, 'Ada First')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByTestId('job-card').first().click();
  await expect(heading(page, 'Ada First')).toBeVisible();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(heading(page, 'Messages')).toBeVisible();
  await expect(page).toHaveURL('/app/messages');

  await page.goto('/app/no/such/page');
  await page.getByRole('button', { name: 'Go to Jobs' }).click();
  await expect(heading(page, 'Jobs')).toBeVisible();
});

import { expect, test } from '../support/test';
import { createJob } from '@/tests/support/firm';

test('3. Assign and accept', async ({ firm, open }) => {
  await createJob(firm.dispatcher);
  const field = await open(firm.server);
  await expect(field.getByText('No jobs yet')).toBeVisible();
  const office = await open(firm.dispatcher);

  await office.getByTestId('job-card').click();
  await office.getByRole('button', { name: 'Assign', exact: true }).click();
  await office.getByRole('button', { name: /Sam Okafor/ }).click();

  const banner = field.getByRole('alert').getByRole('button', { name: /Job assigned to you/ });
  await expect(banner).toContainText('Jordan Marlow', { timeout: 10_000 });
  await banner.click();
  await field.getByRole('button', { name: 'Accept', exact: true }).click();

  await expect(field.getByTestId('job-status')).toContainText('Accepted');
  await expect(office.getByTestId('job-status')).toContainText('Accepted');
});

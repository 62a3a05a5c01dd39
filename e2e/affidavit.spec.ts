import { drawSignature } from './support/signature';
import { expect, test } from './support/test';
import { assignedJob, logAttempt } from '@/tests/support/firm';

test('the preview takes missing facts, and a signature does not outlive the facts above it', async ({ firm, open }) => {
  const job = await assignedJob(firm, { recipientName: '王 Marlow' });
  await logAttempt(firm.server, job, { outcome: 'posted', accuracyM: 400 });
  const page = await open(firm.server);
  await page.goto(`/app/jobs/${job.id}/affidavit`);
  const paper = page.getByRole('article');
  await expect(page.getByText('Attempt 1: Low accuracy')).toBeVisible();
  await expect(page.getByText('prints 王 as [U+738B]')).toBeVisible();

  await page.getByRole('button', { name: /^Optional facts.*Mailing of a copy/ }).click();
  await page.getByLabel('Date mailed').fill('2099-01-01');
  await page.getByRole('button', { name: 'Use the service address' }).click();
  await page.getByRole('button', { name: 'Update the affidavit' }).click();
  await expect(page.getByText('The date mailed cannot be in the future.').first()).toBeVisible();
  await page.getByLabel('Date mailed').fill('2025-03-04');
  await page.getByRole('button', { name: 'Update the affidavit' }).click();
  await expect(paper).toContainText('On Mar 4, 2025, I mailed a copy of the documents to 3 Pemberton Square');

  await page.getByRole('button', { name: /^Your details/ }).click();
  await page.getByRole('textbox', { name: 'Legal name' }).fill('Samuel C. Okafor');
  await page.goBack();
  await page.getByRole('button', { name: /^Your details/ }).click();
  await expect(page.getByRole('textbox', { name: 'Legal name' })).toHaveValue('Samuel C. Okafor');
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(paper).toContainText('I, Samuel C. Okafor, declare');

  await drawSignature(page);
  const { version } = await firm.dispatcher.get(`/jobs/${job.id}`);
  await firm.dispatcher.patch(`/jobs/${job.id}`, { version, court: 'Land Court', documents: 'Notice to Quit' });
  await expect(paper).toContainText(/Land Court.*Notice to Quit/);
  await expect(page.getByText('The facts have changed since this preview')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Clear' })).toBeDisabled();

  // A change that no socket announces is caught by the server.
  await drawSignature(page);
  await firm.server.post(`/jobs/${job.id}/affidavits`, { signedIn: 'Salem' });
  await page.getByRole('button', { name: 'Sign', exact: true }).click();
  await expect(paper).toContainText('in Salem.');
  expect((await firm.dispatcher.get(`/jobs/${job.id}`)).status).toBe('Served');

  await drawSignature(page);
  await page.getByRole('button', { name: 'Sign', exact: true }).click();
  await expect(page.getByText('Signed by Sam Okafor')).toBeVisible();
});

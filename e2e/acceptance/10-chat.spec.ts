import { expect, test } from '../support/test';
import { AWKWARD_TEXT } from '@/tests/support/chat';
import { assignedJob } from '@/tests/support/firm';

test('10. Chat', async ({ firm, open }) => {
  await assignedJob(firm);
  const [office, field] = await Promise.all([open(firm.dispatcher), open(firm.server)]);
  const tab = field.getByRole('tab', { name: /Messages/ });
  const row = field.getByRole('button', { name: /^Jordan Marlow, 2684CV00417/ });
  await tab.click();
  await expect(row).toContainText('No messages yet');

  await office.getByTestId('job-card').click();
  await office.getByRole('button', { name: 'Open chat' }).click();
  const box = office.getByRole('textbox', { name: 'Message' });
  await box.fill(AWKWARD_TEXT);
  await office.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(row).toContainText(`Dana Whitfield: ${AWKWARD_TEXT}`);
  await expect(row).toHaveAccessibleName(/1 unread/);
  await expect(tab).toContainText('1');
  await row.click();
  await expect(field.getByTestId('message')).toContainText(AWKWARD_TEXT);

  await box.fill('Try the side door');
  await box.press('Enter');
  await expect(field.getByTestId('message').filter({ hasText: 'Try the side door' })).toBeVisible();
  await expect(box).toHaveValue('');

  await field.goBack();
  await expect(row).toContainText('Try the side door');
  await expect(row).not.toHaveAccessibleName(/unread/);
  await expect(tab).not.toContainText(/\d/);
});

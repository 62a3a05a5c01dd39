import { button, cardsOn, logAttemptOn, statusOn } from '../support/jobScreens';
import { expect, test } from '../support/test';
import { jobAt } from '@/tests/support/jobStages';

test('8. Non-served guard', async ({ firm, open }) => {
  await jobAt(firm, 'tried twice');
  const page = await open(firm.server);
  await cardsOn(page).click();
  const mark = page.getByRole('button', { name: 'Mark non-served' });
  await expect(mark).toBeDisabled();
  await expect(mark).toContainText('Needs 3 attempts or a bad address. 2 attempts so far.');

  await logAttemptOn(page, 'Nobody home');
  await mark.click();
  await button(page.getByRole('dialog'), 'Mark non-served').click();
  await expect(statusOn(page)).toContainText('Non-served');
  await expect(button(page, 'Sign affidavit')).toBeVisible();
});

import { attemptsOn, button, cardsOn, statusOn } from './support/jobScreens';
import { expect, test } from './support/test';
import { assign, assignedJob } from '@/tests/support/firm';

test('"nobody home" with a door photo takes five taps, none of them after scrolling', async ({ firm, open }) => {
  const job = await assignedJob(firm);
  const page = await open(firm.server);
  await cardsOn(page).click();
  await button(page, 'Accept').click();
  await button(page, 'Start').waitFor();
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate(() => addEventListener('pointerdown', () => globalThis.countTap(), true));

  const outcome = page.getByRole('radio', { name: 'Nobody home' });
  for (const control of ['Log attempt', outcome, 'Take photo', 'Shutter', 'Save attempt']) {
    const target = control === outcome ? outcome : button(page, control);
    await expect(target).toBeInViewport({ ratio: 0.9 });
    await target.click();
  }
  await expect(attemptsOn(page)).toContainText('1 photo');
  expect(taps).toBe(5);
  const { attempts, evidence } = await firm.dispatcher.get(`/jobs/${job.id}`);
  expect(evidence).toMatchObject([{ attemptId: attempts[0].id, source: 'camera', flags: [] }]);
});

test('a job that was never opened is worked with no signal, from a refusal to a voided serve', async ({
  firm,
  open,
}) => {
  const job = await assignedJob(firm, { instructions: 'Gate code 4471' });
  const page = await open(firm.server);
  await page.getByText('Last synced just now').waitFor();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await cardsOn(page).click();
  await expect(page.getByText('Gate code 4471')).toBeVisible();

  await button(page, 'Log attempt').click();
  await page.getByRole('radio', { name: 'Refused' }).click();
  await page.getByRole('radio', { name: 'Yes, I left them' }).click();
  await page.getByRole('radio', { name: 'Record as substitute served' }).click();
  await page.getByRole('textbox', { name: 'Reason for no photo' }).fill('Occupant was hostile');
  await button(page, 'Save attempt').click();
  await expect(page.getByText('in at least 5 characters')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Substitute served' })).toBeChecked();
  await page.getByRole('textbox', { name: 'Description' }).fill('Woman, about 50');
  await button(page, 'Save attempt').click();
  await expect(page.getByRole('region', { name: 'Attempts' })).toContainText('Queued');
  await expect(statusOn(page)).toContainText('1 to send');
  await expect(page.getByRole('button', { name: /^(Log attempt|Decline)/ })).toHaveCount(0);

  await page.context().setOffline(false);
  await expect(statusOn(page)).toContainText('Served');
  await button(page, 'Void this attempt').click();
  await button(page, 'Void attempt').click();
  await expect(page.getByText('Reason is required.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Wrong unit');
  await page.keyboard.press('Enter');
  await expect(statusOn(page)).toContainText('Accepted');
  expect((await firm.dispatcher.get(`/jobs/${job.id}`)).attempts).toMatchObject([
    {
      notes: 'Refused to take the papers, which I left.',
      noPhotoReason: 'Occupant was hostile',
      voidReason: 'Wrong unit',
    },
  ]);
});

test('a serve being written up when the job is taken away is kept, and counts once handed back', async ({
  firm,
  open,
}) => {
  const job = await assignedJob(firm);
  const [phone, office] = [await open(firm.server), await open(firm.dispatcher)];
  await cardsOn(phone).click();
  await button(phone, 'Mark served').click();
  await phone.getByRole('textbox', { name: 'Notes' }).fill('Handed over at the door');
  await assign(firm.dispatcher, job, firm.otherServer);
  await expect(phone.getByText('This job has moved on')).toBeVisible();
  await button(phone, 'Save attempt').click();
  await expect(phone.getByText('This job is no longer yours')).toBeVisible();

  await cardsOn(office).click();
  await expect(attemptsOn(office)).toContainText(/Not counted.*Handed over at the door.*Late arrival/);
  await button(office, 'Assign').click();
  await office.getByRole('button', { name: /Sam Okafor.*1 late attempt will count/ }).click();
  await expect(statusOn(office)).toContainText('Served');
  await expect(button(phone, 'Sign affidavit')).toBeVisible();
});

import { DESKTOP } from './support/browser';
import { button, cardsOn, fieldOn, fillJobForm, statusOn } from './support/jobScreens';
import { expect, test } from './support/test';
import { assignedJob, createJob, foundFirm } from '@/tests/support/firm';

test('the list is searched and filtered beside the open job, and shows distances when asked', async ({
  firm,
  open,
}) => {
  await createJob(firm.dispatcher, {
    recipientName: 'José Núñez',
    dueDate: '2020-01-01',
    address: '56 Federal St, Salem, MA 01970',
  });
  await assignedJob(firm, { recipientName: 'Ada Quill', priority: 'rush' });
  await createJob(firm.dispatcher, { recipientName: 'Ben Stone', address: '12 Elm Street' });
  const page = await open(firm.dispatcher, { viewport: DESKTOP });
  await expect(cardsOn(page)).toHaveText([/José.*Overdue.*—/, /Ada.*Sam Okafor.*Rush/, /Ben/]);
  await button(page, 'Locate me').click();
  await expect(cardsOn(page)).toHaveText([/~1\d(\.\d)? mi/, /< 1 mi/, /—/]);

  await page.getByRole('checkbox', { name: 'Overdue' }).click();
  await expect(cardsOn(page)).toHaveText([/José/]);
  await page.getByRole('checkbox', { name: 'Due today' }).click();
  await button(page, 'Clear filters').click();
  await button(page, 'Assignee').click();
  await page.getByRole('radio', { name: 'Sam Okafor' }).click();
  await expect(cardsOn(page)).toHaveText([/Ada/]);
  await button(page, 'Reset').click();
  await button(page, 'Status').click();
  await page.getByRole('radio', { name: 'Unassigned' }).click();
  await expect(cardsOn(page)).toHaveText([/José/, /Ben/]);

  await cardsOn(page).last().click();
  await expect(page.getByText('No pin', { exact: true })).toBeVisible();
  await page.getByRole('textbox', { name: 'Search jobs' }).pressSequentially('NUNEZ ');
  await expect(cardsOn(page)).toHaveText([/José/]);
  await cardsOn(page).click();
  await expect(page.getByRole('heading', { name: 'José Núñez' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Ben Stone' })).toBeVisible();
});

test('a long list loads as it is scrolled, and draws only the rows nearby', async ({ server, open }) => {
  const dana = await foundFirm(server);
  await Promise.all(Array.from({ length: 120 }, () => createJob(dana)));
  await createJob(dana, { recipientName: 'Zed Last', dueDate: '2099-12-31' });
  const page = await open(dana);
  await expect(async () => {
    await page.getByTestId('job-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await page.getByText('Zed Last').count()).toBe(1);
  }).toPass({ intervals: [100] });
  expect(await cardsOn(page).count()).toBeLessThan(60);
});

test('the job form names faults, survives a reload and a lost reply, and makes one job', async ({ server, open }) => {
  const dana = await foundFirm(server);
  const page = await open(dana, { serviceWorkers: 'block' });
  await button(page, 'Create job').click();
  await fieldOn(page, 'caseNumber').fill('24-001');
  await fieldOn(page, 'caseNumber').press('Enter');
  await expect(page.getByText('Due date is required.')).toBeVisible();
  await expect(fieldOn(page, 'court')).toBeFocused();
  await expect(fieldOn(page, 'court')).toHaveAccessibleDescription('Court is required.');

  await fillJobForm(page);
  await page.route(`${server.url}/jobs`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Save job').click();
  await expect(page.getByText("Can't connect")).toBeVisible();
  await page.reload();
  await expect(fieldOn(page, 'court')).toHaveValue('Suffolk Superior Court');
  await fieldOn(page, 'court').press('Enter');
  await expect(statusOn(page)).toContainText('Unassigned');
  expect((await dana.get('/jobs')).items).toHaveLength(1);

  await button(page, 'Back').click();
  await button(page, 'Create job').click();
  await expect(fieldOn(page, 'court')).toHaveValue('');
});

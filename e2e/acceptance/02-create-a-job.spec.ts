import { button, cardsOn, createJobOn } from '../support/jobScreens';
import { expect, test } from '../support/test';
import { COURTHOUSE, foundFirm } from '@/tests/support/firm';

test('2. Create a job', async ({ server, open }) => {
  const page = await open(await foundFirm(server));
  await createJobOn(page);
  await button(page, 'Back').click();
  for (const column of ['Unassigned', 'Jordan Marlow', '2684CV00417', COURTHOUSE.address, 'Due Jan 15, 2099'])
    await expect(cardsOn(page)).toContainText(column);

  await page.getByRole('navigation').getByText('Map').click();
  const map = page.getByRole('group', { name: 'Map of jobs' });
  await expect(map.getByRole('button', { name: 'Jordan Marlow, Unassigned' })).toBeInViewport();
});

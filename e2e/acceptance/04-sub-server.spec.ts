import { button, cardsOn, statusOn } from '../support/jobScreens';
import { expect, test } from '../support/test';
import { assignedJob } from '@/tests/support/firm';

test('4. Sub-server assignment', async ({ firm, open }) => {
  const job = await assignedJob(firm);
  const [sam, priya, tom] = [await open(firm.server), await open(firm.subServer), await open(firm.otherSubServer)];
  await expect(priya.getByText('No jobs yet')).toBeVisible();
  await expect(button(priya, 'Create job')).toHaveCount(0);

  await cardsOn(sam).click();
  await button(sam, 'Assign').click();
  const eligible = sam.getByRole('dialog').getByRole('button', { name: /open job/ });
  await expect(eligible).toHaveText([/Priya Nair.*0 open jobs/]);
  await eligible.click();

  await cardsOn(priya).click();
  await expect(statusOn(priya)).toContainText('Assigned');
  await expect(button(priya, 'Accept')).toBeVisible();
  await expect(button(priya, 'Assign')).toHaveCount(0);

  await tom.goto(`/app/jobs/${job.id}`);
  await expect(tom.getByText('Job not available')).toBeVisible();
  await button(tom, 'See your jobs').click();
  await expect(tom.getByText('No jobs yet')).toBeVisible();
});

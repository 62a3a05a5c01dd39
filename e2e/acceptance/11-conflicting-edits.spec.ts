import { button, cardsOn, fieldOn, statusOn } from '../support/jobScreens';
import { expect, test } from '../support/test';
import { addMember, createJob, foundFirm } from '@/tests/support/firm';

test('11. Conflicting edits', async ({ server, open }) => {
  const dana = await foundFirm(server);
  const job = await createJob(dana);
  const [first, second] = [await open(dana), await open(await addMember(server, dana, 'dispatcher', 'Max Ito'))];
  for (const page of [first, second]) {
    await cardsOn(page).click();
    await button(page, 'Edit job').click();
  }
  await fieldOn(second, 'instructions').fill('Use the side door');
  await fieldOn(first, 'instructions').fill('Beware of the dog');
  await fieldOn(first, 'recipientName').fill('Jordan T. Marlow');
  await button(first, 'Save job').click();
  // The change has reached the second form's header, live, before it is saved.
  await expect(second.getByText('Jordan T. Marlow').filter({ visible: true })).toBeVisible();

  await button(second, 'Save job').click();
  await expect(second.getByText('Job changed by someone else')).toBeVisible();
  await expect(second.getByText('Instructions: yours would replace “Beware of the dog”')).toBeVisible();
  await expect(fieldOn(second, 'instructions')).toHaveValue('Use the side door');
  await expect(fieldOn(second, 'recipientName')).toHaveValue('Jordan T. Marlow');

  const sent = second.waitForRequest((request) => request.method() === 'PATCH');
  await button(second, 'Save job').click();
  expect((await sent).postDataJSON()).toEqual({ instructions: 'Use the side door', version: 2 });
  await expect(statusOn(second)).toBeVisible();
  expect(await dana.get(`/jobs/${job.id}`)).toMatchObject({
    recipientName: 'Jordan T. Marlow',
    instructions: 'Use the side door',
  });
});

import { cardsOn } from '../support/jobScreens';
import { evidenceOn, outboxButtonOn, storedKeys } from '../support/offline';
import { expect, test } from '../support/test';
import { download, hashOf } from '@/tests/support/evidence';
import { assignedJob, COURTHOUSE } from '@/tests/support/firm';

test('7. Offline evidence', async ({ firm, open }) => {
  const job = await assignedJob(firm);
  const page = await open(firm.server);
  await cardsOn(page).click();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.getByRole('button', { name: 'Add evidence' }).waitFor();
  await page.context().setOffline(true);

  for (const name of ['Add evidence', 'Camera', 'Shutter'])
    await page.getByRole('button', { name, exact: true }).click();
  await expect.poll(() => storedKeys(page, 'files')).toHaveLength(1);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('Front door');
  await page.getByRole('button', { name: 'Send 1 item' }).click();
  await expect(evidenceOn(page)).toContainText('Queued');
  await expect(outboxButtonOn(page)).toHaveAccessibleName('Outbox: offline, 1 unsent');
  expect((await firm.dispatcher.get(`/jobs/${job.id}`)).evidence).toEqual([]);

  await page.context().setOffline(false);
  await expect(evidenceOn(page)).toContainText('Done');
  const { evidence } = await firm.dispatcher.get(`/jobs/${job.id}`);
  expect(evidence).toMatchObject([
    { uploadState: 'done', caption: 'Front door', byUserId: firm.server.id, lat: COURTHOUSE.lat, flags: [] },
  ]);
  expect(hashOf((await download(firm.dispatcher, evidence[0])).bytes)).toBe(evidence[0].sha256);
  await expect.poll(() => storedKeys(page, 'files')).toEqual([]);
});

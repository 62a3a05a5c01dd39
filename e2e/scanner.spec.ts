import { samplePhotos, sheetWith, test } from './support/barcodes';
import { readyForOffline } from './support/offline';
import { expect } from './support/test';
import { act, assignedJob } from '@/tests/support/firm';
import { hasSamples } from '@/tests/support/samples';

async function openScanner({ firm, open }, fields?) {
  const job = await assignedJob(firm, fields);
  const page = await open(firm.server);
  await page.goto(`/app/jobs/${job.id}/scan`);
  const stored = async () => (await firm.dispatcher.get(`/jobs/${job.id}`)).scans;
  async function expectResult(name, text) {
    await expect(page.getByRole('dialog', { name })).toContainText(text);
    await page.getByRole('button', { name: 'Scan another' }).click();
  }
  return { job, page, stored, expectResult };
}

test('offline from a cold start, it asks for a retry, picks the expected code of two, and queues', async ({
  firm,
  open,
  scan,
}) => {
  const { job, page, stored } = await openScanner({ firm, open }, { expectedBarcode: '24/CV/A1' });
  await expect(page.getByText('Expecting 24/CV/A1')).toBeVisible();
  await readyForOffline(page, 1);
  await page.context().setOffline(true);
  await page.reload();

  await scan(page, await sheetWith());
  await expect(page.getByText('No barcode found')).toBeVisible();
  await scan(page, await sheetWith(['POSTAGE', 'QRCode'], ['24/CV/A1', 'Code39']));
  await expect(page.getByRole('dialog', { name: 'Verified' })).toContainText('24/CV/A1');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByTestId('scan')).toContainText(/Verified.*Queued/);
  expect(await stored()).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByTestId('scan')).toContainText('Sam Okafor');
  expect(await stored()).toMatchObject([{ code: '24/CV/A1', format: 'Code 39', matched: true }]);

  await act(firm.dispatcher, job, 'cancel');
  await page.goto(`/app/jobs/${job.id}/scan`);
  await expect(page.getByText('No more scans')).toBeVisible();
});

test('a scan under way when the job is cancelled is finished, and arrives late', async ({ firm, open, scan }) => {
  const { job, page, stored } = await openScanner({ firm, open }, { expectedBarcode: 'ABC123' });
  await scan(page, await sheetWith(['XYZ999']));
  await expect(page.getByRole('dialog', { name: 'Mismatch' })).toBeVisible();
  await Promise.all([page.waitForResponse(`**/jobs/${job.id}`), act(firm.dispatcher, job, 'cancel')]);
  await page.getByRole('button', { name: 'Confirm mismatch' }).click();
  await expect.poll(stored).toMatchObject([{ code: 'XYZ999', late: true }]);
});

test('with no expected code a scan is Recorded, whatever its characters', async ({ firm, open, scan }) => {
  const { page, stored, expectResult } = await openScanner({ firm, open });
  const codes = ['<img src=x onerror=alert(1)> "Иванов" 李 😀', 'ANSI\u001e636\u0000\r\nDL'];
  for (const code of codes) {
    await scan(page, await sheetWith([code, 'QRCode'], ['FARTHER OFF']));
    await expectResult('Recorded', code.split('\u001e')[0]);
  }
  await expect.poll(stored).toMatchObject(codes.map((code) => ({ code, matched: false, flags: [] })));
});

test('the ten sample photos decode to their text', async ({ firm, open, scan }) => {
  test.skip(!hasSamples, 'The sample files are absent.');
  const { page, stored, expectResult } = await openScanner({ firm, open });
  const photos = samplePhotos();
  expect(photos).toHaveLength(10);
  for (const { picture, text } of photos) {
    await scan(page, picture);
    await expectResult('Recorded', text);
  }
  await expect.poll(stored).toMatchObject(photos.map(({ text }) => ({ code: text.trim() })));
});

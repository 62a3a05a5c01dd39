import { sheetWith, test } from '../support/barcodes';
import { expect } from '../support/test';
import { assignedJob, COURTHOUSE } from '@/tests/support/firm';

test('6. Barcode match and mismatch', async ({ firm, open, scan }) => {
  const job = await assignedJob(firm, { expectedBarcode: 'ABC123' });
  const stored = async () => (await firm.dispatcher.get(`/jobs/${job.id}`)).scans;
  const page = await open(firm.server);
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  const result = (name) => page.getByRole('dialog', { name, exact: true });
  await page.getByTestId('job-card').click();
  await press('Scan document');

  await scan(page, await sheetWith(['ABC123']));
  await expect(result('Verified')).toContainText('ABC123');
  await press('Scan another');

  // One that is not confirmed leaves no record.
  await scan(page, await sheetWith(['OTHER1']));
  await expect(result('Mismatch')).toContainText('OTHER1');
  await press('Scan again');

  await scan(page, await sheetWith(['XYZ999']));
  await expect(result('Mismatch')).toContainText(/XYZ999.*Expected.*ABC123/);
  await expect(page.getByRole('button', { name: 'Done' })).toBeHidden();
  await press('Confirm mismatch');
  await press('Done');

  await expect(page.getByTestId('scan')).toContainText([/Verified.*ABC123/, /Mismatch confirmed.*XYZ999/]);
  const captured = { format: 'Code 128', byUserId: firm.server.id, lat: COURTHOUSE.lat, flags: [] };
  await expect.poll(stored).toMatchObject([
    { ...captured, code: 'ABC123', matched: true, confirmedMismatch: false },
    { ...captured, code: 'XYZ999', matched: false, confirmedMismatch: true },
  ]);
});

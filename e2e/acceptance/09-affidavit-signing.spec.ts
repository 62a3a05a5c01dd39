import { readFileSync } from 'node:fs';
import { DESKTOP } from '../support/browser';
import { drawStroke } from '../support/signature';
import { expect, test } from '../support/test';
import { pdfText } from '@/tests/support/affidavit';
import { hashOf } from '@/tests/support/evidence';
import { assignedJob, logAttempt } from '@/tests/support/firm';

const EDITS = /^(Edit job|Cancel job|Add evidence|Scan document|Place pin exactly|Sign affidavit|Void)/;

test('9. Affidavit signing', async ({ firm, open }) => {
  const job = await assignedJob(firm);
  await logAttempt(firm.server, job, { outcome: 'servedPersonally' });
  const [page, office] = await Promise.all([open(firm.server), open(firm.dispatcher, { viewport: DESKTOP })]);
  for (const device of [page, office]) {
    await device.getByTestId('job-card').click();
    await expect(device.getByTestId('job-status')).toContainText('Served');
    await expect(device.getByRole('button', { name: EDITS })).not.toHaveCount(0);
  }

  await page.getByRole('button', { name: 'Sign affidavit' }).click();
  await expect(page.getByRole('article')).toContainText('I served the documents on Jordan Marlow by personal delivery');
  const sign = page.getByRole('button', { name: 'Sign', exact: true });
  await drawStroke(page);
  await sign.click();
  await expect(page.getByText('A signature needs at least 2 strokes.')).toBeVisible();
  await drawStroke(page, 160);
  await sign.click();
  await page.getByRole('button', { name: 'Done' }).click();

  for (const device of [page, office]) {
    await expect(device.getByTestId('job-status')).toContainText('Completed');
    await expect(device.getByRole('button', { name: EDITS })).toHaveCount(0);
  }

  const [tab] = await Promise.all([page.waitForEvent('popup'), page.getByRole('button', { name: 'View PDF' }).click()]);
  await expect.poll(() => tab.evaluate(() => document.contentType).catch(() => 'loading')).toBe('application/pdf');
  const [download] = await Promise.all([
    office.waitForEvent('download'),
    office.getByRole('button', { name: 'Save PDF' }).click(),
  ]);
  const pdf = readFileSync(await download.path());
  expect((await firm.dispatcher.get(`/jobs/${job.id}`)).affidavits).toMatchObject([{ sha256: hashOf(pdf) }]);
  expect(await pdfText(pdf)).toMatch(/2684CV00417.*I, Sam Okafor, declare.*42\.35945, -71\.06144.*penalty of perjury/);
});

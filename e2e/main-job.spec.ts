import { readFileSync } from 'node:fs';
import { DESKTOP } from './support/browser';
import { downloadOn, textOfPdf } from './support/documents';
import { assignOn, attemptsOn, button, cardsOn, createJobOn, statusOn } from './support/jobScreens';
import { drawSignature } from './support/signature';
import { expect, test } from './support/test';
import { hashOf } from '@/tests/support/evidence';
import { COURTHOUSE, jobFields } from '@/tests/support/firm';
import { cornersPicture } from '@/tests/support/pictures';
import { hasSamples, samplePath } from '@/tests/support/samples';

test('a job goes from the office’s form to a signed PDF', async ({ firm, open }) => {
  const office = await open(firm.dispatcher, { viewport: DESKTOP });
  const phone = await open(firm.server);

  await test.step('the dispatcher creates it and assigns it', async () => {
    await createJobOn(office, { documents: 'Summons\nComplaint' });
    await expect(office.getByText('Approximate pin (ZIP area)')).toBeVisible();
    await assignOn(office, firm.server);
  });

  await test.step('the server accepts, and logs an attempt with a photo', async () => {
    await cardsOn(phone).click();
    await button(phone, 'Accept').click();
    await expect(statusOn(office)).toContainText('Accepted');
    await expect(button(phone, 'Start')).toBeVisible();
    await button(phone, 'Log attempt').click();
    await phone.getByRole('radio', { name: 'Nobody home' }).click();
    const choosing = phone.waitForEvent('filechooser');
    await button(phone, 'Add from library').click();
    const buffer = hasSamples ? readFileSync(samplePath('jpeg/DSCN0010.jpg')) : await cornersPicture();
    await (await choosing).setFiles({ name: 'DSCN0010.jpg', mimeType: 'image/jpeg', buffer });
    await phone.getByRole('textbox', { name: 'Caption' }).fill('View from the entrance');
    await button(phone, 'Save attempt').click();
    await expect(attemptsOn(office)).toContainText('Attempt 1 · 1 photo');
    await expect(statusOn(office)).toContainText('In progress');
  });

  await test.step('the server serves and signs', async () => {
    await button(phone, 'Mark served').click();
    await expect(phone.getByRole('radio', { name: 'Served personally' })).toBeChecked();
    await phone.getByRole('textbox', { name: 'Person served' }).fill('Jordan A. Marlow');
    await button(phone, 'Save attempt').click();
    await expect(statusOn(phone)).toContainText('Served');
    await button(phone, 'Sign affidavit').click();
    await drawSignature(phone);
    await button(phone, 'Sign').click();
    await expect(statusOn(office)).toContainText('Completed');
    await expect(button(office, 'Edit job')).toHaveCount(0);
  });

  await test.step('the office gets a PDF with the right facts and the stored hash', async () => {
    const file = await downloadOn(office, 'Save PDF');
    const pdf = readFileSync(file);
    const job = await firm.dispatcher.get(new URL(office.url()).pathname.replace('/app', ''));
    expect(job.affidavits).toMatchObject([{ sha256: hashOf(pdf), signerId: firm.server.id }]);
    await expect(office.getByText(hashOf(pdf))).toBeVisible();

    const unspaced = (text) => text.replace(/\s/g, '').toLowerCase();
    const printed = unspaced(await textOfPdf(file));
    const { dueDate, ...entered } = jobFields();
    const observed = ['Nobody home', 'Served personally', 'Jordan A. Marlow', `${COURTHOUSE.lat}, ${COURTHOUSE.lng}`];
    const papers = ['Summons', 'Complaint', 'View from the entrance', job.evidence[0].sha256];
    for (const fact of [...Object.values(entered), ...observed, ...papers, 'Sam Okafor', 'penalty of perjury'])
      expect(printed).toContain(unspaced(fact));
  });
});

import { DESKTOP } from '../support/browser';
import { downloadOn, textOfPdf } from '../support/documents';
import { bannerOn, button, cardsOn, confirmOn, fieldOn, fillJobForm, fillOn, statusOn } from '../support/jobScreens';
import { drawSignature } from '../support/signature';
import { expect, test } from '../support/test';
import { jobFields } from '@/tests/support/firm';

test.use({ settings: { OPEN_SIGNUP: 'false' } });

test('a firm’s first day: a rush job comes in before there is anyone to serve it', async ({ open }) => {
  const office = await open({ email: 'dana@example.test' }, { viewport: DESKTOP });

  await test.step('the dispatcher founds the firm and enters the job', async () => {
    await fillOn(office, { 'Your name': 'Dana Whitfield', 'Organization name': 'Harbor Legal Service' });
    await button(office, 'Create organization').click();
    await expect(office.getByText('No jobs yet')).toBeVisible();
    await button(office, 'Create job').first().click();
    const { dueDate, recipientName, ...fields } = jobFields({ defendant: 'Jordan Marlow' });
    await fillJobForm(office, { ...fields, documents: 'Summons\nTemporary Restraining Order' });
    await button(office, 'Same as the defendant').click();
    await button(office, 'Today').click();
    await office.getByRole('radio', { name: 'Rush' }).click();
    await button(office, 'Save job').click();
    await expect(cardsOn(office)).toContainText(/Jordan Marlow.*Unassigned.*Rush.*today/);
  });

  await test.step('with nobody to assign it to, they invite a server without leaving the job', async () => {
    await button(office, 'Assign').click();
    await button(office, 'Invite someone').click();
    await fillOn(office, { 'E-mail address': 'sam@example.test' });
    await button(office, 'Send invite').click();
    await expect(office.getByRole('dialog', { name: 'Assign job' })).toContainText('sam@example.test');
  });

  const phone = await open({ email: 'sam@example.test' });

  await test.step('the server joins, is given the job and hears from the office', async () => {
    await fillOn(phone, { 'Your name': 'Sam Okafor' });
    await button(phone, 'Join Harbor Legal Service').click();
    await expect(phone.getByText('No jobs yet')).toBeVisible();
    await office.getByRole('dialog').getByRole('button', { name: 'Sam Okafor' }).click();
    await bannerOn(phone, 'assigned to you').click();
    await expect(statusOn(phone)).toContainText('Rush');
    await button(phone, 'Accept').click();
    await button(office, 'Open chat').click();
    await fillOn(office, { Message: 'He leaves work at five.' });
    await office.keyboard.press('Enter');
    await expect(bannerOn(phone, 'He leaves work at five.')).toBeVisible();
  });

  await test.step('the server serves, adds what the affidavit lacks, and signs', async () => {
    await button(phone, 'Mark served').click();
    await button(phone, 'It was Jordan Marlow').click();
    await fillOn(phone, { Description: 'Man, about 45, 6 ft, grey beard' });
    await button(phone, 'Save attempt').click();
    await expect(statusOn(phone)).toContainText('Served');
    await button(phone, 'Sign affidavit').click();
    await phone.getByRole('button', { name: 'Your details' }).click();
    await fillOn(phone, { Address: '12 Wharf St, Boston, MA 02110', License: 'Boston constable 4471' });
    await button(phone, 'Save profile').click();
    await phone.getByRole('button', { name: /Optional facts.*Place of signing/ }).click();
    await fillOn(phone, { 'Place of signing': 'Boston, Massachusetts' });
    await confirmOn(phone, 'Update the affidavit');
    await expect(phone.getByText('Not entered')).toHaveCount(0);
    await drawSignature(phone);
    await button(phone, 'Sign').click();
  });

  await test.step('the office is told, and has a PDF to file', async () => {
    await bannerOn(office, 'Job completed by Sam Okafor').click();
    const printed = await textOfPdf(await downloadOn(office, 'Save PDF'));
    expect(printed).toMatch(
      /Summons; Temporary Restraining Order.*I served the documents on Jordan Marlow by personal delivery/,
    );
    expect(printed).toMatch(/Person served Jordan Marlow.*grey beard.*in Boston, Massachusetts.*Boston constable 4471/);
  });

  await test.step('the case’s second defendant takes only a name and an address', async () => {
    await button(office, 'Another recipient, same case').click();
    await expect(fieldOn(office, 'address')).toHaveValue('');
    await fillJobForm(office, { recipientName: 'Avery Marlow', address: '9 Elm St, Salem, MA' });
    await button(office, 'Save job').click();
    await expect(cardsOn(office)).toHaveText([/Avery Marlow.*2684CV00417.*Rush/, /Jordan Marlow.*Completed/]);
  });
});

import { readFileSync } from 'node:fs';
import { DESKTOP } from '../support/browser';
import { downloadOn, textOfPdf } from '../support/documents';
import { attemptsOn, button, cardsOn, confirmOn, fillOn, statusOn } from '../support/jobScreens';
import { drawSignature } from '../support/signature';
import { expect, test } from '../support/test';
import { deviceOf } from '@/tests/support/device';
import { hashOf } from '@/tests/support/evidence';
import { assignedJob, COURTHOUSE } from '@/tests/support/firm';
import { cornersPicture } from '@/tests/support/pictures';
import { runCommand } from '@/tests/support/process';

test('a serve is contested after its server has deleted their account', async ({ firm, open }) => {
  const job = await assignedJob(firm, { documents: 'Summons\nComplaint', expectedBarcode: 'ABC123' });
  await assignedJob(firm, { recipientName: 'Avery Lindqvist', caseNumber: '2684CV00952' });
  const device = deviceOf(firm.server);
  await device.scan(job);
  const serve = await device.attempt(job, {
    outcome: 'substituteServed',
    personServed: 'Casey Marlow',
    capacity: 'Spouse and co-resident',
    substituteDescription: 'Woman, about 40, 5 ft 6, red glasses',
  });
  await device.evidence(job, await cornersPicture(), { caption: 'Front door', attemptId: serve.id });
  const [office, phone] = await Promise.all([
    open(firm.dispatcher, { viewport: DESKTOP, colorScheme: 'dark' }),
    open(firm.server),
  ]);

  const filed = await test.step('on the way out, the server is reminded to sign', async () => {
    await phone.getByRole('tab', { name: 'Settings' }).click();
    await button(phone, 'Delete account').click();
    await expect(phone.getByText('1 unsigned serve')).toBeVisible();
    await phone.getByRole('button', { name: /^Jordan Marlow.*Served/ }).click();
    await phone.getByRole('button', { name: /Optional facts.*Mailing of a copy/ }).click();
    await button(phone, 'Mailed today, to the service address').click();
    await fillOn(phone, { 'Mail service': 'first-class mail' });
    await confirmOn(phone, 'Update the affidavit');
    await drawSignature(phone);
    await button(phone, 'Sign').click();
    const file = await downloadOn(phone, 'Save PDF');
    return { sha256: hashOf(readFileSync(file)), text: await textOfPdf(file) };
  });

  await test.step('they delete their account, and the office learns that their other job is back', async () => {
    await button(phone, 'Done').click();
    await expect(phone.getByText('1 unsigned serve')).toHaveCount(0);
    await button(phone, 'Delete my account').click();
    await confirmOn(phone, 'Delete');
    await expect(phone.getByRole('textbox', { name: 'E-mail address' })).toHaveValue('');
    await office.getByRole('button', { name: /^Notifications/ }).click();
    await office
      .getByRole('button', { name: /Former user.*Avery Lindqvist/ })
      .first()
      .click();
    await expect(office.getByText('Its server has left the team')).toBeVisible();
    await expect(statusOn(office)).toContainText('Unassigned');
  });

  await test.step('the defendant denies service, and the office looks it up', async () => {
    await fillOn(office, { 'Search jobs': 'cv00417' });
    await expect(cardsOn(office)).toHaveCount(1);
    await cardsOn(office).click();
    await expect(attemptsOn(office)).toContainText(/Casey Marlow.*red glasses.*Former user/);
    await expect(office.getByText('Signed by Former user')).toBeVisible();
    await attemptsOn(office).getByRole('button', { name: 'Former user' }).click();
    await expect(office.getByRole('dialog')).toContainText(`${COURTHOUSE.lat}, ${COURTHOUSE.lng}`);
    await confirmOn(office, 'Close');
    await button(office, 'Reopen').click();
    await expect(office.getByRole('dialog')).toContainText('Nobody can sign a correction');
    await confirmOn(office, 'Go back');
  });

  await test.step('the other side checks the packet against the affidavit on file', async () => {
    expect(filed.text).toMatch(
      /I, Sam Okafor.*substitute service.*Casey Marlow.*I mailed a copy.* by first-class mail to 3 Pemberton/,
    );
    const [, history, key] = /History entry \d+ (\w{64}) Server key (\w{64})/.exec(filed.text);
    const packet = await downloadOn(office, 'Export proof packet');
    const { code, output } = await runCommand(['verify', packet, '--key', key, '--history', history]);
    expect(output).toMatch(/3, all as received; 3 signed on a device[^]*Origin +confirmed/);
    expect(output).toContain(filed.sha256);
    expect(code).toBe(0);
  });
});

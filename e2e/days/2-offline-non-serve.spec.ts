import { DESKTOP } from '../support/browser';
import { downloadOn, textOfPdf } from '../support/documents';
import { assignOn, attemptsOn, bannerOn, button, cardsOn, confirmOn, fillOn, statusOn } from '../support/jobScreens';
import { readyForOffline } from '../support/offline';
import { drawSignature } from '../support/signature';
import { expect, test } from '../support/test';
import { assignedJob, logAttempt } from '@/tests/support/firm';

const VISITS = ['No answer, no car.', 'Lights on, no answer.', 'Neighbor says he is abroad.'];

test('a sub-server makes three attempts with no signal, while the office gives the job away', async ({
  firm,
  open,
}) => {
  const job = await assignedJob(firm, { documents: 'Summons\nComplaint' });
  const [office, parent, phone] = await Promise.all([
    open(firm.dispatcher, { viewport: DESKTOP }),
    open(firm.server),
    open(firm.subServer, { colorScheme: 'dark' }),
  ]);

  await test.step('a server hands the job on, and the sub-server drives out of range', async () => {
    await cardsOn(parent).click();
    await expect(button(parent, 'Assign')).toBeInViewport();
    await assignOn(parent, firm.subServer);
    await parent.close();
    await bannerOn(phone, 'assigned to you').click();
    await readyForOffline(phone, 1);
    await phone.context().setOffline(true);
  });

  await test.step('three visits wait on the phone', async () => {
    for (const notes of VISITS) {
      await button(phone, 'Log attempt').click();
      await phone.getByRole('radio', { name: 'Nobody home' }).click();
      await fillOn(phone, { Notes: notes });
      if (notes === VISITS[0]) for (const name of ['Take photo', 'Shutter']) await button(phone, name).click();
      await button(phone, 'Save attempt').click();
    }
    await expect(statusOn(phone)).toContainText('4 to send');
  });

  await test.step('hearing nothing, the office sends someone else', async () => {
    await cardsOn(office).click();
    await assignOn(office, firm.otherServer);
    await logAttempt(firm.otherServer, job, { notes: 'Gate locked.' });
    await expect(attemptsOn(office)).toHaveCount(1);
  });

  await test.step('back in range, the work arrives late and both sides are told', async () => {
    await phone.context().setOffline(false);
    await expect(phone.getByText('This job is no longer yours')).toBeVisible();
    await expect(phone.getByTestId('outbox-item').filter({ hasText: 'late arrival' })).toHaveCount(4);
    await expect(attemptsOn(office).filter({ hasText: 'Not counted' })).toHaveCount(3);
    await expect(office.getByText('3 late attempts by Priya Nair')).toBeInViewport();
  });

  await test.step('the office hands the job back, and the sub-server signs', async () => {
    await button(office, 'Hand back').click();
    await confirmOn(office, 'Hand back');
    await expect(statusOn(phone)).toContainText('In progress');
    await phone.getByRole('button', { name: 'Mark non-served' }).click();
    await confirmOn(phone, 'Mark non-served');
    await button(phone, 'Sign affidavit').click();
    await drawSignature(phone);
    await button(phone, 'Sign').click();
    await expect(statusOn(office)).toContainText('Completed');
  });

  await test.step('the sub-server swears to their own three visits, and to nobody else’s', async () => {
    const printed = await textOfPdf(await downloadOn(office, 'Save PDF'));
    const [sworn, annex] = printed.split('penalty of perjury');
    expect(sworn).toMatch(/AFFIDAVIT OF NON-SERVICE.*I, Priya Nair.*unable to serve.*I made 3 attempts/);
    expect(sworn).toMatch(new RegExp(VISITS.join('.*')));
    expect(sworn).not.toMatch(/Olivia|Gate locked|Late arrival/);
    expect(sworn.match(/after the job had been reassigned/g)).toHaveLength(4);
    expect(annex).toMatch(/Made by Olivia Reyes.*Gate locked/);
    const own = { byUserId: firm.subServer.id, late: true, flags: [] };
    const { attempts, evidence } = await firm.dispatcher.get(`/jobs/${job.id}`);
    expect(attempts).toMatchObject([...VISITS.map((notes) => ({ ...own, notes, counts: true })), { late: false }]);
    expect(evidence).toMatchObject([{ ...own, attemptId: attempts[0].id }]);
  });
});

import { attemptsOn, cardsOn, logAttemptOn, statusOn } from '../support/jobScreens';
import { expect, test } from '../support/test';
import { formatMoment } from '@/domain/time';
import { assignedJob, COURTHOUSE } from '@/tests/support/firm';

test('5. Log an attempt', async ({ firm, open }) => {
  const job = await assignedJob(firm);
  const page = await open(firm.server);
  await cardsOn(page).click();
  const before = new Date().toISOString();
  await logAttemptOn(page, 'Nobody home');

  await expect(statusOn(page)).toContainText('In progress');
  const { status, attempts } = await firm.dispatcher.get(`/jobs/${job.id}`);
  expect(status).toBe('InProgress');
  expect(attempts).toMatchObject([{ ...COURTHOUSE, outcome: 'nobodyHome', byUserId: firm.server.id, flags: [] }]);
  const [{ at, receivedAt }] = attempts;
  expect([receivedAt, at, before].sort()).toEqual([before, at, receivedAt]);
  await expect(attemptsOn(page)).toContainText('42.35945, -71.06144');
  await expect(attemptsOn(page)).toContainText(formatMoment(at, 'America/New_York'));
});

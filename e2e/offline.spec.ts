import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import AxeBuilder from '@axe-core/playwright';
import { signInOn } from './support/browser';
import { savedBy } from './support/evidence';
import { cardsOn, logAttemptOn } from './support/jobScreens';
import { addFilesOn, evidenceOn, outboxButtonOn, readyForOffline, startBrowser, storedKeys } from './support/offline';
import { expect, test } from './support/test';
import { hashOf } from '@/tests/support/evidence';
import { assignedJob } from '@/tests/support/firm';
import { cornersPicture, pdfOfSize } from '@/tests/support/pictures';

const pdf = (name, sizeBytes) => ({ name, mimeType: 'application/pdf', buffer: pdfOfSize(sizeBytes) });

test('unopened jobs, a draft and queued work outlive a reload and a browser restart while offline', async ({
  server,
  firm,
  watch,
}, info) => {
  const job = await assignedJob(firm);
  await assignedJob(firm, { recipientName: 'Avery Lindqvist', instructions: 'Side entrance, ring twice' });
  const profile = info.outputPath('profile');
  let browser = await startBrowser(profile);
  watch(browser);
  let [page] = browser.pages();
  await signInOn(page, server, firm.server);
  await readyForOffline(page, 2);
  await browser.setOffline(true);

  await cardsOn(page).filter({ hasText: job.recipientName }).click();
  await addFilesOn(page, 'Library', [{ name: 'door.jpg', mimeType: 'image/jpeg', buffer: await cornersPicture() }]);
  await logAttemptOn(page, 'Nobody home');
  await page.reload();
  await expect(evidenceOn(page)).toContainText('Queued');
  await expect(page.getByRole('region', { name: 'Attempts' })).toContainText('Queued');
  await page.getByRole('button', { name: 'Log attempt' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Dog in the yard');
  await expect.poll(() => storedKeys(page, 'records')).toContainEqual(expect.stringMatching(/^draft.*attempt/));

  await browser.close();
  await server.kill();
  browser = await startBrowser(profile, { offline: true });
  watch(browser);
  [page] = browser.pages();
  await page.goto(`${server.url}/app/`);
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await cardsOn(page).filter({ hasText: 'Avery Lindqvist' }).click();
  await expect(page.getByText('Side entrance, ring twice')).toBeVisible();
  await page.goto(`${server.url}/app/jobs/${job.id}/attempt`);
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Dog in the yard');
  await outboxButtonOn(page).click();
  await expect(page.getByTestId('outbox-item')).toHaveText([/door\.jpg.*Jordan Marlow.*Queued/, /Nobody home.*Queued/]);
  await expect(page.getByAltText('Queued photo')).toHaveJSProperty('naturalWidth', 900);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await page.getByRole('button', { name: 'Save copies' }).click();
  const { sha256 } = await savedBy(page, 'Save file');
  await page.keyboard.press('Escape');

  await server.start();
  await browser.setOffline(false);
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await firm.dispatcher.get(`/jobs/${job.id}`)).toMatchObject({
    evidence: [{ fileName: 'door.jpg', sha256, uploadState: 'done', flags: [] }],
    attempts: [{ outcome: 'nobodyHome', flags: [] }],
  });
  await page
    .getByRole('button', { name: /^Open job/ })
    .first()
    .click();
  await expect(evidenceOn(page)).toContainText('Done');
  await browser.close();
});

test('one tab sends at a time, and another carries on from the last confirmed byte when it closes', async ({
  firm,
  open,
}) => {
  const job = await assignedJob(firm);
  const first = await open(firm.server, { serviceWorkers: 'block' });
  const browser = first.context();
  const second = await browser.newPage();
  await second.goto('/app/outbox');
  await expect(second.getByText('Nothing to send')).toBeVisible();

  // Chromium lets a request that is merely held go on when its tab closes.
  const deadEnd = createServer((socket) => socket.on('error', () => {}).resume())
    .listen(0, '127.0.0.1')
    .unref();
  await once(deadEnd, 'listening');
  const nowhere = { url: `http://127.0.0.1:${(deadEnd.address() as AddressInfo).port}/` };
  const sent = [];
  await browser.route(
    ({ pathname }) => /^\/(uploads|evidence$)/.test(pathname),
    (route, request) => {
      const step = `${request.method()} ${request.headers()['upload-offset'] ?? ''}`.trim();
      // The second piece hangs, for as long as its tab is open.
      return route.continue(sent.push({ tab: request.frame().page(), step }) === 3 ? nowhere : {});
    },
  );
  await cardsOn(first).click();
  const files = [pdf('Summons.pdf', 2.5 * 2 ** 20), pdf('Complaint.pdf', 5000)];
  await addFilesOn(first, 'File', files);
  await expect.poll(() => sent.length).toBe(3);
  await expect(second.getByTestId('outbox-item')).toHaveCount(2);

  const [{ tab: sender }] = sent;
  const other = sender === first ? second : first;
  if (other === first) await outboxButtonOn(first).click();
  await other.getByRole('button', { name: 'Send now' }).click();
  await sender.close();
  deadEnd.close();
  await expect(other.getByText('Everything is sent')).toBeVisible();

  const stepsOf = (by) => sent.filter(({ tab }) => tab === by).map(({ step }) => step);
  expect(stepsOf(sender)).toEqual(['POST', 'PATCH 0', 'PATCH 1048576']);
  expect(stepsOf(other)).toEqual(['HEAD', 'PATCH 1048576', 'PATCH 2097152', 'POST', 'POST']);
  const { evidence } = await firm.dispatcher.get(`/jobs/${job.id}`);
  expect(evidence.map(({ sha256 }) => sha256)).toEqual(files.map(({ buffer }) => hashOf(buffer)));
});

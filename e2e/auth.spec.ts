import { once } from 'node:events';
import { createServer } from 'node:http';
import { DESKTOP, enterCode } from './support/browser';
import { button, cardsOn } from './support/jobScreens';
import { addAuthenticator } from './support/passkeys';
import { test as base, expect } from './support/test';
import { createClient } from '@/tests/support/client';
import { addMember, assignedJob, foundFirm, logAttempt } from '@/tests/support/firm';
import { spawnServer } from '@/tests/support/process';
import { withSmtp } from '@/tests/support/smtp';

const test = base.extend({
  server: async ({ settings }, use) => {
    const server = await withSmtp(spawnServer, settings);
    await use(server);
    await server.stop();
  },
  firm: async ({ server }, use) => {
    const dispatcher = await foundFirm(server);
    await use({ dispatcher, server: await addMember(server, dispatcher, 'server', 'Sam Okafor') });
  },
});

const field = (page, name) => page.getByRole('textbox', { name });
const confirm = (page, name) => button(page.getByRole('dialog'), name).click();
const devicesOf = async (person) => (await person.get('/auth/sessions')).items;

async function askToSignOut(page) {
  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
}

test('sign-in names each fault, survives a reload, and leaves no token where a script can read it', async ({
  server,
  firm,
  open,
}) => {
  const { email } = firm.server;
  const page = await open(null);
  await page.goto('/app/');
  const [address, code] = [field(page, 'E-mail address'), field(page, '6-digit code')];
  await address.fill('sam at example');
  await address.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter a valid e-mail address.');

  await address.fill(` ${email.toUpperCase()}`);
  await server.kill();
  await address.press('Enter');
  await expect(page.getByRole('alert')).toContainText("Can't connect");
  await server.start();
  const first = await server.codeFor(email, () => address.press('Enter'));
  await expect(page.getByRole('button', { name: /^Resend in \d+ s/ })).toBeDisabled();

  await page.reload();
  await page.clock.setSystemTime(Date.now() + 60_000);
  const second = await server.codeFor(email, () => button(page, 'Resend code').click());
  await page.getByText('A new code is on its way').waitFor();
  await code.fill(first);
  await expect(page.getByRole('alert')).toContainText('newest e-mail');
  await code.fill(`${second.slice(0, 3)} ${second.slice(3)}`);
  await expect(page.getByText('No jobs yet')).toBeVisible();

  const { cookies, origins } = await page.context().storageState({ indexedDB: true });
  expect(cookies).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
  expect(JSON.stringify(origins)).toContain('session.profile');
  expect(JSON.stringify(origins)).not.toMatch(new RegExp(`eyJhbGci|${cookies[0].value}`));
});

test('a passkey is offered, added and used; a replay and another origin are refused', async ({
  browser,
  server,
  firm,
  open,
}) => {
  const page = await open(null);
  const heldCredentials = await addAuthenticator(page);
  await page.goto('/app/');
  await enterCode(page, server, firm.server);
  await confirm(page, 'Add passkey');
  await page.getByText('Passkey added').waitFor();
  await askToSignOut(page);
  await confirm(page, 'Sign out');

  const verifying = page.waitForRequest('**/auth/verify');
  await button(page, 'Use a passkey').click();
  await expect(page.getByText('No jobs yet')).toBeVisible();
  const nobody = createClient(server);
  const refusalOf = async (passkey) => (await nobody.send('POST', '/auth/verify', { passkey })).body.error?.code;
  expect(await refusalOf((await verifying).postDataJSON().passkey)).toBe('passkeyRefused');

  // Another port shares the domain, so the browser signs there, and only the server can refuse.
  const elsewhere = createServer((_request, response) => response.end('Another site')).listen(0, '127.0.0.1');
  await once(elsewhere, 'listening');
  const otherPage = await browser.newPage();
  await addAuthenticator(otherPage, await heldCredentials());
  await otherPage.goto(`http://localhost:${(elsewhere.address() as any).port}`);
  const signedElsewhere = await otherPage.evaluate(
    async (options) => {
      const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
      return ((await navigator.credentials.get({ publicKey })) as PublicKeyCredential).toJSON();
    },
    await nobody.post('/auth/challenge'),
  );
  await otherPage.close();
  elsewhere.close();
  expect(await refusalOf(signedElsewhere)).toBe('passkeyRefused');

  await page.goto('/app/settings/passkeys');
  await page.getByRole('button', { name: /^Rename Chrome on/ }).click();
  await field(page, 'Name').fill('Office');
  await field(page, 'Name').press('Enter');
  await button(page, 'Remove Office').click();
  await confirm(page, 'Remove');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
});

test('10 requests, the socket and a second tab meet 401 together: one refresh, and all recover', async ({
  firm,
  open,
}) => {
  const job = await assignedJob(firm);
  const first = await open(firm.dispatcher, { viewport: DESKTOP, serviceWorkers: 'block' });
  const context = first.context();
  const tabs = [first, await context.newPage()];
  const oldTokens = new Set();
  const note = (request) => oldTokens.add(request.headers().authorization);
  context.on('request', note);
  for (const tab of tabs) {
    // A tab shows the saved job before it has a token.
    await Promise.all([tab.waitForResponse('**/me'), tab.goto(`/app/jobs/${job.id}`)]);
    await button(tab, 'Edit job').waitFor();
    await tab.waitForLoadState('networkidle');
  }
  context.off('request', note);
  oldTokens.delete(undefined);

  const refusedTabs = [];
  const refreshes = [];
  await context.route('**', (route, request) => {
    if (request.url().endsWith('/auth/refresh')) return void refreshes.push(route);
    if (!oldTokens.has(request.headers().authorization)) return route.fallback();
    refusedTabs.push(request.frame().page());
    return route.fallback({ headers: { ...request.headers(), authorization: 'Bearer expired' } });
  });
  await context.setOffline(true);
  for (const tab of tabs) await tab.getByText(/^Offline\./).waitFor();
  await context.clock.setSystemTime(Date.now() + 5 * 60_000);
  await context.setOffline(false);
  await expect.poll(() => refusedTabs.length >= 10 && new Set(refusedTabs).size === 2 && refreshes.length).toBe(1);
  await refreshes[0].fallback();

  await assignedJob(firm);
  for (const tab of tabs) await expect(cardsOn(tab)).toHaveCount(2);
  await assignedJob(firm);
  for (const tab of tabs) await expect(cardsOn(tab)).toHaveCount(3);
  expect(refreshes).toHaveLength(1);
});

test('an ended session keeps the draft and the place; an offline sign-out warns, clears and is revoked later', async ({
  server,
  firm,
  open,
}) => {
  const job = await assignedJob(firm);
  const page = await open(firm.server);
  await cardsOn(page).click();
  await button(page, 'Log attempt').click();
  await page.getByRole('radio', { name: 'Nobody home' }).click();
  await field(page, 'Notes').fill('Dog in the yard');

  await firm.server.delete('/auth/sessions');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(field(page, 'E-mail address')).toHaveValue(firm.server.email);
  await enterCode(page, server, firm.server);
  await expect(field(page, 'Notes')).toHaveValue('Dog in the yard');

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await server.kill();
  await button(page, 'Save attempt').click();
  await page.getByText('Queued').first().waitFor();
  await askToSignOut(page);
  await expect(page.getByRole('dialog')).toContainText('holds 1 unsent item');
  await confirm(page, 'Discard and sign out');
  await field(page, 'E-mail address').waitFor();
  const stored = async () => JSON.stringify((await page.context().storageState({ indexedDB: true })).origins);
  await expect.poll(stored).not.toContain(job.id);
  await page.reload();
  await expect(field(page, 'E-mail address')).toHaveValue('');

  await server.start();
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect.poll(() => devicesOf(firm.server)).toHaveLength(1);
  await expect.poll(() => page.context().cookies()).toEqual([]);
});

test('a user signs a device out, finds that in the log, and deletes the account with a fresh code', async ({
  server,
  firm,
  open,
}) => {
  const job = await assignedJob(firm);
  await logAttempt(firm.server, job, { outcome: 'servedPersonally' });
  const page = await open(firm.server, { serviceWorkers: 'block' });
  await page.goto('/app/settings/devices');
  await button(page, 'Sign out Test phone').click();
  await confirm(page, 'Sign out');
  await page.getByText('You are signed in nowhere else').waitFor();
  expect((await firm.server.send('GET', '/me')).status).toBe(401);
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Security log/ }).click();
  await expect(page.getByText('Session ended')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Delete account').click();
  await expect(page.getByRole('region', { name: '1 unsigned serve' })).toContainText(job.recipientName);
  await expect(page.getByText('your name stays in it')).toBeVisible();
  // As the server would answer ten minutes from now.
  const json = { error: { code: 'freshProofRequired', message: '' } };
  await page.route('**/me', (route, request) =>
    request.method() === 'DELETE' ? route.fulfill({ status: 403, json }) : route.fallback(),
  );
  await button(page, 'Delete my account').click();
  await confirm(page, 'Delete');
  const code = await server.codeFor(firm.server.email, () => confirm(page, 'E-mail me a code'));
  await page.unroute('**/me');
  await field(page, '6-digit code').fill(code);
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(field(page, 'E-mail address')).toHaveValue('');
  expect(JSON.stringify((await firm.dispatcher.get(`/jobs/${job.id}`)).attempts)).toContain('Former user');
});

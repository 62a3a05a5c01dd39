import { readFileSync } from 'node:fs';
import { signInOn } from './support/browser';
import { setVisibility, tapGeolocation } from './support/geolocation';
import { expect, test } from './support/test';
import { deviceOf } from '@/tests/support/device';
import { assignedJob, COURTHOUSE } from '@/tests/support/firm';
import { verifyBytes } from '@/tests/support/packets';

const DOOR = { lat: COURTHOUSE.lat, lng: COURTHOUSE.lng };

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function atTheJob({ server, firm, open }, { byHand = false, ...options }: any = {}) {
  const job = await assignedJob(firm);
  const page = await open(null, options);
  const gps = await tapGeolocation(page, { byHand });
  if (byHand) await page.clock.install();
  await signInOn(page, server, firm.server);
  await page.goto(`/app/jobs/${job.id}`);
  return {
    job,
    page,
    gps,
    moveTo: (latitude, accuracy = 8) => page.context().setGeolocation({ latitude, longitude: DOOR.lng, accuracy }),
    async saveAttempt() {
      await page.getByRole('radio', { name: 'Nobody home' }).click();
      await press(page, 'Save attempt');
    },
    /** The newest of the job's `attempts` or `evidence`, once the server has `count` of them. */
    async arrived(kind, count = 1) {
      const read = async () => (await firm.dispatcher.get(`/jobs/${job.id}`))[kind];
      await expect.poll(read).toHaveLength(count);
      return (await read()).at(-1);
    },
  };
}

async function download(page, button) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return readFileSync(await file.path());
}

test('an attempt is located, signed by a key that stays in the browser, shown, listed and proved', async ({
  server,
  firm,
  open,
}) => {
  const { job, page, saveAttempt, arrived } = await atTheJob({ server, firm, open });
  await press(page, 'Log attempt');
  await expect(page.getByText('Location found · ±8 m')).toBeVisible();
  await saveAttempt();
  const attempt = await arrived('attempts');
  expect(attempt).toMatchObject({ ...DOOR, accuracyM: 8, timeZone: 'America/New_York', flags: [] });
  await expect(page.getByTestId('job-status')).toContainText('In progress');

  await page.getByRole('button', { name: /Sam Okafor · .*42\.35945, -71\.06144 ±8 m/ }).click();
  const record = page.getByRole('dialog', { name: 'Location record' });
  await expect(record.getByRole('img', { name: 'Accuracy circle of ±8 m' })).toBeVisible();
  await expect(record).toContainText(attempt.deviceId);
  await press(record, 'Close');
  const { faults, packet } = await verifyBytes(await download(page, 'Export proof packet'));
  expect([faults, packet.devices]).toMatchObject([[], [{ id: attempt.deviceId }]]);

  const extractable = await page.evaluate(async (userId) => {
    const done = (request) => new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = await done(indexedDB.open('process-server-job-device-keys'));
    return (await done(keys.transaction('device-keys').objectStore('device-keys').get(userId))).privateKey.extractable;
  }, firm.server.id);
  expect(extractable).toBe(false);

  await page.goto('/app/settings');
  await page.getByRole('button', { name: /My location records/ }).click();
  await expect(page.getByTestId('location-record')).toContainText([/Jordan Marlow.*42\.35945/]);
  expect(String(await download(page, 'Export as CSV'))).toContain(attempt.id);

  await page.goBack();
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await press(page.getByRole('dialog'), 'Sign out');
  await page.waitForURL(/auth/);
  await signInOn(page, server, firm.server);
  await page.goto(`/app/jobs/${job.id}/attempt`);
  await saveAttempt();
  expect(await arrived('attempts', 2)).toMatchObject({ deviceId: attempt.deviceId, flags: [] });
});

test('a position that is slow, old or never comes', async ({ server, firm, open }) => {
  const { page, gps, saveAttempt, arrived } = await atTheJob({ server, firm, open }, { byHand: true });
  async function saveWhileLocating() {
    await press(page, 'Log attempt');
    await saveAttempt();
    await expect(page.getByRole('button', { name: 'Save without location' })).toBeVisible();
  }
  const without = (noLocationCause) => ({ lat: null, lng: null, noLocationCause, flags: ['noLocation'] });

  await test.step('a quick save is sealed by the first fix', async () => {
    await saveWhileLocating();
    await gps.report(DOOR);
    expect(await arrived('attempts', 1)).toMatchObject({ ...DOOR, flags: [] });
  });

  await test.step('a 10-minute-old fix is not taken, and an answer after the deadline changes nothing', async () => {
    await saveWhileLocating();
    await page.context().setOffline(true);
    await gps.report({ ...DOOR, ageMs: 600_000 });
    await page.clock.fastForward(15_000);
    await gps.report(DOOR);
    await page.context().setOffline(false);
    expect(await arrived('attempts', 2)).toMatchObject(without('timedOut'));
    await expect(page.getByText('The device found no position in time.')).toBeVisible();
  });

  await test.step('the user need not wait', async () => {
    await saveWhileLocating();
    await press(page, 'Save without location');
    expect(await arrived('attempts', 3)).toMatchObject(without('skipped'));
  });

  await test.step('the search stops behind another screen, and when the app is hidden', async () => {
    await press(page, 'Log attempt');
    await expect.poll(gps.watching).toBe(1);
    await page.getByRole('button', { name: /Outbox/ }).click();
    await expect.poll(gps.watching, { timeout: 10_000 }).toBe(0);
    await page.goBack();
    await saveAttempt();
    await expect(page.getByRole('button', { name: 'Save without location' })).toBeVisible();
    await setVisibility(page, 'hidden');
    expect(await gps.watching()).toBe(0);
    await setVisibility(page, 'visible');
    expect(await arrived('attempts', 4)).toMatchObject(without('interrupted'));
  });

  await test.step('a permission call that never answers has the same deadline', async () => {
    await page.evaluate(() => void (navigator.permissions.query = () => new Promise(() => {})));
    await saveWhileLocating();
    await page.clock.fastForward(15_000);
    expect(await arrived('attempts', 5)).toMatchObject(without('timedOut'));
  });
});

test('the reason comes before the prompt; a refusal and a 3,000 m fix are warned of, saved and flagged', async ({
  server,
  firm,
  open,
}) => {
  const { page, gps, moveTo, saveAttempt, arrived } = await atTheJob(
    { server, firm, open },
    { permissions: undefined },
  );
  await press(page, 'Log attempt');
  await expect(page.getByText(/You are never tracked/)).toBeVisible();
  expect(await gps.reads()).toBe(0);
  await page.context().grantPermissions([]);
  await press(page, 'Allow location');
  await expect(page.getByText(/Allow location for this site in your browser’s site settings/)).toBeVisible();
  await press(page, 'Add an explanation');
  await page.getByRole('textbox', { name: /Why is there no location/ }).fill('Borrowed laptop');
  await saveAttempt();
  expect(await arrived('attempts')).toMatchObject({ lat: null, noLocationCause: 'denied', flags: ['noLocation'] });
  await expect(page.getByText('Location permission was not given. Explanation given: “Borrowed laptop”')).toBeVisible();

  await press(page, 'Log attempt');
  await expect(page.getByText('Location is blocked')).toBeVisible();
  await moveTo(DOOR.lat, 3000);
  await page.context().grantPermissions(['geolocation']);
  await press(page, 'Try again');
  await expect(page.getByText('Low accuracy · ±3,000 m')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await saveAttempt();
  expect(await arrived('attempts', 2)).toMatchObject({ ...DOOR, accuracyM: 3000, flags: ['lowAccuracy'] });
});

test('a photo shot at A, captioned at B and uploaded at C says A', async ({ server, firm, open }) => {
  const { page, moveTo, arrived } = await atTheJob({ server, firm, open });
  await press(page, 'Add evidence');
  await press(page, 'Camera');
  await page.context().setOffline(true);
  await press(page, 'Shutter');
  await press(page, 'Done');
  await moveTo(42.37);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Front door');
  await press(page, 'Send 1 item');
  await moveTo(42.38);
  await page.context().setOffline(false);
  expect(await arrived('evidence')).toMatchObject({ ...DOOR, caption: 'Front door', flags: [] });
});

test('a dispatcher sees a mock location, and distance from the address only once the pin is exact', async ({
  firm,
  open,
}) => {
  const job = await assignedJob(firm);
  const phone = deviceOf(firm.server);
  await phone.attempt(job, { lat: 42.3596 });
  await phone.attempt(job, { accuracyM: 1, mocked: true });
  const page = await open(firm.dispatcher, { locale: 'en-CA' });
  await page.goto(`/app/jobs/${job.id}`);
  await expect(page.getByTestId('attempt').filter({ hasText: 'Mock location' })).toContainText('±1 m');
  await expect(page.getByText(/from the address/)).toHaveCount(0);

  await page.getByRole('button', { name: /Place pin exactly/ }).click();
  const field = page.getByRole('textbox', { name: 'Coordinates' });
  await page.getByRole('radio', { name: /^Attempt/ }).click();
  await expect(field).toHaveValue('42.35960, -71.06144');
  await page.getByLabel(/Tap the door/).click({ position: { x: 40, y: 40 } });
  await expect(field).toHaveValue(/^42\.[34]\d+, -71\.1\d+$/);
  await field.fill('by the gate');
  await field.press('Enter');
  await expect(page.getByText(/Enter latitude, then longitude/)).toBeVisible();
  await field.fill('42.35945, 71.06144');
  await expect(page.getByText(/km from the present pin/)).toBeVisible();
  await field.fill('42.35945° N, 71.06144° W');
  await field.press('Enter');

  await expect(page.getByText('17 m from the address')).toBeVisible();
  expect(await firm.server.get(`/jobs/${job.id}`)).toMatchObject({ ...DOOR, pinPrecision: 'manual' });
});

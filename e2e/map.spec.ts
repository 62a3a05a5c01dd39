import AxeBuilder from '@axe-core/playwright';
import { readyForOffline } from './support/offline';
import { expect, test } from './support/test';
import { assign, assignedJob, createJob } from '@/tests/support/firm';

const MARKUP = `<img src=x onerror="alert(1)"> O'Neil & Иванов 李 😀`;
const WORCESTER = '225 Main St, Worcester, MA 01608';

const mapOf = (page) => page.getByRole('group', { name: 'Map of jobs' });
const pin = (page, name) => mapOf(page).getByRole('button', { name });
const goToMap = (page) => page.getByRole('navigation').getByText('Map', { exact: true }).click();

test('pins follow their jobs live, part on zooming, and lead to the job', async ({ firm, open }) => {
  const lone = await createJob(firm.dispatcher, { recipientName: MARKUP, address: WORCESTER });
  await createJob(firm.dispatcher, { recipientName: 'Ada Lind', dueDate: '2099-01-01' });
  const neighbour = await createJob(firm.dispatcher, { recipientName: 'Bo Chen' });
  await createJob(firm.dispatcher, { recipientName: 'Cy Dunn', address: '1 Dennis Ryan Pkwy, Quincy, MA 02169' });
  await createJob(firm.dispatcher, { recipientName: 'No Pin', address: '1 Nowhere Lane' });
  const page = await open(firm.dispatcher, { colorScheme: 'dark' });
  await goToMap(page);

  await expect(page.getByText('4 jobs', { exact: true })).toBeVisible();
  await expect(page.getByText('GeoNames, CC BY 4.0')).toBeVisible();
  await expect(page.locator('img.leaflet-tile-loaded[src*="/tiles/dark/"]').first()).toBeVisible();
  await expect(pin(page, `${MARKUP}, Unassigned, approximate`).locator('span')).toHaveCSS(
    'background-color',
    'rgb(148, 163, 184)',
  );
  await assign(firm.dispatcher, lone, firm.server);
  await expect(pin(page, `${MARKUP}, Assigned`).locator('span')).toHaveCSS('background-color', 'rgb(14, 165, 233)');
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);

  await pin(page, MARKUP).press('Enter');
  await expect(page.getByRole('dialog', { name: MARKUP })).toContainText(`${WORCESTER}Approximate pin`);
  await page.evaluate(() => void (window.open = (url) => void (document.body.dataset.opened = String(url))));
  await page.getByRole('button', { name: 'Navigate' }).click();
  await expect(page.locator('body')).toHaveAttribute('data-opened', /\?q=225%20Main%20St.*&sll=42\.2/);
  await page.getByRole('button', { name: 'Open job' }).click();
  await expect(page).toHaveURL(`/app/jobs/${lone.id}`);
  await page.goBack();

  await page.emulateMedia({ colorScheme: 'light' });
  await expect(page.locator('img.leaflet-tile-loaded[src*="/tiles/light/"]').first()).toBeVisible();
  await pin(page, '3 jobs: Ada Lind and 2 more').click();
  await expect(pin(page, 'Cy Dunn')).toBeInViewport();
  await pin(page, '2 jobs').click();
  await page.getByRole('dialog', { name: '2 jobs here' }).getByRole('button', { name: 'Bo Chen' }).click();
  await expect(page).toHaveURL(`/app/jobs/${neighbour.id}`);
});

test('without permission it shows the pins and a banner; with it, Locate me shows the user', async ({ firm, open }) => {
  await assignedJob(firm, { address: WORCESTER });
  await createJob(firm.dispatcher, { recipientName: 'Not Sam’s' });
  const page = await open(firm.server, { permissions: [] });
  await goToMap(page);
  await expect(page.getByText('Enable location to see where you are')).toBeVisible();
  await expect(mapOf(page).getByRole('button')).toHaveAccessibleName(/Jordan Marlow/);
  const own = page.getByRole('img', { name: 'Your position, just now' });
  await expect(own).toBeHidden();

  await page.context().grantPermissions(['geolocation']);
  await page.reload();
  await page.getByRole('button', { name: 'Locate me' }).click();
  await expect(own).toBeInViewport();
  await expect(page.getByText('Enable location to see where you are')).toBeHidden();
  await page.getByRole('button', { name: 'Show all jobs' }).click();
  await pin(page, 'Jordan Marlow').click();
  await expect(page.getByRole('dialog')).toContainText('~38 mi');
});

test('offline, a map that was never opened shows the bundled tiles and the saved jobs', async ({ firm, open }) => {
  await assignedJob(firm);
  const page = await open(firm.server);
  await expect(page.getByTestId('job-card')).toBeVisible();
  await readyForOffline(page, 1);
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText(/^Offline/).first()).toBeVisible();
  await goToMap(page);

  await expect(pin(page, 'Jordan Marlow, Assigned')).toBeInViewport();
  const shades = (tiles) =>
    Math.max(0, ...tiles.map((tile) => new Set(tile.getContext('2d').getImageData(0, 0, 64, 64).data).size));
  await expect.poll(() => page.locator('canvas.leaflet-tile-loaded').evaluateAll(shades)).toBeGreaterThan(20);
  await expect(page.locator('img.leaflet-tile-loaded')).toHaveCount(0);

  await page.context().setOffline(false);
  await expect(page.locator('img.leaflet-tile-loaded').first()).toBeVisible();
});

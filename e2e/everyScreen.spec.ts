import { DESKTOP, signInOn } from './support/browser';
import { accessFaults, layoutFaults } from './support/layout';
import { expect, test } from './support/test';
import { moveTo, tourEveryScreen } from './support/tour';
import { furnish, stopsFor } from './support/tourStops';
import { AWKWARD_TEXT } from '@/tests/support/chat';
import { buildFirm, createJob } from '@/tests/support/firm';

const SMALL_PHONE = { width: 320, height: 568 };
const ABOVE_KEYBOARD = { width: 320, height: 308 };

const NEED_NO_SERVER = [
  '(tabs)/settings',
  'outbox',
  'settings/profile',
  'settings/notifications',
  'jobs/new',
  '+not-found',
];

const typed = (text) => `${text} Wolfeschlegelsteinhausenbergerdorffwelchevor ${AWKWARD_TEXT}`;

test('every screen, sheet and dialog shows long and awkward text as typed, fits, and passes axe', async ({
  server,
  open,
}) => {
  test.slow();
  const firm = await buildFirm(server, { name: typed('Harbor Legal') });
  await tourEveryScreen(
    { server, firm, open },
    {
      typed,
      overlays: true,
      options: { viewport: SMALL_PHONE },
      async look(page, screen) {
        // In the office a list moves to a pane of its own, which closes its sheets.
        const sizes = screen.includes('>') ? [] : [DESKTOP];
        if (await page.getByRole('textbox').count()) sizes.push(ABOVE_KEYBOARD);
        const faults = [];
        for (const size of [...sizes, SMALL_PHONE]) faults.push(...(await layoutFaults(page, size)));
        faults.push(...(await accessFaults(page, 'dark', 'color-contrast')), ...(await accessFaults(page, 'light')));
        expect.soft(faults, screen).toEqual([]);
      },
    },
  );
});

test('every screen says that it is loading, cut off or refused, and tries again', async ({ server, firm, open }) => {
  const stops = Object.values(stopsFor(await furnish(server, firm))).flat();
  const page = await open(null, { viewport: SMALL_PHONE, serviceWorkers: 'block' });
  const held = [];
  let answer = null;
  function answerWith(next) {
    answer = next;
    return Promise.all(held.splice(0).map(next));
  }
  await page.route(
    ({ pathname }) => !/^\/(app|health|tiles|auth\/(start|verify|refresh|options))/.test(pathname),
    (route) => (answer ? answer(route) : held.push(route)),
  );
  await signInOn(page, server, firm.dispatcher);

  for (const { file, path } of stops.filter(({ file }) => !NEED_NO_SERVER.includes(file))) {
    answer = null;
    await moveTo(page, path);
    await expect(page.getByRole('progressbar').or(page.getByText('Loading…')), file).toBeVisible();
    await answerWith((route) => route.abort());
    await expect(page.getByText("Can't connect"), file).toBeVisible();
    await answerWith((route) =>
      route.fulfill({ status: 429, json: { error: { code: 'rateLimited', message: 'Wait a minute.' } } }),
    );
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByText('Wait a minute.'), file).toBeVisible();
    await expect(page.getByText(/Nothing unread|^0 jobs|^No \w+ yet/), file).toHaveCount(0);
  }
});

test('a map that has been touched draws the pins that a larger window brings into view', async ({ firm, open }) => {
  await createJob(firm.dispatcher);
  await createJob(firm.dispatcher, { address: 'Worcester, MA' });
  const page = await open(firm.dispatcher, { viewport: DESKTOP });
  const pins = page.getByTestId('map').getByRole('button', { name: 'Jordan Marlow' });
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(pins).toHaveCount(2);
  await page.getByTestId('map').click();
  await page.setViewportSize(SMALL_PHONE);
  await expect(pins).toHaveCount(0);
  await page.setViewportSize(DESKTOP);
  await expect(pins).toHaveCount(2);
});

test('those checks find faults that are put there for them', async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Faults</title>
    <div style="overflow:hidden"><p style="width:400px">Wide</p></div>
    <div style="overflow:hidden;height:9px"><div>Tall</div></div>
    <p style="width:30px;overflow-wrap:anywhere">Affidavit</p>
    <p style="color:#ccc">Faint</p>
    <button style="position:fixed;bottom:0">Save</button>
    <nav style="position:fixed;inset:auto 0 0;height:60px"></nav>`);
  expect(await layoutFaults(page, SMALL_PHONE)).toEqual([
    '320×568: “Wide” overflows sideways',
    '320×568: “Tall” is clipped',
    '320×568: “Affidavit” breaks inside “Affidavit”',
    '320×568: “Save” is covered',
  ]);
  expect(await accessFaults(page, 'light', 'color-contrast')).toEqual([expect.stringContaining('Faint')]);
});

/** A visit to every screen, with something on each. It fails while a screen in app/ is missing from it. */
import { expect } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { signInOn } from './browser';
import { furnish, stopsFor } from './tourStops';
import { uniqueEmail } from '@/tests/support/firm';

/** The way in, in the order that a newcomer meets it. */
const ENTRANCE = ['auth/index', 'auth/code', 'onboarding'];

const screensInApp = () =>
  readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/\.tsx$/, ''));

/** Changes screen as the browser's own back and forward buttons do, without loading the app again. */
export async function moveTo(page, path) {
  const here = () => new URL(page.url()).pathname.replace(/^\/app\/?/, '/');
  if (here() === path) return;
  const leaving = await page.getByRole('main').getByText(/\w/).last().elementHandle();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${path}`);
  await leaving.waitForElementState('hidden');
  expect(here()).toBe(path);
}

async function hasLoaded(page, screen) {
  await expect(page.getByRole('heading').first(), screen).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Starting)/ }), screen).toHaveCount(0);
  const deadEnd = page.getByRole('heading', { name: /not available|no such page|couldn.t load|can.t connect/i });
  await expect(deadEnd, screen).toHaveCount(screen === '+not-found' ? 1 : 0);
}

/**
 * Calls `look(page, screen)` on each screen once it has loaded. `screen` is its file in app/, such as 'jobs/[id]/pin'.
 * With `overlays` it does so on sheets and dialogs too, named as in 'settings/team > Invite someone'.
 * `prepare(page)` is called on each page while it is still blank, and `options` go to its browser context.
 * `typed(text)` is what goes into each field that holds free text.
 */
export async function tourEveryScreen(
  { server, firm, open },
  { look, overlays = false, typed = (text) => text, prepare = async (_page) => {}, options = {} },
) {
  const stops = stopsFor(await furnish(server, firm, typed));
  const toured = new Set([...ENTRANCE, ...Object.values(stops).flatMap((own) => own.map(({ file }) => file))]);
  expect([...toured].sort(), 'Every screen in app/ belongs in e2e/support/tourStops.ts').toEqual(screensInApp().sort());

  async function inNewPage(use) {
    const page = await open(null, { reducedMotion: 'reduce', serviceWorkers: 'block', ...options });
    await prepare(page);
    await use(page);
    await page.close();
  }

  async function stopAt(page, screen) {
    await hasLoaded(page, screen);
    await look(page, screen);
  }

  async function openOver(page, screen, [button, ...further]) {
    const layers = page.locator('[aria-modal]');
    const beneath = await layers.count();
    await page
      .getByRole('button', { name: new RegExp(`^${button}`) })
      .first()
      .click();
    await expect(layers.nth(beneath), button).toHaveRole('dialog');
    await stopAt(page, `${screen} > ${button}`);
    if (further.length > 0) await openOver(page, screen, further as any);
    await page.keyboard.press('Escape');
    await expect(layers, button).toHaveCount(beneath);
  }

  await inNewPage(async (page) => {
    const email = uniqueEmail();
    const field = page.getByRole('textbox', { name: 'E-mail address' });
    await page.goto('/app/');
    await field.fill(email);
    await stopAt(page, ENTRANCE[0]);
    const code = await server.codeFor(email, () => field.press('Enter'));
    const boxes = page.getByRole('textbox', { name: /code/i });
    await boxes.waitFor();
    await stopAt(page, ENTRANCE[1]);
    await boxes.fill(code);
    await page.getByRole('heading', { name: 'Welcome' }).waitFor();
    await stopAt(page, ENTRANCE[2]);
  });

  for (const [person, own] of Object.entries(stops)) {
    await inNewPage(async (page) => {
      await signInOn(page, server, firm[person]);
      for (const { file, path, shows = [], opens = [] } of own) {
        await moveTo(page, path);
        for (const text of shows) await expect(page.locator('body'), file).toContainText(typed(text));
        await stopAt(page, file);
        for (const buttons of overlays ? opens : []) await openOver(page, file, [buttons].flat() as any);
      }
    });
  }
}

import { findChromium } from '../../scripts/chromium';

/** The installed Chromium, with a fake camera and without its own background traffic. */
export const launchOptions = (extraArgs = []) => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--use-fake-device-for-media-stream',
    ...extraArgs,
  ],
});

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1440, height: 900 };

/** Signs in through the screens, as `person` (anything with an `email`). */
export async function signInOn(page, server, person) {
  await page.goto(`${server.url}/app/`);
  await enterCode(page, server, person);
}

/** The same, on a page that already shows Sign-in. */
export async function enterCode(page, server, { email }) {
  const field = page.getByRole('textbox', { name: 'E-mail address' });
  await field.fill(email);
  const code = await server.codeFor(email, () => field.press('Enter'));
  await page.getByRole('textbox', { name: /code/i }).fill(code);
  await page.waitForURL((url) => !url.pathname.includes('/auth'));
}

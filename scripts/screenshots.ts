/** Takes the README's pictures from the demo. Run `npm run build` first. */
import { chromium, type Page } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { findChromium } from './chromium';

const PHONE = { width: 390, height: 844 };
const GAP = 20;
const SETTLE_MS = 2500;

async function picture(page: Page): Promise<Buffer> {
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

async function main(): Promise<void> {
  const demo = spawn(process.execPath, ['dist/server/cli.mjs', 'demo'], { env: { PORT: '0' } });
  const url = /http:\S+/.exec(String(await once(demo.stdout, 'data')))![0];
  const browser = await chromium.launch({ executablePath: findChromium() });

  async function signIn(name: string, viewport: typeof PHONE, colorScheme: 'dark' | 'light'): Promise<Page> {
    const geolocation = { latitude: 42.34939, longitude: -71.07829, accuracy: 8 };
    const page = await browser.newPage({ viewport, colorScheme, geolocation, permissions: ['geolocation'] });
    await page.goto(url);
    await page.getByLabel('E-mail address').fill(`${name}@harbor.example`);
    await page.keyboard.press('Enter');
    await page.getByRole('textbox', { name: 'code' }).fill('123456');
    return page;
  }

  try {
    mkdirSync('docs/images', { recursive: true });
    const field = await signIn('sam', PHONE, 'dark');
    await field.getByLabel('Locate me').click();
    const list = await picture(field);
    await field.getByRole('tab', { name: 'Map' }).click();
    const map = await picture(field);
    await field.getByRole('tab', { name: 'Jobs' }).click();
    await field.getByTestId('job-card').first().click();
    const job = await picture(field);
    await field.getByLabel('Log attempt').click();
    const screens = [list, job, await picture(field), map];
    const width = screens.length * (PHONE.width + GAP) - GAP;
    await sharp({ create: { width, height: PHONE.height, channels: 4, background: 'transparent' } })
      .composite(screens.map((input, index) => ({ input, top: 0, left: index * (PHONE.width + GAP) })))
      .toFile('docs/images/field.png');

    const office = await signIn('dana', { width: 1440, height: 860 }, 'light');
    await office.getByTestId('job-card').filter({ hasText: 'Jordan Marlow' }).click();
    await sharp(await picture(office)).toFile('docs/images/office.png');
  } finally {
    await browser.close();
    demo.kill();
  }
}

void main();

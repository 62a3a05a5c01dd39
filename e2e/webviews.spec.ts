/** The two pages that phones run in a WebView, loaded as a WebView loads them: from a string, with no origin. */
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { samplePhotos, sheetWith } from './support/barcodes';
import { PHONE } from './support/browser';
import { buildPage } from '@/scripts/webview-pages';
import { spawnServer } from '@/tests/support/process';
import { hasSamples } from '@/tests/support/samples';
import { PAGE_READY, scriptDelivering } from '@/utils/pageBridge';

test.use({ viewport: PHONE, hasTouch: true, isMobile: true, offline: true });

async function load(page, name) {
  const posted = [];
  const faults = [];
  page.on('pageerror', (error) => faults.push(error));
  await page.exposeFunction('toApp', (text) => posted.push(text));
  await page.evaluate('window.ReactNativeWebView = { postMessage: toApp }; 0');
  await page.setContent(buildPage(name));
  await expect.poll(() => posted).toEqual([PAGE_READY]);
  return {
    faults,
    send: (command) => page.evaluate(scriptDelivering(command)),
    heard: () => posted.slice(1).map((text) => JSON.parse(text)),
  };
}

test('Android’s map page draws offline, takes the server’s tiles, and reports taps', async ({ page }) => {
  const server = await spawnServer();
  try {
    const { send, heard, faults } = await load(page, 'mapPage');
    const boston = { lat: 42.36, lng: -71.06 };
    const label = `</script><img src=x onerror="throw 1">'); throw 2; // 李 😀`;
    const scene = {
      label: 'Map of jobs',
      theme: 'dark',
      tileUrl: `${server.url}/tiles/dark/{z}/{x}/{y}.png`,
      online: false,
      markers: [
        { ...boston, id: 'job', label, shape: 'pin', face: '\uf383', fill: 'teal', ink: 'white', pressable: true },
      ],
      circles: [{ ...boston, radiusM: 30_000 }],
      colors: { ground: 'navy', ring: 'white', circle: 'skyblue' },
    };
    await send({ scene });
    await send({ camera: { ...boston, zoom: 7 } });
    await expect(page.locator('canvas.leaflet-tile-loaded').first()).toBeVisible();
    await expect(page.locator('path[stroke=skyblue]')).toBeInViewport();
    await expect.poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual(['loaded']);

    await page.getByRole('button', { name: label }).tap();
    await page.touchscreen.tap(PHONE.width / 2 - 91, PHONE.height / 2);
    await expect
      .poll(heard)
      .toMatchObject([
        { type: 'moved', camera: { ...boston, zoom: 7 } },
        { type: 'touched' },
        { type: 'marker', id: 'job' },
        { type: 'touched' },
        { type: 'ground', point: { lat: expect.closeTo(42.36, 1), lng: expect.closeTo(-72.06, 1) } },
      ]);

    await page.context().setOffline(false);
    await send({ scene: { ...scene, online: true } });
    await expect(page.locator('img.leaflet-tile-loaded').first()).toBeVisible();
    expect(faults).toEqual([]);
  } finally {
    await server.stop();
  }
});

async function scannerIn(page) {
  const { send, heard } = await load(page, 'scannerPage');
  return async (jpeg) => {
    const id = heard().length;
    await send({ id, photo: `data:image/jpeg;base64,${jpeg.toString('base64')}` });
    await expect.poll(() => heard()[id], { intervals: [20] }).toMatchObject({ id });
    return heard()[id];
  };
}

const asJpeg = (picture) => sharp(picture).jpeg({ quality: 85 }).toBuffer();

test('the scanner page reads the five formats with no network, on their side too', async ({ page }) => {
  const read = await scannerIn(page);
  expect(await read(Buffer.from('no picture'))).toMatchObject({ failure: expect.stringContaining('cannot be opened') });
  expect((await read(await asJpeg(await sheetWith()))).found).toEqual([]);
  for (const format of ['Code 128', 'Code 39', 'QR Code', 'PDF417', 'Data Matrix']) {
    const sheet = sharp(await sheetWith(['ABC123', format.replace(' ', '')]));
    const { found } = await read(await sheet.rotate(90).resize(2048).jpeg().toBuffer());
    expect(found).toEqual([{ code: 'ABC123', format }]);
  }
});

test('the scanner page decodes the ten sample photos', async ({ page }) => {
  test.skip(!hasSamples, 'The sample files are absent.');
  const read = await scannerIn(page);
  for (const { name, picture, text } of samplePhotos()) {
    expect((await read(await asJpeg(picture))).found[0]?.code, name).toBe(text);
  }
});

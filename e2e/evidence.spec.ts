import AxeBuilder from '@axe-core/playwright';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { DESKTOP } from './support/browser';
import { chooseFiles, savedBy } from './support/evidence';
import { button } from './support/jobScreens';
import { expect, test } from './support/test';
import { LIMITS } from '@/domain/limits';
import { addEvidence, download, hashOf, storedEvidence } from '@/tests/support/evidence';
import { expectedOf, HEICS, PDFS, PHOTOS, resultOf } from '@/tests/support/evidenceSamples';
import { assignedJob, COURTHOUSE } from '@/tests/support/firm';
import {
  cornersOf,
  cornersPicture,
  heicStart,
  pdfOfSize,
  pngClaiming,
  southWest,
  UPRIGHT_CORNERS,
} from '@/tests/support/pictures';
import { hasSamples, samplePath } from '@/tests/support/samples';

const file = (name, buffer) => ({ name, buffer, mimeType: 'image/jpeg' });
const expectAccessible = async (page) =>
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

async function addingEvidence({ firm, open }) {
  const job = await assignedJob(firm);
  const page = await open(firm.server);
  await page.goto(`/app/jobs/${job.id}/evidence`);
  return { job, page };
}

/** Waits for `count` items on the server, and gives each with its bytes. */
async function arrived(firm, job, count) {
  const stored = async () => (await firm.dispatcher.get(`/jobs/${job.id}`)).evidence;
  await expect.poll(stored, { timeout: 60_000 }).toHaveLength(count);
  return storedEvidence(firm.dispatcher, job);
}

test('photos shot at A, retaken, captioned at B and uploaded at C say A', async ({ firm, open }) => {
  const { job, page } = await addingEvidence({ firm, open });
  const moveTo = (latitude) => page.context().setGeolocation({ latitude, longitude: -71.2, accuracy: 5 });
  await button(page, 'Camera').click();
  const camera = page.getByRole('dialog', { name: 'Camera' });
  for (const count of ['1 photo', '2 photos', '3 photos']) {
    await button(camera, 'Shutter').click();
    await expect(camera.getByText(`${count} saved`)).toBeVisible();
    await expect(camera.getByText('Location found')).toBeVisible();
  }
  await button(camera, 'Retake').click();
  await expect(camera.getByText('2 photos saved')).toBeVisible();
  await expectAccessible(page);
  await button(camera, 'Done').click();
  const shotBy = new Date().toISOString();

  await page.context().setOffline(true);
  await moveTo(42.4);
  await page.getByRole('textbox', { name: 'Caption' }).first().fill('  Unit 3B, <b>blue</b> door ');
  await expectAccessible(page);
  await button(page, 'Send 2 items').click();
  await expect(page.getByRole('list', { name: 'Evidence' }).getByText('Queued')).toHaveCount(2);
  await moveTo(42.5);
  await page.context().setOffline(false);
  await expect(page.getByRole('list', { name: 'Evidence' }).getByText('Done')).toHaveCount(2);

  const items = await arrived(firm, job, 2);
  expect(items.map(({ caption }) => caption)).toEqual(['', 'Unit 3B, <b>blue</b> door']);
  for (const { bytes, ...item } of items) {
    expect(item).toMatchObject({
      source: 'camera',
      lat: COURTHOUSE.lat,
      lng: COURTHOUSE.lng,
      flags: [],
      sha256: hashOf(bytes),
    });
    expect(item.takenAt < shotBy).toBe(true);
  }
});

test('imports are made upright and small, keep their own claims apart, and refusals name their cause', async ({
  firm,
  open,
}) => {
  const { job, page } = await addingEvidence({ firm, open });
  const turned = await Promise.all(
    [1, 2, 3, 4, 5, 6, 7, 8].map(async (orientation) =>
      file(`turned ${orientation}.jpg`, await cornersPicture({ orientation })),
    ),
  );
  const clear = sharp({ create: { width: 40, height: 40, channels: 4, background: '#00000000' } });
  await chooseFiles(page, 'Library', [
    ...turned,
    file(
      'south.jpg',
      await cornersPicture({ width: 3000, height: 1500, exif: southWest('33/1 30/1 0/1', '70/1 45/1 0/1') }),
    ),
    file('zeros.jpg', await cornersPicture({ exif: southWest('0/1 0/1 0/1', '0/1 0/1 0/1') })),
    file('clear.png', await clear.png().toBuffer()),
    file('iphone.jpg', heicStart()),
    file('empty.jpg', Buffer.alloc(0)),
    file('notes.jpg', Buffer.from('Only words')),
    file('vast.png', await pngClaiming(20_000, 20_000)),
  ]);
  await button(page, 'Send 11 items').click();
  for (const cause of [
    /iphone.jpg.*HEIC/,
    /empty.jpg.*is empty/,
    /notes.jpg.*PDF, JPEG and PNG/,
    /vast.png.*100 megapixels/,
  ])
    await expect(page.getByRole('alert').filter({ hasText: cause })).toBeVisible();

  const items = await arrived(firm, job, 11);
  const named = (name) => items.find(({ fileName }) => fileName === name);
  for (const { name } of turned) {
    const { width, height, orientation } = await sharp(named(name).bytes).metadata();
    expect([width, height, orientation, await cornersOf(named(name).bytes)]).toEqual([
      900,
      600,
      undefined,
      UPRIGHT_CORNERS,
    ]);
  }
  expect(await sharp(named('south.jpg').bytes).metadata()).toMatchObject({ width: 2048, height: 1024 });
  expect(named('south.jpg')).toMatchObject({
    source: 'library',
    exifLat: -33.5,
    exifLng: -70.75,
    lat: COURTHOUSE.lat,
    flags: [],
  });
  expect(named('zeros.jpg')).toMatchObject({ exifLat: null, exifLng: null });
  expect(await cornersOf(named('clear.jpg').bytes)).toEqual(Array(4).fill('white'));

  await button(page, 'Open south.jpg').click();
  await expect(page.getByRole('region', { name: 'What the photo says of itself' })).toContainText(
    /Unverified.*-33.50000, -70.75000/,
  );
  await expect(page.getByRole('region', { name: 'Added by' })).toContainText(String(COURTHOUSE.lat));
  await expect(page.getByRole('radio', { name: 'Stamped' })).toBeHidden();
});

test('a large PDF dropped on a job goes in pieces when the screen is left, and one over the limit is refused', async ({
  firm,
  open,
}) => {
  const job = await assignedJob(firm);
  const page = await open(firm.dispatcher, { viewport: DESKTOP });
  await page.goto(`/app/jobs/${job.id}`);
  const dataTransfer = await page.evaluateHandle(
    (sizes) => {
      const transfer = new DataTransfer();
      for (const [name, size] of sizes) transfer.items.add(new File(['%PDF-', new Uint8Array(size - 5)], name));
      return transfer;
    },
    [
      ['Lease.pdf', 3_000_000],
      ['Archive.pdf', LIMITS.fileBytes + 1],
    ],
  );
  const section = page.getByRole('region', { name: 'Evidence' });
  await section.dispatchEvent('dragover', { dataTransfer });
  await expect(page.getByText('Drop to add as evidence')).toBeVisible();
  await section.dispatchEvent('drop', { dataTransfer });

  await expect(page.getByRole('alert')).toContainText(/Archive.pdf.*at most 25 MB/);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Signed lease');
  const finished = page.waitForResponse(/\/uploads\/.+\/finish/);
  await page.goBack();
  await finished;
  const [{ caption, source, sha256, flags }] = await arrived(firm, job, 1);
  const dropped = Buffer.concat([Buffer.from('%PDF-')], 3_000_000);
  expect([caption, source, sha256, flags]).toEqual(['Signed lease', 'file', hashOf(dropped), []]);
});

test('the viewer shows the record, zooms, saves both copies, opens a PDF and deletes', async ({ firm, open }) => {
  const job = await assignedJob(firm);
  const pdf = await addEvidence(firm.dispatcher, job, pdfOfSize(900), {
    source: 'file',
    caption: '',
    fileName: 'Summons.pdf',
  });
  const photo = await addEvidence(firm.server, job, await cornersPicture());
  const page = await open(firm.server);
  await page.goto(`/app/jobs/${job.id}`);
  await button(page, 'Open Front door').click();
  await expect(page.getByRole('region', { name: 'Taken by' })).toContainText(/Sam Okafor.*42.35945, -71.06144/);
  const record = page.getByRole('region', { name: 'Record', exact: true });
  await expect(record).toContainText(new RegExp(`In-app camera.*${photo.sha256}`));
  await expectAccessible(page);

  const stampFetched = page.waitForResponse(/stamped$/);
  await page.getByRole('radio', { name: 'Stamped' }).click();
  await stampFetched;
  await button(page, 'View full screen').click();
  const width = async () => (await page.getByRole('dialog').getByAltText('Front door, stamped').boundingBox()).width;
  const fitted = await width();
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBe(fitted * 2);
  await page.keyboard.press('Escape');

  expect(await savedBy(page, 'Save original')).toEqual({ name: 'photo.jpg', sha256: photo.sha256 });
  expect((await savedBy(page, 'Save stamped copy')).sha256).toBe(
    hashOf((await download(firm.server, photo, 'stamped')).bytes),
  );

  await button(page, 'Delete file').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('This file was deleted')).toBeVisible();
  await expect(record).toContainText(new RegExp(`by Sam Okafor.*${photo.sha256}`));

  await button(page, 'Next item').click();
  await expect(record).toContainText(pdf.sha256);
  await expect(button(page, 'Delete file')).toBeHidden();
  // A browser without a PDF viewer saves the file instead.
  const shown = page.waitForEvent((await page.evaluate(() => navigator.pdfViewerEnabled)) ? 'popup' : 'download');
  await button(page, 'Open PDF').click();
  await expect.poll(async () => (await shown).url()).toMatch(/^blob:/);
});

test('every sample file gives its expected result', async ({ firm, open }) => {
  test.skip(!hasSamples, 'The sample files are not here.');
  const { job, page } = await addingEvidence({ firm, open });
  await chooseFiles(page, 'File', PDFS.map(samplePath));
  await chooseFiles(
    page,
    'Library',
    [...PHOTOS, ...HEICS].map(({ name }) => samplePath(name)),
  );
  const count = PHOTOS.length + PDFS.length;
  await button(page, `Send ${count} items`).click({ timeout: 60_000 });
  await expect(page.getByRole('alert').filter({ hasText: 'HEIC photo, which cannot be opened here' })).toHaveCount(
    HEICS.length,
  );

  const items = await arrived(firm, job, count);
  const from = (name) => items.find(({ fileName }) => path.parse(fileName).name === path.parse(name).name);
  for (const name of PDFS) expect(hashOf(from(name).bytes), name).toBe(hashOf(readFileSync(samplePath(name))));
  for (const sample of PHOTOS) expect.soft(await resultOf(sample, from(sample.name))).toEqual(expectedOf(sample));
});

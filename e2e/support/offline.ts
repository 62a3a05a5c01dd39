import { chromium, expect } from '@playwright/test';
import { launchOptions, PHONE } from './browser';
import { chooseFiles } from './evidence';
import { COURTHOUSE } from '@/tests/support/firm';

/** A browser whose storage is in `folder`, so that it can be closed and started again. */
export const startBrowser = (folder, options = {}) =>
  chromium.launchPersistentContext(folder, {
    ...launchOptions(),
    viewport: PHONE,
    permissions: ['geolocation', 'camera'],
    geolocation: { latitude: COURTHOUSE.lat, longitude: COURTHOUSE.lng, accuracy: 8 },
    ...options,
  });

/** The keys in one of the app's two IndexedDB stores: `records` or `files`. */
export const storedKeys = (page, store) =>
  page.evaluate(
    (name) =>
      new Promise((resolve) => {
        const opening = indexedDB.open(`process-server-job-${name}`);
        opening.addEventListener('upgradeneeded', () => opening.transaction.abort());
        opening.addEventListener('error', () => resolve([]));
        opening.addEventListener('success', () => {
          const keys = opening.result.transaction(name).objectStore(name).getAllKeys();
          keys.addEventListener('success', () => resolve(keys.result));
          opening.result.close();
        });
      }),
    store,
  );

/** Waits until the app's own files and this many jobs are on the device. */
export async function readyForOffline(page, jobs) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const saved = async () => (await storedKeys(page, 'records')).filter((key) => /"(detail|offlineSync)"/.test(key));
  await expect.poll(saved, { timeout: 60_000 }).toHaveLength(jobs + 1);
}

export const evidenceOn = (page) => page.getByRole('list', { name: 'Evidence' }).getByRole('listitem');
export const outboxButtonOn = (page) => page.getByRole('button', { name: /^Outbox/ });

/** From Job detail and back to it. `source` is Library or File, and `files` are `{ name, mimeType, buffer }`. */
export async function addFilesOn(page, source, files) {
  await page.getByRole('button', { name: 'Add evidence' }).click();
  await chooseFiles(page, source, files);
  await page.getByRole('button', { name: `Send ${files.length} item` }).click({ timeout: 100_000 });
  await page.getByRole('button', { name: 'Back to job' }).click();
}

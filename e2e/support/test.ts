import { test as base, expect } from '@playwright/test';
import { PHONE, signInOn } from './browser';
import { buildFirm, COURTHOUSE } from '@/tests/support/firm';
import { spawnServer } from '@/tests/support/process';

export { expect };

/** Chromium itself reports every refusal and every request made offline. Those are for the app to handle. */
const BROWSER_NOISE =
  /^Failed to load resource: (net::ERR_|the server responded with a status of 4)|^WebSocket connection to/;

export const test = base.extend<any>({
  settings: [{}, { option: true }],

  server: async ({ settings }, use) => {
    const server = await spawnServer(settings);
    await use(server);
    await server.stop();
  },

  firm: async ({ server }, use) => use(await buildFirm(server)),

  /** `watch(context)` fails the test on a console error, an uncaught error or a request to another host. */
  watch: async ({ server }, use) => {
    const faults = [];
    await use((context, origin = server.url) => {
      context.on('weberror', (event) => faults.push(event.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !BROWSER_NOISE.test(message.text())) faults.push(message.text());
      });
      context.on('request', (request) => {
        if (/^http/.test(request.url()) && new URL(request.url()).origin !== origin)
          faults.push(`Request to ${request.url()}`);
      });
    });
    expect(faults).toEqual([]);
  },

  /** `open(person, contextOptions?)` gives a page in a browser of their own, signed in. With null it stays blank. */
  open: async ({ browser, server, watch }, use) => {
    const contexts = [];
    await use(async (person, options = {}) => {
      const context = await browser.newContext({
        viewport: PHONE,
        baseURL: server.url,
        locale: 'en-US',
        timezoneId: 'America/New_York',
        permissions: ['geolocation', 'camera'],
        geolocation: { latitude: COURTHOUSE.lat, longitude: COURTHOUSE.lng, accuracy: 8 },
        ...options,
      });
      contexts.push(context);
      watch(context);
      const page = await context.newPage();
      if (person) await signInOn(page, server, person);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

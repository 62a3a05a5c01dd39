/** A visit to every screen, with something on each. It fails while a screen in app/ is missing from it. */
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { signInOn } from './browser';
import { deviceOf } from '@/tests/support/device';
import { assignedJob, signAffidavit, uniqueEmail } from '@/tests/support/firm';
import { cornersPicture } from '@/tests/support/pictures';
import { openSocket } from '@/tests/support/socket';

/** The way in, in the order that a newcomer meets it. */
const ENTRANCE = ['auth/index', 'auth/code', 'onboarding'];

/** For each person in the firm, the screens that they are shown and where those are. */
const screensFor = ({ open, served, completed, photo }) => ({
  server: {
    '(tabs)/index': '/',
    '(tabs)/map': '/map',
    '(tabs)/messages': '/messages',
    '(tabs)/settings': '/settings',
    'jobs/[id]/index': `/jobs/${open.id}`,
    'jobs/[id]/attempt': `/jobs/${open.id}/attempt`,
    'jobs/[id]/scan': `/jobs/${open.id}/scan`,
    'jobs/[id]/evidence/index': `/jobs/${open.id}/evidence`,
    'jobs/[id]/evidence/[itemId]': `/jobs/${open.id}/evidence/${photo.id}`,
    'jobs/[id]/pin': `/jobs/${open.id}/pin`,
    'jobs/[id]/affidavit': `/jobs/${served.id}/affidavit`,
    'chat/[id]': `/chat/${open.id}`,
    notifications: '/notifications',
    outbox: '/outbox',
    'settings/profile': '/settings/profile',
    'settings/notifications': '/settings/notifications',
    'settings/locations': '/settings/locations',
    'settings/devices': '/settings/devices',
    'settings/passkeys': '/settings/passkeys',
    'settings/delete-account': '/settings/delete-account',
    '+not-found': '/no/such/page',
  },
  dispatcher: {
    'jobs/new': '/jobs/new',
    'jobs/[id]/edit': `/jobs/${open.id}/edit`,
    'jobs/[id]/index': `/jobs/${completed.id}`,
    'settings/team': '/settings/team',
    'settings/security-log': '/settings/security-log',
  },
});

const screensInApp = () =>
  readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/\.tsx$/, ''));

async function furnish(server, firm) {
  const phone = deviceOf(firm.server);
  const [open, served, completed] = await Promise.all(
    ['Jordan Marlow', 'Renée Castellanos', 'Wen Zhao'].map((recipientName) =>
      assignedJob(firm, { recipientName, expectedBarcode: 'ABC123' }),
    ),
  );
  await phone.attempt(open, { notes: 'Lights on, no answer.', accuracyM: 140 });
  await phone.scan(open);
  const photo = await phone.evidence(open, await cornersPicture(), { caption: 'Front door' });
  for (const job of [served, completed]) await phone.attempt(job, { outcome: 'servedPersonally' });
  await signAffidavit(firm.server, completed);

  const office = await openSocket(server, firm.dispatcher);
  office.send('message.send', { id: randomUUID(), conversationId: open.id, text: 'Try the side door after six.' });
  await office.next('message.new');
  office.socket.close();
  return { open, served, completed, photo };
}

/**
 * Calls `look(page, screen)` on each screen once it has loaded. `screen` is its file in app/, such as 'jobs/[id]/pin'.
 * `prepare(page)` is called on each page while it is still blank, and `options` go to its browser context.
 */
export async function tourEveryScreen({ server, firm, open }, { look, prepare = async (_page) => {}, options = {} }) {
  const screens = screensFor(await furnish(server, firm));
  const toured = new Set([...ENTRANCE, ...Object.values(screens).flatMap(Object.keys)]);
  expect([...toured].sort(), 'Every screen in app/ belongs in e2e/support/tour.ts').toEqual(screensInApp().sort());

  async function inNewPage(use) {
    const page = await open(null, options);
    await prepare(page);
    await use(page);
    await page.close();
  }

  async function stopAt(page, screen) {
    await expect(page.getByRole('heading').first(), screen).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' }), screen).toHaveCount(0);
    const deadEnd = page.getByRole('heading', { name: /not available|no such page|couldn.t load|can.t connect/i });
    await expect(deadEnd, screen).toHaveCount(screen === '+not-found' ? 1 : 0);
    await look(page, screen);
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

  for (const [person, paths] of Object.entries(screens)) {
    await inNewPage(async (page) => {
      await signInOn(page, server, firm[person]);
      for (const [screen, path] of Object.entries(paths)) {
        await page.goto(`/app${path}`);
        await stopAt(page, screen);
        expect(new URL(page.url()).pathname.replace(/\/$/, '')).toBe(`/app${path}`.replace(/\/$/, ''));
      }
    });
  }
}

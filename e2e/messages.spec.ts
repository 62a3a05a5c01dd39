import { DESKTOP, signInOn } from './support/browser';
import { expect, test } from './support/test';
import { fillChat, say } from '@/tests/support/chat';
import { act, assign, assignedJob } from '@/tests/support/firm';
import { cornersPicture } from '@/tests/support/pictures';

const bubble = (page, text) => page.getByTestId('message').filter({ hasText: text });
const box = (page) => page.getByRole('textbox', { name: 'Message' });
const stored = async (person, { id }) => (await person.get(`/conversations/${id}/messages`)).items;

async function write(page, text) {
  await box(page).fill(text);
  await box(page).press('Enter');
}

test('a message sent offline fails, outlives a reload with its photo and the draft, and goes once on Retry', async ({
  firm,
  open,
}) => {
  const job = await assignedJob(firm);
  const page = await open(firm.server);
  await page.goto(`/app/chat/${job.id}`);
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await (
    await choosing
  ).setFiles({ name: 'door.jpg', mimeType: 'image/jpeg', buffer: await cornersPicture({ orientation: 6 }) });
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();

  await page.context().setOffline(true);
  await write(page, 'Is this the door?');
  await expect(bubble(page, 'Is this the door?')).toContainText('failed');
  await write(page, 'x'.repeat(4002));
  await expect(page.getByText('This is 2 characters too long for one message.')).toBeVisible();
  await box(page).fill('Half a thought');

  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: /^Outbox: online/ })).toBeVisible();
  await page.reload();
  await expect(box(page)).toHaveValue('Half a thought');
  await expect(bubble(page, 'Is this the door?')).toContainText('failed');
  expect(await stored(firm.dispatcher, job)).toEqual([]);

  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: 'Photo from Sam Okafor' }).click();
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 900);
  expect(await stored(firm.dispatcher, job)).toMatchObject([
    { text: 'Is this the door?', image: { width: 480, height: 320 } },
  ]);
});

test('a message whose acknowledgement is lost shows once, with what was said meanwhile', async ({
  server,
  firm,
  open,
}) => {
  const job = await assignedJob(firm);
  const page = await open(null);
  let deaf = true;
  let line;
  await page.routeWebSocket(/\/ws$/, (route) => {
    line = route;
    route.connectToServer().onMessage((frame) => deaf || route.send(frame));
  });
  await signInOn(page, server, firm.server);
  await page.goto(`/app/chat/${job.id}`);

  await write(page, 'Papers left');
  await expect(bubble(page, 'Papers left')).toContainText('sending…');
  await expect.poll(() => stored(firm.dispatcher, job)).toHaveLength(1);
  await say(server, firm.dispatcher, job, 'Thank you');
  deaf = false;
  await line.close();

  await expect(page.getByTestId('message')).toHaveText([/Thank you/, /Papers left\d+:\d\d/]);
  await expect.poll(() => firm.server.get('/conversations/unread')).toEqual({ count: 0 });

  await assign(firm.dispatcher, job, firm.otherServer);
  await expect(page.getByText('Chat not available')).toBeVisible();
});

test('in the office, a long chat scrolls back to its start, and a direct one opens beside the list', async ({
  server,
  firm,
  open,
}) => {
  await fillChat(server, firm.server, await assignedJob(firm), 70);
  const page = await open(firm.dispatcher, { viewport: DESKTOP });
  await page.getByRole('tab', { name: /Messages/ }).click();
  await page.getByRole('button', { name: /70 unread/ }).click();
  await bubble(page, 'Note 70.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(bubble(page, 'Note 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await write(page, 'Noted');
  await expect(bubble(page, 'Noted')).toBeInViewport();
  await box(page).fill('For the job only');

  await page.getByRole('button', { name: 'New message' }).click();
  await page.getByRole('button', { name: /Priya Nair/ }).click();
  await expect(page.getByRole('heading', { name: 'Priya Nair' })).toBeVisible();
  await expect(box(page)).toHaveValue('');
  await write(page, 'Call me');
  await expect
    .poll(async () => (await firm.subServer.get('/conversations')).items)
    .toMatchObject([{ title: 'Dana Whitfield', unreadCount: 1, lastMessage: { text: 'Call me' } }]);
});

test('notifications missed offline arrive on reconnecting, obey the toggles, and are listed', async ({
  server,
  firm,
  open,
}) => {
  const page = await open(null, { permissions: ['notifications'] });
  await page.addInitScript(() => {
    const shown = [];
    const construct = (Real, given) => shown[shown.push(new Real(...given)) - 1];
    Object.assign(window, { shown, Notification: new Proxy(Notification, { construct }) });
    document.hasFocus = () => false;
  });
  const connected = page.waitForResponse(/notifications\?unread/, { timeout: 0 });
  await signInOn(page, server, firm.server);
  await (await connected).finished();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('switch', { name: 'Cancelled' }).click();
  await expect.poll(async () => (await firm.server.get('/me')).mutedNotifications).toEqual(['cancelled']);

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: /^Outbox: offline/ })).toBeVisible();
  const job = await act(firm.dispatcher, await assignedJob(firm), 'cancel');
  await page.context().setOffline(false);
  await expect.poll(() => page.evaluate('shown.map(({ title }) => title)')).toEqual(['Job assigned to you']);
  await page.evaluate('shown[0].dispatchEvent(new Event("click"))');
  await expect(page).toHaveURL(new RegExp(`/jobs/${job.id}`));
  await expect.poll(() => firm.server.get('/notifications/unread')).toEqual({ count: 0 });
  await expect(page.getByRole('button', { name: 'Dismiss' })).toHaveCount(0, { timeout: 1000 });

  await firm.server.patch('/me', { mutedNotifications: ['message'] });
  await say(server, firm.dispatcher, job, 'The case has settled');
  await page.goto('/app/');
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await expect(page.getByTestId('notification')).toHaveText([
    /The case has settled/,
    /Job cancelled by Dana Whitfield/,
    /Job assigned to you/,
  ]);
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByText('Nothing unread')).toBeVisible();
  expect(await page.evaluate('shown.length')).toBe(0);
});

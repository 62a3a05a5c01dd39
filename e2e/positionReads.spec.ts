import { setVisibility, tapGeolocation } from './support/geolocation';
import { expect, test } from './support/test';
import { tourEveryScreen } from './support/tour';

const CAPTURES = ['jobs/[id]/attempt', 'jobs/[id]/scan', 'jobs/[id]/evidence/index'];

test('no screen reads a position, but for a capture or a tap on “Locate me”', async ({ server, firm, open }) => {
  const HERE = { latitude: 42.371234, longitude: -71.112345, accuracy: 8 };
  const sent = [];
  let gps, expected;
  const expectReads = (screen, more) =>
    expect.poll(async () => [await gps.reads(), await gps.watching()], screen).toEqual([(expected += more), 0]);

  await tourEveryScreen(
    { server, firm, open },
    {
      options: { geolocation: HERE },
      async prepare(page) {
        gps = await tapGeolocation(page);
        expected = 0;
        page.on('request', (request) => sent.push(request.url(), request.postData()));
        page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sent.push(payload)));
      },
      async look(page, screen) {
        if (CAPTURES.includes(screen)) {
          await expect(page.getByText('Location found · ±8 m')).toBeVisible();
          return expectReads(screen, 1);
        }
        await setVisibility(page, 'hidden');
        await setVisibility(page, 'visible');
        await expectReads(screen, 0);

        const locateMe = page.getByRole('button', { name: 'Locate me' });
        if (!['(tabs)/index', '(tabs)/map'].includes(screen)) return;
        await locateMe.click();
        await expect(
          page
            .getByText(/~2\.\d mi/)
            .or(page.getByLabel('Your position, just now'))
            .first(),
        ).toBeVisible();
        await expectReads(screen, 1);
      },
    },
  );
  expect(sent.filter((text) => /42\.371|71\.112/.test(text))).toEqual([]);
});

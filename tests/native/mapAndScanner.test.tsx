/** The app's side of the phone's map engines and barcode reader. e2e/webviews.spec.ts runs the pages themselves. */
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { assignedJob } from '../support/firm';
import { cornersPicture } from '../support/pictures';
import { media } from './support/media';
import { phone, until } from './support/phone';
import { press } from './support/press';
import { withServer } from './support/server';
import { loadedPage } from './support/webView';
import { PAGE_READY } from '@/utils/pageBridge';

const world = withServer();

async function pressPin(job) {
  if (Platform.OS === 'ios') {
    const layers = () => screen.UNSAFE_getAllByType('UrlTile' as any).map(({ props }) => props.urlTemplate);
    await until(() => layers().length === 2);
    const [bundled, served] = layers();
    expect(phone.disk.read(bundled.replace('{z}/{x}/{y}', '2/1/1')).includes('PNG')).toBe(true);
    expect(served).toContain(`${world.server.url}/tiles/`);
    return fireEvent.press(await screen.findByLabelText('Jordan Marlow, Assigned, approximate'));
  }
  const page = await until(() => loadedPage('leaflet'));
  page.post(PAGE_READY);
  page.post({ type: 'moved', camera: { lat: job.lat, lng: job.lng, zoom: 11 } });
  await until(() => page.scripts.some((script) => script.includes('Jordan Marlow, Assigned, approximate')));
  page.post({ type: 'marker', id: job.id });
}

test('a pin opens its sheet, and Navigate hands the address to the maps app', async () => {
  const job = await assignedJob(world.firm);
  await phone.signIn(world.server, world.firm.server);
  phone.renderApp('/map');
  fireEvent(await screen.findByTestId('map'), 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  await pressPin(job);

  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  fireEvent.press(await screen.findByLabelText('Navigate'));
  expect(decodeURIComponent(openURL.mock.calls[0][0])).toContain(job.address);
  expect(phone.gps.reads).toBe(0);
});

test('offline, a mismatch is saved once confirmed, also when the system has ended the reader meanwhile', async () => {
  const job = await assignedJob(world.firm, { expectedBarcode: 'ABC123' });
  media.scene = await cornersPicture();
  await phone.signIn(world.server, world.firm.server);
  phone.renderApp(`/jobs/${job.id}/scan`);
  const first = await until(() => loadedPage('zxing'));
  first.post(PAGE_READY);
  phone.goOffline();

  const isAsked = (page) => page.scripts.some((script) => script.includes('data:image/jpeg;base64,/9j/'));
  await press('Scan');
  await until(() => isAsked(first));
  first.props.onRenderProcessGone();
  await until(() => loadedPage('zxing') !== first);
  const second = loadedPage('zxing');
  second.post(PAGE_READY);
  expect(isAsked(second)).toBe(true);
  second.post({ id: 1, found: [{ code: 'XYZ999', format: 'Code 128' }] });

  fireEvent.press(await screen.findByLabelText('Confirm mismatch'));
  await screen.findByText('Mismatch confirmed');
  phone.goOnline();
  const stored = [{ code: 'XYZ999', matched: false, confirmedMismatch: true, lat: phone.gps.lat, flags: [] }];
  await until(async () => expect((await world.firm.dispatcher.get(`/jobs/${job.id}`)).scans).toMatchObject(stored));
});

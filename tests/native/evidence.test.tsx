/** The camera, the pickers and the preparing of photos on the phone's path, against the real server. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import sharp from 'sharp';
import { addEvidence, hashOf, storedEvidence } from '../support/evidence';
import { expectedOf, HEICS, PDFS, PHOTOS, resultOf } from '../support/evidenceSamples';
import { act, assignedJob, COURTHOUSE } from '../support/firm';
import { cornersOf, cornersPicture, heicStart, pdfOfSize, southWest, UPRIGHT_CORNERS } from '../support/pictures';
import { hasSamples, samplePath } from '../support/samples';
import { media } from './support/media';
import { allSent, keptFiles, outboxView } from './support/outbox';
import { phone, until } from './support/phone';
import { press } from './support/press';
import { withServer } from './support/server';
import { LIMITS } from '@/domain/limits';

const world = withServer();
const testIf = (condition) => (condition ? test : test.skip);
let job;

beforeEach(async () => {
  job = await assignedJob(world.firm);
  await phone.resume(world.server, world.firm.server);
  media.scene = await cornersPicture({ width: 90, height: 60 });
});

const isStored = (words) => until(() => [...phone.storage.values()].some((text) => text.includes(words)));
const isLocated = () => until(() => outboxView().unsent[0].input.lat === COURTHOUSE.lat);

function openAddEvidence() {
  const { AddEvidenceScreen } = phone.load('@/components/evidence/AddEvidenceScreen');
  phone.render(<AddEvidenceScreen />, { route: 'jobs/[id]/evidence', url: `/jobs/${job.id}/evidence` });
}

async function choose(source, files) {
  media.choice = files;
  await press(source);
}

async function arrived() {
  await allSent();
  return storedEvidence(world.firm.dispatcher, job);
}

test('shots are upright 2048 px JPEGs; a retake is never sent, and no bitmap or working copy is left', async () => {
  media.scene = await cornersPicture({ width: 2100, height: 2800, orientation: 6 });
  openAddEvidence();
  await press('Camera');
  await press('Turn the torch on');
  await screen.findByTestId('lit viewfinder');
  for (const saved of ['1 photo saved', '2 photos saved']) {
    await press('Shutter');
    await screen.findByText(saved);
  }
  const [first] = outboxView().unsent;
  expect(keptFiles()).toHaveLength(2);
  await press('Retake');
  await screen.findByText('1 photo saved');
  await press('Done');
  await press('Send 1 item');

  const [{ bytes, ...record }, ...others] = await arrived();
  expect(record).toMatchObject({ id: first.id, source: 'camera', lat: COURTHOUSE.lat, flags: [] });
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
  expect(await cornersOf(bytes)).toEqual(UPRIGHT_CORNERS);
  const workingCopies = phone.disk.filesIn(phone.disk.cache).filter((file) => path.dirname(file) === phone.disk.cache);
  expect([others, media.bitmaps, keptFiles(), workingCopies]).toEqual([[], 0, [], []]);
});

test('a blocked camera leads to Settings, a full disk is told at the shutter, and a kill keeps shot and caption', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  media.cameraAllowed = false;
  openAddEvidence();
  await press('Camera');
  await screen.findByText('The camera is blocked');
  await press('Try again');
  expect(openSettings).toHaveBeenCalledTimes(1);
  media.cameraAllowed = true;
  phone.toForeground();

  phone.disk.full = true;
  await press('Shutter');
  await screen.findByText(/storage is full/);
  expect(outboxView().unsent).toEqual([]);

  phone.disk.full = false;
  await press('Shutter');
  await press('Done');
  fireEvent.changeText(await screen.findByLabelText('Caption'), 'Blue door');
  await Promise.all([isStored('Blue door'), isLocated()]);
  await phone.relaunch();
  expect(await arrived()).toMatchObject([{ caption: 'Blue door', lat: COURTHOUSE.lat, flags: [] }]);
});

test('a shot is sent from the pocket, where the camera stays open and timers stand still', async () => {
  openAddEvidence();
  await press('Camera');
  await press('Shutter');
  await screen.findByText('1 photo saved');
  await isLocated();
  phone.toBackground();
  const { HELD_IDLE_MS } = phone.load('@/services/evidence/tray');
  const realNow = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + HELD_IDLE_MS);
  const [task] = phone.backgroundTasks.defined.values();
  await task({}).finally(() => clock.mockRestore());
  expect(await storedEvidence(world.firm.dispatcher, job)).toMatchObject([{ lat: COURTHOUSE.lat }]);
});

test('imports: all 8 orientations are upright, HEIC labelled JPEG becomes JPEG, and zeros are no position', async () => {
  const small = { width: 90, height: 60 };
  const turned = await Promise.all(
    [1, 2, 3, 4, 5, 6, 7, 8].map(async (orientation) => ({
      name: `turned ${orientation}.jpg`,
      bytes: await cornersPicture({ ...small, orientation }),
    })),
  );
  media.heicPixels = await cornersPicture(small);
  openAddEvidence();
  await choose('Library', [
    { name: 'empty.jpg', bytes: Buffer.alloc(0) },
    { name: 'cut short.jpg', bytes: turned[0].bytes.subarray(0, 40) },
    { name: 'south.jpg', bytes: await cornersPicture({ ...small, exif: southWest('33/1 30/1 0/1', '70/1 45/1 0/1') }) },
    { name: 'zeros.jpg', bytes: await cornersPicture({ ...small, exif: southWest('0/1 0/1 0/1', '0/1 0/1 0/1') }) },
    { name: 'iphone.jpg', bytes: heicStart({ withMeta: true }) },
    ...turned,
  ]);
  await press('Send 11 items');
  expect(screen.getByText('The file is empty.')).toBeOnTheScreen();
  expect(screen.getByText(/It may be damaged/)).toBeOnTheScreen();

  const items = await arrived();
  const claims = [{ exifLat: -33.5, exifLng: -70.75 }, ...Array(10).fill({ exifLat: null, exifLng: null })];
  expect(items).toMatchObject(claims.map((claim) => ({ ...claim, source: 'library', lat: COURTHOUSE.lat, flags: [] })));
  for (const { bytes, fileName } of items) {
    const { format, width, orientation } = await sharp(bytes).metadata();
    expect([fileName, format, width, orientation, await cornersOf(bytes)]).toEqual([
      fileName,
      'jpeg',
      90,
      undefined,
      UPRIGHT_CORNERS,
    ]);
  }
});

test('a PDF goes unchanged under its own name, and one over the limit is refused before it is queued', async () => {
  const pdf = { name: 'Citación №2.pdf', bytes: pdfOfSize(5000) };
  openAddEvidence();
  await choose('File', [{ name: 'Archive.pdf', bytes: pdfOfSize(LIMITS.fileBytes + 1) }, pdf]);
  await press('Send 1 item');
  expect(screen.getByText('A file can be at most 25 MB.')).toBeOnTheScreen();
  expect(await arrived()).toMatchObject([{ source: 'file', fileName: pdf.name, sha256: hashOf(pdf.bytes) }]);
});

test('a job that is cancelled under the open screen offers nothing more, and what was added arrives late', async () => {
  openAddEvidence();
  await choose('File', [{ name: 'Summons.pdf', bytes: pdfOfSize(5000) }]);
  await screen.findByText('Saved on this device');
  await act(world.firm.dispatcher, job, 'cancel', 'Settled');
  await phone.load('@/services/queryCache').queryClient.invalidateQueries();
  await screen.findByText('This job has just been closed');
  expect(screen.queryByLabelText('Camera')).toBeNull();
  await press('Send 1 item');
  expect(await arrived()).toMatchObject([{ fileName: 'Summons.pdf', late: true }]);
});

test('the viewer hands the very file to the share sheet, never a login page, and keeps none past the session', async () => {
  const pdf = await addEvidence(world.firm.server, job, pdfOfSize(5000), {
    source: 'file',
    fileName: 'Summons [1/2].pdf',
  });
  const { ViewerScreen } = phone.load('@/components/evidence/ViewerScreen');
  phone.render(<ViewerScreen />, { route: 'jobs/[id]/evidence/[itemId]', url: `/jobs/${job.id}/evidence/${pdf.id}` });
  await screen.findByText(pdf.sha256);

  phone.network.intercept = () => ({ status: 200, headers: { 'content-type': 'text/html' }, body: 'Log in' });
  await press('Open PDF');
  await until(() => phone.load('@/services/banner').bannerStore.getState().banners.length > 0);
  expect(phone.shared).toEqual([]);

  phone.network.intercept = null;
  await press('Open PDF');
  const { uri, bytes, mimeType } = await until(() => phone.shared[0] ?? false);
  expect([path.basename(decodeURI(uri)), hashOf(bytes), mimeType]).toEqual([
    'Summons _1_2_.pdf',
    pdf.sha256,
    'application/pdf',
  ]);

  screen.unmount();
  await world.firm.server.delete(
    `/auth/sessions/${phone.load('@/services/session').sessionStore.getState().sessionId}`,
  );
  await expect(phone.load('@/services/api').api.get('/me')).rejects.toThrow();
  expect(() => phone.disk.read(uri)).toThrow('ENOENT');
});

testIf(Platform.OS === 'android')('Android kills the app while a picker is open: job and draft come back', async () => {
  phone.renderApp(`/jobs/${job.id}/attempt`);
  fireEvent.press(await screen.findByLabelText('Nobody home'));
  fireEvent.changeText(screen.getByLabelText(/^Notes/), 'Dog in the yard');
  await choose('Add from library', null);
  await Promise.all([isStored('Dog in the yard'), isStored('"screen":"attempt"')]);

  media.pendingChoice = [{ name: 'door.jpg', bytes: media.scene }];
  await phone.relaunch();
  const app = phone.renderApp();
  await screen.findByDisplayValue('Dog in the yard');
  await screen.findByText('Saved on this device');
  await press('Save attempt');
  await until(() => app.pathname() === `/jobs/${job.id}`);

  const photos = await arrived();
  const { attempts } = await world.firm.dispatcher.get(`/jobs/${job.id}`);
  expect(attempts).toMatchObject([{ outcome: 'nobodyHome', notes: 'Dog in the yard' }]);
  expect(photos).toMatchObject([{ fileName: 'door.jpg', source: 'library', attemptId: attempts[0].id }]);
  expect([...phone.storage.keys()].filter((key) => /^draft.*(attempt|Picker)/.test(key))).toEqual([]);
});

testIf(hasSamples)('every sample file gives its expected result', async () => {
  const { prepareFile } = phone.load('@/services/photos');
  async function prepared(name) {
    const { uri, exif } = await prepareFile({ name, uri: phone.disk.put(readFileSync(samplePath(name))) });
    return { ...exif, bytes: phone.disk.read(uri) };
  }
  for (const name of PDFS) expect(hashOf((await prepared(name)).bytes)).toBe(hashOf(readFileSync(samplePath(name))));
  for (const sample of PHOTOS) {
    const format = sample.name.endsWith('.png') ? 'png' : 'jpeg';
    expect(await resultOf(sample, await prepared(sample.name))).toEqual({ ...expectedOf(sample), format });
  }
  // The metadata is the real file's. Its pixels are a stand-in of the same shape, since there is no HEIC codec here.
  for (const sample of HEICS) {
    media.heicPixels = await cornersPicture({ width: sample.size[0] * 1.5, height: sample.size[1] * 1.5 });
    expect(await resultOf(sample, await prepared(sample.name), media.heicPixels)).toEqual(expectedOf(sample));
  }
});

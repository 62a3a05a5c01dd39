import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { addMember, assign, assignedJob, attemptFields, COURTHOUSE } from '../support/firm';
import { cornersPicture } from '../support/pictures';
import { media } from './support/media';
import { phone, until } from './support/phone';
import { positioning } from './support/positioning';
import { press } from './support/press';
import { withServer } from './support/server';

const DOOR = { lat: COURTHOUSE.lat, lng: COURTHOUSE.lng };
const world = withServer();

// Hermes has no global crypto, and signing must do without it.
Object.defineProperty(globalThis, 'crypto', { value: undefined });

const realSetTimeout = setTimeout;
let job;
/** Brings forward the newest 15 s timer, which is the saved capture's. */
let reachDeadline;

beforeEach(async () => {
  const user = await addMember(world.server, world.firm.dispatcher, 'server', 'Sam Okafor');
  world.firm.server = user;
  job = await assignedJob(world.firm);
  await phone.signIn(world.server, user);
  // Not a spy, which Testing Library would take for fake timers.
  globalThis.setTimeout = ((run, ms, ...rest) => {
    if (ms === 15_000) reachDeadline = run;
    return realSetTimeout(run, ms, ...rest);
  }) as any;
});
afterEach(() => void (globalThis.setTimeout = realSetTimeout));

function openForm(form = 'attempt') {
  const { default: Form } = phone.load(`@/app/jobs/[id]/${form}`);
  phone.render(<Form />, { route: `jobs/[id]/${form}`, url: `/jobs/${job.id}/${form}` });
}

async function saveAttempt() {
  await press('Nobody home');
  await press('Save attempt');
}

async function report(reading?) {
  await until(positioning.isOn);
  positioning.report(reading);
}

async function arrived(kind = 'attempts', count = 1) {
  return until(async () => {
    const records = (await world.firm.dispatcher.get(`/jobs/${job.id}`))[kind];
    return records.length === count && records;
  });
}

test('with location allowed, “nobody home” carries its place, its time and a signature that the server accepts', async () => {
  positioning.permission = 'undetermined';
  openForm();
  await screen.findByText(/You are never tracked/);
  expect(positioning).toMatchObject({ prompts: 0, watches: [] });
  await press('Allow location');
  await report({ accuracy: 240 });
  await screen.findByText('Low accuracy · ±240 m');
  await report();
  await screen.findByText('Location found · ±8 m');
  await saveAttempt();

  const [attempt] = await arrived();
  expect(attempt).toMatchObject({
    ...DOOR,
    accuracyM: 8,
    flags: [],
    deviceName: expect.stringMatching(/iPhone|Pixel/),
  });
  expect(attempt.fixAt <= attempt.at && attempt.at <= attempt.receivedAt).toBe(true);
  expect((await world.firm.dispatcher.get(`/jobs/${job.id}`)).status).toBe('InProgress');
  expect(positioning).toMatchObject({ prompts: 1, watches: [{ options: { accuracy: 4 }, on: false }] });
});

test.each([
  ['the position never comes', 'granted'],
  ['the permission call never answers', 'silent'],
])('when %s, neither a 10-minute-old fix nor one after the deadline is recorded', async (_, permission) => {
  positioning.permission = permission;
  openForm();
  await screen.findByText('Locating…');
  phone.goOffline();
  await saveAttempt();
  await screen.findByText('Attempt saved');
  positioning.report({ ageMs: 600_000 });
  expect(phone.load('@/services/queue').outbox.unsent()).toMatchObject([{ sealed: false }]);
  reachDeadline();
  positioning.report();
  phone.goOnline();
  expect(await arrived()).toMatchObject([{ lat: null, noLocationCause: 'timedOut', flags: ['noLocation'] }]);
});

test.each([
  ['pocketed', () => phone.toBackground()],
  ['killed', () => phone.relaunch().then(() => phone.load('@/services/queue'))],
])('an attempt whose app is %s before the first fix is kept, and is not located later', async (_, leave) => {
  openForm();
  await saveAttempt();
  await screen.findByText('Attempt saved');
  await leave();
  positioning.report();
  expect(await arrived()).toMatchObject([{ lat: null, noLocationCause: 'interrupted', flags: ['noLocation'] }]);
});

test('denied, blocked, services off and approximate each have their own words and a way to Settings', async () => {
  positioning.permission = 'denied';
  openForm();
  const problems = [
    [null, 'Location not allowed'],
    [{ permission: 'blocked' }, 'Location is blocked'],
    [{ servicesOn: false }, 'Location services are off'],
    [{ servicesOn: true, permission: 'denied', answer: 'approximate' }, 'Approximate location · ±3,000 m'],
  ] as const;
  const settingsOpened = () => [Linking.openSettings, Linking.sendIntent].map((way: any) => way.mock.calls.length);
  for (const [change, words] of problems) {
    Object.assign(positioning, change);
    if (change) await press('Try again');
    if (words.includes('3,000')) await report({ accuracy: 3000 });
    await screen.findByText(words);
    await press('Open Settings');
  }
  expect(settingsOpened()).toEqual(Platform.OS === 'ios' ? [4, 0] : [3, 1]);
  await saveAttempt();
  expect(await arrived()).toMatchObject([{ ...DOOR, accuracyM: 3000, flags: ['lowAccuracy', 'approximate'] }]);
});

if (Platform.OS === 'android') {
  test('a mock provider’s position is saved with its true accuracy and a flag', async () => {
    openForm();
    await report({ accuracy: 1, mocked: true });
    await screen.findByText('Mock location · ±1 m');
    await saveAttempt();
    expect(await arrived()).toMatchObject([{ ...DOOR, accuracyM: 1, mocked: true, flags: ['mocked'] }]);
  });
}

test('each shot has a fix of its own, wherever it is captioned and uploaded', async () => {
  media.scene = await cornersPicture({ width: 90, height: 60 });
  openForm('evidence');
  await report({ lat: 42.3591 });
  phone.goOffline();
  await press('Camera');
  await press('Shutter');
  await screen.findByText('1 photo saved');
  await press('Shutter');
  await report({ lat: 42.3592, accuracy: 40 });
  await screen.findByText('2 photos saved');
  await press('Done');

  positioning.report({ lat: 42.37 });
  for (const caption of await screen.findAllByLabelText('Caption')) fireEvent.changeText(caption, 'Porch');
  await press('Send 2 items');
  positioning.report({ lat: 42.38 });
  phone.goOnline();
  expect(await arrived('evidence', 2)).toMatchObject(
    [42.3591, 42.3592].map((lat) => ({ lat, caption: 'Porch', flags: [] })),
  );
});

test('a phone has one key for each user, and keeps it through signing out', async () => {
  const { dispatcher, server: first, otherServer: second } = world.firm;
  for (const [turn, user] of [second, first, second].entries()) {
    await phone.load('@/services/session').session.signOut();
    await phone.relaunch();
    await phone.signIn(world.server, user);
    await assign(dispatcher, job, user);
    await phone
      .load('@/services/queue')
      .outbox.add({ kind: 'attempt', jobId: job.id, input: attemptFields(), sealed: true });
    await arrived('attempts', turn + 1);
  }
  const keys = (await arrived('attempts', 3)).map(({ deviceId }) => deviceId);
  expect(keys).toEqual([keys[2], expect.not.stringMatching(keys[2]), expect.stringMatching(/^\w{64}$/)]);
  expect(keys).not.toContain(null);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { AWKWARD_TEXT, say } from '../support/chat';
import { assignedJob } from '../support/firm';
import { notificationsPackage as mockNotifications, tray } from './support/notifications';
import { phone, until } from './support/phone';
import { withServer } from './support/server';

let mockInExpoGo = false;
const mockOnAndroid = Platform.OS === 'android';
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => mockInExpoGo,
  getExpoGoProjectConfig: () => null,
}));
jest.mock('expo-notifications', () => {
  if (mockInExpoGo && mockOnAndroid) throw new Error('Removed from Expo Go');
  return mockNotifications();
});

const PIXEL = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

const world = withServer();
beforeEach(() => {
  mockInExpoGo = false;
  tray.reset();
});

const keysWith = (part) => [...phone.storage.keys()].filter((key) => key.includes(part));

async function openApp(url) {
  await phone.signIn(world.server, world.firm.server);
  const app = phone.renderApp(url);
  await until(() => keysWith('deliveredUpTo').length > 0);
  return app;
}

test('an alert is a banner in front and a notice behind, opens its page even from cold, and is given once', async () => {
  const { server, firm } = world;
  await openApp('/messages');
  const job = await assignedJob(firm);
  await screen.findByText('Job assigned to you');
  expect([tray.answer, tray.shown.size]).toEqual(['granted', 0]);

  phone.toBackground();
  await say(server, firm.dispatcher, job, AWKWARD_TEXT);
  const path = `/chat/${job.id}`;
  await until(() => tray.shown.has(path));
  expect(tray.shown.get(path).content).toMatchObject({
    title: 'Dana Whitfield about Jordan Marlow',
    body: AWKWARD_TEXT,
  });
  expect(await firm.server.get('/conversations/unread')).toEqual({ count: 1 });

  phone.kill();
  await assignedJob(firm, { recipientName: 'Casey Lund' });
  await phone.relaunch();
  tray.tap(path);
  phone.toForeground();
  const app = phone.renderApp('/');
  await screen.findByText('Casey Lund · 2684CV00417');
  expect(phone.load('@/services/banner').bannerStore.getState().banners).toHaveLength(1);
  await until(() => expect(app.pathname()).toBe(path));
  await until(async () => (await firm.server.get('/conversations/unread')).count === 0);

  phone.toBackground();
  const next = await assignedJob(firm);
  await say(server, firm.dispatcher, job, 'Not seen yet');
  await until(() => tray.shown.size === 2);
  act(() => tray.tap(`/jobs/${next.id}`));
  await until(() => expect(app.pathname()).toBe(`/jobs/${next.id}`));
  expect(await firm.server.get('/conversations/unread')).toEqual({ count: 1 });

  await phone.load('@/services/session').session.signOut();
  await until(() => tray.shown.size === 0);
});

test('messages that failed offline outlive a kill, go once on Retry, and leave with their author', async () => {
  const job = await assignedJob(world.firm);
  await openApp(`/chat/${job.id}`);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Never sent');
  phone.goOffline();
  fireEvent.press(screen.getByLabelText('Send'));
  const photo = phone.disk.put(Buffer.from(PIXEL, 'base64'));
  await phone.load('@/services/unsentMessages').sendMessage(job.id, 'The door', photo);
  await until(() => screen.getAllByText('failed').length === 2);

  await phone.relaunch();
  phone.goOnline();
  phone.renderApp(`/chat/${job.id}`);
  const [retryNewest] = await screen.findAllByLabelText('Retry');
  fireEvent.press(retryNewest);
  await screen.findByLabelText('Photo from Sam Okafor');
  await until(() => keysWith('chat-').length === 1);

  await phone.load('@/services/session').session.signOut();
  expect(keysWith('chat-')).toEqual([]);
  const { items } = await world.firm.dispatcher.get(`/conversations/${job.id}/messages`);
  expect(items).toMatchObject([{ text: 'The door', senderId: world.firm.server.id, image: { width: 1 } }]);
});

test('nothing is shown, and nothing fails, when the user refuses or Expo Go lacks the library', async () => {
  mockInExpoGo = true;
  tray.userAllows = false;
  const { notices } = phone.load('@/services/push/notices');
  expect(await phone.load('@/services/push').push.register()).toBeNull();
  await notices.show({ title: 'New job', detail: '', target: { path: '/' } });
  expect([await notices.permission(), tray.shown.size]).toEqual([mockOnAndroid ? 'unavailable' : 'denied', 0]);
});

test('a sheet makes room for the keyboard, and closes on a long pull or a flick but not on a nudge', async () => {
  await openApp('/messages');
  const subtitle = () => screen.queryByText('To someone on your team');
  const dock = () => screen.queryByLabelText('Map', { includeHiddenElements: true });
  const pull = (end) => act(() => fireGestureHandler(getByGestureTestId('pull-down'), [{ state: State.END, ...end }]));
  const keyboard = (event, height) => act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height } }));

  fireEvent.press(screen.getByLabelText('New message'));
  await screen.findByText('Dana Whitfield');
  keyboard('keyboardDidShow', Dimensions.get('window').height - 300);
  expect([subtitle(), dock()]).toEqual([null, null]);
  keyboard('keyboardDidHide', 0);
  expect(dock()).not.toBeNull();

  for (const closing of [
    { translationY: 200, velocityY: 0 },
    { translationY: 30, velocityY: 1500 },
  ]) {
    fireEvent.press(screen.getAllByLabelText('New message', { includeHiddenElements: true })[0]);
    await screen.findByText('Dana Whitfield');
    pull({ translationY: 40, velocityY: 0 });
    expect(subtitle()).not.toBeNull();
    pull(closing);
    expect(subtitle()).toBeNull();
  }
});

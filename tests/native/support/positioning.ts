/** An expo-location that a test works by hand. Importing this file puts it under the app, in place of `phone.gps`. */
import { Platform } from 'react-native';
import { COURTHOUSE } from '../../support/firm';
import { setAppState } from './system';

const fresh = () => ({
  /** 'undetermined', 'granted', 'approximate', 'denied', 'blocked', or 'silent' for a call that never answers. */
  permission: 'granted',
  /** What the user chooses in the system's prompt. */
  answer: 'granted',
  prompts: 0,
  servicesOn: true,
  /** Every watch that was ever started: `{ options, hear, on }`. */
  watches: [],
});

export const positioning = {
  ...fresh(),
  isOn: () => positioning.watches.some(({ on }) => on),
  /** Also reaches watches that were called off, as an answer already on its way would. */
  report({ lat = COURTHOUSE.lat, accuracy = 8, ageMs = 0, mocked = false } = {}) {
    const location = {
      coords: { latitude: lat, longitude: COURTHOUSE.lng, accuracy },
      // iOS gives fractions of a millisecond, and says nothing of mock providers.
      ...(Platform.OS === 'ios' ? { timestamp: Date.now() - ageMs - 0.25 } : { timestamp: Date.now() - ageMs, mocked }),
    };
    positioning.watches.forEach(({ hear }) => hear(location));
  },
};
afterEach(() => void Object.assign(positioning, fresh()));

async function getForegroundPermissionsAsync() {
  const { permission } = positioning;
  if (permission === 'silent') return new Promise(() => {});
  const granted = permission === 'granted' || permission === 'approximate';
  const accuracy =
    Platform.OS === 'ios'
      ? ({ approximate: 'reduced' }[permission] ?? 'full')
      : ({ approximate: 'coarse', granted: 'fine' }[permission] ?? 'none');
  return {
    granted,
    status: granted ? 'granted' : permission === 'undetermined' ? permission : 'denied',
    canAskAgain: permission !== 'blocked',
    [Platform.OS]: { accuracy },
  };
}

jest.doMock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync: async () => positioning.servicesOn,
  requestForegroundPermissionsAsync() {
    positioning.prompts += 1;
    positioning.permission = positioning.answer;
    setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
    setTimeout(() => setAppState('active'));
    return getForegroundPermissionsAsync();
  },
  async watchPositionAsync(options, hear) {
    const watch = { options, hear, on: true };
    positioning.watches.push(watch);
    return { remove: () => void (watch.on = false) };
  },
}));

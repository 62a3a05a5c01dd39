/** The rest of the phone: the app's state, the share sheet, the GPS, background tasks and cryptography. */
import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { AppState, Platform } from 'react-native';
import { COURTHOUSE } from '../../support/firm';
import { disk } from './disk';
import { currentRun } from './run';

const stateListeners = new Set<(state) => void>();

export function setAppState(state) {
  AppState.currentState = state;
  [...stateListeners].forEach((listener) => listener(state));
}

export function addAppStateListener(event, listener) {
  const remove = () => void stateListeners.delete(listener);
  if (event === 'change') stateListeners.add(listener);
  currentRun().onEnd(remove);
  return { remove };
}

/** What was handed to the share sheet: `{ uri, bytes, mimeType }`. */
export const shared = [];

export const sharingPackage = () => ({
  isAvailableAsync: async () => true,
  shareAsync: async (uri, options) => void shared.push({ uri, bytes: disk.read(uri), ...options }),
});

const AT_THE_COURTHOUSE = { allowed: true, lat: COURTHOUSE.lat, lng: COURTHOUSE.lng, accuracyM: 8, reads: 0 };
export const gps = { ...AT_THE_COURTHOUSE };

export function locationPackage() {
  const permission = async () => ({
    status: gps.allowed ? 'granted' : 'denied',
    granted: gps.allowed,
    canAskAgain: gps.allowed,
    expires: 'never',
  });
  return {
    Accuracy: { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 },
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    hasServicesEnabledAsync: async () => true,
    async watchPositionAsync(_options, onFix) {
      if (!gps.allowed) throw new Error('Not authorized to use location services');
      gps.reads += 1;
      const report = () =>
        onFix({ coords: { latitude: gps.lat, longitude: gps.lng, accuracy: gps.accuracyM }, timestamp: Date.now() });
      const timers = [setTimeout(report), setInterval(report, 1000)];
      return { remove: () => timers.forEach((timer) => clearTimeout(timer)) };
    },
  };
}

/** Definitions go with the run. Registrations are the system's, and outlive it. */
export const backgroundTasks = { defined: new Map(), registered: new Set<string>() };

export const taskManagerPackage = () => ({
  defineTask(name, task) {
    backgroundTasks.defined.set(name, task);
    currentRun().onEnd(() => backgroundTasks.defined.delete(name));
  },
});

export const backgroundTaskPackage = () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name) {
    if (!backgroundTasks.defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
    backgroundTasks.registered.add(name);
  },
  unregisterTaskAsync: async (name) => void backgroundTasks.registered.delete(name),
});

export const refusedNotificationsPackage = () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: false }),
  dismissAllNotificationsAsync: async () => {},
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
});

export const deviceModule = () =>
  Platform.OS === 'ios' ? { modelName: 'iPhone 15', osName: 'iOS' } : { modelName: 'Pixel 8', osName: 'Android' };

export const cryptoModule = () => ({
  randomUUID: () => randomUUID(),
  getRandomValues: (array) => randomFillSync(array),
  digestStringAsync: async (algorithm, text, { encoding }) => createHash(algorithm).update(text).digest(encoding),
  digest(algorithm, output, data) {
    if (!ArrayBuffer.isView(data)) throw new TypeError('The 3rd argument cannot be cast to type TypedArray');
    output.set(
      createHash(algorithm)
        .update(data as Uint8Array)
        .digest(),
    );
  },
});

export function resetSystem() {
  AppState.currentState = 'active';
  shared.length = 0;
  Object.assign(gps, AT_THE_COURTHOUSE);
}

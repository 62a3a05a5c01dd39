/** The system's notices, in place of expo-notifications. What it holds outlives a run of the app. */
import { Platform } from 'react-native';
import { currentRun } from './run';

const listeners = new Set<(response) => void>();

const untouched = () => ({ userAllows: true, answer: null, channels: [], shown: new Map(), lastResponse: null });

export const tray = {
  ...untouched(),
  tap(identifier) {
    tray.lastResponse = { notification: { request: tray.shown.get(identifier) } };
    tray.shown.delete(identifier);
    listeners.forEach((listener) => listener(tray.lastResponse));
  },
  reset: () => void Object.assign(tray, untouched()),
};

function permission() {
  const unasked = Platform.OS === 'android' ? 'denied' : 'undetermined';
  return { status: tray.answer ?? unasked, granted: tray.answer === 'granted', canAskAgain: tray.answer !== 'denied' };
}

export const notificationsPackage = () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: async (id) => void tray.channels.push(id),
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    if (Platform.OS === 'ios' || tray.channels.length > 0) tray.answer ??= tray.userAllows ? 'granted' : 'denied';
    return permission();
  },
  async scheduleNotificationAsync(request) {
    if (tray.answer !== 'granted') throw new Error('Notifications are not allowed for this application');
    tray.shown.set(request.identifier, JSON.parse(JSON.stringify(request)));
  },
  dismissAllNotificationsAsync: () => currentRun().async('dismiss notices', () => tray.shown.clear()),
  getLastNotificationResponse: () => tray.lastResponse,
  clearLastNotificationResponse: () => void (tray.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    const remove = () => void listeners.delete(listener);
    listeners.add(listener);
    currentRun().onEnd(remove);
    return { remove };
  },
});

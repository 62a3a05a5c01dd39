import { isRunningInExpoGo } from 'expo';
import type * as Library from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import type { Notices, Target } from './notices.types';

const CHANNEL = 'work';

/** Null in Expo Go on Android, where loading it throws. Metro treats that as fatal, so it cannot be tried and caught. */
function library(): typeof Library | null {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return Platform.OS === 'android' && isRunningInExpoGo() ? null : require('expo-notifications');
}

export const notices: Notices = {
  isInFront: () => AppState.currentState === 'active',
  async prepare() {
    const system = library();
    if (!system) return;
    // Android asks for permission only once there is a channel.
    if (Platform.OS === 'android') {
      await system.setNotificationChannelAsync(CHANNEL, {
        name: 'Jobs and messages',
        importance: system.AndroidImportance.HIGH,
      });
    }
    if ((await notices.permission()) === 'unasked') await notices.ask();
  },
  async permission() {
    const answer = await library()?.getPermissionsAsync();
    if (!answer) return 'unavailable';
    if (answer.granted) return 'granted';
    // Android's `status` reads 'denied' before anyone has been asked.
    return answer.canAskAgain ? 'unasked' : 'denied';
  },
  ask: async () => void (await library()?.requestPermissionsAsync()),
  async show({ title, detail, target }) {
    if ((await notices.permission()) !== 'granted') return;
    await library()?.scheduleNotificationAsync({
      identifier: target.path,
      content: { title, body: detail, data: { target }, sound: true },
      trigger: { channelId: CHANNEL },
    });
  },
  dismissAll: async () => library()?.dismissAllNotificationsAsync(),
  onOpen(listener) {
    const system = library();
    const open = (response?: Library.NotificationResponse | null): void => {
      const target = response?.notification.request.content.data?.target as Target | undefined;
      if (!target) return;
      system?.clearLastNotificationResponse();
      listener(target);
    };
    open(system?.getLastNotificationResponse());
    const subscription = system?.addNotificationResponseReceivedListener(open);
    return () => subscription?.remove();
  },
};

/** Keeps the session's user and this device's theme in step with the server. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Me } from '@/domain/people';
import { api } from './api';
import { refused } from './auth/transport';
import { session, sessionStore } from './session';
import { chooseTheme, themeStore } from './theme';
import type { ThemeChoice } from '@/domain/vocabulary';

/** Holds the id of a user whose choice of theme the server has yet to hear. */
const UNSENT_THEME = 'theme-unsent';

const currentUserId = (): string => sessionStore.getState().user?.id ?? '';

let lastCall: Promise<unknown> = Promise.resolve();

/** Makes a call that answers with the user. Such calls take turns, so that an old answer never replaces a newer one. */
export function callForMe(call: () => Promise<Me>): Promise<Me> {
  const userId = currentUserId();
  const answered = lastCall.then(async () => {
    if (currentUserId() !== userId) throw refused('sessionEnded');
    const me = await call();
    session.setUser(me);
    return me;
  });
  lastCall = answered.catch(() => undefined);
  return answered;
}

/** A theme chosen offline is sent now. Otherwise this device takes the server's. */
export function refreshMe(): Promise<Me> {
  return callForMe(async () => {
    const theme = themeStore.getState().choice;
    const unsent = (await AsyncStorage.getItem(UNSENT_THEME)) === currentUserId();
    const me = await (unsent ? api.patch<Me>('/me', { theme }) : api.get<Me>('/me'));
    if (themeStore.getState().choice === theme) {
      if (me.theme !== theme) chooseTheme(me.theme);
      if (unsent) await AsyncStorage.removeItem(UNSENT_THEME);
    }
    return me;
  });
}

/** Takes effect at once, with or without a connection. */
export function chooseOwnTheme(choice: ThemeChoice): void {
  chooseTheme(choice);
  AsyncStorage.setItem(UNSENT_THEME, currentUserId())
    .then(refreshMe)
    .catch(() => undefined);
}

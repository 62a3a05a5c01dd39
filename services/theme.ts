import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import { THEMES, type ThemeChoice } from '@/domain/vocabulary';

const KEY = 'theme';

export const themeStore = createStore<{ choice: ThemeChoice; loaded: boolean }>(() => ({
  choice: 'system',
  loaded: false,
}));

/** Storage that fails costs only the preference, so it must not stop the launch. */
export async function loadThemeChoice(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  themeStore.setState({ choice: THEMES.find((choice) => choice === stored) ?? 'system', loaded: true });
}

export function chooseTheme(choice: ThemeChoice): void {
  themeStore.setState({ choice });
  AsyncStorage.setItem(KEY, choice).catch(() => undefined);
}

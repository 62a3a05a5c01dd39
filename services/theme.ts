import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

const CHOICES = ['system', 'light', 'dark'] as const;
const KEY = 'theme';

export type ThemeChoice = (typeof CHOICES)[number];

export const themeStore = createStore<{ choice: ThemeChoice; loaded: boolean }>(() => ({
  choice: 'system',
  loaded: false,
}));

/** Storage that fails costs only the preference, so it must not stop the launch. */
export async function loadThemeChoice(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  themeStore.setState({ choice: CHOICES.find((choice) => choice === stored) ?? 'system', loaded: true });
}

export function chooseTheme(choice: ThemeChoice): void {
  themeStore.setState({ choice });
  AsyncStorage.setItem(KEY, choice).catch(() => undefined);
}

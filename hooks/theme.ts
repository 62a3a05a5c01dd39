import { createContext, useContext, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { palettes, type Scheme, type Theme } from '@/constants/theme';
import type { ThemeChoice } from '@/domain/vocabulary';
import { loadThemeChoice, themeStore } from '@/services/theme';

export const ThemeContext = createContext<Theme>(palettes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useThemeChoice(): ThemeChoice {
  return useStore(themeStore, (state) => state.choice);
}

/** For the root: the theme in force, or null until the stored choice is read. */
export function useChosenTheme(): Theme | null {
  const { choice, loaded } = useStore(themeStore);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  useEffect(() => void loadThemeChoice(), []);
  return loaded ? palettes[choice === 'system' ? system : choice] : null;
}

/** Returns a hook for a style sheet that is built once per theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (theme: Theme): T => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

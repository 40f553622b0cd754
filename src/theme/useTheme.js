import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { usePreferencesStore } from '../store/preferences';
import { PALETTES } from './palettes';

const THEMES = {
  light: { name: 'light', isDark: false, colors: PALETTES.light },
  sepia: { name: 'sepia', isDark: false, colors: PALETTES.sepia },
  night: { name: 'night', isDark: true, colors: PALETTES.night },
};

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ children }) {
  const preferredName = usePreferencesStore((state) => state.theme);
  const systemTheme = useColorScheme() === 'dark' ? THEMES.night : THEMES.light;
  return <ThemeContext value={THEMES[preferredName] ?? systemTheme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook. `defineStyles(colors)` runs once per theme, not once per component. */
export function createStyleHook(defineStyles) {
  const stylesByThemeName = {};
  return function useStyles() {
    const { name, colors } = useTheme();
    return getStyles(name, colors);
  };

  function getStyles(name, colors) {
    stylesByThemeName[name] ??= StyleSheet.create(defineStyles(colors));
    return stylesByThemeName[name];
  }
}

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES } from '../constants/theme';

export const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Builds one StyleSheet per theme and returns the hook that selects the current one. */
export function createThemedStyles(getStyles) {
  const styleSheets = {
    light: StyleSheet.create(getStyles(THEMES.light)),
    dark: StyleSheet.create(getStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().name];
  };
}

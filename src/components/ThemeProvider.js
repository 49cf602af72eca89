import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { THEMES } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { selectThemePreference } from '../redux/deviceSlice';
import { ThemeContext } from '../styles/theming';

export function ThemeProvider({ children }) {
  const { systemUi } = useServices();
  const themePreference = useSelector(selectThemePreference);
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const theme = themePreference === 'system' ? systemTheme : THEMES[themePreference];

  useEffect(() => {
    systemUi.applyTheme({ themePreference, backgroundColor: theme.colors.background });
  }, [systemUi, theme, themePreference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

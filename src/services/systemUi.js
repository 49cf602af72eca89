import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance, BackHandler } from 'react-native';

export const systemUi = {
  keepSplashScreen: () => SplashScreen.preventAutoHideAsync(),
  hideSplashScreen: () => SplashScreen.hide(),

  /** Makes the keyboard, native pickers and the root view follow the app's theme. */
  applyTheme({ themePreference, backgroundColor }) {
    Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
    return SystemUI.setBackgroundColorAsync(backgroundColor);
  },

  /** Makes Android's back button leave the app. Returns the function that unsubscribes. */
  exitOnBackPress() {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  },
};

import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

const iosAppSwitcher = {
  hideContent: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
  showContent: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
};

// These set and clear FLAG_SECURE, which also blocks screenshots. A Modal inherits the flag.
const androidAppSwitcher = {
  hideContent: () => ScreenCapture.preventScreenCaptureAsync(),
  showContent: () => ScreenCapture.allowScreenCaptureAsync(),
};

/** Controls whether the system's app switcher shows the app's screen. */
export const appSwitcher = Platform.OS === 'android' ? androidAppSwitcher : iosAppSwitcher;

import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerApp } from '../../App';
import { createApi } from '../../src/api/createApi';
import { createId } from '../../src/services/createId';
import { network } from '../../src/services/network';
import { DatePicker } from './DatePicker';
import { openPdfDirectory } from './pdfDirectory';
import { tokenStore } from './tokenStore';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${window.location.hostname}:8000`;

function ignoreCall() {}

registerApp({
  asyncStorage: AsyncStorage,
  clock: { getTime: () => Date.now() },
  createApi: (options) => createApi({ ...options, baseUrl: apiUrl }),
  createId,
  DatePicker,
  haptics: { playSuccess: ignoreCall, playError: ignoreCall, playSelection: ignoreCall },
  network,
  openPdfDirectory,
  systemUi: { keepSplashScreen: ignoreCall, hideSplashScreen: ignoreCall, applyTheme: ignoreCall },
  tokenStore,
});

import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerApp } from '../../App';
import { createApi } from '../../src/api/createApi';
import { createId } from '../../src/services/createId';
import { network } from '../../src/services/network';
import { createFakeBilling } from '../fakeBilling';
import { DatePicker } from './DatePicker';
import { PdfViewer } from './PdfViewer';
import { choosePurchaseOutcome } from './choosePurchaseOutcome';
import { files } from './files';
import { openPdfDirectory } from './pdfDirectory';
import { print } from './print';
import { tokenStore } from './tokenStore';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${window.location.hostname}:8000`;

const clock = { getTime: () => Date.now() };

function ignoreCall() {}

registerApp({
  asyncStorage: AsyncStorage,
  billing: createFakeBilling({ asyncStorage: AsyncStorage, clock }, choosePurchaseOutcome),
  clock,
  createApi: (options) => createApi({ ...options, baseUrl: apiUrl }),
  createId,
  DatePicker,
  files,
  haptics: { playSuccess: ignoreCall, playError: ignoreCall, playSelection: ignoreCall },
  network,
  openPdfDirectory,
  PdfViewer,
  print,
  systemUi: { keepSplashScreen: ignoreCall, hideSplashScreen: ignoreCall, applyTheme: ignoreCall },
  tokenStore,
});

import '@expo/metro-runtime';
import './coveredScreens.css';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerApp } from '../../App';
import { createApi } from '../../src/api/createApi';
import { billing as productionBilling } from '../../src/services/billing';
import { createId } from '../../src/services/createId';
import { createLinks } from '../../src/services/links';
import { network } from '../../src/services/network';
import { createFakeBilling, SANDBOX_PROMPT } from '../fakeBilling';
import { createFakeOAuth, SIGN_IN_PROMPT } from '../fakeOAuth';
import { createPollingPush } from '../fakePush';
import { DatePicker } from './DatePicker';
import { PdfViewer } from './PdfViewer';
import { biometrics } from './biometrics';
import { chooseOutcome } from './chooseOutcome';
import { files } from './files';
import { openPdfDirectory } from './pdfDirectory';
import { print } from './print';
import { tokenStore } from './tokenStore';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${window.location.hostname}:8000`;

const clock = { getTime: () => Date.now() };

const sandboxBilling = createFakeBilling({ asyncStorage: AsyncStorage, clock }, () =>
  chooseOutcome(SANDBOX_PROMPT),
);

// /?billing=production shows the Paywall of a release, and /?billing=unreachable a store outage.
const billingsByMode = {
  production: productionBilling,
  unreachable: {
    ...sandboxBilling,
    getProducts: () => Promise.reject(new Error('getProducts failed: billing=unreachable')),
  },
};
const billing =
  billingsByMode[new URLSearchParams(window.location.search).get('billing')] ?? sandboxBilling;

function ignoreCall() {}

registerApp({
  appSwitcher: { hideContent: ignoreCall, showContent: ignoreCall },
  asyncStorage: AsyncStorage,
  billing,
  biometrics,
  clock,
  createApi: (options) => createApi({ ...options, baseUrl: apiUrl }),
  createId,
  DatePicker,
  files,
  haptics: { playSuccess: ignoreCall, playError: ignoreCall, playSelection: ignoreCall },
  links: createLinks(),
  network,
  oauth: createFakeOAuth(() => chooseOutcome(SIGN_IN_PROMPT)),
  openPdfDirectory,
  PdfViewer,
  print,
  push: createPollingPush({ apiUrl, asyncStorage: AsyncStorage, createId }, chooseOutcome),
  systemUi: {
    keepSplashScreen: ignoreCall,
    hideSplashScreen: ignoreCall,
    applyTheme: ignoreCall,
    exitOnBackPress: ignoreCall,
  },
  tokenStore,
});
